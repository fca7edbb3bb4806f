import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {optionLabel} from '../records/definitions/Describe';
import {groupBy} from '../utilities/Lists';
import {WARNING_RULE} from './Westgard';

/** The rules worth naming: beside a rejection, the warning goes without saying. */
export const namedRules = ({violations = [], accepted}) =>
  violations.filter((rule) => accepted || rule !== WARNING_RULE);

export const ruleName = (rule) => optionLabel(typeOf('qc_series').fieldsByKey.rules, rule);

/** "1-3s, 2-2s" */
export const ruleNames = (values) => namedRules(values).map(ruleName).join(', ');

/** What a result stores of its verdict. */
export const verdictValues = ({violations, accepted}) => ({
  violations,
  accepted,
  ruleHits: ruleNames({violations, accepted}),
});

/** "3.5 SD above the mean" */
export function distanceText(z) {
  if (!z) {
    return t('qc.distance.unknown');
  }
  const side = z === '0' ? 'on' : z.startsWith('-') ? 'below' : 'above';
  return t(`qc.distance.${side}`, {size: z.replace('-', '')});
}

/** "100 ± 2 mg/dL" */
export const targetText = (mean, sd, unit) => [`${mean} ± ${sd}`, unit].filter(Boolean).join(' ');

/** What happened, in a sentence. `results` are those behind the hit, the one that it fell on last. */
export function hitSentence({rule, results}) {
  const {series, value, z} = results.at(-1).values;
  const others = results.slice(0, -1);
  const ofSeries = results.filter(({values}) => values.series === series);
  const byTarget = [...groupBy(ofSeries, ({values}) => targetText(values.mean, values.sd))].map(([target, own]) =>
    t('qc.against', {values: own.map(({values}) => values.value).join(', '), target}),
  );
  return t(`qc.${byTarget.length > 1 ? 'hitsAcrossTargets' : 'hits'}.${rule}`, {
    each: byTarget.join('; '),
    value,
    distance: distanceText(z),
    side: t(z?.startsWith('-') ? 'qc.below' : 'qc.above'),
    others: others.map((other) => other.values.value).join(', '),
    levels: others.map((other) => other.links.series?.values.level).join(', '),
  });
}

/** `[{label, value}]` for n, mean, SD and CV. */
export const figuresOf = ({n, mean, sd, cv}) =>
  Object.entries({n, mean, sd, cv: cv && `${cv}%`}).map(([key, value]) => ({label: t(`qc.figures.${key}`), value}));

import Big from 'big.js';
import {i18n, t} from '../locale/Locale';
import {textOf} from '../records/definitions/Describe';

// A study's stored numbers in the lab's words, for its screen and its report.

const TONES = {met: 'done', not_met: 'problem', incomplete: 'todo', no_criteria: 'neutral'};

const PERCENTAGE = /^cv$|(Cv|Pct)$/;
const RATIO = /^(slope|correlation|kappa|sigma)/;
const COUNT = /^(n|row|least|outside|count)$|Count$|^both|^only/;

/** A number as a decimal string of at most that many figures. Whole digits are never rounded away. */
export function figureOf(number, figures = 5) {
  if (number === undefined) {
    return undefined;
  }
  const exact = Big(number);
  return exact.prec(Math.max(figures, exact.e + 1)).toFixed();
}

function numberText(key, value, unit) {
  const isPercentage = PERCENTAGE.test(key);
  const isRatio = RATIO.test(key);
  const rounded = (number) =>
    isPercentage ? Big(number).round(2).toFixed() : figureOf(number, /^(mean|level|assigned)$|pan$/.test(key) ? 5 : 4);
  const [from, to] = [value].flat().map((number) => rounded(number).replace('-', '−'));
  const text = to ? t('studies.span', {from, to}) : from;
  if (isPercentage) {
    return `${text}%`;
  }
  return unit && !isRatio && !COUNT.test(key) ? `${text} ${unit}` : text;
}

function sentenceOf({key, verdict, count, ...figures}, unit) {
  const given = Object.entries(figures).filter(([, value]) => value !== undefined);
  const params = Object.fromEntries(
    given.map(([name, value]) => [name, typeof value === 'string' ? value : numberText(name, value, unit)]),
  );
  const size = params.sizePct ? `${params.size} (${params.sizePct})` : params.size;
  return {tone: TONES[verdict] ?? 'info', text: t(`studies.checks.${key}`, {...params, size, count}), verdict};
}

function factsOf(part, unit) {
  const keys = Object.keys(part).filter((key) => part[key] !== undefined && i18n.exists(`studies.figures.${key}`));
  return keys.flatMap((key) => {
    const interval = part[`${key}Interval`];
    const figure = {label: t(`studies.figures.${key}`), value: numberText(key, part[key], unit)};
    return interval ? [figure, {label: t('studies.interval'), value: numberText(key, interval, unit)}] : figure;
  });
}

function titleOf({name, line, assigned}, unit) {
  if (assigned !== undefined) {
    return t('studies.assigned', {value: numberText('assigned', assigned, unit)});
  }
  return line ? t(`studies.lines.${line}`) : name;
}

/** `{finding, parts, method}`. A part is `{title, chip, sentences, facts}`, and a sentence `{tone, text, verdict}`. */
export function describeStudy(record) {
  const {study, finding, figures, unit} = record.values;
  const parts = figures.map((part) => ({
    title: titleOf(part, unit),
    chip: part.isWithin !== undefined && {
      tone: part.isWithin ? 'done' : 'problem',
      label: t(part.isWithin ? 'studies.within' : 'studies.beyond'),
    },
    sentences: part.checks.map((check) => sentenceOf(check, unit)),
    facts: factsOf(part, unit),
  }));
  const [cause] = parts.flatMap(({title, sentences}) =>
    sentences.filter(({verdict}) => verdict === finding).map(({text}) => (title ? `${title}: ${text}` : text)),
  );
  return {
    finding: {
      tone: TONES[finding],
      title: textOf(record, 'finding'),
      message: ['met', 'no_criteria'].includes(finding) ? t(`studies.findings.${finding}`) : cause,
    },
    parts: parts.filter(({sentences, facts}) => sentences.length + facts.length > 0),
    method: t(`studies.methods.${study}`),
  };
}

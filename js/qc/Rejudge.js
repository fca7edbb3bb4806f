import {t} from '../locale/Locale';
import {inTimeOrder} from '../records/reading/Order';
import {groupBy} from '../utilities/Lists';
import {judgeAmongNeighbours, otherLevels} from './Neighbours';
import {resultsOf} from './Results';
import {REACH} from './Westgard';
import {ruleNames} from './Wording';

const BEARING_KEYS = ['series', 'value', 'mean', 'sd', 'runId', 'problemCorrected'];

const bearsOnOthers = ({before, after}) =>
  before?.occurredAt !== after?.occurredAt || BEARING_KEYS.some((key) => before.values[key] !== after.values[key]);

/** A series' results from the first changed place up to the last one whose verdict the changes can reach. */
async function reachedBy(scope, changed) {
  const places = [...changed].sort(inTimeOrder);
  const [first, last] = [places[0], places.at(-1)];
  const find = (filter) => resultsOf(scope, first.values.series, {oldestFirst: true, ...filter});
  const fromFirst = {...first, seq: first.seq - 1};
  const fromLast = {...last, seq: last.seq - 1};
  return [
    ...(first === last ? [] : await find({after: fromFirst, before: last})),
    ...(await find({after: fromLast, limit: REACH + 1})),
  ];
}

async function storeVerdicts(scope, results) {
  const verdicts = results.length > 0 ? await judgeAmongNeighbours(scope, results) : [];
  for (const [index, {violations, accepted}] of verdicts.entries()) {
    const {id, values} = results[index];
    if (String(violations) !== String(values.violations ?? [])) {
      const ruleHits = ruleNames({violations, accepted});
      await scope.amend(id, {violations, accepted, ruleHits}, {reason: t('qc.judgedAgain')});
    }
  }
}

/** Judges again every result whose verdict these changes could alter: later ones, and other levels of their runs. */
export async function rejudge(scope, changes) {
  const bearing = changes.filter(bearsOnOthers);
  for (const side of ['before', 'after']) {
    const changed = bearing.map((change) => change[side]).filter(Boolean);
    for (const ofSeries of groupBy(changed, (result) => result.values.series).values()) {
      await storeVerdicts(scope, await reachedBy(scope, ofSeries));
    }
    for (const result of changed) {
      for (const level of await otherLevels(scope, result)) {
        await storeVerdicts(scope, [level]);
      }
    }
  }
}

import {t} from '../locale/Locale';
import {isAfter} from '../records/reading/Order';
import {isSame} from '../records/writing/Changes';
import {inTurns, levelsToCompare, otherLevels, readNeighbours} from './Neighbours';
import {runsAlteredBy} from './Runs';
import {judgeOfSeries, REACH} from './Westgard';
import {verdictValues} from './Wording';

const BEARING_KEYS = ['series', 'value', 'mean', 'sd', 'runId', 'problemCorrected'];

const bearsOnOthers = ({before, after}) =>
  before?.occurredAt !== after?.occurredAt || BEARING_KEYS.some((key) => before.values[key] !== after.values[key]);

const amendAll = (scope, amendments) => scope.amendMany(new Map(amendments), {reason: t('qc.judgedAgain')});

function countBefore(place, results) {
  const index = results.findIndex((result) => !isAfter(place, result));
  return index < 0 ? results.length : index;
}

const areSameRules = (some, others) => some.length === others.length && (some.length === 0 || isSame(some, others));

/** Judges each series from its first changed place up to the last result whose verdict the changes can reach. */
async function storeVerdicts(scope, places) {
  const altered = [];
  for (const turn of inTurns(places)) {
    const lists = (await readNeighbours(scope, turn, REACH)).map(({own, saved}) => {
      const start = countBefore(own[0], saved);
      return {start, reached: saved.slice(start), judge: judgeOfSeries(saved)};
    });
    const levels = await levelsToCompare(scope, [].concat(...lists.map(({reached}) => reached)));
    for (const {start, reached, judge} of lists) {
      reached.forEach((result, index) => {
        const verdict = judge(start + index, levels.get(result));
        if (!areSameRules(verdict.violations, result.values.violations)) {
          altered.push([result.id, verdictValues(verdict)]);
        }
      });
    }
  }
  await amendAll(scope, altered);
}

/** Judges again every result whose verdict these changes could alter: later ones, and other levels of their runs. */
export async function rejudge(scope, changes) {
  const bearing = changes.filter(bearsOnOthers);
  await amendAll(
    scope,
    [...(await runsAlteredBy(scope, bearing))].map(([id, runId]) => [id, {runId}]),
  );
  for (const side of ['before', 'after']) {
    const changed = bearing.map((change) => change[side]).filter(Boolean);
    await storeVerdicts(scope, changed.concat(...(await otherLevels(scope, changed)).values()));
  }
}

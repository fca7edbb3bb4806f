import {t} from '../locale/Locale';
import {isAfter} from '../records/reading/Order';
import {hitsAmong, inTurns, levelsToCompare, otherLevels, readNeighbours, verdictsFrom} from './Neighbours';
import {runsAlteredBy} from './Runs';
import {REACH} from './Westgard';
import {verdictValues} from './Wording';

const BEARING_KEYS = ['series', 'value', 'mean', 'sd', 'runId', 'problemCorrected'];

const bearsOnOthers = ({before, after}) =>
  before?.occurredAt !== after?.occurredAt || BEARING_KEYS.some((key) => before.values[key] !== after.values[key]);

const amendAll = (scope, amendments) => scope.amendMany(new Map(amendments), {reason: t('qc.judgedAgain')});

function from(place, results) {
  const start = results.findIndex((result) => !isAfter(place, result));
  return start < 0 ? [] : results.slice(start);
}

/** Judges each series from its first changed place up to the last result whose verdict the changes can reach. */
async function storeVerdicts(scope, places) {
  const altered = [];
  for (const own of inTurns(places)) {
    const lists = await readNeighbours(scope, own, REACH);
    const reached = [].concat(...lists.map((saved, index) => from(own[index][0], saved)));
    const levels = await levelsToCompare(scope, reached);
    const verdictOf = verdictsFrom(lists.flatMap((saved) => hitsAmong(saved, levels)));
    reached
      .filter((result) => verdictOf(result).violations.join() !== result.values.violations.join())
      .forEach((result) => altered.push([result.id, verdictValues(verdictOf(result))]));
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

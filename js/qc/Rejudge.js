import {t} from '../locale/Locale';
import {isAfter} from '../records/reading/Order';
import {judgeInOrder, otherLevels, readNeighbours} from './Neighbours';
import {runsAlteredBy} from './Runs';
import {REACH} from './Westgard';
import {verdictValues} from './Wording';

const BEARING_KEYS = ['series', 'value', 'mean', 'sd', 'runId', 'problemCorrected'];

const bearsOnOthers = ({before, after}) =>
  before?.occurredAt !== after?.occurredAt || BEARING_KEYS.some((key) => before.values[key] !== after.values[key]);

/** Judges each series from its first changed place up to the last result whose verdict the changes can reach. */
async function storeVerdicts(scope, places) {
  const neighbours = await readNeighbours(scope, places, REACH);
  const lists = neighbours.map(({saved}) => saved);
  const reached = neighbours.map(({own, saved}) => saved.slice(saved.findLastIndex((one) => isAfter(own[0], one)) + 1));
  const altered = [];
  (await judgeInOrder(scope, lists, [].concat(...reached))).forEach((verdict, {id, values}) => {
    if (verdict.violations.join() !== (values.violations?.join() ?? '')) {
      altered.push({id, verdict});
    }
  });
  for (const {id, verdict} of altered) {
    await scope.amend(id, verdictValues(verdict), {reason: t('qc.judgedAgain')});
  }
}

/** Judges again every result whose verdict these changes could alter: later ones, and other levels of their runs. */
export async function rejudge(scope, changes) {
  const bearing = changes.filter(bearsOnOthers);
  for (const [id, runId] of await runsAlteredBy(scope, bearing)) {
    await scope.amend(id, {runId}, {reason: t('qc.judgedAgain')});
  }
  for (const side of ['before', 'after']) {
    const changed = bearing.map((change) => change[side]).filter(Boolean);
    await storeVerdicts(scope, changed.concat(...(await otherLevels(scope, changed)).values()));
  }
}

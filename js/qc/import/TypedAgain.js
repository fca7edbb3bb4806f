import {formatTime} from '../../locale/Formats';
import {offer} from '../../records/definitions/FieldReaders';
import {areUnchanged} from '../../records/definitions/Values';
import {isAfter} from '../../records/reading/Order';
import {openFailures} from '../../standing/Logs';
import {onlyDay} from '../../standing/Problems';
import {addDays} from '../../utilities/Dates';
import {RESULT, resultsOf} from '../Results';
import {readLevels} from '../standing/Controls';
import {isNear, presumeRun} from './Typed';

// A run that a file has brought in may also be typed from the printout, and so get a later time. Only the user knows
// whether the control was really run again, and says so with `repeatOf`.

/** The imported result, of the same day or nearly, that a typed pass may be a copy of. */
async function originalOf(scope, result) {
  const {values, day, occurredAt, batchId} = result;
  if (batchId || !values.accepted) {
    return undefined;
  }
  const filter = {period: {from: addDays(day, -1), to: day}, only: ['batch_id IS NOT NULL']};
  const original = (await resultsOf(scope, values.series, filter))
    .filter((one) => one.values.value === values.value && isAfter(result, one))
    .find((one) => one.day === day || isNear(one.occurredAt, occurredAt));
  return original?.id === values.repeatOf ? undefined : original;
}

async function clearsFailure(scope, result) {
  const [control] = await readLevels(scope, [result.links.series.subject], onlyDay(result.day));
  const earlier = control?.log.filter((one) => one.id !== result.id && isAfter(result, one)) ?? [];
  return openFailures(earlier, result.day).length > 0;
}

async function askIfRepeated(scope, result) {
  const original = await originalOf(scope, result);
  if (!original || !(await clearsFailure(scope, result))) {
    return {};
  }
  const offers = [offer('ranAgain', {}, original.id, 'repeatOf')];
  return {value: {key: 'qc.import.typedAgain', params: {time: formatTime(original.occurredAt)}, offers}};
}

export const typedAgainRules = {
  for: RESULT,

  // A file's rows have no verdict yet, so they wait for no read.
  check: (scope, result, previous) =>
    result.values.accepted && !areUnchanged(['series', 'value'], result, previous) && askIfRepeated(scope, result),

  // The failure may be in a file that has yet to be imported.
  async afterWrite(scope, changes) {
    const [{before, after}] = changes;
    const original = !before && changes.length === 1 && (await originalOf(scope, after));
    if (original) {
      await presumeRun(scope, after, original);
    }
  },
};

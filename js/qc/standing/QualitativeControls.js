import {optionLabel} from '../../records/definitions/Describe';
import {subjectOf} from '../../records/definitions/Values';
import {inTimeOrder} from '../../records/reading/Order';
import {readCycle} from '../../schedules/CycleChanges';
import {lastEntry, openFailure, readLogs} from '../../standing/Logs';
import {addDays} from '../../utilities/Dates';
import {groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';

export const QUALITATIVE = 'iqc.qualitative';

const LOG = {type: QUALITATIVE, pass: {key: 'outcome', is: 'as_expected'}, keys: ['control', 'reagentLot']};
const SIDES = ['positive', 'negative'];

export const qualitativeEntry = ({values: {analyte, device}}, control) => ({
  add: QUALITATIVE,
  prefill: {analyte, device, control},
});

const names =
  (side) =>
  ({values}) =>
    values.control === side || values.control === 'both';

/** A result that names no control counts for either, but its pass cannot answer for one that was named and failed. */
function logOfSide(results, side) {
  const log = [];
  let hasFailed = false;
  for (const result of results) {
    if (names(side)(result)) {
      hasFailed = !result.passed;
      log.push(result);
    } else if (!result.values.control && !(hasFailed && result.passed)) {
      log.push(result);
    }
  }
  return log;
}

/** A test has one unnamed control until a result names one. From then it has those that are named, or that stand failed. */
function controlsOfTest({values: {analyte, device}}, results, cycle) {
  const firstNamed = results.find(({values}) => values.control);
  return [undefined, ...SIDES].map((side) => {
    const key = subjectOf(QUALITATIVE, {device, analyte, control: side});
    const log = side ? logOfSide(results, side) : results.filter(({values}) => !values.control);
    const first = side ? results.find(names(side)) : log[0];
    const existsOn = (day) =>
      firstNamed?.day <= day ? side && (first?.day <= day || openFailure(log, day)) : !side && first?.day <= day;
    const hasEnded = (day) => cycle.hasEnded(key, lastEntry(log, day), day);
    const lot = {id: key, day: log[0]?.day, values: {analyte, device}};
    return {
      key,
      type: QUALITATIVE,
      name: joinParts(analyte, side && optionLabel({}, side)),
      side,
      deviceId: device,
      log,
      existsOn,
      hasEnded,
      lotsOn: (day) => (existsOn(day) && !hasEnded(day) ? [lot] : []),
      entryFor: () => qualitativeEntry(lot, side),
      lotOf: () => lot,
    };
  });
}

const wasOverBefore = ({log, hasEnded}, from) => log.at(-1).day < from && hasEnded(addDays(from, -1));

/** The qualitative controls of these devices, '' standing for none; or, given no list, every one. */
export async function readQualitativeControls(scope, deviceIds, period) {
  const starts = deviceIds?.map((id) => `${id}|`);
  const newest = await scope.records.latestPerSubject(QUALITATIVE, {starts, withoutLinks: true});
  const logOf = await readLogs(
    scope,
    LOG,
    newest.map(({subject}) => subject),
    period,
  );
  const cycle = newest.length > 0 && (await readCycle(scope, QUALITATIVE));
  const tests = groupBy(newest, ({values: {device, analyte}}) => subjectOf(QUALITATIVE, {device, analyte}));
  return [...tests.values()]
    .flatMap((own) => controlsOfTest(own[0], own.flatMap(({subject}) => logOf(subject)).sort(inTimeOrder), cycle))
    .filter((control) => control.log.length > 0)
    .map((control) => ({...control, wasOver: wasOverBefore(control, period.from)}));
}

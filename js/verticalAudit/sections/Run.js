import {isOutOfRange} from '../../environment/Judgement';
import {missedReadings} from '../../environment/Missed';
import {deviceOf} from '../../equipment/EntryRules';
import {formatDay, formatTime} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {controlProblems, runsOn, wasRunOn} from '../../qc/standing/ControlStanding';
import {lotProblems, readLots, wasOpenOn} from '../../reagents/LotStanding';
import {nameOf, optionLabel, textOf} from '../../records/definitions/Describe';
import {recordsOn} from '../../records/history/AsItWas';
import {valuesOn} from '../../records/history/EffectiveDated';
import {lastEntry} from '../../standing/Logs';
import {onlyDay, problemChip, problemTitle} from '../../standing/Problems';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {chip, lineOf, missing, problemLine} from '../Lines';

const onTheDay = (day) => ({period: {from: day, to: day}, oldestFirst: true});
const MOST_READINGS_LISTED = 5;

/** The lots that the day's QC names, and the test's lots that were open on the day, as they were then. */
export async function lotsOf(scope, {test, day, results}) {
  const {records} = scope;
  const inStock = await records.find({
    of: 'reagent.lot',
    everLinkedTo: test.id,
    notOver: {finishedOn: day},
    withoutLinks: true,
  });
  const open = inStock.filter((lot) => wasOpenOn(lot, day) && valuesOn(lot, day).test === test.id);
  const ids = distinct([...results.flatMap(({values}) => values.reagentLot ?? []), ...open.map(({id}) => id)]);
  return recordsOn(scope, await records.getMany(ids, {withoutLinks: true}), day);
}

export async function reagents(scope, {lots, day}) {
  const lines = (await readLots(scope, lots, onlyDay(day))).map((history) => {
    const {lot} = history;
    const [problem] = lotProblems(history, day);
    return problem
      ? problemLine(problem, problemTitle(problem), {title: nameOf(lot), record: lot})
      : lineOf(lot, [t('verticalAudit.useBy', {day: textOf(lot, 'useBy')})], {chip: chip('done', 'accepted')});
  });
  return lines.length > 0 ? lines : [missing('lots')];
}

const entryLine = (record) =>
  lineOf(record, [
    record.values.value && textOf(record, 'value'),
    formatTime(record.occurredAt),
    textOf(record, 'operatorId'),
  ]);

function resultLine(result) {
  const line = entryLine(result);
  return {
    ...line,
    detail: joinParts(
      deviceOf(result) && nameOf(deviceOf(result)),
      result.links.panel ? result.values.unexpected : result.values.control && textOf(result, 'control'),
      line.detail,
    ),
  };
}

/** A control that was not run that day: it had failed, it was owed, or its last result still held. */
function unrunLine(control, day) {
  const [problem] = controlProblems(control, day);
  const where = control.device && nameOf(control.device);
  if (problem) {
    return {
      ...problemLine(problem, joinParts(where, problemChip(problem).label)),
      ...missing('control', {name: control.name}),
    };
  }
  const last = lastEntry(control.log, day);
  const isInDate = last && runsOn(control, day).every(({fallsDue, dueOn}) => fallsDue && !(dueOn <= day));
  return isInDate
    ? {
        title: control.name,
        detail: joinParts(where, t('verticalAudit.lastDone', {day: formatDay(last.day)})),
        chip: chip('done', 'inDate'),
        record: last,
      }
    : {...missing('control', {name: control.name}), detail: where};
}

const expiryLines = (control, day) =>
  controlProblems(control, day)
    .filter(
      ({reason}) => reason === 'controlExpired' || (reason === 'controlFailed' && lastEntry(control.log, day).isVoid),
    )
    .map((problem) => problemLine(problem, control.device && nameOf(control.device)));

/** The lots in use or, of a control that was left failed, the one that failed. */
function lotsThatCount(control, day) {
  const lots = runsOn(control, day).map(({lot}) => lot);
  return lots.length > 0 ? lots : controlProblems(control, day).map(({record}) => control.lotOf(record));
}

export function qualityControl(scope, {results, devices, looseControls, day, isOfTest}) {
  const ofTest = (controls) => controls.filter((control) => lotsThatCount(control, day).some((lot) => isOfTest(lot)));
  const controlLines = (controls) =>
    controls.flatMap((control) => (wasRunOn(control, day) ? expiryLines(control, day) : unrunLine(control, day)));
  const unrun = devices.flatMap(({device, controls}) => {
    const own = ofTest(controls);
    const hasNone = own.length === 0 && !results.some((result) => deviceOf(result)?.id === device.id);
    return hasNone ? {...missing('qc'), detail: nameOf(device)} : controlLines(own);
  });
  const loose = ofTest(looseControls).filter(
    (control) => control.series || control.panel || controlProblems(control, day).length > 0,
  );
  const lines = [...results.map(resultLine), ...unrun, ...controlLines(loose)];
  return lines.length > 0 ? lines : [missing('qc')];
}

function takenLines(readings) {
  if (readings.length <= MOST_READINGS_LISTED) {
    return readings.map(entryLine);
  }
  const outside = readings.filter(isOutOfRange);
  return [
    lineOf(outside[0] ?? readings[0], [
      t('verticalAudit.manyReadings', {total: readings.length, outside: outside.length}),
    ]),
  ];
}

function readingLines(limit, readings, missed) {
  const gaps = readings.length > 0 ? missed.filter((gap) => gap.limit === limit) : [{}];
  const gapLine = ({slot}) => missing('reading', {name: joinParts(nameOf(limit), slot && optionLabel({}, slot))});
  return [...takenLines(readings), ...gaps.map(gapLine)];
}

export async function storage(scope, {lots, day}) {
  const limits = new Map(lots.filter((lot) => lot.links.storage).map((lot) => [lot.values.storage, lot.links.storage]));
  if (limits.size === 0) {
    return [missing('storage')];
  }
  const readings = await scope.records.find({of: 'environment', subject: [...limits.keys()], ...onTheDay(day)});
  const missed = readings.length > 0 ? await missedReadings(scope, [...limits.values()], onlyDay(day)) : [];
  return [...limits.values()].flatMap((limit) =>
    readingLines(
      limit,
      readings.filter(({subject}) => subject === limit.id),
      missed,
    ),
  );
}

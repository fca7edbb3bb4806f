import {isOutOfRange} from '../../environment/Judgement';
import {formatTime} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {lotFaultOn, wasAcceptedOn} from '../../reagents/LotUse';
import {nameOf, textOf} from '../../records/definitions/Describe';
import {distinct} from '../../utilities/Lists';
import {chip, isOfTest, lineOf, missing} from '../Lines';

const onTheDay = (day) => ({period: {from: day, to: day}, oldestFirst: true});
const MOST_READINGS_LISTED = 5;

export async function controlsOf({records}, test, day) {
  const results = await records.find({of: ['iqc.quantitative', 'iqc.qualitative'], ...onTheDay(day)});
  return results.filter((result) => isOfTest(result.links.series ?? result, test));
}

/** The lots that the day's QC names, and the test's lots that were open on the day. */
export async function lotsOf({records}, test, day, controls) {
  const ofTest = await records.find({
    of: 'reagent.lot',
    linkedTo: test.id,
    notOver: {finishedOn: day},
    withoutLinks: true,
  });
  const open = ofTest.filter(
    (lot) => lot.values.openedOn <= day && (lot.values.accepted !== 'rejected' || wasAcceptedOn(lot, day)),
  );
  const named = controls.map((result) => result.values.reagentLot).filter(Boolean);
  return records.getMany(distinct([...named, ...open.map((lot) => lot.id)]));
}

export function reagents(scope, {lots, day}) {
  const lines = lots.map((lot) => {
    const fault = lotFaultOn(lot, day);
    const useBy = t('verticalAudit.useBy', {day: textOf(lot, 'useBy')});
    return lineOf(lot, [useBy], {chip: fault ? chip('problem', fault) : chip('done', 'accepted')});
  });
  return lines.length > 0 ? lines : [missing('lots')];
}

const entryLine = (record) =>
  lineOf(record, [
    record.values.value && textOf(record, 'value'),
    formatTime(record.occurredAt),
    textOf(record, 'operatorId'),
  ]);

export const qualityControl = (scope, {controls}) => (controls.length > 0 ? controls.map(entryLine) : [missing('qc')]);

async function readingLines({records}, limit, day) {
  const readings = await records.find({of: 'environment', subject: limit.id, ...onTheDay(day)});
  if (readings.length <= MOST_READINGS_LISTED) {
    return readings.length > 0 ? readings.map(entryLine) : [missing('reading', {name: nameOf(limit)})];
  }
  const outside = readings.filter(isOutOfRange);
  return [
    lineOf(outside[0] ?? readings[0], [
      t('verticalAudit.manyReadings', {total: readings.length, outside: outside.length}),
    ]),
  ];
}

export async function storage(scope, {lots, day}) {
  const limits = new Map(lots.filter((lot) => lot.links.storage).map((lot) => [lot.values.storage, lot.links.storage]));
  const lines = await Promise.all([...limits.values()].map((limit) => readingLines(scope, limit, day)));
  return lines.length > 0 ? lines.flat() : [missing('storage')];
}

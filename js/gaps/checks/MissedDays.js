import {missedReadings as readingsMissedBy} from '../../environment/Missed';
import {missedDaysOf} from '../../equipment/standing/Lapses';
import {t} from '../../locale/Locale';
import {wasRunMissed} from '../../qc/standing/ControlStanding';
import {nameOf} from '../../records/definitions/Describe';
import {earliest} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {controlGaps, gapsByMonth, isControlExplained, sheetOfDay} from '../PastGap';

export async function missedReadings(scope, {period, explained}) {
  const limits = await scope.records.find({of: 'env_limit', notOver: {endedOn: period.from}, oldestFirst: true});
  const findings = [];
  for (const [record, missed] of groupBy(await readingsMissedBy(scope, limits, period), ({limit}) => limit)) {
    const days = missed
      .map(({day}) => day)
      .filter(
        (day) => !explained.isReviewed({log: 'environment', day, of: record}) && !explained.isRaised(record.id, day),
      );
    findings.push(
      ...gapsByMonth(scope, days, (month, count) => ({
        clause: '6.3',
        title: t('gaps.missedReadings', {count}),
        about: nameOf(record),
        record,
        source: 'environment',
        review: sheetOfDay('environment', month, record.id),
      })),
    );
  }
  return findings;
}

export function missedQc(scope, {controls, daysSince, explained}) {
  const faults = controls.flatMap((control) =>
    daysSince(earliest(control.series?.[0]?.day, control.panel?.day, control.log[0]?.day))
      .filter((day) => wasRunMissed(control, day) && !isControlExplained(explained, control, day))
      .map((day) => ({control, day})),
  );
  return controlGaps(scope, faults, (days) => ({title: t('gaps.missedQc', {count: days.length})}));
}

export const missedMaintenance = (scope, {devices, daysSince, explained}) =>
  devices.flatMap((history) =>
    history.routines.flatMap((routine) => {
      const {device} = history;
      const {source} = routine;
      const isExplained = (day) =>
        explained.isReviewed({log: 'maintenance', day, of: device, device: device.id}) ||
        [source, device].some(({id}) => explained.isRaisedOnUpkeep(id, day));
      const days = missedDaysOf(history, routine, daysSince).filter((day) => !isExplained(day));
      return gapsByMonth(scope, days, (month, count) => ({
        clause: '6.4.5',
        title: t('gaps.missedMaintenance', {count}),
        about: joinParts(...distinct([device, source]).map(nameOf)),
        record: source,
        source: 'equipment',
        review: sheetOfDay('maintenance', month, device.id),
      }));
    }),
  );

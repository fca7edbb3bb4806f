import {formatDay, formatShortDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {nameOf} from '../records/definitions/Describe';
import {atLocalTime, earliest, monthOf, NOON, startOfMonth} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';

/** Names the month-end sheet of a thing's day. */
export const sheetOfDay = (log, day, about) => ({log, about, month: startOfMonth(day)});

/**
 * A finding about days that are over. No entry can mend it, so it offers a nonconformity on its `record`, dated on the
 * last of those days, and the `review` that would also explain it once its month is over.
 */
export function pastGap(scope, {clause, title, about, days, record, source, review}) {
  const sorted = distinct(days).sort();
  const last = sorted.at(-1);
  const when = t('gaps.days', {count: sorted.length, first: formatShortDay(sorted[0]), last: formatDay(last)});
  const detail = joinParts(about, when);
  const occurredAt = earliest(atLocalTime(last, NOON).toISOString(), scope.now);
  const prefill = {sourceRecord: record.id, source, occurredAt, description: `${title}: ${detail}`};
  const isOver = review?.month < startOfMonth(scope.today);
  return {
    clause,
    title,
    detail,
    record,
    review: isOver ? review : undefined,
    nonconformity: {type: 'nonconformity', prefill},
  };
}

/** One finding for each month that has some of these days. `describe(month, count)` words it. */
export const gapsByMonth = (scope, days, describe) =>
  [...groupBy(days, startOfMonth)].map(([month, own]) => pastGap(scope, {days: own, ...describe(month, own.length)}));

export const isControlExplained = (explained, {series = [], panel, device}, day, reason) =>
  explained.isReviewed({log: 'qc', day, device: device?.id, reason}) ||
  [...series, panel, device].some((record) => record && explained.isRaised(record.id, day));

/** What all findings about one control in one month share. */
const controlGap = ({name, device, series, panel, log}, month) => ({
  clause: '7.3.7.2',
  about: joinParts(name, device && nameOf(device)),
  record:
    series?.findLast((lot, index) => index === 0 || lot.day <= monthOf(month).to) ?? panel ?? device ?? log.at(-1),
  source: 'iqc',
  review: sheetOfDay('qc', month, device?.id),
});

/**
 * One finding for each device and month, from `[{control, day}]`. One about several controls is raised on their device
 * or panel, which explains them all. `describe(days, control)` adds to it.
 */
export function controlGaps(scope, faults, describe) {
  const byDevice = groupBy(
    faults,
    ({control, day}) => `${(control.device ?? control.panel)?.id ?? control.key} ${startOfMonth(day)}`,
  );
  return [...byDevice.values()].map((own) => {
    const [controls, days] = [distinct(own.map(({control}) => control)), distinct(own.map(({day}) => day))];
    const holder = controls[0].device ?? controls[0].panel;
    return pastGap(scope, {
      days,
      ...controlGap(controls[0], startOfMonth(days[0])),
      ...(controls.length > 1 && {
        record: holder,
        about: joinParts(nameOf(holder), t('gaps.controls', {total: controls.length})),
      }),
      ...describe(days, controls[0]),
    });
  });
}

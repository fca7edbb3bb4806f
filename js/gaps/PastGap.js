import {formatDay, formatShortDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {atLocalTime, earliest, NOON, startOfMonth} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';

export const readingsReview = (day) => ({
  type: 'audit.record_review',
  prefill: {log: 'environment', month: startOfMonth(day)},
});

export const qcReview = (day, device) => ({type: 'iqc.review', prefill: {device, month: startOfMonth(day)}});

/**
 * A finding about days that are over. No entry can mend it, so it offers a nonconformity on its `record`, dated on the
 * last of those days, and any monthly `review` that would also explain it.
 */
export function pastGap(scope, {clause, title, about, days, record, source, review}) {
  const sorted = distinct(days).sort();
  const last = sorted.at(-1);
  const when = t('gaps.days', {count: sorted.length, first: formatShortDay(sorted[0]), last: formatDay(last)});
  const detail = joinParts(about, when);
  const occurredAt = earliest(atLocalTime(last, NOON).toISOString(), scope.now);
  const prefill = {sourceRecord: record.id, source, occurredAt, description: `${title}: ${detail}`};
  return {clause, title, detail, record, review, nonconformity: {type: 'nonconformity', prefill}};
}

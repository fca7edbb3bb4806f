import {isInactive} from '../../records/Values';
import {dayOf} from '../../utilities/Dates';

// A manual published two years ago is still evidence for this year, and so are a device and an authorization.

const isRenewed = (type) => type.fields.some((field) => field.due?.renewed);

export const isStanding = (type) => !type.private && (Boolean(type.inactiveWhen) || isRenewed(type));

const hadEndedBy = (record, day) => isInactive(record) && dayOf(record.updatedAt ?? record.createdAt) < day;

/** The ids of the records that a filter finds, except those that had ended or been renewed before the day `from`. */
export async function standingIds(scope, type, filter, from = '') {
  const records = await scope.records.find({...filter, oldestFirst: true, bare: true});
  const earlier = records.filter((record) => record.day < from);
  const newest = new Map(earlier.map((record) => [(isRenewed(type) && record.subject) || record.id, record]));
  const carried = [...newest.values()].filter((record) => !hadEndedBy(record, from));
  return new Set([...carried, ...records.filter((record) => record.day >= from)].map(({id}) => id));
}

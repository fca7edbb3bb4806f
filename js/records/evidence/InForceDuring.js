import {atLocalTime} from '../../utilities/Dates';

// A manual published two years ago is still evidence for this year, and so are a device and an authorization.

const isRenewed = (type) => type.fields.some((field) => field.due?.renewed);

export const staysInForce = (type) => !type.private && (Boolean(type.inactiveWhen) || isRenewed(type));

const NOT_RENEWED_BEFORE = `NOT EXISTS (
  SELECT 1 FROM record AS renewal INDEXED BY record_by_subject
  WHERE renewal.type = record.type AND renewal.deleted_at IS NULL AND renewal.subject = record.subject
    AND (renewal.occurred_at, renewal.seq) > (record.occurred_at, record.seq) AND renewal.day < ?
)`;

/** What a filter with `inForce` becomes for one type: a period with no start, and conditions in its place. */
export function inForceDuring(type, {from, to} = {}) {
  if (!from || !staysInForce(type)) {
    return {};
  }
  return {
    // A document's own day is only when it was typed in, which can be long after it came into force.
    period: type.id === 'document' ? {} : {to},
    stillStood: [
      ['(in_use IS NOT 0 OR day >= ? OR coalesce(updated_at, created_at) >= ?)', from, atLocalTime(from).toISOString()],
      ["(day >= ? OR coalesce(data ->> 'validUntil' >= ?, 1))", from, from],
      isRenewed(type) && [NOT_RENEWED_BEFORE, from],
    ],
  };
}

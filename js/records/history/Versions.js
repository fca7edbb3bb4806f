import {dayOf} from '../../utilities/Dates';

/** A copy of a record, without links, that holds one side of a diff: 0 for the old values, 1 for the new. */
export function sideOf(record, diff, side) {
  const changed = Object.fromEntries(Object.entries(diff).map(([key, pair]) => [key, pair[side] ?? undefined]));
  const {occurredAt = record.occurredAt, operatorId = record.operatorId, ...values} = changed;
  const day = occurredAt === record.occurredAt ? record.day : dayOf(occurredAt);
  return {...record, occurredAt, day, operatorId, values: {...record.values, ...values}, links: {}};
}

/** `[{row, before, after}]`: the record on either side of each of its audit rows, which come newest first. */
export function versionsOf(record, rows) {
  let before = sideOf(record, {});
  return rows.map((row) => {
    const after = {...before};
    before = sideOf(after, row.diff, 0);
    return {row, before, after};
  });
}

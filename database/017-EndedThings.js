const END = `coalesce(data ->> 'endedOn', data ->> 'finishedOn', '~')`;
const CAN_END = 'deleted_at IS NULL AND in_use IS NOT NULL';

export const endedThings = [
  `CREATE INDEX record_by_end ON record (type, ${END}) WHERE ${CAN_END}`,
  `CREATE INDEX record_by_subject_end ON record (type, subject, ${END}) WHERE ${CAN_END} AND subject IS NOT NULL`,
];

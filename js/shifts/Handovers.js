import {addDays} from '../utilities/Dates';

/** The last note for the latest shift. One dated after tomorrow, as by a slip, does not hide the others. */
export async function latestHandover({sql, records, today}) {
  const [{shift}] = await sql(
    `SELECT max(subject) AS shift FROM record INDEXED BY record_by_subject
    WHERE type = 'handover' AND deleted_at IS NULL AND subject <= ?`,
    [addDays(today, 1)],
  );
  return records.latest({of: 'handover', subject: shift ?? undefined});
}

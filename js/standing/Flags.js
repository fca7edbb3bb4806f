import {LIST} from '../store/Sql';

// A planner flags what its records leave unfit, with a schedule row that has no date. The Workbench then asks the
// rules about those few things, and not about every device and control.

export const flagOf = (track, record) => ({track, sourceType: 'unfit', type: record.type, record});

/** The records that these planners have flagged, without their links. */
export async function findFlagged({sql, records}, planners) {
  const rows = await sql(
    `SELECT DISTINCT record_id AS id FROM schedule INDEXED BY schedule_by_flag
    WHERE planner IN ${LIST} AND source_type = 'unfit'`,
    [JSON.stringify(planners)],
  );
  const ids = rows.map(({id}) => id);
  return ids.length > 0 ? records.getMany(ids, {withoutLinks: true}) : [];
}

/** A flag that waits for a day, such as an expiry. */
export const flagFrom = (day, record) => ({...flagOf(record.id, record), part: day});

/**
 * The tracks that a planner has flagged. Given a day, it leaves out those whose `flagFrom` is later. A pass that a wrong
 * clock has dated in the future hides a failure from the planner, so its track counts as flagged.
 */
export const selectFlags = async ({sql, today}, planner, day = null) =>
  (
    await sql(
      `SELECT track FROM schedule INDEXED BY schedule_by_flag WHERE planner = ?1 AND source_type = 'unfit'
        AND (?2 IS NULL OR part <= ?2)
      UNION SELECT track FROM schedule INDEXED BY schedule_by_done WHERE done_on > ?3 AND planner = ?1`,
      [planner, day, today],
    )
  ).map((row) => row.track);

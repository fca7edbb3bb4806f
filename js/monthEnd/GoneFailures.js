import {typesOf} from '../records/definitions/Definitions';
import {lastingStateOf, valueAt} from '../records/definitions/Values';
import {sideOf} from '../records/history/Versions';
import {PACKED, recordOf} from '../records/reading/RecordQueries';
import {LIST} from '../store/Sql';
import {addDays} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {coversOf, daysException} from './Kinds';

// A failure can honestly be deleted, corrected or judged again, but whoever signs its month has to know of that. The
// exception names no record, since an inspector sees none that is deleted.

const isFailure = (state) => state?.tone === 'problem';

// Nothing that was logged before the month can be about it.
const LOGGED_BEFORE = `SELECT audit.seq FROM record INDEXED BY record_by_time
  CROSS JOIN audit INDEXED BY audit_by_entity ON entity_id = id
  WHERE type = ? AND deleted_at IS NULL AND occurred_at < ? AND created_day < ? AND action = 'create'
  ORDER BY occurred_at DESC LIMIT 1`;

const IS_ENTERED_AGAIN = `EXISTS (
  SELECT 1 FROM record AS twin INDEXED BY record_by_subject WHERE twin.deleted_at IS NULL
    AND (twin.type, twin.subject, twin.occurred_at, twin.state) = (record.type, record.subject, record.occurred_at, record.state)
)`;

const CHANGES = `SELECT diff, ${PACKED} FROM (
    SELECT entity_id, diff FROM audit INDEXED BY audit_changes
    WHERE coalesce(diff, reason) IS NOT NULL AND entity IN ${LIST} AND seq > coalesce((${LOGGED_BEFORE}), 0)
  ) CROSS JOIN record ON id = entity_id
  WHERE (day BETWEEN ? AND ? OR diff -> '$.occurredAt' IS NOT NULL)
    AND (diff IS NOT NULL OR (state IN ${LIST} AND NOT ${IS_ENTERED_AGAIN}))`;

/** Gives `(sheet) => exceptions`, for the entries of a period that once failed and are now deleted or pass. */
export async function readGoneFailures(scope, kind, {from, to}) {
  // A fault is a failure until it is resolved, which is no correction.
  const types = typesOf(coversOf(kind).flatMap(({of, watches}) => (watches ? [] : of)));
  const states = types.flatMap((type) => type.states.filter(isFailure));
  const listOfIds = (some) => JSON.stringify(some.map(({id}) => id));
  const rows = await scope.sql(CHANGES, [
    listOfIds(types),
    kind.logs,
    addDays(from, -1),
    from,
    from,
    to,
    listOfIds(states),
  ]);
  const gone = new Map();
  for (const row of rows) {
    const record = recordOf(row);
    const then = sideOf(record, JSON.parse(row.diff) ?? {}, 0);
    const hasGone = !row.diff || !isFailure(lastingStateOf(record));
    if (hasGone && isFailure(lastingStateOf(then)) && then.day >= from && then.day <= to) {
      gone.set(record.id, then);
    }
  }
  const amongOf = ({type, category}) => coversOf(kind).find(({of}) => of === type || of === category).among;
  const byThing = groupBy(await scope.records.link([...gone.values()]), (entry) => valueAt(entry, amongOf(entry)));
  return ({thing, covered}) => {
    const own = (thing ? covered : [{}]).flatMap(({id}) => byThing.get(id) ?? []);
    return daysException(
      'failureGone',
      own.map(({day}) => day),
      {count: own.length},
    );
  };
}

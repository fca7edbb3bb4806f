import {readSections} from '../sections/Sections';
import {LIST} from '../store/Sql';
import {addDays} from '../utilities/Dates';
import {ascending, distinct, groupBy} from '../utilities/Lists';

// A section that leaves no notes must not cost a search through all those of the others.
const DAYS_SEARCHED_FOR_SECTION = 90;

/**
 * Of the notes that show in the current operator's section, each section's last for the latest shift, and their own
 * section's last whenever that was. One dated after tomorrow, as by a slip, does not hide the others.
 */
export async function latestHandovers(scope) {
  const {sql, records, today} = scope;
  const {all, mine, of, shows} = await readSections(scope);
  const others = all.map(({id}) => id).filter((id) => mine && id !== mine);
  const latestShift = (operator, sections) =>
    sql(
      `SELECT subject FROM record INDEXED BY record_by_subject
      WHERE type = 'handover' AND deleted_at IS NULL AND subject >= ? AND subject <= ?
        AND coalesce(data ->> 'section', '') ${operator} ${LIST} ORDER BY subject DESC LIMIT 1`,
      [mine ? addDays(today, -DAYS_SEARCHED_FOR_SECTION) : '', addDays(today, 1), JSON.stringify(sections)],
    );
  const shifts = [...(await latestShift('NOT IN', others)), ...(mine ? await latestShift('IN', [mine]) : [])];
  const subject = shifts.map((shift) => shift.subject);
  const notes = await records.find({of: 'handover', ...(shifts.length > 0 ? {subject} : {limit: 1})});
  const shown = notes.filter((note) => shows(note, mine)).sort((one, other) => ascending(other.subject, one.subject));
  return [...groupBy(shown, of).values()].map(([last]) => last);
}

// A note that has been edited is news again.
const markOf = ({id, updatedAt}) => [id, updatedAt].join();

const MARKS_KEPT = 50;

/** Whether any of these notes is a colleague's that the current operator has not marked as read on this phone. */
export const hasUnseen = ({session, operator}, notes) =>
  notes.some(
    (note) => note.operatorId !== operator.id && !session.seenHandovers?.[operator.id]?.includes(markOf(note)),
  );

export function markSeen(lab, notes) {
  const {
    session: {seenHandovers: seen = {}},
    operator,
  } = lab.store.getState();
  const marks = distinct([...notes.map(markOf), ...(seen[operator.id] ?? []).slice(0, MARKS_KEPT)]);
  return lab.session.update({seenHandovers: {...seen, [operator.id]: marks}});
}

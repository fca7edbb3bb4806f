import {groupBy} from '../utilities/Lists';

/** Gives `recallsOf(id)`: the recalls and adverse reports on a device or lot that were open at any time in a period. */
export async function readRecalls({records}, type, ids, {from}) {
  const found = await records.find({of: type, subject: ids, notOver: {closedOn: from}, withoutLinks: true});
  const bySubject = groupBy(found, (recall) => recall.subject);
  return (id) => bySubject.get(id) ?? [];
}

export const recallProblems = ({recalls}, day) =>
  recalls
    .filter((recall) => recall.day <= day && !(recall.values.closedOn <= day))
    .map((record) => ({reason: 'recalled', since: record.day, record, remedy: {open: record}}));

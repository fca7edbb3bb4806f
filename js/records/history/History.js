import {selectAudit} from './AuditQueries';
import {readClockBehind} from './Clock';
import {describeEntries} from './Entries';
import {selectLog} from './LogQueries';
import {confirmClock} from './WrongTime';

const PAGE_SIZE = 40;

async function readPage(scope, {limit = PAGE_SIZE, ...filter}, beforeSeq) {
  const rows = await selectLog(scope, {...filter, beforeSeq, limit});
  // Finding a withheld entry by a person or a word would give that detail away.
  const isRevealing = filter.operatorId || filter.query?.trim();
  const entries = (await describeEntries(scope, rows)).filter(
    (entry) => !(entry.withheld && isRevealing) || (entry.operatorName && !filter.query?.trim()),
  );
  const next = rows[limit - 1]?.seq;
  if (next && entries.length < limit / 2) {
    const more = await readPage(scope, {...filter, limit}, next);
    return {entries: [...entries, ...more.entries], next: more.next};
  }
  return {entries, next};
}

/** `lab.history`. Entries are those of `describeEntries`, newest first. */
export const createHistory = (lab) => ({
  ofRecord: (id) =>
    lab.read(async (scope) => {
      const record = await scope.records.get(id, {deleted: true, withoutLinks: true});
      return record && !record.withheld ? describeEntries(scope, await selectAudit(scope, {entityId: id})) : [];
    }),

  /** `{entries, next}` for a filter `{action, category, operatorId, period, query, limit}`. Pass `next` back for more. */
  page: (filter = {}, beforeSeq) => lab.read((scope) => readPage(scope, filter, beforeSeq)),

  /** The time of an earlier entry that the phone's clock is behind, or null. */
  clockBehind: () => lab.read(readClockBehind),

  /** Says that the time of that earlier entry was the wrong one. */
  confirmClock: (reason) =>
    lab.write(async (scope) => {
      await confirmClock(scope, reason);
      await lab.reindexFeatures(scope);
    }),
});

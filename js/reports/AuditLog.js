import {formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {lastAuditSeq} from '../records/history/AuditQueries';
import {
  aboutOf,
  actionOf,
  authorOf,
  changeLinesOf,
  clockNoteOf,
  firstValueLinesOf,
  reasonOf,
} from '../records/history/EntryText';
import {logChoicesOf} from '../records/history/LogFilters';
import {sheetTime} from '../records/reading/SheetColumns';
import {dayOf} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {beginStage} from '../utilities/Jobs';
import {joinParts} from '../utilities/Text';
import {startCsv} from './ListCsv';
import {dateCell} from './page/RecordTable';
import {MOST_PDF_ROWS} from './Paging';

const BATCH = 500;

/** A page of the log. An export leaves the phone, so it holds no private detail even of the person who makes it. */
async function readEntries(lab, filter, cursor) {
  const {entries, next} = await lab.history.page(filter, cursor);
  const covered = ({seq, action, at, noun}) => ({seq, action, at, noun, name: noun, changes: [], withheld: true});
  const isRevealing = filter.operatorId || filter.query?.trim();
  const isPrivate = ({record}) => record && typeOf(record.type).private;
  return {
    entries: entries
      .filter((one) => !(isRevealing && isPrivate(one)))
      .map((one) => (isPrivate(one) ? covered(one) : one)),
    next,
  };
}

const CSV_COLUMNS = {
  number: ({seq}) => seq,
  when: ({at, withheld}) => (withheld ? dayOf(at) : sheetTime(at)),
  change: actionOf,
  kind: ({noun}) => noun,
  record: ({name}) => name,
  recordTime: ({record}) => sheetTime(record?.occurredAt),
  operator: ({operatorName}) => operatorName,
  signer: ({signerName}) => signerName,
  details: (entry) => [...firstValueLinesOf(entry), ...changeLinesOf(entry)].join('\n'),
  reason: ({reason}) => reason,
  clock: clockNoteOf,
};

const headingOf = (key) => t(`history.log.columns.${key}`);

export async function writeAuditCsv(lab, filter, path, job) {
  const append = await startCsv(lab.device, path, Object.keys(CSV_COLUMNS).map(headingOf));
  let cursor = (await lab.read(lastAuditSeq)) + 1;
  const advance = beginStage(job, 'writing', cursor);
  while (cursor) {
    const {entries, next = 0} = await readEntries(lab, {...filter, limit: BATCH}, cursor);
    await append(entries.map((entry) => Object.values(CSV_COLUMNS).map((read) => read(entry))));
    advance(cursor - next);
    cursor = next;
  }
}

/** Without these words, a printed selection would pass for the whole log. */
export function narrowingOfLog(lab, filter) {
  const chosen = Object.entries(logChoicesOf(lab.store.getState())).map(
    ([key, options]) => options.find(({value}) => value === filter[key])?.label,
  );
  const query = filter.query?.trim();
  return joinParts(
    ...chosen,
    query && t('reports.list.search', {query}),
    lab.readOnly && t('history.log.withoutDeleted'),
  );
}

export async function auditSheet(lab, filter) {
  const {entries, next} = await readEntries(lab, {...filter, limit: MOST_PDF_ROWS + 1});
  if (next || entries.length > MOST_PDF_ROWS) {
    throw new RuleError('history.log.tooLong', {most: MOST_PDF_ROWS});
  }
  const widths = {when: 12, change: 12, record: 22, details: 38, who: 16};
  const rowOf = (entry) => [
    dateCell({day: dayOf(entry.at), occurredAt: entry.at, withheld: entry.withheld}),
    {text: actionOf(entry)},
    {text: aboutOf(entry), asides: [entry.record && formatInstant(entry.record.occurredAt)]},
    {
      asides: [
        entry.withheld && t('form.withheld.title'),
        joinParts(...firstValueLinesOf(entry)),
        ...changeLinesOf(entry),
        reasonOf(entry),
        clockNoteOf(entry),
      ],
    },
    {text: authorOf(entry)},
  ];
  return {
    title: t('settings.audit.title'),
    subtitle: joinParts(t('history.log.entries', {count: entries.length}), narrowingOfLog(lab, filter)),
    period: filter.period ?? {},
    blocks: [
      {
        columns: Object.entries(widths).map(([key, width]) => ({label: headingOf(key), width})),
        rows: entries.map(rowOf),
        empty: t('settings.audit.empty'),
      },
    ],
  };
}

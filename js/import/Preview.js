import {isOutOfRange} from '../environment/Judgement';
import {errorText, t} from '../locale/Locale';
import {lastAuditSeq} from '../records/history/AuditQueries';
import {distinct} from '../utilities/Lists';
import {findExcursions} from './Excursions';
import {readRows, reasonAbout} from './reader/Rows';
import {TARGETS} from './Targets';

const isAccepted = ({reasons}) => reasons.length === 0;

/** The import field from which a record's field was filled. */
function sourceKey({type}, {valueKey}, key) {
  const sources = {
    value: valueKey,
    limit: 'location',
    device: 'assetNo',
    occurredAt: type === 'environment' && 'readAt',
  };
  return sources[key] || key;
}

function noteProblems(mapping, entry, problems) {
  for (const key in problems) {
    const awaitsNote = key === 'correctiveNote' && isOutOfRange(entry.record) && !entry.input.correctiveNote;
    if (!awaitsNote) {
      const source = sourceKey(mapping, entry, key);
      const needsColumn = problems[key].key === 'problems.required' && !mapping.columns[source];
      const cause = needsColumn ? t('import.problems.needsColumn') : errorText(problems[key]);
      entry.row.reasons.push(key === 'record' ? cause : reasonAbout(mapping, source, cause));
    }
  }
}

/** Leaves out what the lab already has. Rows that repeat each other within the file all stay. */
export async function withoutRepeats({records}, {recordType, identity}, entries) {
  if (!identity || entries.length === 0) {
    return entries;
  }
  const days = distinct(entries.map(({record}) => record.day)).sort();
  const limits = distinct(entries.map(({input}) => input.limit));
  const period = {from: days[0], to: days.at(-1)};
  const existing = await records.find({of: recordType, period, subject: limits[0] && limits, withoutLinks: true});
  const known = new Set(existing.map(identity));
  return entries.filter(({record}) => !known.has(identity(record)));
}

/** Stands for all that a check depends on. While it stays the same, checking again would give the same records. */
export const basisOf = async (scope) => `${await lastAuditSeq(scope)} ${scope.today} ${scope.operatorId}`;

/**
 * What importing would do, with nothing written: `{mapping, rows, rejected, entries, excursions, basis}`.
 * Each entry is a record to add, as `{row, input, record, problems}`.
 */
export async function previewImport(lab, mapping) {
  const target = TARGETS[mapping.type];
  const rows = readRows(mapping);
  const basis = await lab.read(basisOf);
  const entriesOf = await target.prepare(lab, mapping);
  const all = rows
    .filter(isAccepted)
    .flatMap((row) => entriesOf(row.values).map((entry) => Object.assign(entry, {row})));
  const accepted = () => all.filter(({row}) => isAccepted(row));

  for (const {row, unknown} of all.filter((entry) => entry.unknown)) {
    row.reasons.push(reasonAbout(mapping, unknown.key, unknown.cause));
  }
  const resolved = accepted();
  const checks = await lab.records.checkMany(
    target.recordType,
    resolved.map(({input}) => input),
  );
  resolved.forEach((entry, index) => {
    Object.assign(entry, checks[index]);
    entry.row.outOfRange ||= isOutOfRange(entry.record);
    noteProblems(mapping, entry, entry.problems);
  });

  const entries = await withoutRepeats(lab, target, accepted());
  const adding = new Set(entries.map(({row}) => row));
  const rejected = rows.filter((row) => !adding.has(row));
  const repeat = t('import.problems.repeat');
  for (const row of rejected) {
    row.reasons = isAccepted(row) ? [repeat] : distinct(row.reasons);
  }
  return {mapping, rows, rejected, entries, excursions: findExcursions(entries), basis};
}

import {errorText, t} from '../locale/Locale';
import {isFinished} from '../records/definitions/SignOff';
import {lastAuditSeq} from '../records/history/AuditQueries';
import {assess} from '../records/writing/Assess';
import {distinct} from '../utilities/Lists';
import {fillLinks, prepareEntries} from './Entries';
import {CREATE, createNames} from './Names';
import {keysInFile} from './reader/Mapping';
import {readRows, reasonAbout} from './reader/Rows';
import {findLookAlikes, findRepeats} from './Repeats';
import {statusReason} from './Status';

const isAccepted = ({reasons}) => reasons.length === 0;

/** Gives the rows their records' problems. Answers the keys that some row needs, and that the file has no column for. */
function noteProblems(mapping, entries) {
  const {type, fieldsByKey, awaits} = mapping.format;
  const inFile = keysInFile(mapping);
  const lacking = new Set();
  for (const entry of entries) {
    const {row, problems, sources} = entry;
    if (isFinished(entry.record)) {
      row.reasons.push(t('import.problems.signedOff'));
    }
    row.reasons.push(...[statusReason(mapping, entry)].filter(Boolean));
    for (const key of Object.keys(problems).filter((one) => !awaits?.(entry, one))) {
      const field = fieldsByKey[sources?.[key] ?? key] ?? type.fieldsByKey[key];
      const needsColumn = problems[key].key === 'problems.required' && !inFile.has(field.key);
      const cause = needsColumn ? t('import.problems.needsColumn') : errorText(problems[key]);
      row.reasons.push(field ? reasonAbout(mapping, row, field, cause) : cause);
      if (needsColumn && fieldsByKey[key]?.type) {
        lacking.add(key);
      }
    }
  }
  return [...lacking];
}

/** Stands for all that a check depends on. While it stays the same, checking again would give the same records. */
export const basisOf = async (scope) => `${await lastAuditSeq(scope)} ${scope.today} ${scope.operatorId}`;

/** Works out the records of some rows, and rejects the rows that give none. Only names to be created are written. */
export async function planImport(scope, mapping, allRows, batchId) {
  const {type, prepare = prepareEntries, skipsRepeats, review} = mapping.format;
  const names = createNames(mapping);
  const entriesOf = await prepare(scope, mapping, names, allRows);
  const all = allRows
    .filter((row) => isAccepted(row) && !row.skipped)
    .flatMap((row) => entriesOf(row).map((entry) => Object.assign(entry, {row})));
  const accepted = () => all.filter(({row}) => isAccepted(row));

  const created = await names.create(scope, batchId);
  const settled = accepted();
  settled.forEach(fillLinks);
  const checks = await assess(
    scope,
    type,
    settled.map(({input}) => input),
  );
  settled.forEach((entry, index) => Object.assign(entry, checks[index]));
  const lacking = noteProblems(mapping, settled);

  // A repeat can break a rule only because its twin is there, as a control result does, so it is called a repeat.
  const repeats = await findRepeats(scope, mapping, settled);
  const entries = accepted().filter((entry) => !repeats.has(entry));
  entries.forEach(({row, record}) => (row.records ??= []).push(record));
  for (const [{row, problems}, why] of repeats) {
    if (!row.records && (isAccepted(row) || Object.keys(problems).length > 0)) {
      Object.assign(row, skipsRepeats ? {skipped: 'import.skipped.repeats'} : {reasons: [t(`import.problems.${why}`)]});
    }
  }

  const rows = allRows.filter((row) => !row.skipped);
  const rejected = rows.filter((row) => !row.records);
  rejected.forEach((row) => (row.reasons = distinct(row.reasons)));
  const skipped = {};
  allRows.forEach((row) => row.skipped && (skipped[row.skipped] = (skipped[row.skipped] ?? 0) + 1));
  return {
    mapping,
    rows,
    rejected,
    skipped,
    entries,
    lacking,
    questions: names.asked(),
    created: created.filter((question) => [...question.rows].some((row) => row.records)),
    ...(await review?.(entries, scope)),
  };
}

/** What `work` gives in a transaction that is then rolled back. */
async function rehearse(lab, work) {
  const over = new Error('The rehearsal is over');
  let result;
  try {
    await lab.write(async (scope) => {
      result = await work(scope);
      throw over;
    });
  } catch (error) {
    if (error !== over) {
      throw error;
    }
  }
  return result;
}

/**
 * What importing would do, with nothing saved: `{mapping, rows, rejected, skipped, entries, questions, created, …}`.
 * Each entry is a record to add, as `{row, input, record, problems}`. Rows that name something to be created can only
 * be checked beside it, so their import is rehearsed.
 */
export async function previewImport(lab, mapping) {
  const rows = readRows(mapping);
  async function plan(scope) {
    const preview = {basis: await basisOf(scope), ...(await planImport(scope, mapping, rows))};
    return {...preview, lookAlikes: await findLookAlikes(scope, preview)};
  }
  const mayCreate =
    Object.values(mapping.matches ?? {}).includes(CREATE) || mapping.format.fields.some(({creates}) => creates);
  return mayCreate ? rehearse(lab, plan) : lab.read(plan);
}

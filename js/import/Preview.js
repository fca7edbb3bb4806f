import {errorText, t} from '../locale/Locale';
import {isFinished} from '../records/definitions/SignOff';
import {lastAuditSeq} from '../records/history/AuditQueries';
import {assessUnjudged, judgeTogether} from '../records/writing/Assess';
import {distinct} from '../utilities/Lists';
import {findEdited, isTakenAsNew, leftOutOf} from './Edited';
import {fillLinks, prepareEntries} from './Entries';
import {inOrderOfEvents} from './FileOrder';
import {joinParts, mappingsByKind, readFurtherKind, withRowsMatched} from './Kinds';
import {CREATE, createNames} from './Names';
import {ALREADY_RECORDED, isOwnExport, skipExported} from './OwnExport';
import {keysInFile} from './reader/Mapping';
import {readRows, reasonAbout} from './reader/Rows';
import {findLookAlikes, findRepeats} from './Repeats';
import {statusReason} from './Status';

const isAccepted = ({reasons}) => reasons.length === 0;

/** A form's refusal, with what can be done about it in a file. */
const causeOf = (problem) => `${errorText(problem)} ${t(`import.waysOut.${problem.key}`, {defaultValue: ' '})}`.trim();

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
    const ended = statusReason(mapping, entry);
    if (ended) {
      row.reasons.push(ended);
    }
    for (const key in problems) {
      if (awaits?.(entry, key)) {
        continue;
      }
      const field = fieldsByKey[sources?.[key] ?? key] ?? type.fieldsByKey[key];
      const needsColumn = problems[key].key === 'problems.required' && !inFile.has(field.key);
      const cause = needsColumn ? t('import.problems.needsColumn') : causeOf(problems[key]);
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

/**
 * Works out the records of some rows, and rejects the rows that give none. Only names to be created are written.
 * `repeated` has the saved records that the file's other rows are known to repeat.
 */
export async function planImport(scope, mapping, allRows, {batchId, areInOrder, repeated: known = []}) {
  const {type, prepare = prepareEntries, skipsRepeats, findTyped, moveTyped, review} = mapping.format;
  const names = createNames(mapping);
  const entriesOf = await prepare(
    scope,
    mapping,
    names,
    allRows.filter((row) => !row.skipped),
  );
  const all = [];
  for (const row of allRows.filter((one) => isAccepted(one) && !one.skipped)) {
    entriesOf(row).forEach((entry) => {
      entry.row = row;
      all.push(entry);
    });
  }
  const accepted = () => all.filter(({row}) => isAccepted(row));

  const created = await names.create(scope, batchId);
  const settled = accepted();
  settled.forEach(fillLinks);
  const checks = await assessUnjudged(
    scope,
    type,
    settled.map(({input}) => input),
  );
  settled.forEach((entry, index) => Object.assign(entry, checks[index]));
  const lacking = noteProblems(mapping, settled);

  // A repeat can break a rule only because its twin is there, as a control result does, so it is called a repeat.
  const repeats = await findRepeats(scope, mapping, settled);
  const repeated = [...known, ...repeats.values()].filter(Boolean);
  const unrepeated = () => accepted().filter((entry) => !repeats.has(entry));
  const twins = (await findTyped?.(scope, unrepeated(), repeated)) ?? new Map();
  const typed = [...twins]
    .map(([{row, record}, saved]) => ({row, record, saved}))
    .sort((a, b) => a.row.number - b.row.number);
  const edited = await findEdited(
    scope,
    mapping,
    unrepeated().filter((entry) => !twins.has(entry)),
    [...repeated, ...twins.values()],
  );
  twins.forEach((saved, entry) => isTakenAsNew(mapping, entry.row) || repeats.set(entry, saved));
  for (const {row} of leftOutOf(mapping, edited)) {
    Object.assign(row, {reasons: [t('import.problems.edited')], isWaiting: true});
  }
  await scope.records.link(distinct([...edited, ...typed].map(({saved}) => saved)));
  const entries = (areInOrder ? accepted() : inOrderOfEvents(accepted())).filter((entry) => !repeats.has(entry));
  const added = entries.map(({record}) => record);
  const moved = (await moveTyped?.(scope, leftOutOf(mapping, typed), added)) ?? [];
  await judgeTogether(scope, type, added.concat(moved));
  entries.forEach(({row, record}) => (row.records = row.records?.concat(record) ?? [record]));
  for (const [{row, problems}, saved] of repeats) {
    if (!row.records && (isAccepted(row) || Object.keys(problems).length > 0)) {
      const reasons = [t(saved ? 'import.problems.repeat' : 'import.problems.repeatInFile')];
      Object.assign(row, skipsRepeats || (saved && isOwnExport(mapping)) ? {skipped: ALREADY_RECORDED} : {reasons});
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
    repeated,
    edited,
    typed,
    moved,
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
 * Each entry is a record to add, as `{row, input, record, problems}`. `parts` has a preview for each kind in the file.
 * Rows can only be checked beside what is created for them and beside the earlier kinds, so such an import is rehearsed.
 */
export async function previewImport(lab, mapping) {
  const kinds = mappingsByKind(mapping, lab.imports.importerOf);
  const mayCreate =
    Object.values(mapping.matches ?? {}).includes(CREATE) || mapping.format.fields.some(({creates}) => creates);

  async function plan(scope) {
    const basis = await basisOf(scope);
    const parts = [];
    for (const kind of kinds) {
      const rows = kind === mapping ? readRows(kind) : readFurtherKind(kind);
      const repeated = isOwnExport(kind) ? await skipExported(scope, kind, rows) : [];
      const part = await planImport(scope, withRowsMatched(kind, parts), rows, {repeated});
      parts.push({...part, lookAlikes: await findLookAlikes(scope, part)});
      if (kind !== kinds.at(-1)) {
        const ready = part.entries.filter(({problems}) => Object.keys(problems).length === 0);
        await scope.addAssessed(kind.format.id, ready, {});
      }
    }
    return {basis, ...joinParts(mapping, parts)};
  }
  return kinds.length > 1 || mayCreate ? rehearse(lab, plan) : lab.read(plan);
}

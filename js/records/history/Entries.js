import {t, translateDefinition} from '../../locale/Locale';
import {dayOf} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {selectRemovedAttachments} from '../attachments/AttachmentQueries';
import {typeOf} from '../definitions/Definitions';
import {describeValue, nameOf, nameThen, nounOf, textOf} from '../definitions/Describe';
import {stateOf} from '../definitions/Values';
import {OPERATOR_FIELDS} from '../operators/Operators';
import {SETTING_FIELDS} from '../Settings';
import {selectAudit} from './AuditQueries';
import {APPLIES_FROM, firstDayChanged} from './EffectiveDated';
import {formerNameAt, setFormerNames} from './FormerNames';
import {tableChanges} from './TableChanges';
import {versionsOf} from './Versions';

const PLAIN_FIELDS = {
  operator: OPERATOR_FIELDS,
  settings: SETTING_FIELDS,
  backup: [{key: 'replaced', label: 'Later entries replaced', type: 'number'}],
  clock: [{key: 'wrongTime', label: 'The wrong time', type: 'datetime'}],
};

// What is kept beside a record is logged by its names, under these labels.
const NAME_LISTS = {attachments: 'form.attachments', namedReaders: 'documents.readers.named'};

const isReported = (field) => !field.hidden || field.reported;

const changedFields = (fields, diff) => fields.filter((field) => diff[field.key] && isReported(field));

const changeOf = (field, [from, to]) => ({label: translateDefinition(field.label), from, to});

const plainChanges = ({entity, diff}) =>
  changedFields(PLAIN_FIELDS[entity] ?? [], diff).map((field) =>
    changeOf(
      field,
      diff[field.key].map((value) => describeValue(value, field)),
    ),
  );

function recordChanges({row: {action, diff, at}, before, after}) {
  // A withdrawal's values, and a signing's times, only repeat what the entry itself says.
  const isRepeated = ({type}) => action === 'withdraw' || (action === 'sign' && type === 'datetime');
  const fields = typeOf(after.type).allFields.filter((field) => !isRepeated(field));
  const sides = [before, after];
  const changes = changedFields(fields, diff).flatMap((field) =>
    field.type === 'table'
      ? tableChanges(field, sides)
      : changeOf(
          field,
          sides.map((side) => textOf(side, field.key)),
        ),
  );
  const appliesFrom = diff.periods?.every(Boolean) && firstDayChanged(diff.periods);
  if (appliesFrom && appliesFrom !== dayOf(at)) {
    changes.push({
      label: translateDefinition(APPLIES_FROM.label),
      from: '',
      to: describeValue(appliesFrom, APPLIES_FROM),
    });
  }
  for (const key of Object.keys(NAME_LISTS).filter((one) => diff[one])) {
    const [from, to] = diff[key].map((names) => names.join(', '));
    changes.push({label: t(NAME_LISTS[key]), from, to});
  }
  return changes;
}

const valuesOf = (record) =>
  typeOf(record.type)
    .allFields.filter(isReported)
    .map(({key, label}) => ({label: translateDefinition(label), value: textOf(record, key)}))
    .filter(({value}) => value);

/** A Map from each row's `seq` to `{row, before, after, removedFiles}`, for the records that may be shown. */
async function readVersions(scope, rows, records, renames) {
  const edited = records.filter((record) => record.updatedAt).map(({id}) => id);
  const byRecord = (list) => groupBy(list, (row) => row.entityId);
  const rowsOf = new Map([...byRecord(rows), ...byRecord(await selectAudit(scope, {entityId: edited}))]);
  const all = records.flatMap((record) => versionsOf(record, rowsOf.get(record.id)));

  const filed = all.filter(({row}) => row.diff.attachments);
  for (const file of filed.length > 0 ? await selectRemovedAttachments(scope, edited) : []) {
    const isRemoval = ({row}) =>
      row.entityId === file.ownerId && row.at === file.removedAt && row.diff.attachments[0].includes(file.name);
    const removal = filed.find(isRemoval) ?? {};
    (removal.removedFiles ??= []).push(file);
  }

  const seqs = new Set(rows.map(({seq}) => seq));
  const versions = all.filter(({row}) => seqs.has(row.seq));
  await scope.records.link(versions.flatMap(({before, after}) => [before, after]));
  for (const {row, before, after} of versions) {
    [before, after].forEach((side) => setFormerNames(renames, side, () => row.seq));
  }
  return new Map(versions.map((version) => [version.row.seq, version]));
}

/**
 * Audit rows in the lab's words: `{seq, action, at, noun, name, record, operatorName, signerName, reason,
 * changes: [{label, from, to}], firstValues: [{label, value}], removedFiles, clockBehind, isClockConfirmed}`.
 * An entry about a record that the reader withholds is `withheld`, and says only what kind of change it was.
 */
export async function describeEntries(scope, rows) {
  const ids = distinct(rows.map((row) => row.entityId));
  const records = await scope.records.link(await scope.records.getMany(ids, {deleted: true, withoutLinks: true}));
  const {operators, renames} = scope;
  const subjects = new Map([...records, ...operators].map((one) => [one.id, one]));
  const shown = records.filter((record) => !record.withheld);
  const versions = await readVersions(scope, rows, shown, renames);
  const confirmations = await selectAudit(scope, {entityId: rows.some((row) => row.clockBehind) ? 'clock' : []});

  return rows.map((row) => {
    const {seq, entity, entityId, action, at, reason, clockBehind} = row;
    const subject = subjects.get(entityId);
    const record = subject?.type && subject;
    const noun = record ? nounOf(record) : t(`settings.entities.${entity}`);
    const name = record ? nameOf(record) : (subject?.name ?? noun);
    const entry = {seq, entity, entityId, action, at, noun, name, record};
    const personName = (id) => (subjects.has(id) ? nameThen(subjects.get(id), formerNameAt(renames, id, seq)) : null);
    if (record?.withheld) {
      // Who looked at private detail gives none of it away to their colleagues.
      const operatorName = action === 'show' && !scope.readOnly ? personName(row.operatorId) : null;
      return {...entry, withheld: true, operatorName, changes: []};
    }
    const version = versions.get(seq);
    return {
      ...entry,
      operatorName: personName(row.operatorId),
      signerName: personName(row.signerId),
      reason,
      isOfStatus: action === 'state_change' && (!version || stateOf(version.before)?.id !== stateOf(version.after)?.id),
      changes: version ? recordChanges(version) : plainChanges(row),
      firstValues: version && action === 'create' ? valuesOf(version.after) : undefined,
      removedFiles: version?.removedFiles,
      clockBehind,
      isClockConfirmed: confirmations.some((later) => later.seq > seq && later.diff.wrongTime[1] === clockBehind),
    };
  });
}

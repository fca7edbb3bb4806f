import {t, translateDefinition} from '../../locale/Locale';
import {dayOf} from '../../utilities/Dates';
import {typeOf} from '../definitions/Definitions';
import {describeValue, nameOf, nounOf, textOf} from '../definitions/Describe';
import {selectOperators} from '../operators/OperatorQueries';
import {OPERATOR_FIELDS} from '../operators/Operators';
import {SETTING_FIELDS} from '../Settings';
import {selectAudit} from './AuditQueries';
import {APPLIES_FROM, firstDayChanged} from './EffectiveDated';

const PAGE_SIZE = 40;
const PLAIN_FIELDS = {operator: OPERATOR_FIELDS, settings: SETTING_FIELDS};

const changesIn = (fields, diff, describe) =>
  fields
    .filter((field) => diff[field.key] && (!field.hidden || field.reported))
    .map((field) => ({label: translateDefinition(field.label), from: describe(field, 0), to: describe(field, 1)}));

async function recordChanges(scope, record, diff, at) {
  const sides = [0, 1].map((side) => {
    const values = Object.fromEntries(Object.entries(diff).map(([key, pair]) => [key, pair[side]]));
    const {occurredAt, operatorId} = values;
    return {...record, occurredAt, operatorId, values: {...record.values, ...values}};
  });
  await scope.records.link(sides);
  const changes = changesIn(typeOf(record.type).allFields, diff, (field, side) => textOf(sides[side], field.key));
  const appliesFrom = diff.periods?.every(Boolean) && firstDayChanged(diff.periods);
  if (appliesFrom && appliesFrom !== dayOf(at)) {
    changes.push({
      label: translateDefinition(APPLIES_FROM.label),
      from: '',
      to: describeValue(appliesFrom, APPLIES_FROM),
    });
  }
  if (diff.attachments) {
    const [from, to] = diff.attachments.map((names) => names.join(', '));
    changes.push({label: t('form.attachments'), from, to});
  }
  return changes;
}

async function describeEntry(scope, {diff, ...entry}, record) {
  const changes = record
    ? await recordChanges(scope, record, diff, entry.at)
    : changesIn(PLAIN_FIELDS[entry.entity] ?? [], diff, (field, side) => describeValue(diff[field.key][side], field));
  return {...entry, changes};
}

/** `lab.history`. An entry is `{action, at, operatorName, reason, changes: [{label, from, to}]}`, newest first. */
export const createHistory = (lab) => ({
  ofRecord: (id) =>
    lab.read(async (scope) => {
      const record = await scope.records.get(id, {deleted: true});
      const rows = record && !record.withheld ? await selectAudit(scope, {entityId: id}) : [];
      return Promise.all(rows.map((row) => describeEntry(scope, row, record)));
    }),

  /** A page of the whole audit log, which inspectors are not given. Entries also have `noun`, `name` and `record`. */
  page: ({action, period} = {}, beforeSeq) =>
    lab.read(async (scope) => {
      const rows = scope.readOnly ? [] : await selectAudit(scope, {action, period, beforeSeq, limit: PAGE_SIZE});
      const ids = rows.map((row) => row.entityId);
      const records = await scope.records.link(await scope.records.getMany(ids, {deleted: true, withoutLinks: true}));
      const operators = await selectOperators(scope);
      const entries = rows.map(async (row) => {
        const isSubject = ({id}) => id === row.entityId;
        const record = records.find(isSubject);
        const noun = record ? nounOf(record) : t(`settings.entities.${row.entity}`);
        const name = record ? nameOf(record) : (operators.find(isSubject)?.name ?? noun);
        return {...(await describeEntry(scope, row, record)), noun, name, record};
      });
      return {entries: await Promise.all(entries), next: rows[PAGE_SIZE - 1]?.seq};
    }),
});

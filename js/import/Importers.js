import {t, translateDefinition} from '../locale/Locale';
import {allTypes, categoryOf, typeOf} from '../records/definitions/Definitions';
import {RuleError} from '../utilities/Errors';
import {groupBy} from '../utilities/Lists';
import {codeKeyOf} from './Directories';
import {fitsInCell, formatOf, timeFieldFor} from './reader/Formats';
import {sharedHeadingsOf} from './reader/HeadingWords';
import {optionCell} from './reader/ValueCells';
import {STATUS_FIELD} from './Status';
import {joinLines, tableFieldsOf} from './Tables';

const DATE_HEADINGS = ['Date and time', 'Date time', 'Date', 'Timestamp', 'When', 'Day'];
const VERDICTS = ['outcome', 'accepted', 'approval'];

/** What is always signed, private or kept by the app for itself cannot come from a file. */
const imports = (type) =>
  Boolean(type.stage || type.register || type.imports) &&
  !type.private &&
  (!type.signOff || Boolean(type.signOff.when));

const isTyped = (field) =>
  (!field.hidden || field.reported) && !field.editOnly && fitsInCell(field) && field.to !== 'any';

/** A default that depends on the day or on who enters the record says nothing about a row of an old list. */
export const hasPassingDefault = (field) => ['today', 'now', 'thisYear', 'lastMonth', 'me'].includes(field.default);

/** "Result" may hold a figure, and "Status" how far a lot is used up. They are a verdict only where they read as one. */
function verdictFieldOf(field, {inactiveWhen}) {
  const {isValue} = optionCell(field);
  const suits = (heading, cells) =>
    !/^(results?|status)$/i.test(heading) || (inactiveWhen ? cells.every(isValue) : cells.some(isValue));
  return {...field, headings: [...(field.headings ?? []), 'Result', 'Pass/Fail', 'Status'], suits};
}

/** The time of day of "Received at", which a log often keeps in a column of its own. */
const clockFieldOf = ({key, label, headings = []}) => ({
  ...timeFieldFor(key),
  key: `${key}Time`,
  label: t('import.timeOf', {field: label}),
  headings: [label, ...headings, ...sharedHeadingsOf(key)].flatMap((heading) => [heading, `${heading} time`]),
});

function sheetFieldsOf(field, type) {
  if (field.type === 'datetime') {
    return [{...sheetFieldOf(field), isTimed: true}, clockFieldOf(field)];
  }
  const isVerdict = field.type === 'select' && VERDICTS.includes(field.key) && !field.headings?.includes('Result');
  return sheetFieldOf(isVerdict ? verdictFieldOf(field, type) : field);
}

function sheetFieldOf(field) {
  // Beside "Equipment", "Equipment no." is the column that tells two of one name apart.
  if (field.type === 'link' && codeKeyOf(typeOf(field.to))) {
    return {...field, preferred: [`${field.label} number`]};
  }
  const isDefaulted = field.default !== undefined && !hasPassingDefault(field);
  return field.required && isDefaulted ? {...field, required: false, neverBlank: true} : field;
}

/** An event needs its date, unless another field dates it, as its receipt does a lot. */
function dateFieldsOf({register, ownDate, occurredLabel, occurredHeadings = [], fields, fieldsByKey}) {
  const required = Boolean(occurredLabel) || !(ownDate || fields.some((field) => field.required && field.month));
  const headings = [...DATE_HEADINGS, ...occurredHeadings];
  return register ? [] : [{...fieldsByKey.occurredAt, required, headings}, timeFieldFor('occurredAt')];
}

function fieldsOf(type, adjusted = {}) {
  const isOwn = ({key}) => !['occurredAt', 'operatorId'].includes(key);
  const [first, ...rest] = type.inputFields
    .filter(isOwn)
    .filter(isTyped)
    .flatMap((field) => sheetFieldsOf(field, type));
  const derived = [first, ...dateFieldsOf(type), ...rest, ...tableFieldsOf(type)];
  const added = Object.keys(adjusted).filter((key) => !derived.some((field) => field.key === key));
  const fields = [...derived, ...added.map((key) => ({key}))].map((field) => ({...field, ...adjusted[field.key]}));
  return type.inactiveWhen && !added.includes(type.inactiveWhen.field) ? [...fields, STATUS_FIELD] : fields;
}

/** A list's own export holds every kind of its category. Those of other kinds are set aside as `otherKinds`. */
function ownRowsOf(type, table) {
  const index = table.headings.indexOf(t('reports.columns.kind'));
  if (index < 0) {
    return table;
  }
  const kinds = new Map(categoryOf(type.id).types.map(({id, noun}) => [translateDefinition(noun), id]));
  const byKind = groupBy(table.rows, ({cells}) => kinds.get(cells[index]) ?? type.id);
  const otherKinds = [...byKind].filter(([id]) => id !== type.id).map(([id, rows]) => ({id, count: rows.length}));
  return {...table, rows: byKind.get(type.id) ?? [], otherKinds};
}

function importerOf(type, {fields, columns, ...knowledge} = {}) {
  return formatOf({
    id: type.id,
    type,
    wide: type.wide,
    range: type.range,
    joinLines,
    ownRowsOf: (table) => ownRowsOf(type, table),
    fields: fields ?? fieldsOf(type, columns),
    ...knowledge,
  });
}

export const importableTypes = allTypes.filter(imports);

export const canImport = (id) => importableTypes.includes(typeOf(id));

export const importTitleOf = ({id, title}) => t(`import.types.${id}.title`, {defaultValue: translateDefinition(title)});

/**
 * Gives a function from a type's name to its importer: the format that its definition implies, with what its subject
 * adds under `importers` in its Feature.js.
 */
export function collectImporters(features) {
  const knowledge = features.flatMap((feature) => feature.importers ?? []);
  const made = new Map();
  return (name) => {
    const type = typeOf(name);
    if (!canImport(name)) {
      throw new RuleError('import.refused.notImported', {type: translateDefinition(type.title)});
    }
    if (!made.has(type)) {
      made.set(
        type,
        importerOf(
          type,
          knowledge.find((one) => one.for === type.id),
        ),
      );
    }
    return made.get(type);
  };
}

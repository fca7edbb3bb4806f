import {categoryDefinitions, supportingDefinitions} from './Categories';
import {signOffPartsOf} from './SignOffFields';

const NOTE = {key: 'note', label: 'Note', type: 'text', multiline: true, more: true};
const SIGNER = {key: 'operatorId', label: 'Signed by', type: 'operator', more: true};

// Whoever enters a record that is signed off later has not signed it.
const ENTERED_BY = {...SIGNER, label: 'Entered by'};

export const EXCEPTION_REASON = {
  key: 'exceptionReason',
  label: 'Reason for the exception',
  type: 'text',
  multiline: true,
  shownWhen: 'isException',
};

const withExceptionReason = ({passWhen, contradictions}, fields) =>
  fields.flatMap((field) => (contradictions && field.key === passWhen.field ? [field, EXCEPTION_REASON] : field));

function defineType({kinds, ...category}, kind) {
  const shared = category.fieldTemplate ?? [];
  const own = kind?.fieldTemplate ?? [];
  const merged = {...category, ...kind};
  const signing = signOffPartsOf(merged);
  const fields = withExceptionReason(merged, [
    ...shared.filter((field) => !field.last),
    ...own,
    ...shared.filter((field) => field.last),
    ...signing.fields,
    NOTE,
  ]);
  const occurredAt = {
    key: 'occurredAt',
    label: merged.occurredLabel ?? 'Date and time',
    type: 'datetime',
    past: true,
    more: !merged.occurredLabel,
  };
  const isSignedLater = Boolean(signing.signOff) && signing.signOff.signer !== SIGNER.key;
  const allFields = [...fields, occurredAt, isSignedLater ? ENTERED_BY : SIGNER];
  return {
    name: [],
    summary: [],
    ...merged,
    signOff: signing.signOff,
    isSignedLater,
    states: [...signing.states, ...(merged.states ?? [])],
    id: kinds ? `${category.id}.${kind.id}` : category.id,
    category: category.id,
    kind: kind?.id,
    noun: kind ? (kind.noun ?? kind.title) : (category.noun ?? category.title),
    clauseRefs: [...(category.clauseRefs ?? []), ...(kind?.clauseRefs ?? [])],
    fields,
    allFields,
    fieldsByKey: Object.fromEntries(allFields.map((field) => [field.key, field])),
    inputFields: allFields.filter((field) => !field.compute && !field.derived),
    computedFields: fields.filter((field) => field.compute),
    datedKeys: fields.filter((field) => field.dated).map((field) => field.key),
    linkFields: allFields.filter((field) => field.type === 'link' || field.type === 'operator'),
  };
}

const defineCategory = (category) => ({
  ...category,
  types: (category.kinds ?? [undefined]).map((kind) => defineType(category, kind)),
});

/** The 30 categories that have a tile. */
export const categories = categoryDefinitions.map(defineCategory);

const everyCategory = [...categories, ...supportingDefinitions.map(defineCategory)];
const categoriesById = new Map(everyCategory.map((category) => [category.id, category]));

export const allTypes = everyCategory.flatMap((category) => category.types);

const typesByName = new Map([
  ['any', categories.flatMap((category) => category.types)],
  ...allTypes.map((type) => [type.id, [type]]),
  ...everyCategory.map((category) => [category.id, category.types]),
]);

/** The types meant by a category, a type, `any` (every type with a tile), or a list of those. */
export function typesOf(name) {
  const types = Array.isArray(name) ? name.flatMap(typesOf) : typesByName.get(name);
  if (!types) {
    throw new Error(`No record type is called ${name}`);
  }
  return types;
}

/** The definition of a type, or of a category's first kind. */
export const typeOf = (name) => (typesByName.get(name) ?? typesOf(name))[0];

export const categoryOf = (name) => categoriesById.get(typeOf(name).category);

import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {categoryDefinitions, supportingDefinitions} from '../../js/records/definitions/Categories';
import {conditions} from '../../js/records/definitions/Conditions';
import {formulas} from '../../js/records/definitions/Formulas';
import clauses from '../../json/clauses.json';

const COLUMN_TYPES = ['text', 'number', 'date', 'datetime', 'select', 'bool'];
const FIELD_TYPES = [...COLUMN_TYPES, 'operator', 'link', 'table', 'kept'];
const RESERVED_KEYS = ['kind', 'occurredAt', 'operatorId', 'note', 'exceptionReason'];
const TONES = ['done', 'todo', 'warning', 'problem', 'neutral'];

const clauseIds = clauses.map(({id}) => id);
const definitions = [...categoryDefinitions, ...supportingDefinitions];
const types = definitions.flatMap(
  (category) =>
    category.kinds?.map((kind) => ({
      ...category,
      ...kind,
      id: `${category.id}.${kind.id}`,
      clauseRefs: [category, kind].flatMap((part) => part.clauseRefs ?? []),
      fieldTemplate: [...category.fieldTemplate, ...kind.fieldTemplate],
    })) ?? [category],
);

const pluck = (items, property) => items.flatMap((item) => item[property] ?? []);
const unknown = (names, known) => names.filter((name) => !known.includes(name));
const repeated = (names) => names.filter((name, index) => names.indexOf(name) !== index);
const clausesOf = (type) => [...(type.clauseRefs ?? []), ...Object.values(type.filing?.clauses ?? {}).flat()];
const choicesOf = (field) => (field.type === 'bool' ? [true, false] : field.options);
const conditionsOf = ({
  signOff,
  evidenceWhen,
  passWhen,
  contradictions = [],
  inactiveWhen,
  states = [],
  fieldTemplate,
}) =>
  [
    evidenceWhen,
    inactiveWhen,
    signOff?.when,
    ...pluck(signOff?.covers ?? [], 'when'),
    passWhen,
    ...pluck([...states, ...contradictions], 'when'),
    ...pluck(fieldTemplate, 'appliesWhen'),
    ...pluck(fieldTemplate, 'requiredWhen'),
    ...pluck(fieldTemplate, 'inheritedWhen'),
    ...pluck(fieldTemplate, 'ownerWhen'),
    ...pluck(fieldTemplate, 'shownWhen'),
  ].filter(Boolean);

function fieldAt(type, path) {
  const [key, ...rest] = path.split('.');
  const field = type?.fieldTemplate.find((candidate) => candidate.key === key);
  const target = types.find(({id}) => id === field?.to);
  return rest.length ? fieldAt(target, rest.join('.')) : field;
}

test('there are 30 categories, in workflow order', () => {
  const stages = Object.entries({pre: 3, exam: 3, post: 4, resource: 13, quality: 7});

  expect(pluck(categoryDefinitions, 'stage')).toEqual(stages.flatMap(([stage, count]) => Array(count).fill(stage)));
  expect(repeated(pluck(types, 'id'))).toEqual([]);
});

test('supporting records have no tile and are not evidence', () => {
  expect([...pluck(supportingDefinitions, 'stage'), ...supportingDefinitions.flatMap(clausesOf)]).toEqual([]);
});

test('every record with a tile is filed under a clause', () => {
  expect(types.filter((type) => type.stage && !type.clauseRefs.length)).toEqual([]);
});

test('each clause is listed once, after its parent', () => {
  const orphans = clauseIds.filter((id, index) => !clauseIds.slice(0, index + 1).includes(id.replace(/\.\d+$/, '')));

  expect(orphans).toEqual([]);
  expect(repeated(clauseIds)).toEqual([]);
});

test('every second-level clause but A.1 has a source of evidence', () => {
  const sourced = types.flatMap(clausesOf).map((id) => id.split('.', 2).join('.'));
  const secondLevel = clauseIds.filter((id) => id.split('.').length === 2);

  expect(unknown(secondLevel, sourced)).toEqual(['A.1']);
});

test('the definitions name every formula and condition, and no other', () => {
  const named = types.flatMap(conditionsOf).filter((condition) => typeof condition === 'string');

  expect(
    new Set(
      pluck(
        pluck(types, 'fieldTemplate').flatMap((field) => field.columns ?? field),
        'compute',
      ),
    ),
  ).toEqual(new Set(Object.keys(formulas)));
  expect(new Set(named)).toEqual(new Set(Object.keys(conditions)));
});

test.each(pluck(types, 'fieldTemplate').filter(({type}) => type === 'table'))(
  'the table $key is well formed',
  ({columns, name = [], unique = []}) => {
    expect(unknown(pluck(columns, 'type'), COLUMN_TYPES)).toEqual([]);
    expect([...repeated(pluck(columns, 'key')), ...repeated(pluck(columns, 'label'))]).toEqual([]);
    expect(unknown([...name, ...unique], pluck(columns, 'key'))).toEqual([]);
  },
);

test('health checks and exposures are private', () => {
  expect(types.filter((type) => type.private).map(({id}) => id)).toEqual(['personnel.health', 'incident.exposure']);
});

describe.each(types)('$id', (type) => {
  const {fieldTemplate: fields, states = [], filing} = type;
  const fieldConditions = conditionsOf(type).filter((condition) => condition.field);

  test('is well formed', () => {
    expect(repeated([...RESERVED_KEYS, ...pluck(fields, 'key')])).toEqual([]);
    expect(repeated(pluck(fields, 'label'))).toEqual([]);
    expect(repeated(pluck(states, 'id'))).toEqual([]);
    expect(unknown(pluck(fields, 'type'), FIELD_TYPES)).toEqual([]);
    expect(unknown(pluck(states, 'tone'), TONES)).toEqual([]);
    expect(states.slice(0, -1).filter((state) => !state.when)).toEqual([]);
    expect(fields.filter((field) => field.integer && !(field.min < field.max))).toEqual([]);
    expect(filing && type.evidenceWhen).toBeUndefined();
    expect(type.cycleDays && !type.subject).toBeFalsy();
  });

  test('names a real icon, clauses and link targets', () => {
    expect(glyphs[type.icon]).toBeDefined();
    expect(unknown(clausesOf(type), clauseIds)).toEqual([]);
    expect(unknown(pluck(fields, 'to'), ['any', ...pluck([...definitions, ...types], 'id')])).toEqual([]);
  });

  test('names only fields that exist', () => {
    const paths = [
      ...['name', 'subject', 'unique', 'ownDate'].flatMap((property) => type[property] ?? []),
      ...(type.summary ?? []).flatMap((entry) => entry.match(/\w+(?=})/g) ?? entry),
      ...(filing ? [filing.by] : []),
      ...pluck([...fieldConditions, ...pluck(fields, 'unit')], 'field'),
      ...pluck(fields, 'atMost'),
      ...pluck(fields, 'measures'),
      ...['same', 'butNot'].flatMap((keys) => pluck(type.lookAlikes ?? [], keys)),
      ...unknown(pluck(fields, 'notBefore'), ['occurredAt']),
      ...pluck(pluck(fields, 'due'), 'until'),
      ...fields.filter((field) => field.within).flatMap(({key, within}) => [within, `${key}.${within}`]),
    ];

    expect(paths.filter((path) => !fieldAt(type, path))).toEqual([]);
  });

  test('names only options that exist', () => {
    const selects = fields.filter((field) => field.type === 'select');
    const strays = [
      ...fieldConditions.map((condition) => unknown(condition.in ?? [], choicesOf(fieldAt(type, condition.field)))),
      ...selects.map((field) =>
        unknown(Object.keys(field.optionLabels ?? {}).concat(field.default ?? []), field.options),
      ),
      filing?.clauses ? unknown(Object.keys(filing.clauses), choicesOf(fieldAt(type, filing.by)).map(String)) : [],
    ];

    expect(strays.flat()).toEqual([]);
  });
});

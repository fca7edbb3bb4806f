import {formatDay} from '../locale/Formats';
import {t, translateDefinition} from '../locale/Locale';
import {typeOf, typesOf} from '../records/definitions/Definitions';
import {nameOf, summaryOf, targetNameOf} from '../records/definitions/Describe';
import {selectOperators} from '../records/operators/OperatorQueries';
import {operatorNamed, roleOf, saveOperator} from '../records/operators/Operators';
import {assess} from '../records/writing/Assess';
import {distinct, groupBy} from '../utilities/Lists';
import {joinParts, sameNameKey} from '../utilities/Text';
import {wordsOf} from './reader/ValueCells';

export const nameKey = (name) => sameNameKey(name).replace(/\s+/g, ' ');

/**
 * What the names in a column can stand for. Each item is `{value, label, detail, values, codes, names}`, and a code
 * outranks a name. `more` has `unknown(name, narrow)`, the sentence for a name that is not there, and where a name is
 * enough to make one, `create(scope, wanted, batchId)`.
 */
export function directoryOf(items, more) {
  const indexBy = (listOf) =>
    groupBy(
      items.flatMap((item) => distinct(listOf(item).filter(Boolean).map(nameKey)).map((key) => ({key, item}))),
      ({key}) => key,
    );
  const indexes = [indexBy(({codes = []}) => codes), indexBy(({label, names = []}) => [label, ...names])];
  const fitting = (some, narrow = {}) =>
    some.filter(({values}) => Object.keys(narrow).every((key) => values[key] === narrow[key]));
  return {
    ...more,
    all: (narrow) => fitting(items, narrow),
    named: (name, narrow) =>
      indexes
        .map((index) =>
          fitting(
            (index.get(nameKey(name)) ?? []).map(({item}) => item),
            narrow,
          ),
        )
        .find((found) => found.length > 0) ?? [],
  };
}

/** The operators that these imports added. */
export const operatorsAddedBy = (batches) => batches.flatMap(({values}) => values.operators?.split(' ') ?? []);

const surnameFirst = (name) => name.replace(/^(.+) (\S+)$/, '$2, $1');

/** The same for "Tan, Jun" and "Dr Jun Tan". */
const personKey = (name) =>
  wordsOf(name)
    .split(' ')
    .filter((word) => !/^(dr|prof|mr|mrs|ms|miss)$/.test(word))
    .sort()
    .join(' ');

// Operators are never deleted. Those of an undone import are inactive, and come back if a file names them again.
async function operatorDirectory(scope) {
  const operators = await selectOperators(scope);
  const undone = operatorsAddedBy(await scope.records.find({of: 'import_batch', state: 'undone', withoutLinks: true}));
  const items = operators
    .filter(({id, active}) => active || !undone.includes(id))
    .map((operator) => ({
      value: operator.id,
      label: operator.name,
      names: [surnameFirst(operator.name)],
      detail: roleOf(operator),
    }));
  const people = new Set(items.map(({label}) => personKey(label)));
  return directoryOf(items, {
    hasAlike: (name) => people.has(personKey(name)),
    noun: t('import.names.operator'),
    unknown: (name) => t('import.problems.noOperator', {name}),
    async create(writing, wanted) {
      const ids = [];
      for (const {name, values} of wanted) {
        ids.push(
          (await saveOperator(writing, {...values, id: operatorNamed(operators, name)?.id, name, active: true})).id,
        );
      }
      return ids;
    },
  });
}

const isText = (type) => (key) => type.fieldsByKey[key]?.type === 'text';

const nameKeyOf = (type) => (type.name.includes('title') ? 'title' : type.name.find(isText(type)));

/** The key of a type's asset number or code, if it has one besides its name. */
export const codeKeyOf = (type) =>
  type.unique?.length === 1 ? type.unique.filter(isText(type)).find((key) => key !== nameKeyOf(type)) : undefined;

async function recordDirectory({records}, field) {
  const type = typeOf(field.to);
  const codeKey = codeKeyOf(type);
  const needed = type.inputFields.filter((one) => one.required && one.default === undefined);
  const nameField = nameKeyOf(type);
  const isNameEnough = type.register && typesOf(field.to).length === 1 && needed.every(({key}) => key === nameField);

  const items = (await records.link(await records.find({of: field.to, withoutLinks: true, oldestFirst: true}))).map(
    (record) => {
      const {id, values, day} = record;
      const [label, code] = [targetNameOf(field, record), values[codeKey]];
      const names = type.name.filter(isText(type)).map((key) => values[key]);
      return {
        value: id,
        label,
        detail: joinParts(summaryOf(record), !type.register && formatDay(day)),
        values,
        codes: [code, code && `${values[nameField]} (${code})`],
        names: [nameOf(record), ...names],
      };
    },
  );

  async function create(writing, wanted, batchId) {
    const inputs = wanted.map(({name, values}) => ({...values, [nameField]: name}));
    const added = await writing.addAssessed(type.id, await assess(writing, type, inputs), {batchId});
    return added.map(({id}) => id);
  }
  const code = codeKey && translateDefinition(type.fieldsByKey[codeKey].label).toLowerCase();
  const noun = translateDefinition(type.noun).replace(/^.(?=[a-z])/, (initial) => initial.toLowerCase());
  return directoryOf(items, {
    noun,
    unknown: (name) => t(`import.problems.${code ? 'noCode' : 'noName'}`, {noun, code, name}),
    create: nameField && isNameEnough ? create : undefined,
    formFor: (name, narrow) => [
      field.to,
      {...narrow, ...(nameField && {[(/\d/.test(name) && codeKey) || nameField]: name})},
    ],
  });
}

/** The directory of a link or operator field. */
export const directoryFor = (scope, field) =>
  field.type === 'operator' ? operatorDirectory(scope) : recordDirectory(scope, field);

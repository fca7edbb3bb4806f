import {translateDefinition} from '../../locale/Locale';
import {distinct, groupBy, onceEach} from '../../utilities/Lists';
import {allTypes, typeOf} from '../definitions/Definitions';
import {describeValue} from '../definitions/Describe';
import {typedColumnsOf} from '../definitions/Tables';
import {isBlank, lastingStateOf} from '../definitions/Values';
import {everyValuesOf} from '../history/EffectiveDated';
import {withTagsMarked} from './Tags';

// A record's `search` column holds its words, folded. Each linked name stands between tabs, so that a rename can
// replace it.

const isSearched = ({type, hidden, searched, derived}) =>
  ['text', 'number', 'select', 'table'].includes(type) && (!hidden || searched) && derived !== 'live';

function wordsOfValue(value, field) {
  const {type, unit} = field;
  if (type === 'table') {
    return distinct(value.flatMap((row) => ownWords(row, typedColumnsOf(field))));
  }
  if (type === 'select') {
    return [describeValue(value, field)];
  }
  return [typeof unit === 'string' ? `${value} ${translateDefinition(unit)}` : String(value)];
}

const ownWords = (values, fields) =>
  fields
    .filter((field) => !isBlank(values[field.key]) && isSearched(field))
    .flatMap((field) => wordsOfValue(values[field.key], field));

// A reading takes its unit from its limit. That unit is kept with the limit's name, so that it follows a change.
const unitsLent = groupBy(
  allTypes.flatMap(({fields, fieldsByKey}) =>
    fields.flatMap(({unit}) => {
      const [link, key] = unit?.field?.split('.') ?? [];
      return key ? {lender: fieldsByKey[link].to, key} : [];
    }),
  ),
  ({lender}) => lender,
);

/** Every name that a record has had, with any number that tells it from its namesakes, oldest first. */
function namesOf(record, {id, name, fieldsByKey, toldApartBy, unique}) {
  const units = (unitsLent.get(id) ?? []).map(({key}) => ({key, type: 'text'}));
  const fields = [...[...name, ...(toldApartBy ? unique : [])].map((key) => fieldsByKey[key]), ...units];
  return distinct(everyValuesOf(record).flatMap((values) => ownWords(values, fields)));
}

const linkedNames = new WeakMap();

/** How an operator or a record appears in the search text of the records that link to it. */
export function linkedName(target) {
  if (!linkedNames.has(target)) {
    const type = target.type && typeOf(target.type);
    const names = type ? namesOf(target, type) : [target.name];
    const further = type?.foundWith && target.links[type.foundWith];
    linkedNames.set(
      target,
      `\t${(type?.private ? [] : names).map(withTagsMarked).join(' ')}\t${further ? linkedName(further) : ''}`,
    );
  }
  return linkedNames.get(target);
}

// The definitions' own words are few enough to keep.
const markedLabel = onceEach(withTagsMarked);

/**
 * The search text of each of some records of one type, as a list of parts. They share most of their values, so each is
 * folded once.
 */
export function searchPartsOf(type, records) {
  const labelsOf = onceEach((state) =>
    [type.kind && type.title, state?.label].filter(Boolean).map(translateDefinition).map(markedLabel),
  );
  const parts = records.map((record) => [...labelsOf(lastingStateOf(record))]);
  const isFilled = ({key}) => records.some(({values}) => values[key] !== undefined);
  for (const field of type.fields.filter((one) => isSearched(one) && isFilled(one))) {
    const {key} = field;
    const mark = field.type === 'select' ? markedLabel : withTagsMarked;
    const partOf = onceEach((value) => !isBlank(value) && wordsOfValue(value, field).map(mark).join(' '));
    records.forEach(({values: {[key]: value}}, index) => {
      const part = value !== undefined && partOf(value);
      if (part) {
        parts[index].push(part);
      }
    });
  }
  records.forEach((record, index) => {
    if (record.values.periods?.length > 1) {
      parts[index].push(...namesOf(record, type).map(withTagsMarked));
    }
    const targets = [].concat(...Object.values(record.links));
    targets.forEach((target, at) => target && targets.indexOf(target) === at && parts[index].push(linkedName(target)));
  });
  return parts;
}

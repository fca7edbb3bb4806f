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

function ownWords(values, fields) {
  const words = [];
  for (const field of fields) {
    const {key, type, unit, hidden, searched, derived} = field;
    if (!isBlank(values[key]) && (!hidden || searched) && derived !== 'live') {
      if (type === 'select') {
        words.push(describeValue(values[key], field));
      } else if (type === 'table') {
        words.push(...distinct(values[key].flatMap((row) => ownWords(row, typedColumnsOf(field)))));
      } else if (type === 'text' || type === 'number') {
        words.push(typeof unit === 'string' ? `${values[key]} ${translateDefinition(unit)}` : String(values[key]));
      }
    }
  }
  return words;
}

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

/** The search text of each of some records of one type. They share most of their values, so each is folded once. */
export function searchTextsOf(type, records) {
  const marked = onceEach(withTagsMarked);
  const labelsOf = onceEach((state) => [type.kind && type.title, state].filter(Boolean).map(translateDefinition));
  return records.map((record) => {
    const names = distinct([].concat(...Object.values(record.links)))
      .filter(Boolean)
      .map(linkedName);
    const ownNames = record.values.periods?.length > 1 ? namesOf(record, type) : [];
    const words = labelsOf(lastingStateOf(record)?.label).concat(ownWords(record.values, type.fields), ownNames);
    return `${words.map(marked).join(' ')} ${names.join(' ')}`;
  });
}

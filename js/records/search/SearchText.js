import {translateDefinition} from '../../locale/Locale';
import {distinct} from '../../utilities/Lists';
import {fold} from '../../utilities/Text';
import {typeOf} from '../definitions/Definitions';
import {textOf} from '../definitions/Describe';
import {isBlank, stateOf} from '../definitions/Values';
import {everyValuesOf} from '../history/EffectiveDated';

// A record's `search` column holds its words, folded. Each linked name stands between tabs, so that a rename can
// replace it.

const tidy = (parts) => fold(parts.join(' ')).replace(/\s+/g, ' ').trim();

function ownWords(record, fields) {
  const words = [];
  for (const {key, type, hidden, derived} of fields) {
    if (!isBlank(record.values[key]) && !hidden && derived !== 'live') {
      if (type === 'select') {
        words.push(textOf(record, key));
      } else if (type === 'text' || type === 'number') {
        words.push(record.values[key]);
      }
    }
  }
  return words;
}

/** Every name that a record has had, oldest first. */
function namesOf(record, type) {
  const fields = type.name.map((key) => type.fieldsByKey[key]);
  return distinct(everyValuesOf(record).map((values) => ownWords({...record, values}, fields).join(' ')));
}

const linkedNames = new WeakMap();

/** How an operator or a record appears in the search text of the records that link to it. */
export function linkedName(target) {
  if (!linkedNames.has(target)) {
    const type = target.type && typeOf(target.type);
    const names = type ? namesOf(target, type) : [target.name];
    linkedNames.set(target, `\t${tidy(type?.private ? [] : names)}\t`);
  }
  return linkedNames.get(target);
}

export function searchTextOf(record) {
  const type = typeOf(record.type);
  const labels = [type.kind && type.title, stateOf(record)?.label].filter(Boolean).map(translateDefinition);
  const names = distinct(Object.values(record.links)).filter(Boolean).map(linkedName);
  const ownNames = record.values.periods?.length > 1 ? namesOf(record, type) : [];
  return `${tidy([...labels, ...ownWords(record, type.fields), ...ownNames])} ${names.join(' ')}`;
}

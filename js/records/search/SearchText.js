import {translateDefinition} from '../../locale/Locale';
import {distinct} from '../../utilities/Lists';
import {fold} from '../../utilities/Text';
import {typeOf} from '../definitions/Definitions';
import {textOf} from '../definitions/Describe';
import {stateOf} from '../definitions/Values';

// A record's `search` column holds its words, folded. Each linked name stands between tabs, so that a rename can
// replace it.

const tidy = (parts) => fold(parts.join(' ')).replace(/\s+/g, ' ').trim();

function ownWords(record, fields) {
  const words = [];
  for (const {key, type, hidden, derived} of fields) {
    if (record.values[key] !== undefined && !hidden && derived !== 'live') {
      if (type === 'select') {
        words.push(textOf(record, key));
      } else if (type === 'text' || type === 'number') {
        words.push(record.values[key]);
      }
    }
  }
  return words;
}

const linkedNames = new WeakMap();

/** How an operator or a record appears in the search text of the records that link to it. */
export function linkedName(target) {
  if (!linkedNames.has(target)) {
    const type = target.type && typeOf(target.type);
    const nameFields = type && (type.private ? [] : type.name.map((key) => type.fieldsByKey[key]));
    linkedNames.set(target, `\t${tidy(type ? ownWords(target, nameFields) : [target.name])}\t`);
  }
  return linkedNames.get(target);
}

export function searchTextOf(record) {
  const type = typeOf(record.type);
  const labels = [type.kind && type.title, stateOf(record)?.label].filter(Boolean).map(translateDefinition);
  const names = distinct(Object.values(record.links)).filter(Boolean).map(linkedName);
  return `${tidy([...labels, ...ownWords(record, type.fields)])} ${names.join(' ')}`;
}

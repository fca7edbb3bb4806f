import {typeOf} from '../definitions/Definitions';
import {areUnchanged, keyOf} from '../definitions/Values';

/** A filter that an index answers, and that finds every record which could have the same values under these keys. */
function candidatesFor(type, keys, {values, subject}) {
  if (type.subject?.length > 0 && type.subject.every((key) => keys.includes(key))) {
    return {subject};
  }
  const filled = keys.filter((key) => values[key]).map((key) => type.fieldsByKey[key]);
  const valuesOf = (isWanted) => filled.filter(isWanted).map(({key}) => values[key]);
  const query = valuesOf((field) => field.type === 'text').join(' ');
  return {
    query,
    exactly: true,
    linkedTo: query ? undefined : valuesOf((field) => type.linkFields.includes(field))[0],
    period: {from: valuesOf((field) => field.month)[0]},
    where: Object.fromEntries(filled.filter((field) => field.type !== 'text').map(({key}) => [key, values[key]])),
  };
}

/** Whether a record says enough for this one of its type's `lookAlikes` to apply. */
export const isComparable = ({same, butNot = []}, {values}) => [same[0], ...butNot].every((key) => values[key]);

export function looksLike({same, butNot = []}, record, other) {
  const type = typeOf(record.type);
  const agrees = (keys) => keyOf(type, keys, other.values) === keyOf(type, keys, record.values);
  return agrees(same) && !butNot.some((key) => agrees([key]));
}

/** The saved record that this one seems to repeat, by its type's `lookAlikes`. An edit is asked only if it makes it so. */
export async function findLookAlike({records}, record, previous) {
  const type = typeOf(record.type);
  for (const rule of type.lookAlikes ?? []) {
    const {same, butNot = []} = rule;
    if (isComparable(rule, record) && !areUnchanged([...same, ...butNot], record, previous)) {
      const filter = {of: type.id, ...candidatesFor(type, same, record), withMasters: true, withoutLinks: true};
      const found = await records.firstThat(
        filter,
        (other) => other.id !== record.id && looksLike(rule, record, other),
      );
      if (found) {
        return records.get(found.id);
      }
    }
  }
}

import {valueOf} from '../records/definitions/Values';
import {distinct} from '../utilities/Lists';
import {nameKey} from './Directories';
import {givenValues, keysInFile} from './reader/Mapping';

/**
 * The fields in which two records agree when they are the same. A thing is known by its name, and an event by all that
 * the file says of it, unless the definition gives an `identity`. What the file does not say tells nothing apart.
 */
function identityKeysOf(mapping) {
  const {type, identity} = mapping.format;
  const said = [...keysInFile(mapping), ...Object.keys(givenValues(mapping))];
  const keys =
    type.identity ??
    (type.register ? [...type.name, ...(type.subject ?? []), ...(type.lookAlikes?.[0].same ?? [])] : said);
  return identity ?? distinct(keys).filter((key) => said.includes(key) && type.fieldsByKey[key]);
}

function recordedLike({records}, type, keys, entries) {
  const days = distinct(entries.map(({record}) => record.day)).sort();
  const isDated = keys.includes('occurredAt');
  const hasSubject = type.subject?.length > 0 && type.subject.every((key) => keys.includes(key));
  return records.find({
    of: type.id,
    period: isDated ? {from: days[0], to: days.at(-1)} : undefined,
    subject: hasSubject ? distinct(entries.map(({record}) => record.subject)) : undefined,
    withMasters: true,
    asListed: true,
    withoutLinks: true,
  });
}

async function repeatsBy(scope, type, keys, entries) {
  const textKeys = new Set(keys.filter((key) => type.fieldsByKey[key].type === 'text'));
  const identityOf = (record) =>
    keys.map((key) => (textKeys.has(key) ? nameKey(record.values[key] ?? '') : valueOf(record, key))).join('|');
  const known = new Map();
  for (const record of entries.length > 0 ? await recordedLike(scope, type, keys, entries) : []) {
    // An export gives times to the minute.
    const toTheMinute = {values: record.values, occurredAt: `${record.occurredAt.slice(0, 16)}:00.000Z`};
    known.set(identityOf(record), 'repeat').set(identityOf(toTheMinute), 'repeat');
  }
  return entries.flatMap((entry) => {
    const identity = identityOf(entry.record);
    const why = known.get(identity);
    if (!why && entry.row.reasons.length === 0) {
      known.set(identity, 'repeatInFile');
    }
    return why ? [[entry, why]] : [];
  });
}

/** A Map from each entry that the lab has already, or that came earlier in the file, to the name of that reason. */
export async function findRepeats(scope, mapping, entries) {
  const {type} = mapping.format;
  if (type.unique) {
    return new Map();
  }
  const keys = identityKeysOf(mapping);
  const timeless = keys.filter((key) => key !== 'occurredAt');
  const isTimed = ({input}) => input.occurredAt && keys.includes('occurredAt');
  return new Map([
    ...(await repeatsBy(scope, type, keys, entries.filter(isTimed))),
    ...(await repeatsBy(
      scope,
      type,
      timeless,
      entries.filter((entry) => !isTimed(entry)),
    )),
  ]);
}

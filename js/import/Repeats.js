import {keyOf, readerAt} from '../records/definitions/Values';
import {isComparable, looksLike} from '../records/reading/LookAlikes';
import {distinct, groupBy, onceEach} from '../utilities/Lists';
import {nameKey} from './Directories';
import {givenValues, keysInFile} from './reader/Mapping';

/**
 * The fields in which two records agree when they are the same. A thing is known by its name, and an event by all that
 * the file says of it, unless the definition gives an `identity`. What the file does not say tells nothing apart.
 */
export function identityKeysOf(mapping) {
  const {type, identity, fieldsByKey} = mapping.format;
  const inFile = [...keysInFile(mapping)];
  // A list that has grown is given a new date. Where its rows have dates of their own, the old ones are still repeats.
  const hasDates = inFile.some((key) => fieldsByKey[key]?.cell.isDate);
  const said = [...inFile, ...Object.keys(givenValues(mapping)).filter((key) => key !== 'occurredAt' || !hasDates)];
  const keys =
    type.identity ??
    (type.register ? [...type.name, ...(type.subject ?? []), ...(type.lookAlikes?.[0].same ?? [])] : said);
  return identity ?? distinct(keys).filter((key) => said.includes(key) && type.fieldsByKey[key]);
}

export const minuteOf = ({occurredAt}) => occurredAt.slice(0, 16);

/** The saved records that could agree with these entries under some keys. With `anyTime`, a day's will all do. */
export function recordedLike({records}, type, keys, entries, {anyTime} = {}) {
  const days = distinct(entries.map(({record}) => record.day)).sort();
  const isDated = keys.includes('occurredAt');
  const hasSubject = type.subject?.length > 0 && type.subject.every((key) => keys.includes(key));
  return records.find({
    of: type.id,
    period: isDated ? {from: days[0], to: days.at(-1)} : undefined,
    minutes: isDated && !anyTime ? distinct(entries.map(({record}) => minuteOf(record))) : undefined,
    subject: hasSubject ? distinct(entries.map(({record}) => record.subject)) : undefined,
    withMasters: true,
    asListed: true,
    withoutLinks: true,
  });
}

/** Gives a function from a record to text that it shares with those that agree with it under some keys. */
export function identityBy(type, keys) {
  const readers = keys.map((key) => {
    const {type: kind, multiple} = type.fieldsByKey[key];
    const read = readerAt(key);
    const write = kind === 'text' ? onceEach(nameKey) : (multiple || kind === 'table') && JSON.stringify;
    return write ? (record) => write(read(record) ?? '') : read;
  });
  // No stored text holds a NUL.
  return (record) => readers.map((read) => read(record)).join('\0');
}

/** An export gives times to the minute. */
export const toTheMinute = (record) => ({values: record.values, occurredAt: `${minuteOf(record)}:00.000Z`});

async function repeatsBy(scope, type, keys, entries) {
  const known = new Map();
  const identityOf = identityBy(type, keys);
  for (const saved of entries.length > 0 ? await recordedLike(scope, type, keys, entries) : []) {
    [saved, toTheMinute(saved)].forEach((form) => known.set(identityOf(form), {saved}));
  }
  const repeats = [];
  for (const entry of entries) {
    const identity = identityOf(entry.record);
    const twin = known.get(identity);
    if (twin) {
      repeats.push([entry, twin.saved]);
    } else if (entry.row.reasons.length === 0) {
      known.set(identity, {});
    }
  }
  return repeats;
}

/** A Map from each entry that the lab has already to that record, and from each that came earlier in the file to nothing. */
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

const LOOK_ALIKES_NAMED = 20;

/**
 * The rows that are no repeats, but that a form would question: their `total`, and the `first` few as
 * `{row, record, other}`. `other` is an earlier entry, or `{record}` for a saved one.
 */
export async function findLookAlikes(scope, {mapping, entries}) {
  const {type} = mapping.format;
  const found = new Map();
  for (const rule of type.lookAlikes ?? []) {
    const comparable = entries.filter(({record}) => isComparable(rule, record));
    // Specimens are too many to read them all, so they are compared over the file's own days.
    const keys = rule.same.includes('accessionNo') ? [...rule.same, 'occurredAt'] : rule.same;
    const saved = comparable.length > 0 ? await recordedLike(scope, type, keys, comparable, {anyTime: true}) : [];
    const all = [...saved.map((record) => ({record})), ...comparable];
    for (const alike of groupBy(all, ({record}) => keyOf(type, rule.same, record.values)).values()) {
      for (const {row, record} of alike.filter((one) => one.row && !found.has(one.row))) {
        const other = alike.find((one) => one.row === row || looksLike(rule, record, one.record));
        if (other.row !== row) {
          found.set(row, {row, record, other});
        }
      }
    }
  }
  const first = [...found.values()].sort((a, b) => a.row.number - b.row.number).slice(0, LOOK_ALIKES_NAMED);
  for (const {other} of first.filter((one) => !one.other.row)) {
    other.record = await scope.records.get(other.record.id);
  }
  return {first, total: found.size};
}

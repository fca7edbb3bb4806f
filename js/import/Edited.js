import {valueOf} from '../records/definitions/Values';
import {isSame} from '../records/writing/Changes';
import {distinct, groupBy} from '../utilities/Lists';
import {identityBy, identityKeysOf, minuteOf, recordedLike, toTheMinute} from './Repeats';

// A log's row has no number to know it by. One that was edited after its import is no repeat, and no new event either.

const keyOfRow = ({number, name = ''}) => `${number} ${name}`;

export const isTakenAsNew = ({ofFile}, row) => Boolean(ofFile?.newRows?.[keyOfRow(row)]);

/** Those of some `{row}` that still stand for saved records. */
export const leftOutOf = (mapping, items) => items.filter(({row}) => !isTakenAsNew(mapping, row));

/** Says whether some rows that seem to be edits of saved records are added all the same. */
export function withNewRows(mapping, rows, areNew) {
  const newRows = {...mapping.ofFile?.newRows, ...Object.fromEntries(rows.map((row) => [keyOfRow(row), areNew]))};
  return {...mapping, ofFile: {...mapping.ofFile, newRows}};
}

/** Of the fields that a file fills, those that say `when` and to what something happened, and `which` event it was. */
function anchorsOf(type, said) {
  const inFile = (keys) => distinct(keys).filter((key) => said.includes(key));
  const required = type.inputFields.filter((field) => field.required);
  const dates = required.filter((field) => field.type.startsWith('date') && !field.due).map(({key}) => key);
  const when = inFile(['occurredAt', type.ownDate, ...dates, ...(type.subject ?? [])]);
  const names = inFile([...type.name, ...(type.lookAlikes?.[0].same ?? [])]);
  return {when, which: inFile([...when, ...(names.length > 0 ? names : required.map(({key}) => key))])};
}

/**
 * The entries that seem to be edits of saved records, as `[{row, record, saved, differing}]`. A record that the file
 * has `repeated` is nobody's original. Where one has gone from a file that was imported before, a row of its time and
 * subject has taken its place, whatever that is now called.
 */
export async function findEdited(scope, mapping, entries, repeated) {
  const {type} = mapping.format;
  const said = identityKeysOf(mapping);
  const {when, which} = anchorsOf(type, said);
  if (type.register || type.unique || which.length === 0 || entries.length === 0) {
    return [];
  }
  const taken = new Set(repeated.map(({id}) => id));
  const batches = new Set(repeated.map(({batchId}) => batchId).filter(Boolean));
  const recorded = await recordedLike(scope, type, which, entries);
  const minutes = new Set(recorded.map(minuteOf));
  const suspects = when.includes('occurredAt') ? entries.filter(({record}) => minutes.has(minuteOf(record))) : entries;
  const found = new Map();
  function pairBy(keys, records) {
    const identityOf = identityBy(type, keys);
    const anchorOf = (record) => identityOf(toTheMinute(record));
    const free = groupBy(
      records.filter(({id}) => !taken.has(id)),
      anchorOf,
    );
    for (const {row, record} of free.size > 0 ? suspects : []) {
      const alike = !found.has(row) && free.get(anchorOf(record));
      if (alike) {
        const saved = alike.length > 1 ? alike.pop() : alike[0];
        const differs = (key) => key !== 'occurredAt' && !isSame(valueOf(record, key), valueOf(saved, key));
        found.set(row, {row, record, saved, differing: said.filter(differs)});
        taken.add(saved.id);
      }
    }
  }
  pairBy(which, recorded);
  pairBy(when, when.length > 0 ? recorded.filter(({batchId}) => batches.has(batchId)) : []);
  return [...found.values()].sort((a, b) => a.row.number - b.row.number);
}

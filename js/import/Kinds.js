import {errorText, t} from '../locale/Locale';
import {typesOf} from '../records/definitions/Definitions';
import {groupBy, sum} from '../utilities/Lists';
import {canImport, importTitleOf} from './Importers';
import {columnsOf, hasDateOrder, obstacleIn} from './reader/Mapping';
import {mapSheet} from './reader/Proposal';
import {readRows} from './reader/Rows';

// A list's own export holds every kind of its category. Each kind is a part of the import, with a mapping of its own.

const linksTo = ({format: {type}}, {format}) =>
  type !== format.type && type.linkFields.some(({to}) => to && to !== 'any' && typesOf(to).includes(format.type));

/** Lots come before the recalls that name them. */
function inLinkOrder(mappings) {
  const next = mappings.find((one) => !mappings.some((other) => linksTo(one, other))) ?? mappings[0];
  return next ? [next, ...inLinkOrder(mappings.filter((one) => one !== next))] : [];
}

/** Another kind's columns are found by their headings, and read as the user said that this file is written. */
function mappingLike(mapping, format) {
  const chosen = columnsOf(mapping);
  const spelling = chosen.find((column) => hasDateOrder(column) && column.spelling)?.spelling;
  const comma = chosen.find((column) => column.comma)?.comma;
  const settled = (column) => ({
    ...column,
    ...('spelling' in column && {spelling: column.spelling ?? spelling}),
    ...('comma' in column && {comma: column.comma ?? comma}),
  });
  const proposed = mapSheet(mapping.sheet, format, mapping.headingRow);
  const columns = Object.fromEntries(Object.entries(proposed.columns).map(([key, column]) => [key, settled(column)]));
  return {...proposed, columns, given: mapping.given, matches: mapping.matches, ofFile: mapping.ofFile};
}

/** The mapping of each kind that the file holds and that can be imported, in the order in which they are added. */
export function mappingsByKind(mapping, importerOf) {
  const others = (mapping.table.otherKinds ?? []).filter(({id}) => canImport(id));
  const all = [mapping, ...others.map(({id}) => mappingLike(mapping, importerOf(id)))];
  const placeOf = ({format: {type}}) => typesOf(type.category).indexOf(type);
  return inLinkOrder(all.sort((a, b) => placeOf(a) - placeOf(b)));
}

/** A further kind whose columns raise a question does not hold up the others. */
export function readFurtherKind(mapping) {
  const obstacle = obstacleIn(mapping);
  if (!obstacle) {
    return readRows(mapping);
  }
  const reason = t('import.problems.kindUnread', {
    cause: errorText(obstacle),
    kind: importTitleOf(mapping.format.type),
  });
  return mapping.table.rows.map((line) => ({...line, columns: mapping.columns, values: {}, reasons: [reason]}));
}

/** A Map from the id of each record that these parts have added to the number of its row. */
export const rowNumbersIn = (parts) =>
  new Map(parts.flatMap(({entries}) => entries.flatMap(({record: {id}, row}) => (id ? [[id, row.number]] : []))));

/** A name may have been matched to another row of the file, whose record has a new id each time that it is planned. */
export function withRowsMatched(mapping, earlierParts) {
  const idOfRow = new Map([...rowNumbersIn(earlierParts)].map(([id, number]) => [number, id]));
  const current = ([question, answer]) => [question, idOfRow.get(mapping.ofFile?.rehearsed?.get(answer)) ?? answer];
  const matches = Object.fromEntries(Object.entries(mapping.matches ?? {}).map(current));
  return idOfRow.size > 0 ? {...mapping, matches} : mapping;
}

/** The previews of a file's kinds as one. */
export function joinParts(mapping, parts) {
  if (parts.length === 1) {
    return {...parts[0], parts};
  }
  const all = (key) => parts.flatMap((part) => part[key]);
  const inFileOrder = (key) => all(key).sort((a, b) => a.number - b.number);
  const skipped = groupBy(all('skipped').flatMap(Object.entries), ([key]) => key);
  const rehearsed = new Map([...(mapping.ofFile?.rehearsed ?? []), ...rowNumbersIn(parts)]);
  return {
    parts,
    mapping: {...mapping, ofFile: {...mapping.ofFile, rehearsed}},
    rows: inFileOrder('rows'),
    rejected: inFileOrder('rejected'),
    skipped: Object.fromEntries([...skipped].map(([key, counts]) => [key, sum(counts.map(([, count]) => count))])),
    entries: all('entries'),
    edited: all('edited'),
    typed: all('typed'),
    moved: all('moved'),
    created: all('created'),
    questions: [...groupBy(all('questions'), ({id}) => id).values()].map((alike) => ({
      ...alike[0],
      rows: new Set(alike.flatMap(({rows}) => [...rows])),
    })),
    lookAlikes: {
      first: all('lookAlikes').flatMap(({first}) => first),
      total: sum(all('lookAlikes').map(({total}) => total)),
    },
  };
}

/** The mapping by which a row of a preview was read. */
export const mappingOfRow = ({parts}, row) => parts.find(({rows}) => rows.includes(row)).mapping;

import {str as crc32} from 'crc-32';
import {readMeta, writeMeta} from '../store/Meta';
import {nameKey} from './Directories';
import {isPrivateId, SKIP} from './Names';
import {DATE_ORDERS} from './reader/DateColumns';
import {cellsOf, filledWidth} from './reader/Grid';
import {MAX_LEADING_ROWS} from './reader/Limits';
import {columnsOf, describeColumn, givenValues, withGiven} from './reader/Mapping';
import {mapSheet} from './reader/Proposal';
import {withWideColumns} from './reader/Wide';

const LAYOUTS_KEPT = 30;
const READINGS = ['offset', 'unit', 'comma', 'spread'];

const metaKeyOf = ({id}) => `importLayouts ${id}`;
const layoutsOf = async (scope, format) => (await readMeta(scope, metaKeyOf(format))) ?? [];
const signatureOf = ({cells}) => nameKey(cells.slice(0, filledWidth(cells)).join('|'));
const checksumOf = ({rows}) => crc32(rows.map(({cells}) => cells.join()).join());

/** The mapping's own columns, as the file alone would have them read. */
function describeAfresh(mapping, {columns, wide}) {
  const {table, format} = mapping;
  const known = Object.keys(columns).filter(
    (key) => format.fieldsByKey[key] && columns[key].index < table.headings.length,
  );
  const described = known.map((key) => [key, describeColumn(table, format.fieldsByKey[key], columns[key].index)]);
  const fresh = {...mapping, columns: Object.fromEntries(described), wide: undefined};
  return wide
    ? withWideColumns(
        fresh,
        wide.map(({index}) => index),
      )
    : fresh;
}

function combine(fresh, {columns, wide}, merge) {
  const merged = Object.entries(fresh.columns).map(([key, column]) => [key, merge(column, columns[key])]);
  const twinOf = (column) => wide.find(({index}) => index === column.index);
  return {columns: Object.fromEntries(merged), wide: fresh.wide?.map((column) => merge(column, twinOf(column)))};
}

// An earlier choice holds where this file leaves the matter open, or looks as the earlier one did.
function withEarlierChoices(column, {proposed, ...chosen}) {
  const looksAlike = (key) => column[key] === proposed[key] && column.isAssumed === proposed.isAssumed;
  const holds = (key) => (key in column || key === 'offset') && (column[key] === undefined || looksAlike(key));
  const isOrderOpen = 'spelling' in column && (column.isAssumed || !column.spelling);
  const wasOrderKnown =
    DATE_ORDERS.includes(chosen.spelling) && (!chosen.isAssumed || chosen.spelling !== proposed.spelling);
  return {
    ...column,
    ...Object.fromEntries(READINGS.filter(holds).map((key) => [key, chosen[key]])),
    ...(isOrderOpen && wasOrderKnown && {spelling: chosen.spelling, isAssumed: undefined}),
  };
}

const isEmpty = (table, index) => cellsOf(table, index, 1).length === 0;

/** A column that was empty before was left out by nobody's choice, so it is proposed like any other. */
function withNewlyFilled(fresh, {columns}, emptyColumns) {
  const used = columnsOf(fresh).map(({index}) => index);
  const isNew = ([, {index}]) => emptyColumns.includes(index) && !used.includes(index) && !isEmpty(fresh.table, index);
  return {...fresh, columns: {...Object.fromEntries(Object.entries(columns).filter(isNew)), ...fresh.columns}};
}

const givenDatesOf = ({given = {}, format}) => Object.keys(given).filter((key) => format.fieldsByKey[key]?.cell.isDate);

/** A date that was given for every row dates those rows. Other rows, on another day, need their own. */
const withDatesOpen = (mapping) =>
  withGiven(mapping, Object.fromEntries(givenDatesOf(mapping).map((key) => [key, null])));

const without = (byId = {}, isDropped) => Object.fromEntries(Object.entries(byId).filter(([id]) => !isDropped(id)));

/** Forgets the private names for which `isWrong(id, batchId)`, given the import that each was answered for. */
export async function forgetNames(scope, format, isWrong) {
  const layouts = (await layoutsOf(scope, format)).map(({answers, answeredFor, ...layout}) => {
    const isDropped = (id) => isPrivateId(id) && isWrong(id, answeredFor[id]);
    const matches = without(answers.matches, isDropped);
    return {...layout, answers: {...answers, matches}, answeredFor: without(answeredFor, isDropped)};
  });
  await writeMeta(scope, metaKeyOf(format), layouts);
}

/** Keeps a mapping's columns and answers for the next file that has its headings. */
export async function rememberLayout(scope, mapping, batchId) {
  const {format, sheet, headingRow, table} = mapping;
  const heading = sheet.rows.find(({number}) => number === headingRow);
  if (heading) {
    const signature = signatureOf(heading);
    const columns = combine(describeAfresh(mapping, mapping), mapping, (proposed, chosen) => ({...chosen, proposed}));
    const layouts = await layoutsOf(scope, format);
    const earlier = layouts.find((one) => one.signature === signature);
    const matches = without(mapping.matches, (id) => isPrivateId(id) && (mapping.matches[id] ?? SKIP) === SKIP);
    const answeredFor = Object.fromEntries(
      Object.keys(matches)
        .filter(isPrivateId)
        .map((id) => [id, earlier?.answers.matches?.[id] === matches[id] ? earlier.answeredFor[id] : batchId]),
    );
    const answers = {
      ...mapping,
      ...columns,
      matches,
      given: givenValues(mapping),
      format: undefined,
      sheet: undefined,
      headingRow: undefined,
      table: undefined,
      ofFile: undefined,
    };
    const emptyColumns = table.headings.flatMap((_, index) => (isEmpty(table, index) ? index : []));
    const checksum = givenDatesOf(mapping).length > 0 ? checksumOf(table) : undefined;
    const layout = {signature, answers, answeredFor, emptyColumns, day: scope.today, checksum};
    const others = layouts.filter((other) => other !== earlier);
    await writeMeta(scope, metaKeyOf(format), [layout, ...others].slice(0, LAYOUTS_KEPT));
  }
}

/** The mapping of an earlier file with these headings, applied to this one; undefined if there was none. */
export async function recallLayout(scope, sheets, format) {
  const layouts = new Map((await layoutsOf(scope, format)).map((layout) => [layout.signature, layout]));
  for (const sheet of layouts.size > 0 ? sheets.filter(({hidden}) => !hidden) : []) {
    const heading = sheet.rows.slice(0, MAX_LEADING_ROWS).find((row) => layouts.has(signatureOf(row)));
    if (heading) {
      const {answers, emptyColumns, day, checksum} = layouts.get(signatureOf(heading));
      const proposed = mapSheet(sheet, format, heading.number);
      const fresh = describeAfresh(proposed, answers);
      const earlier = {...fresh, ...answers, ...combine(fresh, answers, withEarlierChoices)};
      const mapping = withNewlyFilled(earlier, proposed, emptyColumns);
      const datesHold = checksum === undefined || day === scope.today || checksum === checksumOf(mapping.table);
      return datesHold ? mapping : withDatesOpen(mapping);
    }
  }
}

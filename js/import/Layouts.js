import {readMeta, writeMeta} from '../store/Meta';
import {nameKey} from './Directories';
import {DATE_ORDERS} from './reader/DateColumns';
import {filledWidth} from './reader/Grid';
import {MAX_LEADING_ROWS} from './reader/Limits';
import {describeColumn} from './reader/Mapping';
import {mapSheet} from './reader/Proposal';
import {withWideColumns} from './reader/Wide';

const LAYOUTS_KEPT = 30;
const READINGS = ['spelling', 'offset', 'unit', 'comma'];

const metaKeyOf = ({id}) => `importLayouts ${id}`;
const layoutsOf = async (scope, format) => (await readMeta(scope, metaKeyOf(format))) ?? [];
const signatureOf = ({cells}) => nameKey(cells.slice(0, filledWidth(cells)).join('|'));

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
  const holds = (key) => (key in column || key === 'offset') && [undefined, proposed[key]].includes(column[key]);
  const isSameShape = (key) => key !== 'spelling' || DATE_ORDERS.includes(chosen.spelling);
  return {
    ...column,
    ...Object.fromEntries(
      READINGS.filter(holds)
        .filter(isSameShape)
        .map((key) => [key, chosen[key]]),
    ),
  };
}

/** Keeps a mapping's columns and answers for the next file that has its headings. */
export async function rememberLayout(scope, mapping) {
  const {format, sheet, headingRow} = mapping;
  const heading = sheet.rows.find(({number}) => number === headingRow);
  if (heading) {
    const signature = signatureOf(heading);
    const columns = combine(describeAfresh(mapping, mapping), mapping, (proposed, chosen) => ({...chosen, proposed}));
    const answers = {
      ...mapping,
      ...columns,
      format: undefined,
      sheet: undefined,
      headingRow: undefined,
      table: undefined,
    };
    const others = (await layoutsOf(scope, format)).filter((layout) => layout.signature !== signature);
    await writeMeta(scope, metaKeyOf(format), [{signature, answers}, ...others].slice(0, LAYOUTS_KEPT));
  }
}

/** The mapping of an earlier file with these headings, applied to this one; undefined if there was none. */
export async function recallLayout(scope, sheets, format) {
  const layouts = new Map((await layoutsOf(scope, format)).map(({signature, answers}) => [signature, answers]));
  for (const sheet of layouts.size > 0 ? sheets.filter(({hidden}) => !hidden) : []) {
    const heading = sheet.rows.slice(0, MAX_LEADING_ROWS).find((row) => layouts.has(signatureOf(row)));
    if (heading) {
      const answers = layouts.get(signatureOf(heading));
      const fresh = describeAfresh(mapSheet(sheet, format, heading.number), answers);
      return {...fresh, ...answers, ...combine(fresh, answers, withEarlierChoices)};
    }
  }
}

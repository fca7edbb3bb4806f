import {isEmptyRow} from '../../records/definitions/Tables';
import {distinct} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';

const cellKey = (cell) => sameNameKey(String(cell ?? ''));

export const columnsNamed = ({columns}, keys) => keys.map((key) => columns.find((column) => column.key === key));

export const rowsInUse = (field, rows) => (rows ?? []).filter((row) => !isEmptyRow(row, field));

export const rowsSharing = (rows, cells) =>
  rows.filter((row) => Object.keys(cells).every((key) => cellKey(row[key]) === cellKey(cells[key])));

/** These shared cells, with the one that the table `counts` moved past all that like rows have used. */
export function withNextCount({entry: {counts} = {}}, rows, cells) {
  if (!counts) {
    return cells;
  }
  const others = Object.fromEntries(Object.entries(cells).filter(([key]) => key !== counts));
  const used = distinct(rowsSharing(rows, others).map((row) => cellKey(row[counts])));
  return {...cells, [counts]: String(Math.max(used.length, ...used.map(Number).filter(Number.isInteger)) + 1)};
}

/** Results have no names, so sentences speak of them by their rows' numbers. */
export const isNumbered = (field) => Boolean(field.leftOutBy);

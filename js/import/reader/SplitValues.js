import {distinct} from '../../utilities/Lists';
import {cellsOf} from './Grid';

const SPLITS = [
  {
    heading: /^(a\.?m\W*(or )?p\.?m\W*)?$/i,
    ending: /^[ap]\.? ?m\.?$/i,
    // Beside a 24-hour clock, AM and PM only name a shift.
    applies: (times) =>
      times.some((time) => /:\d\d$/.test(time)) && !times.some((time) => /(^|[ T])(00?|1[3-9]|2\d):/.test(time)),
  },
  {
    heading: /unit|period|^$/i,
    ending: /^(day|week|month|year)s?$/i,
    applies: (counts) => counts.some(Number),
  },
  {
    heading: /unit|scale/i,
    ending: /^([°º˚]?[cf]|[℃℉])$/i,
    // One scale for a whole column is that column's unit, which the user can change.
    applies: (readings, scales) => readings.some(parseFloat) && distinct(scales).length > 1,
  },
];

function endsColumnBefore(table, index) {
  return SPLITS.filter(({heading}) => heading.test(table.headings[index])).some(({ending, applies}) => {
    const endings = cellsOf(table, index);
    const fitting = endings.filter((cell) => ending.test(cell));
    return fitting.length > endings.length / 2 && applies(cellsOf(table, index - 1), fitting);
  });
}

/** First names and surnames in columns of their own become one column of full names. */
function withFullNames(table) {
  const indexOf = (pattern) => table.headings.findIndex((heading) => pattern.test(heading));
  const last = indexOf(/^(sur|last|family)[ _]?name$/i);
  const first = [/^(first|given|fore)[ _]?names?$/i, /^name$/i].map(indexOf).find((index) => index >= 0);
  if (last < 0 || first === undefined) {
    return table;
  }
  const replaced = (cells, full) => cells.map((cell, index) => (index === first ? full : index === last ? '' : cell));
  function fullNameIn({[first]: name = '', [last]: surname = ''}) {
    return name.endsWith(` ${surname}`) ? name : `${name} ${surname}`.trim();
  }
  return {
    ...table,
    headings: table.headings.map((heading, index) => (index === first ? 'Full name' : heading)),
    rows: table.rows.map((row) => ({...row, cells: replaced(row.cells, fullNameIn(row.cells))})),
  };
}

/** A table in which values that go on in the next column, such as 4:00 and PM or 12 and Months, are put together. */
export function withWholeValues(table) {
  const endings = table.headings
    .map((_, index) => index)
    .filter((index) => index > 0 && endsColumnBefore(table, index));
  function joined(row) {
    const cells = [...row.cells];
    for (const index of endings.filter((one) => cells[one] && cells[one - 1])) {
      cells.splice(index - 1, 2, `${cells[index - 1]} ${cells[index]}`, '');
    }
    return {...row, cells};
  }
  return withFullNames(endings.length > 0 ? {...table, rows: table.rows.map(joined)} : table);
}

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
  return endings.length > 0 ? {...table, rows: table.rows.map(joined)} : table;
}

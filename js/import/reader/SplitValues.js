import {distinct} from '../../utilities/Lists';

const SAMPLE_ROWS = 20;
const NUMBER = /^[-+]?[\d.,]+$/;

// One scale for a whole column is that column's unit, which the user can change.
const isMixedScale = (heading, pairs) =>
  /unit|scale|^$/i.test(heading) && distinct(pairs.map(([, scale]) => scale)).length > 1;

// Beside a 24-hour clock, AM and PM only name a shift.
const isOn12Hours = (heading, pairs) => !pairs.some(([time]) => /(^|[ T])(00?|1[3-9]|2\d):/.test(time));

const SPLITS = [
  {start: /:\d\d$/, ending: /^[ap]\.? ?m\.?$/i, onlyIf: isOn12Hours},
  {start: NUMBER, ending: /^(day|week|month|year)s?$/i},
  {start: NUMBER, ending: /^([°º˚]?[cf]|[℃℉])$/i, onlyIf: isMixedScale},
];

function endsColumnBefore({headings, rows}, index) {
  const pairOf = ({cells}) => cells.slice(index - 1, index + 1);
  const filled = rows.filter(({cells}) => cells[index] && cells[index - 1]);
  const sample = filled.slice(0, SAMPLE_ROWS).map(pairOf);
  return SPLITS.some(
    ({start, ending, onlyIf}) =>
      sample.filter(([left, right]) => start.test(left) && ending.test(right)).length > sample.length / 2 &&
      (!onlyIf || onlyIf(headings[index], filled.map(pairOf))),
  );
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

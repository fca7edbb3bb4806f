import {spellingOf} from './DateCells';
import {bestOf} from './Grid';
import {matchHeadings} from './HeadingWords';
import {checkDataRows, MAX_LEADING_ROWS} from './Limits';
import {wordsOf} from './ValueCells';

const UNIT =
  /^(|(deg )?[cf]|% ?(rh)?|rh %|min|h|(minute|hour|day|week|month|year)s?|[dmy]+ [dmy]+ [dmy]+( hh.*)?|hh mm( ss)?|y n|yes no)$/;

const isValue = (cell) => /^([-+]?\d[\d.,:]*|[✓✔√☑✅].?|y|yes)$/i.test(cell) || spellingOf(cell) !== undefined;

/** The likeliest heading row: its `number`, which is 0 when there is none, and how many fields it makes `known`. */
export function findHeading(rows, format) {
  const leading = rows.slice(0, MAX_LEADING_ROWS).map(({number, cells}) => {
    const width = cells.filter(Boolean).length;
    const values = cells.filter((cell) => cell && isValue(cell)).length;
    // A logger's name or serial number may head one column.
    const known = values > 1 ? 0 : Object.keys(matchHeadings(cells, format)).length;
    return {number, known, width, values, text: cells.join('')};
  });
  const candidates = leading
    .map((row, index) => ({...row, headsValues: leading[index + 1]?.values > 0}))
    .filter(({text}, index) => leading.findIndex((row) => row.text === text) === index)
    .filter(({known, width, values}) => known > 1 || (values === 0 && known + width > 1));
  const likelihood = ({known, width, headsValues}) =>
    (known > 1 ? known * 1000 : width + known / 2) + (headsValues ? 0.75 : 0);
  return bestOf(candidates, likelihood) ?? {number: 0, known: 0};
}

// Under its headings, a sheet may have a row of units, and a logger a row of channel names too.
function continuesHeadings({cells}, headings, format) {
  const filled = cells.filter(Boolean);
  const fitting = cells.filter((cell, index) => cell && (cell === headings[index] || UNIT.test(wordsOf(cell))));
  return (
    !filled.some(isValue) &&
    (format.hasChannelRows ? fitting.length > 0 : fitting.length === filled.length && filled.length < headings.length)
  );
}

/** A sheet split at its heading row into `{titles, headings, rows, date1904}`. Headings repeated on later pages are left out. */
export function tableOf({rows, date1904, monthColumns}, headingRow, format) {
  const start = rows.findIndex(({number}) => number === headingRow);
  const first = rows[start]?.cells ?? [];
  const headings = [...first];
  let next = start + 1;
  for (; start >= 0 && next < rows.length && continuesHeadings(rows[next], first, format); next++) {
    rows[next].cells.forEach((cell, index) => {
      const heading = headings[index] ?? '';
      const addition = cell === first[index] ? '' : cell.replace(/^[([]|[)\]]$/g, '');
      headings[index] = heading && addition ? `${heading} (${addition})` : heading || addition;
    });
  }
  const repeatsHeadings = ({cells}) => start >= 0 && first.every((heading, index) => heading === (cells[index] ?? ''));
  const body = rows.slice(next).filter((row) => !repeatsHeadings(row));
  checkDataRows(body.length);
  return {
    titles: rows.slice(0, Math.max(start, 0)),
    headings: start >= 0 ? headings : bestOf(body, ({cells}) => cells.length).cells.map(() => ''),
    rows: body,
    date1904,
    monthColumns,
  };
}

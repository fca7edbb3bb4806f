import {t} from '../../locale/Locale';
import {isoText} from './DateCells';
import {instantOf, readDateIn, readTimeIn, secondPassOf, withTime} from './DateColumns';
import {FIELDS} from './Fields';
import {filledWidth, shortened} from './Grid';
import {columnName, fieldLabel, obstacleIn} from './Mapping';
import {readInterval, readOutcome, readPercent, readTemperature, readYesNo, requireInUse} from './ValueCells';

const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/\d]+[!?]|#+)$/;
const ROUNDED_CODE = /^\d[.,]\d+E\+\d\d$/;
const STANDS_FOR_BLANK = /^([-–—/]+|n\/?a|none|not (applicable|needed|required))$/i;

const READERS = {
  text: (text) => ({value: text}),
  instant: (text, column, date1904) => readDateIn(column, text, date1904),
  time: (text, column) => readTimeIn(column, text),
  temperature: (text, {unit}) => readTemperature(text, unit),
  interval: (text, {unit}) => readInterval(text, unit),
  percent: readPercent,
  yesNo: readYesNo,
  outcome: readOutcome,
  inUse: requireInUse,
  day(text, column, date1904) {
    const date = readDateIn(column, text, date1904);
    return date.problem ? date : {value: isoText({wall: date.value.wall})};
  },
};

/** One cell of a mapped field, as `{value}` or `{problem}`. A blank has neither. */
export function readCell({columns, table}, {key, kind, required, neverBlank}, text = '') {
  if (text === '' || ((required || kind !== 'text') && STANDS_FOR_BLANK.test(text))) {
    return required || neverBlank ? {problem: 'import.problems.blank'} : {};
  }
  if (text.includes('\ufffd')) {
    return {problem: 'import.problems.undecodable'};
  }
  if (kind === 'text' && ROUNDED_CODE.test(text)) {
    return {problem: 'import.problems.roundedCode'};
  }
  return SPREADSHEET_ERROR.test(text)
    ? {problem: 'import.problems.errorCell'}
    : READERS[kind](text, columns[key], table.date1904);
}

/** A sentence about one of a row's fields, led by the name of its column. */
export function reasonAbout({table, columns}, key, cause) {
  return t('import.reason', {column: columns[key] ? columnName(table, columns[key].index) : fieldLabel(key), cause});
}

function reject(mapping, row, key, problem) {
  const value = shortened(row.cells[mapping.columns[key].index] ?? '');
  row.reasons.push(reasonAbout(mapping, key, t(problem, {value})));
}

// An unquoted separator pushes a row's last values past the headings, or leaves it longer than the other rows.
function shiftedTest({headings, rows}) {
  const named = filledWidth(headings);
  const usual = rows.map(({cells}) => cells.length).sort((a, b) => a - b)[Math.floor((rows.length - 1) / 2)];
  return (cells) => cells.length > headings.length && (cells.length > usual || filledWidth(cells) > named);
}

/** Turns each row's date and time into an instant. In the hour that repeats in autumn, the rows' order tells which is meant. */
function placeInTime(mapping, rows, key) {
  const dated = rows.filter(({values}) => values[key]);
  for (const {values} of rows) {
    if (values[key] && values.time) {
      values[key] = withTime(values[key], values.time);
    }
    delete values.time;
  }
  if (dated.length > 1 && dated[0].values[key].wall > dated.at(-1).values[key].wall) {
    dated.reverse();
  }
  const latestAt = new Map();
  for (const row of dated) {
    const {[key]: date, location} = row.values;
    let instant = instantOf(date);
    if (instant === undefined) {
      delete row.values[key];
      reject(mapping, row, mapping.columns.time ? 'time' : key, 'import.problems.skippedTime');
      continue;
    }
    if (mapping.type === 'environment' && date.offset === undefined && instant <= latestAt.get(location)) {
      instant = secondPassOf(instant);
    }
    latestAt.set(location, instant);
    row.values[key] = new Date(instant).toISOString();
  }
}

/**
 * Every data row as `{number, cells, values, reasons}`. A row with reasons is rejected.
 * Values are in the form in which records store them, with temperatures in °C and intervals in days.
 */
export function readRows(mapping) {
  const obstacle = obstacleIn(mapping);
  if (obstacle) {
    throw obstacle;
  }
  const {type, table, columns} = mapping;
  const fields = FIELDS[type].filter(({key}) => columns[key]);
  const isShifted = shiftedTest(table);

  const rows = table.rows.map(({number, cells}) => {
    const row = {number, cells, values: {}, reasons: []};
    if (isShifted(cells)) {
      row.reasons.push(t('import.problems.tooManyValues'));
      return row;
    }
    for (const field of fields) {
      const {value, problem} = readCell(mapping, field, cells[columns[field.key].index]);
      if (problem) {
        reject(mapping, row, field.key, problem);
      } else if (value !== undefined) {
        row.values[field.key] = value;
      }
    }
    if (type === 'environment' && row.reasons.length === 0 && !row.values.temperature && !row.values.humidity) {
      reject(mapping, row, columns.temperature ? 'temperature' : 'humidity', 'import.problems.blank');
    }
    return row;
  });

  const instantField = fields.find(({kind}) => kind === 'instant');
  if (instantField) {
    placeInTime(mapping, rows, instantField.key);
  }
  return rows;
}

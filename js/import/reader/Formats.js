import {t, translateDefinition} from '../../locale/Locale';
import {describeValue} from '../../records/definitions/Describe';
import {dayCell, instantCell, timeCell} from './DateColumns';
import {DURATION_UNITS, durationCell} from './Durations';
import {headingTestsOf} from './HeadingWords';
import {spreadCell} from './Spreads';
import {nameCell, numberCell, optionCell, rangeCell, textCell, yesNoCell} from './ValueCells';

const CELLS = {
  text: textCell,
  number: (field) => (DURATION_UNITS[field.unit] ? durationCell : field.spreadOf ? spreadCell : numberCell)(field),
  date: dayCell,
  datetime: () => instantCell,
  select: optionCell,
  bool: yesNoCell,
  operator: () => nameCell,
  link: () => nameCell,
};

export const fitsInCell = ({type}) => type in CELLS;

export const isLink = ({type}) => type === 'link' || type === 'operator';

function spareWordsOf(field, cell) {
  if (cell.isDate) {
    return ['date', 'time'];
  }
  if (isLink(field)) {
    return field.type === 'link' ? ['no', 'name'] : ['name', 'member'];
  }
  return DURATION_UNITS[field.unit] && ['in', 'minimum', 'minute', 'h', 'hr', 'hour', 'day', 'week', 'month', 'year'];
}

function columnFor(field) {
  const cell = field.cell ?? CELLS[field.type](field);
  return {...field, cell, headingTests: headingTestsOf(field, spareWordsOf(field, cell))};
}

const RANGE_HEADINGS = [
  'Limits',
  'Acceptable range',
  'Allowed range',
  'Target range',
  'Temperature range',
  'Reference range',
  'Reference interval',
];

/** The time of day of another field's date, where that has a column of its own. */
export const timeFieldFor = (key) => ({
  key: 'time',
  label: 'Time of day',
  headings: ['Time', 'Time done'],
  cell: timeCell,
  timeFor: key,
});

/**
 * What a sheet is read into. `fields` are written as in a record definition, and may bring a `cell` of their own,
 * `patterns` in place of headings, and `suits(heading, cells)`. One that is `neverBlank` may have no column, but where
 * it has one, a blank is not filled in by guessing. docs/developers/import.md lists the other properties.
 */
export function formatOf({fields, range, ...format}) {
  const columns = fields.map(columnFor);
  if (range) {
    const cell = rangeCell(columns.find(({key}) => key === range.from).cell);
    columns.push(
      columnFor({key: 'range', label: 'Range', headings: RANGE_HEADINGS, cell, fills: [range.from, range.to]}),
    );
  }
  return {...format, fields: columns, fieldsByKey: Object.fromEntries(columns.map((field) => [field.key, field]))};
}

export const labelOf = ({label}) => translateDefinition(label);

/** A value that was read for a field, in the lab's words. */
export function valueText(field, value, values = {}) {
  if (field.fills) {
    return t('import.range', {from: value[0], to: value[1]});
  }
  const isDescribed = field.type && !isLink(field);
  return field.cell.show?.(value) ?? (isDescribed ? describeValue(value, field, {values, links: {}}) : value);
}

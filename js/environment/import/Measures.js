import Big from 'big.js';
import {problem, readDecimal} from '../../import/reader/ValueCells';
import {t} from '../../locale/Locale';
import {boundsProblem, PHYSICAL_BOUNDS} from '../../utilities/Numbers';

export const PLACE =
  /fridge|refrigerator|freezer|incubator|room|bath|store|cabinet|cooler|chiller|oven|ambient|\blab\b/i;

const SCALE_ALONE = /^((\W|deg ?)?[cf]|celsius|fahrenheit)$/i;

// A lone letter is a scale only where it cannot be a name, as in "Fridge F". A Latin-1 degree sign arrives as U+FFFD.
const BEFORE_SCALE = String.raw`[°º˚\ufffd] ?|(deg(rees?)?|temp(erature)?|units?|scale)( in)?[\W_]*`;
const scaleNames = (letter, names) =>
  new RegExp(`(${BEFORE_SCALE})${letter}(?![a-z\\d-])|(^|[([])o?${letter}($|[)\\]])| o${letter}$|${names}`, 'i');

const SCALES = {celsius: scaleNames('c', '℃|celsius|centigrade'), fahrenheit: scaleNames('f', '℉|fahrenheit')};

/** The one scale that a heading, a title or a cell names, if any. */
export function scaleNamedIn(text) {
  const named = Object.keys(SCALES).filter((scale) => SCALES[scale].test(text));
  return named.length === 1 ? named[0] : undefined;
}

/** A column's `unit`, which is undefined when the user must say, as under "Probe F". */
function scaleOf({titles, headings, rows}, index) {
  const isUnitColumn = (column) => /unit|scale/i.test(headings[column]) || (column === index + 1 && !headings[column]);
  const unitCell = rows[0]?.cells.find((cell, column) => isUnitColumn(column) && SCALE_ALONE.test(cell)) ?? '';
  const above = titles.flatMap(({cells}) => cells);
  const around = [...above, ...headings].join();
  // One fridge's °F says nothing about the next fridge's thermometer.
  if (
    PLACE.test(headings[index]) &&
    !scaleNamedIn([...above, headings[index]].join()) &&
    scaleNamedIn(around) === 'fahrenheit'
  ) {
    return {unit: undefined};
  }
  const named = [headings[index], unitCell, around].map(scaleNamedIn).find(Boolean);
  return named || /\bf\b/i.test(headings[index]) ? {unit: named} : {unit: 'celsius', isAssumed: true};
}

/** In °C. A scale written in the cell outranks the column's. */
export function readTemperature(text, unit) {
  const written = /(?:[°º˚]? ?[cf]|[℃℉°])$/i.exec(text);
  const number = readDecimal(written ? text.slice(0, written.index) : text);
  const scale = (written && scaleNamedIn(written[0].trim())) || unit;
  if (number.problem || scale !== 'fahrenheit') {
    return number;
  }
  return readDecimal(Big(number.value).minus(32).times(5).div(9).toFixed(3));
}

const withoutPercent = (text) => text.replace(/% ?(rh)?$/i, '');

// A logger writes a value such as −999 when its probe fails.
const ifPossible = (read, parameter) =>
  read.value && boundsProblem(read.value, PHYSICAL_BOUNDS[parameter]) ? problem(`impossible.${parameter}`) : read;

export const temperatureCell = {
  units: Object.keys(SCALES),
  describe({table, index, heading}) {
    const scale = scaleOf(table, index);
    return {...scale, inHeading: scaleNamedIn(heading) && {unit: scale.unit}};
  },
  read: (text, {unit}) => ifPossible(readTemperature(text, unit), 'temperature'),
  show: (value) => `${value} ${t('import.units.celsius')}`,
};

export const humidityCell = {
  read: (text) => ifPossible(readDecimal(withoutPercent(text)), 'humidity'),
  show: (value) => `${value} %`,
};

/** A limit is a temperature, unless it is written as a percentage. */
export const limitCell = {
  ...temperatureCell,
  read: (text, column) => (text.includes('%') ? humidityCell : temperatureCell).read(text, column),
  show: undefined,
};

import Big from 'big.js';
import {describeCommas, problem, readDecimal, wordsOf} from './ValueCells';

const MINUTES_IN = {minutes: 1, hours: 60, days: 1440, weeks: 10080, months: 43800, years: 525600};

const MOST_YEARS = 5;

const UNIT_NAMES = {
  minutes: /(^|[^a-z])min(ute)?s?\b/i,
  hours: /(\bh|hr|hour)s?\b/i,
  days: /\bd\b|days?\b/i,
  weeks: /(wk|week)s?\b/i,
  months: /(\bmo|mth|month)s?\b/i,
  years: /(\by|yr|year)s?\b/i,
};

/** By a field's unit, the units that its column is likely to be in. The first is the field's own. */
export const DURATION_UNITS = {
  min: ['minutes', 'hours', 'days'],
  h: ['hours', 'minutes', 'days'],
  days: ['days', 'weeks', 'months', 'years'],
  months: ['months', 'years'],
};

const NAMED = [
  [/^daily$/, '1 day'],
  [/^weekly$/, '1 week'],
  [/^monthly$/, '1 month'],
  [/^quarterly$/, '3 months'],
  [/^(half yearly|(six|6) monthly)$/, '6 months'],
  [/^(yearly|annual|annually)$/, '1 year'],
  [/^(biennial(ly)?|(two|2) yearly)$/, '2 years'],
];

function unitNamedIn(text) {
  const named = Object.keys(UNIT_NAMES).filter((unit) => UNIT_NAMES[unit].test(text));
  return named.length === 1 ? named[0] : undefined;
}

/** A bare 4 under "TAT" is as likely hours as minutes, and a 2 under "Review period" years as months. */
function isUnitInDoubt({key, unit}, heading, texts) {
  const bare = texts.filter((text) => /^[\d.,]+$/.test(text));
  const isOpen = unit === 'months' ? bare.every((count) => count <= MOST_YEARS) : unit !== 'days';
  return bare.length > 0 && isOpen && heading !== key;
}

/** A length of time, in the field's unit. A whole number is rounded down, so that nothing falls due late. */
export function durationCell(field) {
  const units = DURATION_UNITS[field.unit];
  const isCount = (unit) => field.integer && (unit === units[0] || field.unit === 'days');
  return {
    units,
    questions: {unit: 'unitNeeded'},
    describe({heading, texts}) {
      const unit = unitNamedIn(heading) ?? (isUnitInDoubt(field, heading, texts) ? undefined : units[0]);
      return {unit, ...describeCommas(texts, {integer: isCount(unit)})};
    },
    read(cell, column) {
      const named = /[a-z]$/i.test(cell) && NAMED.find(([name]) => name.test(wordsOf(cell)))?.[1];
      const text = named || cell.replace(/^every /i, '');
      const written = /[a-z]{1,7}\.?$/i.exec(text);
      const unit = written ? unitNamedIn(written[0]) : column.unit;
      if (!unit) {
        return problem('notANumber');
      }
      const count = readDecimal(text.slice(0, written?.index), {integer: isCount(unit), comma: column.comma});
      if (count.problem || unit === units[0]) {
        return count;
      }
      const length = Big(count.value).times(MINUTES_IN[unit]).div(MINUTES_IN[units[0]]);
      return {value: length.round(field.integer ? 0 : 2, Big.roundDown).toFixed()};
    },
  };
}

import Big from 'big.js';
import fc from 'fast-check';
import moment from 'moment';
import {humidityCell, readTemperature} from '../../js/environment/import/Measures';
import {readDate, readTime} from '../../js/import/reader/DateCells';
import {fittingSpellings, instantCell} from '../../js/import/reader/DateColumns';
import {durationCell} from '../../js/import/reader/Durations';
import {readDecimal} from '../../js/import/reader/ValueCells';
import {i18n} from '../../js/locale/Locale';

const check = (...property) => fc.assert(fc.property(...property), {seed: 15189, numRuns: 2000});

const DATE_FORMATS = [
  ['iso', 'YYYY-MM-DD'],
  ['iso', 'YYYYMMDD'],
  ['yearFirst', 'YYYY/M/D'],
  ['named', 'D MMM YYYY'],
  ['named', 'dddd, MMMM Do, YYYY'],
  ['dmy', 'DD.MM.YYYY'],
  ['dmy', 'D/M/YYYY'],
  ['mdy', 'M/D/YYYY'],
];
const SPELLINGS = ['iso', 'yearFirst', 'named', 'dmy', 'mdy', 'ymd'];
const PIECES = [...'0123456789-/.,: +eTZ%', '2026', '12', '31', 'Jan', 'PM', '°F', 'months', '−', '５'];

const anyText = fc.oneof(fc.string({unit: 'binary'}), fc.string({unit: fc.constantFrom(...PIECES)}));
const anyWall = fc
  .integer({min: Date.UTC(1950, 0, 1) / 1000, max: Date.UTC(2101, 0, 1) / 1000 - 1})
  .map((seconds) => seconds * 1000);
const anyDecimal = fc.tuple(fc.integer(), fc.nat(6)).map(([digits, places]) => Big(digits).div(10 ** places));

test('any text gives a value or a problem that has a sentence', () => {
  const expectAnswer = ({value, problem}, isSound) =>
    expect(problem ? i18n.exists(problem) : isSound(value)).toBe(true);
  check(anyText, fc.constantFrom(...SPELLINGS), (text, spelling) => {
    expectAnswer(readDate(text, spelling), ({wall}) => Number.isInteger(wall / 1000));
    expectAnswer(readTime(text), ({sinceMidnight}) => sinceMidnight >= 0 && sinceMidnight <= 86400000);
    for (const number of [
      readDecimal(text),
      humidityCell.read(text),
      readTemperature(text, 'fahrenheit'),
      durationCell({unit: 'days', integer: true}).read(text, {unit: 'years'}),
    ]) {
      expectAnswer(number, (value) => /^-?\d+(\.\d+)?$/.test(value));
    }
  });
});

test('a date and time in a supported spelling reads back equal', () => {
  check(
    anyWall,
    fc.constantFrom(...DATE_FORMATS),
    fc.constantFrom(' HH:mm:ss', ' h:mm:ss A', '[T]HH:mm:ss.SSS'),
    (wall, [spelling, date], time) => {
      expect(readDate(moment.utc(wall).format(date + time), spelling).value.wall).toBe(wall);
    },
  );
});

test('a column of dates and times reads as each of its cells does alone', () => {
  const day = fc.oneof(
    fc
      .tuple(
        anyWall,
        fc.constantFrom(...DATE_FORMATS.map(([, format]) => format), 'D-MMM-YY', 'YY.MM.DD', 'YYYY-MM-DD[T]HH:mm'),
      )
      .map(([wall, format]) => moment.utc(wall).format(format)),
    fc.constantFrom('46027', '46027.5', '2026-02-30', '8:30', 'Mon'),
  );
  const time = fc.oneof(
    fc
      .tuple(
        anyWall,
        fc.constantFrom(
          'HH:mm',
          'H:mm:ss',
          'h:mm A',
          'HHmm',
          'HH:mm[Z]',
          'HH:mm[-05:00]',
          'HH:mm:ss [+01]',
          'A',
          'D/M/YY',
        ),
      )
      .map(([wall, format]) => moment.utc(wall).format(format)),
    anyText,
  );
  const column = fc.record({spelling: fc.constantFrom(...SPELLINGS), offset: fc.constantFrom(undefined, 0)});
  check(day, time, column, (one, other, written) => {
    const text = `${one} ${other}`.trim();
    expect(instantCell.readerOf(written, {})(text)).toEqual(instantCell.read(text, written, {}));
  });
});

test('a serial of either date system reads back to the second', () => {
  check(anyWall, fc.boolean(), (wall, date1904) => {
    const serial = (wall - (date1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30))) / 86400000;
    expect(readDate(serial.toFixed(8), 'iso', date1904).value.wall).toBe(wall);
  });
});

test('a column that needs no question is never misread', () => {
  check(
    fc.array(anyWall, {minLength: 1, maxLength: 4}),
    fc.constantFrom(...DATE_FORMATS),
    (walls, [written, format]) => {
      const texts = walls.map((wall) => moment.utc(wall).format(format));
      const readAs = (spelling) => texts.map((text) => readDate(text, spelling));
      expect(fittingSpellings(texts).map(readAs)).toContainEqual(readAs(written));
    },
  );
});

test('a number in a supported spelling reads back equal', () => {
  check(anyDecimal, (number) => {
    const plain = number.toFixed();
    for (const text of [
      plain,
      plain.replace('.', ','),
      plain.replace('-', '−'),
      number.toFixed(8),
      number.toExponential(),
      `${plain} °C`,
    ]) {
      expect(readTemperature(text, 'celsius')).toEqual({value: plain});
    }
  });
});

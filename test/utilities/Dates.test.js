import moment from 'moment';
import {formatMonth} from '../../js/locale/Formats';
import {addDays, addMonths, earliest, isDay, latest} from '../../js/utilities/Dates';

const moved = (day, count, unit) => moment.utc(day).add(count, unit).format('YYYY-MM-DD');
const AROUND_A_LEAP_YEAR = Array.from({length: 460}, (_, n) => moved('2027-12-01', n, 'days'));

test.each([-366, -28, -1, 0, 1, 12, 27, '30'])('adding %j days or months agrees with moment', (count) => {
  expect(AROUND_A_LEAP_YEAR.map((day) => [addDays(day, count), addMonths(day, count)])).toEqual(
    AROUND_A_LEAP_YEAR.map((day) => [moved(day, count, 'days'), moved(day, count, 'months')]),
  );
});

test('a month is named in full', () => {
  expect(['2027-01-01', '2026-12-31'].map(formatMonth)).toEqual(['January 2027', 'December 2026']);
});

test('only a date of the calendar is a day', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-00-10', '2027-01-00', '2027-1-1'];
  expect(texts.filter(isDay)).toEqual(['2028-02-29']);
});

test('the earliest and the latest ignore blanks', () => {
  const days = [null, '2027-01-02', '', '2027-01-03', false, '2027-01-01', undefined];
  expect([earliest(...days), latest(...days)]).toEqual(['2027-01-01', '2027-01-03']);
  expect([earliest(null, ''), latest()]).toStrictEqual([undefined, undefined]);
});

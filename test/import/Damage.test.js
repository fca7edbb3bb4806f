import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {RuleError} from '../../js/utilities/Errors';
import {formatted, readFile, refusalOf, workbook} from './Sheets';

const log = [
  ['Time', 'Temp', 'Note'],
  ...Array.from({length: 40}, (_, n) => [formatted(44573 + n / 24, 'yyyy-mm-dd hh:mm'), 2 + n / 10, `Note ${n}`]),
];
const parts = unzipSync(workbook({log}, {date1904: true}));

test.each([0, 6])('with bits flipped in a workbook packed at level %i, it is refused or reads the same', (level) => {
  const sound = zipSync(parts, {level, mtime: new Date(2026, 0, 1)});
  const expected = readFile('environment', sound);
  expect(expected.rows).toHaveLength(40);
  const anywhere = fc.nat(sound.length - 1);
  const inDirectory = fc.integer({min: sound.length - 700, max: sound.length - 1});
  const flips = fc.array(fc.tuple(fc.noBias(fc.oneof(anywhere, inDirectory)), fc.nat(7)), {minLength: 1, maxLength: 2});
  let refusals = 0;

  for (const some of fc.sample(flips, {seed: 15189, numRuns: 400})) {
    const bytes = sound.slice();
    // eslint-disable-next-line no-bitwise
    some.forEach(([position, bit]) => (bytes[position] ^= 2 ** bit));
    let read = expected;
    try {
      read = readFile('environment', bytes);
    } catch (error) {
      expect(error).toBeInstanceOf(RuleError);
      refusals++;
    }
    expect(read).toEqual(expected);
  }
  expect(refusals).toBeGreaterThan(200);
});

test('a changed digit is called damage', () => {
  const bytes = zipSync(parts, {level: 0});
  bytes[Buffer.from(bytes).indexOf('<v>5.6</v>') + 3] = '3'.charCodeAt(0);
  expect(refusalOf('environment', bytes)).toContain('This workbook is damaged');
});

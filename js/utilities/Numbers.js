import Big from 'big.js';

const DECIMAL = /^([+-]?)\s*(\d*)(?:[.,](\d*))?$/;
const MAX_DIGITS = 15;

/**
 * Reads a number as people type it: a point or a comma is the decimal mark, and there is no thousands mark.
 * Gives `{value}`, a decimal string, or `{problem}`, the key of a sentence.
 */
export function readNumber(typed, {integer = false, large = false} = {}) {
  const text = Number.isFinite(typed) ? Big(typed).toFixed() : String(typed);
  const plain = text
    .replace(/[\uff0b-\uff19]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[\u2212\u2013]/, '-')
    .trim();
  const [, sign, whole = '', fraction = ''] = DECIMAL.exec(plain) ?? [];
  if (whole + fraction === '') {
    return {problem: 'problems.notANumber'};
  }
  if (whole.length > MAX_DIGITS) {
    return {problem: 'problems.numberTooLong'};
  }
  // Three decimals on a count are a thousands mark: 1,000 must not become 1.
  if (integer && (Number(fraction) !== 0 || fraction.length === 3)) {
    return {problem: 'problems.notWhole'};
  }
  if (large && fraction.length === 3 && Number(whole) > 0) {
    return {problem: 'problems.maybeThousands'};
  }
  const size = Big(`${whole || 0}.${fraction || 0}`).toFixed();
  return {value: sign === '-' && size !== '0' ? `-${size}` : size};
}

import Big from 'big.js';
import {sameNameKey} from '../utilities/Text';

// What each unit measures, its size in millilitres or grams, and how it is typed.
const UNITS = [
  ['volume', '0.001', /^([uμ]l|microlit(re|er))s?\.?$/],
  ['volume', '1', /^(ml|cc|cm3|millilit(re|er))s?\.?$/],
  ['volume', '10', /^cl\.?$/],
  ['volume', '100', /^dl\.?$/],
  ['volume', '1000', /^(l|ltr?|lit(re|er))s?\.?$/],
  ['mass', '0.000001', /^([uμ]g|mcg|microgram)s?\.?$/],
  ['mass', '0.001', /^(mg|milligram)s?\.?$/],
  ['mass', '1', /^(gm?|gram(me)?)s?\.?$/],
  ['mass', '1000', /^(kg|kilo(gram)?)s?\.?$/],
];

/** `{measure, size}`. Any other unit, such as bottles, is a measure of its own. */
export function readUnit(unit = '') {
  const typed = sameNameKey(unit);
  const [measure, size] = UNITS.find(([, , spelling]) => spelling.test(typed)) ?? [typed.replace(/e?s?$/, ''), '1'];
  return {measure, size: Big(size)};
}

const inBaseUnits = (amount, unit) => readUnit(unit).size.times(amount);

/** The `{balance, balanceUnit}` that an entry leaves, in the largest unit used since the last count. */
export function stockAfter(stock, {movement, quantity, unit}) {
  const isCount = movement === 'stock_count';
  const {balance, balanceUnit} = (!isCount && stock) || {balance: '0', balanceUnit: unit};
  const change = inBaseUnits(quantity, unit).times(isCount || movement === 'received' ? 1 : -1);
  const larger = readUnit(balanceUnit).size.gt(readUnit(unit).size) ? balanceUnit : unit;
  return {
    balance: inBaseUnits(balance, balanceUnit).plus(change).div(readUnit(larger).size).toFixed(),
    balanceUnit: larger,
  };
}

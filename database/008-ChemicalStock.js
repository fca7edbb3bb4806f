import Big from 'big.js';
import {askForReindex} from './AskForReindex';
import {sameNameKey} from './Frozen';

// How stock was reckoned when this migration was written. It does not follow js/safety/Stock.js.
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

function readUnit(unit = '') {
  const typed = sameNameKey(unit);
  const [measure, size] = UNITS.find(([, , spelling]) => spelling.test(typed)) ?? [typed.replace(/e?s?$/, ''), '1'];
  return {measure, size: Big(size)};
}

const inBaseUnits = (amount, unit) => readUnit(unit).size.times(amount);

function stockAfter(stock, {movement, quantity, unit}) {
  const isCount = movement === 'stock_count';
  const {balance, balanceUnit} = (!isCount && stock) || {balance: '0', balanceUnit: unit};
  const change = inBaseUnits(quantity, unit).times(isCount || movement === 'received' ? 1 : -1);
  const larger = readUnit(balanceUnit).size.gt(readUnit(unit).size) ? balanceUnit : unit;
  return {
    balance: inBaseUnits(balance, balanceUnit).plus(change).div(readUnit(larger).size).toFixed(),
    balanceUnit: larger,
  };
}

// Each unit used to have a stock of its own. A deleted entry keeps the figure that it showed.
async function joinStocks({sql}) {
  const rows = await sql(
    `SELECT seq, deleted_at, data FROM record WHERE type = 'safety.chemical' ORDER BY occurred_at, seq`,
  );
  const stocks = new Map();
  const changes = rows.map(({seq, deleted_at: deletedAt, data}) => {
    const values = JSON.parse(data);
    const {measure} = readUnit(values.unit);
    const subject = `${sameNameKey(values.name)}|${measure}`;
    if (!deletedAt) {
      stocks.set(subject, stockAfter(stocks.get(subject), values));
    }
    return [seq, {measure: measure || null, ...(deletedAt ? {balanceUnit: values.unit} : stocks.get(subject))}];
  });
  await sql(
    `UPDATE record SET data = json_patch(data, change.value -> 1) FROM json_each(?) AS change WHERE seq = change.value ->> 0`,
    [JSON.stringify(changes)],
  );
}

export const chemicalStock = [joinStocks, askForReindex];

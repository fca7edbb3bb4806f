import {readUnit, stockAfter} from '../js/safety/Stock';
import {sameNameKey} from '../js/utilities/Text';
import {askForReindex} from './AskForReindex';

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

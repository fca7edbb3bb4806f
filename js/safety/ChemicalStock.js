import {bothSidesOf} from '../records/writing/Changes';
import {earliest} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {readUnit, stockAfter} from './Stock';

// Each entry stores the stock that it leaves, so that a new entry needs only the one before it.

const CHEMICAL = 'safety.chemical';

async function stockBefore({records}, entry) {
  // An entry that is being moved to a later time is still stored at its earlier one.
  const earlier = await records.find({
    of: CHEMICAL,
    subject: entry.subject,
    before: entry,
    limit: 2,
    withoutLinks: true,
  });
  return earlier.find(({id}) => id !== entry.id)?.values;
}

async function deriveStock(scope, entry) {
  const {movement, quantity} = entry.values;
  return movement && quantity ? stockAfter(await stockBefore(scope, entry), entry.values) : {balance: null};
}

async function carryForward(scope, changes) {
  const touched = bothSidesOf(changes);
  for (const [subject, entries] of groupBy(touched, (entry) => entry.subject)) {
    const start = {occurredAt: earliest(...entries.map((entry) => entry.occurredAt)), seq: 0};
    let stock = await stockBefore(scope, {...start, subject});
    for (const entry of await scope.records.find({
      of: CHEMICAL,
      subject,
      after: start,
      oldestFirst: true,
      withoutLinks: true,
    })) {
      stock = stockAfter(stock, entry.values);
      if (stock.balance !== entry.values.balance || stock.balanceUnit !== entry.values.balanceUnit) {
        await scope.amend(entry.id, stock);
      }
    }
  }
}

// The measure comes first, since it is part of the subject by which the stock is found.
export const chemicalRules = [
  {for: CHEMICAL, derive: (scope, {values}) => ({measure: readUnit(values.unit).measure})},
  {for: CHEMICAL, derive: deriveStock, afterWrite: carryForward},
];

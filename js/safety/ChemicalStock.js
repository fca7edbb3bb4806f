import Big from 'big.js';
import {bothSidesOf} from '../records/writing/Changes';
import {earliest} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';

// Each entry stores the stock that it leaves, so that a new entry needs only the one before it.

const CHEMICAL = 'safety.chemical';

const STOCK_AFTER = {
  received: (stock, quantity) => stock.plus(quantity),
  used: (stock, quantity) => stock.minus(quantity),
  disposed: (stock, quantity) => stock.minus(quantity),
  stock_count: (stock, quantity) => Big(quantity),
};

const balanceAfter = (balance, {values}) => STOCK_AFTER[values.movement](Big(balance), values.quantity).toFixed();

async function balanceBefore({records}, entry) {
  // An entry that is being moved to a later time is still stored at its earlier one.
  const earlier = await records.find({
    of: CHEMICAL,
    subject: entry.subject,
    before: entry,
    limit: 2,
    withoutLinks: true,
  });
  return earlier.find(({id}) => id !== entry.id)?.values.balance ?? '0';
}

async function deriveBalance(scope, entry) {
  const {movement, quantity} = entry.values;
  return {balance: movement && quantity && balanceAfter(await balanceBefore(scope, entry), entry)};
}

async function carryForward(scope, changes) {
  const touched = bothSidesOf(changes);
  for (const [subject, entries] of groupBy(touched, (entry) => entry.subject)) {
    const start = {occurredAt: earliest(...entries.map((entry) => entry.occurredAt)), seq: 0};
    let balance = await balanceBefore(scope, {...start, subject});
    for (const entry of await scope.records.find({
      of: CHEMICAL,
      subject,
      after: start,
      oldestFirst: true,
      withoutLinks: true,
    })) {
      balance = balanceAfter(balance, entry);
      if (balance !== entry.values.balance) {
        await scope.amend(entry.id, {balance});
      }
    }
  }
}

export const chemicalRules = {for: CHEMICAL, derive: deriveBalance, afterWrite: carryForward};

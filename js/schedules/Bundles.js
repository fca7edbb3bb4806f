import {sum} from '../utilities/Lists';

// Like rows of the schedule are read as one bundle, which has no record yet. It stands for `count` rows, and sorts as
// the first of them would. The others are known only by their `keys`, their records' `seqs` and, once done, `doneAts`.
// A row or an item has a `count` of 1, so whatever takes bundles takes those too.

export const sizeOf = (bundles) => sum(bundles.map(({count}) => count));

/** A bundle for each of its rows. */
export const split = (bundle) =>
  bundle.count === 1
    ? [bundle]
    : bundle.keys.map((key, n) => ({...bundle, count: 1, key, seq: bundle.seqs[n], doneAt: bundle.doneAts?.[n]}));

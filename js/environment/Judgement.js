import Big from 'big.js';

/** How far the worst of a reading's values lies outside its limits. The limits themselves are in range. */
export const excessOf = ({value, minSeen, maxSeen, limitMin, limitMax}) =>
  [value, minSeen, maxSeen]
    .filter(Boolean)
    .flatMap((seen) => [Big(limitMin).minus(seen), Big(seen).minus(limitMax)])
    .reduce((worst, excess) => (excess.gt(worst) ? excess : worst), Big(0));

export const judgementOf = (reading) => (excessOf(reading).gt(0) ? 'out_of_range' : 'in_range');

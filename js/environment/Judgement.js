import Big from 'big.js';
import {compareDecimals} from '../utilities/Numbers';

/** A reading's value, and the lowest and highest that its thermometer remembered. */
const seenIn = ({value, minSeen, maxSeen}) => [value, minSeen, maxSeen].filter(Boolean);

/** All that these readings saw, lowest first. */
export const seenAcross = (readings) => readings.flatMap(({values}) => seenIn(values)).sort((a, b) => a - b);

/** The limit that a value lies beyond, if any. The limits themselves are in range. */
function limitPassedBy(seen, {limitMin, limitMax}) {
  if (compareDecimals(seen, limitMin) < 0) {
    return limitMin;
  }
  return compareDecimals(seen, limitMax) > 0 ? limitMax : undefined;
}

const beyondLimits = (seen, reading) =>
  Big(seen)
    .minus(limitPassedBy(seen, reading) ?? seen)
    .abs();

/** Whichever of a reading's values lies furthest outside its limits or, with none outside, the value itself. */
export const worstOf = (reading) =>
  seenIn(reading).reduce((worst, seen) =>
    beyondLimits(seen, reading).gt(beyondLimits(worst, reading)) ? seen : worst,
  );

/** How far a reading lies outside its limits. */
export const excessOf = (reading) => beyondLimits(worstOf(reading), reading);

export const judgementOf = (reading, limits) =>
  seenIn(reading).some((seen) => limitPassedBy(seen, limits) !== undefined) ? 'out_of_range' : 'in_range';

export const isOutOfRange = ({values}) => values.judgement === 'out_of_range';

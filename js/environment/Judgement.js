import Big from 'big.js';

/** A reading's value, and the lowest and highest that its thermometer remembered. */
const seenIn = ({value, minSeen, maxSeen}) => [value, minSeen, maxSeen].filter(Boolean);

/** All that these readings saw, lowest first. */
export const seenAcross = (readings) => readings.flatMap(({values}) => seenIn(values)).sort((a, b) => a - b);

function beyondLimits(seen, {limitMin, limitMax}) {
  const value = Big(seen);
  if (value.lt(limitMin)) {
    return value.minus(limitMin).abs();
  }
  return value.gt(limitMax) ? value.minus(limitMax) : Big(0);
}

/** Whichever of a reading's values lies furthest outside its limits or, with none outside, the value itself. */
export const worstOf = (reading) =>
  seenIn(reading).reduce((worst, seen) =>
    beyondLimits(seen, reading).gt(beyondLimits(worst, reading)) ? seen : worst,
  );

/** How far a reading lies outside its limits. The limits themselves are in range. */
export const excessOf = (reading) => beyondLimits(worstOf(reading), reading);

export const judgementOf = (reading) =>
  seenIn(reading).some((seen) => beyondLimits(seen, reading).gt(0)) ? 'out_of_range' : 'in_range';

export const isOutOfRange = ({values}) => values.judgement === 'out_of_range';

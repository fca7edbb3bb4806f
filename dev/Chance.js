const MODULUS = 2147483647;

/** Random choices that are the same for the same seed. */
export function createChance(seed) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48271) % MODULUS) / MODULUS;
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  return {
    between,
    happens: (probability) => next() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    normal: (mean, sd) => mean + sd * Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next()),
  };
}

import fc from 'fast-check';

export function createDice(seed) {
  const [stream] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {seed, numRuns: 1});
  const roll = (sides) => stream.next().value % sides;
  return {roll, pick: (options) => options[roll(options.length)], oneIn: (times) => roll(times) === 0};
}

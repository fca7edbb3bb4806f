export const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** `{key: [old, new]}` for each value that differs. */
export function diffOf(before, after) {
  const pairs = Object.keys({...before, ...after}).map((key) => [key, [before[key] ?? null, after[key] ?? null]]);
  return Object.fromEntries(pairs.filter(([, pair]) => !isSame(...pair)));
}

/** Each record of some `[{before, after}]`, as it was and as it is. */
export const bothSidesOf = (changes) => changes.flatMap(({before, after}) => [before, after]).filter(Boolean);

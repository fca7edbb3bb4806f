export const isSame = (one, other) => one === other || JSON.stringify(one) === JSON.stringify(other);

/** `{key: [old, new]}` for each value that differs. */
export function diffOf(before, after) {
  const pairs = Object.keys({...before, ...after}).map((key) => [key, [before[key] ?? null, after[key] ?? null]]);
  return Object.fromEntries(pairs.filter(([, pair]) => !isSame(...pair)));
}

/** Each record of some `[{before, after}]`, as it was and as it is. */
export function bothSidesOf(changes) {
  const records = [];
  changes.forEach(({before, after}) => (before && after ? records.push(before, after) : records.push(after ?? before)));
  return records;
}

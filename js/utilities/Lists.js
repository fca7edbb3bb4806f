export const distinct = (items) => [...new Set(items)];

export const distinctById = (items) => [...new Map(items.map((item) => [item.id, item])).values()];

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** A Map from each key to its items, in the order first seen. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** A function that does its work once for each distinct argument, or for each key of one. Keep it only for a batch. */
export function onceEach(work, keyOf) {
  const answers = new Map();
  const answer = (key, argument) => (answers.has(key) ? answers : answers.set(key, work(argument))).get(key);
  return keyOf
    ? (argument) => answer(keyOf(argument), argument)
    : (argument) => answers.get(argument) ?? answer(argument, argument);
}

/** The same for arguments that repeat only in a row, if at all, as the times in a file do. It remembers just the last. */
export function onceInARow(work) {
  let [last, answer] = [NaN];
  return (argument) => {
    if (argument !== last) {
      answer = work(argument);
      last = argument;
    }
    return answer;
  };
}

export const chunksOf = (items, size) =>
  Array.from({length: Math.ceil(items.length / size)}, (_, n) => items.slice(n * size, (n + 1) * size));

/** For sorting days or instants. */
export const ascending = (one, other) => (one < other ? -1 : Number(one > other));

/** For sorting names and codes, in which numbers count as numbers: "Ward 2" comes before "Ward 10". */
export const byName = new Intl.Collator('en', {numeric: true, sensitivity: 'base'}).compare;

/** Each unbroken run of the items that pass a test. */
export function runsOf(items, isWanted) {
  const runs = [];
  items.forEach((item, index) => {
    if (isWanted(item)) {
      if (index === 0 || !isWanted(items[index - 1])) {
        runs.push([]);
      }
      runs.at(-1).push(item);
    }
  });
  return runs;
}

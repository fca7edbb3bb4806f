import {readMeta, writeMeta} from '../store/Meta';

// `{2026: 14}`: the last number given in each year. It never goes down, so a deletion frees no number.
const LAST_NUMBERS = 'lastNonconformityNumbers';

// Records saved together are all numbered before any is stored.
const countsOfScope = new WeakMap();

export const lastNumbers = async (scope) => (await readMeta(scope, LAST_NUMBERS)) ?? {};

/** A number that a restore takes away may already be on paper, so it stays used. */
export async function skipNumbers(scope, used) {
  const counts = await lastNumbers(scope);
  for (const year in used) {
    counts[year] = Math.max(counts[year] ?? 0, used[year]);
  }
  await writeMeta(scope, LAST_NUMBERS, counts);
}

export async function giveNumber(scope, record, previous) {
  if (previous) {
    return {};
  }
  const counts = countsOfScope.get(scope) ?? (await lastNumbers(scope));
  const year = record.day.slice(0, 4);
  const sequence = (counts[year] ?? 0) + 1;
  countsOfScope.set(scope, {...counts, [year]: sequence});
  return {number: `NC-${year}-${String(sequence).padStart(3, '0')}`};
}

export const keepNumbers = (scope) =>
  countsOfScope.has(scope) && writeMeta(scope, LAST_NUMBERS, countsOfScope.get(scope));

import {openSideOf} from '../../utilities/Numbers';
import {isAtMost} from '../Basics';

// Judging a study gives its parts, one for each level or for the whole: `{name, ...figures, checks}`. A check is
// `{key, verdict, ...figures}`, and its key names a sentence. One with no verdict is a remark.

export const met = (key, figures) => ({key, verdict: 'met', ...figures});

export const notMet = (key, figures) => ({key, verdict: 'not_met', ...figures});

export const incomplete = (key, figures) => ({key, verdict: 'incomplete', ...figures});

export const remark = (key, figures) => ({key, ...figures});

/** The sentence `<key>Within` or `<key>Over`, by the size of a figure. */
export const against = (key, figure, limit, figures) =>
  isAtMost(Math.abs(figure), limit) ? met(`${key}Within`, figures) : notMet(`${key}Over`, figures);

/** Results that are in doubt can fail a criterion, but meet none. */
export const unlessInDoubt = (isInDoubt, checks) => checks.filter((check) => !isInDoubt || check?.verdict !== 'met');

export const allowedErrorOf = (values) => ({percent: values.allowedErrorPct, amount: values.allowedErrorAmount});

export const numbered = (rows = []) => rows.map((row, index) => ({...row, number: index + 1}));

/** The rows that count, each with its `number` in the table, and the checks that tell of the others. */
export function usableRows(table, keys, isUnusable = openSideOf) {
  const all = numbered(table);
  const kept = all.filter((row) => !row.leftOut);
  const unusableIn = (row) => keys.map((key) => row[key]).find((result) => isUnusable(result));
  const unusable = kept.filter(unusableIn);
  return {
    rows: kept.filter((row) => !unusableIn(row)),
    checks: [
      kept.length === 0 && incomplete('noResults'),
      unusable.length > 0 &&
        incomplete('censored', {count: unusable.length, row: unusable[0].number, result: unusableIn(unusable[0])}),
      kept.length < all.length && remark('leftOut', {count: all.length - kept.length}),
    ],
  };
}

/** What a study's checks come to. One that fails outweighs any that is still open. */
export function findingOf(parts) {
  const verdicts = parts.flatMap(({checks}) => checks.map(({verdict}) => verdict));
  return ['not_met', 'incomplete', 'met'].find((verdict) => verdicts.includes(verdict)) ?? 'no_criteria';
}

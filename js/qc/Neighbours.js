import {addDays} from '../utilities/Dates';
import {RESULT, resultsOf} from './Results';
import {bearsOnRun, judgeResults, REACH} from './Westgard';

const forRules = ({values}, runId) => ({...values, seriesId: values.series, rules: values.rules ?? [], runId});

/** The other levels of a result's run, if the result is far enough out for them to matter. */
export async function otherLevels({records}, {id, values, day}, unsaved = []) {
  if (!bearsOnRun(values)) {
    return [];
  }
  const period = {from: addDays(day, -1), to: addDays(day, 1)};
  const saved = await records.find({of: RESULT, period, where: {runId: values.runId}});
  return [...saved.filter((other) => other.id !== id), ...unsaved].filter(
    (other) => other.values.runId === values.runId && other.values.series !== values.series,
  );
}

/**
 * Judges results that follow one another in a series, reading only the few before them and the other levels of their
 * runs, saved or `unsaved`. Gives `{violations, accepted, hits}` for each, a hit being `{rule, results}`.
 */
export async function judgeAmongNeighbours(scope, results, unsaved) {
  const [first] = results;
  // An edit that moves a result later still finds it stored at its old place.
  const stored = await resultsOf(scope, first.values.series, {before: first, limit: REACH + 1});
  const earlier = stored.filter(({id}) => id !== first.id).reverse();
  const entries = [...earlier, ...results].map((record) => ({record}));
  for (const [index, entry] of entries.slice(earlier.length).entries()) {
    entry.run = index + 1;
    entries.push(...(await otherLevels(scope, entry.record, unsaved)).map((record) => ({record, run: entry.run})));
  }
  return judgeResults(entries.map(({record, run}) => forRules(record, run)))
    .slice(earlier.length, earlier.length + results.length)
    .map(({hits, ...verdict}) => ({
      ...verdict,
      hits: hits.map(({rule, indexes}) => ({rule, results: indexes.map((index) => entries[index].record)})),
    }));
}

import Fuse from 'fuse.js';
import {earliest, latest} from '../../utilities/Dates';
import {armsOf, selectRecords} from '../reading/RecordQueries';
import {isSame} from '../writing/Changes';
import {spansOfWords, wordsLike} from './SearchIndex';
import {partedAtNumber, TAG_START, waysToHold, wordsIn} from './Tags';

const MAX_TERMS = 8;
const MAX_SPELLINGS = 4;

// A near miss of an accession, lot or asset number is another thing altogether, so those are never corrected.
const isCorrectable = (term) => term.length >= 4 && !/\d/.test(term);

/** `spansOfWords`, asked once for each term however many ways of matching share it. */
function spanReader(scope, filter) {
  const known = new Map();
  return (spellings) => {
    const key = spellings.join(' ');
    return known.get(key) ?? known.set(key, spansOfWords(scope, armsOf(filter), spellings)).get(key);
  };
}

/** Reads only the types, and the records or the stretch of time, in which every term has been used. */
async function selectMatches(scope, filter, terms, spansOf = spanReader(scope, filter)) {
  const spans = await Promise.all(terms.map(spansOf));
  const arms = armsOf(filter).flatMap((arm) => {
    const own = spans.map((byType) => byType.get(arm.type));
    if (!own.every(Boolean)) {
      return [];
    }
    return {
      ...arm,
      seqs: own.find(({seqs}) => seqs)?.seqs,
      span: {first: latest(...own.map(({first}) => first)), last: earliest(...own.map(({last}) => last))},
    };
  });
  return selectRecords(scope, {...filter, arms, terms});
}

async function nearestSpellings(scope, arms, term) {
  const isInUse = !isCorrectable(term) || (await selectMatches(scope, {arms, limit: 1}, [[term]])).length > 0;
  if (isInUse) {
    return [term];
  }
  // A type's words come from all of its records, so one that has covered records suggests none.
  const whollyOpen = arms.filter((arm) => !arm.only);
  const words = (await wordsLike(scope, whollyOpen, term)).filter((word) => !word.includes(term));
  const found = new Fuse(words, {includeScore: true, threshold: 0.4}).search(term, {limit: MAX_SPELLINGS});
  const best = found.filter(({score}) => score === found[0].score).map(({item}) => item);
  return best.length > 0 ? best : [term];
}

/** A page of the matches of each way in turn. Each way also finds what the one before it did, which is left out. */
async function selectClosestFirst(scope, filter, {ways, current = 0}, spansOf) {
  const rows = [];
  for (let at = current; at < ways.length; at++) {
    const place = at > current && {before: undefined, after: undefined};
    const rest = {...filter, ...place, limit: filter.limit - rows.length, notTerms: ways[at - 1]};
    if (!isSame(ways[at], ways[at - 1])) {
      rows.push(...(await selectMatches(scope, rest, ways[at], spansOf)));
    }
    if (rows.length === filter.limit) {
      return {rows, terms: {ways, current: at}};
    }
  }
  return {rows};
}

/**
 * Rows that hold every word of `filter.query`, and the `terms` with which the next page goes on. When there are none,
 * a word that no record uses is taken as a typo. With `exactly`, nothing is corrected, and the rows are only
 * candidates, for the caller to compare.
 */
export async function searchRecords(scope, filter) {
  const spansOf = spanReader(scope, filter);
  if (filter.terms) {
    return selectClosestFirst(scope, filter, filter.terms, spansOf);
  }
  async function attempt(...ways) {
    // A log that is read oldest first stays in order of time.
    const found = await selectClosestFirst(scope, filter, {ways: filter.oldestFirst ? ways.slice(-1) : ways}, spansOf);
    return found.rows.length > 0 ? found : undefined;
  }
  const attemptAll = async ({phrase, whole, inside, begun}) =>
    (await attempt(phrase, whole, inside)) ?? (isSame(inside, begun) ? undefined : attempt(begun));

  const words = wordsIn(filter.query).slice(0, MAX_TERMS);
  if (filter.exactly) {
    // A tag is found by the word table's key, and narrows the search enough.
    const {whole} = waysToHold(words);
    const tags = whole.filter((spellings) => spellings.every((spelling) => spelling.startsWith(TAG_START)));
    return (await attempt(tags.length > 0 ? tags : whole)) ?? {rows: []};
  }
  const parted = waysToHold(words.flatMap(partedAtNumber));
  const found =
    (await attemptAll(waysToHold(words))) ??
    (parted.whole.length > words.length && (await attempt(parted.phrase, parted.whole)));
  if (found) {
    return found;
  }
  const spellings = await Promise.all(words.map((word) => nearestSpellings(scope, armsOf(filter), word)));
  const corrected = spellings.map(([best]) => best);
  return isSame(corrected, words)
    ? {rows: []}
    : {rows: [], ...(await attemptAll(waysToHold(corrected, spellings))), correction: corrected.join(' ')};
}

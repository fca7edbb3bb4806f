import Fuse from 'fuse.js';
import {earliest, latest} from '../../utilities/Dates';
import {distinct} from '../../utilities/Lists';
import {fold} from '../../utilities/Text';
import {armsOf, selectRecords} from '../reading/RecordQueries';
import {spansOfWords, wordsLike} from './SearchIndex';

const MAX_TERMS = 8;
const MAX_SPELLINGS = 4;

// A near miss of an accession, lot or asset number is another thing altogether, so those are never corrected.
const isCorrectable = (term) => term.length >= 4 && !/\d/.test(term);

/** Reads only the types, and the records or the stretch of time, in which every term has been used. */
async function selectMatches(scope, filter, terms) {
  const spans = await Promise.all(terms.map((spellings) => spansOfWords(scope, armsOf(filter), spellings)));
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
  const words = (await wordsLike(scope, arms, term)).filter((word) => !word.includes(term));
  const found = new Fuse(words, {includeScore: true, threshold: 0.4}).search(term, {limit: MAX_SPELLINGS});
  const best = found.filter(({score}) => score === found[0].score).map(({item}) => item);
  return best.length > 0 ? best : [term];
}

/** Rows that hold every word of `filter.query`. When there are none, a word that no record uses is taken as a typo. */
export async function searchRecords(scope, filter) {
  const words = distinct(fold(filter.query).trim().split(/\s+/)).slice(0, MAX_TERMS);
  const typed = filter.terms ?? words.map((word) => [word]);
  const rows = await selectMatches(scope, filter, typed);
  if (rows.length > 0 || filter.terms) {
    return {rows, terms: typed};
  }
  const terms = await Promise.all(words.map((word) => nearestSpellings(scope, armsOf(filter), word)));
  const correction = terms.map(([best]) => best).join(' ');
  return correction === words.join(' ') ? {rows} : {rows: await selectMatches(scope, filter, terms), terms, correction};
}

import Fuse from 'fuse.js';
import benchWords from '../../json/topics.json';
import {translateDefinition} from '../locale/Locale';
import {categoryOf, typesOf} from '../records/definitions/Definitions';
import {clauseIds, clauseTitle, isUnderClause} from '../records/evidence/Clauses';
import {distinct} from '../utilities/Lists';
import {fold} from '../utilities/Text';

// Assessors write "§7.3.7.2 g)" and "Annex A.3". The item letter is not part of the tree.
const NUMBER = /^(?:§|annex|clause)?\s*(\d[\d.]*|a(?:\.[\d.]*)?)\s*(?:\(?[a-z]\))?$/i;

const topicsOf = (id) =>
  typesOf('any')
    .filter((type) => type.clauseRefs.includes(id))
    .flatMap((type) => [
      type.noun,
      ...(categoryOf(type.id).clauseRefs?.includes(id) ? [categoryOf(type.id).title, type.hint] : []),
    ])
    .map(translateDefinition);

// "Non-conformity" and "nonconformity" are one word, and "pre-examination" also holds "examination".
const wordsOf = (text) => fold(`${text} ${text.replace(/-/g, '')}`).split(/[^a-z\d]+/);

// From the best place to find a topic to the weakest: a heading, what labs call it, and its kinds of record.
const PLACES = [clauseTitle, (id) => translateDefinition(benchWords[id] ?? id), (id) => topicsOf(id).join(' ')];

let index;

function readIndex() {
  const entries = PLACES.flatMap((textOf) => clauseIds.map((id) => ({id, words: wordsOf(textOf(id))})));
  const vocabulary = distinct(entries.flatMap(({words}) => words));
  return {entries, vocabulary, spelling: new Fuse(vocabulary, {threshold: 0.2})};
}

const holds = (words, start) => words.some((word) => word.startsWith(start));

function findTopic(query) {
  const {entries, vocabulary, spelling} = (index ??= readIndex());
  const typed = fold(query)
    .replace(/[-()]/g, '')
    .split(/[\s,]+/);
  const starts = typed.map((word) => (holds(vocabulary, word) ? word : (spelling.search(word)[0]?.item ?? word)));
  return distinct(entries.filter(({words}) => starts.every((start) => holds(words, start))).map(({id}) => id));
}

/** The clauses at or under a number, or those of a topic, in which a typo is forgiven. */
export function findClauses(query) {
  const number = NUMBER.exec(query.normalize('NFKC').replace(/,/g, '.').trim())?.[1];
  if (number) {
    return clauseIds.filter((id) => isUnderClause(id, number.toUpperCase().replace(/\.$/, '')));
  }
  return findTopic(query);
}

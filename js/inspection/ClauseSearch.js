import benchWords from '../../json/topics.json';
import {translateDefinition} from '../locale/Locale';
import {categoryOf, typesOf} from '../records/definitions/Definitions';
import {clauseIds, clauseTitle, isUnderClause} from '../records/evidence/Clauses';
import {createTopicSearch} from '../records/search/Topics';
import {distinct} from '../utilities/Lists';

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

// From the best place to find a topic to the weakest: a heading, what labs call it, and its kinds of record.
const PLACES = [clauseTitle, (id) => translateDefinition(benchWords[id] ?? id), (id) => topicsOf(id).join(' ')];

const findTopics = createTopicSearch(() => PLACES.flatMap((textOf) => clauseIds.map((id) => ({id, text: textOf(id)}))));

/** The clauses at or under a number, or those of a topic, in which a typo is forgiven. */
export function findClauses(query) {
  const number = NUMBER.exec(query.normalize('NFKC').replace(/,/g, '.').trim())?.[1];
  if (number) {
    return clauseIds.filter((id) => isUnderClause(id, number.toUpperCase().replace(/\.$/, '')));
  }
  return distinct(findTopics(query).map(({id}) => id));
}

import {wording} from '../locale/Locale';
import {clauseIds, clauseTitle, isUnderClause} from '../records/Clauses';
import {categoryOf, typesOf} from '../records/Definitions';
import {matchesQuery} from '../utilities/Text';

// Assessors write "§7.3.7.2 g)" and "Annex A.3". The item letter is not part of the tree.
const NUMBER = /^(?:§|annex|clause)?\s*(\d[\d.]*|a(?:\.[\d.]*)?)\s*(?:\(?[a-z]\))?$/i;

const topicsOf = (id) =>
  typesOf('any')
    .filter((type) => type.clauseRefs.includes(id))
    .flatMap((type) => [
      type.noun,
      ...(categoryOf(type.id).clauseRefs?.includes(id) ? [categoryOf(type.id).title, type.hint] : []),
    ])
    .map(wording);

/** The clauses at or under a number, or whose heading or kinds of record mention a topic. Headings come first. */
export function findClauses(query) {
  const number = NUMBER.exec(query.normalize('NFKC').replace(/,/g, '.').trim())?.[1];
  if (number) {
    return clauseIds.filter((id) => isUnderClause(id, number.toUpperCase().replace(/\.$/, '')));
  }
  const byHeading = clauseIds.filter((id) => matchesQuery(clauseTitle(id), query));
  const byTopic = clauseIds.filter((id) => !byHeading.includes(id) && matchesQuery(topicsOf(id).join(' '), query));
  return [...byHeading, ...byTopic];
}

import recordWords from '../../../json/recordTopics.json';
import clauseWords from '../../../json/topics.json';
import {translateDefinition} from '../../locale/Locale';
import {distinct} from '../../utilities/Lists';
import {allTypes, categoryOf, typesOf} from '../definitions/Definitions';
import {clauseIds, clauseTitle, isUnderClause} from '../evidence/Clauses';
import {createTopicSearch} from './Topics';

const translated = (...texts) => texts.filter(Boolean).map(translateDefinition);

const wordsOfClauses = ({clauseRefs}) => [
  ...clauseRefs.map(clauseTitle),
  ...translated(
    ...clauseIds.filter((id) => clauseRefs.some((ref) => isUnderClause(ref, id))).map((id) => clauseWords[id]),
  ),
];

// From the best place to find a topic to the weakest. Each takes in those before it.
const PLACES = [
  ({id, noun}) => translated(noun, recordWords[id]),
  ({id, category}) => translated(categoryOf(id).title, recordWords[category]),
  ({hint}) => translated(hint),
  wordsOfClauses,
];
const NAMING_PLACES = 2;

const findTopics = createTopicSearch(() =>
  PLACES.flatMap((_, place) =>
    allTypes.map((type) => ({
      type,
      place,
      text: PLACES.slice(0, place + 1)
        .flatMap((textsOf) => textsOf(type))
        .join(' '),
    })),
  ),
);

/** Those of these types that a query is about, best first. A weak place counts only if no better one has the words. */
export function findTypes(query, among) {
  const found = findTopics(query).filter(({type}) => among.includes(type));
  return distinct(found.filter(({place}) => place < NAMING_PLACES || place === found[0].place).map(({type}) => type));
}

export function findCategories(query) {
  const types = query.trim() ? findTypes(query, typesOf('any')) : typesOf('any');
  return distinct(types.map(({id}) => categoryOf(id)));
}

import {fold, joinParts, matchesQuery} from '../../utilities/Text';

const wordsOf = (text) => fold(text).split(/\s+/).filter(Boolean);

/** The part of a matrix that a search means: some work, some people, or both, as "glucose maya" does. */
export function searchMatrix({staff, rows}, query = '') {
  const words = wordsOf(query);
  const splits = [...words.keys()].flatMap((at) => [
    [words.slice(0, at), words.slice(at)],
    [words.slice(at), words.slice(0, at)],
  ]);
  // "Ana" is a person before she is the start of "Analyser".
  const isName = staff.some(({name}) => words.every((word) => wordsOf(name).includes(word)));
  for (const [ofPeople, ofWork] of isName ? [[words, []]] : splits) {
    const people = staff.filter(({name}) => matchesQuery(name, ofPeople.join(' ')));
    const found = rows.filter(({name, detail}) => matchesQuery(joinParts(name, detail), ofWork.join(' ')));
    if (found.length > 0 && people.length > 0) {
      return {staff: people, rows: found};
    }
  }
  return {staff, rows: []};
}

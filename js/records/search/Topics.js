import Fuse from 'fuse.js';
import {distinct} from '../../utilities/Lists';
import {fold} from '../../utilities/Text';

const ENDING = /(ations?|ions?|ings?|ments?|ies|ed|es|s|e|y)$/;
const SHORTEST_STEM = 4;

// A long word is forgiven two slips, as when two letters change places.
const mostSlipsIn = (word) => (word.length < 7 ? 0.2 : 0.3);

// "Non-conformity" and "nonconformity" are one word, and "pre-examination" also holds "examination".
const wordsOf = (text) => fold(`${text} ${text.replace(/-/g, '')}`).split(/[^a-z\d]+/);

const holds = (words, start) => words.some((word) => word.startsWith(start));

function readIndex(topics) {
  const entries = topics.map((topic) => ({topic, words: wordsOf(topic.text)}));
  const vocabulary = distinct(entries.flatMap(({words}) => words));
  return {entries, vocabulary, spelling: new Fuse(vocabulary, {includeScore: true})};
}

function startMeantBy(word, {vocabulary, spelling}) {
  const stem = word.replace(ENDING, '');
  const known = [word, stem.length < SHORTEST_STEM ? word : stem].find((start) => holds(vocabulary, start));
  return known ?? spelling.search(word).find(({score}) => score <= mostSlipsIn(word))?.item ?? word;
}

/**
 * Gives `find(query)`: those of `listTopics()`, each a `{text}`, in which a word starts with each word typed. Another
 * ending or a typo is forgiven.
 */
export function createTopicSearch(listTopics) {
  let index;
  return (query) => {
    index ??= readIndex(listTopics());
    const typed = fold(query)
      .replace(/[-().]/g, '')
      .split(/[\s,/&]+/);
    const starts = typed.map((word) => startMeantBy(word, index));
    return index.entries.filter(({words}) => starts.every((start) => holds(words, start))).map(({topic}) => topic);
  };
}

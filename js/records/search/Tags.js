import {distinct} from '../../utilities/Lists';
import {readNumber} from '../../utilities/Numbers';
import {fold} from '../../utilities/Text';

// A tag tells one thing from the next: the 5 of "Ward 5", the B of "Fridge B", an accession number, an amount. Search
// text holds it between marks, followed by the word before it: `‹5›ward`. So the same index of words finds it whole, or
// as that phrase.

export const TAG_START = '‹';

const PUNCTUATION_AROUND = /^["'“‘([#]+|["'”’)\].,;:!?]+$/g;

export const wordsIn = (text) => fold(text).match(/\S+/g) ?? [];

function tagIn(word = '') {
  const bare = word.replace(PUNCTUATION_AROUND, '');
  return /\d|^[a-z]$/.test(bare) ? bare : undefined;
}

const labelBefore = (words, index) =>
  index === 0 || tagIn(words[index - 1]) ? '' : words[index - 1].replace(PUNCTUATION_AROUND, '');

const markTag = (tag, label = '') => `${TAG_START}${tag}›${label}`;

/** One value as search text. */
export const withTagsMarked = (text) =>
  wordsIn(text)
    .map((word, index, words) => {
      const tag = tagIn(word);
      const marked = tag && markTag(tag, labelBefore(words, index));
      return tag === word ? marked : [word, marked].join(' ').trim();
    })
    .join(' ');

const isShort = (tag) => /^\d\d?$/.test(tag);

// An amount is stored as 4.5, whether it was typed as 4,5 or as 4.50.
function spellingsOf(tag) {
  const amounts = /[.,\u2212]/.test(tag) ? ['decimal', 'thousands'].map((comma) => readNumber(tag, {comma}).value) : [];
  return distinct([tag, ...amounts.filter(Boolean)]);
}

/**
 * The ways in which a record can hold these words, closest first: with each tag in its `phrase`, with each `whole`, and
 * with tags `inside` longer ones. One or two digits are inside nearly any number, so they stay whole, except as a last
 * resort for a tag that is only `begun`. Each way lists the spellings of each word.
 */
export function waysToHold(words, spellings = words.map((word) => [word])) {
  const way = (spell) =>
    words.map((word, index) =>
      tagIn(word) ? spellingsOf(tagIn(word)).flatMap((tag) => spell(tag, labelBefore(words, index))) : spellings[index],
    );
  return {
    phrase: way(markTag),
    whole: way((tag) => markTag(tag)),
    inside: way((tag) => (isShort(tag) ? markTag(tag) : tag)),
    begun: way((tag, label) => (isShort(tag) && label ? [TAG_START + tag, label + tag, `${label}-${tag}`] : tag)),
  };
}

/** Parts an amount from its unit, and a word from its number: "4.5kg", "ward5". */
export const partedAtNumber = (word) =>
  (/^(-?\d{1,4}(?:[.,]\d+)?)([^\d.,-]\D*)$/.exec(word) ?? /^([a-z]{4,})(\d\d?)$/.exec(word))?.slice(1) ?? word;

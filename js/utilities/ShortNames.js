import {groupBy} from './Lists';

const TITLE = /^(dr|prof|mr|mrs|ms|mx|miss|sr|sister|nurse)$/i;

const start = (word, letters = 1) => {
  const [initial = '', ...rest] = Array.from(word.replace(/['’-]/g, '')).slice(0, letters);
  return initial.toUpperCase() + rest.join('');
};

function partsOf(name) {
  const all = name.match(/[^\s.,()]+/g) ?? [name];
  const words = all.slice(
    Math.max(
      0,
      all.findIndex((word) => !TITLE.test(word)),
    ),
  );
  return {name, first: words[0], last: words.length > 1 ? words.at(-1) : ''};
}

const INITIALS = [
  ({first, last}) => start(first) + start(last),
  ({first, last}) => start(first) + start(last, 2),
  ({first, last}) => start(first, 2) + start(last),
  ({first, last}) => start(first) + start(last, 3),
  ({first, last}) => start(first, 3) + start(last),
  ({first, last}, index) => start(first) + start(last) + (index + 1),
];

const SHORT_NAMES = [({first}) => first, ({first, last}) => `${first} ${start(last)}`.trim(), ({name}) => name];

/** For each person, the first of these forms that nobody else has. */
function shortestOwn(people, forms) {
  const tried = forms.map((form) => people.map(form)).map((texts) => ({texts, alike: groupBy(texts, String)}));
  return people.map(
    (_, at) => (tried.find(({texts, alike}) => alike.get(texts[at]).length === 1) ?? tried.at(-1)).texts[at],
  );
}

/** A Map from each person's id to `{initials, short}`, which leave out titles and tell these people apart. */
export function shortNamesOf(people) {
  const parts = people.map(({name}) => partsOf(name));
  const [initials, short] = [INITIALS, SHORT_NAMES].map((forms) => shortestOwn(parts, forms));
  return new Map(people.map(({id}, at) => [id, {initials: initials[at], short: short[at]}]));
}

import {t} from '../locale/Locale';
import {groupBy} from '../utilities/Lists';
import {nameKey} from './Directories';
import {shortened} from './reader/Grid';
import {reasonAbout} from './reader/Rows';

// A name that stands for nothing, or for several things, is a question. `mapping.matches` holds the answers by the
// question's id: one of the directory's values, or one of these.

export const CREATE = 'create';
export const SKIP = 'skip';
export const LEAVE_BLANK = 'blank';

const LONGEST_NEW_NAME = 100;

// A private name may be a patient's. It is remembered only while it stands for something else.
const PRIVATE = 'private|';

export const isPrivateId = (id) => id.startsWith(PRIVATE);

export const questionIdOf = ({field, name, narrow, isPrivate}) =>
  (isPrivate ? PRIVATE : '') + [field.key, ...Object.values(narrow ?? {}), nameKey(name)].join('|');

export const withAnswer = (mapping, questions, answer) => ({
  ...mapping,
  matches: {...mapping.matches, ...Object.fromEntries(questions.map(({id}) => [id, answer]))},
});

/** The names in a cell that may hold several. A comma parts them only where the whole is not itself a name. */
export const namesIn = (text, directory, narrow) =>
  [/[;|\n]/, /,/]
    .reduce(
      (names, mark) => names.flatMap((name) => (directory.named(name, narrow).length > 0 ? name : name.split(mark))),
      [text],
    )
    .map((name) => name.trim())
    .filter(Boolean);

function questionAbout(mapping, id, {field, name, directory, narrow}, row) {
  const candidates = directory.named(name, narrow);
  const question = {id, field, name, directory, narrow, candidates, rows: new Set()};
  if (candidates.length === 1) {
    return {...question, value: candidates[0].value};
  }
  const canCreate = Boolean(directory.create) && candidates.length === 0 && name.length <= LONGEST_NEW_NAME;
  const values = canCreate ? field.creates?.(row.values) : undefined;
  if (values && !directory.hasAlike?.(name)) {
    return {...question, answer: CREATE, values};
  }
  const given = mapping.matches?.[id];
  const match = given && directory.all(narrow).find(({value}) => value === given);
  const canBeBlank = !(field.required || field.requiredWhen || field.neverBlank || row.name === name);
  const choices = [canCreate && CREATE, canBeBlank && LEAVE_BLANK, SKIP].filter(Boolean);
  const answer = match || choices.includes(given) ? given : undefined;
  return {...question, isAsked: true, choices, answer, match, value: match?.value, values: values ?? narrow};
}

function causeOf({field, name, directory, narrow, candidates}) {
  const short = shortened(name);
  return candidates.length > 0
    ? t('import.problems.ambiguous', {name: short, count: candidates.length})
    : (field.unknown ?? directory.unknown)(short, narrow);
}

/** Settles each name once, for all the rows that hold it. */
export function createNames(mapping) {
  const questions = new Map();

  /**
   * Gives a function from a row that holds a name to its question, whose `value` is known after `create`. A row that
   * must wait for it is rejected.
   */
  function settlerOf(wanted) {
    const id = questionIdOf(wanted);
    return (row) => {
      const question = questions.get(id) ?? questions.set(id, questionAbout(mapping, id, wanted, row)).get(id);
      question.rows.add(row);
      if (question.isAsked && (question.answer ?? SKIP) === SKIP) {
        question.reason ??= reasonAbout(mapping, row, wanted.field, causeOf(question));
        row.reasons.push(question.reason);
        row.isWaiting ||= !question.answer;
      }
      return question;
    };
  }

  return {
    settlerOf,

    /** Makes what is to be created, once for each name, unless all of its rows are rejected. */
    async create(scope, batchId) {
      const isNeeded = ({answer, rows}) => answer === CREATE && [...rows].some(({reasons}) => reasons.length === 0);
      const created = [];
      for (const [directory, wanted] of groupBy([...questions.values()].filter(isNeeded), (one) => one.directory)) {
        const byName = [...groupBy(wanted, ({name}) => nameKey(name)).values()];
        const ids = await directory.create(
          scope,
          byName.map(([first]) => first),
          batchId,
        );
        byName.forEach((alike, index) => alike.forEach((question) => (question.value = ids[index])));
        created.push(...byName.map(([first]) => first));
      }
      return created;
    },

    asked: () => [...questions.values()].filter(({isAsked}) => isAsked),
  };
}

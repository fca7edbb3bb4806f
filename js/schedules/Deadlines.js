import {translateDefinition} from '../locale/Locale';
import {allTypes, typeOf} from '../records/definitions/Definitions';
import {nameOf} from '../records/definitions/Describe';
import {isBlank, stateOf} from '../records/definitions/Values';
import {distinct} from '../utilities/Lists';
import {contextOf, textsOf} from './Tasks';

/*
 * A deadline is a date that one record carries: `{key, title, expiry, renewed, dateOf(record)}`, with no date once met.
 * Each `due` field is one. A feature's `deadlines` add others, or give one of those a `sourceType`, a `morningRank`,
 * the `state` that a record must be in, `clearedBy` (`open` or `edit`), `isAlarm` or `isReviewed`.
 */

// What is `owed` cannot wait for someone to give it a date.
const dueDateOf = ({values, day}, key, {owed}) => values[key] ?? (owed ? day : undefined);

const ofField = ({key, due}) => ({
  key,
  ...due,
  dateOf: (record) =>
    (due.until ?? []).every((closing) => isBlank(record.values[closing])) ? dueDateOf(record, key, due) : undefined,
  // A review is done by moving its date on. Any other date that moves has only been put off.
  isReviewed: (was, date) => key === 'reviewDue' && date > was,
});

function namesOf({record}) {
  const {name, subject = []} = typeOf(record.type);
  const texts = textsOf(record, distinct([...name, ...subject]));
  return texts.some(Boolean) ? texts : [nameOf(record)];
}

const entryFor = (record, way) => (way === 'add' ? {add: record.type, prefill: contextOf(record)} : {[way]: record});

// A second record of one thing in a register would be a duplicate, so that is renewed by changing its date.
const taskOf = (
  {register},
  {title, expiry, renewed, morningRank, isAlarm, clearedBy = renewed && !register ? 'add' : 'edit'},
) => ({
  title: () => translateDefinition(title),
  names: namesOf,
  entry: ([{record}]) => entryFor(record, record.withheld ? 'open' : clearedBy),
  morningRank,
  isAlarm,
  expires: expiry,
  isDeadline: true,
});

/** A Map from each type to its deadlines. */
export function indexDeadlines(ofFeatures) {
  const index = new Map(allTypes.map(({id, fields}) => [id, fields.filter((field) => field.due).map(ofField)]));
  for (const {for: type, ...given} of ofFeatures) {
    const own = index.get(typeOf(type).id);
    const ofItsField = own.find(({key}) => key === given.key);
    index.set(type, [...own.filter((other) => other !== ofItsField), {...ofItsField, ...given}]);
  }
  return new Map(
    [...index].map(([type, own]) => [
      type,
      own.map((deadline) => ({...deadline, task: taskOf(typeOf(type), deadline)})),
    ]),
  );
}

/** The latest of a record's edits, which come newest first, that met the deadline. */
export function meetingEdit(deadline, record, edits) {
  let after = record;
  for (const edit of edits) {
    const undone = Object.entries(edit.diff).map(([key, [old]]) => [key, old]);
    const before = {...after, values: {...after.values, ...Object.fromEntries(undone)}};
    const [was, date] = [before, after].map((version) => deadline.dateOf(version) ?? undefined);
    if (was !== date) {
      return was && (!date || deadline.isReviewed?.(was, date, after, edit.day)) ? edit : undefined;
    }
    after = before;
  }
}

/** The deadline of a record that came to be in a failed `state` without the note, under `key`, that this needs. */
export const owedNote = (deadline) => ({
  ...deadline,
  dateOf: (record) =>
    isBlank(record.values[deadline.key]) && stateOf(record)?.id === deadline.state ? record.day : undefined,
});

import {typeOf} from '../../records/definitions/Definitions';
import {problem, readFields} from '../../records/definitions/FieldReaders';
import {sameTermFrom} from '../../records/Renewals';
import {assess} from '../../records/writing/Assess';
import {onlyDay} from '../../standing/Problems';
import {dayOf} from '../../utilities/Dates';
import {refuseProblems, RuleError} from '../../utilities/Errors';
import {groupBy} from '../../utilities/Lists';
import {listOf} from '../../utilities/Text';
import {isAmong, isWorkOver, readPeople} from '../Authorizations';
import {ASSESSMENT, AUTHORIZATION, grantStanding, latestOfEach, overridesOf} from '../PersonStanding';
import {fieldsFor, STEP_FIELDS, TRAINING} from './ManyFields';

const MOST_AT_ONCE = 5000;
const WORK_KEYS = {test: 'tests', device: 'devices', group: 'groups'};
const FORM_KEYS = {person: 'people', ...WORK_KEYS};

const chosenWork = (values) =>
  Object.entries(WORK_KEYS).flatMap(([key, list]) => (values[list] ?? []).map((id) => ({[key]: id})));

function requireFew(total) {
  if (total > MOST_AT_ONCE) {
    throw new RuleError('people.many.tooMany', {total, most: MOST_AT_ONCE});
  }
}

/** Each person with each piece of work and each activity. */
function newGrants({people, activities = [undefined], ...values}) {
  const works = chosenWork(values);
  requireFew(people.length * works.length * activities.length);
  return people.flatMap((person) =>
    works.flatMap((work) => activities.map((activity) => ({about: {person, ...work}, activity}))),
  );
}

// What was revoked or is overridden needs a decision of its own, and is never renewed with the rest.
const isRenewable = (person, grant, day) =>
  ['in_force', 'lapsed'].includes(grantStanding(person, grant, day)) &&
  !isWorkOver(grant) &&
  overridesOf(person, grant, day).every(({reason}) => reason === 'lapsed');

function renewableOf(person, works, day) {
  const isChosen = ({values}) => works.some((work) => Object.keys(work).every((key) => values[key] === work[key]));
  return latestOfEach(person.grants, day)
    .filter((grant) => (works.length === 0 || isChosen(grant)) && isRenewable(person, grant, day))
    .map((last) => {
      const {activity, test, device, group, scope} = last.values;
      return {about: {person: person.operator.id, test, device, group, scope}, activity, last};
    });
}

/** `{grants, problems}`, where a grant is `{about, activity, last}`. */
async function planGrants(scope, values) {
  if (values.purpose !== 'renew') {
    return {grants: newGrants(values), problems: {}};
  }
  const people = await readPeople(scope, onlyDay(scope.today), isAmong(values.people));
  await scope.records.link(people.flatMap(({grants}) => grants));
  const held = people.map((person) => renewableOf(person, chosenWork(values), scope.today));
  const names = people.filter((_, index) => held[index].length === 0).map(({operator}) => operator.name);
  requireFew(held.flat().length);
  const nothing = {key: 'people.many.nothingToRenew', params: {names: listOf(names)}, acrossFields: true};
  return {grants: held.flat(), problems: names.length > 0 ? {people: nothing} : {}};
}

function problemsAcross(values) {
  const failed = {key: 'people.many.failed', acrossFields: true};
  const authorizes = values.steps?.includes('authorize');
  return {
    ...(values.purpose !== 'renew' &&
      chosenWork(values).length === 0 && {tests: {key: 'people.many.noWork', acrossFields: true}}),
    ...(authorizes && values.outcome === 'not_competent' && {outcome: failed}),
    ...(authorizes && values.trainingOutcome === 'failed' && {trainingOutcome: failed}),
  };
}

/** Adds one step's records, with the form's values for that step. A refusal names the form's own field. */
async function addStep(scope, step, type, values, inputs) {
  const fields = STEP_FIELDS[step];
  const shared = Object.fromEntries(
    fields.flatMap(({key, recordKey}) => (key in values ? [[recordKey, values[key]]] : [])),
  );
  const {occurredAt, note} = values;
  const entries = await assess(
    scope,
    typeOf(type),
    inputs.map((input) => ({...input, ...shared, occurredAt, note})),
  );
  const formKeyOf = (key) => fields.find(({recordKey}) => recordKey === key)?.key ?? FORM_KEYS[key] ?? key;
  const found = entries.flatMap(({problems}) => Object.entries(problems));
  refuseProblems(Object.fromEntries(found.map(([key, one]) => [formKeyOf(key), one])));
  return scope.addAssessed(type, entries, {});
}

/**
 * Takes some of the `steps` train, assess and authorize for several `people`: for the chosen `tests`, `devices` and
 * `groups` or, when the `purpose` is to renew, for what each of them holds. Gives the records, which are ordinary ones.
 */
export async function recordMany(scope, typed) {
  const {values, problems} = readFields(fieldsFor(typed), typed, scope);
  refuseProblems({...problemsAcross(values), ...problems});
  const {grants, problems: unplanned} = await planGrants(scope, values);
  refuseProblems(grants.length > 0 ? unplanned : {people: problem('operatorGone'), ...unplanned});

  const byWork = [...groupBy(grants, ({about}) => JSON.stringify(about)).values()];
  const works = byWork.map(([{about}]) => about);
  const take = (step, type, inputs) => (values.steps.includes(step) ? addStep(scope, step, type, values, inputs) : []);
  const methods = Object.fromEntries((values.methods ?? []).map((key) => [key, true]));
  const day = dayOf(values.occurredAt ?? scope.now);
  const sameTermAs = (last) => last?.values.validUntil && sameTermFrom(day, last.day, last.values.validUntil);

  const training = await take('train', TRAINING, works);
  const assessments = await take(
    'assess',
    ASSESSMENT,
    works.map((work) => ({...work, ...methods})),
  );
  const inputs = byWork.flatMap((alike, index) =>
    alike.map(({about, activity, last}) => ({
      ...about,
      activity,
      basis: assessments[index]?.id,
      validUntil: values.nextDue ?? sameTermAs(last),
    })),
  );
  return [...training, ...assessments, ...(await take('authorize', AUTHORIZATION, inputs))];
}

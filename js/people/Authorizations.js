import {nameOf, textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {inTimeOrder} from '../records/reading/Order';
import {bothSidesOf, isSame} from '../records/writing/Changes';
import {followChanges} from '../schedules/Planning';
import {liveTogether} from '../standing/LiveTogether';
import {readLogs} from '../standing/Logs';
import {LAST_DAY, onlyDay} from '../standing/Problems';
import {distinct, groupBy} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {ASSESSMENT, AUTHORIZATION, grantStanding, isOutlasted, overridesOf} from './PersonStanding';
import {listStaff} from './Staff';
import {idsAround, readTestMenu} from './TestMenu';

/** A Map from each person to their records of the period, and their last before it about each piece of work. */
async function readByPerson(scope, type, ids, {from}) {
  const newest = ids.length > 0 ? await scope.records.latestPerSubject(type, {starts: ids, withoutLinks: true}) : [];
  const changed = newest.filter((record) => !(record.day <= from)).map(({subject}) => subject);
  const logOf = await readLogs(scope, {type}, changed, {from});
  const earlierIds = changed.flatMap((subject) => logOf(subject).slice(0, -1)).map(({id}) => id);
  const earlier = earlierIds.length > 0 ? await scope.records.getMany(earlierIds, {withoutLinks: true}) : [];
  return groupBy([...earlier, ...newest].sort(inTimeOrder), (record) => record.values.person);
}

/** What the rule needs to know of some of the staff, to answer for any day of a period. */
export async function withRecords(scope, staff, period) {
  const ids = staff.map(({operator}) => operator.id);
  const [grants, assessments] = await Promise.all(
    [AUTHORIZATION, ASSESSMENT].map((type) => readByPerson(scope, type, ids, period)),
  );
  const menu = await readTestMenu(scope);
  return staff.map((person, index) => ({
    ...person,
    menu,
    grants: grants.get(ids[index]) ?? [],
    assessments: assessments.get(ids[index]) ?? [],
  }));
}

export const readPeople = async (scope, period, isWanted = () => true) =>
  withRecords(scope, (await listStaff(scope)).filter(isWanted), period);

export const isAmong =
  (ids) =>
  ({operator}) =>
    ids.includes(operator.id);

export const performing = (work) => ({activity: 'perform_test', ...work});

export const workNameOf = (record) =>
  joinParts(...['test', 'device', 'group', 'scope'].map((key) => textOf(record, key)));

async function readHolders(scope, grants, day) {
  const people = await readPeople(scope, onlyDay(day), isAmong(grants.map(({values}) => values.person)));
  return grants.map((grant) => people.find(isAmong([grant.values.person])));
}

function withRemedy(problem) {
  const {person, activity, test, device, group, scope} = problem.record.values;
  return problem.reason === 'left'
    ? problem
    : {...problem, remedy: {add: problem.record.type, prefill: {person, activity, test, device, group, scope}}};
}

/** Those who hold an authorization for work in which they were last found not competent. */
async function unfitInUse(scope) {
  const failed = await scope.records.find({of: ASSESSMENT, state: 'not_competent', withoutLinks: true});
  if (failed.length === 0) {
    return [];
  }
  const holders = distinct(await readHolders(scope, failed, scope.today));
  const problems = holders.flatMap((person) =>
    person.grants
      .filter((grant) => grantStanding(person, grant, scope.today) === 'overridden')
      .flatMap((grant) => overridesOf(person, grant, scope.today)),
  );
  const assessed = new Map(
    problems.filter(({reason}) => reason === 'notCompetent').map((problem) => [problem.record, problem]),
  );
  return (await scope.records.link([...assessed.keys()]))
    .filter((record) => !isWorkOver(record))
    .map((record) => ({
      thing: record,
      about: joinParts(nameOf(record), workNameOf(record)),
      problems: [withRemedy(assessed.get(record))],
    }));
}

export const isWorkOver = ({links: {test, device, group}}) => [test, device, group].filter(Boolean).some(isInactive);

export const authorizationRules = {
  for: AUTHORIZATION,
  unfitInUse,

  async standing(scope, grant, day) {
    const [person] = await readHolders(scope, [grant], day);
    return overridesOf(person, grant, day).map((problem) => withRemedy({...problem, record: problem.record ?? grant}));
  },

  live: liveTogether(async (scope, grants, day) =>
    (await readHolders(scope, grants, day)).map((person, index) => {
      const standing = grantStanding(person, grants[index], day);
      return {standing, current: standing === 'in_force'};
    }),
  ),
};

/** A person's authorizations fall due together, since one need not be renewed when others carry its work on. */
export const authorizationRenewals = {
  subjectOf: ({values}) => values.person,

  async latestOf(scope, ids) {
    return (await readPeople(scope, {}, isAmong(ids))).flatMap((person) =>
      [...groupBy(person.grants, ({subject}) => subject).values()]
        .map((renewals) => ({record: renewals.at(-1), earlier: renewals.at(-2)}))
        .filter(({record}) => !(record.values.validUntil && isOutlasted(person, record, LAST_DAY))),
    );
  },
};

const PLACING_KEYS = ['device', 'otherDevices', 'group', 'withdrawnOn'];

/** Whether others carry an authorization's work on depends on which test runs where. */
export async function replanRenewals(scope, changes) {
  const hasMoved = ({before, after}) => PLACING_KEYS.some((key) => !isSame(before?.values[key], after?.values[key]));
  const moved = bothSidesOf(changes.filter(hasMoved));
  const linkedTo = moved.length > 0 && idsAround(await readTestMenu(scope), moved, LAST_DAY);
  const grants = linkedTo ? await scope.records.find({of: AUTHORIZATION, linkedTo, withoutLinks: true}) : [];
  if (grants.length > 0) {
    await followChanges(
      scope,
      grants.map((after) => ({after})),
    );
  }
}

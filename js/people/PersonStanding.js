import {inTimeOrder, isAfter} from '../records/reading/Order';
import {LAST_DAY} from '../standing/Problems';
import {addDays, earliest} from '../utilities/Dates';
import {ascending, distinct, onceEach} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {wasOnStaff} from './Staff';

/*
 * Whether a person was fit for some work on a day. Work is `{activity, test, device, group, scope}`, by their ids,
 * and a person is what `readPeople` gives.
 */

export const AUTHORIZATION = 'competency.authorization';
export const ASSESSMENT = 'competency.assessment';

/** A record for a device or a group alone covers every test on it, and one for a test alone covers it everywhere. */
function covers({values}, {test, device, group, scope = ''}) {
  const namesPlace = values.device || values.group;
  const isThere = values.device ? values.device === device : values.group === group;
  if (values.test) {
    return values.test === test && (!namesPlace || !(device || group) || isThere);
  }
  return namesPlace ? isThere : !test && !device && !group && sameNameKey(values.scope) === sameNameKey(scope);
}

const holdsOn = ({values}, day) => !(values.revokedOn <= day) && !(values.validUntil < day);

const endOf = ({values}) => values.validUntil ?? LAST_DAY;

const lastDayOf = ({values}) =>
  earliest(values.validUntil, values.revokedOn && addDays(values.revokedOn, -1), LAST_DAY);

const shortestFirst = (one, other) => ascending(lastDayOf(one), lastDayOf(other)) || inTimeOrder(one, other);

/** Of some records, oldest first, the last about each subject that had been made by that day. */
export const latestOfEach = (records, day) =>
  [...new Map(records.filter((record) => record.day <= day).map((record) => [record.subject, record])).values()].sort(
    inTimeOrder,
  );

const grantsFor = ({grants}, work, day) =>
  latestOfEach(
    grants.filter((grant) => grant.values.activity === work.activity && covers(grant, work)),
    day,
  );

/** A revocation for a test overrides whatever covers its device. One for a device overrides an earlier one for its group. */
function revocationOver(authorization, grants, day) {
  const [ofTest, ofDevice] = ['test', 'device'].map((key) => grants.findLast(({values}) => values[key]));
  const isSingledOut = authorization.values.group && ofDevice?.values.revokedOn > authorization.day;
  return [ofTest, isSingledOut && ofDevice].find((grant) => grant && grant.values.revokedOn <= day);
}

function grantProblem(grants, authorization, day) {
  if (authorization) {
    const record = revocationOver(authorization, grants, day);
    return record && {reason: 'revoked', since: record.values.revokedOn, record};
  }
  const record = [...grants].sort(shortestFirst).at(-1);
  const {revokedOn, validUntil} = record?.values ?? {};
  return record && !(revokedOn <= day)
    ? {reason: 'lapsed', since: validUntil, record}
    : {reason: 'notAuthorized', since: revokedOn, record};
}

function standingForOne(person, work, day) {
  const grants = grantsFor(person, work, day);
  // Whether it is revoked later must not decide which one an earlier day shows.
  const authorization = grants
    .filter((grant) => holdsOn(grant, day))
    .sort((a, b) => ascending(endOf(a), endOf(b)))
    .at(-1);
  const assessment = person.assessments.findLast((record) => record.day <= day && covers(record, work));
  const problems = [
    assessment?.values.outcome === 'not_competent' && {
      reason: 'notCompetent',
      since: assessment.day,
      record: assessment,
    },
    grantProblem(grants, authorization, day),
    !wasOnStaff(person, day) && {reason: 'left', record: authorization},
  ];
  return {problems: problems.filter(Boolean), authorization, assessment};
}

const recordsBy = ({grants, assessments}, day) => [...grants, ...assessments].filter((record) => record.day <= day);

function placesNamed(menu, {test, device, group}, day) {
  if (device) {
    const tests = test ? [test] : menu.testsOn(device, day);
    return (tests.length > 0 ? tests : [test]).map((id) => ({test: id, device, group: menu.groupOf(device, day)}));
  }
  if (group) {
    const places = test ? [] : menu.placesIn(group, day);
    return places.some((place) => !place.device) ? places : [{test, group}, ...places];
  }
  return menu.placesOf(test, day).length > 0 ? menu.placesOf(test, day) : [{test}];
}

/**
 * The pieces of work that a record names on a day: each test of a device, and each device of a test. A group's members
 * are all alike, except those that the person's records single out.
 */
function worksOf(person, {values}, day) {
  const singledOut = ({test, group}) =>
    distinct(recordsBy(person, day).map((record) => record.values.device))
      .filter((device) => person.menu.groupOf(device, day) === group)
      .map((device) => ({test, device, group}));
  return placesNamed(person.menu, values, day)
    .flatMap((place) => (place.group && !place.device ? [place, ...singledOut(place)] : place))
    .map((place) => ({...place, activity: values.activity, scope: values.scope}));
}

const withGroup = ({menu}, work, day) => (work.device ? {...work, group: menu.groupOf(work.device, day)} : work);

/** All that there is to do on a device or a group, or anywhere if the work names neither. */
function worksWithin(person, work, day) {
  const {activity, device, group} = withGroup(person, work, day);
  const named = recordsBy(person, day).map(({values}) => values);
  const here = named.filter((values) => (values.device ? values.device === device : group && values.group === group));
  const pieces =
    device || group
      ? distinct([...here.map(({test}) => test), undefined]).map((test) => ({test, device, group}))
      : [...named, {}];
  return pieces.flatMap((values) => worksOf(person, {values}, day)).map((one) => ({...one, activity}));
}

const isFit = ({problems}) => problems.length === 0;

function standingOverAll(person, work, day) {
  const works = work.test || work.scope ? worksOf(person, {values: work}, day) : worksWithin(person, work, day);
  const standings = works.map((one) => standingForOne(person, one, day));
  const isNamed = work.test || work.device || work.group;
  const overridden = isNamed && standings.find((standing) => standing.authorization && !isFit(standing));
  const best = standings
    .filter(isFit)
    .sort((a, b) => ascending(endOf(a.authorization), endOf(b.authorization)))
    .at(-1);
  if (best && !overridden) {
    const fitOn = works.filter((_, index) => isFit(standings[index])).map(({device}) => device);
    return {...best, isPartial: Boolean(isNamed) && works.some(({device}) => !fitOn.includes(device))};
  }
  return (
    overridden ||
    standings.find(({problems}) => problems[0].reason !== 'notAuthorized') ||
    standings.find(({problems}) => problems[0].record) ||
    standings[0]
  );
}

const answers = new WeakMap();

function remembered(person, key, workOut) {
  const known = answers.get(person) ?? answers.set(person, new Map()).get(person);
  return known.get(key) ?? known.set(key, workOut()).get(key);
}

/** The `ids` of all that a person's records name, and their standing for any work that lies `elsewhere`. */
const reachOf = (person, day) =>
  remembered(person, day, () => ({
    ids: new Set(
      recordsBy(person, day)
        .flatMap(({values: {test, device, group}}) => [test, device, group, person.menu.groupOf(device, day)])
        .filter(Boolean),
    ),
    elsewhere: standingForOne({...person, grants: [], assessments: []}, {}, day),
  }));

export const idsReachedBy = (person, day) => reachOf(person, day).ids;

/** The tests, devices and groups of some work. Only someone whose records reach one of them has a standing in it. */
export const idsOfWork = (menu, work, day) =>
  placesNamed(menu, work, day)
    .flatMap(({test, device, group}) => [test, device, group])
    .filter(Boolean);

/**
 * `{problems, authorization, assessment, isPartial}`. Someone is fit for a test, a device, a group or work that names
 * nothing when an authorization for some of it holds. Unless it names nothing, none of them may be overridden by a
 * revocation or an assessment. Fit for only some of a test's or a group's devices, they are `isPartial`.
 */
export function personStanding(person, work, day) {
  const {activity, test, device, group} = work;
  const {ids, elsewhere} = reachOf(person, day);
  const isReached = (place) => ids.has(place.test) || ids.has(place.device) || ids.has(place.group);
  if ((test || device || group) && !placesNamed(person.menu, work, day).some(isReached)) {
    return elsewhere;
  }
  if (!device || ids.has(device)) {
    return standingOverAll(person, work, day);
  }
  // Devices that none of their records names differ only in their group and their tests.
  const key = [day, activity, test, person.menu.likenessOf(device, day)].join();
  return remembered(person, key, () => standingOverAll(person, work, day));
}

/** Gives `(day) => key`. Between days that share a key, nothing changed that decides the person's standing in any work. */
export function standingKeysOf(person) {
  const changeDays = distinct(
    recordsBy(person, LAST_DAY).flatMap(({day, values: {revokedOn, validUntil}}) => [
      day,
      revokedOn,
      validUntil && addDays(validUntil, 1),
    ]),
  );
  return onceEach((day) =>
    [changeDays.filter((changed) => changed <= day).length, person.menu.editionOn(day), wasOnStaff(person, day)].join(),
  );
}

/** Whether others carry on all of an authorization's work after its end, so that it need not be renewed. */
export const isOutlasted = (person, grant, day) =>
  worksOf(person, grant, day).every((work) =>
    grantsFor(person, work, day).some((other) => shortestFirst(grant, other) < 0),
  );

/** What overrides an authorization that would otherwise hold, for some of its work. */
export function overridesOf(person, grant, day) {
  const problems = worksOf(person, grant, day).flatMap((work) => standingForOne(person, work, day).problems);
  return [...new Map(problems.map((problem) => [problem.record, problem])).values()];
}

/** One authorization's own standing: `in_force`, `overridden`, `revoked`, `replaced`, `left` or `lapsed`. */
export function grantStanding(person, grant, day) {
  if (grant.values.revokedOn <= day) {
    return 'revoked';
  }
  if (person.grants.some((other) => other.subject === grant.subject && other.day <= day && isAfter(other, grant))) {
    return 'replaced';
  }
  if (!wasOnStaff(person, day)) {
    return 'left';
  }
  if (!holdsOn(grant, day)) {
    return isOutlasted(person, grant, day) ? 'replaced' : 'lapsed';
  }
  return overridesOf(person, grant, day).length > 0 ? 'overridden' : 'in_force';
}

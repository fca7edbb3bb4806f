import {inTimeOrder, isAfter} from '../records/reading/Order';
import {LAST_DAY} from '../standing/Problems';
import {addDays, earliest} from '../utilities/Dates';
import {ascending} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {wasOnStaff} from './Staff';

/*
 * Whether a person was fit for some work on a day. Work is `{activity, test, device, scope}`, by their ids, and a
 * person is what `readPeople` gives.
 */

export const AUTHORIZATION = 'competency.authorization';
export const ASSESSMENT = 'competency.assessment';

/** An authorization or an assessment for a device alone covers every test on it. */
function covers({values}, {test, device, scope = ''}) {
  if (values.test) {
    return values.test === test && (!values.device || !device || values.device === device);
  }
  return values.device
    ? values.device === device
    : !test && !device && sameNameKey(values.scope) === sameNameKey(scope);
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

function grantProblem(grants, authorization, day) {
  if (authorization) {
    const ofTest = grants.findLast(({values}) => values.test);
    return ofTest?.values.revokedOn <= day && {reason: 'revoked', since: ofTest.values.revokedOn, record: ofTest};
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

/** The pieces of work that an authorization or an assessment names on a day: for a device alone, each of its tests. */
function worksOf({menu}, {values: {activity, test, device, scope}}, day) {
  const tests = test ? [test] : menu.testsOn(device, day);
  return tests.length > 0
    ? tests.map((id) => ({activity, test: id, device: device ?? menu.deviceOf(id, day)}))
    : [{activity, device, scope}];
}

function worksWithin(person, {activity, device}, day) {
  const own = [...person.grants, ...person.assessments].filter(
    (record) => record.day <= day && (!device || record.values.device === device),
  );
  const named = [...own, ...(device ? [{values: {device}}] : [])].flatMap((record) => worksOf(person, record, day));
  return [...named, {device}].map((work) => ({...work, activity}));
}

const isFit = ({problems}) => problems.length === 0;

/**
 * `{problems, authorization, assessment}`. Someone is fit for a device, or for work that names nothing, when an
 * authorization for some of it holds. On a device, none of them may be overridden by a revocation or an assessment.
 */
export function personStanding(person, work, day) {
  if (work.test || work.scope) {
    return standingForOne(person, {...work, device: work.device ?? person.menu.deviceOf(work.test, day)}, day);
  }
  const standings = worksWithin(person, work, day).map((one) => standingForOne(person, one, day));
  return (
    (work.device && standings.find((standing) => standing.authorization && !isFit(standing))) ||
    standings
      .filter(isFit)
      .sort((a, b) => ascending(endOf(a.authorization), endOf(b.authorization)))
      .at(-1) ||
    standings.find(({problems}) => problems[0].reason !== 'notAuthorized') ||
    standings.find(({problems}) => problems[0].record) ||
    standings[0]
  );
}

/** Whether others carry on all of an authorization's work after its end, so that it need not be renewed. */
export const isOutlasted = (person, grant, day) =>
  worksOf(person, grant, day).every((work) =>
    grantsFor(person, work, day).some((other) => shortestFirst(grant, other) < 0),
  );

/** What overrides an authorization that would otherwise hold, for some of its work. */
export function overridesOf(person, grant, day) {
  const works = [...worksOf(person, grant, day), ...(grant.values.test ? [] : [grant.values])];
  const problems = works.flatMap((work) => standingForOne(person, work, day).problems);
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

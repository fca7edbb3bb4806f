import {isOnStaffOn} from './Staff';
import {mayPerform, standingOn} from './Standing';

export const AUTHORIZATION = 'competency.authorization';

const grantedBy = ({records}, {subject}, day) =>
  records.latest({of: AUTHORIZATION, subject, period: {to: day}, bare: true});

const valuesOf = (standing) => ({standing, current: standing === 'in_force'});

/** The values of an authorization that depend on today. */
export async function standingToday(scope, record) {
  const isReplaced = (await grantedBy(scope, record))?.id !== record.id;
  const isOnStaff = await isOnStaffOn(scope, record.links.person, scope.today);
  return valuesOf(standingOn(record, scope.today, {isReplaced, isOnStaff}));
}

/** The latest authorization granted by that day for each person and piece of work, with its standing then. */
export async function latestAuthorizations(scope, day, isWanted = () => true) {
  const newest = await scope.records.link(await scope.records.latestPerSubject(AUTHORIZATION, {bare: true}));
  const onStaff = {};
  const granted = [];
  for (const latest of newest.filter(isWanted)) {
    const record = latest.day <= day ? latest : await grantedBy(scope, latest, day);
    if (record) {
      const {person} = latest.links;
      onStaff[person.id] ??= await isOnStaffOn(scope, person, day);
      Object.assign(record.values, valuesOf(standingOn(record, day, {isOnStaff: onStaff[person.id]})));
      granted.push(record);
    }
  }
  return scope.records.link(granted);
}

/**
 * The authorizations that were in force on a day, whatever has happened since.
 * `person` is an operator's id. Given the id of a `test` or a `device`, only those to perform tests with it.
 */
export async function authorizationsOn(scope, day, {person, test, device} = {}) {
  const workId = test ?? device;
  const work = workId && (await scope.records.get(workId, {bare: true}));
  const isWanted = (record) =>
    (!person || record.values.person === person) && (!workId || (work && mayPerform(record, work)));
  return (await latestAuthorizations(scope, day, isWanted)).filter((record) => record.values.current);
}

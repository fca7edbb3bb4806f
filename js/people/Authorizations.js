import {selectOperators} from '../records/operators/OperatorQueries';
import {onStaffOn} from './Staff';
import {mayPerform, standingOn} from './Standing';

export const AUTHORIZATION = 'competency.authorization';

const grantedBy = ({records}, {subject}, day) =>
  records.latest({of: AUTHORIZATION, subject, period: {to: day}, withoutLinks: true});

const valuesOf = (standing) => ({standing, current: standing === 'in_force'});

/** The values of an authorization that depend on today. */
export async function standingToday(scope, record) {
  const isReplaced = (await grantedBy(scope, record))?.id !== record.id;
  const isOnStaff = (await onStaffOn(scope, [record.links.person], scope.today)).length > 0;
  return valuesOf(standingOn(record, scope.today, {isReplaced, isOnStaff}));
}

/**
 * The latest authorization granted by that day for each person and piece of work, with its standing then.
 * `staffOnly` skips those of people who had left, which pile up over the years.
 */
export async function latestAuthorizations(scope, day, {isWanted = () => true, staffOnly} = {}) {
  const staffIds = (await onStaffOn(scope, await selectOperators(scope), day)).map(({id}) => id);
  const newest = await scope.records.latestPerSubject(AUTHORIZATION, {
    withoutLinks: true,
    ...(staffOnly && {starts: staffIds}),
  });
  const granted = [];
  for (const latest of (await scope.records.link(newest)).filter(isWanted)) {
    const record = latest.day <= day ? latest : await grantedBy(scope, latest, day);
    if (record) {
      const isOnStaff = staffIds.includes(record.values.person);
      Object.assign(record.values, valuesOf(standingOn(record, day, {isOnStaff})));
      granted.push(record);
    }
  }
  return scope.records.link(granted);
}

/** The authorizations in force on a day, whatever has happened since. Given a test or a device, those to perform it. */
export async function authorizationsOn(scope, day, testOrDevice) {
  const isWanted = (record) => !testOrDevice || mayPerform(record, testOrDevice);
  const granted = await latestAuthorizations(scope, day, {isWanted, staffOnly: true});
  return granted.filter((record) => record.values.current);
}

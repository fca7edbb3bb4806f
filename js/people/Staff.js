import {isInactive} from '../records/definitions/Values';
import {wasActiveOn} from '../records/history/EffectiveDated';
import {selectOperators} from '../records/operators/OperatorQueries';
import {groupBy} from '../utilities/Lists';

// Someone who returns gets a second profile, so the first still tells of the time between.
function hadLeftBy(profiles, day) {
  const hasBegun = (profile) => (profile.values.startedOn ?? profile.day) <= day;
  return (profiles.find(hasBegun) ?? profiles.at(-1))?.values.leftOn < day;
}

/** Those of these operators who were active on that day and had not left. The leaving day is their last. */
export async function onStaffOn(scope, operators, day) {
  const ids = operators.map(({id}) => id);
  const profiles = await scope.records.find({of: 'personnel.profile', subject: ids, withoutLinks: true});
  const profilesOf = groupBy(profiles, (profile) => profile.subject);
  return operators.filter(
    (operator) =>
      !hadLeftBy(profilesOf.get(operator.id) ?? [], day) &&
      (day < scope.today ? wasActiveOn(operator, day) : operator.active),
  );
}

/** `[{operator, profile, isOnStaff}]` for every operator, by name. */
export async function listStaff(scope) {
  const profiles = await scope.records.latestPerSubject('personnel.profile', {withoutLinks: true});
  const operators = await selectOperators(scope);
  const staff = await onStaffOn(scope, operators, scope.today);
  return operators.map((operator) => ({
    operator,
    profile: profiles.find(({subject}) => subject === operator.id),
    isOnStaff: staff.includes(operator),
  }));
}

export async function hasLeft({records}, {id}) {
  const profile = await records.latest({of: 'personnel.profile', subject: id, withoutLinks: true});
  return Boolean(profile && isInactive(profile));
}

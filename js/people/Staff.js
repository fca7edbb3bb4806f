import {isInactive} from '../records/definitions/Values';
import {wasActiveOn} from '../records/history/EffectiveDated';
import {readOnce} from '../records/reading/ReadOnce';
import {groupBy} from '../utilities/Lists';

// Someone who returns gets a second profile, so the first still tells of the time between.
function hadLeftBy(profiles, day) {
  const hasBegun = (profile) => (profile.values.startedOn ?? profile.day) <= day;
  return (profiles.find(hasBegun) ?? profiles.at(-1))?.values.leftOn < day;
}

/** Whether someone was active on that day and had not left. The leaving day is their last. */
export const wasOnStaff = ({operator, profiles, today}, day) =>
  !hadLeftBy(profiles, day) && (day < today ? wasActiveOn(operator, day) : operator.active);

/** `[{operator, profile, profiles, isOnStaff}]` for every operator, by name, or for the given one. */
export async function listStaff(scope, operatorId) {
  const profilesOf = groupBy(
    await scope.records.find({of: 'personnel.profile', subject: operatorId, withoutLinks: true}),
    (profile) => profile.subject,
  );
  const operators = scope.operators.filter(({id}) => id === (operatorId ?? id));
  return operators.map((operator) => {
    const person = {operator, profiles: profilesOf.get(operator.id) ?? [], today: scope.today};
    return {...person, profile: person.profiles[0], isOnStaff: wasOnStaff(person, scope.today)};
  });
}

const latestProfileOf = readOnce(({records}, subject) =>
  records.latest({of: 'personnel.profile', subject, withoutLinks: true}),
);

export async function hasLeft(scope, operator) {
  const profile = await latestProfileOf(scope, operator.id);
  return Boolean(profile && isInactive(profile));
}

import {selectAudit} from '../records/AuditQueries';
import {selectOperators} from '../records/OperatorQueries';
import {dayOf} from '../utilities/Dates';

// Someone deactivated or reactivated on a past day was active for part of it.
async function wasActiveOn(scope, operator, day) {
  const changes = day < scope.today ? await selectAudit(scope, {entityId: operator.id}) : [];
  const next = changes.filter(({action, diff, at}) => action === 'update' && diff.active && dayOf(at) >= day).pop();
  return next ? dayOf(next.at) === day || next.diff.active[0] : operator.active;
}

// Someone who returns gets a second profile, so the first still tells of the time between.
function hadLeftBy(profiles, day) {
  const hasBegun = (profile) => (profile.values.startedOn ?? profile.day) <= day;
  return (profiles.find(hasBegun) ?? profiles.at(-1))?.values.leftOn < day;
}

/** Whether an operator was active on that day and had not left. The leaving day is their last. */
export async function isOnStaffOn(scope, operator, day) {
  const profiles = await scope.records.find({of: 'personnel.profile', subject: operator.id, bare: true});
  return !hadLeftBy(profiles, day) && Boolean(await wasActiveOn(scope, operator, day));
}

/** `[{operator, profile, isOnStaff}]` for every operator, by name. */
export async function listStaff(scope) {
  const profiles = await scope.records.latestPerSubject('personnel.profile', {bare: true});
  const staff = [];
  for (const operator of await selectOperators(scope)) {
    const profile = profiles.find(({subject}) => subject === operator.id);
    staff.push({operator, profile, isOnStaff: await isOnStaffOn(scope, operator, scope.today)});
  }
  return staff;
}

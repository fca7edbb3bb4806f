import {bothSidesOf} from '../records/writing/Changes';
import {RuleError} from '../utilities/Errors';
import {distinct} from '../utilities/Lists';
import {FAULT, RETIREMENT, RETURN, statusAfter, statusEvent, wasStillToCome} from './Status';

/** A return to service resolves the fault that it names, and every fault that was keeping the device out of service. */
const resolves = (event, fault) =>
  event.type === RETURN &&
  !wasStillToCome(event, fault) &&
  (event.values.fault === fault.id || fault.values.takenOutOfService);

// A time that someone typed on the fault stays. One that came from a return follows that return.
async function resolveFaults(scope, deviceId, formerReturnTimes) {
  const events = await scope.records.find({
    of: [FAULT, RETURN],
    subject: deviceId,
    oldestFirst: true,
    withoutLinks: true,
  });
  for (const [index, event] of events.entries()) {
    const {resolvedAt} = event.values;
    if (event.type === FAULT && (!resolvedAt || formerReturnTimes.includes(resolvedAt))) {
      const resolving = events.slice(index).find((later) => resolves(later, event));
      await scope.amend(event.id, {resolvedAt: resolving?.occurredAt});
    }
  }
}

async function followEvents(scope, changes) {
  const events = bothSidesOf(changes);
  const formerReturnTimes = changes.map(({before}) => before?.type === RETURN && before.occurredAt);
  for (const deviceId of distinct(events.map((event) => event.values.device))) {
    if (await scope.records.get(deviceId, {withoutLinks: true})) {
      const event = await statusEvent(scope, deviceId);
      await scope.amend(deviceId, {status: statusAfter(event), statusSince: event?.occurredAt});
      await resolveFaults(scope, deviceId, formerReturnTimes);
    }
  }
}

const checkReturn = (scope, {occurredAt, links}) =>
  occurredAt < links.fault?.occurredAt ? {occurredAt: {key: 'equipment.problems.beforeFault'}} : {};

function refuseUndoing() {
  throw new RuleError('equipment.problems.retirementIsFinal');
}

function keepRetired(scope, record, previous) {
  if (previous && record.values.device !== previous.values.device) {
    refuseUndoing();
  }
}

/** Records of `dependentType` must share this record's device, so it cannot move once one of them names it. */
const staysWithDevice = (dependentType) => async (scope, record, previous) => {
  const hasMoved = previous && record.values.device !== previous.values.device;
  const dependent =
    hasMoved && (await scope.records.latest({of: dependentType, linkedTo: record.id, withoutLinks: true}));
  return dependent ? {device: {key: 'equipment.problems.namedElsewhere'}} : {};
};

export const eventRules = [
  {for: [FAULT, RETURN, RETIREMENT], afterWrite: followEvents},
  {for: RETURN, check: checkReturn},
  {for: RETIREMENT, check: keepRetired, guardRemove: refuseUndoing},
  {for: FAULT, check: staysWithDevice(RETURN)},
  {for: 'maintenance.plan', check: staysWithDevice('maintenance.performed')},
];

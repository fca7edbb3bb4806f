import {linkedRecords} from '../records/reading/LinkQueries';
import {isAfter} from '../records/reading/Order';
import {readOnce} from '../records/reading/ReadOnce';
import {covers} from '../schedules/Calendar';
import {FAULT, RETIREMENT, RETURN} from './Status';

export const EVENT_TYPES = [FAULT, RETURN, RETIREMENT];

// A device's rule and that of its controls both ask.
const eventsOfList = readOnce((scope, ids) => linkedRecords(scope, EVENT_TYPES, ids.split(','), 'device'));

/** Gives `eventsOf(deviceId)` for these devices: their faults, returns to service and retirement, oldest first. */
export async function readEvents(scope, deviceIds) {
  const events = deviceIds.length > 0 ? await eventsOfList(scope, deviceIds.join()) : new Map();
  return (deviceId) => events.get(deviceId) ?? [];
}

/** The first return to service by that day that asked for something, such as `needsQc`, since that was `last` done. */
export const unmetRequest = (events, need, last, day) =>
  events.find((event) => event.values[need] && event.day <= day && (!last || isAfter(event, last)));

/** The pauses during which a device could not be used: `{from, resumesOn, cause}`. */
export function outagesOf(events) {
  const outages = [];
  for (const event of events) {
    const open = outages.find((outage) => !outage.resumesOn && outage.cause.type === FAULT);
    if (open && event.type === RETURN) {
      open.resumesOn = event.day;
    } else if (event.type === RETIREMENT || (!open && event.values.takenOutOfService)) {
      outages.push({from: event.day, cause: event});
    }
  }
  return outages;
}

/** The fault or the retirement that kept a device out of use at the end of a day. */
export const stoppedBy = (events, day) => outagesOf(events).findLast((outage) => covers(outage, day))?.cause;

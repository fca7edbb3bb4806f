import {linkedRecords} from '../records/reading/LinkQueries';
import {isAfter} from '../records/reading/Order';

export const EVENT_TYPES = ['fault', 'return_to_service', 'retirement'].map((kind) => `equipment_event.${kind}`);

/** Gives `eventsOf(deviceId)` for these devices: their faults, returns to service and retirement, oldest first. */
export async function readEvents(scope, deviceIds) {
  const events = await linkedRecords(scope, EVENT_TYPES, deviceIds.filter(Boolean), 'device');
  return (deviceId) => events.get(deviceId) ?? [];
}

/** The first return to service that asked for something, such as `needsQc`, since that was `last` done. */
export const unmetRequest = (events, need, last) =>
  events.find((event) => event.values[need] && (!last || isAfter(event, last)));

/** A device's events, oldest first, as the pauses during which it could not be used. */
export function pausesOfDevice(events) {
  const pauses = [];
  for (const {kind, day, values} of events) {
    const open = pauses.find((pause) => !pause.resumesOn);
    if (open && kind === 'return_to_service') {
      open.resumesOn = day;
    } else if (!open && (kind === 'retirement' || values.takenOutOfService)) {
      pauses.push({from: day, decidedOn: day});
    }
  }
  return pauses;
}

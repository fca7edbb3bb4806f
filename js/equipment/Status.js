export const FAULT = 'equipment_event.fault';
export const RETURN = 'equipment_event.return_to_service';
export const RETIREMENT = 'equipment_event.retirement';

const STATUS_AFTER = {[FAULT]: 'out_of_service', [RETURN]: 'in_use', [RETIREMENT]: 'retired'};
const STOPS_AND_RETURNS = [{type: FAULT, where: {takenOutOfService: true}}, {type: RETURN}];

export const statusAfter = (event) => STATUS_AFTER[event?.type] ?? 'in_use';

/** A return that a wrong clock dated in the future says nothing of a fault that was entered meanwhile. */
export const wasStillToCome = (event, fault) => fault.seq > event.seq && fault.createdAt < event.occurredAt;

/** The event that gave a device the status it had at an instant or, with no instant, has now. There may be none. */
export async function statusEvent({records, today}, deviceId, instant) {
  const filter = {subject: deviceId, before: instant && {occurredAt: instant}, withoutLinks: true};
  const latestIn = (period) => records.latest({...filter, arms: STOPS_AND_RETURNS, period});
  const last = (await records.latest({...filter, of: RETIREMENT})) ?? (await latestIn({}));
  const present = last?.type === RETURN && last.day > today && (await latestIn({to: today}));
  return present && wasStillToCome(last, present) ? present : last;
}

/** Whether a device was `in_use`, `out_of_service` or `retired` at an instant. */
export async function statusAt(scope, device, instant) {
  const {status, statusSince} = device.values;
  return statusSince && instant < statusSince ? statusAfter(await statusEvent(scope, device.id, instant)) : status;
}

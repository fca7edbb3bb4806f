import {optionLabel} from '../records/definitions/Describe';
import {valuesOn} from '../records/history/EffectiveDated';
import {addDays, hourOf, latest, NOON} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';

export const USUAL_HOURS = {morning: 8.5, midday: 12.5, afternoon: 15.5, evening: 20, night: 24};
const LAST_HOURS = {morning: 12, midday: 14, afternoon: 18};

// Night lies at both ends of a day.
const hoursApart = (slot, hour) => Math.min(Math.abs(USUAL_HOURS[slot] - hour), slot === 'night' ? hour : Infinity);

/** Which of a limit's times to read is nearest to an instant. Undefined for a limit that is read once a day. */
export function slotAt(slots, instant) {
  const hour = hourOf(instant);
  return slots?.reduce((nearest, slot) => (hoursApart(slot, hour) <= hoursApart(nearest, hour) ? slot : nearest));
}

/** Whether a later one of a limit's times has taken over from this one, on the day of an instant. */
export function hasPassed(slot, slots, instant) {
  const hour = hourOf(instant);
  return hour > USUAL_HOURS[slot] && slotAt(slots, instant) !== slot;
}

/** The hour of the next morning at which a limit's night gives way to its first time to read. */
export const nightEndOf = (slots) => Math.min(...slots.map((slot) => USUAL_HOURS[slot])) / 2;

/** The day that a reading counts for. A night belongs to the day on whose evening it began. */
export const countedDayOf = ({day, occurredAt, values}) =>
  values.slot === 'night' && hourOf(occurredAt) < NOON ? addDays(day, -1) : day;

/** A limit that is read once a day has one slot, with no name. */
export const slotsOf = ({slots}) => (slots?.length > 0 ? slots : ['']);

/** The day since which a limit has had this slot without a break. */
export function slotSince(limit, slot) {
  const {periods} = limit.values;
  const lastWithout = periods.findLastIndex((period) => !slotsOf(period).includes(slot));
  return latest(limit.day, lastWithout >= 0 && periods[lastWithout + 1].from);
}

const isOver = (slot, slots, instant) => hourOf(instant) >= LAST_HOURS[slot] || hasPassed(slot, slots, instant);

/** Whether a slot's time had already passed on that day when the limit, or the slot, was added. */
export const cameTooLate = (limit, slot, day) =>
  Boolean(limit.values.lateSlots?.includes(`${day} ${slot}`)) ||
  (day === limit.day && isOver(slot, valuesOn(limit, day).slots, limit.occurredAt));

/** A limit's `lateSlots`, with any that this edit adds from today although their time has passed. */
export function lateSlotsAfter({now, today}, limit, previous) {
  const yesterdays = limit.day < today ? slotsOf(valuesOn(limit, addDays(today, -1))) : [];
  const known = [...slotsOf(previous.values), ...yesterdays];
  const late = slotsOf(limit.values).filter((slot) => !known.includes(slot) && isOver(slot, limit.values.slots, now));
  return distinct([...(previous.values.lateSlots ?? []), ...late.map((slot) => `${today} ${slot}`)]);
}

export const slotNameOf = ({part}) => (part ? optionLabel({}, part) : '');

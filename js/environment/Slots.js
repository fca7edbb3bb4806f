import {optionLabel} from '../records/definitions/Describe';
import {latest} from '../utilities/Dates';

export const USUAL_HOURS = {morning: 8.5, midday: 12.5, afternoon: 15.5, evening: 20, night: 24};

/** The local time of day, in hours. */
export function hourOf(instant) {
  const time = new Date(instant);
  return time.getHours() + time.getMinutes() / 60;
}

// Night lies at both ends of a day.
const hoursApart = (slot, hour) => Math.min(Math.abs(USUAL_HOURS[slot] - hour), slot === 'night' ? hour : Infinity);

/** Which of a limit's times to read is nearest to an instant. Undefined for a limit that is read once a day. */
export function slotAt(slots, instant) {
  const hour = hourOf(instant);
  return slots?.reduce((nearest, slot) => (hoursApart(slot, hour) <= hoursApart(nearest, hour) ? slot : nearest));
}

/** A limit that is read once a day has one slot, with no name. */
export const slotsOf = ({slots}) => (slots?.length > 0 ? slots : ['']);

/** The day since which a limit has had this slot without a break. */
export function slotSince(limit, slot) {
  const {periods} = limit.values;
  const lastWithout = periods.findLastIndex((period) => !slotsOf(period).includes(slot));
  return latest(limit.day, lastWithout >= 0 && periods[lastWithout + 1].from);
}

export const slotNameOf = ({part}) => (part ? optionLabel({}, part) : '');

import {periodOn, valueOn} from '../../records/history/EffectiveDated';
import {addDays, addMonths, latest} from '../../utilities/Dates';

const AFTER_ONE = {
  daily: (day) => addDays(day, 1),
  weekly: (day) => addDays(day, 7),
  monthly: (day) => addMonths(day, 1),
  quarterly: (day) => addMonths(day, 3),
  half_yearly: (day) => addMonths(day, 6),
  yearly: (day) => addMonths(day, 12),
};

/** When a maintenance plan of this frequency next falls due. */
export const afterFrequency = (lastDay, frequency) => AFTER_ONE[frequency](lastDay);

function daySet(device, key, day) {
  const periods = device.values.periods ?? [];
  const lastWithout = periods.findLastIndex((period) => period.from <= day && !period[key]);
  return lastWithout < 0 ? device.createdDay : periods[lastWithout + 1].from;
}

// A later date typed over an earlier one leaves the days before it their own starting point.
function typedBy({values}, key, day) {
  const periods = values.periods ?? [];
  const since = periods.slice(periods.indexOf(periodOn(periods, day)));
  return latest(...[...since, values].map((period) => period[key] <= day && period[key]));
}

/**
 * `{lastDay, next}` for one of a device's own intervals, counted from the later of the date `typed` under that key and
 * the work last `done`. With nothing to count from, it falls due on the day it was set.
 */
export function byInterval(device, {key, typed, done}, day) {
  const lastDay = latest(typedBy(device, typed, day), done?.day);
  const days = valueOn(device, key, day);
  if (!days) {
    return {lastDay};
  }
  return {lastDay, next: lastDay ? addDays(lastDay, Number(days)) : daySet(device, key, day)};
}

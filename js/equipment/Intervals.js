import {addDays, addMonths} from '../utilities/Dates';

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

/** When something with an interval of so many days, if it has one, next falls due. */
export const afterInterval = (lastDay, days) => days && addDays(lastDay, Number(days));

import {valueOn} from '../records/history/EffectiveDated';
import {addDays, weekdayOf} from '../utilities/Dates';

// On which days an entry is expected. A pause is `{from, resumesOn, decidedOn}`, and has no end while `resumesOn` is blank.
// Its `addedLate` are the stretches of it that had gone by when they were entered, each with its own `decidedOn`.

const DAYS_IN_WEEK = 7;

export const covers = ({from, resumesOn}, day) => from <= day && !(resumesOn <= day);

// Pausing from now on also puts off what is already overdue. A pause planned ahead, or entered later, excuses only its own days.
const putsOff = (pause, dueDate) => covers(pause, dueDate) || (dueDate < pause.from && covers(pause, pause.decidedOn));

const isClosedOn = (source, day) => Boolean(valueOn(source, 'closedDays', day)?.includes(weekdayOf(day)));

// A day that was missed stays missed, so a pause stops short of a stretch that was added to it afterwards.
function asKnownOn(pause, day) {
  const late = pause.addedLate?.find((stretch) => covers(stretch, day));
  return late ? {...pause, resumesOn: late.from} : pause;
}

/** The pauses that had begun by a day, as they stood then. What came later changes nothing about it. */
export const begunBy = (pauses, day) =>
  pauses.filter((pause) => pause.from <= day).map((pause) => asKnownOn(pause, day));

/** The first day from `day` on that is neither paused nor closed for a limit, series or plan. Undefined if there is none. */
export function firstOpenDay(day, pauses, source) {
  if (!day) {
    return undefined;
  }
  let open = day;
  while (source && isClosedOn(source, open)) {
    if (source.values.closedDays?.length === DAYS_IN_WEEK && !(open < source.values.periods?.at(-1).from)) {
      return undefined;
    }
    open = addDays(open, 1);
  }
  const pause = pauses.find((one) => putsOff(one, open));
  return pause ? firstOpenDay(pause.resumesOn, pauses, source) : open;
}

export const isClosedOrPaused = (source, pauses, day) =>
  isClosedOn(source, day) || pauses.some((pause) => covers(asKnownOn(pause, day), day));

/** Whether a limit or series was in use, open and not paused on a day. */
export const isWorkingDay = (source, pauses, day) =>
  covers({from: source.day, resumesOn: source.values.endedOn}, day) && !isClosedOrPaused(source, pauses, day);

/** Work is missed on each open day that ends with it still due. */
export const isOwed = ({dueOn, waits}, source, day) => dueOn <= day && firstOpenDay(day, waits, source) === day;

import {addDays, dayOf, hourOf, weekdayOf} from '../utilities/Dates';
import {covers} from './Calendar';

// A row's `dueDate` is the first day on which its work was owed. Daily work is owed again on every open day after that,
// which the row's `daily` describes: `{closedDays, pauses, endsAt}`. A night's work `endsAt` that hour of the next morning.

/** How rows of the schedule stand at an instant. */
export function scheduleAt(instant) {
  const [today, hour] = [dayOf(instant), hourOf(instant)];
  const yesterday = addDays(today, -1);
  const weekdays = {[today]: weekdayOf(today), [yesterday]: weekdayOf(yesterday)};

  const isOpen = ({closedDays, pauses}, day) =>
    !closedDays?.includes(weekdays[day]) && !pauses.some((pause) => covers(pause, day));
  const fallsOn = ({dueDate, daily}, day) => dueDate === day || (daily && dueDate < day && isOpen(daily, day));
  const workingDay = ({daily}) => (hour < daily?.endsAt ? yesterday : today);

  return {
    isOverdue: (row) => row.dueDate < workingDay(row),

    /** The day for which the row's work can be done now, if it is owed now. */
    dueDay: (row) => [workingDay(row), today].find((day) => fallsOn(row, day)),

    // Something done this morning can be due again, as QC is after a repair.
    isDone: (row) => row.doneOn === workingDay(row) && !(row.dueDate <= row.doneOn),
  };
}

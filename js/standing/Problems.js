import {formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';

/*
 * A thing's standing on a day is the list of its problems at the end of that day. With none, it was fit for use.
 * A problem is `{reason, since, record}`: the key of its words, the day it began and the record behind it. It may have:
 *   name      the plan, control or work that it is about
 *   remedy    the entry that mends it, as a task's `entry` gives one
 *   excused   nothing had been missed or misused yet, so it is no finding and no alarm
 */

/** Later than any record. A rule asked about this day says what follows from all that is recorded. */
export const LAST_DAY = '2200-01-01';

export const onlyDay = (day) => ({from: day, to: day});

export const unexcused = (problems) => problems.filter((problem) => !problem.excused);

/** Each problem that stood on any of these days, with those `days`. */
export function unfitSpans(problemsOn, days) {
  const spans = new Map();
  for (const day of days) {
    for (const problem of problemsOn(day)) {
      const key = [problem.reason, problem.since, problem.record?.id].join();
      spans
        .set(key, spans.get(key) ?? {...problem, days: []})
        .get(key)
        .days.push(day);
    }
  }
  return [...spans.values()];
}

export const problemTitle = ({reason, name}) => t(`standing.${reason}.title`, {name});

export const problemDate = ({reason, since}) => since && t(`standing.${reason}.date`, {day: formatDay(since)});

export const problemChip = ({reason}) => ({tone: 'problem', label: t(`standing.${reason}.chip`)});

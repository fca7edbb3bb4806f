import {addDays, earliest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {inOrderOfTheDay, isDone} from './Groups';

async function standingFailures({records, today}, items) {
  const failedStates = new Map(
    items.filter(({task}) => task.failedState).map(({type, task}) => [type, task.failedState]),
  );
  const period = {from: earliest(today, ...distinct(items.filter(isDone).map((item) => item.doneOn))), to: today};
  const standing = [];
  for (const [of, state] of failedStates) {
    const failed = await records.find({of, state, period, withoutLinks: true});
    for (const subject of distinct(failed.map((entry) => entry.subject))) {
      const last = await records.latest({of, subject, withoutLinks: true});
      standing.push(...failed.filter(({id}) => id === last?.id));
    }
  }
  return standing;
}

/** Gives a done item its `failure`: today's rejected result or excursion, until a repeat has followed it. */
async function withFailures(scope, items) {
  const failures = await standingFailures(scope, items);
  const failureOf = ({sourceId, part}) =>
    failures.find(({subject, values}) => subject === sourceId && (!part || part === values.slot));
  return items.map((item) => (isDone(item) ? {...item, failure: failureOf(item)} : item));
}

async function loadToday(lab) {
  const items = await lab.schedules.today();
  return inOrderOfTheDay(await lab.read((scope) => withFailures(scope, items)));
}

/** The Workbench's lists of due items. */
export const dueLists = {
  today: {icon: 'clipboard-check-outline', load: loadToday},
  overdue: {icon: 'check-circle-outline', load: (lab) => lab.schedules.overdue()},
  expiring: {icon: 'calendar-check-outline', load: (lab) => lab.schedules.expiring()},
  upcoming: {
    icon: 'calendar-blank-outline',
    load: (lab) => lab.schedules.open({from: addDays(lab.store.getState().today, 1)}),
  },
};

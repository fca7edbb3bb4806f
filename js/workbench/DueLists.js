import {inMySection} from '../sections/Sections';
import {addDays, earliest} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {failuresIn} from './Failures';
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
  const isFor = ({sourceId, part}, {subject, values}) => subject === sourceId && (!part || part === values.slot);
  const failureOf = (item) => failures.find((entry) => (item.task.isFor ?? isFor)(item, entry));
  return items.map((item) => (isDone(item) ? {...item, failure: failureOf(item)} : item));
}

async function loadToday(lab) {
  const items = await lab.schedules.today();
  return inOrderOfTheDay(await lab.read((scope) => withFailures(scope, items)));
}

const loadUpcoming = (lab) => lab.schedules.open({from: addDays(lab.store.getState().today, 1)});

const forMySection = (load) => async (lab) => {
  const items = await load(lab);
  return lab.read((scope) => inMySection(scope, items, (item) => item.record));
};

/** The Workbench's lists of due items, for the current operator's section. */
export const dueLists = {
  today: {icon: 'clipboard-check-outline', load: forMySection(loadToday)},
  overdue: {icon: 'check-circle-outline', load: forMySection((lab) => lab.schedules.overdue())},
  expiring: {icon: 'calendar-check-outline', load: forMySection((lab) => lab.schedules.expiring())},
  upcoming: {icon: 'calendar-blank-outline', load: forMySection(loadUpcoming)},
};

/**
 * What the Workbench shows of the current operator's section: `{unfit, today, overdue, expiring}`. What has failed
 * `elsewhere` is `[{id, name, failures}]` by section, each failure a problem or a due item.
 */
export async function loadWorkbench(lab) {
  const [unfit, today, overdue, expiring, {all, mine, of, shows}] = await Promise.all([
    lab.standing.unfitInUse(),
    loadToday(lab),
    lab.schedules.overdue(),
    lab.schedules.expiring(),
    lab.sections.read(),
  ]);
  if (!mine) {
    return {unfit, today, overdue, expiring, elsewhere: []};
  }
  // A problem holds only as much of its records as was needed to judge them.
  const idOf = ({thing, record}) => (thing ?? record).id;
  const whole = await lab.read(async ({records}) =>
    records.link(await records.getMany(unfit.map(idOf), {withoutLinks: true})),
  );
  const byId = new Map(whole.map((record) => [record.id, record]));
  const recordOf = (one) => byId.get(idOf(one)) ?? (one.task && one.record);
  const own = (some) => some.filter((one) => shows(recordOf(one), mine));
  const bySection = groupBy(failuresIn({unfit, overdue, today}), (failure) => of(recordOf(failure)));
  return {
    unfit: own(unfit),
    today: own(today),
    overdue: own(overdue),
    expiring: own(expiring),
    elsewhere: all
      .filter(({id}) => id !== mine && bySection.has(id))
      .map((section) => ({...section, failures: bySection.get(section.id)})),
  };
}

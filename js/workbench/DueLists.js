import {addDays} from '../utilities/Dates';
import {withFailures} from './Failures';
import {inOrderOfTheDay} from './Groups';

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

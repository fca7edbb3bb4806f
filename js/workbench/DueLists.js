import {addDays} from '../utilities/Dates';
import {inOrderOfTheDay} from './Groups';

/** The Workbench's lists of due items. */
export const dueLists = {
  today: {icon: 'clipboard-check-outline', load: async (lab) => inOrderOfTheDay(await lab.schedules.today())},
  overdue: {icon: 'check-circle-outline', load: (lab) => lab.schedules.overdue()},
  expiring: {icon: 'calendar-check-outline', load: (lab) => lab.schedules.expiring()},
  upcoming: {
    icon: 'calendar-blank-outline',
    load: (lab) => lab.schedules.open({from: addDays(lab.store.getState().today, 1)}),
  },
};

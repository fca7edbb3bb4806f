import {cycleOverview} from './CycleOverview';
import {expiringItems, openItems, overdueItems, progressByCategory, todaysItems} from './Items';
import {followChanges, rebuildSchedules} from './Planning';
import {createReminders, startReminders} from './Reminders';
import {pauseRules} from './Resuming';

export const schedulesFeature = {
  rules: [pauseRules, {afterWrite: followChanges}, {for: 'operator', afterWrite: followChanges}],
  services: {
    schedules: (lab) => ({
      open: (filter) => lab.read((scope) => openItems(scope, filter)),
      overdue: () => lab.read(overdueItems),
      today: () => lab.read(todaysItems),
      expiring: () => lab.read(expiringItems),
      progress: () => lab.read(progressByCategory),
      cycles: () => lab.read(cycleOverview),
    }),
    reminders: createReminders,
  },
  reindex: rebuildSchedules,
  start: startReminders,
};

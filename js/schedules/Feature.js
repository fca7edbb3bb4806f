import {cycleOverview} from './CycleOverview';
import {expiringItems, openItems, overdueItems, progressByCategory, todaysItems} from './Items';
import {followChanges} from './Planning';
import {createReminders, startReminders} from './Reminders';
import {resumingRules} from './Resuming';
import {selectOpen} from './ScheduleQueries';

const nextDate = (rows, isWanted) => rows.find(isWanted)?.dueDate;

async function nextOfDevice(scope, device) {
  const rows = await selectOpen(scope, {sourceId: device.id});
  return {
    nextCalib: nextDate(rows, (row) => row.sourceType === 'calibration'),
    nextMaint: nextDate(rows, (row) => row.sourceType === 'maintenance'),
  };
}

async function nextOfPlan(scope, plan) {
  const rows = await selectOpen(scope, {sourceId: plan.values.device});
  return {nextDue: nextDate(rows, (row) => row.part === plan.id)};
}

export const schedulesFeature = {
  rules: [
    {afterWrite: followChanges},
    {for: 'operator', afterWrite: followChanges},
    resumingRules,
    {for: 'equipment', live: nextOfDevice},
    {for: 'maintenance.plan', live: nextOfPlan},
  ],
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
  start: startReminders,
};

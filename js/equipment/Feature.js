import {SHEET} from '../monthEnd/Kinds';
import {everyKeyOf} from '../records/writing/Corrections';
import {selectOpen} from '../schedules/ScheduleQueries';
import {liveTogether} from '../standing/LiveTogether';
import {distinct, groupBy} from '../utilities/Lists';
import {entryRules} from './EntryRules';
import {eventRules} from './EventRules';
import {equipmentImporters} from './Importers';
import {maintenanceSheet, planLogs} from './MaintenanceSheet';
import {createDepartmentMap} from './map/DepartmentMap';
import {calibrations, maintenance, returnChecks} from './Planners';
import {stepRules} from './PlanSteps';
import {problemsOfPlans, standingRules} from './standing/UnfitDevices';

const nextDate = (rows, isWanted) => rows.find(isWanted)?.dueDate;

/**
 * A `live` hook that gives `valuesOf(rows, record, today)` the open schedule rows of each record's device. The schedule
 * knows only the present, so `valuesOfEachOn` answers for an earlier day.
 */
const fromSchedule = (deviceIdOf, valuesOf, valuesOfEachOn = () => []) =>
  liveTogether(async (scope, records, day) => {
    if (day < scope.today) {
      return valuesOfEachOn(scope, records, day);
    }
    const rows = await selectOpen(scope, {sourceId: distinct(records.flatMap((record) => deviceIdOf(record) ?? []))});
    const rowsOf = groupBy(rows, (row) => row.sourceId);
    return records.map((record) => valuesOf(rowsOf.get(deviceIdOf(record)) ?? [], record, scope.today));
  });

const nextOfDevice = (rows) => ({
  nextCalib: nextDate(rows, (row) => row.sourceType === 'calibration'),
  nextMaint: nextDate(rows, (row) => row.sourceType === 'maintenance'),
  nextService: nextDate(rows, (row) => row.sourceType === 'maintenance' && !row.part),
});

function nextOfPlan(rows, plan, today) {
  const nextDue = nextDate(rows, (row) => row.part === plan.id);
  return {nextDue, overdue: nextDue < today};
}

const plansOn = async (scope, plans, day) =>
  (await problemsOfPlans(scope, plans, day)).map((problems) => ({overdue: problems.length > 0}));

export const equipmentFeature = {
  rules: [
    {for: 'maintenance.plan', itemLogs: planLogs},
    {for: SHEET, sheetKind: maintenanceSheet},
    ...eventRules,
    ...entryRules,
    ...stepRules,
    ...standingRules,
    {for: 'floor_plan', stepKeys: everyKeyOf},
    {for: 'equipment', live: fromSchedule(({id}) => id, nextOfDevice)},
    {for: 'maintenance.plan', live: fromSchedule(({values}) => values.device, nextOfPlan, plansOn)},
  ],
  importers: equipmentImporters,
  planners: {maintenance, calibrations, returnChecks},
  services: {map: createDepartmentMap},
};

import {everyKeyOf} from '../records/writing/Corrections';
import {selectOpen} from '../schedules/ScheduleQueries';
import {entryRules} from './EntryRules';
import {eventRules} from './EventRules';
import {equipmentImporters} from './Importers';
import {createDepartmentMap} from './map/DepartmentMap';
import {calibrations, maintenance, returnChecks} from './Planners';
import {stepRules} from './PlanSteps';
import {standingRules} from './standing/UnfitDevices';

const nextDate = (rows, isWanted) => rows.find(isWanted)?.dueDate;

async function nextOfDevice(scope, device) {
  const rows = await selectOpen(scope, {sourceId: device.id});
  return {
    nextCalib: nextDate(rows, (row) => row.sourceType === 'calibration'),
    nextMaint: nextDate(rows, (row) => row.sourceType === 'maintenance'),
    nextService: nextDate(rows, (row) => row.sourceType === 'maintenance' && !row.part),
  };
}

async function nextOfPlan(scope, plan) {
  const rows = plan.values.device ? await selectOpen(scope, {sourceId: plan.values.device}) : [];
  return {nextDue: nextDate(rows, (row) => row.part === plan.id)};
}

export const equipmentFeature = {
  rules: [
    ...eventRules,
    ...entryRules,
    ...stepRules,
    ...standingRules,
    {for: 'floor_plan', stepKeys: everyKeyOf},
    {for: 'equipment', live: nextOfDevice},
    {for: 'maintenance.plan', live: nextOfPlan},
  ],
  importers: equipmentImporters,
  planners: {maintenance, calibrations, returnChecks},
  services: {map: createDepartmentMap},
};

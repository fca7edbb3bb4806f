import {entryRules} from './EntryRules';
import {eventRules} from './EventRules';
import {createDepartmentMap} from './map/DepartmentMap';
import {stepRules} from './PlanSteps';

export const equipmentFeature = {
  rules: [...eventRules, ...entryRules, ...stepRules],
  services: {map: createDepartmentMap},
};

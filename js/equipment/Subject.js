import {createDepartmentMap} from './map/DepartmentMap';
import {entryRules} from './EntryRules';
import {eventRules} from './EventRules';
import {stepRules} from './PlanSteps';

export const equipmentSubject = {
  rules: [...eventRules, ...entryRules, ...stepRules],
  services: {map: createDepartmentMap},
};

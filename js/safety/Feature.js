import {SHEET} from '../monthEnd/Kinds';
import {checkLogs, checkSheet} from './CheckSheet';
import {chemicalRules} from './ChemicalStock';
import {CHECKLIST, routineChecks, routineRules} from './RoutineChecks';

export const safetyFeature = {
  rules: [
    ...chemicalRules,
    ...routineRules,
    {for: CHECKLIST, itemLogs: checkLogs},
    {for: SHEET, sheetKind: checkSheet},
  ],
  planners: {routineChecks},
};

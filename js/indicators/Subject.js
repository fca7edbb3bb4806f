import {judgeNotification} from './CriticalValues';
import {checkDefinition, checkMeasurement, DEFINITION, judgeMeasurement, MEASUREMENT} from './Targets';
import {targetFromTest} from './Turnaround';

export const indicatorsSubject = {
  rules: [
    {for: DEFINITION, check: checkDefinition},
    {for: MEASUREMENT, derive: judgeMeasurement, check: checkMeasurement},
    {for: 'critical_value', derive: judgeNotification},
    {for: 'tat', derive: targetFromTest},
  ],
};

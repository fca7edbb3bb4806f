import {judgeNotification} from './CriticalValues';
import {checkRound, ROUND} from './EqaRounds';
import {checkDefinition, checkMeasurement, DEFINITION, judgeMeasurement, MEASUREMENT} from './Targets';
import {targetFromTest} from './Turnaround';

export const indicatorsSubject = {
  rules: [
    {for: DEFINITION, check: checkDefinition},
    {for: MEASUREMENT, derive: judgeMeasurement, check: checkMeasurement},
    {for: ROUND, check: checkRound},
    {for: 'critical_value', derive: judgeNotification},
    {for: 'tat', derive: targetFromTest},
  ],
};

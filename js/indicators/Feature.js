import {owedNote} from '../schedules/Deadlines';
import {checkCounts, countResults} from './EqaResults';
import {checkRound, ROUND} from './EqaRounds';
import {checkDefinition, checkMeasurement, DEFINITION, judgeMeasurement, MEASUREMENT} from './Targets';
import {targetFromTest} from './Turnaround';

/** A critical value keeps the limit that was set when it was first saved. It is judged in the whole minutes shown. */
function judgeNotification({settings}, {values}) {
  const {status, minutesToNotify, limitMinutes = String(settings.criticalMinutes)} = values;
  const isJudged = status === 'notified' && minutesToNotify !== undefined;
  return {limitMinutes, onTime: isJudged ? Number(minutesToNotify) <= Number(limitMinutes) : null};
}

// Until someone is reached, each further try replaces the details of the last.
const furtherTryKeys = ({values}) =>
  values.status === 'not_reached' && ['status', 'attempts', 'recipient', 'channel', 'escalatedTo', 'readBack'];

export const indicatorsFeature = {
  rules: [
    {for: DEFINITION, check: checkDefinition},
    {for: MEASUREMENT, derive: judgeMeasurement, check: checkMeasurement},
    {for: ROUND, check: checkRound},
    {for: ROUND, derive: countResults, check: checkCounts},
    {for: 'critical_value', derive: judgeNotification, stepKeys: furtherTryKeys},
    {for: 'tat', derive: targetFromTest},
  ],
  deadlines: [
    owedNote({for: MEASUREMENT, state: 'missed', key: 'action', title: 'Explain missed target'}),
    {for: ROUND, key: 'closingDate', clearedBy: 'open'},
    {
      for: 'critical_value',
      key: 'status',
      title: 'Notify critical value',
      morningRank: 1,
      isAlarm: true,
      dateOf: ({values, day}) => (values.status === 'not_reached' ? day : undefined),
    },
  ],
};

import {readMeta, removeMeta, writeMeta} from '../store/Meta';
import {refuseProblems} from '../utilities/Errors';
import {defaultsOf, readFields} from './definitions/FieldReaders';
import {writeAudit} from './history/AuditQueries';
import {OPERATOR_FIELDS, operatorNamed, saveOperator} from './operators/Operators';
import {diffOf} from './writing/Changes';

export const SETTING_FIELDS = [
  {key: 'department', label: 'Department name', type: 'text', required: true},
  {
    key: 'leadDays',
    label: 'Reminder lead days',
    type: 'number',
    integer: true,
    min: 0,
    max: 60,
    default: 7,
    unit: 'days',
    required: true,
    help: 'Reminders come at 09:00 on the due date, and this many days before it.',
  },
  {
    key: 'criticalMinutes',
    label: 'Notify critical values within',
    type: 'number',
    integer: true,
    min: 1,
    max: 1440,
    default: 30,
    unit: 'min',
    required: true,
  },
];

export const FIRST_RUN_FIELDS = [SETTING_FIELDS[0], OPERATOR_FIELDS[0]];

// Settings live in the phone's preferences, which no transaction covers. A change is therefore committed to the
// database first, with its audit row or its restored records, and moved across afterwards or at the next launch.
const PENDING = 'pendingSettings';

export const stageSettings = (scope, settings) =>
  writeMeta(scope, PENDING, {...defaultsOf(SETTING_FIELDS), ...settings});

export const stagedSettings = (scope) => readMeta(scope, PENDING);

/** The settings in force. The caller has the database to itself. */
export async function settleSettings(scope, preferences) {
  const pending = await stagedSettings(scope);
  if (pending) {
    await preferences
      .set('settings', JSON.stringify(pending))
      .then(() => removeMeta(scope, PENDING))
      .catch(() => {});
  }
  return {...defaultsOf(SETTING_FIELDS), ...(pending ?? JSON.parse(await preferences.get('settings')))};
}

async function saveSettings(scope, changes) {
  const {values, problems} = readFields(SETTING_FIELDS, {...scope.settings, ...changes});
  refuseProblems(problems);
  const settings = {setUp: true};
  for (const {key, type} of SETTING_FIELDS) {
    settings[key] = type === 'number' ? Number(values[key]) : values[key];
  }
  const diff = diffOf(scope.settings, settings);
  if (Object.keys(diff).length > 0) {
    await stageSettings(scope, settings);
    await writeAudit(scope, {entity: 'settings', action: 'update', diff});
  }
}

/** `lab.settings` */
export const createSettings = (lab) => ({
  update: (changes) => lab.write((scope) => saveSettings(scope, changes)),

  /** First run: names the department and its first operator, and asks whether reminders may be shown. */
  async setUp({department, name}) {
    refuseProblems(readFields(FIRST_RUN_FIELDS, {department, name}).problems);
    const known = operatorNamed(lab.store.getState().operators, name);
    const operator = await lab.write(async (scope) => {
      const first = await saveOperator(scope, {...known, name, active: true});
      await saveSettings({...scope, operatorId: first.id, holderId: first.id}, {department});
      return first;
    });
    await Promise.allSettled([lab.device.notifier.requestPermission(), lab.operators.switchTo(operator.id)]);
    return operator;
  },
});

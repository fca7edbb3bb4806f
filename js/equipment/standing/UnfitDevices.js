import {t} from '../../locale/Locale';
import {readControls, readFlaggedControls} from '../../qc/standing/Controls';
import {nameOf, nounOf} from '../../records/definitions/Describe';
import {selectFlags} from '../../standing/Flags';
import {liveTogether} from '../../standing/LiveTogether';
import {onlyDay, problemTitle} from '../../standing/Problems';
import {addDays} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {FAULT, statusAfter} from '../Status';
import {CHECKS} from './Calibration';
import {deviceProblems, readDevices} from './DeviceStanding';

// What is only overdue is on the Workbench already, as a due item.
const CALLS_FOR_WITHDRAWAL = ['calibrationFailed', 'verificationFailed', 'checkFailed', 'recalled'];
const UNPLANNED = [...CALLS_FOR_WITHDRAWAL, 'calibrationAwaited', 'qcAwaited'];

const faultFor = (device, description) => ({device, takenOutOfService: true, description});

function withWithdrawal(device, problem) {
  const isOffered = CALLS_FOR_WITHDRAWAL.includes(problem.reason) && !problem.excused;
  return isOffered
    ? {...problem, withdrawal: {add: FAULT, prefill: faultFor(device.id, problemTitle(problem))}}
    : problem;
}

async function problemsOfEach(scope, devices, day, controls) {
  const histories = devices.length > 0 ? await readDevices(scope, devices, onlyDay(day), controls) : [];
  return histories.map((history) =>
    deviceProblems(history, day).map((problem) => withWithdrawal(history.device, problem)),
  );
}

async function unfitInUse(scope, shared) {
  const [flagged, repaired] = await Promise.all(
    ['calibrations', 'returnChecks'].map((planner) => selectFlags(scope, planner)),
  );
  const controls = [
    ...(await shared(readFlaggedControls)),
    ...(await readControls(scope, repaired, onlyDay(scope.today))),
  ];
  // A check that a wrong clock has dated in the future hides a failure from the planner, and has no row to say so.
  const period = {from: addDays(scope.today, 1)};
  const ahead = await scope.records.find({of: Object.values(CHECKS), period, withoutLinks: true});
  const ids = distinct([
    ...flagged,
    ...repaired,
    ...ahead.map(({values}) => values.device),
    ...controls.flatMap(({device}) => device?.id ?? []),
  ]);
  const devices = await scope.records.getMany(ids, {withoutLinks: true});
  return (await problemsOfEach(scope, devices, scope.today, controls)).map((problems, index) => ({
    thing: devices[index],
    about: nameOf(devices[index]),
    problems: problems.filter(({reason}) => UNPLANNED.includes(reason)),
  }));
}

async function takeOutIfAsked(scope, changes) {
  for (const {after} of changes.filter(({before}) => !before)) {
    if (after.values.takeOutOfService && after.values.outcome === 'fail') {
      await scope.add(FAULT, faultFor(after.values.device, t('equipment.failedCheck', {noun: nounOf(after)})));
    }
  }
}

function statusAmong(problems) {
  const stop = problems.find(({reason}) => reason === 'retired' || reason === 'outOfService')?.record;
  return {status: statusAfter(stop), statusSince: stop?.occurredAt};
}

const liveValuesOfEach = async (scope, devices, day) =>
  (await problemsOfEach(scope, devices, day)).map((problems) => ({
    unfit: problems.length > 0,
    ...(day < scope.today && statusAmong(problems)),
  }));

export async function problemsOfPlans(scope, plans, day) {
  const ids = distinct(plans.flatMap(({values}) => values.device ?? []));
  const problems = (await problemsOfEach(scope, await scope.records.getMany(ids, {withoutLinks: true}), day)).flat();
  const byPlan = groupBy(problems, ({remedy}) => remedy?.prefill?.plan);
  return plans.map(({id}) => byPlan.get(id) ?? []);
}

export const standingRules = [
  {
    for: 'equipment',
    unfitInUse,
    standing: async (scope, device, day) => (await problemsOfEach(scope, [device], day))[0],
    live: liveTogether(liveValuesOfEach),
  },
  {for: 'maintenance.plan', standing: async (scope, plan, day) => (await problemsOfPlans(scope, [plan], day))[0]},
  {for: 'calibration', afterWrite: takeOutIfAsked},
];

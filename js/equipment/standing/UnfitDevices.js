import {t} from '../../locale/Locale';
import {readControls, readFlaggedControls} from '../../qc/standing/Controls';
import {nameOf, nounOf} from '../../records/definitions/Describe';
import {selectFlags} from '../../standing/Flags';
import {liveTogether} from '../../standing/LiveTogether';
import {onlyDay, problemTitle} from '../../standing/Problems';
import {distinct} from '../../utilities/Lists';
import {FAULT} from '../Status';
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

async function unfitInUse(scope) {
  const [flagged, repaired] = await Promise.all(
    ['calibrations', 'returnChecks'].map((planner) => selectFlags(scope, planner)),
  );
  const controls = [
    ...(await readFlaggedControls(scope)),
    ...(await readControls(scope, repaired, onlyDay(scope.today))),
  ];
  const ids = distinct([...flagged, ...repaired, ...controls.flatMap(({device}) => device?.id ?? [])]);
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

async function planProblems(scope, plan, day) {
  const devices = await scope.records.getMany([plan.values.device ?? []].flat(), {withoutLinks: true});
  return (await problemsOfEach(scope, devices, day)).flat().filter(({remedy}) => remedy?.prefill?.plan === plan.id);
}

export const standingRules = [
  {
    for: 'equipment',
    unfitInUse,
    standing: async (scope, device, day) => (await problemsOfEach(scope, [device], day))[0],
    live: liveTogether(async (scope, devices) =>
      (await problemsOfEach(scope, devices, scope.today)).map((problems) => ({unfit: problems.length > 0})),
    ),
  },
  {for: 'maintenance.plan', standing: planProblems},
  {for: 'calibration', afterWrite: takeOutIfAsked},
];

import {createChance} from '../../dev/Chance';
import {deviceProblems, readDevices} from '../../js/equipment/standing/DeviceStanding';
import {staffWithGrants} from '../../js/people/Coverage';
import {staffMatrix} from '../../js/people/matrix/Matrix';
import {readControls} from '../../js/qc/standing/Controls';
import {controlProblems, runsOn} from '../../js/qc/standing/ControlStanding';
import {chipOf} from '../../js/records/definitions/Describe';
import {onlyDay, unexcused, unfitSpans} from '../../js/standing/Problems';
import {daysOf, earliest} from '../../js/utilities/Dates';
import {distinct} from '../../js/utilities/Lists';
import {moveClock} from '../support/TestLab';
import {openWorld, takeStep} from './Histories';

const SEEDS = (process.env.SEEDS ?? '1 2 3 16').split(' ').map(Number);
const DAYS = daysOf({from: '2026-03-02', to: '2026-03-13'});
const STEPS_A_DAY = 7;

const keyOfProblem = ({reason, since, record}) => [reason, since, record.id].join();
const sorted = (problems, describe = keyOfProblem) => problems.map(describe).sort();
const having = (problems, ...reasons) => problems.filter(({reason}) => reasons.includes(reason));

async function linesOf(lab, {id}, day) {
  const {sections} = await lab.verticalAudit.on(id, day);
  return Object.fromEntries(sections.map((section) => [section.id, section.lines]));
}

/** All that the rules and the vertical audit say about a day. */
async function accountOfDay({lab, sop, devices, lots, tests}, day) {
  const controls = await lab.read((scope) => readControls(scope, undefined, onlyDay(day)));
  const audits = await Promise.all(tests.map((test) => linesOf(lab, test, day)));
  return {
    things: sorted((await Promise.all([sop, ...devices, ...lots].map(({id}) => lab.standing.of(id, day)))).flat()),
    controls: sorted(controls.flatMap((control) => controlProblems(control, day))),
    audits: audits.map((lines) =>
      sorted(Object.values(lines).flat(), ({title, chip}) => [title, chip.label, chip.tone].join()),
    ),
  };
}

async function expectDevicesToAgree({lab, tests}, today) {
  const [overdue, unfit] = [await lab.schedules.overdue(), await lab.standing.unfitInUse()];
  const controls = await lab.read((scope) => readControls(scope, undefined, onlyDay(today)));
  for (const {device, cells} of await lab.poct.readiness()) {
    const problems = await lab.standing.of(device.id);
    const overdueOf = (type) => overdue.filter((item) => item.sourceId === device.id && item.sourceType === type);
    expect(sorted(cells[0].problems ?? [])).toEqual(sorted(problems));
    expect(chipOf(await lab.records.get(device.id)).tone).toBe(problems.length > 0 ? 'problem' : 'done');
    expect(sorted(overdueOf('maintenance'), (item) => item.dueDate)).toEqual(
      sorted(having(problems, 'maintenanceOverdue'), ({since}) => since),
    );
    const [calibration] = having(problems, 'calibrationOverdue', 'calibrationFailed');
    expect(overdueOf('calibration').length > 0 || calibration?.since === today).toBe(Boolean(calibration));

    const ofControls = cells[1].problems ?? [];
    const lateRuns = overdue.filter(
      ({type, task, record}) => type.startsWith('iqc.') && !task.isDeadline && record.values.device === device.id,
    );
    for (const {since, remedy} of having(ofControls, 'controlOverdue')) {
      // A run that a return to service asked for has been due since that day.
      const [seriesId] = remedy.params?.seriesIds ?? [];
      const own = lateRuns.filter(({sourceId}) => !seriesId || remedy.params.seriesIds.includes(sourceId));
      const runs = controls.flatMap((control) => runsOn(control, today));
      const askedOn = runs.find(({lot}) => lot.id === seriesId)?.request?.day;
      expect(own.map((item) => item.dueDate)).toContain(earliest(since, askedOn));
    }
    expect(lateRuns.length > 0 && cells[0].isMet && cells[1].isMet).toBe(false);
    const alarms = unexcused([...problems, ...ofControls]).filter(({reason}) => !reason.endsWith('Overdue'));
    expect(sorted(unfit.filter(({thing, reason}) => thing?.id === device.id && reason !== 'obsolete'))).toEqual(
      sorted(alarms),
    );

    for (const {equipment} of await Promise.all(tests.map((test) => linesOf(lab, test, today)))) {
      const status = equipment.find(({title}) => title === device.values.name);
      expect(!status || (status.chip.tone === 'problem') === problems.length > 0).toBe(true);
      expect(equipment.map((line) => line.problem)).toEqual(
        expect.arrayContaining(status ? problems.map(({reason}) => reason) : []),
      );
    }
  }
}

async function expectPeopleToAgree({lab, tests}, today) {
  const matrixBy = (by) => lab.read((scope) => staffMatrix(scope, {by, activity: 'perform_test'}));
  const isFit = ({status}) => ['authorized', 'partly', 'expiring'].includes(status);
  const [byTest, byDevice] = [await matrixBy('test'), await matrixBy('device')];
  for (const {device, cells} of await lab.poct.readiness()) {
    expect(cells[2].isMet).toBe(byDevice.rows.find(({id}) => id === device.id).cells.some(isFit));
  }
  for (const test of tests) {
    const {authorized} = await linesOf(lab, test, today);
    byTest.rows
      .find(({id}) => id === test.id)
      .cells.forEach((cell, index) => {
        const line = authorized.find(({title}) => title === byTest.staff[index].name);
        // A signer is judged for the device that they used, which need not be the test's own.
        expect(line?.detail.includes('Signed') || (line?.chip.tone === 'done') === isFit(cell)).toBe(true);
      });
  }
  const lapsed = (await lab.read(staffWithGrants))
    .flatMap(({grants}) => grants)
    .filter(({status}) => status === 'lapsed');
  const renewals = (await lab.schedules.overdue()).filter(({type}) => type === 'competency.authorization');
  expect(sorted(renewals, ({record}) => record.id)).toEqual(sorted(lapsed, ({authorization}) => authorization.id));
}

/** Read for the whole period at once, the rules say what they say for each day alone, and the gap finder misses none. */
async function expectSpansToAgree({lab, devices}) {
  const period = {from: DAYS[2], to: DAYS.at(-2)};
  const findings = await lab.gaps.find(period);
  const histories = await lab.read(async (scope) =>
    readDevices(
      scope,
      await scope.records.getMany(devices.map(({id}) => id)),
      period,
      await readControls(scope, undefined, period),
    ),
  );
  for (const history of histories) {
    const problemsOn = (day) => [
      ...deviceProblems(history, day),
      ...history.controls.flatMap((control) => controlProblems(control, day)),
    ];
    const spans = unfitSpans(problemsOn, daysOf(period));
    for (const day of daysOf(period)) {
      const controls = await lab.read((scope) => readControls(scope, [history.device.id], onlyDay(day)));
      const alone = [
        ...(await lab.standing.of(history.device.id, day)),
        ...controls.flatMap((control) => controlProblems(control, day)),
      ];
      expect(distinct(sorted(spans.filter(({days}) => days.includes(day))))).toEqual(distinct(sorted(alone)));
    }
    const own = findings.filter(({detail}) => detail.includes(history.device.values.name)).map(({check}) => check);
    for (const {reason} of unfitSpans((day) => unexcused(problemsOn(day)), daysOf(period))) {
      const checks = {
        maintenanceOverdue: /missedMaintenance/,
        controlOverdue: /missedQc/,
        controlFailed: /rejectedQc|failedQcDays/,
        controlDropped: /rejectedQc|failedQcDays/,
      };
      expect(`${reason}: ${own}`).toMatch(checks[reason] ?? /unfitDevices|unfitNow|overdueCalibrations/);
    }
  }
}

test.each(SEEDS)(
  'all views agree on each day, and nothing dated later alters it (seed %i)',
  async (seed) => {
    const [world, chance, accounts] = [await openWorld(), createChance(seed), {}];
    for (const today of DAYS) {
      await moveClock(world.lab, today);
      let firstChanged = today;
      for (let step = 0; step < STEPS_A_DAY; step++) {
        firstChanged = earliest(firstChanged, await takeStep(world, chance));
      }
      await expectDevicesToAgree(world, today);
      await expectPeopleToAgree(world, today);
      for (const day of daysOf({from: firstChanged, to: today})) {
        accounts[day] = await accountOfDay(world, day);
      }
    }

    for (const day of DAYS) {
      expect([day, await accountOfDay(world, day)]).toEqual([day, accounts[day]]);
    }
    await expectSpansToAgree(world);
  },
  240000,
);

import {rebuildSchedules} from '../../js/schedules/Planning';
import {ANTI_D, runOf} from '../checklists/ChecklistLab';
import {moveClock} from '../support/TestLab';
import {openBench} from './Bench';

const end = ({lab}, {id}) => lab.records.update(id, {endedOn: '2026-03-03'});

async function failLevel({run}, series) {
  await run('120', {series: series.id});
  return series;
}

async function failPanel({add}, panel) {
  await add('iqc.panel', runOf(panel, 'Positive', '0'));
  return panel;
}

async function fromGroup({lab, meter, add}, type, values) {
  const group = await add('device_group', {name: 'Wards'});
  await lab.groups.setMembers(group.id, {devices: [meter.id]});
  const master = await add(type, {...values, group: group.id});
  return lab.records.latest({of: type, linkedTo: master.id});
}

const leaveGroup = ({lab, meter}) => lab.records.update(meter.id, {group: null});

const failOwnLevel = async (bench) => failLevel(bench, await bench.addLevel('Level 2'));

const WAYS_OUT = [
  ['a level is ended', 'Glucose · Level 2', failOwnLevel, end],
  [
    'a panel is ended',
    'Anti-D · Positive',
    async (bench) => failPanel(bench, await bench.log('qc_panel', {...ANTI_D, test: bench.test.id})),
    end,
  ],
  [
    'a qualitative control is ended',
    'Glucose · Positive',
    ({log}) => log('iqc.qualitative', {analyte: 'Glucose', control: 'positive', outcome: 'invalid'}),
    ({add}, {type, subject}) => add('cycle.end', {recordType: type, source: subject}),
  ],
  [
    'the meter leaves the group that gave it a level',
    'Glucose · Level 2',
    async (bench) => failLevel(bench, await fromGroup(bench, 'qc_series', {analyte: 'Glucose', level: 'Level 2'})),
    leaveGroup,
  ],
  [
    'the meter leaves the group that gave it a panel',
    'Anti-D · Positive',
    async (bench) => failPanel(bench, await fromGroup(bench, 'qc_panel', {...ANTI_D, test: bench.test.id})),
    leaveGroup,
  ],
];

async function openAfterDropping(fail = failOwnLevel, drop = end) {
  const bench = await openBench();
  const failed = await fail(bench);
  await bench.workUntil('2026-03-03');
  await drop(bench, failed);
  return bench;
}

test.each(WAYS_OUT)('a failure stands when %s, until a nonconformity is raised on it', async (_, name, fail, drop) => {
  const {lab, add, run, poct, workbench, findings, audit} = await openAfterDropping(fail, drop);
  const title = `QC failed and is no longer run: ${name}`;
  const views = async () => [await poct(), await workbench(), (await findings('rejectedQc', 'unfitNow')).length];
  const failing = [[`${title} · Since 2 Mar 2026.`], [title], 1];
  expect(await views()).toEqual(failing);

  await moveClock(lab, '2026-12-01');
  await run();
  await lab.write(rebuildSchedules);
  expect(await views()).toEqual(failing);

  const [{remedy}] = await lab.standing.unfitInUse();
  const raised = await add(remedy.add, remedy.prefill);
  expect(await views()).toEqual([[], [], 0]);
  expect(await audit('qualityControl', '2026-06-01')).toContain(`No QC on this day: ${name}: Missing`);
  expect(await audit('qualityControl')).toEqual([expect.stringMatching(/Level 1.*Accepted/)]);

  await lab.records.remove(raised.id, 'Raised by mistake');
  expect(await views()).toEqual(failing);
});

test('a level that was ended failed is rejected at a glance, and a pass on a later lot clears it', async () => {
  const {lab, meter, addLevel, run, workUntil, poct, findings} = await openAfterDropping();
  const glance = async () => (await lab.qc.overview(meter.id))[0].levels.map(({state}) => state);
  await workUntil('2026-03-05');
  expect(await glance()).toEqual(['accepted', 'rejected']);

  await run('100', {series: (await addLevel('Level 2')).id});
  expect([await poct(), await glance()]).toEqual([[], ['accepted', 'accepted']]);
  expect(await findings('rejectedQc', 'failedQcDays')).toMatchObject([{title: 'A control stood failed for 3 days'}]);
});

test('a level whose last run passed ends with nothing more to do', async () => {
  const {lab, meter, poct, workbench} = await openAfterDropping(async (bench) => {
    const series = await failOwnLevel(bench);
    await bench.run('100', {series: series.id});
    return series;
  });
  expect([await poct(), await workbench()]).toEqual([[], []]);
  expect((await lab.qc.overview(meter.id))[0].levels).toHaveLength(1);
});

test('retiring the device ends the alarm, and leaves the finding', async () => {
  const {log, workbench, findings} = await openAfterDropping();
  await log('equipment_event.retirement');
  expect([await workbench(), (await findings('rejectedQc')).length]).toEqual([[], 1]);
});

test('a pass on an expired lot clears no failure, when the lot is ended either', async () => {
  const {lab, add, addLevel, run, workUntil, workbench, findings} = await openBench();
  const {id: series} = await addLevel('Level 2', {lot: 'OLD', lotExpiry: '2026-03-02'});
  await run('120', {series});
  await workUntil('2026-03-03');
  await run('100', {series});
  await workUntil('2026-03-04');
  await lab.records.update(series, {endedOn: '2026-03-04'});
  await workUntil('2026-03-06');
  const views = async () => [await workbench(), (await findings('rejectedQc')).length];
  expect(await views()).toEqual([['QC failed and is no longer run: Glucose · Level 2'], 1]);

  const [{remedy}] = await lab.standing.unfitInUse();
  await add(remedy.add, remedy.prefill);
  expect(await views()).toEqual([[], 0]);
});

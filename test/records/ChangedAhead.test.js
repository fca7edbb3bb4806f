import {valueOn} from '../../js/records/history/EffectiveDated';
import {openBench} from '../standing/Bench';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';

const [SET_UP, PUT_RIGHT, NEXT_YEAR] = ['2026-03-02', '2026-03-04', '2027-03-04'];

async function changeAhead(lab, {id}, changes) {
  await moveClock(lab, NEXT_YEAR);
  await lab.records.update(id, changes);
  await moveClock(lab, PUT_RIGHT);
}

const confirm = (lab) => lab.history.confirmClock('The year was wrong');

const periodsOf = async (lab, {id}) => (await lab.records.get(id)).values.periods;

test('an interval that was shortened under next year’s date makes the device unfit now', async () => {
  const {lab, meter, run, poct} = await openBench({today: SET_UP});
  await changeAhead(lab, meter, {calibIntervalDays: 7});
  await confirm(lab);
  await run();

  expect(await poct()).toEqual([expect.stringMatching(/calibration/i)]);
  const [entry] = await lab.history.ofRecord(meter.id);
  expect(entry.reason).toMatch(/wrong date/);
});

test('a limit applies from the first entry after the clock was put right, and a later change keeps its day', async () => {
  const lab = await openTestLab({today: SET_UP});
  const limit = await addSample(lab, 'env_limit');
  await changeAhead(lab, limit, {max: '6'});
  await addSample(lab, 'environment', {limit: limit.id, value: '7'});
  await moveClock(lab, '2026-03-06');
  await lab.records.update(limit.id, {min: '3'});
  await moveClock(lab, '2026-03-09');
  await confirm(lab);

  expect(await periodsOf(lab, limit)).toMatchObject([
    {from: SET_UP, min: '2', max: '8'},
    {from: PUT_RIGHT, min: '2', max: '6'},
    {from: '2026-03-06', min: '3', max: '6'},
  ]);
  expect(await lab.judging.offer(await lab.records.get(limit.id))).toEqual([]);
});

test('a device’s copy follows its group’s target', async () => {
  const lab = await openTestLab({today: SET_UP});
  const group = await addSample(lab, 'device_group');
  const device = await addSample(lab, 'equipment', {group: group.id});
  const master = await addSample(lab, 'qc_series', {group: group.id});
  await changeAhead(lab, master, {targetSd: '1'});
  await confirm(lab);

  const [copy] = await lab.records.find({of: 'qc_series', linkedTo: device.id});
  expect([SET_UP, PUT_RIGHT].map((day) => valueOn(copy, 'targetSd', day))).toEqual(['2', '1']);
});

test('a time that is called wrong in error back-dates no change', async () => {
  const lab = await openTestLab({today: SET_UP});
  const limit = await addSample(lab, 'env_limit');
  await moveClock(lab, '2026-09-01');
  await addSample(lab, 'handover');
  await changeAhead(lab, limit, {max: '12'});
  await confirm(lab);

  expect(await periodsOf(lab, limit)).toMatchObject([
    {from: SET_UP, max: '8'},
    {from: NEXT_YEAR, max: '12'},
  ]);
});

test('an authorization that was revoked under next year’s date no longer holds', async () => {
  const {lab, authorization, matrix} = await openBench({today: SET_UP});
  await changeAhead(lab, authorization, {revokedOn: NEXT_YEAR});
  await confirm(lab);

  expect((await lab.records.get(authorization.id)).values).toMatchObject({revokedOn: PUT_RIGHT, current: false});
  expect(await matrix('device')).not.toContain('authorized');
});

test('someone who left under next year’s date is no longer authorized from the day after', async () => {
  const {lab, add, maya, matrix, authorization} = await openBench({today: SET_UP});
  await changeAhead(lab, await add('personnel.profile', {person: maya}), {leftOn: NEXT_YEAR});
  await confirm(lab);
  await moveClock(lab, '2026-03-05');

  expect((await lab.records.get(authorization.id)).values.standing).toBe('left');
  expect(await matrix('device')).not.toContain('authorized');
});

test('a limit keeps the end that was typed, so that no missed reading is excused', async () => {
  const lab = await openTestLab({today: SET_UP});
  const limit = await addSample(lab, 'env_limit');
  await changeAhead(lab, limit, {endedOn: NEXT_YEAR});
  await confirm(lab);

  expect((await lab.records.get(limit.id)).values.endedOn).toBe(NEXT_YEAR);
});

import {openLab} from '../../js/Lab';
import {exportBackup, restore} from '../backup/Labs';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, problemsOf} from '../support/TestLab';

const MARCH = '2026-03-01';

const monthsDue = async (lab) => (await lab.schedules.open({sourceType: 'month_end'})).map(({part}) => part);

test('month end is due after a restore under a wrong clock, which is put right while the app is closed', async () => {
  const lab = await openTestLab({today: '2026-03-02'});
  await addSample(lab, 'env_limit');
  await moveClock(lab, '2026-05-03');
  const other = await openTestLab({today: '2020-01-01'});
  await restore(other, await exportBackup(lab));
  await other.close();

  other.device.clock.set(new Date(at('2026-05-04')));
  expect(await monthsDue(await openLab(other.device))).toEqual([MARCH]);
});

describe('a sheet is never dated before its month is over', () => {
  let lab, limit;
  const readSheet = () => lab.monthEnd.sheet({month: MARCH, log: 'environment', about: limit.id});

  beforeEach(async () => {
    lab = await openTestLab({today: '2026-03-02'});
    limit = await addSample(lab, 'env_limit');
    await moveClock(lab, '2026-04-03');
  });

  test('by the time that it is given', async () => {
    const input = {log: 'environment', month: MARCH, thing: limit.id, comment: 'Seen', occurredAt: at('2026-02-10')};
    expect(await problemsOf(lab.records.add('audit.sheet', input))).toEqual({month: 'monthEnd.problems.notOver'});
  });

  test('by being signed again under a clock that has gone back', async () => {
    await lab.monthEnd.sign([await readSheet()], {comment: 'Seen'});
    const {record} = await readSheet();
    await lab.signOffs.withdraw(record.id, 'Too soon');
    await moveClock(lab, '2026-03-20');

    const refusal = {key: 'monthEnd.problems.signedEarly'};
    await expect(lab.monthEnd.sign([await readSheet()], {comment: 'Seen'})).rejects.toMatchObject(refusal);
    await expect(lab.signOffs.sign(record.id)).rejects.toMatchObject(refusal);
    expect(await readSheet()).toMatchObject({isSigned: false, record: {values: {covered: [limit.id]}}});
  });
});

test('a sheet that was signed under a clock that ran ahead reopens when the rest of its month is owed more', async () => {
  const lab = await openTestLab({today: '2026-03-02'});
  const [device, other] = [await addSample(lab, 'equipment'), await addSample(lab, 'equipment')];
  for (const {id} of [device, other]) {
    const series = await addSample(lab, 'qc_series', {device: id, cycleDays: 90});
    await lab.records.add('iqc.quantitative', {series: series.id, value: '100'});
  }
  await moveClock(lab, '2026-04-03');
  await lab.monthEnd.sign(await lab.monthEnd.sheets(MARCH), {comment: 'Seen'});
  await moveClock(lab, '2026-03-10');

  await addSample(lab, 'qc_series', {device: device.id});

  await moveClock(lab, '2026-04-03');
  expect(await lab.monthEnd.sheets(MARCH)).toMatchObject([
    {thing: {id: device.id}, isSigned: false},
    {thing: {id: other.id}, isSigned: true},
  ]);
});

import {rebuildSchedules} from '../../js/schedules/Planning';
import {subjectNameOf} from '../../js/schedules/Tasks';
import {importLines} from '../import/ImportLab';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, relaunch, SLIP} from '../support/TestLab';

const MONTH = '2026-02-01';
const BACK = {appliesFrom: '2026-02-20', ...SLIP};

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-02-10', time: '07:00'});
});

const add = (type, values) => addSample(lab, type, values);
const sheets = () => lab.monthEnd.sheets(MONTH);
const unsigned = async () => (await sheets()).filter(({isSigned}) => !isSigned);
const signAll = async () => lab.monthEnd.sign(await unsigned(), {comment: 'Seen'});
const cards = async () =>
  (await lab.schedules.open({sourceType: ['month_end', 'sign_off'], to: '2026-03-02'})).map(subjectNameOf);

const gaps = async () =>
  (await lab.gaps.find({from: MONTH, to: lab.store.getState().today}))
    .filter(({check}) => check === 'overdueReviews')
    .map(({detail}) => detail);

async function signTheMonth() {
  await moveClock(lab, '2026-03-02');
  await signAll();
  expect(await cards()).toEqual([]);
}

describe('a device that its group’s sheet was signed without', () => {
  let group;
  beforeEach(async () => {
    group = (await add('device_group')).id;
    await add('equipment', {group});
    await add('qc_series', {group});
  });

  async function expectCardUntilSigned(device) {
    expect((await unsigned()).map(({thing}) => thing.id)).toEqual([device.id]);
    expect(await cards()).toEqual(['February 2026']);
    await signAll();
    expect(await cards()).toEqual([]);
  }

  test('has a card when it joins from an earlier day', async () => {
    const device = await add('equipment');
    await signTheMonth();
    await lab.records.update(device.id, {group}, BACK);
    await expectCardUntilSigned(device);
  });

  test('has none when it joins from today, or is new', async () => {
    const device = await add('equipment');
    await signTheMonth();
    await lab.records.update(device.id, {group});
    await add('equipment', {group});
    expect([await unsigned(), await cards()]).toEqual([[], []]);
  });

  test('has a card once a late entry gives it something to sign', async () => {
    const other = (await add('device_group', {name: 'Strip readers'})).id;
    await add('qc_series', {device: (await add('equipment', {group: other})).id});
    await signTheMonth();
    const device = await add('equipment', {group: other, occurredAt: at('2026-02-27')});
    expect([await unsigned(), await cards()]).toEqual([[], []]);
    await add('iqc.qualitative', {device: device.id, occurredAt: at('2026-02-28')});
    await expectCardUntilSigned(device);
  });
});

describe('a thing that was owed no sheet', () => {
  const LATE = {occurredAt: at('2026-02-28')};
  let device, plan;
  beforeEach(async () => {
    await add('env_limit');
    device = (await add('equipment')).id;
    plan = (await add('maintenance.plan', {device, frequency: 'yearly', firstDue: '2026-06-01'})).id;
  });

  test.each([
    ['a control on a device', () => add('iqc.qualitative', {device, ...LATE})],
    ['a control on no device', () => add('iqc.qualitative', LATE)],
    ['yearly maintenance', () => add('maintenance.performed', {device, plan, ...LATE})],
    [
      'a plan that was first due then',
      () => add('maintenance.plan', {device, frequency: 'yearly', firstDue: '2026-02-20'}),
    ],
    ['a device that was overdue then', () => add('equipment', {calibIntervalDays: 30, lastCalibDate: '2025-06-01'})],
  ])('has a card for as long as a late entry leaves it something to sign: %s', async (_, enter) => {
    await signTheMonth();
    const entry = await enter();
    expect([(await unsigned()).length, await cards()]).toEqual([1, ['February 2026']]);
    await lab.records.remove(entry.id, 'Wrong day');
    expect([await unsigned(), await cards()]).toEqual([[], []]);

    await enter();
    await lab.write(rebuildSchedules);
    expect(await cards()).toEqual(['February 2026']);
    await signAll();
    expect(await cards()).toEqual([]);
  });

  test('has a card from an import, until that is undone', async () => {
    await signTheMonth();
    const {assetNo} = (await lab.records.get(device)).values;
    const {title} = (await lab.records.get(plan)).values;
    const batch = await importLines(lab, 'maintenance', [
      'Asset no,Date,Plan,Work',
      `${assetNo},2026-02-27,${title},Oiled`,
    ]);
    expect([(await unsigned()).length, await cards()]).toEqual([1, ['February 2026']]);
    await lab.imports.undo(batch, 'Wrong file');
    expect([await unsigned(), await cards()]).toEqual([[], []]);
  });

  test('keeps its month due, and becomes a gap, if it is listed and left unsigned', async () => {
    await add('maintenance.performed', {device, plan});
    await moveClock(lab, '2026-03-02');
    await lab.monthEnd.sign(
      (await unsigned()).filter(({thing}) => thing.id !== device),
      {comment: 'Seen'},
    );
    expect([(await unsigned()).length, await cards(), await gaps()]).toEqual([1, ['February 2026'], []]);

    await moveClock(lab, '2026-04-01');
    expect(await gaps()).toEqual([expect.stringMatching('February 2026')]);
    await signAll();
    expect([await cards(), await gaps()]).toEqual([[], []]);
  });

  test('falls due in its own section as its month ends, though nothing was entered', async () => {
    await lab.records.update(device, {section: 'Reception'});
    await lab.records.update(plan, {firstDue: '2026-02-20'}, SLIP);
    lab.device.clock.set(new Date(at('2026-03-01')));
    lab = await relaunch(lab);
    expect(await cards()).toEqual(['February 2026 · Reception']);
    await lab.close();
  });

  test('is owed none for the months before its plan became daily', async () => {
    await signTheMonth();
    await lab.records.update(plan, {frequency: 'daily'});
    expect([await unsigned(), await cards()]).toEqual([[], []]);
  });

  test('has none for a late entry that shows on no sheet', async () => {
    await signTheMonth();
    await add('calibration', {device, ...LATE});
    expect([await unsigned(), await cards()]).toEqual([[], []]);
  });
});

describe.each([
  ['maintenance.plan', true, {frequency: 'daily'}],
  ['qc_series', true, {}],
  ['env_limit', false, {}],
  ['checklist', false, {frequency: 'daily'}],
])('a signed sheet that rests on a %s', (type, hasDevice, values) => {
  let record;
  beforeEach(async () => {
    record = await add(type, {...values, ...(hasDevice && {device: (await add('equipment')).id})});
    await add('env_limit', {location: 'Another place'});
    await signTheMonth();
  });

  test.each([
    ['closed on Sundays from a day in it', () => lab.records.update(record.id, {closedDays: ['sun']}, BACK)],
    ['corrected', () => lab.records.update(record.id, {closedDays: ['sun']}, SLIP)],
    ['ended on a day in it', () => lab.records.update(record.id, {endedOn: '2026-02-20'})],
  ])('falls due again when that is %s, and lists the change', async (_, change) => {
    await change();
    const [sheet, ...others] = await unsigned();
    expect([others, (await cards()).length]).toEqual([[], 1]);
    expect(await lab.signOffs.changes(sheet.record.id)).toMatchObject({count: 1, entries: [{}]});
    await signAll();
    expect(await cards()).toEqual([]);
  });

  test('stays signed when that changes from today', async () => {
    await lab.records.update(record.id, {closedDays: ['sun']});
    await lab.records.update(record.id, {endedOn: '2026-03-02'});
    expect([await unsigned(), await cards()]).toEqual([[], []]);
  });
});

test('a plan that is added or deleted reopens a sheet, and a change that alters no finding does not', async () => {
  const device = (await add('equipment')).id;
  const plan = await add('maintenance.plan', {device, frequency: 'daily'});
  await signTheMonth();
  await lab.records.update(plan.id, {title: 'Rinse'}, SLIP);
  await lab.records.update(plan.id, {closedDays: ['mon']}, {appliesFrom: '2026-02-25'});
  expect(await unsigned()).toEqual([]);

  const added = await add('maintenance.plan', {device, frequency: 'daily', occurredAt: at('2026-02-20')});
  expect(await unsigned()).toHaveLength(1);
  await signAll();
  await lab.records.remove(added.id, 'Wrong device');
  const [sheet] = await unsigned();
  expect((await lab.signOffs.changes(sheet.record.id)).count).toBe(1);
});

test('a sheet that is withdrawn and left so is a gap once the next month is over', async () => {
  await add('env_limit');
  await signTheMonth();
  await lab.signOffs.withdraw((await sheets())[0].record.id, 'Signed too soon');
  await moveClock(lab, '2026-03-31');
  expect(await gaps()).toEqual([]);
  await moveClock(lab, '2026-04-01');
  expect(await gaps()).toEqual([expect.stringMatching('February 2026')]);
});

test('an imported history and a paused month are listed, and are not due', async () => {
  await add('env_limit', {location: 'Fridge 1'});
  await importLines(lab, 'environment', ['Location,Date,Temperature', 'Fridge 1,2026-01-20 08:00,4']);
  await moveClock(lab, '2026-03-02');
  expect(await lab.monthEnd.sheets('2026-01-01')).toMatchObject([{isSigned: false, isDue: false}]);
  expect([await sheets(), await cards()]).toMatchObject([[{isDue: true}], ['February 2026']]);

  await add('cycle.pause', {recordType: 'audit.sheet', from: MONTH, resumesOn: '2026-03-01'});
  expect([await sheets(), await cards()]).toMatchObject([[{isSigned: false, isDue: false}], []]);
});

test('a sheet with no section keeps its card when the only section that shares it is paused', async () => {
  await add('env_limit');
  const {section} = (await add('env_limit', {section: 'Chemistry'})).values;
  await add('cycle.pause', {recordType: 'audit.sheet', source: section, from: MONTH});
  await moveClock(lab, '2026-03-02');
  expect(await cards()).toEqual(['February 2026']);
});

test('a last calibration that is typed in later takes away the sheet of the lapse that it ends', async () => {
  const {id} = await add('equipment', {calibIntervalDays: 365, lastCalibDate: '2025-02-20'});
  await moveClock(lab, '2026-03-02');
  expect(await cards()).toEqual(['February 2026']);
  await lab.records.update(id, {lastCalibDate: '2026-02-19'});
  expect([await sheets(), await cards()]).toEqual([[], []]);
});

test('a retirement that is entered late takes away the sheet of the month under way', async () => {
  const {id: device} = await add('equipment');
  await add('maintenance.plan', {device, frequency: 'monthly'});
  await signTheMonth();
  const months = async () => (await lab.schedules.open({sourceType: 'month_end'})).map(({part}) => part);
  expect(await months()).toEqual(['2026-03-01']);
  await add('equipment_event.retirement', {device, occurredAt: at('2026-02-25')});
  expect(await months()).toEqual([]);
});

import {chipOf} from '../../js/records/definitions/Describe';
import {deviceSheet} from '../../js/reports/sheets/DeviceSheet';
import {dueDates} from '../schedules/Bench';
import {at, moveClock} from '../support/TestLab';
import {explainBy, openBench, signSheet, wordsOfFindings} from './Bench';

const CALIBRATION = 'calibration.calibration';

test('a failed calibration of a meter that was in date shows on every screen, with an offer to take it out', async () => {
  const {lab, meter, log, poct, workbench, findings, audit} = await openBench();
  await log(CALIBRATION, {outcome: 'fail'});

  expect(await poct()).toEqual(['Calibration failed · Since 2 Mar 2026.']);
  expect(await lab.schedules.open({sourceType: 'calibration'})).toMatchObject([{status: 'due'}]);
  expect(chipOf(await lab.records.get(meter.id))).toEqual({tone: 'problem', label: 'Not fit'});
  expect(await findings('unfitNow')).toMatchObject([{clause: '6.5', title: 'Calibration failed'}]);
  expect((await audit('equipment')).slice(0, 2)).toEqual(['Meter: In use', 'Calibration failed: Failed']);

  const [{withdrawal}] = await lab.standing.unfitInUse();
  await lab.records.add(withdrawal.add, withdrawal.prefill);
  expect((await lab.records.get(meter.id)).values.status).toBe('out_of_service');
  expect(await workbench()).toEqual([]);
});

test('a failed calibration is still one finding on the next day', async () => {
  const {log, workUntil, findings} = await openBench();
  await log(CALIBRATION, {outcome: 'fail'});
  await workUntil('2026-03-03');
  expect(await findings('unfitNow', 'overdueCalibrations', 'unfitDevices')).toMatchObject([
    {title: 'Calibration failed'},
  ]);
});

test('the form of a failed check can take the device out of service', async () => {
  const {lab, meter, log} = await openBench();
  await log(CALIBRATION, {outcome: 'fail', takeOutOfService: true});
  expect((await lab.records.get(meter.id)).values.status).toBe('out_of_service');
});

test.each([
  ['calibration.verification', 'calibration.intermediate_check'],
  ['calibration.intermediate_check', 'calibration.verification'],
])('a failed %s stands until its like or a calibration passes, and not a %s', async (kind, other) => {
  const {log, poct, workbench} = await openBench();
  for (const mending of [kind, CALIBRATION]) {
    await log(kind, {outcome: 'fail'});
    await log(other, {outcome: 'pass'});
    expect([(await poct()).length, (await workbench()).length]).toEqual([1, 1]);
    await log(mending, {outcome: 'pass'});
    expect([await poct(), await workbench()]).toEqual([[], []]);
  }
});

test('the days under an open recall stay a finding once it is closed, until a nonconformity explains them', async () => {
  const {lab, log, workUntil, workbench, findings} = await openBench();
  const recall = await log('equipment_event.recall_or_adverse');
  await workUntil('2026-03-04');
  expect(await workbench()).toEqual(['A recall or adverse report is open']);

  await lab.records.update(recall.id, {closedOn: '2026-03-04'});
  const found = await findings('unfitDevices', 'unfitNow');
  expect(wordsOfFindings(found)).toEqual([
    'In use while a recall or adverse report was open: Meter · 2 days from 2 Mar to 3 Mar 2026',
  ]);
  await explainBy(lab, found[0].nonconformity);
  expect(await findings('unfitDevices')).toEqual([]);
});

test.each(['review', 'nonconformity'])('13 missed days of maintenance stay a finding until a %s', async (way) => {
  const {lab, log, findings} = await openBench();
  const plan = await log('maintenance.plan', {title: 'Daily wipe', frequency: 'daily'});
  await log('maintenance.performed', {plan: plan.id});
  await moveClock(lab, '2026-03-16');
  await log('maintenance.performed', {plan: plan.id});
  await lab.records.update(plan.id, {endedOn: '2026-03-16'});
  await moveClock(lab, '2026-04-01');

  const found = await findings('missedMaintenance');
  expect(wordsOfFindings(found)).toEqual([
    'Maintenance was missed on 13 days: Meter · Daily wipe · 13 days from 3 Mar to 15 Mar 2026',
  ]);
  await (way === 'review' ? signSheet : explainBy)(lab, found[0][way]);
  expect(await findings('missedMaintenance')).toEqual([]);
});

test('calibrating 60 days late leaves a finding for the days that ended overdue', async () => {
  const {lab, log, findings} = await openBench({meter: {calibIntervalDays: 30}});
  await moveClock(lab, '2026-05-01');
  await log(CALIBRATION, {outcome: 'pass'});

  const found = await findings('unfitDevices', 'overdueCalibrations');
  expect(wordsOfFindings(found)).toEqual([
    'In use while its calibration was overdue: Meter · 59 days from 3 Mar to 30 Apr 2026',
  ]);
  await explainBy(lab, found[0].nonconformity);
  expect(await findings('unfitDevices')).toEqual([]);
});

test('what a return to service asked for is overdue in the vertical audit, as on the Workbench', async () => {
  const {lab, log, addLevel, run, audit, workbench} = await openBench();
  const level2 = await addLevel('Level 2');
  await moveClock(lab, '2026-03-04');
  await log('equipment_event.fault', {takenOutOfService: true});
  await log('equipment_event.return_to_service', {needsCalibration: true, needsQc: true});
  await run();
  expect(await workbench()).toEqual(['Calibration is needed after its repair', 'QC is needed after its repair']);
  await run('100', {series: level2.id});
  expect(await workbench()).toEqual(['Calibration is needed after its repair']);

  await moveClock(lab, '2026-03-20');
  expect(await lab.schedules.open({sourceType: 'calibration'})).toMatchObject([{dueDate: '2026-03-04'}]);
  expect(await audit('equipment')).toContain('Calibration is overdue: Overdue');
});

test('daily maintenance that is closed at weekends and done on Friday is in date on Sunday', async () => {
  const {lab, log, audit, findings} = await openBench({today: '2026-03-06'});
  const plan = await log('maintenance.plan', {title: 'Wipe', frequency: 'daily', closedDays: ['sat', 'sun']});
  await log('maintenance.performed', {plan: plan.id});
  await moveClock(lab, '2026-03-10');

  const chips = await Promise.all(
    ['08', '09', '10'].map(async (day) => (await audit('equipment', `2026-03-${day}`)).at(-1)),
  );
  expect(chips).toEqual(['Wipe: In date', 'Wipe: Due that day', 'Wipe is overdue: Overdue']);
  expect(await findings('missedMaintenance')).toMatchObject([{detail: 'Meter · Wipe · 9 Mar 2026'}]);
});

test('a device is missing from the audit of a day before it was received', async () => {
  const {add, audit} = await openBench({today: '2027-01-07'});
  const device = await add('equipment', {name: 'New analyser', receivedOn: '2027-01-05'});
  const {id} = await add('test_menu', {device: device.id});

  expect(await audit('equipment', '2026-11-15', id)).toEqual(['New analyser: Missing']);
  expect((await audit('equipment', '2027-01-05', id))[0]).toBe('New analyser: In use');
});

test('an overdue service stays due beside a new plan, whose work does not clear it', async () => {
  const {lab, log} = await openBench({meter: {maintIntervalDays: 30, lastMaintDate: '2026-01-01'}});
  const plan = await log('maintenance.plan', {frequency: 'daily'});
  expect(await dueDates(lab, {sourceType: 'maintenance'})).toEqual(['2026-01-31', '2026-03-02']);

  await log('maintenance.performed', {plan: plan.id});
  expect(await dueDates(lab, {sourceType: 'maintenance'})).toEqual(['2026-01-31', '2026-03-03']);
  await log('maintenance.performed');
  expect(await dueDates(lab, {sourceType: 'maintenance'})).toEqual(['2026-03-03', '2026-04-01']);
});

test('routine plans wait while a device is out of service, but what was overdue stays so', async () => {
  const {lab, log, findings} = await openBench();
  const plan = await log('maintenance.plan', {title: 'Wipe', frequency: 'daily'});
  await log('maintenance.plan', {title: 'Service', frequency: 'yearly', firstDue: '2026-03-02'});
  await log('maintenance.performed', {plan: plan.id});
  await moveClock(lab, '2026-03-03');
  await log('equipment_event.fault', {takenOutOfService: true});
  await moveClock(lab, '2026-03-05');
  expect(await dueDates(lab, {sourceType: 'maintenance'})).toEqual(['2026-03-02']);

  await log('equipment_event.return_to_service');
  expect(await dueDates(lab, {sourceType: 'maintenance'})).toEqual(['2026-03-02', '2026-03-05']);
  expect(await findings('missedMaintenance')).toMatchObject([{detail: 'Meter · Service · 2 Mar 2026'}]);
});

test('an SOP made obsolete while a test and a device name it is out of force everywhere that day', async () => {
  const {lab, sop, poct, workbench, audit} = await openBench();
  await lab.documents.obsolete(sop.id, {reason: 'Withdrawn'});

  expect(await poct()).toEqual(['SOP-1 is obsolete · Since 2 Mar 2026.']);
  expect(await workbench()).toEqual(['SOP-1 is obsolete', 'SOP-1 is obsolete']);
  expect(await audit('procedure')).toEqual(['SOP-1 is obsolete: Obsolete']);
  expect(await audit('procedure', '2026-03-01')).toEqual(['SOP-1, version 1: In force']);
});

test('an overdue plan is red in its row and on its page until its work is done', async () => {
  const {lab, log} = await openBench();
  const plan = await log('maintenance.plan', {frequency: 'daily'});
  const other = await log('maintenance.plan', {frequency: 'yearly', firstDue: '2026-09-01'});
  const shown = async ({id}) => [chipOf(await lab.records.get(id)).label, (await lab.standing.of(id)).length];
  await moveClock(lab, '2026-03-04');
  expect(await shown(plan)).toEqual(['Overdue', 1]);
  expect(await shown(other)).toEqual(['Active', 0]);

  await log('maintenance.performed', {plan: plan.id});
  expect(await shown(plan)).toEqual(['Active', 0]);
});

test('a device’s PDF says why it is not fit, and does not date an overdue service by a daily wipe', async () => {
  const {lab, meter, log} = await openBench({meter: {maintIntervalDays: 30, lastMaintDate: '2026-01-01'}});
  await log('maintenance.performed', {plan: (await log('maintenance.plan', {frequency: 'daily'})).id});

  const [{facts, notes}] = (await deviceSheet(lab.inspector, {deviceId: meter.id, period: {}})).blocks;
  expect(notes).toContain('Maintenance is overdue · Due 31 Jan 2026');
  expect(facts).toContainEqual(expect.objectContaining({label: 'Last maintained', value: '1 Jan 2026'}));
});

test('typing a later last calibration leaves the days before it in date', async () => {
  const {lab, meter, audit, findings} = await openBench();
  await moveClock(lab, '2026-03-20');
  await lab.records.update(meter.id, {lastCalibDate: '2026-03-18'});

  expect(await audit('equipment', '2026-03-10')).toContain('Calibration: In date');
  expect(await findings('unfitDevices')).toEqual([]);
  expect(await dueDates(lab, {sourceType: 'calibration'})).toEqual(['2027-03-18']);
});

test('the days on which a test was run with no SOP in force stay a finding once it has another', async () => {
  const {lab, sop, test: glucose, add, workUntil, findings} = await openBench();
  await lab.documents.obsolete(sop.id, {reason: 'Withdrawn'});
  await workUntil('2026-03-05');
  const next = await add('document', {approvedOutside: true, version: '1', publishedOn: '2026-03-05'});
  await lab.records.update(glucose.id, {sop: next.id});

  const found = await findings('qcWithoutSop');
  expect(found).toMatchObject([{record: {id: sop.id}, detail: expect.stringContaining('from 3 Mar to 4 Mar 2026')}]);
  await explainBy(lab, found[0].nonconformity);
  expect(await findings('qcWithoutSop')).toEqual([]);
});

test('a fault that is dated back over days of QC leaves a finding for those days', async () => {
  const {lab, log, workUntil, findings} = await openBench();
  await workUntil('2026-03-05');
  await log('equipment_event.fault', {takenOutOfService: true, occurredAt: at('2026-03-02', '12:00')});
  await log('equipment_event.return_to_service');

  const found = await findings('qcWhileStopped');
  expect(found).toMatchObject([{detail: 'Meter · 2 days from 3 Mar to 4 Mar 2026'}]);
  await explainBy(lab, found[0].nonconformity);
  expect(await findings('qcWhileStopped')).toEqual([]);
});

import {typeOf} from '../../js/records/definitions/Definitions';
import {pausesUnder} from '../../js/schedules/CycleChanges';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-02', time: '06:00'});
});

const add = (type, values) => addSample(lab, type, values);
const notes = async () => (await lab.records.find({of: 'late_change'})).map(({values}) => values);

describe.each([
  ['maintenance.plan', 'maintenance.performed', {frequency: 'daily'}],
  ['checklist', 'safety.routine_check', {frequency: 'daily'}],
  ['env_limit', 'environment', {}],
  ['qc_series', 'iqc.quantitative', {cycleDays: 1}],
  ['qc_panel', 'iqc.panel', {due: 'cycle', cycleDays: 1}],
  ['equipment', 'calibration.calibration', {calibIntervalDays: 28, lastCalibDate: '2026-02-01'}],
])('a %s that is deleted with no entry', (type, recordType, values) => {
  test('leaves inspectors a note of its overdue days', async () => {
    const {id} = await add(type, values);
    await moveClock(lab, '2026-03-06');
    await lab.records.remove(id, 'Not needed');
    const shown = await lab.inspector.read((scope) => pausesUnder(scope, typeOf(recordType).clauseRefs[0], {}));
    expect(shown).toMatchObject([{values: {recordType, change: 'deleted', from: '2026-03-02', to: '2026-03-05'}}]);
  });
});

test('a plan leaves none if it had not fallen due, or is deleted on the day it was entered', async () => {
  const plan = (firstDue) => add('maintenance.plan', {frequency: 'monthly', firstDue});
  await lab.records.remove((await plan('2026-02-01')).id, 'Wrong device');
  const {id} = await plan('2026-03-20');
  await moveClock(lab, '2026-03-06');
  await lab.records.remove(id, 'Not needed');
  expect(await notes()).toEqual([]);
});

test.each(['plan', 'device'])('a group’s plan that was never done leaves one when the %s is deleted', async (what) => {
  const {id: group} = await add('device_group');
  const device = await add('equipment', {name: 'Ward meter', group});
  const plan = await lab.records.add('maintenance.plan', {title: 'Wipe', frequency: 'daily', group});
  await moveClock(lab, '2026-03-06');
  await lab.records.remove({plan, device}[what].id, 'Not needed');
  expect(await notes()).toMatchObject([{cycleName: expect.stringContaining('Ward meter'), change: 'deleted'}]);
});

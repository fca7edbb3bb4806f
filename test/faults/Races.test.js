import {addSample, sampleInput} from '../support/Samples';
import {currentOperator, openTestLab, relaunch, tileCount} from '../support/TestLab';

test('two settings changed at once are both kept', async () => {
  const lab = await openTestLab();

  await Promise.all([lab.settings.update({leadDays: 14}), lab.settings.update({department: 'Haematology'})]);

  expect((await relaunch(lab)).store.getState().settings).toMatchObject({leadDays: 14, department: 'Haematology'});
});

test('a record that waited behind a change of settings is judged by the new ones', async () => {
  const lab = await openTestLab();
  const input = await sampleInput(lab, 'critical_value');

  const [, call] = await Promise.all([
    lab.settings.update({criticalMinutes: 10}),
    lab.records.add('critical_value', input),
  ]);

  expect(call.values.limitMinutes).toBe('10');
});

test('switching operator while the phone is being handed over does not unlock it', async () => {
  const lab = await openTestLab();
  const jun = await lab.operators.save({name: 'Jun Tan'});

  await Promise.all([lab.session.update({inspecting: true}), lab.operators.switchTo(jun.id)]);

  expect((await relaunch(lab)).store.getState().session).toEqual({inspecting: true, operatorId: jun.id});
});

test('no read sees a change before the views have been told of it', async () => {
  const lab = await openTestLab();
  const saving = lab.records.add('test_menu', {name: 'Glucose'});

  const listed = await lab.records.count({of: 'test_menu'});

  expect([listed, tileCount(lab, 'test_menu')]).toEqual([1, 1]);
  await saving;
});

test('of a device deleted and calibrated at once, only the first happens', async () => {
  const lab = await openTestLab();
  const device = await addSample(lab, 'equipment');
  const calibration = await sampleInput(lab, 'calibration', {device: device.id});

  const outcomes = await Promise.allSettled([
    lab.records.remove(device.id, 'Entered twice'),
    lab.records.add('calibration', calibration),
  ]);

  expect(outcomes).toMatchObject([{status: 'fulfilled'}, {reason: {problems: {device: {key: 'problems.linkGone'}}}}]);
});

test('whoever takes over from a deactivated operator goes on signing until someone switches', async () => {
  const lab = await openTestLab();
  const maya = currentOperator(lab);
  await lab.operators.save({name: 'Jun Tan'});
  await lab.operators.save({id: maya.id, active: false});

  await lab.operators.save({name: 'Aaron Blake'});
  await lab.operators.save({id: maya.id, active: true});

  expect((await lab.history.page()).entries[0].operatorName).toBe('Jun Tan');
  expect(currentOperator(await relaunch(lab)).name).toBe('Jun Tan');
});

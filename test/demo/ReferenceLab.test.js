import {openReferenceLab} from '../support/ReferenceLab';

let lab;
beforeAll(async () => (lab = await openReferenceLab()), 300000);
afterAll(() => lab.close());

test.each([
  ['equipment', 60],
  ['env_limit', 14],
  ['maintenance.plan', 23],
  ['test_menu', 54],
  ['document', 180],
  ['qc_series', 196],
  ['personnel.profile', 65],
])('the reference lab has its full register of %s', async (of, total) => {
  expect(await lab.records.count({of})).toBe(total);
});

test('its work runs from the start of last month until now, and only the scripted entries fail', async () => {
  expect((await lab.records.latest({of: 'iqc', oldestFirst: true})).day).toBe('2026-12-01');
  expect((await lab.records.latest({of: 'iqc'})).day).toBe('2027-01-07');
  expect(await lab.records.count({of: 'iqc', state: 'rejected'})).toBe(4);
});

test('every kind of its work can be worded in a reminder', async () => {
  await lab.device.notifier.requestPermission();
  await lab.reminders.update();
  expect(lab.device.notifier.scheduled()[0].body).toMatch(/Temperature round[^]*QC/);
});

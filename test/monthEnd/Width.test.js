import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab} from '../support/TestLab';

const LAST_MONTH = {occurredAt: at('2026-02-20')};

/** A lab of so many devices, each with a control and a daily plan, whose February is signed. */
async function labOf(width) {
  const lab = await openTestLab({today: '2026-02-10'});
  const add = (type, values) => addSample(lab, type, values);
  const idle = await add('equipment');
  let series;
  for (let n = 0; n < width; n++) {
    const {id: device} = await add('equipment');
    await add('maintenance.plan', {device, frequency: 'daily'});
    series = await add('qc_series', {device, lot: `Lot ${n}`});
  }
  await moveClock(lab, '2026-03-02');
  await lab.monthEnd.sign(await lab.monthEnd.sheets('2026-02-01'), {comment: 'Seen'});
  return {lab, add, device: idle.id, series: series.id};
}

const SAVES = {
  'a new device': ({add}) => add('equipment'),
  'a new plan': ({add, device}) => add('maintenance.plan', {device, frequency: 'weekly'}),
  'a late calibration': ({add, device}) => add('calibration.calibration', {device, ...LAST_MONTH}),
  'a late QC result': ({add, series}) => add('iqc.quantitative', {series, ...LAST_MONTH}),
};

async function recordsReadFor(save, width) {
  const parts = await labOf(width);
  const [connection] = parts.lab.device.database.connections.values();
  const execute = jest.spyOn(connection, 'execute');
  await save(parts);
  const rows = await Promise.all(execute.mock.results.map(({value}) => value));
  return rows.flat().filter(({packed}) => packed).length;
}

test.each(Object.keys(SAVES))('%s reads no more records in a wider lab', async (name) => {
  const few = await recordsReadFor(SAVES[name], 2);
  expect(few).toBeGreaterThan(0);
  expect(await recordsReadFor(SAVES[name], 8)).toBe(few);
});

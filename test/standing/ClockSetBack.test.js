import {at, moveClock} from '../support/TestLab';
import {openBench} from './Bench';

const DAY = '2026-03-03';

const hcg = (control, passes) => ({analyte: 'hCG', control, outcome: passes ? 'as_expected' : 'invalid'});

const ENTRIES = {
  'a QC result': (bench) => (passes) => bench.run(passes ? '100' : '120'),
  async 'a QC result on the next lot'(bench) {
    const next = await bench.addLevel('Level 1', {lot: 'Next'});
    return (passes) => (passes ? bench.run() : bench.run('120', {series: next.id}));
  },
  'one side of a qualitative control': (bench) => (passes) =>
    bench.add('iqc.qualitative', hcg(passes ? 'both' : 'positive', passes)),
  'a calibration': (bench) => (passes) => bench.log('calibration.calibration', {outcome: passes ? 'pass' : 'fail'}),
  async 'a panel’s run'(bench) {
    const {id: panel} = await bench.log('qc_panel');
    return (passes) => bench.add('iqc.panel', {panel, answers: [{item: 'Clean', answer: passes ? 'Yes' : 'No'}]});
  },
};

describe.each(['09:00', '13:58'])('with the clock set back from 14:00 to %s', (time) => {
  test.each(Object.keys(ENTRIES))('%s that fails follows the day’s earlier pass', async (name) => {
    const bench = await openBench();
    const enter = await ENTRIES[name](bench);
    await moveClock(bench.lab, DAY, '14:00');
    await enter(true);
    await moveClock(bench.lab, DAY, time);

    expect(await enter(false)).toMatchObject({occurredAt: at(DAY, '14:00'), createdAt: at(DAY, time)});
    expect(await bench.workbench()).toEqual([expect.stringMatching(/failed/)]);
    await enter(true);
    await enter(true);
    expect(await bench.workbench()).toEqual([]);
  });

  test('a fault, whose form starts with the clock’s time, follows the day’s earlier return', async () => {
    const {lab, log, meter} = await openBench();
    const FAULT = 'equipment_event.fault';
    await log(FAULT, {takenOutOfService: true});
    await moveClock(lab, DAY, '14:00');
    await log('equipment_event.return_to_service');
    await moveClock(lab, DAY, time);
    await log(FAULT, {...(await lab.records.defaults(FAULT)), takenOutOfService: true});
    expect((await lab.records.get(meter.id)).values.status).toBe('out_of_service');
  });
});

test('a failure still follows once the earlier time is said to be wrong, and other entries keep their time', async () => {
  const {lab, run, add, workbench} = await openBench();
  await moveClock(lab, DAY, '14:00');
  await run();
  await moveClock(lab, DAY, '09:00');
  await lab.history.confirmClock('Wrong time zone');

  expect((await add('environment')).occurredAt).toBe(at(DAY, '09:00'));
  await run('120');
  expect((await run('100', {occurredAt: at(DAY, '07:00')})).occurredAt).toBe(at(DAY, '07:00'));
  expect(await workbench()).toEqual([expect.stringMatching(/failed/)]);
});

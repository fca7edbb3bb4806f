import {moveClock} from '../support/TestLab';
import {openBench} from './Bench';

const answers = (answer) => [{item: 'Clean', answer}];

test.each([
  ['a QC result', (bench) => (passes) => bench.run(passes ? '100' : '120')],
  [
    'a qualitative control',
    (bench) => (passes) => bench.log('iqc.qualitative', {analyte: 'hCG', outcome: passes ? 'as_expected' : 'invalid'}),
  ],
  ...['calibration', 'verification', 'intermediate_check'].map((kind) => [
    `a device’s ${kind}`,
    (bench) => (passes) => bench.log(`calibration.${kind}`, {outcome: passes ? 'pass' : 'fail'}),
  ]),
  [
    'a panel’s run',
    async (bench) => {
      const {id: panel} = await bench.log('qc_panel');
      return (passes) => bench.add('iqc.panel', {panel, answers: answers(passes ? 'Yes' : 'No')});
    },
  ],
])('%s that a wrong clock dated next month hides no failure from the Workbench', async (_, setUp) => {
  const bench = await openBench();
  const enter = await setUp(bench);
  await moveClock(bench.lab, '2026-04-03');
  await enter(true);
  await moveClock(bench.lab, '2026-03-03');
  expect(await bench.workbench()).toEqual([]);

  await enter(false);
  expect(await bench.workbench()).toEqual([expect.stringMatching(/failed/)]);
  await enter(true);
  await enter(true);
  expect(await bench.workbench()).toEqual([]);
});

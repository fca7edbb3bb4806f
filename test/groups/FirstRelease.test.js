import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {inputOf} from '../../js/records/definitions/Values';
import {freshInstall, restore} from '../backup/Labs';
import {moveClock, problemsOf, relaunch} from '../support/TestLab';

test('the first release’s records are still renewed, and kept unique, by new ones', async () => {
  const installed = await freshInstall();
  await moveClock(installed, '2026-03-09');
  const backup = new Uint8Array(readFileSync(join(__dirname, '../fixtures/format-1.clausebook')));
  await restore(installed, backup, 'format one fixture');
  const lab = await relaunch(installed);

  for (const of of ['competency.assessment', 'competency.authorization', 'training.technical']) {
    const old = await lab.records.latest({of});
    expect((await lab.records.add(of, inputOf(old))).subject).toBe(old.subject);
  }
  const series = await lab.records.latest({of: 'qc_series'});
  expect(await problemsOf(lab.records.add('qc_series', inputOf(series)))).toEqual({lot: 'problems.duplicate'});
  await lab.close();
});

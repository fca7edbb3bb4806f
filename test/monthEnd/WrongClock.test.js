import {openLab} from '../../js/Lab';
import {exportBackup, restore} from '../backup/Labs';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab} from '../support/TestLab';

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

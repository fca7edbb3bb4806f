import {openLab} from '../../js/Lab';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';
import {atEachStep, withFault} from './Injection';

// Reminders follow a refresh on a timer, and would take steps of their own.
jest.useFakeTimers();

test.each(['error', 'full'])(
  'after a fault (%s) at any step of a month’s turn, the next refresh gives its card',
  async (kind) => {
    const first = await openTestLab({today: '2026-02-10'});
    await addSample(first, 'equipment', {calibIntervalDays: 30, lastCalibDate: '2026-01-20'});
    await first.close();
    const {device, during} = withFault(first.device, kind);
    const lab = await openLab(device);
    const monthsDue = async () => (await lab.schedules.open({sourceType: 'month_end'})).map(({part}) => part);

    const outcomes = await atEachStep(async (nth) => {
      await moveClock(lab, '2026-02-28');
      expect(await monthsDue()).toEqual([]);
      const outcome = await during(
        () => moveClock(lab, '2026-03-01').then(() => lab.database.exclusive(() => {})),
        nth,
      );
      await jest.advanceTimersByTimeAsync(0);
      await lab.refresh();
      expect(await monthsDue()).toEqual(['2026-02-01']);
      return outcome;
    });
    expect(outcomes).toContain('done');
  },
);

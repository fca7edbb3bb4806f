import {SHEET} from '../../js/monthEnd/Kinds';
import {entryOf} from '../../js/schedules/Tasks';
import {lastDays} from '../../js/utilities/Dates';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';

const REVIEW = 'management_review.review';

async function labWith(type, recordType, today) {
  const lab = await openTestLab({today: '2026-03-02'});
  await addSample(lab, type);
  await moveClock(lab, today);
  const found = async (days = 90) =>
    (await lab.gaps.find(lastDays(lab.store.getState().today, days))).filter(({check}) => check === 'overdueReviews');
  return {lab, found, pause: (from, resumesOn) => addSample(lab, 'cycle.pause', {recordType, from, resumesOn})};
}

test.each(['2027-04-01', '2027-01-01'])('an overdue review paused from %s is a gap until it is held', async (from) => {
  const {lab, found, pause} = await labWith(REVIEW, REVIEW, '2027-04-01');
  await pause(from);
  expect((await lab.schedules.overdue()).filter(({type}) => type === REVIEW)).toEqual([]);
  expect(await found()).toMatchObject([{clause: '8.9', detail: expect.stringMatching(/2 Mar 2027, and paused/)}]);
  expect(entryOf((await found())[0].item).add).toBe(REVIEW);

  await addSample(lab, REVIEW);
  expect(await found()).toEqual([]);
});

test('a review paused in time is no gap, and is one gap once the pause is over', async () => {
  const {lab, found, pause} = await labWith(REVIEW, REVIEW, '2027-03-02');
  await pause('2027-02-01', '2027-04-10');
  await moveClock(lab, '2027-04-01');
  expect(await found()).toEqual([]);
  await moveClock(lab, '2027-04-20');
  expect(await found()).toMatchObject([{detail: expect.stringMatching(/10 Apr 2027$/)}]);
});

test('a month can be paused while it is being signed', async () => {
  const {lab, found, pause} = await labWith('env_limit', SHEET, '2026-04-30');
  await pause('2026-03-01');
  await moveClock(lab, '2026-06-10');
  expect(await found()).toEqual([]);
});

test('a month that was already a gap stays one, in each period that holds its pause', async () => {
  const {lab, found, pause} = await labWith('env_limit', SHEET, '2026-04-01');
  const {id} = await pause('2026-04-01');
  await moveClock(lab, '2026-05-01');
  await lab.records.update(id, {from: '2026-03-01'}, {reason: 'Signed on paper'});
  expect(await found()).toMatchObject([{detail: expect.stringMatching(/March 2026.*paused/)}]);

  await moveClock(lab, '2026-09-01');
  expect([(await found()).length, (await found(365)).length]).toEqual([0, 1]);
});

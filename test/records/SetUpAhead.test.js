import {reasonOf} from '../../js/poct/Readiness';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, SLIP} from '../support/TestLab';

const [NEXT_YEAR, TODAY, MARCH] = ['2027-03-02', '2026-03-02', '2026-03-01'];

/** A new lab, in which `setUp(lab)` gives the records that it adds under next year's date. */
async function setUpAhead(setUp) {
  const lab = await openTestLab({today: NEXT_YEAR});
  const records = await setUp(lab);
  await moveClock(lab, TODAY);
  const correct = () => Promise.all(records.map(({id}) => lab.records.update(id, {occurredAt: at(TODAY)}, SLIP)));
  return {lab, records, correct, confirm: () => lab.history.confirmClock('The year was wrong')};
}

describe.each([
  ['confirm', 'correct'],
  ['correct', 'confirm'],
])('after the steps %s and %s', (...steps) => {
  async function putRight(setUp) {
    const ahead = await setUpAhead(setUp);
    for (const step of steps) {
      await ahead[step]();
    }
    return ahead;
  }

  test('a fridge that was set up under next year’s date owes this year’s months', async () => {
    const {lab} = await putRight(async (one) => [await addSample(one, 'handover'), await addSample(one, 'env_limit')]);
    await moveClock(lab, '2026-04-01');

    expect(await lab.schedules.open({sourceType: 'month_end'})).toMatchObject([{part: MARCH}]);
    expect(await lab.monthEnd.sheets(MARCH)).toMatchObject([{isDue: true}]);
  });

  test('a device that was set up then, and never calibrated, is unfit now', async () => {
    const {lab} = await putRight(async (one) => [
      await addSample(one, 'equipment', {isPoct: true, calibIntervalDays: 365, lastCalibDate: null}),
    ]);
    await moveClock(lab, '2026-03-03');

    expect(await lab.schedules.overdue()).toMatchObject([{dueDate: TODAY}]);
    const [{cells}] = await lab.poct.readiness();
    expect(cells.filter(({isMet}) => !isMet).map(reasonOf)).toContainEqual(expect.stringMatching(/calibrat/i));
  });
});

test('the time of entry stays, and so does the day on which a log entry was made late', async () => {
  const {lab, records, confirm} = await setUpAhead(async (one) => [
    await addSample(one, 'env_limit'),
    await addSample(one, 'handover', {occurredAt: at('2027-03-01')}),
  ]);
  await confirm();

  expect(await Promise.all(records.map(({id}) => lab.records.get(id)))).toMatchObject([
    {createdAt: records[0].createdAt, createdDay: TODAY},
    {createdAt: records[1].createdAt, createdDay: NEXT_YEAR},
  ]);
});

test('a time that is called wrong in error moves no day of set-up', async () => {
  const lab = await openTestLab({today: TODAY});
  const {id} = await addSample(lab, 'env_limit');
  await moveClock(lab, NEXT_YEAR);
  const recent = await addSample(lab, 'equipment');
  await moveClock(lab, '2020-01-01');
  await lab.history.confirmClock('To be rid of the banner');

  expect(await lab.records.get(id)).toMatchObject({createdDay: TODAY});
  expect(await lab.records.get(recent.id)).toMatchObject({createdDay: NEXT_YEAR});
});

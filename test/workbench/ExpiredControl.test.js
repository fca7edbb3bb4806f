import {loadWorkbench} from '../../js/workbench/Boards';
import {cardOf} from '../../js/workbench/CardText';
import {addResult, addSeries} from '../qc/QcLab';
import {moveClock, openTestLab, SLIP} from '../support/TestLab';
import {listedCards} from './Listed';

const TODAY = '2026-03-03';

test.each([
  ['a lot in date passes', async (lab) => addResult(lab, await addSeries(lab, {lot: 'Fresh'}), '100')],
  ['its expiry is put right', (lab, {id}) => lab.records.update(id, {lotExpiry: '2027-03-02'}, SLIP)],
])('QC that passed on an expired lot is not done until %s', async (_, mend) => {
  const lab = await openTestLab({today: '2026-03-02'});
  const series = await addSeries(lab, {lotExpiry: '2026-03-02'});
  await moveClock(lab, TODAY);
  await addResult(lab, series, '100');
  const chips = async () => (await listedCards(lab, 'today')).map((items) => cardOf(items, TODAY).chip);

  expect(await chips()).toMatchObject([{label: 'Expired lot', tone: 'problem'}]);
  expect(await loadWorkbench(lab)).toMatchObject({
    unfit: [{reason: 'controlExpired'}],
    today: {cards: [], done: 0, above: 1, total: 1},
  });

  await mend(lab, series);
  expect(await chips()).toMatchObject([{label: 'Done', tone: 'done'}]);
});

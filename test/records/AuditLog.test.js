import {moveClock, openTestLab} from '../support/TestLab';

test('the audit log can be narrowed to the local days on which changes were made', async () => {
  const lab = await openTestLab({today: '2026-03-01'});
  for (const time of ['2026-03-04 23:59', '2026-03-05 00:00', '2026-03-06 23:59', '2026-03-07 00:00']) {
    await moveClock(lab, ...time.split(' '));
    await lab.records.add('equipment', {assetNo: time, name: time});
  }
  const period = {from: '2026-03-05', to: '2026-03-06'};
  const names = async (filter) => (await lab.history.page(filter)).entries.map(({name}) => name);

  expect(await names({period})).toEqual(['2026-03-06 23:59', '2026-03-05 00:00']);
  expect(await names({period, action: 'delete'})).toEqual([]);
});

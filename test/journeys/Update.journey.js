import {askForReindex} from '../../database/AskForReindex';
import {expect, test} from './support/Journey';
import {addDevice, expectTile, setUpLab} from './support/Steps';

const ADD_UNINDEXED_SPECIMENS = `
  WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 10000)
  INSERT INTO record (id, type, occurred_at, day, filing_key, operator_id, created_at, created_day, search, data)
  SELECT n, 'specimen_nc.rejected', occurred_at, day, '', operator_id, created_at, created_day, '',
    json_object('accessionNo', 'A' || n, 'reason', 'clotted')
  FROM record, numbers`;

test('the first launch after an update shows its progress, and then opens the lab', async ({page, phone}) => {
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-1', name: 'Balance'});
  await phone.sql(ADD_UNINDEXED_SPECIMENS);
  await phone.sql(askForReindex);
  // It may be over too soon to be caught by looking.
  await page.addInitScript(() =>
    new window.MutationObserver(() => {
      window.progressShown ||= /\d+%\s*Preparing your records/.test(document.body?.textContent);
    }).observe(document, {childList: true, subtree: true}),
  );

  await phone.open('/');

  await expectTile(page, 'Nonconforming specimens', 10000);
  expect(await page.evaluate(() => window.progressShown)).toBe(true);
});

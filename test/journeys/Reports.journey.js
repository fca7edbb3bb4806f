import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {pathToFileURL} from 'node:url';
import {csvRows, HOSTILE, openPack} from '../reports/Reading';
import {expect, test} from './support/Journey';
import {printedPages} from './support/PrintedPages';
import {
  addDevice,
  button,
  card,
  choose,
  goHome,
  openCategory,
  openSetting,
  pick,
  save,
  setUpLab,
  shown,
  tap,
  type,
} from './support/Steps';

const SCRIPT = '<script>alert(1)</script>';

const exportSheet = (page) => page.getByRole('dialog', {name: 'Export'});

async function choosePeriod(page, name) {
  await card(exportSheet(page), 'Period').click();
  await page.getByRole('radio', {name}).click();
}

test('every report prints to PDF with users’ text as typed, and a list’s headings on each page', async ({
  page,
  phone,
}) => {
  test.slow();
  async function print(title) {
    const tab = await phone.catchOpened(() => tap(page, 'Share'));
    await expect(tab.getByRole('heading', {level: 1})).toContainText(title);
    await expect(tab.getByText(HOSTILE, {exact: true})).toBeVisible();
    await expect(tab.locator('script')).toHaveCount(0);
    const pages = await printedPages(tab, test.info().outputPath(`${title}.pdf`));
    expect(pages[0]).toContain(SCRIPT);
    expect(pages[0]).toMatch(/Period: .*Made by Maya Okafor on/);
    expect(pages.filter((text) => !text.includes(title))).toEqual([]);
    expect(pages.at(-1)).toContain('It is not a medical device');
    return pages;
  }

  await phone.openDemo();
  await openSetting(page, 'Department');
  await type(page, 'Department name', HOSTILE);
  await save(page);

  await openCategory(page, 'Temperature and humidity');
  await tap(page, 'Export');
  await expect(shown(page, 'A PDF holds at most 1,000 records')).toBeVisible();
  await expect(button(page, 'Share')).toBeDisabled();
  await choosePeriod(page, 'Last 30 days');
  const list = await print('Temperature and humidity');
  expect(list.length).toBeGreaterThan(3);
  for (const text of list.filter((one) => one.includes('Reading:'))) {
    expect(text).toMatch(/Date\s*Record\s*Details\s*Status\s*Signed by/);
  }

  await card(page, 'Month chart').click();
  await tap(page, 'Previous month');
  await tap(page, 'Export');
  expect((await print('Temperature,')).join()).toContain('Excursions');

  await openCategory(page, 'Internal quality control');
  await card(page, 'QC chart').click();
  await pick(page, 'Analyte', /^Glucose/);
  await tap(page, 'Export');
  expect((await print('QC chart')).join()).toMatch(/Mean.*SD.*CV.*Rule hits/);

  await openCategory(page, 'Equipment register');
  await page.getByRole('searchbox').fill('osmometer');
  await card(page, 'Osmometer').click();
  await expect(page.getByRole('tab', {name: 'Overview'})).toBeVisible();
  await tap(page, 'Export');
  expect((await print('Equipment history')).join()).toContain('Calibration and checks');

  await goHome(page, 'Inspection');
  await card(page, 'Vertical audit').click();
  await pick(page, 'Test', /^Glucose/);
  await tap(page, 'Export');
  expect((await print('Vertical audit')).join()).toContain('Who was authorized');
});

test('a record leaves as a CSV and in an evidence pack, which opens offline with no broken link', async ({
  page,
  context,
  phone,
}) => {
  const certificate = {name: '证书 #1 (100%).txt', mime: 'text/plain', bytes: 'Calibrated and found good'};
  await setUpLab(page, phone);
  await context.setOffline(true);
  await openSetting(page, 'Evidence pack');
  await expect(shown(page, 'These clauses have no records in this period')).toBeVisible();
  await expect(button(page, 'Make pack')).toBeDisabled();

  await addDevice(page, {assetNo: '=1+1', name: HOSTILE}, async () => {
    await phone.chooseFile(certificate, () => tap(page, 'Files'));
    await expect(shown(page, certificate.name)).toBeVisible();
  });
  await tap(page, 'Export');
  await choose(page, 'Format', 'CSV spreadsheet');
  const csv = await phone.catchShared(() => tap(page, 'Save to files'));
  expect(csv.name).toMatch(/ Equipment register\.csv$/);
  expect(csvRows(csv.bytes)).toMatchObject([{'Asset number': "'=1+1", Name: HOSTILE}]);
  await expect(exportSheet(page)).toBeHidden();

  await openSetting(page, 'Evidence pack');
  await expect(shown(page, 'The pack is not encrypted')).toBeVisible();
  await card(page, 'Clauses').click();
  await page.getByRole('checkbox', {name: '§6.4 Equipment'}).click();
  await tap(page, 'Done');
  await expect(shown(page, '1 record · 1 file')).toBeVisible();
  await tap(page, 'Make pack');
  const {entries, broken, unreachable} = openPack((await phone.catchShared(() => tap(page, 'Share'))).bytes);
  expect([broken, unreachable]).toEqual([[], []]);

  const unpacked = (name) => test.info().outputPath('pack', name);
  for (const [name, bytes] of Object.entries(entries)) {
    await mkdir(dirname(unpacked(name)), {recursive: true});
    await writeFile(unpacked(name), bytes);
  }
  const browser = await context.newPage();
  await browser.goto(pathToFileURL(unpacked('index.html')).href);
  await browser.getByRole('row', {name: '§6.4.2'}).getByRole('link', {name: 'Equipment register'}).click();
  await expect(browser.getByRole('cell', {name: HOSTILE})).toBeVisible();
  await browser.getByRole('link', {name: certificate.name}).click();
  await expect(browser.getByText(certificate.bytes)).toBeVisible();
});

import {errorText} from '../../js/locale/Locale';
import {categories} from '../../js/records/definitions/Definitions';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, SLIP} from '../support/TestLab';
import {HOSTILE, tableRows, wordsOf} from './Reading';
import {
  addFridge,
  addPrivateRecords,
  cancelledJob,
  exportedCsv,
  logReadings,
  MARCH,
  printed,
  SECRETS,
} from './ReportLab';

const READINGS = {title: 'Temperature and humidity', filter: {of: 'environment', period: {}}};

const printedList = (lab, filter) => printed(lab, 'list', {title: 'List', filter: {period: {}, ...filter}});

test('a CSV holds the live records of the period, oldest first, with numbers as numbers and formulas inert', async () => {
  const lab = await openTestLab();
  const freezer = await addFridge(lab, {location: '冷冻室, 第2号', min: '-86', max: '-70'});
  const read = (day, value, more) =>
    lab.records.add('environment', {limit: freezer.id, value, occurredAt: at(day, '07:30'), ...more});
  await read('2026-03-05', '-65,5', {correctiveNote: '=1+1\n"Engineer" called'});
  await read('2026-03-02', '-80');
  await read('2026-02-28', '-79');
  await lab.records.remove((await read('2026-03-03', '-78')).id, 'Wrong freezer');

  expect(await exportedCsv(lab, {of: 'environment', period: MARCH})).toMatchObject([
    {Date: '2026-03-02 07:30', Reading: '-80', 'Reading: unit': '°C', 'Entered later': '2026-03-05'},
    {
      Location: '冷冻室, 第2号 · Temperature',
      Reading: '-65.5',
      'Record status': 'Out of range',
      'Corrective action': '\'=1+1\n"Engineer" called',
      'Signed by': 'Maya Okafor',
      'Entered later': '',
    },
  ]);
});

test('a CSV has columns for sections and groups only once the lab has them', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'equipment');
  const row = async () => (await exportedCsv(lab, {of: 'equipment', period: {}}))[0];
  expect(Object.keys(await row()).filter((heading) => /section|group/i.test(heading))).toEqual([]);

  await lab.records.update(id, {section: 'Chemistry'});
  expect(await row()).toMatchObject({Section: 'Chemistry'});
});

test('a shared CSV is UTF-8 with one BOM, and a title cannot lead its name out of the folder', async () => {
  const lab = await openTestLab();
  await logReadings(lab, await addFridge(lab), 501);

  await lab.reports.send(await lab.reports.csv({...READINGS, title: '<b>../x'}), 'share');

  const [{name, mime, bytes}] = lab.device.sharer.shared;
  expect([name, mime]).toEqual(['2026-03-05 b x.csv', 'text/csv']);
  expect(Buffer.from(bytes).toString().lastIndexOf('\ufeff')).toBe(0);
});

test.each([1000, 1201])('a CSV of %i records has each once, and is written in pieces', async (count) => {
  const lab = await openTestLab();
  await logReadings(lab, await addFridge(lab), count);
  const append = jest.spyOn(lab.device.files, 'append');

  const rows = await exportedCsv(lab, READINGS.filter);

  expect(rows.map((row) => row.Note)).toEqual(Array.from({length: count}, (_, n) => `No${n + 1}`));
  expect(append.mock.calls.length).toBeGreaterThan(2);
});

test('every category exports under headings that do not repeat, and prints with no id or ISO time', async () => {
  const lab = await openTestLab();
  for (const {id, types} of categories) {
    await addSample(lab, types[0].id, {note: `About ${id}`});
    const rows = await exportedCsv(lab, {of: id});
    const words = wordsOf(await printedList(lab, {of: id}));

    expect(rows.map((row) => row.Note)).toContain(`About ${id}`);
    expect(Object.keys(rows[0]).filter((heading) => /_1$/.test(heading))).toEqual([]);
    expect(words).toContain(`About ${id}`);
    expect(words).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}|\d{4}-\d\d-\d\d|undefined|\[object/);
  }
});

test('no two fields of a kind share a label, which would give them one CSV column', () => {
  for (const {id, fields} of categories.flatMap((category) => category.types)) {
    const labels = fields.filter((field) => !field.hidden).map((field) => `${id} ${field.label}`);
    expect(labels).toEqual([...new Set(labels)]);
  }
});

test('a PDF says whose it is, what it covers, who made it and when, and how the list was narrowed', async () => {
  const lab = await openTestLab();
  const fridge = await addFridge(lab);
  await lab.records.add('environment', {limit: fridge.id, value: '5'});
  const warm = await lab.records.add('environment', {limit: fridge.id, value: '9', correctiveNote: 'Engineer called'});
  await moveClock(lab, '2026-03-06', '08:15');
  await lab.records.update(warm.id, {value: '9.5'}, SLIP);

  const html = await printedList(lab, {of: 'environment', state: 'out_of_range', query: 'enginer', period: MARCH});

  expect(wordsOf(html)).toMatch(/^Clinical Chemistry List 1 record .* Status: Out of range · Search: “engineer”/);
  expect(wordsOf(html)).toContain('Period: 1 Mar 2026 to 31 Mar 2026 Made by Maya Okafor on 6 Mar 2026, 08:15');
  expect(wordsOf(html)).toContain('It is not a medical device');
  expect(tableRows(html)).toEqual([expect.stringMatching(/9\.5 °C .* Last changed: 6 Mar 2026, 08:15 Out of range/)]);
});

test('users’ text is only text in a PDF', async () => {
  const lab = await openTestLab();
  await lab.records.add('equipment', {assetNo: '{{title}}', name: HOSTILE});

  const html = await printed(lab, 'list', {title: `</title>${HOSTILE}`, filter: {of: 'equipment', period: {}}});

  expect(html).not.toContain('<script');
  expect(html).toMatch(/<head>\s*<meta http-equiv="Content-Security-Policy" content="default-src 'none';/);
  expect(tableRows(html)[0]).toContain(`${HOSTILE} Asset number: {{title}}`);
});

test('a PDF takes 1,000 records, and refuses one more before printing anything', async () => {
  const lab = await openTestLab();
  const fridge = await addFridge(lab);
  await logReadings(lab, fridge, 1000);
  expect(tableRows(await printed(lab, 'list', READINGS))).toHaveLength(1000);

  await lab.records.add('environment', {limit: fridge.id, value: '5'});

  for (const query of ['', 'fridge']) {
    const refusal = await printedList(lab, {of: 'environment', query}).catch(errorText);
    expect(refusal).toBe('A PDF holds at most 1,000 records. Choose a shorter period.');
  }
  expect(lab.device.printer.printed).toHaveLength(1);
});

test('health and exposure records give only their kind and day, and cannot be picked out by a detail', async () => {
  const lab = await openTestLab();
  const rita = await addPrivateRecords(lab);
  const filter = {of: ['personnel', 'incident']};

  const [rows, html] = [await exportedCsv(lab, filter), await printedList(lab, filter)];

  expect(rows.map((row) => Object.values(row).filter(Boolean).length)).toEqual([2, 2]);
  expect(tableRows(html)).toHaveLength(2);
  expect(JSON.stringify(rows) + html).not.toMatch(SECRETS);
  expect(await exportedCsv(lab, {...filter, query: 'hepatitis'})).toEqual([]);
  expect(await exportedCsv(lab, {...filter, linkedTo: rita.id})).toEqual([]);
});

test('a CSV that is cancelled, or runs out of space, leaves no part of a file', async () => {
  const lab = await openTestLab();
  await logReadings(lab, await addFridge(lab), 1200);

  await expect(lab.reports.csv(READINGS, cancelledJob())).rejects.toMatchObject({key: 'jobs.cancelled'});
  lab.device.files.setFreeSpace(80000);
  await expect(lab.reports.csv(READINGS)).rejects.toMatchObject({code: 'storageFull'});

  expect(await lab.device.files.pathsUnder('cache')).toEqual([]);
});

test('nothing is exported while an inspector holds the phone', async () => {
  const lab = await openTestLab();
  await logReadings(lab, await addFridge(lab), 1);
  await lab.session.update({inspecting: true});
  const {csv, pdf, pack} = lab.inspector.reports;

  for (const attempt of [() => csv(READINGS), () => pdf('list', READINGS), () => pack({clauses: ['6'], period: {}})]) {
    await expect(attempt()).rejects.toMatchObject({key: 'reports.handedOver'});
  }
});

test('the steps ticked in maintenance are exported, and a change to them is in the history', async () => {
  const lab = await openTestLab();
  const plan = await addSample(lab, 'maintenance.plan', {steps: 'Clean probe\nChange filter'});
  const work = {device: plan.values.device, plan: plan.id, outcome: 'partly_done', stepsDone: '1. Clean probe'};
  const {id} = await addSample(lab, 'maintenance.performed', work);
  await lab.records.update(id, {stepsDone: '2. Change filter'});

  const [edit] = await lab.inspector.history.ofRecord(id);
  expect(edit.changes).toEqual([{label: 'Steps ticked', from: '1. Clean probe', to: '2. Change filter'}]);
  const filter = {of: 'maintenance.performed', period: {}};
  expect(await exportedCsv(lab, filter)).toMatchObject([{'Steps ticked': '2. Change filter'}]);
  expect(wordsOf(await printedList(lab, filter))).toContain('2. Change filter');
});

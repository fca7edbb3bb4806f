import {logChoicesOf} from '../../js/records/history/LogFilters';
import {csvRows, tableRows, wordsOf} from '../reports/Reading';
import {addSample} from '../support/Samples';
import {currentOperator, moveClock, openTestLab} from '../support/TestLab';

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

async function busyLab() {
  const lab = await openTestLab();
  const maya = currentOperator(lab);
  const jun = await lab.operators.save({name: 'Jun Tan'});
  const balance = await lab.records.add('equipment', {assetNo: 'EQ-1', name: 'Balance'});
  const mixer = await lab.records.add('equipment', {assetNo: 'EQ-2', name: 'Mixer', operatorId: jun.id});
  await lab.operators.switchTo(jun.id);
  await lab.records.update(balance.id, {note: 'Étalonnage [100%]'});
  await lab.records.update(balance.id, {note: 'Levelled'}, {reason: 'Опечатка'});
  await lab.records.remove(mixer.id, 'Entered twice');
  await lab.operators.switchTo(maya.id);
  const found = async (filter, {history} = lab) =>
    (await history.page(filter)).entries.map(({action, name}) => `${action} ${name}`);
  return {lab, maya, jun, found};
}

test('the log finds what one person entered or signed, and one category', async () => {
  const {jun, found} = await busyLab();

  expect(await found({operatorId: jun.id})).toEqual([
    'delete Mixer',
    'update Balance',
    'update Balance',
    'create Mixer',
  ]);
  expect(await found({category: 'operator'})).toEqual(['create Jun Tan', 'create Maya Okafor']);
  expect(await found({category: 'equipment', action: 'create'})).toEqual(['create Mixer', 'create Balance']);
});

test.each([
  ['mixer', ['delete Mixer', 'create Mixer']],
  ['TWICE', ['delete Mixer']],
  ['опечатка', ['update Balance']],
  ['étalonnage [100%]', ['update Balance', 'update Balance']],
  ['jun balance', ['update Balance', 'update Balance']],
  ['note', []],
  ['*', []],
])('searching the log for %s', async (query, entries) => {
  expect(await (await busyLab()).found({query})).toEqual(entries);
});

test('a search goes on page by page, and skips nothing', async () => {
  const lab = await openTestLab();
  const pipettes = Array.from({length: 70}, (_, n) => ({assetNo: `EQ-${n}`, name: 'Pipette'}));
  const added = await lab.records.addMany('equipment', pipettes.slice(0, 50));
  await lab.records.removeMany(
    added.slice(0, 25).map(({id}) => id),
    'Lost',
  );
  await lab.records.addMany('equipment', pipettes.slice(50));

  const seqs = [];
  for (let cursor = Number.MAX_SAFE_INTEGER; cursor;) {
    const {entries, next} = await lab.history.page({query: 'pipette'}, cursor);
    seqs.push(...entries.map(({seq}) => seq));
    cursor = next;
  }
  expect(seqs).toEqual((await lab.history.page({category: 'equipment', limit: 200})).entries.map(({seq}) => seq));
  expect(seqs).toHaveLength(95);
});

test('no two kinds of change share a name', async () => {
  const names = logChoicesOf((await openTestLab()).store.getState()).action.map(({label}) => label);
  expect(names).toEqual([...new Set(names)]);
  expect(names).not.toContain('Updated');
});

test('Inspection’s log has no deleted record, and finds no private one by its person or words', async () => {
  const {lab, maya, found} = await busyLab();
  await addSample(lab, 'personnel.health', {note: 'Hepatitis B'});

  expect(await found({category: 'equipment'}, lab.inspector)).toEqual([
    'update Balance',
    'update Balance',
    'create Balance',
  ]);
  for (const filter of [{query: 'mixer'}, {query: 'hepatitis'}, {category: 'personnel', operatorId: maya.id}]) {
    expect(await found(filter, lab.inspector)).toEqual([]);
  }
});

test('the log exports as CSV and PDF, with its deletions and with no private detail', async () => {
  const {lab, jun} = await busyLab();
  await addSample(lab, 'personnel.health', {note: 'Hepatitis B'});
  const rowsOf = async ({reports}) => csvRows(await lab.device.files.readAll((await reports.auditLog('csv', {})).path));

  const rows = await rowsOf(lab);
  expect(rows.slice(0, 5)).toMatchObject([
    {Change: 'Added', When: '2026-03-05', 'Entered by': '', Details: ''},
    {Change: 'Deleted', Record: 'Mixer', 'Entered by': 'Jun Tan', Reason: 'Entered twice', When: '2026-03-05 10:00'},
    {Change: 'Edited', Details: 'Note: Étalonnage [100%] → Levelled'},
    {Change: 'Edited'},
    {Change: 'Added', 'Entered by': 'Maya Okafor', For: 'Jun Tan', Details: expect.stringContaining('EQ-2')},
  ]);
  expect(JSON.stringify(rows)).not.toContain('Hepatitis');
  expect(JSON.stringify(await rowsOf(lab.inspector))).not.toMatch(/Mixer|Hepatitis/);

  const toPdf = jest.spyOn(lab.device.printer, 'toPdf');
  await lab.reports.auditLog('pdf', {operatorId: jun.id, action: 'delete'});
  const [[html]] = toPdf.mock.calls;
  expect(wordsOf(html)).toContain('1 entry · Jun Tan · Deleted');
  expect(tableRows(html)).toEqual([expect.stringMatching(/Deleted .*Mixer.* Reason: Entered twice Jun Tan/)]);
});

test('a word that is common in one kind of record is still found in the others, and inside longer words', async () => {
  const lab = await openTestLab();
  await lab.records.addMany('work_log', Array(600).fill({text: 'Wiped the mixer'}));
  await lab.records.add('equipment', {assetNo: 'EQ-1', name: 'Rollermixer'});
  const found = async (filter) => (await lab.history.page(filter)).entries.slice(0, 2).map(({entity}) => entity);

  expect(await found({query: 'mixer'})).toEqual(['equipment', 'work_log']);
  expect(await found({query: 'mixer', category: 'equipment'})).toEqual(['equipment']);
  expect(await found({query: 'Wiped mixer'})).toEqual(['work_log', 'work_log']);
  expect(await found({query: 'mixer roller'})).toEqual(['equipment']);
});

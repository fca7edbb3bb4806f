import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {askForReindex} from '../../database/AskForReindex';
import {createRescue} from '../../js/backup/Backups';
import {openLab} from '../../js/Lab';
import {DATABASE_PATH, openDatabase} from '../../js/store/Database';
import {unpack} from '../backup/DocumentedFormat';
import {
  chemistryLab,
  contentsOf,
  expectContents,
  exportBackup,
  freshInstall,
  haematologyLab,
  newPhone,
  pickBackup,
  restore,
} from '../backup/Labs';
import {atEachStep, withFault} from '../faults/Injection';
import {addSample} from '../support/Samples';
import {openTestLab, problemsOf, relaunch} from '../support/TestLab';

jest.setTimeout(300000);

const FIRST_BACKUP = new Uint8Array(readFileSync(join(__dirname, '../fixtures/format-1.clausebook')));
const ITS_PASSPHRASE = 'format one fixture';

// As if an earlier release had worked everything out in another way.
const SPOIL = [
  `UPDATE record SET subject = 'old', filing_key = 'old', state = 'old', in_use = 0, unique_key = seq, search = 'old'
  WHERE deleted_at IS NULL`,
  `UPDATE link SET target_id = 'old ' || target_id`,
  `UPDATE word SET word = 'old' || word`,
  'UPDATE tally SET count = count + 7',
  `UPDATE schedule SET due_date = '1999-01-01'`,
  askForReindex,
];

async function spoil({database}) {
  for (const statement of SPOIL) {
    await database.sql(statement);
  }
}

// Saving also notes the words that a record once held, so `word` is compared by what it finds.
async function tablesOf(lab) {
  const {tables} = await contentsOf(lab);
  const found = await lab.records.page({of: 'any', query: 'okafor'});
  return {...tables, word: found.records.map(({id}) => id), tally: tables.tally.filter(({count}) => count > 0)};
}

const calibrationsDue = async (lab) =>
  (await lab.schedules.open({sourceType: 'calibration'})).map(({dueDate}) => dueDate);

async function labOfTwoSteps() {
  const lab = await chemistryLab();
  const {values} = await addSample(lab, 'work_log');
  await lab.records.addMany('work_log', Array(2100).fill(values));
  await addSample(lab, 'environment');
  return lab;
}

async function rescued(bytes, passphrase) {
  const phone = newPhone();
  await createRescue(phone).restore(await pickBackup(phone, bytes, passphrase));
  return openLab(phone);
}

async function restored(bytes, passphrase) {
  const lab = await freshInstall();
  await restore(lab, bytes, passphrase);
  return lab;
}

test('a reindex gives what saving gave, changes no value or audit row, reports progress and runs once', async () => {
  const lab = await labOfTwoSteps();
  const saved = await tablesOf(lab);
  await spoil(lab);
  await lab.close();
  const onProgress = jest.fn();

  const updated = await openLab(lab.device, {onProgress});

  expect(await tablesOf(updated)).toEqual(saved);
  expect(await updated.database.sql(`SELECT word FROM word WHERE word GLOB 'old*'`)).toEqual([]);
  await updated.close();
  await (await openLab(lab.device, {onProgress})).close();
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.95].map((fraction) => ({stage: 'reindexing', fraction})));
});

test.each(['kill', 'full'])('after a %s at any step of a reindex, the next launch finishes it', async (kind) => {
  const lab = await labOfTwoSteps();
  const phone = lab.device;
  await spoil(lab);
  await lab.close();
  const spoilt = await phone.files.readAll(DATABASE_PATH);
  async function launch() {
    await phone.database.closeAll();
    const launched = await openLab(phone);
    return JSON.stringify(await contentsOf(launched).finally(launched.close));
  }
  const whole = await launch();

  const results = await atEachStep(async (nth) => {
    await phone.files.remove(DATABASE_PATH);
    await phone.files.append(DATABASE_PATH, spoilt);
    const {device, during} = withFault(phone, kind);
    let opened;
    const outcome = await during(async () => (opened = await openLab(device)), nth);
    await opened?.close();
    expect([nth, (await launch()) === whole]).toEqual([nth, true]);
    return outcome;
  });

  expect(results).toContain(kind === 'kill' ? 'killed' : 'refused');
});

test('records that share a key which was not yet unique stay editable, and each keeps a third out', async () => {
  const old = await openTestLab();
  const first = await addSample(old, 'equipment', {assetNo: 'EQ-1'});
  const twin = await addSample(old, 'equipment', {assetNo: 'EQ-2'});
  await old.database.sql(`UPDATE record SET data = json_set(data, '$.assetNo', 'eq-1') WHERE id = ?`, [twin.id]);
  await old.database.sql(askForReindex);

  const lab = await relaunch(old);

  const addThird = () => problemsOf(addSample(lab, 'equipment', {assetNo: 'EQ-1'}));
  for (const {id} of [first, twin]) {
    expect((await lab.records.update(id, {note: 'Still here'})).values.note).toBe('Still here');
  }
  expect(await addThird()).toEqual({assetNo: 'problems.duplicate'});
  await lab.records.remove(first.id, 'Entered twice');
  expect(await addThird()).toEqual({assetNo: 'problems.duplicate'});
  await lab.records.update(twin.id, {assetNo: 'EQ-10'});
  expect((await addSample(lab, 'equipment', {assetNo: 'EQ-1'})).values.assetNo).toBe('EQ-1');
});

test('a migration can run JavaScript, and the reindex that it asks for sees what later steps did', async () => {
  const old = await chemistryLab();
  await old.close();
  let release;
  jest.isolateModules(() => {
    require('../../database/Migrations').migrations.push([
      askForReindex,
      async ({sql}) => {
        const [{seq, data}] = await sql(`SELECT seq, data FROM record WHERE type = 'equipment'`);
        await sql('UPDATE record SET data = ? WHERE seq = ?', [data.replace('Balance', 'Scales'), seq]);
      },
    ]);
    release = require('../../js/Lab');
  });

  const lab = await release.openLab(old.device);

  expect((await lab.records.page({of: 'equipment', query: 'scales'})).records).toHaveLength(1);
  await lab.close();
});

describe.each([
  ['a restore', restored],
  ['a rescue', rescued],
])('%s', (_, open) => {
  test('reindexes a backup whose migrations ask for it', async () => {
    const original = await chemistryLab();
    const saved = await tablesOf(original);
    await spoil(original);

    const lab = await open(await exportBackup(original));

    expect(await tablesOf(lab)).toEqual(saved);
    await lab.close();
  });

  test('works out the schedules of any backup anew', async () => {
    const original = await chemistryLab();
    await original.database.sql(`UPDATE schedule SET due_date = '1999-01-01'`);

    const lab = await open(await exportBackup(original));

    expect(await calibrationsDue(lab)).toEqual(['2026-04-10']);
    await lab.close();
  });
});

test('a restore that is cancelled while it reindexes changes nothing', async () => {
  const original = await labOfTwoSteps();
  await spoil(original);
  const lab = await haematologyLab();
  const before = await contentsOf(lab);
  const controller = new AbortController();
  const onProgress = ({stage}) => stage === 'reindexing' && controller.abort();

  const restoring = restore(lab, await exportBackup(original), undefined, {signal: controller.signal, onProgress});

  await expect(restoring).rejects.toMatchObject({key: 'jobs.cancelled'});
  await expectContents(lab, before);
});

test('an update says that it is at work before it migrates, and a new lab says nothing', async () => {
  const [phone, onProgress] = [newPhone(), jest.fn()];
  await (await openLab(newPhone(), {onProgress})).close();
  expect(onProgress).not.toHaveBeenCalledWith({stage: 'reindexing'});

  onProgress.mockClear();
  await phone.files.append(DATABASE_PATH, new Uint8Array(unpack(FIRST_BACKUP, ITS_PASSPHRASE).files[0][1]));
  await (await openLab(phone, {onProgress})).close();
  expect(onProgress).toHaveBeenNthCalledWith(1, {stage: 'reindexing'});
});

test('a database of the first release opens whole, just as its backup restores, with schedules worked out anew', async () => {
  const phone = newPhone();
  await phone.files.append(DATABASE_PATH, new Uint8Array(unpack(FIRST_BACKUP, ITS_PASSPHRASE).files[0][1]));
  const asReleased = await phone.database.open(DATABASE_PATH);
  await asReleased.execute(`UPDATE schedule SET planner = 'gone ' || planner, due_date = '1999-01-01'`);
  await asReleased.close();
  const storedIn = async ({sql}) => [
    await sql('SELECT id, occurred_at, day, operator_id, updated_at, deleted_at, data FROM record'),
    await sql('SELECT * FROM audit'),
  ];
  const migrated = await openDatabase(phone);
  const stored = await storedIn(migrated).finally(migrated.close);

  const lab = await openLab(phone);

  expect(await storedIn(lab.database)).toEqual(stored);
  expect(await calibrationsDue(lab)).toContain('2026-04-10');
  const {record, link, word, tally, schedule} = await tablesOf(lab);
  for (const open of [restored, rescued]) {
    const other = await open(FIRST_BACKUP, ITS_PASSPHRASE);
    expect(await tablesOf(other)).toMatchObject({record, link, word, tally, schedule});
    await other.close();
  }
  await lab.close();
});

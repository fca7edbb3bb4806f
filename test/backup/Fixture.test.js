import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {moveClock, relaunch, tileCount} from '../support/TestLab';
import {freshInstall, restore} from './Labs';
import {expectMigrationsToGive, openStored} from './StoredSchema';

// Labs keep backups like this one for years. When a test here fails, mend the app: the fixture never changes.
const FIXTURE = new Uint8Array(readFileSync(join(__dirname, '../fixtures/format-1.clausebook')));
const SHA_256 = 'cae00229418e11a6abacbcae7b326d58d7a8e85e67d27c76c81a15275b8f7261';
const PASSPHRASE = 'format one fixture';

test('the fixture is as the first release wrote it', () => {
  expect(createHash('sha256').update(FIXTURE).digest('hex')).toBe(SHA_256);
});

test('the first migration is as the first release ran it', async () => {
  await expectMigrationsToGive(await openStored(FIXTURE, PASSPHRASE), 1);
});

test('a backup of the first release restores, and its lab can be worked on', async () => {
  const installed = await freshInstall();
  await moveClock(installed, '2026-03-09');

  await restore(installed, FIXTURE, PASSPHRASE);

  const lab = await relaunch(installed);
  const first = async (of) => (await lab.records.find({of, oldestFirst: true, limit: 1}))[0];
  const {settings, operators, counts} = lab.store.getState();
  expect(settings).toMatchObject({department: 'Clinical Chemistry', leadDays: 14});
  expect(operators.map(({name}) => name)).toEqual(['Jun Tan', 'Maya Okafor']);
  expect(Object.keys(counts).length).toBeGreaterThanOrEqual(30);
  for (const category of Object.keys(counts)) {
    expect(await lab.records.find({of: category})).toHaveLength(tileCount(lab, category));
  }
  expect((await first('document')).values).toMatchObject({code: 'SOP-014', state: 'published'});
  expect((await first('environment')).values).toMatchObject({value: '8.5', judgement: 'out_of_range'});
  expect((await first('iqc')).values).toMatchObject({value: '107', accepted: false});

  const balance = await first('equipment');
  const [certificate] = await lab.attachments.of(balance.id);
  expect(certificate.name).toBe('Étalonnage 校准.pdf');
  expect(String(Buffer.from(await lab.device.files.readAll(certificate.path)))).toMatch('calibration certificate');
  expect(await lab.schedules.open({sourceType: 'calibration', sourceId: balance.id})).toMatchObject([
    {dueDate: '2026-04-10'},
  ]);
  await lab.records.update(balance.id, {note: 'Moved to a new phone'});
  expect((await lab.history.ofRecord(balance.id)).map(({action}) => action)).toEqual(['update', 'update', 'create']);
  await lab.close();
});

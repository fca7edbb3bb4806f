import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {knowing} from '../pins/PinLab';
import {moveClock, relaunch} from '../support/TestLab';
import {freshInstall, restore} from './Labs';
import {expectMigrationsToGive, openStored} from './StoredSchema';

// It holds a record of every kind, and what each of the fault sweep's writes leaves. It never changes: mend the app.
const SCHEMA = 19;
const FIXTURE = new Uint8Array(readFileSync(join(__dirname, `../fixtures/schema-${SCHEMA}.clausebook`)));
const SHA_256 = '59c980a5176182505299d85267f5d5c85595d7e94213ebe3e200afd6dbb2feb4';
const PASSPHRASE = 'second release fixture';
const PIN = '2468';

// What people entered. A migration that moves any of it says here how it is found afterwards.
const ENTERED = [
  'SELECT id, type, occurred_at, operator_id, data, deleted_at, delete_reason FROM record ORDER BY seq',
  `SELECT entity, entity_id, action, operator_id, at, diff FROM audit WHERE entity != 'backup' ORDER BY seq`,
  'SELECT id, name, active FROM operator ORDER BY id',
  'SELECT id, owner_id, file_name, size_bytes, removed_at FROM attachment ORDER BY id',
];

test('the fixture is as it was written', () => {
  expect(createHash('sha256').update(FIXTURE).digest('hex')).toBe(SHA_256);
});

test('the migrations up to its schema are as they were run for it', async () => {
  await expectMigrationsToGive(await openStored(FIXTURE, PASSPHRASE), SCHEMA);
});

test('it restores whole, and its lab can be worked on', async () => {
  const installed = await freshInstall();
  await moveClock(installed, '2026-03-09');

  await restore(installed, FIXTURE, PASSPHRASE);

  const lab = await relaunch(installed);
  const then = await openStored(FIXTURE, PASSPHRASE);
  for (const query of ENTERED) {
    expect(await then.execute(query)).not.toEqual([]);
    expect(await lab.database.sql(query)).toEqual(await then.execute(query));
  }
  expect(lab.store.getState().settings).toMatchObject({department: 'Clinical Chemistry', criticalMinutes: 20});

  const [osmometer] = await lab.records.find({of: 'equipment', where: {assetNo: 'EQ-9'}});
  const [certificate] = await lab.attachments.of(osmometer.id);
  expect(String(Buffer.from(await lab.device.files.readAll(certificate.path)))).toMatch('calibration certificate');
  expect(await lab.schedules.open({sourceType: 'calibration', sourceId: osmometer.id})).toMatchObject([
    {dueDate: '2026-04-10'},
  ]);

  await expect(lab.pins.remove()).rejects.toMatchObject({key: expect.stringMatching(/^pins\.refused\.needed/)});
  await knowing(lab, PIN).pins.remove();
  await lab.records.update(osmometer.id, {note: 'Moved to a new phone'});
  expect((await lab.records.get(osmometer.id)).values.note).toBe('Moved to a new phone');
  await lab.close();
});

import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {nodeDisk} from '../../dev/standins/node/NodeDisk';
import {openLab} from '../../js/Lab';
import {createTestDevice} from '../support/TestDevice';
import {unpack} from './DocumentedFormat';
import {
  addWithFile,
  chemistryLab,
  contentsOf,
  DAMAGED,
  expectContents,
  exportBackup,
  makeBackup,
  MB,
  noise,
  PASSPHRASE,
} from './Labs';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'clausebook-'));
});
afterEach(() => rmSync(folder, {recursive: true}));

test('100 attachments of 3 MB reach another phone, though neither can read over 8 MB at once', async () => {
  const [original, other] = await Promise.all(
    ['a', 'b'].map((name) => openLab(createTestDevice({disk: nodeDisk, root: join(folder, name)}))),
  );
  await original.settings.setUp({department: 'Clinical Chemistry', name: 'Maya Okafor'});
  for (let n = 0; n < 100; n++) {
    await addWithFile(original, `scan ${n}.pdf`, noise(3 * MB, n));
  }

  const {path, size} = await makeBackup(original);
  await expect(original.device.files.read(path, 0, 8 * MB + 1)).rejects.toThrow(RangeError);
  await nodeDisk.move(join(folder, 'a', path), join(folder, 'b', path));
  await other.backups.restore({path, passphrase: PASSPHRASE});

  expect(size).toBeGreaterThan(300 * MB);
  await expectContents(other, await contentsOf(original));
  await Promise.all([original.close(), other.close()]);
}, 300000);

describe('npm run open-backup', () => {
  function openBackup(bytes, passphrase, target = join(folder, 'out')) {
    const file = join(folder, 'my lab.clausebook');
    writeFileSync(file, bytes);
    const command = ['-r', './dev/commands/Register.js', 'dev/commands/OpenBackup.js', file, target];
    return spawnSync(process.execPath, command, {input: `${passphrase}\n`, encoding: 'utf8'});
  }

  test('unpacks the database, the settings and every attachment', async () => {
    const bytes = await exportBackup(await chemistryLab({certificateBytes: 2 * MB}), 'contrôle qualité');

    expect(openBackup(bytes, 'contrôle qualité')).toMatchObject({
      status: 0,
      stdout: expect.stringMatching('Clinical Chemistry'),
    });

    const {manifest, files} = unpack(bytes, 'contrôle qualité');
    expect(JSON.parse(readFileSync(join(folder, 'out/manifest.json')))).toMatchObject(manifest);
    expect(files.map(([path, content]) => readFileSync(join(folder, 'out', path)).equals(content))).toEqual(
      Array(4).fill(true),
    );
  });

  test('leaves nothing behind from a wrong passphrase or a damaged file, and overwrites nothing', async () => {
    const bytes = await exportBackup(await chemistryLab({certificateBytes: 2 * MB}));
    const refusal = (words) => ({status: 1, stderr: expect.stringMatching(words)});

    expect(openBackup(bytes, PASSPHRASE, folder)).toMatchObject(refusal('is not empty'));
    expect(openBackup(bytes, 'another passphrase')).toMatchObject(refusal(DAMAGED));
    bytes[bytes.length - 1] ^= 1;
    expect(openBackup(bytes, PASSPHRASE)).toMatchObject(refusal(DAMAGED));
    expect(readdirSync(join(folder, 'out'))).toEqual([]);
  });
});

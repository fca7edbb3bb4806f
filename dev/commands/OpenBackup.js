import {mkdir, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {openArchive} from '../../js/backup/Archive';
import {formatInstant} from '../../js/locale/Formats';
import {errorText} from '../../js/locale/Locale';
import {webCrypto} from '../standins/Crypto';
import {nodeDisk} from '../standins/node/NodeDisk';

/** The first line of input. With no output to echo to, a terminal shows nothing of what is typed. */
async function askPassphrase() {
  const lines = createInterface({input: process.stdin, terminal: process.stdin.isTTY});
  process.stderr.write('Passphrase: ');
  const {value} = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stderr.write('\n');
  if (!value) {
    throw new Error('No passphrase was given.');
  }
  return value;
}

async function openBackup() {
  const [path, folder, ...rest] = process.argv.slice(2).map((given) => resolve(process.env.INIT_CWD ?? '', given));
  if (!folder || rest.length > 0) {
    throw new Error('Usage: npm run open-backup -- FILE DIR');
  }
  if ((await nodeDisk.size(path)) === null) {
    throw new Error(`There is no file at ${path}`);
  }
  if ((await nodeDisk.list(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder.`);
  }

  const source = {path, passphrase: await askPassphrase()};
  const {manifest, unpack} = await openArchive({files: nodeDisk, crypto: webCrypto}, source);
  await mkdir(folder, {recursive: true, mode: 0o700});
  try {
    await unpack((entry) => join(folder, entry));
  } catch (error) {
    await Promise.all((await nodeDisk.list(folder)).map((entry) => nodeDisk.remove(join(folder, entry))));
    throw error;
  }
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest, null, 2));
  console.log(
    `Unpacked ${manifest.settings.department}, backed up ${formatInstant(manifest.createdAt)}, into ${folder}`,
  );
}

openBackup().catch((error) => {
  console.error(error.key ? errorText(error) : error.message);
  process.exitCode = 1;
});

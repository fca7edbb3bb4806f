import fc from 'fast-check';
import {SCHEMA_VERSION} from '../../js/store/Database';
import {HEADER, pack, SEALED_CHUNK, unpack} from './DocumentedFormat';
import {
  chemistryLab,
  contentsOf,
  DAMAGED,
  expectContents,
  exportBackup,
  haematologyLab,
  MB,
  newPhone,
  noise,
  PASSPHRASE,
  refusalOf,
  rememberKeys,
  restore,
} from './Labs';

let bytes;
let parts;
let lab;
let before;

beforeAll(async () => {
  bytes = await exportBackup(await chemistryLab({certificateBytes: 3 * MB}));
  parts = unpack(bytes, PASSPHRASE);
});

beforeEach(async () => {
  lab = await haematologyLab();
  rememberKeys(lab.device);
  before = await contentsOf(lab);
});

async function expectRefusal(file, words = DAMAGED, passphrase = PASSPHRASE) {
  expect(await refusalOf(restore(lab, file, passphrase))).toMatch(words);
  await expectContents(lab, before);
}

const repacked = (changes) => pack({...parts, ...changes}, PASSPHRASE);
const withDatabase = (content) => repacked({files: [['database.sqlite', content]]});

async function databaseAfter(statement) {
  const {database, files} = newPhone();
  await files.append('data/copy', new Uint8Array(parts.files[0][1]));
  const connection = await database.open('data/copy');
  await connection.execute(statement);
  await connection.close();
  return files.readAll('data/copy');
}

function flipped(position, bit) {
  const copy = bytes.slice();
  copy[position] ^= 2 ** bit;
  return copy;
}

test('a wrong passphrase is refused', () => expectRefusal(bytes, DAMAGED, 'Correct horse battery'));

test('a flipped bit is refused, in each byte of the header and at seeded places after it', async () => {
  const examples = [...Array(HEADER).keys(), bytes.length - 1].map((position) => [position, position % 8]);
  const flips = fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(7), (...flip) =>
    expectRefusal(flipped(...flip)),
  );
  await fc.assert(flips, {seed: 15189, numRuns: examples.length + 30, examples});
});

test('a cut file is refused, at the edge of each chunk and at seeded places', async () => {
  const edges = [0, 1, 2, 3].flatMap((n) => [-1, 0, 1, 16, 17].map((past) => HEADER + n * SEALED_CHUNK + past));
  const examples = [0, 1, bytes.length - 1, ...edges].map((length) => [length]);
  const cuts = fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), (length) =>
    expectRefusal(bytes.subarray(0, length)),
  );
  await fc.assert(cuts, {seed: 15189, numRuns: examples.length + 30, examples});
});

test.each([
  ['swapped', [0, 2, 1, 3]],
  ['swapped at the start', [1, 0, 2, 3]],
  ['repeated', [0, 1, 1, 3]],
  ['dropped', [0, 1, 3]],
  ['inserted', [0, 1, 2, 2, 3]],
  ['appended', [0, 1, 2, 3, 3]],
])('a file with chunks %s is refused', async (_, order) => {
  const chunks = order.map((n) => bytes.subarray(HEADER + n * SEALED_CHUNK, HEADER + (n + 1) * SEALED_CHUNK));

  await expectRefusal(new Uint8Array(Buffer.concat([bytes.subarray(0, HEADER), ...chunks])));
});

test('a file that is no backup is refused', async () => {
  for (const file of ['%PDF-1.4', noise(2 * MB, 1), new Uint8Array(parts.files[0][1])]) {
    await expectRefusal(file);
  }
});

test.each(
  [
    'attachments/../../lab.sqlite',
    'attachments/..',
    'attachments/..\\..\\lab.sqlite',
    'attachments/%2e%2e%2flab.sqlite',
    'attachments/inner/file.pdf',
    'attachments/file.pdf\n',
    'attachments/',
    '/data/lab.sqlite',
    'ready/1',
    'database.sqlite',
    ['attachments/in-a-list.pdf'],
  ].map((path) => [path]),
)('a manifest with the further path %j is refused before any file is written', async (path) => {
  const append = jest.spyOn(lab.device.files, 'append');

  await expectRefusal(repacked({files: [parts.files[0], [path, noise(10, 1)]]}));
  expect(append).not.toHaveBeenCalled();
});

test.each([
  {files: []},
  {files: [{path: 'database.sqlite', size: 10}]},
  {files: [{path: 'database.sqlite', size: -1}]},
  {settings: null},
  {createdAt: 'last week'},
])('a manifest with %j is refused', (changes) => expectRefusal(repacked({manifest: {...parts.manifest, ...changes}})));

test('an intact file is refused when its database is empty, broken or no database', async () => {
  const [[, database]] = parts.files;
  for (const content of [new Uint8Array(), Buffer.from(database).fill(7, database.length / 2), noise(8192, 1)]) {
    await expectRefusal(withDatabase(content));
  }
});

test('a backup from a newer release asks for an update', async () => {
  await expectRefusal(repacked({manifest: {...parts.manifest, schemaVersion: SCHEMA_VERSION + 1}}), 'Update the app');
  await expectRefusal(
    withDatabase(await databaseAfter(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`)),
    'Update the app',
  );
  await expectRefusal(withDatabase(await databaseAfter(`UPDATE tally SET type = 'new_' || type`)), 'Update the app');
});

/* eslint-env jest */
import {migrations} from '../../database/Migrations';
import {unpack} from './DocumentedFormat';
import {newPhone} from './Labs';

/** A backup's database as it was stored, with no migration run. */
export async function openStored(backup, passphrase) {
  const {database, files} = newPhone();
  await files.append('data/then', new Uint8Array(unpack(backup, passphrase).files[0][1]));
  return database.open('data/then');
}

const schemaOf = ({execute}) => execute('SELECT sql FROM sqlite_schema ORDER BY name');

export async function expectMigrationsToGive(stored, version) {
  const fresh = await newPhone().database.open('data/now');
  for (const step of migrations.slice(0, version).flat()) {
    await (typeof step === 'function' ? step({sql: fresh.execute}) : fresh.execute(step));
  }
  expect(await stored.execute('PRAGMA user_version')).toEqual([{user_version: version}]);
  expect(await schemaOf(fresh)).toEqual(await schemaOf(stored));
}

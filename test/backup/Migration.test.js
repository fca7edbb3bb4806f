import {migrations} from '../../database/Migrations';
import {chemistryLab, contentsOf, exportBackup, newPhone, restore} from './Labs';

/** `openLab` of a release that has one more migration. */
function nextRelease(migration) {
  let release;
  jest.isolateModules(() => {
    require('../../database/Migrations').migrations.push(migration);
    release = require('../../js/Lab');
  });
  return release.openLab;
}

test('a later release migrates an older backup, and restores the tables that it has added', async () => {
  const original = await chemistryLab();
  const openLab = nextRelease([
    'ALTER TABLE operator ADD COLUMN initial TEXT',
    'UPDATE operator SET initial = substr(name, 1, 1)',
    'CREATE TABLE badge (name TEXT)',
    'INSERT INTO badge SELECT name FROM operator ORDER BY name',
  ]);
  const lab = await openLab(newPhone());

  await restore(lab, await exportBackup(original));

  expect(await lab.database.sql('PRAGMA user_version')).toEqual([{user_version: migrations.length + 1}]);
  expect((await contentsOf(lab)).tables).toMatchObject({
    ...(await contentsOf(original)).tables,
    operator: [{initial: 'M'}, {initial: 'J'}],
    badge: [{name: 'Jun Tan'}, {name: 'Maya Okafor'}],
  });
});

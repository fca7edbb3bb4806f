import {chipOf, textOf} from '../../js/records/definitions/Describe';
import {authorOf} from '../../js/records/history/EntryText';
import rowsByTable from '../fixtures/first-release-history.json';
import {openFirstReleaseLab} from '../support/FirstRelease';

// The rows that the first release wrote when Maya entered 12 °C for Jun with a photo, signed February's reviews, changed
// the reading to 5 °C, took the photo off and was renamed.
let lab;

beforeAll(async () => {
  lab = await openFirstReleaseLab(rowsByTable);
});

afterAll(() => lab.close());

test('every audit row is kept as it was', async () => {
  const rows = await lab.database.sql(
    'SELECT seq, entity, entity_id, action, operator_id, at, diff, reason FROM audit',
  );

  expect(rows.slice(0, rowsByTable.audit.length).map(Object.values)).toEqual(rowsByTable.audit);
  expect((await lab.history.page()).entries).toHaveLength(rows.length);
});

test('its history has the names of the time, the first values and the removed photo', async () => {
  const [edit, creation] = await lab.history.ofRecord((await lab.records.latest({of: 'environment'})).id);

  expect(authorOf(creation)).toBe('Entered by Maya Okafor (now Maya Berg) for Jun Tan');
  expect(creation.firstValues).toContainEqual({label: 'Reading', value: '12 °C'});
  expect(edit.removedFiles).toMatchObject([{name: 'display.jpg'}]);
});

test('its reviews are final, and know what was changed under them before the update', async () => {
  const [readings, qc] = [await lab.records.latest({of: 'audit'}), await lab.records.latest({of: 'iqc'})];

  expect([chipOf(readings).label, chipOf(qc).label]).toEqual(['Changed since signing', 'Acceptable']);
  expect((await lab.signOffs.changes(readings.id)).count).toBe(1);
  expect(textOf(qc, 'operatorId')).toBe('Maya Okafor (now Maya Berg)');
  await expect(lab.records.update(qc.id, {note: 'Later'})).rejects.toMatchObject({key: 'signOffs.refused.final'});
});

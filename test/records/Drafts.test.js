import {migrations} from '../../database/Migrations';
import {cardOfDraft} from '../../js/form/DraftText';
import {openLab} from '../../js/Lab';
import {DATABASE_PATH} from '../../js/store/Database';
import {addSample} from '../support/Samples';
import {createTestDevice} from '../support/TestDevice';
import {currentOperator, openTestLab} from '../support/TestLab';

const form = (type, prefill, id) => ({route: 'RecordForm', params: {type, id, prefill}});
const keysAt = async (lab, place) => (await lab.drafts.at(place)).map(({key}) => key);
const begin = (lab, key, place, typed) =>
  lab.drafts.keep(key, {type: place.params.type, ...place.params.prefill, ...typed}, place);

test('a draft is offered only for the target that it was begun for, and names it', async () => {
  const lab = await openTestLab();
  const sops = [await addSample(lab, 'document', {code: 'SOP-1', title: 'Receipt'}), await addSample(lab, 'document')];
  const [one, other] = sops.map(({id}) => form('document_version', {document: id, title: 'Receipt'}));
  await begin(lab, 'revision', one, {changeNote: 'New limits'});

  expect(await keysAt(lab, one)).toEqual(['revision']);
  expect(await keysAt(lab, other)).toEqual([]);
  expect(await keysAt(lab, form('document_version'))).toEqual([]);
  expect((await lab.drafts.list()).map(cardOfDraft)).toMatchObject([
    {title: 'Document version', subtitle: 'SOP-1 · Receipt'},
  ]);
});

test('a draft of one kind or area is not offered for another', async () => {
  const lab = await openTestLab();
  await begin(lab, 'bench', form('safety.disinfection', {area: 'Bench'}), {minutes: 'ten'});
  await begin(lab, 'waste', form('safety.waste'));

  expect(await keysAt(lab, form('safety.disinfection', {area: 'Bench'}))).toEqual(['bench']);
  expect(await keysAt(lab, form('safety.disinfection', {area: 'Cabinet'}))).toEqual([]);
  expect(await keysAt(lab, form('safety.chemical'))).toEqual([]);
  expect(await keysAt(lab, form('safety'))).toEqual(['waste']);
});

test('a pause of one subject’s cycle, or a morning reading, is not offered for another', async () => {
  const lab = await openTestLab();
  const pause = (source) => form('cycle.pause', {recordType: 'safety.waste', source, cycleName: source});
  const reading = (slot) => form('environment', {slot});
  await begin(lab, 'pause', pause('bench'));
  await begin(lab, 'reading', reading('morning'));

  const places = [pause('bench'), pause('store'), reading('morning'), reading('evening')];
  expect(await Promise.all(places.map((place) => keysAt(lab, place)))).toEqual([['pause'], [], ['reading'], []]);
});

test('a draft is its author’s alone, and a private one is listed by its kind', async () => {
  const lab = await openTestLab();
  const [maya, jun] = [currentOperator(lab), await lab.operators.save({name: 'Jun Tan'})];
  const exposure = form('incident.exposure');
  await begin(lab, 'mine', exposure, {person: maya.id, description: 'Needlestick'});
  expect((await lab.drafts.list()).map(cardOfDraft)).toMatchObject([{subtitle: ''}]);

  await lab.operators.switchTo(jun.id);

  expect([await lab.drafts.list(), await lab.drafts.at(exposure), await lab.drafts.get('mine')]).toEqual([
    [],
    [],
    undefined,
  ]);
});

test('deleting a record drops the drafts that would change it', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'test_menu');
  await lab.drafts.keep('edit', {note: 'Check'}, form('test_menu', undefined, id));
  expect(await keysAt(lab, form('test_menu'))).toEqual([]);
  expect(await keysAt(lab, form('test_menu', undefined, id))).toEqual(['edit']);

  await lab.records.remove(id, 'Entered twice');

  expect(await lab.drafts.list()).toEqual([]);
});

test('the first release’s drafts find their forms, and a private one goes only to its person', async () => {
  const device = createTestDevice();
  const old = await device.database.open(DATABASE_PATH);
  for (const statement of [
    ...migrations[0],
    'PRAGMA user_version = 1',
    `INSERT INTO operator VALUES ('maya', 'Maya', 'other', 1), ('jun', 'Jun', 'other', 1)`,
    `INSERT INTO record (id, type, occurred_at, day, shelf, operator_id, created_at, created_day, search, data) VALUES
      ('a1', 'test_menu', '2026-03-01T10:00:00.000Z', '2026-03-01', '', 'maya', '2026-03-01T10:00:00.000Z',
      '2026-03-01', '', '{"name":"Glucose"}')`,
  ]) {
    await old.execute(statement, []);
  }
  for (const [key, values] of Object.entries({
    a1: {note: 'Check'},
    'nonconformity 0': {type: 'nonconformity', sourceRecord: 'a1'},
    'incident 0': {type: 'incident.exposure', person: 'jun'},
    'LotStep b2 open': {openedOn: '2026-03-01'},
    'Operator  ': {name: 'Elin'},
  })) {
    await old.execute(`INSERT INTO draft VALUES (?, ?, '2026-03-02T10:00:00.000Z')`, [key, JSON.stringify(values)]);
  }
  await old.close();

  const lab = await openLab(device);
  await lab.operators.switchTo('maya');

  expect(await keysAt(lab, form('test_menu', undefined, 'a1'))).toEqual(['a1']);
  expect(await keysAt(lab, form('nonconformity', {sourceRecord: 'a1'}))).toEqual(['nonconformity 0']);
  expect(await keysAt(lab, form('nonconformity', {sourceRecord: 'b2'}))).toEqual([]);
  expect(await keysAt(lab, {route: 'LotStep', params: {id: 'b2', step: 'open'}})).toEqual(['LotStep b2 open']);
  expect(await keysAt(lab, {route: 'Operator', params: {}})).toEqual(['Operator  ']);
  expect(await keysAt(lab, form('incident'))).toEqual([]);
  await lab.operators.switchTo('jun');
  expect(await keysAt(lab, form('incident'))).toEqual(['incident 0']);
  await lab.close();
});

import {textOf} from '../../js/records/definitions/Describe';
import {recordsOn} from '../../js/records/history/AsItWas';
import rowsByTable from '../fixtures/first-release-sections.json';
import {openFirstReleaseLab} from '../support/FirstRelease';

// The rows that the first release wrote for a lab that typed its sections in several ways. Ferritin began in "Special
// tests", and moved to "HAEMATOLOGY" on 20 January and to "Chemistry" on 10 February. A test in "Toxicology" was deleted.
// Of three operators, only Maya has read the one SOP, which is in "chemistry".
let lab;

beforeAll(async () => {
  lab = await openFirstReleaseLab(rowsByTable);
});

afterAll(() => lab.close());

const testNamed = (name) => lab.records.latest({of: 'test_menu', where: {name}});

test('the texts in use become sections, whatever their case', async () => {
  const {all, of} = await lab.sections.read();
  const members = await lab.records.find({of: ['any', 'document_version'], linkedTo: all[0].id});

  expect(all.map(({name}) => name)).toEqual(['Chemistry', 'Haematology']);
  expect(members.map(({type}) => type).sort()).toEqual([
    'document',
    'document_version',
    'personnel.profile',
    'test_menu',
    'test_menu',
  ]);
  expect(members.map(of)).toEqual(members.map(() => all[0].id));
  expect((await lab.records.page({of: 'test_menu', query: 'chemistry'})).records).toHaveLength(2);
});

test('every link is kept', async () => {
  const links = await lab.database.sql('SELECT * FROM link');

  expect(links.map(Object.values)).toEqual(expect.arrayContaining(rowsByTable.link));
});

test('everyone is still a reader, and the acknowledgement stands', async () => {
  const {readers} = await lab.documents.detail((await lab.records.latest({of: 'document'})).id);

  expect(readers.map(({operator, readAt}) => [operator.name, readAt])).toEqual([
    ['Jun Tan', undefined],
    ['Rita Silva', undefined],
    ['Maya Okafor', '2026-01-05T12:00:00.000Z'],
  ]);
});

test('history, earlier periods and deleted records read as before', async () => {
  const ferritin = await testNamed('Ferritin');
  const sectionOn = async (day) => textOf((await lab.read((scope) => recordsOn(scope, [ferritin], day)))[0], 'section');
  const history = await lab.history.ofRecord(ferritin.id);
  const [deletion] = (await lab.history.page({action: 'delete'})).entries;

  expect(await Promise.all(['2026-01-10', '2026-01-25', '2026-02-15'].map(sectionOn))).toEqual([
    'Special tests',
    'Haematology',
    'Chemistry',
  ]);
  expect(history.flatMap(({changes}) => changes)).toEqual([
    {label: 'Section', from: 'HAEMATOLOGY', to: 'Chemistry'},
    {label: 'Section', from: 'Special tests', to: 'HAEMATOLOGY'},
  ]);
  expect(textOf(deletion.record, 'section')).toBe('Toxicology');
});

test('a section and its members can be edited', async () => {
  const glucose = await testNamed('Glucose');
  await lab.records.update(glucose.values.section, {name: 'Biochemistry'});

  expect(textOf(await lab.records.update(glucose.id, {method: 'Hexokinase'}), 'section')).toBe('Biochemistry');
  expect(await lab.history.ofRecord(glucose.values.section)).toMatchObject([{changes: [{to: 'Biochemistry'}]}]);
});

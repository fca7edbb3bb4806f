import {readFileName} from '../../js/documents/FileNames';
import {problemsOf, tileCount} from '../support/TestLab';
import {IN_FORCE, labWithDocument, refusal} from './DocumentLab';

const MISTAKE = {reason: 'Wrong version typed'};

test('a document enters at its real version and date with no signatures, and its revision is signed in full', async () => {
  const {lab, id, jun, values, states, revise, release} = await labWithDocument(IN_FORCE);
  const entered = (await lab.documents.detail(id)).version.values;

  expect(await values()).toMatchObject({version: '3', state: 'published', nextReviewDue: '2027-01-06'});
  expect(entered).toMatchObject({approvedOutside: true, publishedOn: '2026-01-06'});
  expect([entered.author, entered.reviewer, entered.approver]).toEqual([undefined, undefined, undefined]);

  await revise();
  expect(await states()).toEqual(['4 draft', '3 published']);
  await release();
  expect((await lab.documents.detail(id)).version.values).toMatchObject({version: '4', reviewer: jun.id});
  expect(await values()).not.toHaveProperty('approvedOutside');
});

test('an old document that was reviewed on paper falls due from that review', async () => {
  const {values} = await labWithDocument({...IN_FORCE, publishedOn: '2021-05-10', lastReviewedOn: '2025-11-20'});

  expect((await values()).nextReviewDue).toBe('2026-11-20');
});

test.each([
  ['v3', '3', '4'],
  [' Rev. 03 ', '3', '4'],
  ['３', '3', '4'],
  ['0', '0', '1'],
  ['2,1', '2.1', '3'],
  ['Version 2.10', '2.10', '3'],
  ['Rev B', 'B', 'C'],
  ['z', 'Z', 'AA'],
  ['A/0', 'A/0', 'A/1'],
  ['2.1a', '2.1a', '3'],
])('"%s" is version %s, and is followed by %s', async (version, read, next) => {
  const {states, revise} = await labWithDocument({...IN_FORCE, version});
  await revise();

  expect(await states()).toEqual([`${next} draft`, `${read} published`]);
});

test.each([
  [{version: ''}, {version: 'problems.required'}],
  [{version: 'Final'}, {version: 'documents.refused.notAVersion'}],
  [{publishedOn: null}, {publishedOn: 'problems.required'}],
  [{publishedOn: '2026-03-06'}, {publishedOn: 'problems.inFuture'}],
  [{lastReviewedOn: '2026-01-05'}, {lastReviewedOn: 'problems.beforeField'}],
])('%j is refused', async (slip, problems) => {
  const {lab} = await labWithDocument();

  expect(await problemsOf(lab.records.add('document', {...IN_FORCE, code: 'SOP-015', ...slip}))).toEqual(problems);
});

test('an entry made by mistake can be taken back and its code used again', async () => {
  const {lab, id} = await labWithDocument(IN_FORCE);

  await lab.documents.retract(id, MISTAKE);

  expect(tileCount(lab, 'document')).toBe(0);
  expect(await lab.schedules.open()).toEqual([]);
  expect((await lab.history.ofRecord(id))[0]).toMatchObject({action: 'delete', ...MISTAKE});
  expect((await lab.records.add('document', {...IN_FORCE, version: '4'})).values.version).toBe('4');
});

test.each([
  ['read', ({lab, id}) => lab.documents.acknowledge(id), refusal('signedSince')],
  ['reviewed', ({lab, id}) => lab.documents.review(id), refusal('signedSince')],
  ['revised', ({revise}) => revise(), refusal('signedSince')],
  ['linked to', ({lab, id}) => lab.records.add('test_menu', {name: 'Glucose', sop: id}), {key: 'errors.dependedOn'}],
])('once %s, it cannot be taken back', async (name, use, why) => {
  const story = await labWithDocument(IN_FORCE);
  await use(story);

  await expect(story.lab.documents.retract(story.id, MISTAKE)).rejects.toMatchObject(why);
  expect(await story.states()).toContain('3 published');
});

test.each([
  ['SOP-014 Sample receipt v3.pdf', {code: 'SOP-014', title: 'Sample receipt', version: '3'}],
  [
    'CHEM-SOP-021_glucose_by_hexokinase_Rev02.docx',
    {code: 'CHEM-SOP-021', title: 'Glucose by hexokinase', version: '2'},
  ],
  ['QP 4.2 - Complaints (version 2.1).pdf', {code: 'QP 4.2', title: 'Complaints', version: '2.1'}],
  ['sop-014-v3.pdf', {code: 'SOP-014', version: '3'}],
  ['QM001 v6 质量手册.pdf', {code: 'QM001', title: '质量手册', version: '6'}],
  ['MIC_SOP_007_v1_2 Urine culture.pdf', {code: 'MIC-SOP-007', title: 'Urine culture', version: '1.2'}],
  ['CHEM.GEN.004 v2.0 Pipettes.pdf', {code: 'CHEM.GEN.004', title: 'Pipettes', version: '2.0'}],
  ['QM-01_Quality Manual_Ed3.docx', {code: 'QM-01', title: 'Quality Manual', version: '3'}],
  ['SOP 12 - Gram stain (2).pdf', {code: 'SOP 12', title: 'Gram stain'}],
  ['SOP-9 Blood film Rev B.pdf', {code: 'SOP-9', title: 'Blood film', version: 'B'}],
  ['SOP-9_v2_2026-01-05.pdf', {code: 'SOP-9', title: '2026-01-05', version: '2'}],
  ['Factor V Leiden.pdf', {title: 'Factor V Leiden'}],
  ['HIV 1 and 2 screen.pdf', {title: 'HIV 1 and 2 screen'}],
  ['Vitamin B12.pdf', {title: 'Vitamin B12'}],
])('the file name %s fills in the form', (name, filled) => {
  expect(readFileName(name)).toEqual(filled);
});

import {openTestLab, tileCount} from '../support/TestLab';
import {importLines, previewLines, reasonsIn, valuesOf} from './ImportLab';

const LIST = [
  'Doc No;Title;Type;Rev;Effective',
  'QM-01;Quality manual;Manual;04;15.01.2026',
  'MIC-SOP-007;Urine culture;sop;B;28.02.2026',
  'MIC-SOP-007.1;Urine bench card;Form;A/1;30.06.2025',
  'SOP-020;Gram stain;SOP;;',
];

function pickFiles(lab, ...names) {
  lab.device.files.queuePick(names.map((name) => ({name, mime: 'application/pdf', bytes: name})));
  return lab.device.files.pickMany();
}

async function filesOf(lab, of) {
  const records = await lab.records.find({of, oldestFirst: true});
  return Promise.all(records.map(async ({id}) => (await lab.attachments.of(id)).map(({name}) => name).join()));
}

test('a master list brings documents in force and drafts, and can be undone', async () => {
  const lab = await openTestLab();
  const batch = await importLines(lab, 'document', LIST);
  expect((await valuesOf(lab, 'document')).map(({version, state}) => `${version} ${state}`)).toEqual([
    '4 published',
    'B published',
    'A/1 published',
    '1 draft',
  ]);

  await lab.imports.undo(batch, 'Last year’s list');
  expect(await lab.records.count({of: ['document', 'document_version']})).toBe(0);
});

test('a document that the list calls obsolete is not put in force', async () => {
  const lines = [
    'Code,Title,Type,Version,Issued,Status',
    'A-1,a,SOP,2,2025-01-01,Superseded',
    'A-2,b,SOP,2,2025-01-01,Current',
  ];
  expect(reasonsIn(await previewLines(await openTestLab(), 'document', lines))).toEqual({
    2: expect.stringContaining('Obsolete documents'),
  });
});

test('files go to their documents by code, and what is left over on either side is named', async () => {
  const lab = await openTestLab();
  await importLines(lab, 'document', LIST);
  const names = [
    'MIC_SOP_007 Urine culture Rev B.pdf',
    'mic-sop-7.1 Rev A-1.pdf',
    'QM-01 Quality manual v3.pdf',
    'Scan.pdf',
  ];
  const files = await pickFiles(lab, ...names);

  const {leftOver, bare} = await lab.documents.matchFiles(files);
  expect(leftOver.map(({file, reason}) => [file.name, reason])).toEqual([
    [names[2], 'otherVersion'],
    [names[3], 'noCode'],
  ]);
  expect(bare.map(({values}) => values.code)).toEqual(['QM-01', 'SOP-020']);

  const batch = await lab.documents.addFiles(files);
  for (const of of ['document', 'document_version']) {
    expect(await filesOf(lab, of)).toEqual(['', names[0], names[1], '']);
  }
  expect((await lab.documents.addFiles(await pickFiles(lab, ...names))).values.added).toBe('0');

  await lab.imports.undo(batch, 'Wrong folder');
  expect(await filesOf(lab, ['document', 'document_version'])).toEqual(Array(8).fill(''));
});

test('files alone make documents from their names, and one that has been read is not undone', async () => {
  const lab = await openTestLab();
  const files = await pickFiles(
    lab,
    'SOP-1 Receipt v3.pdf',
    'CHEM.GEN.004 v2.0 Pipettes.pdf',
    'SOP 12 - Gram stain (2).pdf',
    'SOP-2 Film v1.pdf',
    'SOP-2 Film v2.pdf',
  );

  const batch = await lab.documents.addFiles(files, {as: 'inForce', publishedOn: '2026-01-05', docType: 'procedure'});

  expect(await valuesOf(lab, 'document')).toMatchObject([
    {code: 'SOP-1', title: 'Receipt', docType: 'SOP', version: '3', state: 'published'},
    {code: 'CHEM.GEN.004', docType: 'procedure', version: '2.0', publishedOn: '2026-01-05'},
    {code: 'SOP 12', title: 'Gram stain', state: 'draft'},
  ]);
  expect(await filesOf(lab, 'document_version')).toEqual(files.slice(0, 3).map(({name}) => name));

  await lab.documents.acknowledge((await lab.records.latest({of: 'document', oldestFirst: true})).id);
  await expect(lab.imports.undo(batch, 'Wrong folder')).rejects.toMatchObject({params: {code: 'SOP-1'}});
  expect(tileCount(lab, 'document')).toBe(3);
});

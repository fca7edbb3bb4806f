import {read, utils} from 'xlsx';
import {by, IN_FORCE, labWithDocument, SOP} from './DocumentLab';

async function exported(lab) {
  await lab.documents.shareList();
  const file = lab.device.sharer.shared.at(-1);
  const {Sheets, SheetNames} = read(file.bytes, {raw: true});
  return {file, rows: utils.sheet_to_json(Sheets[SheetNames[0]], {defval: ''})};
}

test('the list has each document once, in the order of their codes, with what is in force', async () => {
  const {lab, id, jun, revise, release} = await labWithDocument({...SOP, code: 'SOP-10', clauseRefs: ['7.2', '7.2.6']});
  await release();
  await lab.documents.acknowledge(id, by(jun));
  await revise({title: 'Not yet in force'});
  const old = await lab.records.add('document', {...IN_FORCE, code: 'SOP-9'});
  await lab.documents.obsolete(old.id, {reason: 'Merged'});
  await lab.records.add('document', {...SOP, code: 'QM-1', docType: 'manual'});
  await lab.records.remove((await lab.records.add('document', SOP)).id, 'Not needed');

  const {file, rows} = await exported(lab);

  expect(file).toMatchObject({name: 'Controlled documents 2026-03-05.csv', mime: 'text/csv'});
  expect(rows).toMatchObject([
    {Code: 'QM-1', Type: 'Manual', Version: '1', State: 'Draft', 'In force since': '', 'Open revision': ''},
    {
      Code: 'SOP-9',
      Version: '3',
      State: 'Obsolete',
      Author: '',
      'Reviewed and approved by': 'Approved outside Clausebook',
      'Next review': '',
      'Obsolete since': '2026-03-05',
    },
    {
      Code: 'SOP-10',
      Title: 'Sample receipt',
      Version: '1',
      State: 'Published',
      'In force since': '2026-03-05',
      'Next review': '2027-03-05',
      Author: 'Maya Okafor',
      'Reviewed and approved by': 'Jun Tan',
      'Published by': 'Maya Okafor',
      'Open revision': 'Version 2 · Draft',
      'Not yet read by': 'Maya Okafor',
      Clauses: '§7.2, §7.2.6',
    },
  ]);
});

test('the file is UTF-8 with a BOM, keeps each title in one cell, and runs none', async () => {
  const titles = ['质量手册, 第2版', 'The "grey top" tube; use', '=1+1', '-80 freezer', '@SUM(A1)'];
  const {lab} = await labWithDocument();
  await lab.records.addMany(
    'document',
    titles.map((title, index) => ({...SOP, code: `A-${index}`, title})),
  );

  const {file, rows} = await exported(lab);

  expect([...file.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rows.map((row) => row.Title)).toEqual([
    '质量手册, 第2版',
    'The "grey top" tube; use',
    "'=1+1",
    "'-80 freezer",
    "'@SUM(A1)",
    SOP.title,
  ]);
});

test('cancelling the share sheet is not reported as an export', async () => {
  const {lab} = await labWithDocument();
  lab.device.sharer.cancelNext();

  expect(await lab.documents.shareList()).toBe(false);
});

test('a revised document is listed once, by its last published version, also when that is withdrawn', async () => {
  const {lab, id, revise, release} = await labWithDocument(IN_FORCE);
  await revise();
  await release();
  const latest = {Version: '4', 'Reviewed and approved by': 'Jun Tan'};
  expect((await exported(lab)).rows).toMatchObject([{...latest, State: 'Published', 'Obsolete since': ''}]);

  await lab.documents.obsolete(id, {reason: 'Merged'});
  expect((await exported(lab)).rows).toMatchObject([{...latest, State: 'Obsolete', 'Obsolete since': '2026-03-05'}]);
});

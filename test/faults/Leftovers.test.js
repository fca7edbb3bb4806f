import {DeviceError} from '../../js/utilities/Errors';
import {addSample} from '../support/Samples';
import {currentOperator, openTestLab, pickFile, relaunch, SLIP} from '../support/TestLab';

const hitsFor = async (lab, of, query) => (await lab.records.page({of, query})).records.length;

test('a comparison of twin analysers is found by both names when one is renamed, and then the other', async () => {
  const lab = await openTestLab();
  const [one, twin] = [
    await addSample(lab, 'equipment', {name: 'Cobas'}),
    await addSample(lab, 'equipment', {name: 'Cobas'}),
  ];
  await addSample(lab, 'eqa.comparability', {device: one.id, referenceDevice: twin.id});

  await lab.records.update(one.id, {name: 'Routine'}, SLIP);
  expect(await hitsFor(lab, 'eqa', 'routine cobas')).toBe(1);

  await lab.records.update(twin.id, {name: 'Emergency'}, SLIP);
  expect([await hitsFor(lab, 'eqa', 'routine emergency'), await hitsFor(lab, 'eqa', 'cobas')]).toEqual([1, 0]);
});

test('a record that names one person twice loses their old name altogether', async () => {
  const lab = await openTestLab();
  await addSample(lab, 'competency.assessment');

  await lab.operators.save({id: currentOperator(lab).id, name: 'Maya Lindqvist'});

  expect([await hitsFor(lab, 'competency', 'lindqvist'), await hitsFor(lab, 'competency', 'okafor')]).toEqual([1, 0]);
});

test('deleting a record drops its unsaved edit and that edit’s photo', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'test_menu');
  await lab.drafts.keep(id, {attachments: [await pickFile(lab)]});

  await lab.records.remove(id, 'Entered twice');

  expect(await (await relaunch(lab)).drafts.get(id)).toBeUndefined();
  expect(await lab.device.files.list('data/waiting')).toEqual([]);
});

test('a form saves after a failed save that could not clear away its copy of a file', async () => {
  const lab = await openTestLab();
  const input = {name: 'Glucose', attachments: [await pickFile(lab)]};
  const {files} = lab.device;
  const {copy} = files;
  jest.spyOn(files, 'copy').mockImplementationOnce(async (from, to) => {
    await copy(from, to);
    jest.spyOn(files, 'remove').mockRejectedValueOnce(new DeviceError('storageFailed'));
    throw new DeviceError('storageFailed');
  });
  await expect(lab.records.add('test_menu', input)).rejects.toMatchObject({code: 'storageFailed'});

  const {id} = await lab.records.add('test_menu', input);

  expect(await files.size((await lab.attachments.of(id))[0].path)).toBe(input.attachments[0].size);
});

test('a reason for deleting is stored whole, and a pasted book is refused', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'test_menu');

  await expect(lab.records.remove(id, 'x'.repeat(20001))).rejects.toMatchObject({key: 'problems.tooLong'});
  await lab.records.remove(id, 'Entered\0 twice');

  expect((await lab.history.ofRecord(id))[0].reason).toBe('Entered twice');
});

test('an inspector’s lab gives out no health detail through the audit log or a draft', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'personnel.health');
  await lab.records.update(id, {note: 'Hepatitis B'});
  await lab.drafts.keep(id, {note: 'Hepatitis C'});

  const {entries} = await lab.inspector.history.page({category: 'personnel'});
  expect(entries).toHaveLength(2);
  expect(JSON.stringify(entries)).not.toMatch(/Hepatitis|Maya/);
  expect(await lab.inspector.drafts.get(id)).toBeUndefined();
});

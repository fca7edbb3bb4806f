import {readDocuments, versionOn} from '../../js/documents/DocumentStanding';
import {documentsReadBy} from '../../js/documents/reading/Unread';
import {at, moveClock} from '../support/TestLab';
import {by, IN_FORCE, labWithDocument, refusal} from './DocumentLab';

const unread = async (lab, operator) =>
  (await lab.documents.unread(operator?.id)).map(({version, operators}) => [
    version.values.reference,
    ...operators.map(({name}) => name).sort(),
  ]);

test('an acknowledgement belongs to one version and one operator, once', async () => {
  const {lab, id, maya, jun, revise, release} = await labWithDocument(IN_FORCE);
  await lab.documents.acknowledge(id, by(jun));

  expect(await unread(lab)).toEqual([['SOP-014 v3', 'Maya Okafor']]);
  expect(await unread(lab, jun)).toEqual([]);
  await expect(lab.documents.acknowledge(id, by(jun))).rejects.toMatchObject(refusal('alreadyRead'));

  await revise();
  await lab.documents.acknowledge(id, by(maya));
  expect(await unread(lab)).toEqual([]);

  await release();
  const [, superseded] = (await lab.documents.detail(id)).versions;
  expect(await unread(lab)).toEqual([['SOP-014 v4', 'Jun Tan', 'Maya Okafor']]);
  expect((await lab.documents.detail(superseded.id)).readers).toMatchObject([
    {operator: {id: maya.id}, readAt: at('2026-03-05')},
    {operator: {id: jun.id}, readAt: at('2026-03-05')},
  ]);
});

test('someone who joins has everything to read, someone who has left has nothing, and nobody reads what is obsolete', async () => {
  const {lab, id, jun} = await labWithDocument(IN_FORCE);
  await lab.documents.acknowledge(id);
  await lab.operators.save({...jun, active: false});
  await lab.operators.save({name: 'Rita Silva'});
  expect(await unread(lab)).toEqual([['SOP-014 v3', 'Rita Silva']]);

  await lab.documents.obsolete(id, {reason: 'Merged into SOP-015'});
  expect(await unread(lab)).toEqual([]);
});

test('a person’s documents are the versions in force that they have read', async () => {
  const {lab, id, jun, revise, release} = await labWithDocument(IN_FORCE);
  const readByJun = () => lab.read((scope) => documentsReadBy(scope, jun.id));
  await lab.documents.acknowledge(id, by(jun));
  expect(await readByJun()).toMatchObject([{version: {values: {reference: 'SOP-014 v3'}}, readAt: at('2026-03-05')}]);

  await revise();
  await release();
  expect(await readByJun()).toEqual([]);
});

test('the version in force is known for any past day', async () => {
  const {lab, id, revise, release} = await labWithDocument(IN_FORCE);
  await revise();
  await moveClock(lab, '2026-04-01');
  await release();
  await revise();
  await moveClock(lab, '2026-06-01');
  await lab.documents.obsolete(id, {reason: 'Test withdrawn'});

  const days = ['2026-01-05', '2026-01-06', '2026-03-31', '2026-04-01', '2026-05-31', '2026-06-01'];
  const history = (await lab.read((scope) => readDocuments(scope, [id])))({id});
  const versions = days.map((day) => versionOn(history, day));

  expect(versions.map((version) => version?.values.version)).toEqual([undefined, '3', '3', '4', '4', undefined]);
});

test('"Reviewed, no change" moves the review date and keeps the version and its acknowledgements', async () => {
  const {lab, id, jun, values, states} = await labWithDocument(IN_FORCE);
  await lab.documents.acknowledge(id, by(jun));
  await moveClock(lab, '2027-01-07');
  expect(await lab.schedules.overdue()).toMatchObject([
    {sourceType: 'document_review', sourceId: id, dueDate: '2027-01-06'},
  ]);

  await lab.documents.review(id, by(jun, 'Checked against the new tubes'));

  expect((await values()).nextReviewDue).toBe('2028-01-07');
  expect(await lab.schedules.open()).toMatchObject([{sourceId: id, dueDate: '2028-01-07', status: 'upcoming'}]);
  expect(await lab.schedules.today()).toMatchObject([{sourceId: id, status: 'done'}]);
  expect(await states()).toEqual(['3 published']);
  expect(await unread(lab)).toEqual([['SOP-014 v3', 'Maya Okafor']]);
  expect((await lab.documents.detail(id)).reviews).toMatchObject([
    {operatorId: jun.id, day: '2027-01-07', values: {note: 'Checked against the new tubes'}},
  ]);
});

test('a review stays due while a revision is open, and ends when the document is obsolete', async () => {
  const {lab, id, revise} = await labWithDocument(IN_FORCE);
  await moveClock(lab, '2027-01-06');
  await revise();
  expect(await lab.schedules.today()).toMatchObject([{sourceId: id, status: 'due'}]);

  await lab.documents.obsolete(id, {reason: 'Test withdrawn'});
  expect(await lab.schedules.open()).toEqual([]);
});

test('a coming review is listed as expiring and sets its reminders', async () => {
  const {lab, id} = await labWithDocument(IN_FORCE);
  await lab.device.notifier.requestPermission();
  await moveClock(lab, '2026-12-20');
  await lab.reminders.update();

  expect(await lab.schedules.expiring()).toMatchObject([{sourceId: id, dueDate: '2027-01-06'}]);
  const reminders = await lab.device.notifier.scheduled();
  expect(reminders.map(({fireAt, body}) => [new Date(fireAt).toISOString(), body])).toEqual(
    ['2026-12-30', '2027-01-06'].map((day) => [at(day, '09:00'), expect.stringContaining('SOP-014')]),
  );
});

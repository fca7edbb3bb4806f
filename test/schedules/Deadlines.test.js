import {allTypes} from '../../js/records/definitions/Definitions';
import {entryOf, subjectNameOf, titleOf} from '../../js/schedules/Tasks';
import {addSample} from '../support/Samples';
import {currentOperator, moveClock, openTestLab} from '../support/TestLab';
import {dueDates} from './Bench';

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
});

test('every due date that can be typed makes a named item', async () => {
  const typed = allTypes.flatMap((type) => type.inputFields.filter((field) => field.due).map((field) => [type, field]));
  expect(typed.length).toBeGreaterThan(40);
  for (const [type, {key, due}] of typed) {
    const shown = key === 'furtherActionDue' && {effective: 'no'};
    const record = await addSample(lab, type.id, {...shown, [key]: '2026-04-01'});
    const [item] = await lab.schedules.open({sourceId: record.id});
    expect([type.id, item?.dueDate]).toEqual([type.id, '2026-04-01']);
    expect([titleOf(item), subjectNameOf(item)]).toEqual([due.title, expect.stringMatching(/\w/)]);
  }
});

test('a send-out is due until its result comes, and is then done for that day only', async () => {
  const sendOut = await addSample(lab, 'specimen_handling.send_out', {resultExpected: '2026-03-06'});
  await moveClock(lab, '2026-03-08');
  expect((await lab.schedules.overdue()).map(entryOf)).toMatchObject([{edit: {id: sendOut.id}}]);
  await lab.records.update(sendOut.id, {resultReceived: '2026-03-08'});
  expect(await lab.schedules.today()).toMatchObject([{status: 'done', dueDate: null}]);
  await moveClock(lab, '2026-03-09');
  await lab.records.update(sendOut.id, {note: 'Filed'});
  expect([await lab.schedules.today(), await dueDates(lab, {sourceId: sendOut.id})]).toEqual([[], []]);
});

test('moving a review on completes it, but putting an action off does not', async () => {
  const risk = await addSample(lab, 'risk.risk', {actionDue: '2026-03-05', reviewDue: '2026-03-05'});
  await lab.records.update(risk.id, {actionDue: '2026-04-01', reviewDue: '2027-03-05'});
  expect(await lab.schedules.today()).toMatchObject([{part: 'reviewDue', status: 'done'}]);
});

test('a newer training of the same person and topic renews the older one', async () => {
  const train = (topic, refresherDue) => addSample(lab, 'training.safety', {topic, refresherDue, outcome: 'passed'});
  await train('Spills', '2026-03-05');
  await train('Fire', '2026-06-01');
  expect((await lab.schedules.today()).map(entryOf)).toEqual([
    {add: 'training.safety', prefill: {person: currentOperator(lab).id, topic: 'Spills'}},
  ]);
  const refresher = await train('spills', '2027-03-05');
  expect(await dueDates(lab)).toEqual(['2026-06-01', '2027-03-05']);
  await lab.records.remove(refresher.id, 'Did not attend');
  expect(await dueDates(lab)).toEqual(['2026-03-05', '2026-06-01']);
});

test('departed and inactive staff make no items, but the actions that they own stay', async () => {
  const jun = await lab.operators.save({name: 'Jun Tan'});
  await addSample(lab, 'personnel.health', {person: jun.id, nextDue: '2026-04-01'});
  await addSample(lab, 'nonconformity', {owner: jun.id, actionDue: '2026-05-01'});
  await lab.operators.save({...jun, active: false});
  expect(await dueDates(lab)).toEqual(['2026-05-01']);
  await lab.operators.save({...jun, active: true});
  expect(await dueDates(lab)).toEqual(['2026-04-01', '2026-05-01']);
  await addSample(lab, 'personnel.profile', {person: jun.id, leftOn: '2026-03-05', licenceExpiry: '2026-08-01'});
  expect(await dueDates(lab)).toEqual(['2026-05-01']);
});

test('a withdrawn test needs no review, nor does its method, but a result sent out for is still owed', async () => {
  const assay = await addSample(lab, 'test_menu', {reviewDue: '2026-04-01'});
  await addSample(lab, 'method.verification', {test: assay.id, reviewDue: '2026-04-02'});
  await addSample(lab, 'specimen_handling.send_out', {test: assay.id, resultExpected: '2026-04-03'});
  await lab.records.update(assay.id, {withdrawnOn: '2026-03-05'});
  expect(await dueDates(lab, {sourceType: 'record_due'})).toEqual(['2026-04-03']);
});

test('a lot expires within 30 days by its open life, and makes no item once finished or rejected', async () => {
  const addLot = (values) => addSample(lab, 'reagent.lot', values);
  const opened = await addLot({expiry: '2027-01-01', openedOn: '2026-03-05', openLifeDays: 30});
  const sealed = await addLot({expiry: '2026-04-05'});
  expect(await lab.schedules.expiring()).toMatchObject([{sourceType: 'reagent_expiry', dueDate: '2026-04-04'}]);
  await lab.records.update(opened.id, {finishedOn: '2026-03-05'});
  await lab.records.update(sealed.id, {accepted: 'rejected', acceptNote: 'Arrived warm'});
  expect(await dueDates(lab)).toEqual([]);
});

test('a published document is due for review until it is made obsolete', async () => {
  const sop = await addSample(lab, 'document', {approvedOutside: true, version: '3', publishedOn: '2025-03-20'});
  expect((await lab.schedules.expiring()).map(entryOf)).toMatchObject([{open: {id: sop.id}}]);
  await lab.documents.review(sop.id, {});
  expect(await lab.schedules.today()).toMatchObject([
    {sourceType: 'document_review', status: 'done', dueDate: '2027-03-05'},
  ]);
  await lab.documents.obsolete(sop.id, {reason: 'Test withdrawn'});
  expect(await dueDates(lab)).toEqual([]);
});

test('a critical value stays on the list until someone is reached', async () => {
  const critical = await addSample(lab, 'critical_value', {status: 'not_reached'});
  expect(await lab.schedules.today()).toMatchObject([{sourceId: critical.id, status: 'due'}]);
  await lab.records.update(critical.id, {
    status: 'notified',
    recipient: 'Dr Lee',
    notifiedAt: critical.occurredAt,
    readBack: true,
  });
  expect(await lab.schedules.today()).toMatchObject([{status: 'done'}]);
});

test('training on one device does not renew the same topic on another', async () => {
  const training = {person: currentOperator(lab).id, topic: 'Operator training'};
  for (const refresherDue of ['2026-09-01', '2027-03-01']) {
    const device = await addSample(lab, 'equipment');
    await addSample(lab, 'training.technical', {...training, device: device.id, refresherDue});
  }
  expect(await dueDates(lab)).toEqual(['2026-09-01', '2027-03-01']);
});

test.each([
  ['training.safety', {topic: 'Spills'}, 'refresherDue', 'failed', 'passed'],
  ['method.verification', {analyte: 'Glucose'}, 'reviewDue', 'in_progress', 'acceptable'],
])('a %s that did not succeed leaves its renewal overdue', async (type, subject, dueKey, attempt, success) => {
  await addSample(lab, type, {...subject, outcome: success, [dueKey]: '2026-03-06'});
  await moveClock(lab, '2026-03-09');

  await addSample(lab, type, {...subject, outcome: attempt});
  expect(await lab.schedules.overdue()).toMatchObject([{dueDate: '2026-03-06'}]);

  await addSample(lab, type, {...subject, outcome: success});
  expect(await lab.schedules.overdue()).toEqual([]);
});

import {chipOf} from '../../js/records/definitions/Describe';
import {moveClock, openTestLab, problemsOf} from '../support/TestLab';

const FOUND = {description: 'Tube mislabelled', immediateAction: 'Recollected', patientImpact: 'none'};
const PLAN = {rootCause: 'Not trained', correctiveAction: 'Will retrain next month'};
const DONE = {...PLAN, correctiveAction: 'Retrained', actionDoneOn: '2026-03-05'};

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
});

const raise = async (values) => (await lab.records.add('nonconformity', {...FOUND, ...values})).id;
const due = async () => (await lab.schedules.open()).map(({part, dueDate}) => [part, dueDate]);

test('an action that is only planned is not effective, though none may be needed', async () => {
  const id = await raise();
  const refusal = {actionDoneOn: 'nonconformities.actionNotDone'};

  expect(await problemsOf(lab.nonconformities.close(id, {...PLAN, effective: 'yes'}))).toEqual(refusal);
  expect(await problemsOf(raise({...PLAN, effective: 'yes', closedOn: '2026-03-05'}))).toEqual(refusal);
  expect((await lab.nonconformities.close(id, {...PLAN, effective: 'not_needed'})).values.status).toBe('closed');
});

test('one that was closed with its action undone can still be edited', async () => {
  const id = await raise(PLAN);
  await lab.write((scope) => scope.amend(id, {effective: 'yes', closedOn: '2026-03-05'}));

  expect((await lab.records.update(id, {note: 'Seen'})).values.status).toBe('closed');
});

test('closing a month before the check needs a reason, and in its last week does not', async () => {
  const [early, timely] = [
    await raise({...DONE, checkDue: '2026-04-05'}),
    await raise({...DONE, checkDue: '2026-03-12'}),
  ];
  const close = (id, more) => lab.nonconformities.close(id, {effective: 'yes', ...more});

  expect(await problemsOf(close(early))).toEqual({exceptionReason: 'problems.needsReason'});
  expect(chipOf(await close(early, {exceptionReason: 'The test is withdrawn'})).label).toBe('Closed by exception');
  expect(chipOf(await close(timely))).toEqual({tone: 'done', label: 'Closed'});
});

test('a failed action that is given again needs a reason, each time', async () => {
  const id = await raise(DONE);
  const again = {...DONE, correctiveAction: ' retrained'};
  for (const repeatReason of ['Half the staff were away', 'New trainer']) {
    await lab.nonconformities.close(id, {effective: 'no'});

    expect(await problemsOf(lab.nonconformities.recordAction(id, again))).toEqual({
      repeatReason: 'nonconformities.sameAction',
    });
    expect((await lab.nonconformities.recordAction(id, {...again, repeatReason})).values).toMatchObject({
      status: 'awaiting_check',
      repeatReason,
    });
  }
});

test('a reopened one loses its finding, and is due until further action is recorded', async () => {
  const id = await raise({...DONE, checkDue: '2026-03-05'});
  await lab.nonconformities.close(id, {effective: 'yes'});
  await moveClock(lab, '2026-03-20');

  const {values} = await lab.records.update(id, {closedOn: null}, {reason: 'It happened again'});
  expect([values.status, values.effective, values.verifiedBy]).toEqual(['open', undefined, undefined]);
  await moveClock(lab, '2026-03-23');
  await lab.records.update(id, {note: 'Discussed'});
  expect(await due()).toEqual([['furtherActionDue', '2026-03-20']]);

  expect(await problemsOf(lab.nonconformities.recordAction(id, DONE))).toEqual({
    repeatReason: 'nonconformities.sameAction',
  });
  await lab.nonconformities.recordAction(id, {...DONE, correctiveAction: 'Label printer', checkDue: '2026-04-23'});
  expect(await due()).toEqual([['checkDue', '2026-04-23']]);
});

test('one that was reopened with its finding left in place is due, and takes further action', async () => {
  const id = await raise({...DONE, effective: 'yes'});
  await moveClock(lab, '2026-03-20');
  expect(await due()).toEqual([['effective', '2026-03-05']]);

  const further = {...DONE, correctiveAction: 'Label printer', actionDoneOn: '2026-03-20', checkDue: '2026-04-20'};
  await lab.nonconformities.recordAction(id, further);
  expect(await due()).toEqual([['checkDue', '2026-04-20']]);
});

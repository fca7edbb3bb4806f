import {hasFailed, raisedFrom} from '../../js/nonconformities/Raising';
import {textOf} from '../../js/records/definitions/Describe';
import {addSample} from '../support/Samples';
import {at, currentOperator, moveClock, openTestLab, problemsOf, relaunch, SLIP} from '../support/TestLab';

const ACTION = {rootCause: 'Worn seal', correctiveAction: 'Seal replaced', actionDoneOn: '2026-03-05'};
const CONTAINED = {immediateAction: 'Contents moved', patientImpact: 'none'};

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
});

const raise = (values) => lab.records.add('nonconformity', {description: 'Fridge too warm', ...values});

describe('numbers', () => {
  const nextNumber = async (values) => (await raise(values)).values.number;

  test('are never reused, even after a deletion and a relaunch', async () => {
    await raise();
    await lab.records.remove((await raise()).id, 'Raised twice');
    lab = await relaunch(lab);

    expect(await nextNumber()).toBe('NC-2026-003');
  });

  test('are not used up by a preview or a refused save, and differ within one save', async () => {
    await lab.records.preview('nonconformity', {});
    await problemsOf(raise({description: ' '}));
    const saved = await lab.records.addMany('nonconformity', [{description: 'One'}, {description: 'Two'}]);

    expect(saved.map(({values}) => values.number)).toEqual(['NC-2026-001', 'NC-2026-002']);
  });

  test('run by the year of the event, and outlast an edit of its date', async () => {
    const first = await raise();
    await moveClock(lab, '2027-01-04');

    expect(await nextNumber()).toBe('NC-2027-001');
    expect(await nextNumber({occurredAt: at('2026-12-30')})).toBe('NC-2026-002');
    const edited = await lab.records.update(first.id, {occurredAt: at('2027-01-02'), number: 'NC-1'}, SLIP);
    expect(edited.values.number).toBe('NC-2026-001');
  });
});

describe('raising', () => {
  test('starts from the out-of-range reading, and links both ways', async () => {
    const limit = await addSample(lab, 'env_limit', {location: 'Fridge 1'});
    const inRange = await lab.records.add('environment', {limit: limit.id, value: '8'});
    const reading = await lab.records.add('environment', {limit: limit.id, value: '8.5', correctiveNote: 'Door shut'});
    const raised = await raise(raisedFrom(reading));

    expect([inRange, reading].map(hasFailed)).toEqual([false, true]);
    expect(raised.values).toMatchObject({
      source: 'environment',
      sourceRecord: reading.id,
      description: expect.stringMatching(/^Out of range: Fridge 1.*8\.5 °C.*5 Mar 2026/),
      immediateAction: 'Door shut',
    });
    expect(await lab.records.find({of: 'nonconformity', linkedTo: reading.id})).toMatchObject([{id: raised.id}]);
  });

  test('carries over nothing of an exposure but its kind and date', async () => {
    const jun = await lab.operators.save({name: 'Jun Tan'});
    const exposure = await addSample(lab, 'incident.exposure', {person: jun.id, immediateAction: 'Wound washed'});
    const {id} = await raise(raisedFrom(exposure));

    expect(raisedFrom(exposure)).toEqual({
      source: 'other',
      sourceRecord: exposure.id,
      description: 'Occupational exposure, 5 Mar 2026',
    });
    expect(textOf(await lab.inspector.records.get(id), 'sourceRecord')).toBe('Occupational exposure');
    expect((await lab.inspector.records.page({of: 'nonconformity', query: 'Jun Tan'})).records).toEqual([]);
  });
});

describe('closing', () => {
  test('asks for just what is missing, and is refused without it', async () => {
    const {id} = await raise({...CONTAINED, workHalted: true});
    const missing = ['resumedBy', 'rootCause', 'correctiveAction', 'effective'];

    expect(await lab.nonconformities.missingToClose(id)).toEqual(missing);
    expect(Object.keys(await problemsOf(lab.nonconformities.close(id, {rootCause: ' '})))).toEqual(missing);
  });

  test('follows the action and its check, each due until it is done', async () => {
    const dueDates = async () => (await lab.schedules.open()).map(({dueDate}) => dueDate);
    const {id} = await raise({...CONTAINED, actionDue: '2026-03-12'});
    expect(await dueDates()).toEqual(['2026-03-12']);
    expect(await problemsOf(lab.nonconformities.recordAction(id, {...ACTION, rootCause: ''}))).toEqual({
      rootCause: 'problems.required',
    });

    const acted = await lab.nonconformities.recordAction(id, {...ACTION, checkDue: '2026-04-05'});
    expect(acted.values.status).toBe('awaiting_check');
    expect(await dueDates()).toEqual(['2026-04-05']);

    await moveClock(lab, '2026-04-05');
    const closed = await lab.nonconformities.close(id, {effective: 'yes'});
    expect(closed.values).toMatchObject({
      status: 'closed',
      closedOn: '2026-04-05',
      verifiedBy: currentOperator(lab).id,
    });
    expect(await dueDates()).toEqual([]);
    expect(await lab.records.count({of: 'nonconformity', state: 'closed'})).toBe(1);
  });

  test('waits for further action when the first was not effective, on every path', async () => {
    const refusal = {effective: 'nonconformities.notEffective'};
    const {id} = await raise({...CONTAINED, ...ACTION});

    expect((await lab.nonconformities.close(id, {effective: 'no'})).values.status).toBe('open');
    expect(await problemsOf(lab.nonconformities.close(id))).toEqual(refusal);
    expect(await problemsOf(lab.records.update(id, {closedOn: '2026-03-05'}))).toEqual(refusal);
    expect(await problemsOf(raise({...CONTAINED, ...ACTION, effective: 'no', closedOn: '2026-03-05'}))).toEqual(
      refusal,
    );

    await lab.nonconformities.recordAction(id, {...ACTION, correctiveAction: 'Fridge replaced'});
    expect(await problemsOf(lab.nonconformities.close(id))).toEqual({effective: 'problems.required'});
    expect((await lab.nonconformities.close(id, {effective: 'yes'})).values.status).toBe('closed');
  });
});

test('an action that was not effective keeps it on the Workbench until another is recorded', async () => {
  const due = async () => (await lab.schedules.open()).map(({part, dueDate}) => [part, dueDate]);
  const {id} = await raise({...CONTAINED, ...ACTION, checkDue: '2026-03-12'});
  await moveClock(lab, '2026-03-12');

  await lab.nonconformities.close(id, {effective: 'no'});
  await moveClock(lab, '2026-03-16');
  await lab.records.update(id, {note: 'Quote requested'});
  expect(await due()).toEqual([['furtherActionDue', '2026-03-12']]);

  await lab.records.update(id, {furtherActionDue: '2026-03-31'});
  expect(await due()).toEqual([['furtherActionDue', '2026-03-31']]);

  await lab.nonconformities.recordAction(id, {
    ...ACTION,
    correctiveAction: 'Fridge replaced',
    actionDoneOn: '2026-03-16',
    checkDue: '2026-04-16',
  });
  expect(await due()).toEqual([['checkDue', '2026-04-16']]);
});

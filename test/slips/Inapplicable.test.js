import {allTypes} from '../../js/records/definitions/Definitions';
import {summaryOf} from '../../js/records/definitions/Describe';
import {addSample} from '../support/Samples';
import {at, currentOperator, openTestLab} from '../support/TestLab';

const TOLD = {recipient: 'Dr Osei', notifiedAt: at('2026-03-05'), readBack: true};
const toldKeys = ({values}) => [...Object.keys(TOLD), 'minutesToNotify', 'onTime'].filter((key) => key in values);

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
});

test('a critical value that was not reached keeps nothing of a notification, new or edited', async () => {
  const notified = await addSample(lab, 'critical_value', {...TOLD, status: 'notified'});
  expect(toldKeys(notified)).toHaveLength(5);

  expect(toldKeys(await addSample(lab, 'critical_value', {...TOLD, status: 'not_reached'}))).toEqual([]);
  expect(toldKeys(await lab.records.update(notified.id, {status: 'not_reached'}, {reason: 'Wrong'}))).toEqual([]);
});

test('no answer that a choice hides is saved all the same', () => {
  const isMerelyHidden = (type, {shownWhen, default: usual}) =>
    shownWhen?.in && usual === undefined && type.inputFields.some(({key}) => key === shownWhen.field);
  const hidden = allTypes.flatMap((type) => type.inputFields.filter((field) => isMerelyHidden(type, field)));

  expect(hidden.map(({key}) => key)).toEqual([]);
});

test('further action is not left due by a check that was changed from No before saving', async () => {
  const {id} = await addSample(lab, 'nonconformity', {actionDoneOn: '2026-03-05'});
  const {values} = await lab.records.update(id, {effective: 'yes', furtherActionDue: '2026-03-20'});

  expect(values).not.toHaveProperty('furtherActionDue');
});

test('a study that is still in progress keeps no approval', async () => {
  const study = await addSample(lab, 'method.validation', {
    outcome: 'in_progress',
    approvedBy: currentOperator(lab).id,
  });

  expect(study.values).not.toHaveProperty('approvedBy');
});

test('a value that does not apply cannot stop the save', async () => {
  const {problems} = await lab.records.preview('critical_value', {status: 'not_reached', notifiedAt: at('2030-01-01')});

  expect(problems).not.toHaveProperty('notifiedAt');
});

test('what was saved where it did not apply stays until it is cleared, and is left off the row', async () => {
  const {id} = await addSample(lab, 'critical_value', {...TOLD, status: 'notified', accessionNo: 'A1'});
  await lab.write((scope) => scope.amend(id, {status: 'not_reached'}));
  const edited = await lab.records.update(id, {note: 'Seen'});

  expect([edited.values.recipient, summaryOf(edited)]).toEqual(['Dr Osei', 'A1']);
  expect((await lab.records.update(id, {recipient: null}, {reason: 'Wrong'})).values).not.toHaveProperty('recipient');
});

test.each([
  ['nonconformity', 'resumedBy', {workHalted: true}, {workHalted: false}],
  ['sample_retention.stored', 'disposedBy', {disposedOn: '2026-03-05'}, {disposedOn: null}],
])('%s keeps %s with %j, and not with %j', async (type, key, applying, undoing) => {
  const record = await addSample(lab, type, {...applying, [key]: currentOperator(lab).id});

  expect(record.values).toHaveProperty(key);
  expect((await lab.records.update(record.id, undoing, {reason: 'Wrong'})).values).not.toHaveProperty(key);
});

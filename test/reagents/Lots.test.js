import {chipOf} from '../../js/records/definitions/Describe';
import {at, currentOperator, moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';

const REFUSED = {accepted: 'reagents.expiredRefusal'};
let lab;

beforeEach(async () => {
  lab = await openTestLab({today: '2027-01-07', time: '23:59'});
});

const receive = (given) =>
  lab.records.add('reagent.lot', {name: 'ALT reagent', lot: '24K118', expiry: '2027-01-07', ...given});
const chip = async (lot) => chipOf(await lab.records.get(lot.id));

test('a lot can be accepted on its expiry day, is red on the next, and can still be finished', async () => {
  const lot = await receive();
  await lab.records.update(lot.id, {accepted: 'accepted'});
  expect(await chip(lot)).toEqual({tone: 'done', label: 'Accepted'});

  await moveClock(lab, '2027-01-08', '00:00');
  expect(await chip(lot)).toEqual({tone: 'problem', label: 'Expired'});

  await lab.records.update(lot.id, {finishedOn: '2027-01-08', note: 'Discarded'});
  expect(await chip(lot)).toEqual({tone: 'neutral', label: 'Finished'});
});

test('an expired lot cannot be accepted on any path, but can be rejected', async () => {
  const lot = await receive({receivedAt: '2027-01-05'});
  await moveClock(lab, '2027-01-08');
  const backDated = {accepted: 'accepted', acceptedOn: '2027-01-06', occurredAt: at('2027-01-06')};

  expect(await problemsOf(lab.records.update(lot.id, {accepted: 'accepted'}))).toEqual(REFUSED);
  expect(await problemsOf(lab.records.update(lot.id, backDated))).toEqual(REFUSED);
  expect(await problemsOf(receive(backDated))).toEqual(REFUSED);

  await lab.records.update(lot.id, {accepted: 'rejected', acceptNote: 'Expired in the store'});
  expect(await chip(lot)).toMatchObject({label: 'Rejected'});
});

test('an expiry cannot be corrected to before the day of acceptance', async () => {
  const lot = await receive({accepted: 'accepted'});

  expect(await problemsOf(lab.records.update(lot.id, {expiry: '2027-01-06'}))).toEqual(REFUSED);
});

test('an opened lot expires when its open life ends', async () => {
  const lot = await receive({expiry: '2027-12-31', openedOn: '2027-01-01', openLifeDays: 6});
  expect(await chip(lot)).toMatchObject({label: 'Not accepted'});

  await moveClock(lab, '2027-01-08');

  expect(await chip(lot)).toMatchObject({label: 'Expired'});
  expect(await problemsOf(lab.records.update(lot.id, {accepted: 'accepted'}))).toEqual(REFUSED);
});

test('a rejection needs its note', async () => {
  expect(await problemsOf(receive({accepted: 'rejected', acceptNote: ' '}))).toEqual({acceptNote: 'problems.required'});
});

test('each decision is signed and dated by whoever makes it, and by no later editor', async () => {
  const maya = currentOperator(lab);
  const jun = await lab.operators.save({name: 'Jun Tan'});
  const lot = await receive({expiry: '2027-12-31', accepted: 'accepted'});
  const change = async (changes) => (await lab.records.update(lot.id, changes, SLIP)).values;
  await moveClock(lab, '2027-01-09');
  await lab.operators.switchTo(jun.id);

  expect(await change({openedOn: '2027-01-09'})).toMatchObject({acceptedBy: maya.id, acceptedOn: '2027-01-07'});
  expect(await change({accepted: 'rejected', acceptNote: 'Recalled'})).toMatchObject({
    acceptedBy: jun.id,
    acceptedOn: '2027-01-09',
  });
  expect(await change({accepted: 'pending'})).not.toHaveProperty('acceptedBy');
});

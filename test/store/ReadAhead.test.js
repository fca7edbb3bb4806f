import {askedAhead, finishReadingAhead, readAhead} from '../../js/store/ReadAhead';
import {addSample} from '../support/Samples';
import {openTestLab} from '../support/TestLab';

async function labWithLimit() {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'env_limit', {min: '2', max: '8'});
  const load = jest.fn(async ({records}, limitId) => (await records.get(limitId)).values.max);
  const work = ({read}) => read(load, [id]);
  const answerFor = (reader = lab) => askedAhead(reader, load, JSON.stringify([id]))?.answer?.data;
  return {lab, id, load, work, answerFor};
}

test('a tap finishes the reading that its touch began, and the next tap reads afresh', async () => {
  const {lab, load, work, answerFor} = await labWithLimit();
  readAhead(lab, 'limit', work);
  await finishReadingAhead(lab, 'limit', work);
  expect([answerFor(), load.mock.calls.length]).toEqual(['8', 1]);

  await finishReadingAhead(lab, 'limit', work);
  expect(load).toHaveBeenCalledTimes(2);
});

test('an answer serves only the query and the inputs that it was read for, and never an inspector', async () => {
  const {lab, id, load, work, answerFor} = await labWithLimit();
  await finishReadingAhead(lab, 'limit', work);

  expect(askedAhead(lab, load, JSON.stringify(['another']))).toBeUndefined();
  expect(askedAhead(lab, jest.fn(), JSON.stringify([id]))).toBeUndefined();
  expect(answerFor(lab.inspector)).toBeUndefined();
});

test('a change between the touch and the tap is read', async () => {
  const {lab, id, work, answerFor} = await labWithLimit();
  await readAhead(lab, 'limit', work).underWay;
  await lab.records.update(id, {max: '6'});
  expect(answerFor()).toBeUndefined();

  await finishReadingAhead(lab, 'limit', work);
  expect(answerFor()).toBe('6');
});

test('so is a draft that was kept or discarded meanwhile, though that moves no revision', async () => {
  const lab = await openTestLab();
  const work = ({read}) => read(lab.drafts.list);
  async function draftsAfter(change) {
    await readAhead(lab, 'form', work).underWay;
    await change();
    await finishReadingAhead(lab, 'form', work);
    return askedAhead(lab, lab.drafts.list, '[]').answer.data;
  }
  const {revision} = lab.store.getState();

  expect(await draftsAfter(() => lab.drafts.keep('risk', {title: 'Flood'}))).toHaveLength(1);
  expect(await draftsAfter(() => lab.drafts.discard('risk'))).toEqual([]);
  expect(lab.store.getState().revision).toBe(revision);
});

test.each([2000, -2000])('a touch serves no tap once the clock has moved by %i ms', async (ms) => {
  const {lab, load, work, answerFor} = await labWithLimit();
  await readAhead(lab, 'limit', work).underWay;
  lab.device.clock.set(new Date(lab.device.clock.now().getTime() + ms));
  expect(answerFor()).toBeUndefined();

  await finishReadingAhead(lab, 'limit', work);
  expect(load).toHaveBeenCalledTimes(2);
});

test('a failure does not keep the screen from opening, and is not kept for Try again', async () => {
  const {lab, id, load, work} = await labWithLimit();
  load.mockRejectedValue(new Error('database is locked'));
  await finishReadingAhead(lab, 'limit', work);

  expect(askedAhead(lab, load, JSON.stringify([id]))).toBeUndefined();
});

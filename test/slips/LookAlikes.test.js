import {allTypes} from '../../js/records/definitions/Definitions';
import {commit, previewLines} from '../import/ImportLab';
import {addSample, sampleInput} from '../support/Samples';
import {openTestLab} from '../support/TestLab';

const LOT = {name: 'Glucose R1', lot: '24-0815/B', expiry: '2026-12-31', receivedAt: '2026-02-01'};

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
});

const pointedTo = async (type, input, id) => (await lab.records.lookAlike(type, input, id))?.id;

test.each(allTypes.filter((type) => type.lookAlikes))('a second $id points to the first', async (type) => {
  const {same} = type.lookAlikes.at(-1);
  const texts = same.filter((key) => type.fieldsByKey[key].type === 'text').map((key) => [key, 'Müller & Co. 7']);
  const input = await sampleInput(lab, type.id, Object.fromEntries(texts));
  expect(await pointedTo(type.id, input)).toBeUndefined();

  const {id} = await lab.records.add(type.id, input);
  expect(await pointedTo(type.id, input)).toBe(id);
  expect(await pointedTo(type.id, {}, id)).toBeUndefined();
});

test('a supplier’s name is compared whole, ignoring case and outer spaces, and a namesake can be saved', async () => {
  const {id} = await addSample(lab, 'supplier.provider', {name: 'Acme Diagnostics'});
  const other = await addSample(lab, 'supplier.provider', {name: 'Acme'});

  expect(await pointedTo('supplier.provider', {name: ' ACME diagnostics '})).toBe(id);
  expect(await pointedTo('supplier.provider', {name: 'Acme Diag'})).toBeUndefined();
  expect(await pointedTo('supplier.provider', {name: 'Acme Diagnostics'}, other.id)).toBe(id);

  const namesake = await addSample(lab, 'supplier.provider', {name: 'Acme Diagnostics'});
  expect(await pointedTo('supplier.provider', {note: 'The other branch'}, namesake.id)).toBeUndefined();
});

test('a look-alike is found behind any number of newer records with its words', async () => {
  const input = await sampleInput(lab, 'supplier.provider', {name: 'Acme'});
  const branches = Array.from({length: 250}, (_, index) => ({...input, name: `Acme branch ${index}`}));
  const [{id}] = await lab.records.addMany('supplier.provider', [input, ...branches]);

  expect(await pointedTo('supplier.provider', input)).toBe(id);
});

test('a turnaround summary repeats only that of its own test and month', async () => {
  const [test, another] = [(await addSample(lab, 'test_menu')).id, (await addSample(lab, 'test_menu')).id];
  const {id} = await addSample(lab, 'tat.summary', {test, month: '2026-02-01'});

  expect(await pointedTo('tat.summary', {test, month: '2026-02-17'})).toBe(id);
  expect(await pointedTo('tat.summary', {test, month: '2026-01-01'})).toBeUndefined();
  expect(await pointedTo('tat.summary', {test: another, month: '2026-02-01'})).toBeUndefined();
  expect(await pointedTo('tat.summary', {month: '2026-02-01'})).toBeUndefined();
});

test('a lot with another expiry is questioned, even once finished, but a second delivery is not', async () => {
  const {id} = await lab.records.add('reagent.lot', {...LOT, finishedOn: '2026-03-01'});
  const delivery = {...LOT, receivedAt: '2026-03-05'};

  expect(await pointedTo('reagent.lot', {...delivery, expiry: '2027-12-31'})).toBe(id);
  expect(await pointedTo('reagent.lot', delivery)).toBeUndefined();
  expect(await pointedTo('reagent.lot', {...delivery, name: 'Glucose R2', expiry: '2027-12-31'})).toBeUndefined();
});

describe('an import', () => {
  const pointedOut = ({lookAlikes}) =>
    lookAlikes.first.map(({row, other}) => [row.number, other.row?.number ?? other.record.id]);

  test('points to the saved lot or earlier row with another expiry, and can still add them', async () => {
    const {id} = await lab.records.add('reagent.lot', LOT);
    const preview = await previewLines(lab, 'reagent.lot', [
      'Name,Lot number,Expiry date,Received on',
      'glucose r1,24-0815/B,2026-12-31,2026-02-20',
      'Glucose R1,24-0815/B,2027-12-31,2026-03-01',
      'Urea,77,2026-12-31,2026-03-01',
      'Urea,77,2027-12-31,2026-03-02',
    ]);

    expect(pointedOut(preview)).toEqual([
      [3, id],
      [5, 4],
    ]);
    expect((await commit(lab, preview)).values.added).toBe('4');
  });

  test('points to a summary of the same test and month that has other figures, and holds it back', async () => {
    const test = (await addSample(lab, 'test_menu', {name: 'Troponin'})).id;
    const {id} = await addSample(lab, 'tat.summary', {test, month: '2026-02-01', nReports: '90'});
    const lines = ['Month,Test,Reports issued', '2026-01,Troponin,100', '2026-02,Troponin,100'];

    const preview = await previewLines(lab, 'tat.summary', lines);
    expect(preview.edited.map(({row, saved}) => [row.number, saved.id])).toEqual([[3, id]]);
    expect((await commit(lab, preview)).values.added).toBe('1');
  });
});

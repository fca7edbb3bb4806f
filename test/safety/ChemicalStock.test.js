import {at, openTestLab} from '../support/TestLab';

const CHEMICAL = 'safety.chemical';
let lab;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-09'});
});

const entry = (day, movement, quantity, given) => ({
  name: 'Methanol',
  unit: 'L',
  movement,
  quantity,
  occurredAt: at(`2026-03-0${day}`),
  ...given,
});
const log = (...parts) => lab.records.add(CHEMICAL, entry(...parts));
const balances = async () =>
  (await lab.records.find({of: CHEMICAL, oldestFirst: true})).map(({values}) => values.balance);

test('stock is the latest count, plus later receipts, minus later use and disposal', async () => {
  await lab.records.addMany(CHEMICAL, [
    entry(1, 'received', '5'),
    entry(2, 'stock_count', '0'),
    entry(3, 'received', '0,3'),
    entry(3, 'used', '0.1'),
    entry(4, 'disposed', '0.2'),
  ]);

  expect(await balances()).toEqual(['5', '0', '0.3', '0.2', '0']);
});

test('each chemical and unit has its own stock, whatever the case of its name', async () => {
  await log(1, 'received', '5');
  await log(2, 'received', '500', {unit: 'mL'});
  await log(3, 'received', '2', {name: 'Xylene'});
  await log(4, 'used', '1', {name: ' methanol'});

  expect(await balances()).toEqual(['5', '500', '2', '4']);
});

test('back-dating, editing and deleting are carried forward as far as the next count', async () => {
  const delivery = await log(1, 'received', '5');
  await log(4, 'used', '1');
  await log(6, 'stock_count', '3');

  const spill = await log(2, 'disposed', '2');
  expect(await balances()).toEqual(['5', '3', '2', '3']);

  await lab.records.update(delivery.id, {quantity: '6'});
  expect(await balances()).toEqual(['6', '4', '3', '3']);

  await lab.records.update(spill.id, {occurredAt: at('2026-03-07')});
  expect(await balances()).toEqual(['6', '5', '3', '1']);

  await lab.records.remove(delivery.id, 'Another laboratory’s delivery');
  expect(await balances()).toEqual(['-1', '3', '1']);
});

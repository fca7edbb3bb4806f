import {chemicalStock} from '../../database/008-ChemicalStock';
import {chipOf, textOf} from '../../js/records/definitions/Describe';
import {at, openTestLab, relaunch} from '../support/TestLab';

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

test('each chemical and measure has its own stock, whatever the case of its name', async () => {
  await log(1, 'received', '5');
  await log(2, 'received', '500', {unit: 'g'});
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

const stocks = async () =>
  (await lab.records.find({of: CHEMICAL, oldestFirst: true})).map((one) => textOf(one, 'balance'));

test('stock is converted within volume and within mass, and any other unit counts by itself', async () => {
  await log(1, 'received', '2.5');
  await log(2, 'used', '500', {unit: 'mL'});
  await log(3, 'used', '250', {unit: 'µL'});
  await log(4, 'received', '750', {unit: 'grams'});
  await log(5, 'received', '1', {unit: 'Kg'});
  await log(6, 'received', '1', {unit: 'bottle'});
  await log(7, 'received', '3', {unit: 'bottles'});
  await log(8, 'stock_count', '1900', {unit: 'ml'});

  expect(await stocks()).toEqual([
    '2.5 L',
    '2 L',
    '1.99975 L',
    '750 grams',
    '1.75 Kg',
    '1 bottle',
    '4 bottles',
    '1900 ml',
  ]);
});

test('a stock below zero is marked until the missing receipt is entered', async () => {
  const used = await log(2, 'used', '500', {unit: 'mL'});
  expect(chipOf(used)).toMatchObject({tone: 'warning', label: 'Stock below zero'});

  await log(1, 'received', '0.5');

  expect(chipOf(await lab.records.get(used.id))).toBeUndefined();
});

test('stocks that the first release kept for each unit are joined', async () => {
  await log(1, 'received', '2.5');
  await lab.records.remove((await log(2, 'used', '1')).id, 'Entered twice');
  const {id} = await log(3, 'used', '500', {unit: 'mL'});
  await lab.database.sql(`UPDATE record SET data = json_set(data, '$.balance', '-500') WHERE id = ?`, [id]);
  await lab.database.sql(
    `UPDATE record SET data = json_remove(data, '$.measure', '$.balanceUnit'), subject = 'methanol|' || lower(data ->> 'unit')`,
  );

  const [joinStocks, askForReindex] = chemicalStock;
  await joinStocks(lab.database);
  await lab.database.sql(askForReindex);
  lab = await relaunch(lab);
  await log(4, 'used', '250', {unit: 'mL'});

  expect(await stocks()).toEqual(['2.5 L', '2 L', '1.75 L']);
});

import {chipOf} from '../../js/records/definitions/Describe';
import {openBench} from '../standing/Bench';
import {moveClock} from '../support/TestLab';

let bench;
let lab;
beforeEach(async () => {
  bench = await openBench({meter: {calibIntervalDays: 40}});
  ({lab} = bench);
});

const inMarch = (day) => `2026-03-${String(day).padStart(2, '0')}`;

async function on(day, work) {
  await moveClock(lab, inMarch(day));
  return work(inMarch(day));
}

/** A record's chip in the evidence of periods that end on these days of March, as seen in June. */
async function chipsUpTo({id, type}, ...days) {
  await moveClock(lab, '2026-06-01');
  const chips = [];
  for (const day of days) {
    const filter = {of: type, period: {from: '2026-03-01', to: inMarch(day)}, inForce: true, asListed: true};
    chips.push(chipOf((await lab.inspector.records.page(filter)).records.find((one) => one.id === id)).label);
  }
  return chips;
}

test('a device', async () => {
  const {meter, log} = bench;
  await on(15, () => log('calibration.calibration', {outcome: 'pass'}));
  await on(18, () => log('equipment_event.fault', {takenOutOfService: true}));
  await on(20, () => log('equipment_event.retirement'));

  expect(await chipsUpTo(meter, 5, 14, 16, 19, 21)).toEqual([
    'In use',
    'Not fit',
    'In use',
    'Out of service',
    'Retired',
  ]);
});

test.each(['device', 'group'])('the maintenance plan of a %s', async (owner) => {
  const {meter, add, log} = bench;
  const group = await add('device_group');
  await lab.groups.setMembers(group.id, {devices: [meter.id]});
  const where = owner === 'group' ? {group: group.id, device: null} : {device: meter.id};
  const plan = await add('maintenance.plan', {...where, frequency: 'weekly', firstDue: inMarch(5)});
  const own = await lab.records.latest({of: 'maintenance.plan'});
  await on(10, () => log('maintenance.performed', {plan: own.id}));
  await on(12, (endedOn) => lab.records.update(plan.id, {endedOn}));

  expect(await chipsUpTo(plan, 4, 9, 11, 13)).toEqual(['Active', 'Overdue', 'Active', 'Ended']);
});

test('a lot', async () => {
  const lot = await bench.add('reagent.lot', {expiry: inMarch(20)});
  const change = (values) => lab.records.update(lot.id, values);
  await on(5, (openedOn) => change({openedOn}));
  await on(7, () => change({accepted: 'accepted'}));
  const recall = await on(10, () => bench.add('reagent.recall_or_adverse', {affectedLot: lot.id}));
  await on(12, (closedOn) => lab.records.update(recall.id, {closedOn}));
  await on(25, (finishedOn) => change({finishedOn}));

  expect(await chipsUpTo(lot, 4, 6, 8, 11, 21, 26)).toEqual([
    'Pending',
    'Not accepted',
    'In use',
    'Recalled',
    'Expired',
    'Finished',
  ]);
});

test('an authorization', async () => {
  const short = await bench.authorize({scope: 'Urine microscopy', validUntil: inMarch(10)});
  await on(15, () => bench.authorize({scope: 'Urine microscopy'}));
  await on(20, (revokedOn) => lab.records.update(bench.authorization.id, {revokedOn}));

  expect(await chipsUpTo(short, 9, 14, 16)).toEqual(['Granted', 'Lapsed', 'Replaced']);
  expect(await chipsUpTo(bench.authorization, 19, 21)).toEqual(['Granted', 'Revoked']);
});

test('a document', async () => {
  const dates = {publishedOn: '2020-01-06', lastReviewedOn: '2025-03-10'};
  const sop = await bench.add('document', {code: 'SOP-2', approvedOutside: true, version: '1', ...dates});
  await on(15, () => lab.documents.review(sop.id));
  await on(20, () => lab.documents.obsolete(sop.id, {reason: 'Withdrawn'}));

  expect(await chipsUpTo(sop, 9, 14, 16, 21)).toEqual(['Published', 'Review overdue', 'Published', 'Obsolete']);
});

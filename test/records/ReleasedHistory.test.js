import {migrations} from '../../database/Migrations';
import {openLab} from '../../js/Lab';
import {nameOf} from '../../js/records/definitions/Describe';
import {valuesOn, wasActiveOn} from '../../js/records/history/EffectiveDated';
import {diffOf} from '../../js/records/writing/Changes';
import {DATABASE_PATH} from '../../js/store/Database';
import {daysOf} from '../../js/utilities/Dates';
import {createTestDevice} from '../support/TestDevice';
import {at} from '../support/TestLab';

// Each story is what the first release stored: a record's values on 5 January, and its edits since.

const FIRST_DAY = '2026-01-05';
const RANGE = {min: '2', max: '8', slots: null, closedDays: null};
const FIRST_RANGE = {from: FIRST_DAY, ...RANGE};
const reading = (value, judgement) => ({limit: 'fridge', value, limitMin: '2', limitMax: '8', judgement});
const TARGET = {targetMean: '100', targetSd: '2', cycleDays: '1', rules: ['1_3s']};

const STORIES = {
  fridge: [
    'env_limit',
    {location: 'Reagent fridge', parameter: 'temperature', unit: '°C', min: '2', max: '8', periods: [FIRST_RANGE]},
    [at('2026-02-01'), {max: '6', periods: [FIRST_RANGE, {from: '2026-02-01', ...RANGE, max: '6'}]}],
    [at('2026-02-10'), {location: 'Vaccine store'}],
  ],
  main: [
    'equipment',
    {assetNo: 'EQ-1', name: 'Cobsa', status: 'in_use'},
    [at(FIRST_DAY, '15:00'), {name: 'Cobas'}],
    [at('2026-02-01'), {calibIntervalDays: '90'}],
  ],
  backup: [
    'equipment',
    {assetNo: 'EQ-2', name: 'Backup', status: 'in_use', lastCalibDate: '2025-12-01'},
    [at('2026-02-01'), {lastCalibDate: '2026-01-30'}],
  ],
  glucose: [
    'test_menu',
    {name: 'Glucose', reviewDue: '2026-02-01'},
    [at('2026-01-20'), {device: 'main'}],
    [at('2026-02-10'), {device: 'backup', reviewDue: '2027-02-01'}],
  ],
  warm: ['environment', reading('12', 'out_of_range'), [at(FIRST_DAY, '10:01'), reading('5', 'in_range')]],
  mended: ['environment', reading('3', 'in_range'), [at(FIRST_DAY, '10:01'), {value: '4'}]],
  changed: ['environment', reading('3', 'in_range'), [at('2026-02-01'), {value: '4', note: 'Misread'}]],
  lot: [
    'reagent.lot',
    {name: 'Reagent', lot: 'A1', expiry: '2027-01-01', accepted: 'pending'},
    [at('2026-01-20'), {accepted: 'accepted', acceptedOn: '2026-01-20'}],
  ],
  series: [
    'qc_series',
    {
      analyte: 'Glucoes',
      level: '1',
      lot: '45871',
      ...TARGET,
      periods: [{from: FIRST_DAY, ...TARGET, closedDays: null}],
    },
    [at('2026-01-20'), {analyte: 'Glucose', correction: 'Checked against the vial'}],
  ],
};

async function writeReleasedLab(device) {
  const database = await device.database.open(DATABASE_PATH);
  const sql = (text, params = []) => database.execute(text, params);
  const audit = (entity, id, action, time, diff) =>
    sql(`INSERT INTO audit (entity, entity_id, action, operator_id, at, diff) VALUES (?, ?, ?, 'maya', ?, ?)`, [
      ...[entity, id, action, time],
      diff ? JSON.stringify(diff) : null,
    ]);
  for (const statement of [...migrations[0], 'PRAGMA user_version = 1']) {
    await sql(statement);
  }
  await sql(`INSERT INTO operator VALUES ('maya', 'Maya', 'other', 1), ('jun', 'Jun', 'other', 1)`);
  await audit('operator', 'jun', 'update', at('2026-02-02'), {active: [true, false]});
  await audit('operator', 'jun', 'update', at('2026-02-05'), {active: [false, true]});
  for (const [id, [type, first, ...edits]] of Object.entries(STORIES)) {
    const values = {...first};
    await audit(type, id, 'create', at(FIRST_DAY));
    for (const [time, changes] of edits) {
      await audit(type, id, 'update', time, diffOf({...values}, Object.assign(values, changes)));
    }
    await sql(
      `INSERT INTO record (id, type, data, occurred_at, created_at, day, created_day, shelf, operator_id, search)
      VALUES (?1, ?2, ?3, ?4, ?4, ?5, ?5, '', 'maya', '')`,
      [id, type, JSON.stringify(values), at(FIRST_DAY), FIRST_DAY],
    );
  }
  await database.close();
}

let lab;
beforeAll(async () => {
  const device = createTestDevice({now: new Date(at('2026-03-05'))});
  await writeReleasedLab(device);
  lab = await openLab(device);
});
afterAll(() => lab.close());

async function saidOn(id, key, ...days) {
  const record = await lab.records.get(id);
  return days.map((day) => valuesOn(record, day)[key]);
}

test('a register’s edits become periods, beside those that it already kept', async () => {
  const days = ['2026-01-31', '2026-02-09', '2026-02-10'];

  expect(await saidOn('fridge', 'max', ...days)).toEqual(['8', '6', '6']);
  expect(await saidOn('fridge', 'location', ...days)).toEqual(['Reagent fridge', 'Reagent fridge', 'Vaccine store']);
  expect(await saidOn('glucose', 'device', ...days)).toEqual(['main', 'main', 'backup']);
  expect(await saidOn('backup', 'lastCalibDate', '2026-01-31', '2026-02-01')).toEqual(['2025-12-01', '2026-01-30']);
  await expect(lab.records.remove('main', 'Gone')).rejects.toMatchObject({key: 'errors.dependedOn'});
});

test('a blank filled later and a first day’s slip held all along, but an interval counts from its day', async () => {
  expect(await saidOn('glucose', 'device', FIRST_DAY)).toEqual(['main']);
  expect(await saidOn('main', 'name', '2025-12-01')).toEqual(['Cobas']);
  expect(await saidOn('main', 'calibIntervalDays', '2026-01-31', '2026-02-01')).toEqual([null, '90']);
});

test.each(['reagent', 'vaccine'])('old readings have their fridge’s old name, and “%s” finds them', async (query) => {
  const {records} = await lab.records.page({of: 'environment', query});

  expect(records.map(nameOf)).toEqual(Array(3).fill('Reagent fridge · Temperature'));
});

test('an operator was away between the days of leaving and coming back', () => {
  const jun = lab.store.getState().operators.find(({id}) => id === 'jun');

  expect(daysOf({from: FIRST_DAY, to: '2026-03-05'}).filter((day) => !wasActiveOn(jun, day))).toEqual([
    '2026-02-03',
    '2026-02-04',
  ]);
});

test('earlier corrections are marked by the rules of new ones', async () => {
  const records = await Promise.all(Object.keys(STORIES).map((id) => lab.records.get(id)));
  const marks = records.filter(({corrected}) => corrected).map(({id, corrected}) => [id, corrected]);

  expect(Object.fromEntries(marks)).toEqual({warm: ['value'], changed: ['value'], series: ['analyte']});
  expect((await lab.history.ofRecord('series'))[0].reason).toBe('Checked against the vial');
});

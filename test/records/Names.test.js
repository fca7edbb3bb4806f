import {typeOf} from '../../js/records/definitions/Definitions';
import {nameOf, summaryOf} from '../../js/records/definitions/Describe';
import {subjectNameOf} from '../../js/schedules/Tasks';
import {shortNamesOf} from '../../js/utilities/ShortNames';
import {addResult, addSeries} from '../qc/QcLab';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab, SLIP} from '../support/TestLab';

const addMeter = (lab, number, more) =>
  lab.records.add('equipment', {name: 'Glucose meter', assetNo: `GM-${number}`, location: `Ward ${number}`, ...more});

const named = async (lab, {id}) => nameOf(await lab.records.get(id));

const found = async (lab, query) => (await lab.records.page({of: 'any', query})).records.map(({id}) => id).sort();

test('a device shows its asset number and place for as long as another has its name', async () => {
  const lab = await openTestLab();
  const first = await addMeter(lab, 1, {calibIntervalDays: '30'});
  expect(await named(lab, first)).toBe('Glucose meter');

  const second = await addMeter(lab, 2, {name: 'glucose meter'});
  expect(await named(lab, first)).toBe('Glucose meter · GM-1 · Ward 1');
  expect(summaryOf(await lab.records.get(first.id))).toBe('');
  expect((await lab.schedules.today()).map(subjectNameOf)).toEqual(['Glucose meter · GM-1 · Ward 1']);

  await lab.records.remove(second.id, 'Entered twice');
  expect(await named(lab, first)).toBe('Glucose meter');
});

test('an entry names the place where its device then stood', async () => {
  const lab = await openTestLab();
  const [meter] = [await addMeter(lab, 1), await addMeter(lab, 2)];
  const calibration = await addSample(lab, 'calibration', {device: meter.id});
  moveClock(lab, '2026-03-09');
  await lab.records.update(meter.id, {location: 'Theatre'});
  expect(await named(lab, calibration)).toBe('Glucose meter · GM-1 · Ward 1');
  expect(await named(lab, meter)).toBe('Glucose meter · GM-1 · Theatre');
});

test('an asset number finds a device’s records and QC results, also once it is corrected', async () => {
  const lab = await openTestLab();
  async function idsAround(meter) {
    const result = await addResult(lab, await addSeries(lab, {device: meter.id}), '100');
    return [meter.id, result.id, (await addSample(lab, 'calibration', {device: meter.id})).id].sort();
  }
  const meter = await addMeter(lab, 1);
  const [own, others] = [await idsAround(meter), await idsAround(await addMeter(lab, 2))];
  expect([await found(lab, 'GM-1'), await found(lab, 'GM-2')]).toEqual([own, others]);

  await lab.records.update(meter.id, {assetNo: 'POC-77'}, SLIP);
  expect([await found(lab, 'POC-77'), await found(lab, 'GM-2')]).toEqual([own, others]);
});

test('a picker counts in order, pages on to the last, and puts an exact match first', async () => {
  const lab = await openTestLab();
  const names = ['Glucose meter', ...Array.from({length: 100}, (_, at) => `Glucose meter ${at + 1}`)];
  await lab.records.addMany(
    'equipment',
    names.map((name, at) => ({name, assetNo: `A${500 + at}`})),
  );
  const offered = async (query, most) =>
    (await lab.records.linkChoices(typeOf('calibration').fieldsByKey.device, {}, query, most)).map(nameOf);
  expect(await offered('')).toEqual(names.slice(0, 30));
  expect(await offered('', 120)).toEqual(names);
  expect(await offered('glucose meter 1', 1)).toEqual(['Glucose meter 1']);
  expect(await offered('glucose meter ', 1)).toEqual(['Glucose meter']);
});

test('initials and short names leave out titles, and grow until they differ', () => {
  const names = ['Dr. Anna Li', 'Dr. Alan Lo', 'Anna Smith', 'Maya Okafor', 'Sam Lee', 'Sam Lewis', 'Nurse'];
  const short = shortNamesOf(names.map((name) => ({id: name, name})));
  expect([...short.values()].map((one) => `${one.initials}, ${one.short}`)).toEqual([
    'ALi, Anna L',
    'ALo, Alan',
    'AS, Anna S',
    'MO, Maya',
    'SLee, Sam Lee',
    'SLew, Sam Lewis',
    'N, Nurse',
  ]);
});

test.each([
  ['mmol/L', 'Potassium · 6.8 mmol/L'],
  [null, 'Potassium · 6.8'],
])('a critical value in %s is named %s', async (unit, name) => {
  const record = await addSample(await openTestLab(), 'critical_value', {analyte: 'Potassium', result: '6.8', unit});
  expect(nameOf(record)).toBe(name);
});

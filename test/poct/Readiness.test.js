import {reasonOf} from '../../js/poct/Readiness';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab} from '../support/TestLab';

let lab, sop, meter, series, nurse, authorization, result;

const runQc = (value, given) => addSample(lab, 'iqc.quantitative', {series: series.id, value, ...given});
const change = (record, changes) => lab.records.update(record.id, changes);

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
  sop = await addSample(lab, 'document', {
    code: 'SOP-021',
    approvedOutside: true,
    version: '2',
    publishedOn: '2026-01-06',
  });
  meter = await addSample(lab, 'equipment', {
    isPoct: true,
    sop: sop.id,
    calibIntervalDays: 30,
    lastCalibDate: '2026-03-01',
  });
  series = await addSample(lab, 'qc_series', {device: meter.id, analyte: 'Glucose', level: 'Low', lot: 'G1'});
  nurse = await lab.operators.save({name: 'Jun Tan'});
  authorization = await addSample(lab, 'competency.authorization', {
    person: nurse.id,
    device: meter.id,
    activity: 'perform_test',
    occurredAt: at('2026-01-10'),
  });
  result = await runQc('100');
});

async function failures() {
  const [{cells, isReady}] = await lab.inspector.poct.readiness();
  const failing = cells.filter((cell) => !cell.isMet);
  expect(isReady).toBe(failing.length === 0);
  return Object.fromEntries(failing.map((cell) => [cell.condition, reasonOf(cell)]));
}

test('the matrix has four columns, and leaves out bench equipment and retired devices', async () => {
  await addSample(lab, 'equipment');
  const oldMeter = await addSample(lab, 'equipment', {isPoct: true});
  await addSample(lab, 'equipment_event.retirement', {device: oldMeter.id});

  const rows = await lab.poct.readiness();

  expect(rows).toMatchObject([{device: {id: meter.id}, isReady: true}]);
  expect(rows[0].cells.map((cell) => cell.condition)).toEqual(['calibration', 'qc', 'operator', 'sop']);
});

test.each([
  [
    'an overdue calibration',
    () => change(meter, {calibIntervalDays: 3}),
    {calibration: 'Calibration is overdue · Due 4 Mar 2026.'},
  ],
  [
    'being out of service',
    () => addSample(lab, 'equipment_event.fault', {device: meter.id, takenOutOfService: true}),
    {calibration: 'It is out of service · Since 5 Mar 2026.'},
  ],
  [
    'QC older than the cycle',
    () => moveClock(lab, '2026-03-09'),
    {qc: 'QC is overdue: Glucose · Low · Due 6 Mar 2026.'},
  ],
  ['no QC at all', () => lab.records.remove(result.id, 'Wrong meter'), {qc: 'QC has not been run: Glucose · Low.'}],
  ['a rejected latest result', () => runQc('107'), {qc: 'QC failed: Glucose · Low · Since 5 Mar 2026.'}],
  [
    'an invalid qualitative control',
    () => addSample(lab, 'iqc.qualitative', {device: meter.id, analyte: 'Ketones', outcome: 'invalid'}),
    {qc: 'QC failed: Ketones · Since 5 Mar 2026.'},
  ],
  [
    'an authorization for other work',
    () => change(authorization, {activity: 'audit'}),
    {operator: 'Nobody is authorized to test on it.'},
  ],
  [
    'a revoked authorization',
    () => change(authorization, {revokedOn: '2026-03-04'}),
    {operator: 'Jun Tan · No authorization is in force · Since 4 Mar 2026.'},
  ],
  [
    'an expired authorization',
    () => change(authorization, {validUntil: '2026-03-04'}),
    {operator: 'Jun Tan · The authorization has lapsed · Valid until 4 Mar 2026.'},
  ],
  [
    'the only operator having left',
    () => lab.operators.save({...nurse, active: false}),
    {operator: 'Nobody is authorized to test on it.'},
  ],
  ['no SOP', () => change(meter, {sop: null}), {sop: 'The register names no SOP for it.'}],
  [
    'a draft SOP',
    async () => change(meter, {sop: (await addSample(lab, 'document', {code: 'SOP-022'})).id}),
    {sop: 'No version of SOP-022 is in force.'},
  ],
  [
    'an obsolete SOP',
    () => lab.documents.obsolete(sop.id, {reason: 'Withdrawn'}),
    {sop: 'SOP-021 is obsolete · Since 5 Mar 2026.'},
  ],
])('%s fails its own condition and no other', async (name, happen, expected) => {
  await happen();

  expect(await failures()).toEqual(expected);
});

test('calibration and QC that fall due today, and a QC warning, leave the device ready', async () => {
  await change(meter, {calibIntervalDays: 5});
  await runQc('105');

  await moveClock(lab, '2026-03-06', '23:59');

  expect(await failures()).toEqual({});
});

test('a good level does not hide a rejected one, even once that is ended', async () => {
  const high = await addSample(lab, 'qc_series', {device: meter.id});
  await runQc('107');
  await runQc('100', {series: high.id});
  expect(await failures()).toHaveProperty('qc');

  await change(series, {endedOn: '2026-03-05'});

  expect(await failures()).toEqual({qc: 'QC failed and is no longer run: Glucose · Low · Since 5 Mar 2026.'});
});

test('an authorization for a test counts for the device that runs it, unless it names another', async () => {
  const bedside = await addSample(lab, 'test_menu', {device: meter.id});
  await change(authorization, {device: null, test: bedside.id});
  expect(await failures()).toEqual({});

  await change(authorization, {device: (await addSample(lab, 'equipment')).id});

  expect(await failures()).toHaveProperty('operator');
});

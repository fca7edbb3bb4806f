import {strFromU8} from 'fflate';
import {chartToSvg} from '../../js/charts/ChartSvg';
import {environmentChartSpec} from '../../js/environment/ChartSpec';
import {scoreSpec} from '../../js/indicators/ChartSpecs';
import {qcChartSpec} from '../../js/qc/ChartSpec';
import {correctionNoteOf} from '../../js/records/definitions/Corrected';
import {valuesOn} from '../../js/records/history/EffectiveDated';
import {renderPage} from '../../js/reports/page/Page';
import {deviceSheet} from '../../js/reports/sheets/DeviceSheet';
import {listSheet} from '../../js/reports/sheets/ListSheet';
import {matrixSheet, writeMatrixCsv} from '../../js/reports/sheets/MatrixSheet';
import {monthSheet} from '../../js/reports/sheets/MonthSheet';
import {qcSheet} from '../../js/reports/sheets/QcSheet';
import {verticalAuditSheet} from '../../js/reports/sheets/VerticalAuditSheet';
import {addResult, addSeries} from '../qc/QcLab';
import {wordsOf} from '../reports/Reading';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, pickFile, SLIP} from '../support/TestLab';

const TODAY = '2026-03-05';
const LATER = '2026-03-09';
const NO_REASON = {key: 'errors.reasonNeeded'};
const WARM = {value: '12', correctiveNote: 'Door closed'};

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: TODAY});
});

async function addEarlier(type, values) {
  const record = await addSample(lab, type, values);
  await moveClock(lab, LATER);
  return record;
}

test.each([
  ['changing a value', {value: '5'}, 'Corrected: Reading'],
  ['clearing one', {note: null}, 'Corrected: Note'],
  ['moving its time', {occurredAt: at(TODAY, '09:00')}, 'Corrected: Read at'],
  ['removing an attachment', {attachments: []}, 'Corrected: Attachments'],
])('%s takes a reason, and is marked', async (_, changes, mark) => {
  const {id} = await addEarlier('environment', {note: 'Door ajar', attachments: [await pickFile(lab)]});

  await expect(lab.records.update(id, changes)).rejects.toMatchObject(NO_REASON);
  await expect(lab.records.update(id, changes, {reason: ' ', corrects: true})).rejects.toMatchObject(NO_REASON);
  await lab.records.update(id, changes, SLIP);

  expect(correctionNoteOf(await lab.inspector.records.get(id))).toBe(mark);
  expect(await lab.history.ofRecord(id)).toMatchObject([{action: 'update', ...SLIP}, {action: 'create'}]);
});

test('marks add up, outlast later edits, and leave out what was only filled in or worked out', async () => {
  const {id} = await addEarlier('environment');

  await lab.records.update(id, WARM, SLIP);
  await lab.records.update(id, {correctiveNote: 'Seal replaced'}, SLIP);
  await lab.records.update(id, {note: 'Checked', attachments: [await pickFile(lab)]});

  expect((await lab.records.get(id)).corrected).toEqual(['value', 'correctiveNote']);
});

describe('mending an entry with no reason', () => {
  test('is for ten minutes, and leaves no mark', async () => {
    const {id} = await addSample(lab, 'environment');

    await moveClock(lab, TODAY, '10:10');
    expect((await lab.records.update(id, {value: '5'})).corrected).toBeNull();
    for (const time of ['10:11', '09:59']) {
      await moveClock(lab, TODAY, time);
      await expect(lab.records.update(id, {value: '6'})).rejects.toMatchObject(NO_REASON);
    }
  });

  test('is not brought back by setting the clock back, but holds for what is entered since', async () => {
    const {id} = await addEarlier('environment');
    await addSample(lab, 'work_log');
    await moveClock(lab, TODAY, '10:05');
    await expect(lab.records.update(id, {value: '6'})).rejects.toMatchObject(NO_REASON);

    const fresh = await addSample(lab, 'environment');
    expect((await lab.records.update(fresh.id, {value: '6'})).corrected).toBeNull();
  });

  test('is for whoever entered it, not for whoever it names as signer', async () => {
    const jun = await lab.operators.save({name: 'Jun Tan'});
    const {id} = await addSample(lab, 'environment', {operatorId: jun.id});
    await lab.operators.switchTo(jun.id);

    await expect(lab.records.update(id, {value: '5'})).rejects.toMatchObject(NO_REASON);
  });

  test.each([
    ['environment', WARM, {value: '5'}],
    ['environment', {}, WARM],
    ['calibration.calibration', {outcome: 'fail'}, {outcome: 'pass'}],
    ['iqc.quantitative', {value: '105'}, {value: '101'}],
  ])('cannot change the verdict of %s %j', async (type, values, changes) => {
    const {id} = await addSample(lab, type, values);

    await expect(lab.records.update(id, changes)).rejects.toMatchObject(NO_REASON);
  });
});

const LOT = {expiry: '2027-01-01', acceptNote: 'Awaiting the comparison'};

test.each([
  ['reagent.lot', LOT, {accepted: 'accepted', acceptNote: 'Agrees with the old lot'}],
  ['reagent.lot', {...LOT, accepted: 'accepted'}, {accepted: 'rejected', acceptNote: 'Recalled'}],
  ['eqa.round', {}, {outcome: 'satisfactory'}],
  ['test_menu', {reviewDue: '2026-04-01'}, {reviewDue: '2027-04-01'}],
  [
    'supplier.provider',
    {approval: 'approved', certificateExpiry: '2026-04-01'},
    {approval: 'suspended', certificateExpiry: '2029-04-01'},
  ],
  ['incident.safety_incident', {}, {closedOn: LATER}],
  ['critical_value', {status: 'not_reached', attempts: '2'}, {attempts: '3'}],
  ['sample_retention.retrieved', {returned: false}, {returned: true}],
  ['cycle.pause', {recordType: 'environment', resumesOn: '2026-04-01'}, {resumesOn: LATER}],
  ['document', {}, {title: 'A better title'}],
  ['equipment', {location: 'Room 1'}, {location: 'Room 2'}],
])('a step in the life of %s %j is no correction', async (type, values, changes) => {
  const {id} = await addEarlier(type, values);

  expect(await lab.records.update(id, changes)).toMatchObject({values: changes, corrected: null});
});

test.each([
  ['reagent.lot', {...LOT, accepted: 'rejected'}, {accepted: 'accepted'}],
  ['reagent.lot', LOT, {accepted: 'accepted', expiry: '2028-01-01'}],
  ['eqa.round', {outcome: 'unsatisfactory'}, {outcome: 'satisfactory'}],
  ['test_menu', {reviewDue: '2026-04-01'}, {reviewDue: null}],
  ['competency.authorization', {validUntil: '2026-03-06'}, {validUntil: '2027-03-06'}],
  ['incident.safety_incident', {closedOn: TODAY}, {closedOn: null}],
  ['cycle.pause', {recordType: 'environment', resumesOn: '2026-03-06'}, {resumesOn: LATER}],
])('undoing or stretching one in %s %j is', async (type, values, changes) => {
  const {id} = await addEarlier(type, values);

  await expect(lab.records.update(id, changes)).rejects.toMatchObject(NO_REASON);
});

test('a nonconformity goes through a second action to its closing with no correction', async () => {
  const {recordAction, close} = lab.nonconformities;
  const planned = {
    immediateAction: 'Moved the stock',
    patientImpact: 'none',
    rootCause: 'The door',
    correctiveAction: 'Oil it',
  };
  const {id} = await addEarlier('nonconformity', planned);

  await recordAction(id, {rootCause: 'The hinge', correctiveAction: 'Oiled it', actionDoneOn: '2026-03-06'});
  await close(id, {effective: 'no'});
  await recordAction(id, {rootCause: 'The seal', correctiveAction: 'Replaced it', actionDoneOn: LATER});

  expect(await close(id, {effective: 'yes'})).toMatchObject({values: {status: 'closed'}, corrected: null});
});

describe('what a form asks', () => {
  test('is nothing for a blank, or for a register just set up and not yet used', async () => {
    const reading = await addEarlier('environment');
    const fridge = await addSample(lab, 'env_limit');

    expect(await lab.records.questionAbout(reading.id, {value: '4', note: 'Checked'})).toEqual({answer: {}});
    expect(await lab.records.questionAbout(fridge.id, {max: '6'})).toEqual({answer: {corrects: true}});
    await addSample(lab, 'environment', {limit: fridge.id});
    expect(await lab.records.questionAbout(fridge.id, {max: '6'})).toMatchObject({
      question: {asChange: {dated: ['max']}, asCorrection: {needsReason: false}},
    });
  });

  test('is one question for a change and a correction together, and each keeps its meaning', async () => {
    const {id} = await addEarlier('equipment', {location: 'Room 1', serial: 'A17'});
    const changes = {location: 'Room 2', serial: 'A71'};

    expect((await lab.records.questionAbout(id, changes)).question.asChange).toEqual({
      dated: ['location'],
      corrected: ['serial'],
      needsReason: true,
    });
    const device = await lab.records.update(id, changes, {...SLIP, appliesFrom: LATER});

    expect(device.corrected).toEqual(['serial']);
    expect(valuesOn(device, TODAY)).toMatchObject({location: 'Room 1', serial: 'A71'});
  });
});

describe('a corrected value is marked', () => {
  const printed = async (sheet, params) => wordsOf(renderPage(lab, await sheet(lab.inspector, params)));
  const marksOn = (spec) => spec.points.filter(({id}) => id).map(({corrected}) => corrected);

  test('on a fridge’s chart, its month sheet, and a list as PDF and as CSV', async () => {
    const {id, subject: limitId} = await addEarlier('environment', WARM);
    await lab.records.add('environment', {limit: limitId, value: '4'});
    await lab.records.update(id, {value: '5'}, SLIP);
    const spec = environmentChartSpec(await lab.environment.chart(limitId, TODAY));
    const list = {title: 'Readings', filter: {of: 'environment', period: {}}};
    const csv = strFromU8(await lab.device.files.readAll((await lab.reports.csv(list)).path));
    const [headings, ...rows] = csv
      .trim()
      .split('\r\n')
      .map((line) => line.split(','));

    expect(marksOn(spec)).toEqual([true, false]);
    expect(chartToSvg(spec)).toContain('>Corrected<');
    expect(await printed(monthSheet, {limitId, month: TODAY})).toContain(
      '5 °C · 10:00 · Maya Okafor · Corrected: Reading',
    );
    expect(await printed(listSheet, list)).toMatch(/Reading \(corrected\): 5 °C.* Reading: 4 °C/);
    expect(rows.map((row) => row[headings.indexOf('Corrected')])).toEqual(['Reading', '']);
  });

  test('on a QC chart and its sheet, although it breaks no rule', async () => {
    const series = await addSeries(lab);
    const {id} = await addResult(lab, series, '110', {action: 'Repeated'});
    await lab.records.update(id, {value: '101'}, SLIP);

    expect(marksOn(qcChartSpec(await lab.qc.chart(series.id)))).toEqual([true]);
    expect(await printed(qcSheet, {seriesId: series.id, period: {}})).toMatch(/Corrected results .* 101 mg\/dL/);
  });

  test('on the staff matrix, as PDF and as CSV', async () => {
    const view = {by: 'test', activity: 'perform_test'};
    const grant = {activity: view.activity, test: (await addSample(lab, 'test_menu')).id, validUntil: '2027-03-05'};
    const {id} = await addEarlier('competency.authorization', grant);
    await lab.records.update(id, {validUntil: '2026-12-31'}, SLIP);
    await writeMatrixCsv(lab, view, 'cache/matrix.csv');

    expect(await printed(matrixSheet, view)).toContain('31 Dec 2026 Corrected: Valid until');
    expect(strFromU8(await lab.device.files.read('cache/matrix.csv', 0, 1000))).toContain(
      '2026-12-31 · Corrected: Valid until',
    );
  });

  test('on a device’s sheet and in the vertical audit, though it is in a name', async () => {
    const {id} = await addSample(lab, 'equipment', {name: 'Analyser A'});
    const glucose = await addEarlier('test_menu', {device: id});
    await lab.records.update(id, {name: 'Analyser B'}, SLIP);

    expect(await printed(deviceSheet, {deviceId: id, period: {}})).toContain('Corrected: Name');
    expect(await printed(verticalAuditSheet, {testId: glucose.id, day: TODAY})).toContain('Corrected: Name');
  });

  test('on an EQA chart, unless only a remark was', async () => {
    const graded = {nResults: '5', nAcceptable: '5', outcome: 'satisfactory', note: 'On time'};
    const [first, second] = [await addSample(lab, 'eqa.round', graded), await addSample(lab, 'eqa.round', graded)];
    const rounds = [
      await lab.records.update(first.id, {nResults: '6', nAcceptable: '6'}, SLIP),
      await lab.records.update(second.id, {note: 'Late'}, SLIP),
    ];

    expect(marksOn(scoreSpec(rounds))).toEqual([true, false]);
  });
});

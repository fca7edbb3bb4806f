import {addSample} from '../support/Samples';
import {currentOperator, moveClock, openTestLab} from '../support/TestLab';

async function linesOn(lab, test, day) {
  const {sections} = await lab.inspector.verticalAudit.on(test.id, day);
  const plain = ({title, detail, chip, record}) => ({title, detail, chip: chip.label, id: record?.id});
  return Object.fromEntries(sections.map(({id, lines}) => [id, lines.map(plain)]));
}

async function glucoseBench() {
  const lab = await openTestLab({today: '2026-03-02'});
  const sop = await addSample(lab, 'document', {
    code: 'SOP-1',
    approvedOutside: true,
    version: '3',
    publishedOn: '2026-01-06',
  });
  const device = await addSample(lab, 'equipment', {name: 'Analyser', calibIntervalDays: 10});
  const test = await addSample(lab, 'test_menu', {name: 'Glucose', device: device.id, sop: sop.id});
  return {lab, sop, device, test};
}

test('a day before a revision, a recalibration and a revocation shows the earlier state', async () => {
  const {lab, sop, device, test} = await glucoseBench();
  const jun = await lab.operators.save({name: 'Jun Tan'});
  const calibrate = () => addSample(lab, 'calibration.calibration', {device: device.id, outcome: 'pass'});
  const first = await calibrate();
  const grant = {person: currentOperator(lab).id, activity: 'perform_test', test: test.id};
  const authorization = await addSample(lab, 'competency.authorization', grant);

  await moveClock(lab, '2026-03-20');
  await addSample(lab, 'document_version', {document: sop.id, changeNote: 'New reagent'});
  await lab.documents.submit(sop.id, {});
  await lab.documents.approve(sop.id, {operatorId: jun.id});
  await lab.documents.publish(sop.id, {operatorId: jun.id});
  const second = await calibrate();
  await lab.records.update(device.id, {calibIntervalDays: 365});
  await lab.records.update(authorization.id, {revokedOn: '2026-03-20'});

  const before = await linesOn(lab, test, '2026-03-05');
  expect(before.procedure).toMatchObject([{title: 'SOP-1, version 3', chip: 'In force'}]);
  expect(before.authorized).toMatchObject([{title: 'Maya Okafor', chip: 'Authorized'}]);
  expect(before.equipment[1]).toMatchObject({
    id: first.id,
    chip: 'In date',
    detail: 'Done 2 Mar 2026 · due 12 Mar 2026',
  });
  expect((await linesOn(lab, test, '2026-03-13')).equipment[1]).toMatchObject({id: first.id, chip: 'Overdue'});

  const after = await linesOn(lab, test, '2026-03-20');
  expect(after.procedure).toMatchObject([{title: 'SOP-1, version 4'}]);
  expect(after.authorized).toMatchObject([{chip: 'Missing'}]);
  expect(after.equipment[1]).toMatchObject({id: second.id, chip: 'In date'});
});

test('the device of that day is shown, with the status that it had', async () => {
  const {lab, device, test} = await glucoseBench();
  await moveClock(lab, '2026-03-04');
  await addSample(lab, 'equipment_event.fault', {device: device.id, takenOutOfService: true});
  await moveClock(lab, '2026-03-09');
  await lab.records.update(test.id, {device: (await addSample(lab, 'equipment', {name: 'Spare'})).id});

  const deviceOn = async (day) => (await linesOn(lab, test, day)).equipment[0];
  expect(await deviceOn('2026-03-03')).toMatchObject({title: 'Analyser', chip: 'In use'});
  expect(await deviceOn('2026-03-05')).toMatchObject({title: 'Analyser', chip: 'Out of service'});
  expect(await deviceOn('2026-03-09')).toMatchObject({title: 'Spare', chip: 'In use'});
});

test('lots, QC, storage, maintenance, verification and EQA each lead to their record', async () => {
  const {lab, device, test} = await glucoseBench();
  const fridge = await addSample(lab, 'env_limit');
  const inUse = {test: test.id, storage: fridge.id, accepted: 'accepted', openedOn: '2026-03-02', expiry: '2026-03-10'};
  const lot = await addSample(lab, 'reagent.lot', inUse);
  const series = await addSample(lab, 'qc_series', {analyte: 'glucose', device: device.id});
  const result = await addSample(lab, 'iqc.quantitative', {series: series.id, value: '107'});
  await addSample(lab, 'iqc.quantitative', {value: '100'});
  const reading = await addSample(lab, 'environment', {limit: fridge.id});
  const plan = await addSample(lab, 'maintenance.plan', {device: device.id, frequency: 'weekly'});
  const work = await addSample(lab, 'maintenance.performed', {device: device.id, plan: plan.id});
  const study = await addSample(lab, 'method.verification', {test: test.id, outcome: 'acceptable'});
  await moveClock(lab, '2026-04-01');
  const round = await addSample(lab, 'eqa.round', {test: test.id});
  await moveClock(lab, '2026-07-01');
  await addSample(lab, 'eqa.round', {test: test.id});

  expect(await linesOn(lab, test, '2026-03-02')).toMatchObject({
    verification: [{id: study.id}],
    equipment: [{id: device.id}, {chip: 'Missing'}, {id: work.id, chip: 'In date'}],
    reagents: [{id: lot.id, chip: 'Accepted'}],
    qualityControl: [{id: result.id, chip: 'Rejected'}],
    storage: [{id: reading.id, chip: 'In range'}],
    nearestEqa: [{id: round.id}],
  });
  expect(await linesOn(lab, test, '2026-03-11')).toMatchObject({
    reagents: [{chip: 'Expired'}],
    qualityControl: [{chip: 'Missing'}],
    storage: [{chip: 'Missing'}],
  });
});

test('a study or a round that names no test is found by its analyte, and a round also by its device', async () => {
  const {lab, device, test} = await glucoseBench();
  const other = await addSample(lab, 'test_menu', {name: 'ALT'});
  const study = await addSample(lab, 'method.verification', {analyte: 'glucose ', outcome: 'acceptable'});
  await addSample(lab, 'method.verification', {analyte: 'Glucose', test: other.id, outcome: 'acceptable'});
  const panel = await addSample(lab, 'eqa.round', {analyte: 'General chemistry', device: device.id});
  await addSample(lab, 'eqa.round', {test: other.id, device: device.id});
  expect(await linesOn(lab, test, '2026-03-02')).toMatchObject({
    verification: [{id: study.id}],
    nearestEqa: [{id: panel.id, detail: expect.stringContaining('same equipment')}],
  });

  await moveClock(lab, '2026-06-01');
  const own = await addSample(lab, 'eqa.round', {analyte: 'GLUCOSE'});
  expect((await linesOn(lab, test, '2026-03-02')).nearestEqa).toMatchObject([{id: own.id}]);
});

test('every link that has no evidence says that it is missing', async () => {
  const lab = await openTestLab();
  const lines = await linesOn(lab, await addSample(lab, 'test_menu'), '2026-03-05');
  expect(Object.values(lines)).toMatchObject(Array(8).fill([{chip: 'Missing', id: undefined}]));
});

test('a lot that was rejected later shows as it stood on the day', async () => {
  const {lab, test} = await glucoseBench();
  const inUse = {test: test.id, expiry: '2026-12-31', accepted: 'accepted', openedOn: '2026-03-02'};
  const {id} = await addSample(lab, 'reagent.lot', inUse);
  await moveClock(lab, '2026-03-10');
  await lab.records.update(id, {accepted: 'rejected', acceptNote: 'Recalled'});
  await moveClock(lab, '2026-03-11');

  const lotOn = async (day) =>
    Object.values(await linesOn(lab, test, day))
      .flat()
      .find((line) => line.id === id);
  expect(await lotOn('2026-03-05')).toMatchObject({chip: 'Accepted'});
  expect(await lotOn('2026-03-11')).toBeUndefined();
});

test('a result and a lot stay with the test that they were of on their day', async () => {
  const {lab, device, test} = await glucoseBench();
  const other = await addSample(lab, 'test_menu', {name: 'Lactate', device: device.id});
  const series = await addSample(lab, 'qc_series', {analyte: 'GLUC3', device: device.id, test: test.id});
  const result = await lab.records.add('iqc.quantitative', {series: series.id, value: series.values.targetMean});
  const lot = await addSample(lab, 'reagent.lot', {test: test.id, accepted: 'accepted', openedOn: '2026-03-02'});

  await moveClock(lab, '2026-03-20');
  await lab.records.update(series.id, {test: other.id});
  await lab.records.update(lot.id, {test: other.id});

  const idsOf = async (one) =>
    Object.values(await linesOn(lab, one, '2026-03-02'))
      .flat()
      .map(({id}) => id);
  expect(await idsOf(test)).toEqual(expect.arrayContaining([result.id, lot.id]));
  expect((await idsOf(other)).filter((id) => [result.id, lot.id].includes(id))).toEqual([]);
});

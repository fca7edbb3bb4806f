import {lastDays} from '../../js/utilities/Dates';
import {addSample} from '../support/Samples';
import {at, currentOperator, moveClock, openTestLab, SLIP} from '../support/TestLab';

const IN_FORCE = {approvedOutside: true, version: '1', publishedOn: '2026-01-06'};

async function gaps(lab, check) {
  const findings = await lab.gaps.find(lastDays(lab.store.getState().today, 90));
  return findings.filter((finding) => !check || finding.check === check);
}

const fillIn = (lab, {type, prefill}, more) => addSample(lab, type, {...prefill, ...more});

const signSheet = async (lab, wanted) => lab.monthEnd.sign([await lab.monthEnd.sheet(wanted)], {comment: 'Seen'});

const authorize = (lab, values) =>
  addSample(lab, 'competency.authorization', {person: currentOperator(lab).id, activity: 'perform_test', ...values});

async function labWithQc() {
  const lab = await openTestLab({today: '2026-03-02'});
  const device = (await addSample(lab, 'equipment', {name: 'Analyser'})).id;
  const series = (await addSample(lab, 'qc_series', {device})).id;
  const run = (value, more) => lab.records.add('iqc.quantitative', {series, value, action: 'Repeated', ...more});
  return {lab, device, series, run};
}

test('a new lab lacks evidence everywhere; following each finding leaves a well-run lab with none', async () => {
  const lab = await openTestLab();
  const empty = await gaps(lab, 'emptyClauses');
  expect(empty).toHaveLength(31);
  expect(Object.fromEntries(empty.map(({clause, form}) => [clause, form.type]))).toMatchObject({
    6.3: 'environment',
    6.6: 'reagent.lot',
  });

  for (const {form} of empty) {
    const record = await fillIn(lab, form, IN_FORCE);
    if (record.type === 'document') {
      await lab.documents.acknowledge(record.id, {});
    }
  }
  const device = (await addSample(lab, 'equipment', {calibIntervalDays: 30, lastCalibDate: '2026-03-01'})).id;
  const [series, limit] = [await addSample(lab, 'qc_series', {device}), await lab.records.latest({of: 'env_limit'})];
  const lot = await addSample(lab, 'reagent.lot', {accepted: 'accepted', expiry: '2026-12-31', openedOn: '2026-03-05'});
  await authorize(lab, {device});
  for (const day of ['2026-03-05', '2026-03-06', '2026-03-07']) {
    await moveClock(lab, day);
    await lab.records.add('iqc.quantitative', {series: series.id, value: '100', reagentLot: lot.id});
    await lab.records.add('environment', {limit: limit.id, value: '4'});
  }

  expect(await gaps(lab)).toEqual([]);
});

test.each([
  ['overdueCalibrations', '6.5', {calibIntervalDays: 30, lastCalibDate: '2026-01-01'}, 'calibration.calibration'],
  ['overdueMaintenance', '6.4', {maintIntervalDays: 30, lastMaintDate: '2026-01-01'}, 'maintenance.performed'],
])('%s: found under %s, and gone once the work is logged', async (check, clause, values, work) => {
  const lab = await openTestLab();
  const device = await addSample(lab, 'equipment', {name: 'Balance', ...values});
  expect(await gaps(lab, check)).toMatchObject([{clause, detail: expect.stringMatching(/Balance.*due 31 Jan 2026/)}]);

  await addSample(lab, work, {device: device.id});
  expect(await gaps(lab, check)).toEqual([]);
});

test.each([
  ['overdueReviews', 'risk.risk', 'reviewDue', {reviewDue: '2027-03-01'}],
  ['lateActions', 'nonconformity', 'actionDue', {actionDoneOn: '2026-03-09'}],
  ['lapsedCompetence', 'competency.authorization', 'validUntil', {revokedOn: '2026-03-09'}],
  ['lapsedCompetence', 'competency.assessment', 'nextDue', {nextDue: '2026-09-01'}],
])('%s: a %s is found the day after its %s, and is gone once mended', async (check, type, key, mended) => {
  const lab = await openTestLab({today: '2026-03-08'});
  const {id} = await addSample(lab, type, {[key]: '2026-03-08'});
  expect(await gaps(lab, check)).toEqual([]);

  await moveClock(lab, '2026-03-09');
  expect(await gaps(lab, check)).toMatchObject([{item: {record: {id}}}]);

  await lab.records.update(id, mended, SLIP);
  expect(await gaps(lab, check)).toEqual([]);
});

test('a document that is unread and past its review is found until it is read and reviewed', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'document', {...IN_FORCE, reviewIntervalMonths: 1});
  expect(await gaps(lab, 'unreadDocuments')).toMatchObject([{clause: '8.3', detail: 'Maya Okafor', record: {id}}]);
  expect(await gaps(lab, 'overdueDocuments')).toHaveLength(1);

  await lab.documents.acknowledge(id, {});
  await lab.documents.review(id, {});
  expect([await gaps(lab, 'unreadDocuments'), await gaps(lab, 'overdueDocuments')]).toEqual([[], []]);
});

describe.each([
  ['missedReadings', 'env_limit', (id) => ['environment', {limit: id, value: '4'}]],
  ['missedQc', 'qc_series', (id) => ['iqc.quantitative', {series: id, value: '100'}]],
])('%s', (check, sourceType, entryFor) => {
  async function missTwoDays() {
    const lab = await openTestLab({today: '2026-03-02'});
    const {id} = await addSample(lab, sourceType);
    await lab.records.add(...entryFor(id));
    await moveClock(lab, '2026-03-05');
    await lab.records.add(...entryFor(id));
    return lab;
  }

  test('stay after a later entry, and are closed by a nonconformity', async () => {
    const lab = await missTwoDays();
    const found = await gaps(lab, check);
    expect(found).toMatchObject([{detail: expect.stringContaining('2 days from 3 Mar to 4 Mar 2026')}]);

    expect(found[0].review).toBeUndefined();
    await fillIn(lab, found[0].nonconformity);
    expect(await gaps(lab, check)).toEqual([]);

    await moveClock(lab, '2026-03-07');
    expect(await gaps(lab, check)).toMatchObject([{detail: expect.stringMatching(/· 6 Mar 2026$/)}]);
  });

  test('are closed by their month’s sheet, and not by another month’s', async () => {
    const lab = await missTwoDays();
    await moveClock(lab, '2026-04-01');
    const [{review}] = await gaps(lab, check);
    await signSheet(lab, {...review, month: '2026-02-01'});
    expect(await gaps(lab, check)).toHaveLength(1);

    await signSheet(lab, review);
    expect(await gaps(lab, check)).toEqual([]);
  });
});

test('rejected QC is found until an accepted run follows it', async () => {
  const {lab, run} = await labWithQc();
  const rejected = await run('107');
  const failed = await addSample(lab, 'iqc.qualitative', {analyte: 'hCG', outcome: 'invalid'});
  expect(await gaps(lab, 'rejectedQc')).toMatchObject([{record: {id: rejected.id}}, {record: {id: failed.id}}]);

  await run('100');
  await addSample(lab, 'iqc.qualitative', {analyte: 'HCG', outcome: 'as_expected'});
  expect(await gaps(lab, 'rejectedQc')).toEqual([]);
});

test.each([
  ['after it expired', {accepted: 'accepted', expiry: '2026-03-02'}, '3 Mar 2026'],
  ['without being accepted', {expiry: '2026-12-31'}, '2 days from 2 Mar to 3 Mar 2026'],
])('a lot used %s is found until a nonconformity is raised', async (fault, values, days) => {
  const {lab, run} = await labWithQc();
  const lot = await addSample(lab, 'reagent.lot', values);
  await run('100', {reagentLot: lot.id});
  await moveClock(lab, '2026-03-03');
  await run('100', {reagentLot: lot.id});

  const found = await gaps(lab, 'unfitLots');
  expect(found).toMatchObject([{title: `A lot was used ${fault}`, detail: expect.stringContaining(`· ${days}`)}]);

  await fillIn(lab, found[0].nonconformity);
  expect(await gaps(lab, 'unfitLots')).toEqual([]);
});

test('one nonconformity explains a lot that was used for months after it expired, but not a later use', async () => {
  const {lab, run} = await labWithQc();
  const lot = await addSample(lab, 'reagent.lot', {accepted: 'accepted', expiry: '2026-03-02'});
  const runOn = (day) => moveClock(lab, day).then(() => run('100', {reagentLot: lot.id}));
  await runOn('2026-03-03');
  await runOn('2026-05-03');

  await fillIn(lab, (await gaps(lab, 'unfitLots'))[0].nonconformity);
  expect(await gaps(lab, 'unfitLots')).toEqual([]);
  await runOn('2026-05-04');
  expect(await gaps(lab, 'unfitLots')).toHaveLength(1);
});

test('a lot that was opened is found until it is accepted', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'reagent.lot', {expiry: '2026-12-31', openedOn: '2026-03-05'});
  expect(await gaps(lab, 'unfitLots')).toHaveLength(1);

  await moveClock(lab, '2026-03-06');
  await lab.records.update(id, {accepted: 'accepted'});
  expect(await gaps(lab, 'unfitLots')).toEqual([]);
});

test.each(['review', 'nonconformity'])('QC signed while an authorization had lapsed needs a %s', async (way) => {
  const {lab, device, run} = await labWithQc();
  await authorize(lab, {device, validUntil: '2026-03-02'});
  await authorize(lab, {device: (await addSample(lab, 'equipment')).id});
  await run('100');
  await moveClock(lab, '2026-03-04');
  await run('100', {occurredAt: at('2026-03-03')});
  await authorize(lab, {device});
  await run('100');

  await moveClock(lab, '2026-04-01');
  const found = await gaps(lab, 'unauthorizedQc');
  expect(found).toMatchObject([{clause: '6.2', detail: 'Maya Okafor · Analyser · 3 Mar 2026'}]);

  await (way === 'review' ? signSheet : fillIn)(lab, found[0][way]);
  expect(await gaps(lab, 'unauthorizedQc')).toEqual([]);
});

test('unsatisfactory EQA is found, however old, until a nonconformity is raised on it', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'eqa.round', {outcome: 'unsatisfactory', occurredAt: at('2025-01-10')});
  expect(await gaps(lab, 'unansweredEqa')).toMatchObject([{record: {id}}]);

  await addSample(lab, 'nonconformity', {sourceRecord: id});
  expect(await gaps(lab, 'unansweredEqa')).toEqual([]);
});

test('the next assessment is the nearest one that is still to come', async () => {
  const lab = await openTestLab();
  expect(await lab.gaps.nextAssessment()).toBeUndefined();
  for (const plannedFor of ['2026-09-01', '2026-04-16', '2026-01-01']) {
    await addSample(lab, 'audit.external', {plannedFor});
  }
  expect((await lab.gaps.nextAssessment()).values.plannedFor).toBe('2026-04-16');
});

test('rejecting a lot makes no gap of the days on which it was accepted', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'reagent.lot', {expiry: '2026-12-31', accepted: 'accepted'});
  const runControl = () => addSample(lab, 'iqc.qualitative', {reagentLot: id});
  await runControl();
  await moveClock(lab, '2026-03-09');
  await runControl();
  await lab.records.update(id, {accepted: 'rejected', acceptNote: 'Recalled'});
  expect(await gaps(lab, 'unfitLots')).toEqual([]);

  await moveClock(lab, '2026-03-10');
  await runControl();
  expect(await gaps(lab, 'unfitLots')).toHaveLength(1);
});

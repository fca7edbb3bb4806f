import {chipOf} from '../../js/records/definitions/Describe';
import {isSignedOff} from '../../js/records/definitions/SignOff';
import {renderPage} from '../../js/reports/page/Page';
import {listSheet} from '../../js/reports/sheets/ListSheet';
import {studySheet} from '../../js/reports/sheets/StudySheet';
import {addResult, addSeries} from '../qc/QcLab';
import {dueDates} from '../schedules/Bench';
import {addSample} from '../support/Samples';
import {at, currentOperator, moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';
import {CLAIMS, FERRITIN, PAIRS, pairsOf, replicatesOf} from './Examples';

const PRECISION = {
  analyte: 'Ferritin',
  study: 'precision',
  unit: 'µg/L',
  outcome: 'in_progress',
  materials: [{...CLAIMS, claimedRepeatabilityCv: '1.2'}],
  replicates: replicatesOf(FERRITIN),
};
const COMPARISON = {study: 'comparison', allowedErrorPct: '10', pairs: pairsOf(PAIRS.slice(0, 5))};

let lab;
let approval;
beforeEach(async () => {
  lab = await openTestLab();
  approval = {outcome: 'acceptable', approvedBy: currentOperator(lab).id};
});

const openIds = async () => (await lab.studies.open()).map(({id}) => id);
const reportOf = async (id) => renderPage(lab, await studySheet(lab.inspector, {id}));

test('a study stays open across days, takes results with no question, and is final once signed', async () => {
  const {id} = await lab.records.add('method.verification', {
    ...PRECISION,
    replicates: replicatesOf(FERRITIN.slice(0, 2)),
  });
  await moveClock(lab, '2026-03-09');
  expect(await openIds()).toEqual([id]);
  expect(await problemsOf(lab.records.update(id, {outcome: 'acceptable'}))).toEqual({
    approvedBy: 'problems.required',
    exceptionReason: 'problems.needsReason',
  });
  expect(await reportOf(id)).toContain('Not signed');

  await lab.records.update(id, {replicates: PRECISION.replicates, ...approval});
  await lab.records.update(id, {reviewDue: '2027-03-01'});

  const signed = await lab.records.get(id);
  expect(signed.corrected).toBeFalsy();
  expect(chipOf(signed).tone).toBe('done');
  expect(signed.values.figures[1].withinLabSd).toBeCloseTo(2.387467, 6);
  expect(await openIds()).toEqual([]);
  await expect(lab.records.update(id, {materials: [CLAIMS]}, SLIP)).rejects.toMatchObject({
    key: 'signOffs.refused.final',
  });
});

test('a saved result leaves the figures only with a reason, and the reports keep it', async () => {
  const stray = {run: '5', result: '<0.01'};
  const {id} = await lab.records.add('method.verification', {
    ...PRECISION,
    replicates: [...PRECISION.replicates, stray],
  });
  const refused = (changes) => problemsOf(lab.records.update(id, changes, SLIP));
  expect(await refused({replicates: PRECISION.replicates})).toEqual({replicates: 'studies.refused.removed'});
  expect(await refused({study: 'typed'})).toEqual({study: 'studies.refused.otherStudy'});

  await lab.records.update(id, {replicates: [...PRECISION.replicates, {...stray, leftOut: '<b>Bubble'}], ...approval});

  const list = renderPage(lab, await listSheet(lab.inspector, {title: 'Studies', filter: {of: 'method', period: {}}}));
  for (const words of ['&lt;0.01', '&lt;b&gt;Bubble', '140.12', 'verifies the claim of 1.2%']) {
    expect(list).toContain(words);
    expect(await reportOf(id)).toContain(words);
  }
  expect(await reportOf(id)).toMatch(/analysis of variance.*<svg.*Signed by Maya Okafor, 5 Mar 2026/s);
});

test('typed figures need no study, and give way to one', async () => {
  const typed = await addSample(lab, 'method.verification', {withinLabCv: '2', outcome: 'in_progress'});
  expect(Object.keys(typed.values).sort()).toEqual(['analyte', 'outcome', 'withinLabCv']);
  expect(await openIds()).toEqual([]);

  await lab.records.update(typed.id, PRECISION, SLIP);
  expect((await lab.records.get(typed.id)).values).not.toHaveProperty('withinLabCv');
});

test('a lot is accepted against its comparison only by exception, and then keeps that comparison', async () => {
  const {id} = await addSample(lab, 'reagent.lot', {...COMPARISON, expiry: '2027-01-01'});
  expect(await openIds()).toEqual([id]);
  expect(await problemsOf(lab.records.update(id, {accepted: 'accepted'}))).toEqual({
    exceptionReason: 'problems.needsReason',
  });

  await lab.records.update(id, {accepted: 'accepted', allowedErrorAmount: '0.6'});
  await lab.records.update(id, {openedOn: '2026-03-05'});

  expect(chipOf(await lab.records.get(id)).tone).toBe('done');
  expect(await reportOf(id)).toContain('Signed by Maya Okafor');
  expect(await problemsOf(lab.records.update(id, {pairs: pairsOf(PAIRS)}))).toEqual({pairs: 'studies.refused.decided'});
});

test('no comparison is added under the signature of a lot that was already accepted', async () => {
  const {id} = await addSample(lab, 'reagent.lot', {expiry: '2027-01-01', accepted: 'accepted'});
  const problems = await problemsOf(lab.records.update(id, {...COMPARISON, allowedErrorPct: '15'}));
  expect(Object.values(problems)).toEqual(['studies.refused.decided']);
});

test('the report names the test’s instrument where the study names none', async () => {
  const device = (await addSample(lab, 'equipment', {name: 'Immunoassay analyser'})).id;
  const test = (await addSample(lab, 'test_menu', {name: 'Ferritin', device})).id;
  const {id} = await lab.records.add('method.verification', {...PRECISION, test});
  expect(await reportOf(id)).toMatch(/The test’s instrument.*Immunoassay analyser/s);
});

test('an instrument is not compared with itself', async () => {
  const device = (await addSample(lab, 'equipment')).id;
  const adding = addSample(lab, 'eqa.comparability', {...COMPARISON, device, referenceDevice: device});
  expect(await problemsOf(adding)).toEqual({referenceDevice: 'studies.refused.sameDevice'});
});

test('a comparison of instruments stays due until the new one is finished', async () => {
  const add = (values) => lab.records.add('eqa.comparability', {analyte: 'Sodium', ...values});
  await add({outcome: 'satisfactory', occurredAt: at('2025-06-01')});
  const {id} = await add({...COMPARISON, allowedErrorPct: '15'});
  expect(await dueDates(lab)).toEqual(['2025-11-30']);

  await lab.records.update(id, {outcome: 'satisfactory', reviewedBy: approval.approvedBy});
  expect(await dueDates(lab)).toEqual(['2026-09-03']);
});

test('a comparison of instruments is a sign-off only when the app worked it out', async () => {
  const reviewed = {outcome: 'satisfactory', reviewedBy: approval.approvedBy};
  expect(isSignedOff(await addSample(lab, 'eqa.comparability', reviewed))).toBe(false);
  expect(
    isSignedOff(await addSample(lab, 'eqa.comparability', {...reviewed, ...COMPARISON, allowedErrorPct: '15'})),
  ).toBe(true);
});

test.each(['method.verification', 'method.validation'])(
  'a %s renews only the review of its own design',
  async (type) => {
    const add = (values) => addSample(lab, type, {analyte: 'Ferritin', ...values, ...approval});
    await add({reviewDue: '2026-04-01'});
    await add({...PRECISION, reviewDue: '2026-05-01'});
    await add({...COMPARISON, allowedErrorPct: '15', reviewDue: '2026-06-01'});
    expect(await dueDates(lab)).toEqual(['2026-04-01', '2026-05-01', '2026-06-01']);

    await add({study: 'typed', reviewDue: '2027-04-01'});
    await add({...PRECISION, reviewDue: '2027-05-01'});
    expect(await dueDates(lab)).toEqual(['2026-06-01', '2027-04-01', '2027-05-01']);
  },
);

test('a signed study stays in force while the next is in progress', async () => {
  const {id} = await lab.records.add('method.verification', {...PRECISION, ...approval});
  const next = await lab.records.add('method.verification', PRECISION);
  const inForce = async () =>
    (await lab.records.find({of: 'method', inForce: true, period: {from: '2026-04-01'}})).map((one) => one.id);
  expect(await inForce()).toContain(id);

  await lab.records.update(next.id, approval);
  expect(await inForce()).toEqual([next.id]);
});

test('the vertical audit opens the latest study of each design, so that a pass hides no failure', async () => {
  const test = (await addSample(lab, 'test_menu', {name: 'Ferritin'})).id;
  const add = (values) => lab.records.add('method.verification', {...PRECISION, test, ...approval, ...values});
  const replaced = await add();
  await moveClock(lab, '2026-03-06');
  const failed = await add({outcome: 'not_acceptable'});
  await moveClock(lab, '2026-03-07');
  const passed = await add({...COMPARISON, allowedErrorPct: '15'});

  const audit = JSON.stringify(await lab.verticalAudit.on(test, '2026-03-07'));
  expect([replaced, failed, passed].map(({id}) => audit.includes(id))).toEqual([false, true, true]);
});

describe('uncertainty', () => {
  const PERIOD = {periodFrom: '2026-02-01', periodTo: '2026-02-28'};
  let device;
  let first;

  const addSwing = (series, mean, swing) =>
    lab.write((scope) =>
      scope.addMany(
        'iqc.quantitative',
        Array.from({length: 10}, (_, n) => ({
          series: series.id,
          value: mean + (n % 2 ? swing : -swing),
          occurredAt: at(`2026-02-1${n}`),
        })),
      ),
    );

  beforeEach(async () => {
    device = (await addSample(lab, 'equipment', {assetNo: 'CH-1'})).id;
    const other = (await addSample(lab, 'equipment', {assetNo: 'CH-2'})).id;
    const test = (await addSample(lab, 'test_menu', {name: 'Glucose', allowedErrorPct: '10'})).id;
    first = await addSeries(lab, {device, test});
    await addSwing(first, 100, 1);
    await addSwing(await addSeries(lab, {device, test, lot: 'B', targetMean: '200', targetSd: '4'}), 200, 2);
    await addSwing(await addSeries(lab, {device: other, test}), 100, 3);
    await addSwing(await addSeries(lab, {device, analyte: 'Urea'}), 100, 2);
    await addSeries(lab, {device, analyte: 'Unused'});
    await addResult(lab, first, '150', {day: '2026-02-25', action: 'Repeated'});
    await addResult(lab, first, '103', {day: '2026-03-01'});
  });

  test('is drafted for each of an instrument’s tests from accepted QC, with no spread from a change of lot', async () => {
    const [glucose, urea, ...others] = await lab.studies.draftUncertainty({device, ...PERIOD});
    const cv = Math.sqrt(10 / 9);

    expect(others).toEqual([]);
    expect(glucose.values.figures[1]).toMatchObject({
      n: 20,
      expandedPct: expect.closeTo(2 * cv, 3),
      sigma: expect.closeTo(10 / cv, 3),
    });
    expect(urea.values).toMatchObject({analyte: 'Urea', finding: 'incomplete'});
    expect(urea.values.figures[1].sigma).toBeUndefined();
    expect(await reportOf(glucose.id)).toContain('imprecision alone');
    await expect(lab.studies.draftUncertainty({device, ...PERIOD})).rejects.toMatchObject({
      key: 'studies.draft.allOpen',
    });
  });

  test('is not signed again as acceptable, without a reason, once its QC has made it fail', async () => {
    const [{id}] = await lab.studies.draftUncertainty({device, ...PERIOD});
    await lab.records.update(id, {allowedPct: '2.2', ...approval});
    await lab.signOffs.withdraw(id, 'A late result');
    await addResult(lab, first, '103.9', {day: '2026-02-02'});
    await expect(lab.signOffs.sign(id)).rejects.toMatchObject({key: 'signOffs.refused.againstFigures'});

    await lab.records.update(id, {exceptionReason: 'Fit for screening'});
    expect(chipOf(await lab.signOffs.sign(id)).label).toBe('Acceptable by exception');
  });

  test('follows a change of its QC while it is a draft, and tells of one once it is signed', async () => {
    const [{id}] = await lab.studies.draftUncertainty({device, ...PERIOD});
    const shown = async () => lab.inspector.studies.asItStands(await lab.records.get(id));
    await addResult(lab, first, '100', {day: '2026-02-02'});
    expect((await shown()).values.figures[1].n).toBe(21);

    await lab.records.update(id, approval);
    expect(await reportOf(id)).not.toContain('changed since signing');

    await addResult(lab, first, '100', {day: '2026-02-03'});
    expect((await shown()).values.figures[1].n).toBe(21);
    expect(await reportOf(id)).toContain('changed since signing');
  });

  test('keeps the figures that were signed for', async () => {
    const [{id}] = await lab.studies.draftUncertainty({device, ...PERIOD});
    const count = async () => (await lab.records.get(id)).values.figures[1].n;
    await lab.records.update(id, {calibratorStdUPct: '0.8', allowedPct: '5', ...approval});
    await addResult(lab, first, '100', {day: '2026-02-02'});

    await lab.records.update(id, {reviewDue: '2027-03-01'});
    expect(await count()).toBe(20);

    await lab.signOffs.withdraw(id, 'A late result');
    await lab.signOffs.sign(id);
    expect(await count()).toBe(21);
  });
});

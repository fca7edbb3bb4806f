import {barLabelOf, breakdownOf} from '../../js/indicators/figures/Figures';
import {proposalFor} from '../../js/indicators/figures/Measures';
import {reviewFigureText} from '../../js/managementReview/Wording';
import {typeOf} from '../../js/records/definitions/Definitions';
import {sum} from '../../js/utilities/Lists';
import {addSample} from '../support/Samples';
import {at, problemsOf} from '../support/TestLab';
import {openSmallLab} from './SmallLab';

const FEBRUARY = {from: '2026-02-01', to: '2026-02-28'};

// What the records behind a figure add up to, where that is not their number.
const SUMS = {
  eqaAcceptable: ({values}) => Number(values.nAcceptable),
  turnaround: ({values}) => (values.nReports ? values.nReports - values.nLate : 1),
};

let lab;
beforeEach(async () => {
  lab = await openSmallLab();
});

const startReview = () =>
  addSample(lab, 'management_review.review', {periodFrom: FEBRUARY.from, periodTo: FEBRUARY.to});

async function figuresIn({id}) {
  const {topics} = await lab.inspector.managementReview.inputs(await lab.records.get(id));
  return Object.fromEntries(topics.flatMap(({figures}) => figures).map((figure) => [figure.key, figure]));
}

test('an indicator is proposed the figures worked out by hand', async () => {
  const proposed = async (takenFrom, more) => {
    const {numerator, denominator} = await lab.read((scope) =>
      proposalFor(scope, {values: {takenFrom, unit: 'percent', ...more}}, FEBRUARY.from),
    );
    return [numerator.value, denominator?.value];
  };
  const sources = typeOf('indicator.definition').fieldsByKey.takenFrom.options;
  expect(
    Object.fromEntries(await Promise.all(sources.map(async (source) => [source, await proposed(source)]))),
  ).toEqual({
    rejected_specimens: [3, undefined],
    critical_on_time: [2, 4],
    turnaround: [190, 200],
    amended_reports: [1, undefined],
    qc_rejections: [2, 5],
    eqa_acceptable: [12, 15],
    equipment_downtime: [120, undefined],
    system_downtime: [60, undefined],
    closed_on_time: [1, 3],
  });
  expect(await proposed('rejected_specimens', {rejectedFor: ['haemolysed']})).toEqual([2, undefined]);
  expect(await proposed('qc_rejections', {unit: 'count'})).toEqual([2, undefined]);
  expect(typeOf('indicator.definition').fieldsByKey.rejectedFor.options).toEqual(
    typeOf('specimen_nc').fieldsByKey.reason.options,
  );
  expect(
    await problemsOf(addSample(lab, 'indicator.definition', {unit: 'percent', takenFrom: 'system_downtime'})),
  ).toEqual({takenFrom: 'figures.needsMinutes'});
});

test('bars take a ward as one however it was typed, and each lists its records', async () => {
  const bars = await lab.read((scope) => breakdownOf(scope, {of: 'specimen_nc.rejected', period: FEBRUARY}, 'ward'));
  expect(bars.map((bar) => [barLabelOf(bar, 'ward'), bar.value])).toEqual([
    ['Ward 5', 2],
    ['Not given', 1],
  ]);
  expect(await Promise.all(bars.map(({filter}) => lab.records.count(filter)))).toEqual([2, 1]);
});

test('every figure of a review is the one worked out by hand, beside the month before', async () => {
  const review = await startReview();
  await addSample(lab, 'management_review.action', {review: review.id});
  const figures = Object.values(await figuresIn(review));
  expect(
    Object.fromEntries(figures.map(({key, now, before}) => [key, [now, before].map(reviewFigureText).join(' | ')])),
  ).toEqual({
    actions: '2 | 3',
    actionsDone: '1 | 1',
    actionsOverdue: '1 | 0',
    methodsApproved: '1 | 0',
    objectives: '3 | 3',
    objectivesMet: '1 | 1',
    objectivesNotMet: '1 | 1',
    internalAudits: '1 | 0',
    externalAssessments: '0 | 1',
    findings: '1 | 0',
    indicatorResults: '1 | 1',
    targetsMissed: '1 | 0',
    rejectedSpecimens: '3 | 1',
    criticalOnTime: '2 of 4 (50%) | –',
    turnaround: '190 of 200 (95%) | 1 of 2 (50%)',
    raised: '3 | 1',
    closed: '1 | 0',
    closedOnTime: '1 of 3 (33.3%) | –',
    stillOpen: '3 | 1',
    complaints: '2 | 0',
    upheld: '1 | 0',
    unanswered: '1 | 0',
    feedback: '1 | 0',
    qcRejections: '2 of 5 (40%) | –',
    amendedReports: '1 | 0',
    recalledReports: '1 | 0',
    rounds: '2 | 0',
    unsatisfactory: '1 | 0',
    eqaAcceptable: '12 of 15 (80%) | –',
    comparisons: '1 | 0',
    risks: '1 | 1',
    risksOpen: '1 | 1',
    improvements: '1 | 0',
    effective: '1 | 0',
    evaluations: '0 | 1',
    notKept: '0 | 1',
    poctResults: '2 | 0',
    poctRejections: '1 | 0',
    poctFaults: '1 | 0',
    joined: '1 | 0',
    left: '0 | 0',
    training: '1 | 0',
    assessments: '1 | 0',
    notCompetent: '1 | 0',
    incidents: '1 | 0',
    faults: '1 | 1',
    equipmentDowntime: '120 | 840',
    failedCalibrations: '1 | 0',
    systemDowntime: '60 | 0',
  });
});

test('every figure and bar agrees with the list that it opens', async () => {
  const review = await startReview();
  const {equipmentDowntime, systemDowntime, ...counted} = await figuresIn(review);
  const bars = (await lab.managementReview.inputs(review)).topics.flatMap((topic) => topic.bars);
  const listOf = async ({filter}) => (await lab.records.page(JSON.parse(JSON.stringify(filter)))).records;

  for (const {key, ...figure} of [
    ...Object.values(counted).flatMap(({key: name, now, before}) => [now, before].map((one) => ({key: name, ...one}))),
    ...bars,
  ]) {
    expect([key, sum((await listOf(figure)).map(SUMS[key] ?? (() => 1)))]).toEqual([key, figure.value]);
  }
  expect(await listOf(equipmentDowntime.now)).toMatchObject([{day: '2026-01-31'}]);
  expect(await listOf(systemDowntime.now)).toHaveLength(2);
});

test('signing keeps the figures as they were seen, until it is signed again', async () => {
  const review = await startReview();
  const rejected = async () => (await figuresIn(review)).rejectedSpecimens.now.value;
  const reject = () => addSample(lab, 'specimen_nc.rejected', {occurredAt: at('2026-02-20')});
  await lab.records.update(review.id, {poct: 'A draft'});
  await lab.records.update(review.id, {poct: 'Ketone meters need a trainer'});
  await reject();
  const seen = await figuresIn(review);

  await lab.records.update(review.id, {decisions: 'Appoint one'});
  await reject();
  await lab.records.update(review.id, {staffToldOn: '2026-03-05'});
  expect(await figuresIn(review)).toEqual(seen);
  expect(await rejected()).toBe(4);
  expect((await lab.records.page({of: review.type, query: 'ketone'})).records).toMatchObject([{id: review.id}]);

  await lab.signOffs.withdraw(review.id, 'A late entry');
  await lab.signOffs.sign(review.id);
  await reject();
  expect(await rejected()).toBe(5);
  expect(await lab.history.ofRecord(review.id)).toHaveLength(7);
});

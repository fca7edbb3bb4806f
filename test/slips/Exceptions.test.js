import {allTypes} from '../../js/records/definitions/Definitions';
import {chipOf} from '../../js/records/definitions/Describe';
import {recordTable} from '../../js/reports/page/RecordTable';
import {addSample, sampleInput} from '../support/Samples';
import {openTestLab, problemsOf} from '../support/TestLab';

const CHECK = 'calibration.intermediate_check';
const OUT_OF_TOLERANCE = {outcome: 'pass', reference: '3000', measured: '3400', tolerance: '100'};
const NEEDS_REASON = {exceptionReason: 'problems.needsReason'};
const CORRECTION = {reason: 'Typing mistake'};

// Their figures say how much was done, or have no limit in the record to be held against.
const NOTHING_TO_CONTRADICT = [
  'audit.record_review',
  'competency.assessment',
  'critical_value',
  'info_system.access_review',
  'info_system.restore_test',
  'info_system.validation',
  'indicator.objective',
  'safety.disinfection',
  'specimen_handling.transport',
  'test_menu',
  'training',
];

// A type, a pass that its figures only just bear out, and the change that contradicts it.
const CASES = [
  [CHECK, {...OUT_OF_TOLERANCE, measured: '3100'}, {measured: '3400'}],
  ['method.uncertainty', {outcome: 'acceptable', imprecisionPct: '3', allowedPct: '6'}, {imprecisionPct: '5'}],
  ['method.verification', {outcome: 'acceptable', withinLabCv: '2', claimedCv: '2'}, {withinLabCv: '9'}],
  ['method.verification', {outcome: 'acceptable', claimedCv: '2'}, {repeatabilityCv: '9'}],
  ['method.reference_interval', {outcome: 'acceptable', nTested: '20', nOutside: '2'}, {nOutside: '3'}],
  ['reagent.lot', {accepted: 'accepted', differencePct: '5', allowedPct: '5'}, {differencePct: '-12'}],
  ['reagent.lot', {accepted: 'accepted'}, {arrivedIntact: false}],
  ['eqa.round', {outcome: 'satisfactory', nResults: '5', nAcceptable: '4'}, {nAcceptable: '0'}],
  ['eqa.round', {outcome: 'satisfactory', worstZ: '2.9'}, {worstZ: '-3'}],
  [
    'eqa.comparability',
    {outcome: 'satisfactory', meanReference: '100', meanCompared: '105', allowedPct: '5'},
    {meanCompared: '94'},
  ],
  ['safety.biosafety_check', {acceptable: true, cabinet: true}, {cabinet: false}],
  ['specimen_handling.collection_check', {acceptable: true}, {identityChecked: false}],
  ['supplier.evaluation', {decision: 'keep', quality: 'fair'}, {quality: 'poor'}],
];

let lab;
beforeEach(async () => {
  lab = await openTestLab();
});

test('every outcome that is chosen beside figures says which of them contradict it', () => {
  function lacksRule({states, inputFields, contradictions}) {
    const passes = states.filter(({tone, when}) => tone === 'done' && when?.in).map(({when}) => when.field);
    const isFigure = ({key, type, newOnly}) => ['number', 'bool'].includes(type) && !newOnly && !passes.includes(key);
    return inputFields.some(({key}) => passes.includes(key)) && inputFields.some(isFigure) && !contradictions;
  }
  const isExempt = ({id, category}) => [id, category].some((name) => NOTHING_TO_CONTRADICT.includes(name));

  expect(allTypes.filter((type) => lacksRule(type) && !isExempt(type)).map(({id}) => id)).toEqual([]);
});

test('every limit that is typed beside a result is held against it', () => {
  const hasLimit = (type) => !type.register && type.inputFields.some(({key}) => /allowed|claimed|tolerance/i.test(key));

  expect(allTypes.filter((type) => hasLimit(type) && !type.contradictions).map(({id}) => id)).toEqual([]);
});

describe.each(CASES)('%s %j', (type, borneOut, contradicting) => {
  test('is green, with no reason asked or kept', async () => {
    const record = await addSample(lab, type, {...borneOut, exceptionReason: 'Left over'});

    expect(chipOf(record).tone).toBe('done');
    expect(record.values).not.toHaveProperty('exceptionReason');
  });

  test(`needs a reason with ${JSON.stringify(contradicting)}, and is then an exception`, async () => {
    const input = await sampleInput(lab, type, {...borneOut, ...contradicting});
    expect(await problemsOf(lab.records.add(type, input))).toEqual(NEEDS_REASON);

    const {id} = await lab.records.add(type, {...input, exceptionReason: 'Agreed with the director'});
    const inspected = await lab.inspector.records.get(id);
    expect(chipOf(inspected)).toEqual({tone: 'warning', label: expect.stringMatching(/ by exception$/)});
    expect(JSON.stringify(recordTable([inspected]).rows)).toMatch(/Agreed with the director.*by exception/);
  });
});

test('a failure needs no such reason', async () => {
  expect(chipOf(await addSample(lab, CHECK, {...OUT_OF_TOLERANCE, outcome: 'fail'})).label).toBe('Failed');
});

test('a lot keeps its reason once it is finished', async () => {
  const {id} = await addSample(lab, 'reagent.lot', {
    accepted: 'accepted',
    arrivedIntact: false,
    exceptionReason: 'Box only',
  });

  expect((await lab.records.update(id, {finishedOn: '2026-03-05'})).values.exceptionReason).toBe('Box only');
});

test('one saved with no reason shows as an exception, and can still be edited', async () => {
  const {id} = await addSample(lab, CHECK);
  await lab.write((scope) => scope.amend(id, OUT_OF_TOLERANCE));

  expect(chipOf(await lab.records.update(id, {note: 'Seen'}))).toEqual({tone: 'warning', label: 'Passed by exception'});
});

test('an edit can neither make an exception without a reason, nor take its reason away', async () => {
  const {id} = await addSample(lab, CHECK);
  expect(await problemsOf(lab.records.update(id, OUT_OF_TOLERANCE, CORRECTION))).toEqual(NEEDS_REASON);

  await lab.records.update(id, {...OUT_OF_TOLERANCE, exceptionReason: 'Used for washing only'}, CORRECTION);
  expect(await problemsOf(lab.records.update(id, {exceptionReason: ' '}, CORRECTION))).toEqual(NEEDS_REASON);
});

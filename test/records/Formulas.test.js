import {conditions} from '../../js/records/definitions/Conditions';
import {formulas, indicatorResult} from '../../js/records/definitions/Formulas';

const at = (time) => `2026-03-05T${time}.000Z`;
const aRecord = (values, links = {}) => ({values, links, occurredAt: at('10:00:00'), day: '2026-03-05'});
const measuredIn = (unit, values) => aRecord(values, {indicator: {values: {unit}}});

const workedFormulas = {
  transitMinutes: [
    [{dispatchedAt: at('09:15:00')}, '45'],
    [{dispatchedAt: '2026-03-04T23:30:00.000Z'}, '630'],
    [{dispatchedAt: at('10:00:01')}, undefined],
  ],
  minutesToNotify: [
    [{notifiedAt: at('10:00:00')}, '0'],
    [{notifiedAt: at('10:12:29')}, '12'],
    [{notifiedAt: at('10:12:30')}, '13'],
  ],
  preExaminationMinutes: [
    [{collectedAt: at('07:40:00'), receivedAt: at('09:05:00')}, '85'],
    [{receivedAt: at('09:05:00')}, undefined],
  ],
  turnaroundMinutes: [
    [{receivedAt: at('08:00:00'), reportedAt: at('09:05:00')}, '65'],
    [{receivedAt: at('08:00:00'), reportedAt: at('08:00:00')}, '0'],
    [{receivedAt: at('08:00:10'), reportedAt: at('08:00:00')}, undefined],
  ],
  withinTarget: [
    [{receivedAt: at('08:00:00'), reportedAt: at('09:00:00'), targetMin: '60'}, true],
    [{receivedAt: at('08:00:00'), reportedAt: at('09:00:01'), targetMin: '60'}, false],
    [{receivedAt: at('08:30:00'), reportedAt: at('08:00:00'), targetMin: '60'}, undefined],
    [{receivedAt: at('08:00:00'), reportedAt: at('09:00:00')}, undefined],
  ],
  downtimeMinutes: [[{endedAt: at('12:30:00')}, '150']],
  downtimeHours: [
    [{resolvedAt: at('12:20:00')}, '2.3'],
    [{resolvedAt: '2026-03-07T10:00:00.000Z'}, '48'],
  ],
  expandedUncertainty: [
    [{imprecisionPct: '3', calibratorStdUPct: '4'}, '10'],
    [{imprecisionPct: '2.1', calibratorStdUPct: '0.8'}, '4.49'],
    [{imprecisionPct: '2.1'}, '4.2'],
    [{calibratorStdUPct: '0.8'}, undefined],
  ],
  uncertaintyBasis: [
    [{imprecisionPct: '2.1', calibratorStdUPct: '0.8'}, 'imprecision_and_calibrator'],
    [{imprecisionPct: '2.1'}, 'imprecision_only'],
  ],
  outsidePercent: [
    [{nTested: '20', nOutside: '2'}, '10'],
    [{nTested: '20', nOutside: '0'}, '0'],
    [{nTested: '20'}, undefined],
    [{nTested: '0', nOutside: '0'}, undefined],
  ],
  scorePercent: [[{nResults: '3', nAcceptable: '2'}, '66.7']],
  differencePercent: [
    [{meanReference: '5.5', meanCompared: '5.7'}, '3.64'],
    [{meanReference: '140', meanCompared: '133'}, '-5'],
    [{meanReference: '100000', meanCompared: '99999.9'}, '0'],
    [{meanReference: '0', meanCompared: '1'}, undefined],
  ],
  onTimePercent: [
    [{nReports: '1200', nLate: '54'}, '95.5'],
    [{nReports: '1200', nLate: '0'}, '100'],
    [{nReports: '1200'}, undefined],
  ],
  bias: [
    [{result: '5.6', target: '5.4'}, '0.2'],
    [{result: '5.6'}, undefined],
  ],
  biasPercent: [
    [{result: '133', target: '140'}, '-5'],
    [{result: '-3', target: '-4'}, '25'],
    [{result: '1', target: '0'}, undefined],
  ],
  sdIndex: [
    [{result: '5.1', target: '5.4', sd: '0.16'}, '-1.88'],
    [{result: '5.1', target: '5.4'}, undefined],
  ],
  biasWithinAllowed: [
    [{result: '135.8', target: '140', allowedPct: '3'}, true],
    [{result: '135.799', target: '140', allowedPct: '3'}, false],
  ],
  checkError: [
    [{reference: '100', measured: '100.1'}, '0.1'],
    [{reference: '1', measured: '0.99999995'}, '-0.00000005'],
  ],
  withinTolerance: [
    [{reference: '1', measured: '1.3', tolerance: '0.3'}, true],
    [{reference: '1', measured: '0.7', tolerance: '0.3'}, true],
    [{reference: '1', measured: '0.699', tolerance: '0.3'}, false],
    [{reference: '1', measured: '1'}, undefined],
  ],
  riskScore: [[{likelihood: '4', severity: '5'}, '20']],
  residualRiskScore: [[{likelihood: '4', severity: '5', residualLikelihood: '2', residualSeverity: '3'}, '6']],
  indicatorValue: [[{numerator: '3', denominator: '100'}, undefined]],
  disposalDate: [[{keepDays: '30'}, '2026-04-04']],
  useByDate: [
    [{expiry: '2026-12-31'}, '2026-12-31'],
    [{expiry: '2026-12-31', openLifeDays: '28'}, '2026-12-31'],
    [{expiry: '2026-12-31', openedOn: '2026-02-10', openLifeDays: '28'}, '2026-03-10'],
    [{expiry: '2026-03-01', openedOn: '2026-02-10', openLifeDays: '28'}, '2026-03-01'],
  ],
  indicatorSymbol: [
    [{unit: 'percent'}, '%'],
    [{unit: 'minutes'}, 'min'],
    [{unit: 'count'}, undefined],
  ],
  parameterUnit: [
    [{parameter: 'temperature'}, '°C'],
    [{parameter: 'humidity'}, '%'],
  ],
  nonconformityStatus: [
    [{actionDue: '2026-03-20'}, 'open'],
    [{actionDoneOn: '2026-03-04'}, 'awaiting_check'],
    [{actionDoneOn: '2026-03-04', closedOn: '2026-03-05'}, 'closed'],
    [{closedOn: '2026-03-05'}, 'closed'],
  ],
};

const TROPONIN = {test: {values: {tatRoutineMin: '120', tatUrgentMin: '30'}}};

const workedConditions = {
  cvOverClaim: [
    [{withinLabCv: '2.01', claimedCv: '2'}, true],
    [{withinLabCv: '2', repeatabilityCv: '1.5', claimedCv: '2'}, false],
    [{withinLabCv: '9'}, false],
  ],
  differenceOverAllowed: [
    [{differencePct: '-5.1', allowedPct: '5'}, true],
    [{differencePct: '0.1', allowedPct: '0'}, true],
    [{differencePct: '5', allowedPct: '5'}, false],
  ],
  uncertaintyOverAllowed: [
    [{expandedPct: '10', allowedPct: '6'}, true],
    [{expandedPct: '6', allowedPct: '6'}, false],
  ],
  tooManyOutsideInterval: [
    [{outsidePct: '10.1'}, true],
    [{outsidePct: '10'}, false],
  ],
  lowEqaScore: [
    [{scorePct: '0'}, true],
    [{scorePct: '80'}, false],
    [{}, false],
  ],
  eqaActionSignal: [
    [{worstZ: '-3', scorePct: '100'}, true],
    [{worstZ: '3.4', scorePct: '93.3'}, false],
    [{}, false],
  ],
  effectiveBeforeCheck: [
    [{effective: 'yes', closedOn: '2026-03-05', checkDue: '2026-03-13'}, true],
    [{effective: 'yes', closedOn: '2026-03-05', checkDue: '2026-03-12'}, false],
    [{effective: 'not_needed', closedOn: '2026-03-05', checkDue: '2026-04-05'}, false],
    [{effective: 'yes', closedOn: '2026-03-05'}, false],
  ],
  closingAfterHalt: [
    [{workHalted: true, closedOn: '2026-03-05'}, true],
    [{workHalted: false, closedOn: '2026-03-05'}, false],
    [{workHalted: true}, false],
  ],
  hasRuleHits: [
    [{violations: ['1_2s']}, true],
    [{violations: []}, false],
    [{}, false],
  ],
  studyApproved: [
    [{outcome: 'acceptable', approvedBy: 'maya'}, true],
    [{outcome: 'in_progress', approvedBy: 'maya'}, false],
    [{outcome: 'acceptable'}, false],
  ],
  lotOutOfUse: [
    [{accepted: 'rejected'}, true],
    [{accepted: 'accepted', finishedOn: '2026-03-05'}, true],
    [{accepted: 'pending'}, false],
  ],
  namesNoTestOrDevice: [
    [{}, true],
    [{test: 'glucose'}, false],
    [{device: 'meter'}, false],
    [{group: 'meters'}, false],
  ],
  namesNoGroup: [
    [{}, true],
    [{group: 'meters'}, false],
  ],
  mayNameDevice: [
    [{}, true],
    [{group: 'meters'}, false],
    [{group: 'meters', device: 'meter'}, true],
  ],
  isCopy: [
    [{device: 'meter'}, false],
    [{master: 'low'}, true],
  ],
  mostReportsLate: [
    [{medianMin: '95', targetMin: '60'}, true],
    [{medianMin: '60', targetMin: '60'}, false],
    [{nReports: '100', nLate: '51'}, true],
    [{nReports: '100', nLate: '50'}, false],
  ],
  manyReportsLate: [
    [{p90Min: '100', targetMin: '60'}, true],
    [{p90Min: '100'}, false],
    [{nReports: '100', nLate: '11'}, true],
    [{nReports: '100', nLate: '10'}, false],
  ],
  turnaroundJudged: [
    [{nLate: '0'}, true],
    [{medianMin: '45', targetMin: '60'}, true],
    [{medianMin: '45'}, false],
    [{targetMin: '60'}, false],
  ],
  targetIsTheTests: [
    [{priority: 'urgent', targetMin: '30'}, true, TROPONIN],
    [{priority: 'routine', targetMin: '30'}, false, TROPONIN],
    [{priority: 'urgent', targetMin: '30'}, false],
  ],
  passedOnExpiredLot: [
    [{accepted: true}, true, {series: {values: {lotExpiry: '2026-03-04'}}}],
    [{accepted: true}, false, {series: {values: {lotExpiry: '2026-03-05'}}}],
    [{accepted: true}, false, {series: {values: {}}}],
    [{accepted: false}, false, {series: {values: {lotExpiry: '2026-03-04'}}}],
  ],
  stockBelowZero: [
    [{balance: '-0.5'}, true],
    [{balance: '0'}, false],
  ],
  figuresAreTyped: [
    [{}, true],
    [{study: 'typed'}, true],
    [{study: 'precision'}, false],
  ],
  mayNameLevel: [
    [{study: 'typed'}, true],
    [{study: 'precision'}, false],
    [{study: 'precision', level: 'Low'}, true],
  ],
  studyDecided: [
    [{study: 'precision', outcome: 'acceptable'}, true],
    [{study: 'precision', outcome: 'in_progress'}, false],
    [{study: 'typed', outcome: 'acceptable'}, false],
  ],
  comparisonReviewed: [
    [{study: 'comparison', outcome: 'satisfactory', reviewedBy: 'maya'}, true],
    [{study: 'comparison', outcome: 'pending', reviewedBy: 'maya'}, false],
    [{study: 'comparison', outcome: 'satisfactory'}, false],
  ],
  studyHasTarget: [
    [{materials: [{}, {target: '5.5'}]}, true],
    [{materials: [{}]}, false],
  ],
  followsOwnSop: [[{}, true]],
};

describe.each([
  ['formulas', formulas, workedFormulas],
  ['conditions', conditions, workedConditions],
])('%s', (_, functions, worked) => {
  const examples = Object.entries(worked).flatMap(([name, rows]) =>
    rows.map(([values, expected, links]) => [name, values, expected, links]),
  );

  test.each(examples)('%s of %j is %p', (name, values, expected, links) => {
    expect(functions[name](aRecord(values, links))).toBe(expected);
  });

  test('each has a worked example', () => {
    expect(Object.keys(worked).sort()).toEqual(Object.keys(functions).sort());
  });
});

test('an empty form computes nothing but an open status', () => {
  const answered = Object.keys(formulas).filter((name) => formulas[name](aRecord({})) !== undefined);

  expect(answered).toEqual(['nonconformityStatus']);
});

describe('an indicator', () => {
  test.each([
    ['percent', {numerator: '37', denominator: '2900'}, '1.276'],
    ['percent', {numerator: '2', denominator: '50000'}, '0.004'],
    ['percent', {numerator: '37', denominator: '0'}, undefined],
    ['percent', {numerator: '37'}, undefined],
    ['minutes', {numerator: '42.5'}, '42.5'],
    ['count', {numerator: '3', denominator: '2900'}, '3'],
  ])('in %s of %j is %p', (unit, values, expected) => {
    expect(formulas.indicatorValue(measuredIn(unit, values))).toBe(expected);
  });

  test('that rounds to 2% still compares as above 2%', () => {
    const month = measuredIn('percent', {numerator: '20001', denominator: '1000000'});

    expect(formulas.indicatorValue(month)).toBe('2');
    expect(indicatorResult(month).gt(2)).toBe(true);
  });
});

import Big from 'big.js';
import {addDays} from '../../utilities/Dates';

const TARGET_KEYS = {routine: 'tatRoutineMin', urgent: 'tatUrgentMin'};

/** The turnaround that a record's test promises at its priority. */
export const targetOfTest = ({values, links}) => links.test?.values[TARGET_KEYS[values.priority]];

const isOverTarget = (values, key) => Number(values[key]) > Number(values.targetMin);

const EQA_PASS_PERCENT = 80;
const EQA_ACTION_Z = 3;
const MOST_OUTSIDE_PERCENT = 10;
const CHECK_EARLY_DAYS = 7;

const exceeds = (value, limit) => Boolean(value && limit) && Big(value).abs().gt(limit);

const figuresAreTyped = ({values}) => !values.study || values.study === 'typed';

const studyDecided = (record) =>
  !figuresAreTyped(record) && ![undefined, 'in_progress', 'pending'].includes(record.values.outcome);

export const conditions = {
  closingAfterHalt: ({values}) => Boolean(values.closedOn && values.workHalted),
  comparisonReviewed: (record) => studyDecided(record) && Boolean(record.values.reviewedBy),
  figuresAreTyped,
  followsOwnSop: ({links}) => !links.group?.values.sop,
  hasRuleHits: ({values}) => values.violations?.length > 0,
  isCopy: ({values}) => Boolean(values.master),
  lotOutOfUse: ({values}) => Boolean(values.finishedOn) || values.accepted === 'rejected',
  manyReportsLate: ({values}) => isOverTarget(values, 'p90Min') || values.nLate * 10 > Number(values.nReports),
  mayNameDevice: ({values}) => Boolean(values.device) || !values.group,
  mayNameLevel: (record) => figuresAreTyped(record) || Boolean(record.values.level),
  mostReportsLate: ({values}) => isOverTarget(values, 'medianMin') || values.nLate * 2 > Number(values.nReports),
  namesNoGroup: ({values}) => !values.group,
  namesNoTestOrDevice: ({values}) => !values.test && !values.device && !values.group,
  passedOnExpiredLot: ({day, values, links}) => Boolean(values.accepted) && links.series?.values.lotExpiry < day,
  stockBelowZero: ({values}) => Number(values.balance) < 0,
  studyApproved: ({values}) => Boolean(values.approvedBy && values.outcome) && values.outcome !== 'in_progress',
  studyDecided,
  studyHasTarget: ({values}) => values.materials?.some(({target}) => target),
  targetIsTheTests: (record) => record.values.targetMin === targetOfTest(record),
  turnaroundJudged: ({values}) => Boolean(values.nLate ?? (values.targetMin && (values.medianMin ?? values.p90Min))),

  cvOverClaim: ({values}) => [values.withinLabCv, values.repeatabilityCv].some((cv) => exceeds(cv, values.claimedCv)),
  differenceOverAllowed: ({values}) => exceeds(values.differencePct, values.allowedPct),
  uncertaintyOverAllowed: ({values}) => exceeds(values.expandedPct, values.allowedPct),
  tooManyOutsideInterval: ({values}) => exceeds(values.outsidePct, MOST_OUTSIDE_PERCENT),
  lowEqaScore: ({values}) => Number(values.scorePct) < EQA_PASS_PERCENT,
  // A score under 100% already counts the outlier, and is judged as a score.
  eqaActionSignal: ({values}) => Math.abs(values.worstZ) >= EQA_ACTION_Z && !(Number(values.scorePct) < 100),
  effectiveBeforeCheck: ({values}) =>
    values.effective === 'yes' && addDays(values.closedOn, CHECK_EARLY_DAYS) < values.checkDue,
};

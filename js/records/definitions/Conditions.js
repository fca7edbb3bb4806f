const TARGET_KEYS = {routine: 'tatRoutineMin', urgent: 'tatUrgentMin'};

/** The turnaround that a record's test promises at its priority. */
export const targetOfTest = ({values, links}) => links.test?.values[TARGET_KEYS[values.priority]];

const isOverTarget = (values, key) => Number(values[key]) > Number(values.targetMin);

export const conditions = {
  closingAfterHalt: ({values}) => Boolean(values.closedOn && values.workHalted),
  hasRuleHits: ({values}) => values.violations?.length > 0,
  lotOutOfUse: ({values}) => Boolean(values.finishedOn) || values.accepted === 'rejected',
  manyReportsLate: ({values}) => isOverTarget(values, 'p90Min') || values.nLate * 10 > Number(values.nReports),
  mostReportsLate: ({values}) => isOverTarget(values, 'medianMin') || values.nLate * 2 > Number(values.nReports),
  namesNoTestOrDevice: ({values}) => !values.test && !values.device,
  stockBelowZero: ({values}) => Number(values.balance) < 0,
  targetIsTheTests: (record) => record.values.targetMin === targetOfTest(record),
  turnaroundJudged: ({values}) => values.nLate ?? (values.targetMin && (values.medianMin ?? values.p90Min)),
};

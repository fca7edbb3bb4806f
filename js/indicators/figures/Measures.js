import {RESULT_TYPES} from '../../qc/standing/Controls';
import {typesOf} from '../../records/definitions/Definitions';
import {readOnce} from '../../records/reading/ReadOnce';
import {addDays, atLocalTime, earliest, latest, MINUTE_MS, monthOf} from '../../utilities/Dates';
import {sameNameKey} from '../../utilities/Text';
import {dayOfRound, ROUND} from '../EqaRounds';
import {DEFINITION, MEASUREMENT} from '../Targets';
import {countFigure, datedIn, everyRecordOf, figureOver} from './Figures';

const FAULT = 'equipment_event.fault';

export const QC_RESULTS = {of: RESULT_TYPES};
export const QC_REJECTIONS = {
  ...QC_RESULTS,
  state: typesOf(RESULT_TYPES).flatMap(({states}) => states.filter(({tone}) => tone === 'problem').map(({id}) => id)),
};

const isIn = ({from, to}, day) => from <= day && day <= to;

const boundsOf = ({from, to}) => [atLocalTime(from).getTime(), atLocalTime(addDays(to, 1)).getTime()];

async function share(scope, all, cases) {
  return {numerator: await countFigure(scope, {...all, ...cases}), denominator: await countFigure(scope, all)};
}

/** Summaries already count the specimens that were timed singly, so those are used only where there is none. */
async function turnaround(scope, period) {
  const of = 'tat.summary';
  const summaries = (await scope.records.find({of, ...datedIn('month', period), withoutLinks: true})).filter(
    ({values}) => values.nLate,
  );
  if (summaries.length > 0) {
    return {
      numerator: figureOver(of, summaries, ({values}) => values.nReports - values.nLate),
      denominator: figureOver(of, summaries, ({values}) => values.nReports),
    };
  }
  const [start, end] = boundsOf(period);
  const receivedAt = [start, end - 1].map((instant) => new Date(instant).toISOString());
  return share(
    scope,
    {of: 'tat.specimen', state: ['within_target', 'late'], between: {receivedAt}},
    {state: 'within_target'},
  );
}

const everyReportedRound = readOnce(({records}) =>
  records.find({of: ROUND, state: ['satisfactory', 'unsatisfactory'], withoutLinks: true}),
);

/** The rounds of a period whose reports have come. */
export const reportedRounds = async (scope, period) =>
  (await everyReportedRound(scope)).filter((round) => isIn(period, dayOfRound(round)));

async function acceptableEqa(scope, period) {
  const graded = (await reportedRounds(scope, period)).filter(({values}) => values.nResults && values.nAcceptable);
  return {
    numerator: figureOver(ROUND, graded, ({values}) => values.nAcceptable),
    denominator: figureOver(ROUND, graded, ({values}) => values.nResults),
  };
}

/** The minutes of a period that these stops took. Two at once of the same thing count once. */
function minutesStopped(scope, of, stops, period, {thingOf, endOf}) {
  const [first, last] = boundsOf(period);
  const countedTo = new Map();
  const minutes = new Map();
  for (const stop of stops) {
    const start = Math.max(new Date(stop.occurredAt), countedTo.get(thingOf(stop)) ?? first);
    const end = Math.min(new Date(endOf(stop) ?? scope.now), last);
    if (end > start) {
      countedTo.set(thingOf(stop), end);
      minutes.set(stop, Math.round((end - start) / MINUTE_MS));
    }
  }
  return {numerator: figureOver(of, [...minutes.keys()], (stop) => minutes.get(stop))};
}

const findUntil = ({records}, of, {to}, where) =>
  records.find({of, period: {to}, where, withoutLinks: true, oldestFirst: true});

async function equipmentDowntime(scope, period) {
  const retirements = await findUntil(scope, 'equipment_event.retirement', period);
  const retiredAt = new Map(retirements.map(({values, occurredAt}) => [values.device, occurredAt]));
  return minutesStopped(scope, FAULT, await findUntil(scope, FAULT, period, {takenOutOfService: true}), period, {
    thingOf: ({values}) => values.device,
    endOf: ({values}) => earliest(values.resolvedAt, retiredAt.get(values.device)),
  });
}

async function systemDowntime(scope, period) {
  const of = 'info_system.downtime';
  return minutesStopped(scope, of, await findUntil(scope, of, period), period, {
    thingOf: ({values}) => sameNameKey(values.system ?? ''),
    endOf: ({values}) => values.endedAt,
  });
}

/** Those that were due in the period, so one that is still open counts against it. */
async function closedOnTime(scope, period) {
  const of = 'nonconformity';
  const dueOf = ({values}) => latest(values.actionDue, values.checkDue);
  const due = (await everyRecordOf(scope, of)).filter(
    (record) =>
      record.day <= period.to && isIn(period, dueOf(record)) && (record.values.closedOn || dueOf(record) < scope.today),
  );
  return {
    numerator: figureOver(
      of,
      due.filter((record) => record.values.closedOn <= dueOf(record)),
    ),
    denominator: figureOver(of, due),
  };
}

/**
 * What the records say of a period: `(scope, period, indicatorValues) => {numerator, denominator}`. One with no
 * denominator leaves that to the lab.
 */
export const MEASURES_FROM_RECORDS = {
  rejected_specimens: async (scope, period, {rejectedFor} = {}) => ({
    numerator: await countFigure(scope, {
      of: 'specimen_nc.rejected',
      period,
      ...(rejectedFor && {anyOf: {reason: rejectedFor}}),
    }),
  }),
  critical_on_time: (scope, period) => share(scope, {of: 'critical_value', period}, {state: 'notified'}),
  turnaround,
  amended_reports: async (scope, period) => ({
    numerator: await countFigure(scope, {of: 'report_event.amended', period}),
  }),
  qc_rejections: (scope, period) => share(scope, {...QC_RESULTS, period}, QC_REJECTIONS),
  eqa_acceptable: acceptableEqa,
  equipment_downtime: equipmentDowntime,
  system_downtime: systemDowntime,
  closed_on_time: closedOnTime,
};

/** The figures of an indicator's month that the records hold. */
export async function proposalFor(scope, {values}, month) {
  const {numerator, denominator} =
    (await MEASURES_FROM_RECORDS[values.takenFrom]?.(scope, monthOf(month), values)) ?? {};
  return {numerator, denominator: values.unit === 'percent' ? denominator : undefined};
}

/** `[{indicator, result, proposal}]` for each indicator that had not ended before a month. */
export async function indicatorsOfMonth(scope, month) {
  const results = await scope.records.find({of: MEASUREMENT, months: [month]});
  const listed = [];
  for (const indicator of await scope.records.find({of: DEFINITION, notOver: {endedOn: month}, oldestFirst: true})) {
    const result = results.find(({values}) => values.indicator === indicator.id);
    listed.push({indicator, result, proposal: await proposalFor(scope, indicator, month)});
  }
  return listed;
}

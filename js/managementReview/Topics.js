import {ROUND} from '../indicators/EqaRounds';
import {countFigure, datedIn, everyRecordOf, figureOver} from '../indicators/figures/Figures';
import {MEASURES_FROM_RECORDS, QC_REJECTIONS, QC_RESULTS, reportedRounds} from '../indicators/figures/Measures';
import {MEASUREMENT} from '../indicators/Targets';
import {valuesOn} from '../records/history/EffectiveDated';

// The inputs of a management review, each under the key of the chair's comment on it. `figures` are
// `(scope, period, review) => figure`, and `bars` are `[key, filter]`: the period's records by their value under that key.

const during = (filter) => (scope, period) => countFigure(scope, {...filter, period});

const dated = (key, filter) => (scope, period) => countFigure(scope, {...filter, ...datedIn(key, period)});

/** An indicator's measure, as its cases out of their `total`. */
const measured = (name) => async (scope, period) => {
  const {numerator, denominator} = await MEASURES_FROM_RECORDS[name](scope, period);
  return {...numerator, total: denominator?.value};
};

const picked = (of, isWanted) => async (scope, period, review) =>
  figureOver(
    of,
    (await everyRecordOf(scope, of)).filter((record) => isWanted(record, period, review)),
  );

const openAtEnd = (of, key) => picked(of, ({day, values}, {to}) => day <= to && !(values[key] <= to));

const performed = (of) => dated('performedOn', {of, where: {isWithdrawn: null}});

/** Of the actions that were agreed before this review and were not done when its period began. */
const earlierActions =
  (isWanted) =>
  async ({records}, {from, to}, review) => {
    const of = 'management_review.action';
    const wasEarlier = (action) => {
      const agreed = action.links.review ?? action;
      return agreed.occurredAt < review.occurredAt && agreed.day <= to;
    };
    const actions = (await records.find({of, notOver: {doneOn: from}})).filter(wasEarlier);
    return figureOver(
      of,
      actions.filter(({values}) => isWanted(values, to)),
    );
  };

const objectives =
  (state) =>
  (scope, {from, to}) =>
    countFigure(scope, {of: 'indicator.objective', state, between: {year: [from.slice(0, 4), to.slice(0, 4)]}});

const eqaRounds = (isWanted) => async (scope, period) =>
  figureOver(ROUND, (await reportedRounds(scope, period)).filter(isWanted));

/** `naming` is the filter that finds a type's records by their device. */
const onPoct = (naming, filter) => async (scope, period) => {
  const isPoct = (device) => [period.from, period.to].some((day) => valuesOn(device, day).isPoct);
  const devices = (await everyRecordOf(scope, 'equipment')).filter(isPoct);
  return countFigure(scope, {...filter, period, [naming]: devices.map(({id}) => id)});
};

export const REVIEW_TOPICS = {
  earlierActionsAndChanges: {
    figures: {
      actions: earlierActions(() => true),
      actionsDone: earlierActions(({doneOn}, to) => doneOn <= to),
      actionsOverdue: earlierActions(({doneOn, dueOn}, to) => dueOn < to && !(doneOn <= to)),
      methodsApproved: dated('approvedOn', {of: 'method', state: 'acceptable'}),
    },
  },
  objectives: {
    figures: {
      objectives: objectives(),
      objectivesMet: objectives('met'),
      objectivesNotMet: objectives(['partly_met', 'not_met']),
    },
  },
  auditsAndIndicators: {
    figures: {
      internalAudits: performed('audit.internal'),
      externalAssessments: performed('audit.external'),
      findings: during({of: 'nonconformity', anyOf: {source: ['internal_audit', 'external_assessment']}}),
      indicatorResults: dated('month', {of: MEASUREMENT}),
      targetsMissed: dated('month', {of: MEASUREMENT, state: 'missed'}),
      rejectedSpecimens: measured('rejected_specimens'),
      criticalOnTime: measured('critical_on_time'),
      turnaround: measured('turnaround'),
    },
    bars: ['reason', {of: 'specimen_nc.rejected'}],
    hasTrends: true,
  },
  nonconformities: {
    figures: {
      raised: during({of: 'nonconformity'}),
      closed: dated('closedOn', {of: 'nonconformity'}),
      closedOnTime: measured('closed_on_time'),
      stillOpen: openAtEnd('nonconformity', 'closedOn'),
    },
    bars: ['source', {of: 'nonconformity'}],
  },
  feedbackAndComplaints: {
    figures: {
      complaints: during({of: 'complaint.complaint'}),
      upheld: during({of: 'complaint.complaint', anyOf: {upheld: ['yes', 'partly']}}),
      unanswered: openAtEnd('complaint.complaint', 'repliedOn'),
      feedback: during({of: 'complaint.feedback'}),
    },
    bars: ['party', {of: 'complaint.complaint'}],
  },
  resultValidity: {
    figures: {
      qcRejections: measured('qc_rejections'),
      amendedReports: measured('amended_reports'),
      recalledReports: during({of: 'report_event.recalled'}),
    },
    bars: ['cause', QC_REJECTIONS],
  },
  eqaResults: {
    figures: {
      rounds: eqaRounds(() => true),
      unsatisfactory: eqaRounds(({values}) => values.outcome === 'unsatisfactory'),
      eqaAcceptable: measured('eqa_acceptable'),
      comparisons: during({of: ['eqa.alternative', 'eqa.comparability']}),
    },
  },
  risksAndImprovements: {
    figures: {
      risks: during({of: 'risk.risk'}),
      risksOpen: openAtEnd('risk.risk', 'closedOn'),
      improvements: during({of: 'risk.improvement'}),
      effective: during({of: 'risk.improvement', state: 'effective'}),
    },
    bars: ['area', {of: 'risk.risk'}],
  },
  providers: {
    figures: {
      evaluations: during({of: 'supplier.evaluation'}),
      notKept: during({of: 'supplier.evaluation', state: ['conditional', 'remove']}),
    },
    bars: ['decision', {of: 'supplier.evaluation'}],
  },
  poct: {
    figures: {
      poctResults: onPoct('filingKeys', QC_RESULTS),
      poctRejections: onPoct('filingKeys', QC_REJECTIONS),
      poctFaults: onPoct('linkedTo', {of: 'equipment_event.fault'}),
    },
  },
  trainingAndOther: {
    figures: {
      joined: dated('startedOn', {of: 'personnel.profile'}),
      left: dated('leftOn', {of: 'personnel.profile'}),
      training: during({of: 'training'}),
      assessments: during({of: 'competency.assessment'}),
      notCompetent: during({of: 'competency.assessment', state: ['supervised_only', 'not_competent']}),
      incidents: during({of: 'incident.safety_incident'}),
    },
  },
  resources: {
    figures: {
      faults: during({of: 'equipment_event.fault'}),
      equipmentDowntime: measured('equipment_downtime'),
      failedCalibrations: during({of: 'calibration', state: 'fail'}),
      systemDowntime: measured('system_downtime'),
    },
  },
};

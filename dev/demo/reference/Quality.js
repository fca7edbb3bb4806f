import {proposalFor} from '../../../js/indicators/figures/Measures';
import {DEFINITION, MEASUREMENT} from '../../../js/indicators/Targets';
import {typeOf} from '../../../js/records/definitions/Definitions';
import {assess} from '../../../js/records/writing/Assess';
import {addDays, addMonths, atLocalTime, startOfMonth} from '../../../js/utilities/Dates';
import {CHEMISTRY_ANALYSER} from './catalogue/Equipment';
import {QUALITY_MANAGER, WARDS} from './catalogue/Staff';

// Two years of quality records, as a lab would bring them in, so that a management review has a period to compare with.

const MONTHS = 24;
const REASONS = [
  'haemolysed',
  'haemolysed',
  'haemolysed',
  'clotted',
  'clotted',
  'wrong_volume',
  'unlabelled',
  'wrong_container',
];
const CASES = [
  ['bench', 'Specimens left unspun over the lunch break'],
  ['iqc', 'Results were released before the controls had been checked'],
  ['equipment', 'Centrifuge was used past its service date'],
  ['bench', 'Aliquot labelled by hand with one identifier'],
  ['internal_audit', 'An obsolete SOP was found at the bench'],
];
const COMPLAINTS = [
  ['clinician', 'Urgent troponin took two hours'],
  ['patient', 'Long wait at phlebotomy'],
  ['clinician', 'A rejected specimen was not phoned to the ward'],
];
const INDICATORS = [
  {name: 'Rejected specimens', takenFrom: 'rejected_specimens', direction: 'at_most', target: '0.2', phase: 'pre'},
  {
    name: 'Critical values notified on time',
    takenFrom: 'critical_on_time',
    direction: 'at_least',
    target: '90',
    phase: 'post',
  },
];

const some = (count, make) => Array.from({length: count}, (_, index) => make(index));

/** The inputs of each type for the month that began `ago` months before this one. */
function monthOfRecords({chance, staff, devices}, month, ago, provider) {
  const day = (number) => addDays(month, number - 1);
  const at = (number, minute = 0) => atLocalTime(day(number), 11, minute).toISOString();
  const anyOf = (options) => options[chance.between(0, options.length - 1)];
  const specimen = () => ({accessionNo: `A${chance.between(1000000, 9999999)}`, ward: anyOf(WARDS.slice(0, 5))});
  const every = (months, turn, input) => (ago % months === turn ? [{occurredAt: at(3), ...input}] : []);
  const owner = staff[QUALITY_MANAGER].id;
  const [source, description] = CASES[ago % CASES.length];
  const [party, summary] = COMPLAINTS[ago % COMPLAINTS.length];

  return {
    'specimen_nc.rejected': some(chance.between(3, ago > 12 ? 8 : 6), (n) => ({
      ...specimen(),
      reason: anyOf(REASONS),
      specimenType: anyOf(['Serum', 'Whole blood']),
      occurredAt: at(2 + n * 3),
    })),
    critical_value: some(4, (n) => ({
      ...specimen(),
      analyte: 'Potassium',
      result: '6.8',
      unit: 'mmol/L',
      status: 'notified',
      recipient: 'Nurse in charge',
      readBack: true,
      occurredAt: at(4 + n * 6),
      notifiedAt: at(4 + n * 6, ago % 7 === 4 && n === 0 ? 48 : chance.between(4, 25)),
    })),
    nonconformity: every(2, 0, {
      source,
      description,
      owner,
      immediateAction: 'Work was stopped and checked',
      patientImpact: 'none',
      rootCause: 'The step was missing from the bench card',
      correctiveAction: 'Bench card revised and staff briefed',
      actionDue: day(14),
      actionDoneOn: day(12),
      checkDue: day(24),
      effective: 'yes',
      closedOn: day(ago % 8 === 0 ? 27 : 24),
    }),
    'complaint.complaint': every(4, 2, {
      party,
      summary,
      upheld: 'partly',
      resolution: 'Explained and apologised',
      repliedOn: day(10),
    }),
    'complaint.feedback': every(12, 5, {party: 'clinician', summary: 'Yearly survey of the wards', channel: 'survey'}),
    'report_event.amended': every(5, 3, {
      accessionNo: specimen().accessionNo,
      reason: 'transcription',
      clinicalImpact: 'none',
    }),
    'audit.internal': every(6, 4, {
      scope: ago % 12 === 4 ? 'Specimen reception' : 'Equipment records',
      auditor: owner,
      performedOn: day(3),
      conclusion: 'Conforms, with minor findings',
    }),
    'supplier.evaluation': every(12, 3, {provider, quality: 'good', timeliness: 'fair', decision: 'keep'}),
    'risk.risk': every(8, 2, {
      title:
        {2: 'One analyser runs all urgent chemistry', 10: 'Ward meters are shared between bays'}[ago] ??
        'The LIS has no tested fallback',
      area: {2: 'exam', 10: 'poct'}[ago] ?? 'it',
      likelihood: 2,
      severity: 4,
      owner,
      closedOn: ago > 12 ? day(25) : undefined,
    }),
    'risk.improvement': every(12, 9, {title: 'Venepuncture training for the wards', owner, effective: 'yes'}),
    'equipment_event.fault': every(12, 7, {
      device: devices[CHEMISTRY_ANALYSER].id,
      description: 'Barcode reader misreads',
      takenOutOfService: false,
      resolvedAt: at(4),
    }),
    'indicator.objective': every(12, 6, {
      year: month.slice(0, 4),
      statement: 'Reject at most 0.2% of specimens',
      owner,
      outcome: ago > 12 ? 'partly_met' : 'met',
    }),
  };
}

/** Last month's results are left for month end to propose. */
async function addResults(scope, {chance}, indicators, month) {
  for (const indicator of indicators) {
    const {numerator, denominator} = await proposalFor(scope, indicator, month);
    const input = {
      indicator: indicator.id,
      month,
      numerator: numerator.value,
      denominator: denominator?.value ?? chance.between(3100, 3500),
    };
    const [{problems}] = await assess(scope, typeOf(MEASUREMENT), [input]);
    const occurredAt = atLocalTime(addMonths(month, 1), 9).toISOString();
    await scope.add(MEASUREMENT, {...input, occurredAt, action: problems.action && 'Raised with the ward managers'});
  }
}

async function addQualityRecords(scope, story) {
  const [provider] = await scope.records.find({of: 'supplier.provider'});
  const indicators = await scope.addMany(
    DEFINITION,
    INDICATORS.map((indicator) => ({...indicator, unit: 'percent'})),
  );
  const months = some(MONTHS, (index) => addMonths(startOfMonth(story.day), index - MONTHS));
  const inputs = months.map((month, index) => monthOfRecords(story, month, MONTHS - index, provider.id));
  for (const type of Object.keys(inputs[0])) {
    await scope.addMany(
      type,
      inputs.flatMap((ofMonth) => ofMonth[type]),
    );
  }
  for (const month of months.slice(0, -1)) {
    await addResults(scope, story, indicators, month);
  }
}

export const qualityChapter = {
  eachDay: (story) => story.daysAgo === 0 && story.lab.write((scope) => addQualityRecords(scope, story), {quiet: true}),
};

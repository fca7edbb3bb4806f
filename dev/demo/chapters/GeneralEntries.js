import {addDays} from '../../../js/utilities/Dates';

/** What the lab has in place as its year begins, as `[type, input]`. */
export function openingEntries({day, chance, staff, tests}, system, reviewDue) {
  const verifications = Object.values(tests).map(({id, values}) => [
    'method.verification',
    {
      analyte: values.name,
      test: id,
      device: values.device,
      trigger: 'periodic',
      withinLabCv: chance.between(14, 29) / 10,
      claimedCv: 3,
      biasPct: chance.between(-15, 15) / 10,
      outcome: 'acceptable',
      approvedBy: staff.maya.id,
      approvedOn: day,
      reviewDue,
    },
  ]);
  return [
    ...verifications,
    ['supplier.user_agreement', {party: 'Emergency department', scope: 'Urgent chemistry', signedOn: day, reviewDue}],
    ['supplier.poct_agreement', {party: 'Intensive care', clinicalApprover: 'Dr Mensah', signedOn: day, reviewDue}],
    ['risk.risk', {title: 'Mislabelled specimens', area: 'pre', likelihood: 3, severity: 5, reviewDue}],
    ['risk.risk', {title: 'Only one troponin analyser', area: 'resource', likelihood: 2, severity: 4, reviewDue}],
    ['info_system.access_review', {system, outcome: 'pass', accountsChecked: 31}],
  ];
}

/** Things that happen once or twice, by how many days ago. */
export function occasionalEntries({day, at, staff, tests, providers}, system) {
  const halfYearly = [
    ['info_system.restore_test', {system, outcome: 'pass', minutesTaken: 42}],
    ['info_system.access_review', {system, outcome: 'pass', accountsChecked: 33, accountsChanged: 2}],
  ];
  const glucose = {analyte: 'Glucose', test: tests.glucose.id, outcome: 'acceptable'};
  return {
    290: [['incident.safety_incident', {incidentType: 'spill', description: 'Tube broke in transit', closedOn: day}]],
    260: halfYearly,
    231: [['method.uncertainty', {...glucose, imprecisionPct: 2, calibratorStdUPct: 0.8, allowedPct: 7}]],
    204: [
      [
        'report_event.amended',
        {accessionNo: '0412-0388', reason: 'transcription', originalResult: '4.1', revisedResult: '4.7'},
      ],
    ],
    188: [
      [
        'incident.exposure',
        {person: staff.omar.id, route: 'skin', description: 'Splash while decapping', closedOn: day},
      ],
    ],
    133: [['complaint.feedback', {party: 'clinician', summary: 'Annual user survey', responses: 64, satisfiedPct: 91}]],
    120: Object.values(providers).map(({id}) => [
      'supplier.evaluation',
      {provider: id, quality: 'good', decision: 'keep'},
    ]),
    97: [
      [
        'info_system.downtime',
        {system, nature: 'unplanned', occurredAt: at(11), endedAt: at(12, 25), backlogReconciled: true},
      ],
    ],
    80: halfYearly,
    66: [['info_system.validation', {system, subject: 'auto_release', casesChecked: 120, outcome: 'pass'}]],
    52: [['risk.improvement', {title: 'Fewer haemolysed samples from Emergency', baseline: '4.1%', goal: 'Under 2%'}]],
    35: [['complaint.advice', {party: 'clinician', summary: 'When to repeat a troponin', topic: 'interpretation'}]],
    21: [['report_event.report_check', {accessionNo: '1217-0154', acceptable: true, releasedBy: staff.jun.id}]],
    6: [
      [
        'complaint.complaint',
        {
          party: 'clinician',
          summary: 'Urgent potassium took 95 minutes',
          ward: 'Renal clinic',
          acknowledgedOn: day,
          replyDue: addDays(day, 14),
        },
      ],
    ],
    3: [['sample_retention.stored', {batch: 'Rack 14', location: 'Specimen fridge', count: 96, keepDays: 7}]],
    2: [
      [
        'specimen_handling.send_out',
        {accessionNo: '0105-0271', lab: providers.referral.id, resultExpected: addDays(day, 10)},
      ],
    ],
    1: [['tat.specimen', {test: tests.troponin.id, targetMin: 45, receivedAt: at(14, 5), reportedAt: at(14, 43)}]],
  };
}

import {raisedFrom} from '../../../js/nonconformities/Raising';
import {addDays, addMonths, startOfMonth} from '../../../js/utilities/Dates';
import {CASES} from './NonconformityCases';

const ACTION_DAYS = 12;
const CHECK_DAYS = 45;

const internalAudit = ({staff, day}, scope, clauseRefs, conclusion) => [
  'audit.internal',
  {scope, clauseRefs, conclusion, style: 'horizontal', auditor: staff.priya.id, independent: true, performedOn: day},
];

// By days ago.
const AUDITS = {
  320: ({day}) => [
    'audit.external',
    {
      body: 'National Accreditation Service',
      performedOn: day,
      conclusion: 'Accreditation maintained, with one minor finding.',
    },
  ],
  230: (story) => internalAudit(story, 'Specimen reception', ['7.2'], 'Procedures are followed. One minor finding.'),
  60: ({day}) => ['audit.external', {body: 'National Accreditation Service', plannedFor: addDays(day, 60 + 42)}],
  34: (story) =>
    internalAudit(story, 'Equipment and reagents', ['6.4', '6.6'], 'Largely conforming, with two findings.'),
};

async function followCase({lab, staff, cases, day, daysAgo}, {raisedAgo, from, owner, raising, action}) {
  const age = raisedAgo - daysAgo;
  if (age === 0) {
    const source = await lab.records.latest(from);
    const plan = {owner: staff[owner].id, actionDue: addDays(day, action ? 14 : 30), operatorId: staff.maya.id};
    const input = {...raisedFrom(source), grade: 'minor', patientImpact: 'none', ...plan, ...raising};
    cases.set(raising, (await lab.records.add('nonconformity', input)).id);
  } else if (action && age === ACTION_DAYS) {
    await lab.nonconformities.recordAction(cases.get(raising), {
      ...action,
      actionDoneOn: day,
      checkDue: addDays(day, CHECK_DAYS),
    });
  } else if (action && age === ACTION_DAYS + CHECK_DAYS) {
    await lab.nonconformities.close(cases.get(raising), {effective: 'yes'});
  }
}

async function holdManagementReview({lab, staff, day}) {
  const review = await lab.records.add('management_review.review', {
    chair: staff.maya.id,
    periodFrom: addMonths(day, -12),
    periodTo: day,
    attendees: 'Dr Adeyemi, Maya Okafor, Jun Tan, Priya Nair',
    auditsAndIndicators: 'Haemolysis missed its target for two months, and has met it since the retraining.',
    eqaResults: 'One unsatisfactory general chemistry round, traced to a calibrator value.',
    resources: 'A second troponin analyser is needed to cover downtime.',
    decisions: 'Objectives stand. Three actions were agreed.',
    staffToldOn: day,
  });
  const agreed = (description, owner, days) => ({
    description,
    owner: owner.id,
    dueOn: addDays(day, days),
    review: review.id,
  });
  return lab.records.addMany('management_review.action', [
    agreed('Fit temperature alarms to both reagent fridges', staff.omar, 45),
    agreed('Write the business case for a second troponin analyser', staff.jun, 110),
    agreed('Survey the wards on point-of-care support', staff.priya, 150),
  ]);
}

export const nonconformitiesChapter = {
  begin(story) {
    story.cases = new Map();
    const licence = {title: 'Laboratory operating licence', issuer: 'Regional Health Authority', number: 'CL-20417'};
    return story.lab.records.add('management_review.licence', {...licence, validUntil: addMonths(story.day, 30)});
  },

  async eachDay(story) {
    const {lab, staff, day, daysAgo} = story;
    if (AUDITS[daysAgo]) {
      await lab.records.add(...AUDITS[daysAgo](story));
    }
    for (const one of CASES) {
      await followCase(story, one);
    }
    if (daysAgo === 90) {
      story.reviewActions = await holdManagementReview(story);
    }
    if (daysAgo === 0) {
      const periodTo = addDays(startOfMonth(day), -1);
      await lab.records.add('management_review.review', {
        chair: staff.maya.id,
        periodFrom: addMonths(startOfMonth(day), -3),
        periodTo,
      });
    }
    if (daysAgo === 52) {
      await lab.records.update(story.reviewActions[0].id, {doneOn: day});
    }
  },
};

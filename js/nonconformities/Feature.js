import {AUDITS, countOpenFindings, countReviewedLog, lastPerformed} from './Audits';
import {actionKeys, checkClosing, createNonconformities, planFurtherAction, withdrawCheck} from './Closing';
import {giveNumber, keepNumbers} from './Numbering';

export const nonconformitiesFeature = {
  rules: [
    {for: 'nonconformity', derive: giveNumber, afterWrite: keepNumbers},
    {for: 'nonconformity', derive: withdrawCheck},
    {for: 'nonconformity', derive: planFurtherAction, check: checkClosing, stepKeys: actionKeys},
    {for: AUDITS, live: countOpenFindings},
    {for: 'audit.internal', lastInCycle: lastPerformed},
    {for: 'audit.record_review', derive: countReviewedLog},
  ],
  deadlines: ['actionDue', 'checkDue', 'furtherActionDue'].map((key) => ({
    for: 'nonconformity',
    key,
    clearedBy: 'open',
  })),
  services: {nonconformities: createNonconformities},
};

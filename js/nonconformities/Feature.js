import {AUDITS, countOpenFindings, countReviewedLog} from './Audits';
import {checkClosing, createNonconformities, planFurtherAction} from './Closing';
import {giveNumber, keepNumbers} from './Numbering';

export const nonconformitiesFeature = {
  rules: [
    {for: 'nonconformity', derive: giveNumber, afterWrite: keepNumbers},
    {for: 'nonconformity', derive: planFurtherAction, check: checkClosing},
    {for: AUDITS, live: countOpenFindings},
    {for: 'audit.record_review', derive: countReviewedLog},
  ],
  services: {nonconformities: createNonconformities},
};

import {AUDITS, countOpenFindings, countReviewedLog} from './Audits';
import {checkClosing, createNonconformities} from './Closing';
import {giveNumber, keepNumbers} from './Numbering';

export const nonconformitiesSubject = {
  rules: [
    {for: 'nonconformity', derive: giveNumber, check: checkClosing, afterWrite: keepNumbers},
    {for: AUDITS, live: countOpenFindings},
    {for: 'audit.record_review', derive: countReviewedLog},
  ],
  services: {nonconformities: createNonconformities},
};

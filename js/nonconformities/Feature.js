import {AUDITS, countOpenFindings, countReviewedLog, lastLogReview, lastPerformed} from './Audits';
import {
  actionKeys,
  checkClosing,
  createNonconformities,
  isIneffective,
  planFurtherAction,
  withdrawCheck,
} from './Closing';
import {giveNumber, keepNumbers} from './Numbering';

export const nonconformitiesFeature = {
  rules: [
    {for: 'nonconformity', derive: giveNumber, afterWrite: keepNumbers},
    {for: 'nonconformity', derive: withdrawCheck},
    {for: 'nonconformity', derive: planFurtherAction, check: checkClosing, stepKeys: actionKeys},
    {for: AUDITS, live: countOpenFindings},
    {for: 'audit.internal', lastInCycle: lastPerformed},
    {for: 'audit.record_review', derive: countReviewedLog, lastInCycle: lastLogReview},
  ],
  deadlines: [
    {key: 'actionDue'},
    {key: 'checkDue'},
    {key: 'furtherActionDue'},
    {
      key: 'effective',
      title: 'Close or take further action',
      dateOf: ({values, day}) =>
        values.effective && !values.closedOn && !isIneffective(values) ? (values.actionDoneOn ?? day) : undefined,
    },
  ].map((deadline) => ({for: 'nonconformity', clearedBy: 'open', ...deadline})),
  services: {nonconformities: createNonconformities},
};

import {latest} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {requireAllowed} from './Lifecycle';

function refuseChange() {
  throw new RuleError('documents.refused.signatureFinal');
}

/** A signature on the version in force: given in person and now, and never changed. */
const signatureRules = (type, action) => ({
  for: type,
  signatures: ({occurredAt}) => ({operatorId: occurredAt}),
  guardEdit: refuseChange,
  guardRemove: refuseChange,
  check(scope, {operatorId, occurredAt, links}) {
    if (operatorId !== scope.operatorId || occurredAt !== scope.now) {
      throw new RuleError('documents.refused.signInPerson');
    }
    if (links.version?.type === 'document_version') {
      requireAllowed(action, [links.version], operatorId);
    }
  },
});

export const readRules = {
  ...signatureRules('document_read', 'acknowledge'),
  derive: (scope, read) => ({reader: read.operatorId}),
};

export const reviewRules = {
  ...signatureRules('document_review', 'review'),
  async afterWrite(scope, changes) {
    for (const {after: review} of changes) {
      const {id, values} = review.links.version;
      await scope.amend(id, {lastReviewedOn: latest(values.lastReviewedOn, review.day)});
    }
  },
};

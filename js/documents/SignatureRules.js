import {problem} from '../records/definitions/FieldReaders';
import {areUnchanged} from '../records/definitions/Values';
import {latest} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {requireAllowed} from './Lifecycle';
import {requireSignedInForce} from './reading/OnPaper';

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

const inPerson = signatureRules('document_read', 'acknowledge');

/** One that was signed on paper is entered by someone else, and is deleted with its `paper` if that was a slip. */
export const readRules = {
  ...inPerson,
  derive: (scope, {values, operatorId}) => ({reader: values.paper ? values.reader : operatorId}),
  signatures: (read) => (read.values.paper ? {} : inPerson.signatures(read)),
  check(scope, read) {
    const {paper, version, reader} = read.links;
    if (!paper || version?.type !== 'document_version') {
      return inPerson.check(scope, read);
    }
    requireAllowed('acknowledge', [version], read.operatorId);
    requireSignedInForce(version, paper);
    return reader ? {} : {reader: problem('required')};
  },
};

/** A scan or a note can be added later. */
export const paperRules = {
  for: 'paper_reading',
  signatures: inPerson.signatures,
  check(scope, paper, previous) {
    if (!previous) {
      inPerson.check(scope, paper);
    } else if (!areUnchanged(['signedOn', 'occurredAt', 'operatorId'], paper, previous)) {
      throw new RuleError('documents.paper.final');
    }
  },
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

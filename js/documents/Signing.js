import {t} from '../locale/Locale';
import {readFields} from '../records/definitions/FieldReaders';
import {refuseProblems, RuleError} from '../utilities/Errors';
import {versionsOf} from './DocumentQueries';
import {requireAllowed} from './Lifecycle';

export const NEEDS_REASON = ['returnToDraft', 'discard', 'obsolete', 'retract'];

async function makeObsolete({amend, operatorId, now, today}, versions, reason) {
  const ending = {state: 'obsolete', obsoletedBy: operatorId, obsoletedAt: now, obsoletedOn: today};
  for (const {id} of versions.filter(({values}) => values.state !== 'obsolete')) {
    await amend(id, {...ending, obsoleteReason: reason}, {reason});
  }
}

const steps = {
  takeOver: ({amend, operatorId}, {id}) => amend(id, {author: operatorId}),

  submit: ({amend, now}, {id}) =>
    amend(id, {state: 'in_review', submittedAt: now, returnedBy: null, returnReason: null}),

  approve: ({amend, operatorId, now}, {id}) => amend(id, {state: 'approved', reviewer: operatorId, approvedAt: now}),

  returnToDraft({amend, operatorId}, {id}, {reason}) {
    const unsigned = {state: 'draft', submittedAt: null, reviewer: null, approvedAt: null};
    return amend(id, {...unsigned, returnedBy: operatorId, returnReason: reason}, {reason});
  },

  async publish(scope, {id, values}, {versions}) {
    const {operatorId, now, today} = scope;
    await scope.amend(id, {state: 'published', approver: operatorId, publishedAt: now, publishedOn: today});
    await makeObsolete(scope, versions.slice(1), t('documents.superseded', {version: values.version}));
  },

  discard: (scope, {id, values}, {reason}) => scope.remove(values.isRevision ? id : values.document, reason),

  async acknowledge({records, add, operatorId}, {id}) {
    const earlier = await records.latest({of: 'document_read', linkedTo: id, where: {reader: operatorId}});
    if (earlier) {
      throw new RuleError('documents.refused.alreadyRead', {name: earlier.links.reader.name});
    }
    await add('document_read', {version: id});
  },

  review: (scope, {id}, {reason}) => scope.add('document_review', {version: id, note: reason}),

  obsolete: (scope, version, {versions, reason}) => makeObsolete(scope, versions, reason),

  // Without this, one slip in typing up an existing document would use up its code for good.
  async retract(scope, {id, values}, {reason}) {
    if (await scope.records.latest({of: ['document_read', 'document_review'], linkedTo: id, withoutLinks: true})) {
      throw new RuleError('documents.refused.signedSince');
    }
    await scope.amend(id, {state: 'draft', author: scope.operatorId}, {reason});
    await scope.remove(values.document, reason);
  },
};

export const SIGNED_ACTIONS = Object.keys(steps);

/** Takes one step of a document's lifecycle, signed by the scope's operator at the scope's time. */
export async function sign(scope, action, documentId, reason) {
  const versions = await versionsOf(scope, documentId);
  if (versions.length === 0) {
    throw new RuleError('errors.recordGone');
  }
  if (!scope.operators.some(({id, active}) => active && id === scope.operatorId)) {
    throw new RuleError('problems.operatorGone');
  }
  const version = requireAllowed(action, versions, scope.operatorId);
  const field = {key: 'reason', type: 'text', multiline: true, required: NEEDS_REASON.includes(action)};
  const {values, problems} = readFields([field], {reason});
  refuseProblems(problems);
  scope.requirePin(scope.operatorId, 'sign');
  await steps[action](scope, version, {versions, reason: values.reason});
}

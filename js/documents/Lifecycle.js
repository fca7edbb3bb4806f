import {RuleError} from '../utilities/Errors';
import {isOpen, standingVersion} from './Versions';

const ACTIONS = {
  draft: ['submit', 'edit', 'takeOver', 'discard'],
  in_review: ['approve', 'returnToDraft'],
  approved: ['publish', 'returnToDraft'],
  published: ['acknowledge', 'revise', 'review', 'obsolete', 'retract'],
  obsolete: [],
};

const AUTHOR_ONLY = ['submit', 'edit', 'discard'];

export const actionsOf = (version) => ACTIONS[version.values.state];

/** The version that an action is about: the one in force, or the newest. `versions` are highest first. */
export const targetOf = (action, versions) =>
  ACTIONS.published.includes(action) ? standingVersion(versions) : versions[0];

/** Why this operator cannot do this to a document with these versions. Undefined if they can. */
export function refusalOf(action, versions, operatorId) {
  const version = targetOf(action, versions);
  const {state, author, writers, approvedOutside} = version.values;
  const isWriter = writers?.includes(operatorId);
  const reasons = {
    [`state.${state}`]: !actionsOf(version).includes(action),
    authorOnly: AUTHOR_ONLY.includes(action) && operatorId !== author,
    alreadyAuthor: action === 'takeOver' && operatorId === author,
    reviewerMustDiffer: action === 'approve' && operatorId === author,
    formerAuthor: action === 'approve' && isWriter,
    revisionOpen: action === 'revise' && isOpen(versions[0]),
    signedSince: action === 'retract' && (!approvedOutside || versions.length > 1),
  };
  const reason = Object.keys(reasons).find((name) => reasons[name]);
  const words = {author: version.links.author?.name, context: isWriter ? undefined : 'notWriter'};
  return reason && new RuleError(`documents.refused.${reason}`, words);
}

/** Gives the version that the action is about, or throws why it is refused. */
export function requireAllowed(action, versions, operatorId) {
  const refusal = refusalOf(action, versions, operatorId);
  if (refusal) {
    throw refusal;
  }
  return targetOf(action, versions);
}

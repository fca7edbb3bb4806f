import {formatDay} from '../locale/Formats';
import {isExpiredOn} from './LotStanding';

/** A decision is signed and dated when it is made, unless its signer or day was typed with it. */
function signDecision(scope, lot, previous) {
  const {values, day, operatorId} = lot;
  const accepted = values.accepted ?? 'pending';
  if (accepted === 'pending') {
    return {accepted, acceptedBy: null, acceptedOn: null};
  }
  const isNewDecision = accepted !== previous?.values.accepted;
  // That an expired lot was accepted in time is never assumed.
  const needsItsDay = accepted === 'accepted' && isExpiredOn(lot, scope.today);
  const usual = previous
    ? {acceptedBy: scope.operatorId, acceptedOn: scope.today}
    : {acceptedBy: operatorId, acceptedOn: needsItsDay ? null : day};
  function signed(key) {
    const kept = previous?.values[key];
    const typed = values[key] === kept ? undefined : values[key];
    return typed ?? (isNewDecision ? usual[key] : kept);
  }
  return {acceptedBy: signed('acceptedBy'), acceptedOn: signed('acceptedOn')};
}

/** A later decision, as after a recall, changes nothing about the days on which the lot stood accepted. */
function keepAcceptedDays({today}, {values}, previous) {
  const {accepted, acceptedOn} = previous?.values ?? {};
  const wasAcceptedTo = values.acceptedOn ?? today;
  if (accepted === 'accepted' && values.accepted !== accepted && acceptedOn < wasAcceptedTo) {
    return {
      wasAcceptedFrom: previous.values.wasAcceptedTo >= acceptedOn ? values.wasAcceptedFrom : acceptedOn,
      wasAcceptedTo,
    };
  }
}

// A lot that was accepted in time stays accepted, and editable, after it expires. It can be entered as history
// once it is finished, or from a list that gives the day of the decision.
function checkAcceptance(scope, lot, previous) {
  const {accepted, acceptedOn, expiry, finishedOn, fromList, useBy} = lot.values;
  const decidedOn = (!previous && (finishedOn || fromList) && acceptedOn) || scope.today;
  const isTooLate = previous?.values.accepted === 'accepted' ? expiry < acceptedOn : isExpiredOn(lot, decidedOn);
  return accepted === 'accepted' && isTooLate
    ? {accepted: {key: 'reagents.expiredRefusal', params: {day: formatDay(useBy)}}}
    : {};
}

// A lot in use can still be rejected, as after a recall. Each decision has a note, a signer and a day of its own.
const decisionKeys = ({values: was}, {values: now}) =>
  was.accepted !== now.accepted &&
  (was.accepted === 'pending' || now.accepted === 'rejected') && ['accepted', 'acceptNote', 'acceptedBy', 'acceptedOn'];

export const lotRules = [
  {for: 'reagent.lot', derive: signDecision, check: checkAcceptance, stepKeys: decisionKeys},
  {for: 'reagent.lot', derive: keepAcceptedDays},
];

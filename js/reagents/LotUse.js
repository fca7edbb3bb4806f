/** A lot is good through its use-by day. */
export const isExpiredOn = ({values}, day) => values.useBy < day;

export const wasAcceptedOn = ({values: {accepted, acceptedOn, wasAcceptedFrom, wasAcceptedTo}}, day) =>
  (accepted === 'accepted' && acceptedOn <= day) || (wasAcceptedFrom <= day && day <= wasAcceptedTo);

/** Why a lot was not fit for use on a day, if it was not: `expired` or `notAccepted`. */
export function lotFaultOn(lot, day) {
  if (isExpiredOn(lot, day)) {
    return 'expired';
  }
  return wasAcceptedOn(lot, day) ? undefined : 'notAccepted';
}

/** Why a lot was not fit for use on a day, if it was not: `expired` or `notAccepted`. */
export function lotFaultOn({values: {useBy, accepted, acceptedOn}}, day) {
  if (useBy < day) {
    return 'expired';
  }
  return accepted !== 'accepted' || acceptedOn > day ? 'notAccepted' : undefined;
}

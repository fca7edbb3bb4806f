// Whether an authorization held on a day, and what it covers.

/** `in_force`, or why not: `revoked`, `replaced` by a later one for the same work, `lapsed`, or the person had `left`. */
export function standingOn({values: {revokedOn, validUntil}}, day, {isReplaced, isOnStaff}) {
  if (revokedOn <= day) {
    return 'revoked';
  }
  if (isReplaced) {
    return 'replaced';
  }
  if (validUntil < day) {
    return 'lapsed';
  }
  return isOnStaff ? 'in_force' : 'left';
}

/** One for a device alone covers every test on it. One for a test alone covers that test's device. */
export function covers({values, links}, testOrDevice) {
  if (testOrDevice.type === 'equipment') {
    return (values.device ?? links.test?.values.device) === testOrDevice.id;
  }
  const {device} = testOrDevice.values;
  if (values.test) {
    return values.test === testOrDevice.id && (!values.device || !device || values.device === device);
  }
  return Boolean(device) && values.device === device;
}

export const mayPerform = (authorization, testOrDevice) =>
  authorization.values.activity === 'perform_test' && covers(authorization, testOrDevice);

// Whether an authorization held on a day, and what it covers.

/** `in_force`, or why not: `revoked`, `replaced` by a later one for the same work, the person had `left`, or `lapsed`. */
export function standingOn({values: {revokedOn, validUntil}}, day, {isReplaced, isOnStaff}) {
  if (revokedOn <= day) {
    return 'revoked';
  }
  if (isReplaced) {
    return 'replaced';
  }
  if (!isOnStaff) {
    return 'left';
  }
  return validUntil < day ? 'lapsed' : 'in_force';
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

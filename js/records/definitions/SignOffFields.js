// What a definition's `signOff` adds to its type.

const kept = (key, label, type) => ({key, label, type, derived: 'stored', hidden: true, reported: true});

const SIGNED_OFF_BY = kept('signedOffBy', 'Signed off by', 'operator');

const FIRST_SIGNED_ON = kept('firstSignedOn', 'First signed off on', 'date');

const FIELDS = [
  kept('signedAt', 'Signed off at', 'datetime'),
  kept('changedOn', 'Changed since signing', 'date'),
  kept('withdrawnBy', 'A sign-off was withdrawn by', 'operator'),
  kept('withdrawnAt', 'Withdrawn at', 'datetime'),
  kept('withdrawalReason', 'Reason for withdrawing', 'text'),
  {...kept('isWithdrawn', 'Withdrawn', 'bool'), reported: false},
  {...kept('dueAgainOn', 'Due again', 'date'), reported: false},
];

/** What a new signature leaves as it is. */
export const SIGN_OFF_HISTORY = [FIRST_SIGNED_ON.key, 'withdrawnBy', 'withdrawnAt', 'withdrawalReason'];

const STATES = [
  {id: 'withdrawn', label: 'Sign-off withdrawn', tone: 'todo', when: {field: 'isWithdrawn'}},
  {id: 'changed', label: 'Changed since signing', tone: 'warning', when: {field: 'changedOn'}},
];

/** `{signOff, fields, states}`. A record that is signed later than it is begun names that signer apart. */
export function signOffPartsOf({signOff}) {
  if (!signOff) {
    return {fields: [], states: []};
  }
  const signer = signOff.signer ?? (signOff.when ? SIGNED_OFF_BY.key : 'operatorId');
  return {
    signOff: {open: [], covers: [], ...signOff, signer},
    fields: [signer === SIGNED_OFF_BY.key && SIGNED_OFF_BY, signOff.day && FIRST_SIGNED_ON, ...FIELDS].filter(Boolean),
    states: signOff.covers ? STATES : STATES.slice(0, 1),
  };
}

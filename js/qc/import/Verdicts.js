export const isRejected = ({record}) => record.values.accepted === false;

/** Actions typed in a preview are kept under this, which stays the same when the preview is worked out again. */
export const entryKeyOf = ({row}) => `${row.number} ${row.name}`;

export const actionFor = (entry, {actions}) => actions?.[entryKeyOf(entry)] ?? entry.input.action;

// What a device has from its group is out of use while the device is out of that group. If it rejoins, the same record
// carries on, and keeps those times as `values.breaks`: `[{from, until}]`, where `until` is the first day back.

export const isOnBreak = ({values: {breaks = []}}, day) => breaks.some(({from, until}) => from <= day && day < until);

/** The day on which it had last come back into use, if it had had a break by then. */
export const resumedOn = ({values: {breaks = []}}, day) => breaks.findLast(({until}) => until <= day)?.until;

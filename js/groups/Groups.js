import {holds} from '../records/definitions/Values';
import {periodOn} from '../records/history/EffectiveDated';
import {distinct} from '../utilities/Lists';

export const GROUP = 'device_group';

/** The id of the group that a device was in at the end of a day. */
export const groupOn = ({values}, day) => periodOn(values.periods ?? [values], day).group ?? undefined;

export const groupsEverOf = ({values}) => distinct((values.periods ?? [values]).flatMap(({group}) => group ?? []));

/** Whose SOP a linked device follows: its group's, if that has one, or else its own. */
export const sopHolderOf = (device) => (holds('followsOwnSop', device) ? device : device.links.group);

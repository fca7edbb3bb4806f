import {ascending} from '../../utilities/Lists';

/** A record that is not saved yet will be entered after all that are. */
export const seqOf = ({seq = Number.MAX_SAFE_INTEGER}) => seq;

/** Sorts records oldest first. Those of one instant run in the order in which they were entered. */
export const inTimeOrder = (one, other) => ascending(one.occurredAt, other.occurredAt) || seqOf(one) - seqOf(other);

export const isAfter = (record, other) => inTimeOrder(record, other) > 0;

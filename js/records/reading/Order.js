import {ascending} from '../../utilities/Lists';

/** Sorts records oldest first. Those of one instant run in the order in which they were entered. */
export const inTimeOrder = (one, other) => ascending(one.occurredAt, other.occurredAt) || one.seq - other.seq;

export const isAfter = (record, other) => inTimeOrder(record, other) > 0;

/** A record that is not saved yet will be entered after all that are. */
export const seqOf = ({seq = Number.MAX_SAFE_INTEGER}) => seq;

/** Sorts records oldest first. Those of one instant run in the order in which they were entered. */
export function inTimeOrder(one, other) {
  if (one.occurredAt === other.occurredAt) {
    return seqOf(one) - seqOf(other);
  }
  return one.occurredAt < other.occurredAt ? -1 : 1;
}

export const isAfter = (record, other) => inTimeOrder(record, other) > 0;

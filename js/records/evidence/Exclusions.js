import {childClauses, isUnderClause} from './Clauses';

export const EXCLUSION = 'clause_exclusion';

/**
 * Gives `exclusionOf(clause)`: the record that marks it, or a clause above it, as not applicable. A mark speaks for
 * earlier days too, so a period has every mark that was not lifted by its end.
 */
export async function readExclusions({records, today}, {to = today} = {}) {
  const stood = ({day, values: {endedOn}}) => !endedOn || (endedOn > to && endedOn > day);
  const marks = (await records.find({of: EXCLUSION})).filter(stood);
  const narrowestFirst = marks.sort((one, other) => other.values.clause.length - one.values.clause.length);
  return (clause) => narrowestFirst.find(({values}) => isUnderClause(clause, values.clause));
}

/** Whether a clause is marked, or else every one of its subclauses. */
export function isExcluded(clause, exclusionOf) {
  const children = childClauses(clause);
  return Boolean(exclusionOf(clause)) || (children.length > 0 && children.every((id) => isExcluded(id, exclusionOf)));
}

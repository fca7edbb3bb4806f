// A round's table of results, and the counts that its score is worked out from.

function countsOf({results = []}) {
  const graded = results.filter(({grade}) => grade && grade !== 'not_graded');
  const acceptable = graded.filter(({grade}) => grade !== 'unacceptable');
  return graded.length > 0 ? {nResults: String(graded.length), nAcceptable: String(acceptable.length)} : {};
}

const haveSameCounts = (one, other) => one.nResults === other.nResults && one.nAcceptable === other.nAcceptable;

/** The counts follow the table's grades unless others were typed, as when only the failures are listed. */
export function countResults(scope, {values}, previous) {
  const wereCounted = previous && haveSameCounts(values, countsOf(previous.values));
  return wereCounted || haveSameCounts(values, {}) ? {nResults: null, nAcceptable: null, ...countsOf(values)} : {};
}

/** Typed counts cannot hide a result that the table lists as unacceptable. */
export function checkCounts(scope, {values: {results = [], nResults, nAcceptable}}) {
  const count = results.filter(({grade}) => grade === 'unacceptable').length;
  return count === 0 || nResults - nAcceptable >= count
    ? {}
    : {nAcceptable: {key: 'indicators.problems.hidesUnacceptable', params: {count}}};
}

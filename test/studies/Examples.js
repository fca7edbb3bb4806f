// The ferritin data of CLSI EP15-A3. The figures that the tests expect of these examples were computed with R.
export const FERRITIN = [
  [140, 139, 138, 138, 140],
  [140, 143, 141, 143, 137],
  [140, 138, 136, 141, 136],
  [141, 144, 142, 143, 144],
  [139, 140, 141, 138, 141],
].map((run) => run.map(String));

const CANDIDATE = '2.9 3.5 4.4 4.2 5.6 5.1 6.6 8.1 9.7 11.9 15.2 20.6'.split(' ');

export const PAIRS = '2.8 3.6 4.1 4.1 5.0 5.5 6.3 7.7 9.4 11.2 14.8 19.5'.split(' ').map((x, at) => [x, CANDIDATE[at]]);

export const replicatesOf = (runs, level) =>
  runs.flatMap((run, at) => run.map((result) => ({level, run: String(at + 1), result: String(result)})));

export const pairsOf = (pairs) => pairs.map(([x, y]) => ({reference: String(x), candidate: String(y)}));

export const CLAIMS = {level: 'Level 1', claimedRepeatabilityCv: '1', claimedWithinLabCv: '1.5'};

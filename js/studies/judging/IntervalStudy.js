import {analyseInterval, isOutside, SET_SIZE} from '../Interval';
import {incomplete, met, notMet, remark, usableRows} from './Checks';

const FIRST_SET = {
  verified: [met, 'intervalVerified'],
  repeat: [incomplete, 'intervalRepeat'],
  failed: [notMet, 'intervalFailed'],
  tooFew: [incomplete, 'intervalFew'],
};
const SECOND_SET = {...FIRST_SET, repeat: FIRST_SET.failed};

export function judgeInterval(values) {
  const {low, high, referenceResults} = values;
  const {rows, checks} = usableRows(referenceResults, ['result'], (result) => isOutside(result, values) === undefined);
  if (rows.length === 0 || !(low ?? high)) {
    return [{checks: [!(low ?? high) && incomplete('noLimits'), ...checks]}];
  }
  const analyse = (some) => analyseInterval({results: some.map(({result}) => result), low, high});
  const checkOf = ({n, outside}, [make, key]) => make(key, {n, count: outside, least: SET_SIZE});
  const [first, second] = [false, true].map((isSecond) => analyse(rows.filter(({set}) => (set === '2') === isSecond)));
  const all = analyse(rows);

  // A second set stands alone only where the first asked for one. It cannot water down a failure.
  const deciding = first.follows === 'failed' ? first : all;
  const own =
    first.follows === 'repeat' && second.n > 0
      ? [checkOf(first, [remark, 'firstSet']), checkOf(second, SECOND_SET[second.follows])]
      : [checkOf(deciding, FIRST_SET[deciding.follows])];
  return [{n: all.n, outside: all.outside, checks: [...own, ...checks]}];
}

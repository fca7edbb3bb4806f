import {groupBy} from '../../utilities/Lists';
import {analyseRange, covers} from '../Range';
import {allowedErrorOf, incomplete, met, notMet, usableRows} from './Checks';

const FEWEST_LEVELS = 3;

function spanCheck({levels, verified}, values) {
  if (levels.length < FEWEST_LEVELS) {
    return incomplete('fewLevels', {least: FEWEST_LEVELS});
  }
  if (levels[0].allowed === undefined) {
    return (values.neededFrom ?? values.neededTo) && incomplete('rangeUnjudged');
  }
  const span = [levels[0].assigned, levels.at(-1).assigned];
  const needed = [Number(values.neededFrom ?? span[0]), Number(values.neededTo ?? span[1])];
  if (!verified) {
    return notMet('noRange');
  }
  if (!covers(span, needed)) {
    return incomplete('rangeUntested', {verified, span});
  }
  return covers(verified, needed) ? met('rangeVerified', {verified}) : notMet('rangeShort', {verified, needed});
}

export function judgeRange(values) {
  const {rows, checks} = usableRows(values.recoveries, ['result']);
  const levels = [...groupBy(rows, (row) => row.assigned)].map(([assigned, own]) => ({
    assigned,
    results: own.map(({result}) => result),
  }));
  const needed = [values.neededFrom, values.neededTo].filter(Boolean).map(Number);
  const range = analyseRange({levels, allowed: allowedErrorOf(values), needed});
  return [
    {checks: [rows.length > 0 && spanCheck(range, values), ...checks]},
    ...range.levels.map((level) => ({...level, checks: []})),
  ];
}

import {allowedAt, extentOf, isAtMost, percentOf} from '../Basics';
import {biasAt, compareMethods, risesTogether} from '../Comparison';
import {against, allowedErrorOf, incomplete, met, notMet, remark, unlessInDoubt, usableRows} from './Checks';

const FEWEST_PAIRS = 2;
const FEWEST_FOR_LINES = 10;

export function differsTooMuch({reference, candidate}, values) {
  const allowed = allowedAt(reference, allowedErrorOf(values));
  return allowed !== undefined && !isAtMost(Math.abs(candidate - reference), allowed);
}

function sizeCheck(key, level, size, values, more) {
  const allowed = allowedAt(level, allowedErrorOf(values));
  const figures = {...more, level, size, sizePct: percentOf(size, level), allowed};
  return allowed === undefined ? remark(key, figures) : against(key, size, allowed, figures);
}

const pairCheck = ({number, reference, candidate}, values) =>
  sizeCheck('pair', Number(reference), candidate - reference, values, {row: number});

function everyPairCheck(rows, values) {
  const over = rows.filter((row) => differsTooMuch(row, values));
  return over.length > 0
    ? notMet('pairsOver', {count: over.length, n: rows.length, row: over[0].number})
    : allowedAt(0, allowedErrorOf(values)) !== undefined && met('pairsWithin', {n: rows.length});
}

function levelChecks(rows, line, values) {
  const span = extentOf(rows.map(({reference}) => Number(reference)));
  return values.decisionLevels
    .map(({level}) => Number(level))
    .map((level) =>
      level < span[0] || level > span[1]
        ? incomplete('levelBeyond', {level, span})
        : sizeCheck('level', level, biasAt(level, line), values),
    );
}

function criteriaChecks(rows, {line, correlation}, values) {
  if (rows.length < FEWEST_FOR_LINES) {
    return [
      rows.length < FEWEST_PAIRS && incomplete('onePair'),
      ...rows.map((row) => pairCheck(row, values)),
      (values.decisionLevels ? incomplete : remark)('fewPairs', {least: FEWEST_FOR_LINES}),
    ];
  }
  if (!values.decisionLevels) {
    return [everyPairCheck(rows, values), !line && remark('noLine')];
  }
  if (!line) {
    return [incomplete('noLine')];
  }
  const unrelated = !risesTogether({n: rows.length, correlation}) && incomplete('unrelated');
  const {verdict, ...singly} = everyPairCheck(rows, values);
  return [unrelated, ...unlessInDoubt(unrelated, levelChecks(rows, line, values)), verdict === 'not_met' && singly];
}

const chosenLineOf = ({line = 'passing_bablok'}) => line;

export function judgeComparison(values) {
  const {rows, checks} = usableRows(values.pairs, ['reference', 'candidate']);
  if (rows.length === 0) {
    return [{checks}];
  }
  const {n, passingBablok, deming, ...differences} = compareMethods({
    pairs: rows.map(({reference, candidate}) => [reference, candidate]),
  });
  const lines = n < FEWEST_FOR_LINES ? {} : {passing_bablok: passingBablok, deming};
  const judged = criteriaChecks(rows, {...differences, line: lines[chosenLineOf(values)]}, values);
  return [
    {pairCount: n, ...differences, checks: [...judged, ...checks]},
    ...Object.entries(lines).flatMap(([line, figures]) => (figures ? {line, ...figures, checks: []} : [])),
  ];
}

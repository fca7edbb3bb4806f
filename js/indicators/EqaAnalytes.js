import {textOf} from '../records/definitions/Describe';
import {byName, groupBy} from '../utilities/Lists';
import {joinParts, sameNameKey} from '../utilities/Text';

const ACTION_SDI = 3;
const WARNING_SDI = 2;

// Five results fall on one side by chance once in sixteen times, and the samples of one round share that day's error.
const LEANING = {rounds: 3, results: 5};

/** The provider's grade or, with none, what the figures say. */
export function gradeOf({grade, withinAllowed, sdi}) {
  if (grade && grade !== 'not_graded') {
    return grade;
  }
  if (withinAllowed === false || Math.abs(sdi) >= ACTION_SDI) {
    return 'unacceptable';
  }
  return Math.abs(sdi) > WARNING_SDI ? 'borderline' : (withinAllowed || sdi) && 'acceptable';
}

/** `{side, rounds}`, if every result of enough of the latest rounds lies on one side of its target. */
function leaningOf(rounds) {
  const sides = rounds
    .map(({rows}) => rows.flatMap(({bias}) => (bias ? Math.sign(bias) : [])))
    .filter(({length}) => length > 0);
  const side = sides.at(-1)?.[0];
  const run = sides.slice(sides.findLastIndex((own) => own.some((one) => one !== side)) + 1);
  return side && run.length >= LEANING.rounds && run.flat().length >= LEANING.results
    ? {side, rounds: run.length}
    : undefined;
}

function analyteOf([key, results]) {
  const rounds = [...groupBy(results, ({round}) => round)].map(([round, own]) => ({
    round,
    rows: own.map(({row}) => row),
  }));
  const {round, row} = results.at(-1);
  const lastGraded = rounds.findLast(({rows}) => rows.some(gradeOf));
  return {
    key,
    name: row.analyte,
    scheme: joinParts(round.values.provider, textOf(round, 'device')),
    rounds,
    unacceptable: lastGraded?.rows.filter((one) => gradeOf(one) === 'unacceptable') ?? [],
    lastGraded: lastGraded?.round,
    leaning: leaningOf(rounds),
  };
}

const rankOf = ({unacceptable, leaning}) => (unacceptable.length > 0 ? 0 : 1 + Number(!leaning));

/**
 * Each analyte in the tables of these rounds, which come oldest first, by provider and instrument. First come those
 * whose latest graded round had `unacceptable` results, and then those that are `leaning`.
 */
export function analytesIn(rounds) {
  const results = rounds.flatMap((round) => (round.values.results ?? []).map((row) => ({round, row})));
  const keyOf = ({round: {values}, row}) => sameNameKey(`${row.analyte}|${values.provider}|${values.device ?? ''}`);
  return [...groupBy(results, keyOf)]
    .map(analyteOf)
    .sort((one, other) => rankOf(one) - rankOf(other) || byName(one.key, other.key));
}

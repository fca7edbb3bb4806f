import {groupBy} from '../utilities/Lists';
import {joinParts, sameNameKey} from '../utilities/Text';

export const ROUND = 'eqa.round';

const MOST_GRADED_ROUNDS = 500;

export const dayOfRound = ({values, day}) => values.closingDate ?? values.submittedOn ?? day;

/** A pending round is left out of the scores, which would hide a poor one. */
export const checkRound = (scope, {values}) =>
  values.nAcceptable && values.outcome === 'pending' ? {outcome: {key: 'indicators.problems.gradedButPending'}} : {};

const inOrder = (rounds) => rounds.reverse().sort((one, other) => dayOfRound(one).localeCompare(dayOfRound(other)));

const schemeOf = ({values}) => joinParts(values.analyte, values.provider);

/** Rounds still `toSubmit`, those `awaiting` their report, and the graded ones by scheme. Each runs by closing date. */
export async function eqaOverview({records}) {
  const pending = inOrder(await records.find({of: ROUND, state: 'pending'}));
  const graded = await records.find({
    arms: ['satisfactory', 'unsatisfactory', 'not_graded'].map((state) => ({type: ROUND, state})),
    limit: MOST_GRADED_ROUNDS,
  });
  const schemes = [...groupBy(inOrder(graded), (round) => sameNameKey(schemeOf(round)))];
  return {
    toSubmit: pending.filter(({values}) => !values.submittedOn),
    awaiting: pending.filter(({values}) => values.submittedOn),
    schemes: schemes
      .map(([key, rounds]) => ({key, name: schemeOf(rounds.at(-1)), rounds}))
      .sort((one, other) => one.key.localeCompare(other.key)),
  };
}

import {inTimeOrder} from '../records/reading/Order';
import {ascending, byName, groupBy} from '../utilities/Lists';
import {joinParts, sameNameKey} from '../utilities/Text';
import {analytesIn} from './EqaAnalytes';

export const ROUND = 'eqa.round';

export const dayOfRound = ({values, day}) => values.closingDate ?? values.submittedOn ?? day;

/** A pending round is left out of the scores, which would hide a poor one. */
export const checkRound = (scope, {values}) =>
  values.nAcceptable && values.outcome === 'pending' ? {outcome: {key: 'indicators.problems.gradedButPending'}} : {};

const inOrder = (rounds) => rounds.reverse().sort((one, other) => ascending(dayOfRound(one), dayOfRound(other)));

const schemeOf = ({values}) => joinParts(values.analyte, values.provider);

// A round that was not graded does not make up for the one before it.
function failureOf(rounds) {
  const last = rounds.findLast(({values}) => values.outcome !== 'not_graded');
  return last?.values.outcome === 'unsatisfactory' ? last : undefined;
}

/**
 * Rounds that `failed` with no pass since, those still `toSubmit`, those `awaiting` their report, and the graded ones by
 * scheme, failing schemes first. Rounds run by closing date. `analytes` follows each analyte across them.
 */
export async function eqaOverview({records}) {
  const pending = inOrder(await records.find({of: ROUND, state: 'pending'}));
  const graded = await records.find({
    arms: ['satisfactory', 'unsatisfactory', 'not_graded'].map((state) => ({type: ROUND, state})),
    withoutLinks: true,
  });
  const schemes = [...groupBy(inOrder(graded), (round) => sameNameKey(schemeOf(round)))]
    .map(([key, rounds]) => ({key, name: schemeOf(rounds.at(-1)), rounds, failure: failureOf(rounds)}))
    .sort((one, other) => !one.failure - !other.failure || byName(one.key, other.key));
  return {
    failed: schemes.flatMap(({failure}) => failure ?? []),
    toSubmit: pending.filter(({values}) => !values.submittedOn),
    awaiting: pending.filter(({values}) => values.submittedOn),
    schemes,
    analytes: analytesIn(
      await records.link(
        inOrder(
          [...graded, ...pending]
            .filter(({values}) => values.results)
            .sort(inTimeOrder)
            .reverse(),
        ),
      ),
    ),
  };
}

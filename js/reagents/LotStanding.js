import {nameOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {inTimeOrder} from '../records/reading/Order';
import {everyId} from '../schedules/Tracks';
import {flagFrom, selectFlags} from '../standing/Flags';
import {liveTogether} from '../standing/LiveTogether';
import {LAST_DAY, onlyDay} from '../standing/Problems';
import {readRecalls, recallProblems} from '../standing/Recalls';

const RECALL = 'reagent.recall_or_adverse';

/** A lot is good through its use-by day. */
export const isExpiredOn = ({values}, day) => values.useBy < day;

const wasAcceptedOn = ({values: {accepted, acceptedOn, wasAcceptedFrom, wasAcceptedTo}}, day) =>
  (accepted === 'accepted' && acceptedOn <= day) || (wasAcceptedFrom <= day && day < wasAcceptedTo);

const rejectedOn = ({values}) => (values.accepted === 'rejected' ? values.acceptedOn : undefined);

/** Whether a lot was open at any time of that day. */
export const wasOpenOn = (lot, day) =>
  lot.values.openedOn <= day && !(lot.values.finishedOn < day || rejectedOn(lot) < day);

function acceptanceProblem(lot, day) {
  const {wasAcceptedTo, receivedAt = lot.day} = lot.values;
  if (rejectedOn(lot) <= day) {
    return {reason: 'rejected', since: rejectedOn(lot), remedy: undefined};
  }
  return !wasAcceptedOn(lot, day) && {reason: 'notAccepted', since: wasAcceptedTo <= day ? wasAcceptedTo : receivedAt};
}

/** Why a lot was not fit for use on a day. */
export function lotProblems(history, day) {
  const {lot} = history;
  const own = [isExpiredOn(lot, day) && {reason: 'expired', since: lot.values.useBy}, acceptanceProblem(lot, day)];
  return [
    ...own.filter(Boolean).map((problem) => ({record: lot, remedy: {open: lot}, ...problem})),
    ...recallProblems(history, day),
  ];
}

/** What the rule needs to know of each of these lots, to answer for any day of a period. */
export async function readLots(scope, lots, period) {
  const recallsOf = await readRecalls(
    scope,
    RECALL,
    lots.map(({id}) => id),
    period,
  );
  return lots.map((lot) => ({lot, recalls: recallsOf(lot.id)}));
}

const problemsOfEach = async (scope, lots, day) =>
  (await readLots(scope, lots, onlyDay(day))).map((history) => lotProblems(history, day));

/** Flags each open lot from the day on which it can be unfit, unless it is recalled before. */
export const openLots = {
  taskOf: () => ({}),
  tracksOf: {'reagent.lot': (lot) => lot.values.openedOn && lot.id},
  everyTrack: (scope) => everyId(scope, {of: 'reagent.lot', inUse: true, between: {openedOn: ['0', LAST_DAY]}}),
  plan: async (scope, ids) =>
    (await scope.records.getMany(ids, {withoutLinks: true})).flatMap((lot) => {
      const from = acceptanceProblem(lot, LAST_DAY) ? '0' : lot.values.useBy;
      return from && lot.values.openedOn && !isInactive(lot) ? flagFrom(from, lot) : [];
    }),
};

// A lot that waits unopened is no alarm until it is recalled.
async function unfitInUse(scope) {
  const recalls = await scope.records.find({of: RECALL, notOver: {closedOn: scope.today}, withoutLinks: true});
  const ids = [...(await selectFlags(scope, 'openLots', scope.today)), ...recalls.map(({subject}) => subject)];
  if (ids.length === 0) {
    return [];
  }
  const lots = (await scope.records.getMany(ids, {withoutLinks: true}))
    .filter((lot) => !isInactive(lot))
    .sort((one, other) => inTimeOrder(other, one));
  return (await problemsOfEach(scope, lots, scope.today)).flatMap((all, index) => {
    const problems = all.filter(({reason}) => reason === 'recalled' || lots[index].values.openedOn);
    return problems.length > 0 ? {thing: lots[index], about: nameOf(lots[index]), problems} : [];
  });
}

function liveValuesOf({values}, problems, day, isPast) {
  const has = (wanted) => problems.some(({reason}) => reason === wanted);
  return {
    expired: has('expired'),
    recalled: has('recalled'),
    openUnaccepted: values.openedOn <= day && has('notAccepted'),
    ...(isPast && {accepted: has('rejected') ? 'rejected' : has('notAccepted') ? 'pending' : 'accepted'}),
  };
}

export const lotStandingRules = {
  for: 'reagent.lot',
  unfitInUse,
  standing: async (scope, lot, day) => (await problemsOfEach(scope, [lot], day))[0],
  live: liveTogether(async (scope, lots, day) =>
    (await problemsOfEach(scope, lots, day)).map((problems, index) =>
      liveValuesOf(lots[index], problems, day, day < scope.today),
    ),
  ),
};

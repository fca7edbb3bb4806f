import {allTypes} from '../records/definitions/Definitions';
import {bothSidesOf} from '../records/writing/Changes';
import {chunksOf, distinct, groupBy} from '../utilities/Lists';
import {cyclePlanner} from './CyclePlanner';
import {oneOffPlanner, renewalPlanner} from './DeadlinePlanners';
import {indexDeadlines} from './Deadlines';
import {ABOUT_KEYS, switchedBy} from './Dormancy';
import {followMoves, placePlans} from './Places';
import {clearSchedules, insertPlans, removeTracks} from './ScheduleQueries';

/*
 * Schedules are derived from the live records and never from today's date, so edits, deletions, back-dating and
 * midnight need no cases of their own. Month end alone also plans as a month turns. A planner has:
 *   tracksOf[type](record, scope)  the track or tracks that a record of that type bears on
 *   everyTrack(scope)
 *   plan(scope, tracks)            their rows, worked out afresh
 *   taskOf(row)                    how a row is worded and cleared: see Tasks.js
 *   cycles                         the types whose cycles it plans, which the lab can pause
 */

const TRACKS_AT_ONCE = 1000;

/** `scope.planners`: the features' own, and those that serve any definition's cycle and deadlines. */
export function collectPlanners(features) {
  const deadlines = indexDeadlines(features.flatMap((feature) => feature.deadlines ?? []));
  return Object.assign({}, ...features.map((feature) => feature.planners), {
    cycles: cyclePlanner,
    oneOffs: oneOffPlanner(deadlines),
    renewals: renewalPlanner(deadlines),
  });
}

export const pausablePlanners = ({planners}) => Object.keys(planners).filter((name) => planners[name].cycles);

const silenceableTypes = ({planners: {cycles, oneOffs, renewals}}) =>
  allTypes
    .filter(({id}) => [cycles, oneOffs, renewals].some((planner) => planner.tracksOf[id]))
    .filter(({linkFields}) => linkFields.some((field) => ABOUT_KEYS.includes(field.key)))
    .map(({id}) => id);

/** A person is also named by all that they granted, assessed or accepted, none of which they silence. */
function findAbout(scope, ids) {
  const anyOf = scope.operators.some(({id}) => id === ids[0]) ? {person: ids} : undefined;
  return scope.records.find({of: silenceableTypes(scope), linkedTo: ids, anyOf, withoutLinks: true});
}

export async function replaceTracks(scope, name, tracks, plans) {
  const removed = await removeTracks(scope, name, tracks);
  await insertPlans(scope, name, plans, await placePlans(scope, scope.planners[name], plans, removed));
}

export async function replan(scope, name, tracks) {
  for (const chunk of chunksOf(tracks, TRACKS_AT_ONCE)) {
    await replaceTracks(scope, name, chunk, await scope.planners[name].plan(scope, chunk));
  }
}

async function replanAll(scope, names) {
  for (const name of names) {
    await replan(scope, name, await scope.planners[name].everyTrack(scope));
  }
}

/** Works out again the tracks on which these changes to records or operators bear. */
export async function followChanges(scope, changes) {
  const records = bothSidesOf(changes);
  if (records[0].category === 'cycle') {
    const isAboutIt = (name) => records.some(({values}) => scope.planners[name].cycles.includes(values.recordType));
    return replanAll(scope, pausablePlanners(scope).filter(isAboutIt));
  }
  const switched = switchedBy(scope, changes);
  if (switched.length > 0) {
    records.push(...(await findAbout(scope, switched)));
  }
  const byType = [...groupBy(records, ({type}) => type)];
  for (const [name, {tracksOf}] of Object.entries(scope.planners)) {
    const found = byType.flatMap(([type, ofType]) =>
      tracksOf[type] ? distinct(ofType.map((record) => tracksOf[type](record, scope))) : [],
    );
    await replan(scope, name, distinct((await Promise.all(found)).flat()).filter(Boolean));
  }
  await followMoves(scope, changes, switched);
}

export async function rebuildSchedules(scope) {
  await clearSchedules(scope);
  await replanAll(scope, Object.keys(scope.planners));
}

import {allTypes} from '../records/definitions/Definitions';
import {bothSidesOf} from '../records/writing/Changes';
import {chunksOf, distinct} from '../utilities/Lists';
import {ABOUT_KEYS, switchedBy} from './Dormancy';
import {cycles} from './planners/Cycles';
import {calibrations, maintenance, returnChecks} from './planners/Devices';
import {oneOffs, renewals} from './planners/DueDates';
import {qcRuns} from './planners/QcRuns';
import {readings} from './planners/Readings';
import {clearSchedules, replaceTracks} from './ScheduleQueries';

/*
 * Schedules are derived from the live records and never from today's date, so edits, deletions, back-dating and
 * midnight need no cases of their own. A planner has:
 *   tracksOf[type](record, scope)  the track or tracks that a record of that type bears on
 *   everyTrack(scope)
 *   plan(scope, tracks)            their rows, worked out afresh
 */
export const pausablePlanners = {readings, qcRuns, maintenance, cycles};
const planners = {...pausablePlanners, calibrations, returnChecks, oneOffs, renewals};

const TRACKS_AT_ONCE = 1000;

const silenceableTypes = allTypes
  .filter(({id}) => [cycles, oneOffs, renewals].some((planner) => planner.tracksOf[id]))
  .filter(({linkFields}) => linkFields.some((field) => ABOUT_KEYS.includes(field.key)))
  .map(({id}) => id);

async function replan(scope, name, tracks) {
  for (const chunk of chunksOf(tracks, TRACKS_AT_ONCE)) {
    await replaceTracks(scope, name, chunk, await planners[name].plan(scope, chunk));
  }
}

async function replanAll(scope, chosen) {
  for (const [name, planner] of Object.entries(chosen)) {
    await replan(scope, name, await planner.everyTrack(scope));
  }
}

/** Works out again the tracks on which these changes to records or operators bear. */
export async function followChanges(scope, changes) {
  const records = bothSidesOf(changes);
  if (records[0].category === 'cycle') {
    return replanAll(scope, pausablePlanners);
  }
  for (const id of distinct(changes.flatMap(switchedBy))) {
    records.push(...(await scope.records.find({of: silenceableTypes, linkedTo: id, withoutLinks: true})));
  }
  for (const [name, {tracksOf}] of Object.entries(planners)) {
    const tracks = await Promise.all(
      records.filter((record) => tracksOf[record.type]).map((record) => tracksOf[record.type](record, scope)),
    );
    await replan(scope, name, distinct(tracks.flat()).filter(Boolean));
  }
}

export async function rebuildSchedules(scope) {
  await clearSchedules(scope);
  await replanAll(scope, planners);
}

import {formatMonth} from '../locale/Formats';
import {translateDefinition} from '../locale/Locale';
import {allTypes, typeOf} from '../records/definitions/Definitions';
import {isWithdrawn} from '../records/definitions/SignOff';
import {addDays} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {firstOpenDay} from './Calendar';
import {readCycle} from './CycleChanges';
import {isDormant} from './Dormancy';
import {isMonthly, owedMonths} from './Months';
import {contextOf, textsOf} from './Tasks';
import {bySubject, filterOfTrack, subjectTrack} from './Tracks';

const setUpOf = ({records}, {of, subject}) => typeOf(of).cycleFromSetUp && records.get(subject, {withoutLinks: true});

async function lastLogged(scope, filter) {
  const done = await scope.records.latest(filter);
  return {record: done ?? (await setUpOf(scope, filter)), done};
}

/** `[{record, dueDate, done, part}]`, before any pause. */
async function owedOn(scope, track, cycle, pauses) {
  const filter = filterOfTrack(track);
  const {record, done} = await (scope.rules('lastInCycle', filter.of)[0] ?? lastLogged)(scope, filter);
  if (!record || cycle.hasEnded(track, record) || (await isDormant(scope, record))) {
    return [];
  }
  if (!done || !isMonthly(typeOf(filter.of), cycle)) {
    return [{record, done, dueDate: addDays((done ?? record).day, cycle.days)}];
  }
  const isOfThisRun = (one) => one && !cycle.hasEnded(track, one);
  const [setUp] = [await setUpOf(scope, filter)].filter(isOfThisRun);
  const owed = owedMonths((await scope.records.find(filter)).filter(isOfThisRun), setUp, cycle, pauses);
  return owed.map(({month, ...plan}, index) => ({
    ...plan,
    part: month,
    ...(index === owed.length - 1 && {record, done}),
  }));
}

const types = allTypes.filter((type) => type.cycleDays);
const logged = bySubject(types);

/** The types, such as a supplier, that start a cycle by being set up, each with the track of such a record. */
const setUps = allTypes
  .filter((type) => type.cycleFromSetUp)
  .map(({id, subject, fieldsByKey}) => [
    fieldsByKey[subject[0]].to,
    (setUp) => subjectTrack({type: id, subject: setUp.id}),
  ]);

const isFirst = ({record, type}) => record.type !== type;

const task = {
  title: ({type}) => translateDefinition(typeOf(type).noun),
  names: (item) => [
    ...textsOf(item.record, typeOf(item.record.type)[isFirst(item) ? 'name' : 'subject']),
    item.part && formatMonth(item.status === 'done' ? item.record.values.month : item.part),
  ],
  entry: ([item]) => ({
    add: item.type,
    prefill: {
      ...(isFirst(item) ? {[typeOf(item.type).subject[0]]: item.record.id} : contextOf(item.record)),
      ...(item.part && {month: item.part}),
    },
  }),
};

export const cyclePlanner = {
  taskOf: () => task,
  cycles: types.map(({id}) => id),
  tracksOf: {...logged.tracksOf, ...Object.fromEntries(setUps)},

  async everyTrack(scope) {
    const tracks = await logged.everyTrack(scope);
    for (const [of, trackOf] of setUps) {
      tracks.push(...(await scope.records.find({of, withoutLinks: true})).map(trackOf));
    }
    return distinct(tracks);
  },

  async plan(scope, tracks, counted = (pause) => pause) {
    const cycleOf = {};
    const plans = [];
    for (const track of tracks) {
      const type = filterOfTrack(track).of;
      const cycle = (cycleOf[type] ??= await readCycle(scope, type));
      const pauses = cycle.pausesOf(track).flatMap((pause) => counted(pause, isMonthly(typeOf(type), cycle)));
      const shared = {track, sourceType: 'record_cycle', type, daily: cycle.days === 1 && {pauses}};
      for (const {done, ...owed} of await owedOn(scope, track, cycle, pauses)) {
        const standing = done?.values && isWithdrawn(done) ? undefined : done;
        plans.push({...shared, ...owed, done: standing, dueDate: firstOpenDay(owed.dueDate, pauses)});
      }
    }
    return plans;
  },
};

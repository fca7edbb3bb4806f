import {translateDefinition} from '../locale/Locale';
import {allTypes, typeOf} from '../records/definitions/Definitions';
import {addDays} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {firstOpenDay} from './Calendar';
import {readCycle} from './CycleChanges';
import {isDormant} from './Dormancy';
import {contextOf, textsOf} from './Tasks';
import {bySubject, filterOfTrack, subjectTrack} from './Tracks';

async function lastLogged(scope, filter) {
  const record = await scope.records.latest(filter);
  const awaitsFirst = !record && typeOf(filter.of).cycleFromSetUp;
  return {record: awaitsFirst ? await scope.records.get(filter.subject, {withoutLinks: true}) : record, done: record};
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
  names: (item) => textsOf(item.record, typeOf(item.record.type)[isFirst(item) ? 'name' : 'subject']),
  entry: ([item]) => ({
    add: item.type,
    prefill: isFirst(item) ? {[typeOf(item.type).subject[0]]: item.record.id} : contextOf(item.record),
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

  async plan(scope, tracks) {
    const cycleOf = {};
    const plans = [];
    for (const track of tracks) {
      const filter = filterOfTrack(track);
      const type = filter.of;
      const cycle = (cycleOf[type] ??= await readCycle(scope, type));
      const {record, done} = await (scope.rules('lastInCycle', type)[0] ?? lastLogged)(scope, filter);
      if (record && !cycle.hasEnded(track, record) && !(await isDormant(scope, record))) {
        const dueDate = firstOpenDay(addDays((done ?? record).day, cycle.days), cycle.pausesOf(track));
        plans.push({track, sourceType: 'record_cycle', type, record, dueDate, done});
      }
    }
    return plans;
  },
};

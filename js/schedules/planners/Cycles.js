import {allTypes} from '../../records/Definitions';
import {addDays, latest} from '../../utilities/Dates';
import {firstOpenDay} from '../Calendar';
import {readCycle} from '../CycleChanges';
import {isDormant} from '../Dormancy';
import {bySubject, filterOfTrack} from './Tracks';

// An audit counts from the day it was performed, which a planned one has not had.
async function lastAudit(scope, filter) {
  const audits = await scope.records.find(filter);
  const day = latest(...audits.map((audit) => audit.values.performedOn));
  return {record: day && audits.find((audit) => audit.values.performedOn === day), done: {day}};
}

async function lastLogged(scope, filter) {
  const record = await scope.records.latest(filter);
  return {record, done: record};
}

export const cycles = {
  ...bySubject(allTypes.filter((type) => type.cycleDays)),

  async plan(scope, tracks) {
    const cycleOf = {};
    const plans = [];
    for (const track of tracks) {
      const filter = filterOfTrack(track);
      const type = filter.of;
      const cycle = (cycleOf[type] ??= await readCycle(scope, type));
      const {record, done} = await (type === 'audit.internal' ? lastAudit : lastLogged)(scope, filter);
      if (record && !cycle.hasEnded(track, record) && !(await isDormant(scope, record))) {
        const dueDate = firstOpenDay(addDays(done.day, cycle.days), cycle.pausesOf(track));
        plans.push({track, sourceType: 'record_cycle', type, record, dueDate, done});
      }
    }
    return plans;
  },
};

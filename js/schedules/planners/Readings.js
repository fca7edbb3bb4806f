import {isInactive} from '../../records/definitions/Values';
import {latestLinked} from '../../records/reading/LinkQueries';
import {addDays, latest} from '../../utilities/Dates';
import {firstOpenDay, slotSince, slotsOf} from '../Calendar';
import {readCycle} from '../CycleChanges';
import {everyId, ownId} from './Tracks';

const type = 'environment';

export const readings = {
  tracksOf: {env_limit: ownId, [type]: (reading) => reading.values.limit},
  everyTrack: (scope) => everyId(scope, {of: 'env_limit'}),

  async plan(scope, ids) {
    const limits = (await scope.records.getMany(ids, {withoutLinks: true})).filter((limit) => !isInactive(limit));
    const slots = limits.flatMap((limit) =>
      slotsOf(limit.values).map((slot) => ({limit, slot, since: slotSince(limit, slot)})),
    );
    const wanted = slots.map(({limit, slot, since}) => ({id: limit.id, value: slot || null, since}));
    const lastReadings = await latestLinked(scope, type, wanted, 'slot');
    const cycle = await readCycle(scope, type);
    return slots.map(({limit, slot, since}, index) => {
      const done = lastReadings[index];
      const next = latest(since, done && addDays(done.day, 1));
      const dueDate = firstOpenDay(next, cycle.pausesOf(limit.id), limit);
      return {track: limit.id, sourceType: 'reading', part: slot, type, record: limit, dueDate, done};
    });
  },
};

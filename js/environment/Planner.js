import {t} from '../locale/Locale';
import {nameOf, textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {latestLinked} from '../records/reading/LinkQueries';
import {firstOpenDay} from '../schedules/Calendar';
import {readCycle} from '../schedules/CycleChanges';
import {everyId, ownId} from '../schedules/Tracks';
import {addDays, latest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {joinParts, listOf} from '../utilities/Text';
import {cameTooLate, countedDayOf, nightEndOf, slotNameOf, slotSince, slotsOf, USUAL_HOURS} from './Slots';

const type = 'environment';

const title = () => t('schedules.tasks.reading');

function card(items) {
  const places = distinct(items.map(({record}) => textOf(record, 'location')));
  const where = places.length > 2 ? t('workbench.places', {total: places.length}) : listOf(places);
  return {title: title(), subtitle: joinParts(listOf(items.map(slotNameOf)), where)};
}

const task = {
  title,
  names: (item) => [nameOf(item.record), slotNameOf(item)],
  entry: () => ({route: 'Round'}),
  card,
  batchOf: () => 'round',
  partRank: (slot) => USUAL_HOURS[slot] ?? 0,
  morningRank: 2,
  failedState: 'out_of_range',
};

export const readings = {
  taskOf: () => task,
  cycles: [type],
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
      const last = lastReadings[index];
      const done = last && {...last, day: countedDayOf(last)};
      const next = latest(cameTooLate(limit, slot, since) ? addDays(since, 1) : since, done && addDays(done.day, 1));
      const pauses = cycle.pausesOf(limit.id);
      const dueDate = firstOpenDay(next, pauses, limit);
      const daily = {pauses, source: limit, endsAt: slot === 'night' ? nightEndOf(limit.values.slots) : undefined};
      return {track: limit.id, sourceType: 'reading', part: slot, type, record: limit, dueDate, done, daily};
    });
  },
};

import {isInactive} from '../../records/definitions/Values';
import {latestLinked} from '../../records/reading/LinkQueries';
import {addDays, earliest, latest} from '../../utilities/Dates';
import {firstOpenDay, pausesOfDevice} from '../Calendar';
import {readCycle} from '../CycleChanges';
import {EVENT_TYPES, readEvents, unmetRequest} from '../DeviceEvents';
import {everyId, ownId} from './Tracks';

const type = 'iqc.quantitative';

const seriesOfDevice = (event, scope) => everyId(scope, {of: 'qc_series', linkedTo: event.values.device});

// What a return to service asks for is due that day, even if the lab is usually closed or the cycle is paused.
function nextRun(series, last, events, pauses) {
  const {cycleDays} = series.values;
  const outages = pausesOfDevice(events);
  const request = unmetRequest(events, 'needsQc', last ?? series);
  const byCycle = cycleDays && latest(series.day, last && addDays(last.day, Number(cycleDays)));
  return earliest(firstOpenDay(byCycle, [...pauses, ...outages], series), firstOpenDay(request?.day, outages));
}

export const qcRuns = {
  tracksOf: {
    qc_series: ownId,
    [type]: (result) => result.values.series,
    ...Object.fromEntries(EVENT_TYPES.map((event) => [event, seriesOfDevice])),
  },
  everyTrack: (scope) => everyId(scope, {of: 'qc_series'}),

  async plan(scope, ids) {
    const inUse = (await scope.records.getMany(ids, {withoutLinks: true})).filter((series) => !isInactive(series));
    const lastResults = await latestLinked(scope, type, inUse);
    const eventsOf = await readEvents(
      scope,
      inUse.map((series) => series.values.device),
    );
    const cycle = await readCycle(scope, type);
    return inUse.flatMap((series, index) => {
      const [done, events] = [lastResults[index], eventsOf(series.values.device)];
      const dueDate = nextRun(series, done, events, cycle.pausesOf(series.id));
      const isRetired = events.some((event) => event.kind === 'retirement');
      return isRetired ? [] : {track: series.id, sourceType: 'qc', type, record: series, dueDate, done};
    });
  },
};

import {isInactive} from '../../records/Values';
import {addDays, earliest, latest} from '../../utilities/Dates';
import {firstOpenDay, pausesOfDevice} from '../Calendar';
import {readCycle} from '../CycleChanges';
import {EVENT_TYPES, readEvents, unmetRequest} from '../DeviceEvents';
import {latestLinked} from '../SourceQueries';
import {everyId, ownId} from './Tracks';

const type = 'iqc.quantitative';

const seriesOfDevice = (event, scope) => everyId(scope, {of: 'qc_series', linkedTo: event.values.device});

function nextRun(series, last, events) {
  const {cycleDays} = series.values;
  const byCycle = cycleDays && (last ? addDays(last.day, Number(cycleDays)) : series.day);
  const next = earliest(byCycle, unmetRequest(events, 'needsQc', last)?.day);
  return next && latest(next, series.day);
}

export const qcRuns = {
  tracksOf: {
    qc_series: ownId,
    [type]: (result) => result.values.series,
    ...Object.fromEntries(EVENT_TYPES.map((event) => [event, seriesOfDevice])),
  },
  everyTrack: (scope) => everyId(scope, {of: 'qc_series'}),

  async plan(scope, ids) {
    const inUse = (await scope.records.getMany(ids, {bare: true})).filter((series) => !isInactive(series));
    const lastResults = await latestLinked(scope, type, inUse);
    const eventsOf = await readEvents(
      scope,
      inUse.map((series) => series.values.device),
    );
    const cycle = await readCycle(scope, type);
    return inUse.flatMap((series, index) => {
      const [done, events] = [lastResults[index], eventsOf(series.values.device)];
      const pauses = [...cycle.pausesOf(series.id), ...pausesOfDevice(events)];
      const dueDate = firstOpenDay(nextRun(series, done, events), pauses, series);
      const isRetired = events.some((event) => event.kind === 'retirement');
      return isRetired ? [] : {track: series.id, sourceType: 'qc', type, record: series, dueDate, done};
    });
  },
};

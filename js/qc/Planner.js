import {EVENT_TYPES, pausesOfDevice, readEvents, unmetRequest} from '../equipment/DeviceEvents';
import {t} from '../locale/Locale';
import {nameOf, textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {latestLinked} from '../records/reading/LinkQueries';
import {firstOpenDay} from '../schedules/Calendar';
import {readCycle} from '../schedules/CycleChanges';
import {everyId, ownId} from '../schedules/Tracks';
import {addDays, earliest, latest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {joinParts, listOf} from '../utilities/Text';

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

const title = () => t('schedules.tasks.qc');

function card(items) {
  const each = (key) => distinct(items.map(({record}) => textOf(record, key)));
  const [analytes, [device]] = [each('analyte'), each('device')];
  const levels = analytes.length > 1 ? t('workbench.levels', {total: items.length}) : listOf(each('level'));
  return {title: joinParts(title(), device || analytes[0]), subtitle: joinParts(device && listOf(analytes), levels)};
}

const task = {
  title,
  names: ({record}) => [nameOf(record), textOf(record, 'device')],
  entry: (items) => ({route: 'QcRun', params: {seriesIds: items.map(({sourceId}) => sourceId)}}),
  card,
  batchOf: ({record: {values}}) => values.device ?? values.analyte,
  morningRank: 4,
  failedState: 'rejected',
};

export const qcRuns = {
  taskOf: () => task,
  cycles: [type],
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

import {isOnBreak, resumedOn} from '../../records/history/Breaks';
import {inTimeOrder} from '../../records/reading/Order';
import {lastPass, readLogs} from '../../standing/Logs';
import {addDays, earliest, latest} from '../../utilities/Dates';
import {groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {RESULT} from '../Results';
import {runEntry} from './ControlStanding';

const LOG = {type: RESULT, pass: {key: 'accepted', is: true}, keys: ['reagentLot']};

const findSeries = ({records}, filter) =>
  records.find({of: 'qc_series', withoutLinks: true, oldestFirst: true, ...filter});

async function withLogs(scope, series, period) {
  const logOf = await readLogs(
    scope,
    {...LOG, expiries: Object.fromEntries(series.map(({id, values}) => [id, values.lotExpiry]))},
    series.map(({id}) => id),
    period,
  );
  return series.map((lot) => ({lot, log: logOf(lot.id)}));
}

const byControl = (lots) => [...groupBy(lots, ({lot}) => lot.subject)];

/** A lot that ended before the period still counts until a later one has passed. */
async function findForerunners(scope, lots, from, keys) {
  const eve = addDays(from, -1);
  const passedOn = new Map([
    ...keys.map((key) => [key, undefined]),
    ...byControl(lots).map(([key, own]) => [key, latest(...own.map(({log}) => lastPass(log, eve)?.day))]),
  ]);
  const found = [];
  for (const subject of groupBy(passedOn.keys(), (key) => !passedOn.get(key)).values()) {
    const endedOn = earliest(...subject.map((key) => passedOn.get(key)));
    found.push(...(await findSeries(scope, {subject, state: 'ended', notOver: {endedOn}})));
  }
  return found.filter(({subject, values}) => values.endedOn < from && !(values.endedOn < passedOn.get(subject)));
}

function controlOf([key, own]) {
  const series = own.map(({lot}) => lot).sort(inTimeOrder);
  const {analyte, level, device} = series.at(-1).values;
  return {
    key,
    type: RESULT,
    name: joinParts(analyte, level),
    deviceId: device,
    series,
    log: own.flatMap(({log}) => log).sort(inTimeOrder),
    existsOn: (day) => series[0].day <= day,
    lotsOn: (day) =>
      series
        .filter((lot) => lot.day <= day && !(lot.values.endedOn <= day) && !isOnBreak(lot, day))
        .map((lot) => (resumedOn(lot, day) ? {...lot, day: resumedOn(lot, day)} : lot)),
    entryFor: (lots) => runEntry(lots.map(({id}) => id)),
    lotOf: (result) => series.find(({id}) => id === result.subject),
  };
}

/** The controls whose series, in use at some time in the period, a filter finds, and those with these `keys`. */
export async function readSeriesControls(scope, filter, period, keys, versions = []) {
  const saved = await findSeries(scope, {...filter, notOver: {endedOn: period.from}});
  const byId = new Map([...saved, ...versions].map((lot) => [lot.id, lot]));
  const lots = await withLogs(scope, [...byId.values()], period);
  const forerunners = period.from ? await findForerunners(scope, lots, period.from, keys) : [];
  return byControl([...lots, ...(await withLogs(scope, forerunners, period))]).map((own) => ({
    ...controlOf(own),
    wasOver: own[1].every(({lot}) => lot.values.endedOn < period.from),
  }));
}

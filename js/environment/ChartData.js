import {recordsOn} from '../records/history/AsItWas';
import {valuesOn} from '../records/history/EffectiveDated';
import {addDays, monthOf, startOfMonth} from '../utilities/Dates';
import {groupBy, runsOf} from '../utilities/Lists';
import {excessOf, isOutOfRange} from './Judgement';
import {missedReadings} from './Missed';
import {countedDayOf} from './Slots';

const furtherOut = (a, b) => (excessOf(b.values).gt(excessOf(a.values)) ? b : a);

const excursionsIn = (readings) =>
  runsOf(readings, isOutOfRange).map((run) => ({readings: run, worst: run.reduce(furtherOut)}));

function rangesOf(readings) {
  const ranges = new Map(readings.map(({values}) => [`${values.limitMin} ${values.limitMax}`, values]));
  return [...ranges.values()].map(({limitMin, limitMax}) => ({min: limitMin, max: limitMax}));
}

/**
 * What each limit's chart shows for the month that holds a day, each list oldest first: `{limit, period, readings,
 * ranges, excursions, missed}`. `ranges` are the `{min, max}` that applied. An excursion, `{readings, worst}`, is an
 * unbroken stretch of readings out of range.
 */
export async function chartDataOfEach(scope, limits, month) {
  const period = monthOf(month);
  const nearby = await scope.records.find({
    of: 'environment',
    subject: limits.map(({id}) => id),
    period: {...period, to: addDays(period.to, 1)},
    oldestFirst: true,
    withoutLinks: true,
  });
  const ofMonth = nearby.filter((reading) => startOfMonth(countedDayOf(reading)) === period.from);
  const readingsOf = groupBy(ofMonth, ({subject}) => subject);
  const missedOf = groupBy(await missedReadings(scope, limits, period, nearby), ({limit}) => limit.id);
  const limitsThen = await recordsOn(scope, limits, period.to);
  return limits.map((limit, index) => {
    const {min, max} = valuesOn(limit, period.to);
    const readings = readingsOf.get(limit.id) ?? [];
    return {
      limit: limitsThen[index],
      period,
      readings,
      ranges: readings.length > 0 ? rangesOf(readings) : [{min, max}],
      excursions: excursionsIn(readings),
      missed: missedOf.get(limit.id) ?? [],
    };
  });
}

export async function environmentChartData(scope, limitId, month) {
  const limit = await scope.records.get(limitId);
  return limit && (await chartDataOfEach(scope, [limit], month))[0];
}

import {daysException, entryException} from '../monthEnd/Kinds';
import {hasCorrectedPoint} from '../records/definitions/Corrected';
import {isEnteredLate} from '../records/definitions/Describe';
import {distinct, groupBy} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {chartDataOfEach} from './ChartData';
import {monthChartSpec, readingPoints} from './ChartSpec';
import {worstOf} from './Judgement';
import {countedDayOf} from './Slots';
import {monthFiguresOf} from './Wording';

// A logger's month is kept as each day's lowest and highest.
const MOST_POINTS = 160;

function thinned(points) {
  const byDay = groupBy(
    [...points].sort((one, other) => one.y - other.y),
    ({x}) => Math.floor(x),
  );
  return points.length > MOST_POINTS ? [...byDay.values()].flatMap((own) => distinct([own[0], own.at(-1)])) : points;
}

function exceptionsOf({limit, readings, excursions, missed}) {
  const measured = ({values}) => ({value: worstOf(values), unit: limit.values.unit});
  // A logger's file is always imported after the day.
  const late = readings.filter((reading) => isEnteredLate(reading) && !reading.batchId);
  return [
    ...excursions.map(({readings: run, worst}) =>
      entryException('excursion', worst, {
        ...measured(worst),
        days: distinct(run.map(countedDayOf)),
        action: joinParts(...distinct(run.map(({values}) => values.correctiveNote))),
      }),
    ),
    ...daysException(
      'missedReadings',
      missed.map(({day}) => day),
      {count: missed.length},
    ),
    ...readings
      .filter(hasCorrectedPoint)
      .map((reading) =>
        entryException('correctedReading', reading, {...measured(reading), days: [countedDayOf(reading)]}),
      ),
    ...daysException('lateReadings', late.map(countedDayOf), {count: late.length}),
  ];
}

function contentsOf(chart) {
  const {readings, ranges, missed} = chart;
  const {points, gaps} = readingPoints(chart);
  return (
    readings.length + missed.length > 0 && {
      figures: monthFiguresOf(chart),
      exceptions: exceptionsOf(chart),
      trace: {
        ranges,
        gaps,
        points: thinned(points).map(({x, y, tone, corrected}) => ({
          x: Number(x.toFixed(2)),
          y,
          tone,
          ...(corrected && {corrected}),
        })),
      },
    }
  );
}

export const placeSheet = {
  log: 'environment',
  icon: 'thermometer',
  of: 'env_limit',
  logs: 'environment',
  source: 'environment',
  owedBy: {env_limit: () => true},

  async read(scope, sheets, {from}) {
    const charts = await chartDataOfEach(
      scope,
      sheets.flatMap(({thing}) => thing ?? []),
      from,
    );
    const contents = new Map(charts.map((chart) => [chart.limit.id, contentsOf(chart)]));
    return sheets.map(({thing}) => contents.get(thing?.id));
  },

  chartOf: ({trace}, period) => trace && monthChartSpec(trace, period),
};

import {chartToSvg} from '../../charts/ChartSvg';
import {environmentChartSpec} from '../../environment/ChartSpec';
import {seenAcross, worstOf} from '../../environment/Judgement';
import {countedDayOf} from '../../environment/Slots';
import {figuresOf, rangeText} from '../../environment/Wording';
import {formatDay, formatInstant, formatMonth, formatTime, formatWeekday} from '../../locale/Formats';
import {t, translateDefinition} from '../../locale/Locale';
import {correctionNoteOf} from '../../records/definitions/Corrected';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, clockMarkOf, isEnteredLate, optionLabel, textOf} from '../../records/definitions/Describe';
import {readThingCover, REVIEWS} from '../../signOffs/Coverage';
import {daysOf} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {columnsOf} from '../page/Page';
import {recordTable} from '../page/RecordTable';
import {requirePrintable} from '../Paging';

const REVIEW = typeOf('audit.record_review');
const SLOTS = typeOf('environment').fieldsByKey.slot;
const CHART_HEIGHT = 170;
const DAY_WIDTH = 13;

// A logger's many readings are summed up, so that its month still fits a sheet.
const MOST_LISTED = 4;

const signersOf = (readings) => distinct(readings.map((reading) => textOf(reading, 'operatorId'))).join(', ');

function spanOf(readings, unit) {
  const seen = seenAcross(readings);
  return seen.length > 1 && rangeText(seen[0], seen.at(-1), unit);
}

const readingLine = (reading, unit) =>
  joinParts(
    textOf(reading, 'value'),
    spanOf([reading], unit),
    formatTime(reading.occurredAt),
    signersOf([reading]),
    correctionNoteOf(reading),
    isEnteredLate(reading) && t('reports.month.entered', {day: formatDay(reading.createdDay)}),
    clockMarkOf(reading),
  );

function slotCell(readings, isMissed, unit) {
  const count = readings.filter(({corrected}) => corrected).length;
  const lines =
    readings.length > MOST_LISTED
      ? [
          joinParts(
            spanOf(readings, unit),
            t('reports.month.readings', {count: readings.length}),
            count > 0 && t('reports.month.corrected', {count}),
            signersOf(readings),
          ),
        ]
      : readings.map((reading) => readingLine(reading, unit));
  const missed = isMissed && {tone: 'todo', label: t('environment.figures.missed')};
  return {text: lines.join('\n'), chip: readings.map(chipOf).find(({tone}) => tone === 'problem') ?? missed};
}

/** The grid of a paper log: a row for each day so far, and a column for each time of day. */
function dayGrid({limit, period, readings, missed}, today) {
  const taken = groupBy(readings, (reading) => countedDayOf(reading) + (reading.values.slot ?? ''));
  const gaps = new Set(missed.map(({day, slot}) => day + slot));
  const days = daysOf(period).filter((day) => day <= today);
  const slots = [...SLOTS.options, ''].filter((slot) =>
    days.some((day) => taken.has(day + slot) || gaps.has(day + slot)),
  );
  const columnOf = (slot) => ({
    label: slot ? optionLabel(SLOTS, slot) : t('environment.figures.readings'),
    width: (100 - DAY_WIDTH) / slots.length,
  });
  const rowOf = (day) => [
    {text: formatWeekday(day)},
    ...slots.map((slot) => slotCell(taken.get(day + slot) ?? [], gaps.has(day + slot), limit.values.unit)),
  ];
  return {
    columns: [...columnsOf({date: DAY_WIDTH}), ...slots.map(columnOf)],
    rows: slots.length > 0 ? days.map(rowOf) : [],
    empty: t('environment.chart.noReadings'),
  };
}

function excursionRow({readings, worst}, unit) {
  const [from, to] = [readings[0], readings.at(-1)].map(({occurredAt}) => formatInstant(occurredAt));
  const {limitMin, limitMax} = worst.values;
  return [
    {text: t('environment.chart.stretch', {count: readings.length, from, to})},
    {
      text: `${worstOf(worst.values)} ${unit}`,
      asides: [t('environment.limits', {range: rangeText(limitMin, limitMax, unit)}), correctionNoteOf(worst)],
    },
    {text: distinct(readings.map(({values}) => values.correctiveNote)).join('\n')},
    {text: signersOf(readings)},
  ];
}

/** A location's temperature or humidity sheet for the month that holds the day `month`. */
export async function monthSheet(lab, {limitId, month}) {
  const chart = await lab.environment.chart(limitId, month);
  const {limit, period, readings, ranges, excursions} = chart;
  const {location, parameter, unit} = limit.values;
  requirePrintable(excursions.length);
  await lab.read((scope) => scope.records.link(readings));
  const signed = await lab.records.find({of: REVIEWS, months: [period.from], oldestFirst: true});
  const speaksFor = await lab.read((scope) => readThingCover(scope, signed));
  const reviews = signed.filter((review) => speaksFor(review, {type: 'environment', of: limit}));
  return {
    title: t(`reports.month.${parameter}`, {location, month: formatMonth(month)}),
    subtitle: joinParts(
      t('environment.limits', {range: ranges.map(({min, max}) => rangeText(min, max, unit)).join(', ')}),
      textOf(limit, 'thermometer'),
    ),
    period,
    blocks: [
      {svg: chartToSvg({...environmentChartSpec(chart), height: CHART_HEIGHT}), facts: figuresOf(chart)},
      dayGrid(chart, lab.store.getState().today),
      readings.length > 0 && {
        heading: t('environment.chart.excursions'),
        columns: columnsOf({date: 24, furthest: 20, action: 40, signer: 16}),
        rows: excursions.map((excursion) => excursionRow(excursion, unit)),
        empty: t('environment.chart.noExcursions'),
      },
      {heading: translateDefinition(REVIEW.title), ...recordTable(reviews), empty: t('reports.month.notReviewed')},
    ].filter(Boolean),
  };
}

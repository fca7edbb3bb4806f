import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chart} from '../charts/Chart';
import {ChartFigures} from '../charts/ChartFigures';
import {Banner} from '../controls/Banner';
import {Card} from '../controls/Card';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {RecordCard} from '../form/RecordCard';
import {formatInstant, formatMonth, formatWeekday} from '../locale/Formats';
import {nameOf, optionLabel, textOf} from '../records/definitions/Describe';
import {joinParts} from '../utilities/Text';
import {environmentChartSpec} from './ChartSpec';
import {worstOf} from './Judgement';
import {figuresOf, rangeText} from './Wording';

const drawMissed = ({day, slot}) => (
  <ItemCard key={day + slot} icon="close" title={joinParts(formatWeekday(day), slot && optionLabel({}, slot))} />
);

/** A month's chart and figures, its excursions and its missed readings. Tapping a point shows its reading. */
export function MonthChart({chart}) {
  const {t} = useTranslation();
  const {limit, period, readings, ranges, excursions, missed} = chart;
  const {unit} = limit.values;
  const [pickedId, setPickedId] = useState();
  const picked = readings.find(({id}) => id === pickedId);
  const spec = useMemo(() => environmentChartSpec(chart, pickedId), [chart, pickedId]);
  const figures = useMemo(() => figuresOf(chart), [chart]);

  const drawReading = (reading, lines) => (
    <RecordCard
      key={reading.id}
      record={reading}
      title={`${worstOf(reading.values)} ${unit}`}
      subtitle={reading.values.correctiveNote ?? textOf(reading, 'slot')}
      {...lines}
    />
  );

  function drawExcursion({readings: stretch, worst}) {
    const [from, to] = [stretch[0], stretch.at(-1)].map(({occurredAt}) => formatInstant(occurredAt));
    const caption = t('environment.chart.stretch', {count: stretch.length, from, to});
    return drawReading(worst, {caption});
  }

  return (
    <>
      <Card>
        <Chart
          spec={spec}
          label={t('environment.chart.label', {name: nameOf(limit), month: formatMonth(period.from)})}
          onPressPoint={({id}) => setPickedId(id === pickedId ? undefined : id)}
        />
        <ChartFigures figures={figures} />
      </Card>
      {picked && drawReading(picked)}
      {ranges.length > 1 && (
        <Banner
          tone="neutral"
          message={t('environment.chart.severalRanges', {
            ranges: ranges.map(({min, max}) => rangeText(min, max, unit)).join(', '),
          })}
        />
      )}
      {readings.length > 0 ? (
        <LongBoard
          title={t('environment.chart.excursions')}
          items={excursions}
          drawItem={drawExcursion}
          emptyText={t('environment.chart.noExcursions')}
        />
      ) : (
        <EmptyState compact icon="calendar-search" message={t('environment.chart.noReadings')} />
      )}
      {readings.length + missed.length > 0 && (
        <LongBoard
          title={t('environment.chart.missed')}
          items={missed}
          drawItem={drawMissed}
          emptyText={t('environment.chart.noneMissed')}
        />
      )}
    </>
  );
}

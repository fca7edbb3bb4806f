import {useState} from 'react';
import {Chart} from '../charts/Chart';
import {ChartFigures} from '../charts/ChartFigures';
import {Banner} from '../controls/Banner';
import {Card} from '../controls/Card';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {RecordCard} from '../form/RecordCard';
import {formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {correctionNoteOf} from '../records/definitions/Corrected';
import {chipOf, nameOf} from '../records/definitions/Describe';
import {joinParts} from '../utilities/Text';
import {EventBoard, TraceKey} from './ChartKeys';
import {qcChartSpec} from './ChartSpec';
import {RuleHits, useRuleHits} from './RuleHits';
import {distanceText, figuresOf} from './Wording';

/** The chart, its figures and its rule hits. Tapping a point or a hit marks the results behind its verdict. */
export function LeveyJennings({chart, resultId, onPickHit}) {
  const {series, results, hits, statistics, target, traces, events} = chart;
  const [pickedId, setPickedId] = useState(resultId);
  const picked = results.find(({id}) => id === pickedId);
  const behindVerdict = useRuleHits(picked).flatMap((hit) => hit.results.map(({id}) => id));
  const rejected = results.filter(({values}) => !values.accepted).length;
  const counts = {count: results.length, rejected, warnings: hits.length - rejected};

  function amountOf({subject, values}) {
    const own = traces ? traces.find((trace) => trace.series.id === subject).series : series;
    return joinParts(traces && own.values.level, `${values.value} ${own.values.unit ?? ''}`.trim());
  }

  function drawHit(result) {
    const chip = chipOf(result);
    return (
      <ItemCard
        key={result.id}
        title={joinParts(result.values.ruleHits, amountOf(result))}
        subtitle={distanceText(result.values.z)}
        caption={formatInstant(result.occurredAt)}
        note={correctionNoteOf(result)}
        chip={chip}
        tone={result === picked ? 'info' : chip.tone}
        onPress={() => {
          setPickedId(result.id);
          onPickHit();
        }}
      />
    );
  }

  return (
    <>
      <Card>
        <Chart
          spec={qcChartSpec(chart, [pickedId, ...behindVerdict])}
          label={t('qc.chart.label', {name: traces ? series.values.analyte : nameOf(series), ...counts})}
          onPressPoint={({id}) => setPickedId(id === pickedId ? undefined : id)}
        />
        {traces && <TraceKey traces={traces} />}
        <ChartFigures
          figures={traces ? [] : figuresOf(statistics)}
          note={rejected > 0 && t('qc.chart.leftOut', {count: rejected})}
        />
      </Card>
      {picked && (
        <>
          <RuleHits record={picked} />
          <RecordCard
            chevron
            record={picked}
            title={amountOf(picked)}
            subtitle={picked.values.action ?? distanceText(picked.values.z)}
          />
        </>
      )}
      {!target && !traces && <Banner tone="neutral" message={t('qc.chart.severalTargets')} />}
      {results.length > 0 ? (
        <LongBoard title={t('qc.chart.hits')} items={hits} drawItem={drawHit} emptyText={t('qc.chart.noHits')} />
      ) : (
        <EmptyState compact icon="calendar-search" message={t('qc.chart.noResults')} />
      )}
      <EventBoard events={events} />
    </>
  );
}

import {useRef, useState} from 'react';
import {AidNote} from '../controls/AidNote';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {Loading} from '../controls/Loading';
import {TileRow} from '../controls/TileRow';
import {PeriodPicker} from '../form/PeriodPicker';
import {t} from '../locale/Locale';
import {textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useReadOnly} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
import {LeveyJennings} from './LeveyJennings';
import {assayOf} from './Series';
import {SeriesPicker} from './SeriesPicker';
import {targetText} from './Wording';

const readChart = (lab, seriesId, period, resultId, allLevels) =>
  lab.qc.chartAmongSeries(seriesId, {period, resultId, allLevels});

/** Route `QcChart`: `{seriesId, period, resultId, allLevels}`, all optional. A result given is picked out. */
export function QcChartScreen({route: {params}}) {
  const go = useGo();
  const readOnly = useReadOnly();
  const scrollRef = useRef(null);
  const [{seriesId, resultId}, setShown] = useState(params);
  const [allLevels, setAllLevels] = useState(params.allLevels);
  const chartTop = useRef(0);
  const [period, setPeriod] = useState(params.period);

  const {nearby, chart} = useSteadyLabQuery(readChart, [seriesId, period, resultId, allLevels]) ?? {};
  if (!chart) {
    const action = !readOnly && {label: t('qc.addTarget'), onPress: () => go.add('qc_series')};
    return (
      <LabScreen noTyping title={t('qc.chart.title')}>
        {nearby ? (
          <EmptyState icon="target" title={t('qc.noTargets')} message={t('qc.noTargetsHint')} action={action} />
        ) : (
          <Loading />
        )}
      </LabScreen>
    );
  }

  const {series, target} = chart;
  const run = allLevels ? nearby.filter((one) => assayOf(one) === assayOf(series) && !isInactive(one)) : [series];
  const addResult = () => go.to('QcRun', {seriesIds: run.map(({id}) => id)});
  return (
    <LabScreen
      noTyping
      title={t('qc.chart.title')}
      subtitle={joinParts(
        textOf(series, 'device'),
        target && t('qc.target', {target: targetText(target.mean, target.sd, series.values.unit)}),
      )}
      actions={
        <Slot name="chart.actions" about="qc" seriesId={series.id} period={chart.period} allLevels={allLevels} />
      }
      scrollRef={scrollRef}
      footer={!readOnly && !isInactive(series) && <Button label={t('qc.addResult')} onPress={addResult} />}>
      <TileRow onLayout={({nativeEvent: {layout}}) => (chartTop.current = layout.y + layout.height)}>
        <SeriesPicker
          nearby={nearby}
          chosen={nearby.find(({id}) => id === seriesId) ?? series}
          allLevels={allLevels}
          onAllLevels={setAllLevels}
          onChange={(id) => setShown({seriesId: id})}
        />
        <PeriodPicker value={chart.period} onChange={setPeriod} />
      </TileRow>
      <LeveyJennings
        chart={chart}
        resultId={resultId}
        onPickHit={() => scrollRef.current.scrollTo({y: chartTop.current})}
      />
      <Button kind="text" icon="target" label={t('qc.chart.openTarget')} onPress={() => go.open(series)} />
      <AidNote />
    </LabScreen>
  );
}

QcChartScreen.readAhead = ({read}, {seriesId, period, resultId, allLevels}) =>
  read(readChart, [seriesId, period, resultId, allLevels]);

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {PickerSheet} from '../controls/PickerSheet';
import {textOf} from '../records/Describe';
import {isInactive} from '../records/Values';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {useLabState} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {groupBy} from '../utilities/Lists';

/** Leads to the chart of a series, to a result's place on it or, with no record, to the first chart. */
export function ChartLink({record}) {
  const {t} = useTranslation();
  const hasSeries = useLabState((state) => state.counts.qc_series > 0);
  const series = record?.values.series;
  return (
    hasSeries && (
      <LinkCard
        icon="chart-line-variant"
        title={t('qc.chart.title')}
        subtitle={t('qc.chart.hint')}
        to="QcChart"
        params={series ? {seriesId: series, resultId: record.id} : {seriesId: record?.id}}
      />
    )
  );
}

/** Starts a run of every level in use on one instrument. */
export function RunLink() {
  const {t} = useTranslation();
  const go = useGo();
  const [isPicking, setPicking] = useState(false);
  const all = useLabQuery((lab) => lab.qc.series()) ?? [];
  const inUse = all.filter((series) => ![series, series.links.device].some((one) => one && isInactive(one)));
  const runs = [...groupBy(inUse, (series) => series.values.device).values()];
  const start = (index) => go.to('QcRun', {seriesIds: runs[index].map(({id}) => id)});
  const options = runs.map((run, value) => ({
    value,
    label: textOf(run[0], 'device') || t('qc.run.noInstrument'),
    detail: t('qc.run.controls', {count: run.length}),
  }));
  return (
    runs.length > 0 && (
      <>
        <ItemCard
          chevron
          icon="dialpad"
          title={t('qc.run.enter')}
          subtitle={t('qc.run.hint')}
          onPress={() => (runs.length > 1 ? setPicking(true) : start(0))}
        />
        <PickerSheet
          visible={isPicking}
          title={t('qc.run.instrument')}
          options={options}
          onChange={start}
          onClose={() => setPicking(false)}
        />
      </>
    )
  );
}

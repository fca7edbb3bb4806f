import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {PickerSheet} from '../controls/PickerSheet';
import {textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {useLab, useLabState} from '../store/LabContext';

const useHasSeries = () => useLabState((state) => state.counts.qc_series > 0);

/** Leads to the chart of a series, to a result's place on it or, with no record, to the first chart. */
export function ChartLink({record}) {
  const {t} = useTranslation();
  const hasSeries = useHasSeries();
  const series = record?.values.series;
  return (
    hasSeries &&
    !record?.values.group && (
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
  const lab = useLab();
  const hasSeries = useHasSeries();
  const [choices, setChoices] = useState(null);
  const start = (run) => go.to('QcRun', {seriesIds: run.map(({id}) => id)});

  async function choose() {
    const runs = await lab.qc.runs();
    return runs.length > 1 ? setChoices(runs) : start(runs.flat());
  }

  const optionOf = (run, value) => ({
    value,
    label: textOf(run[0], 'device') || t('qc.run.noInstrument'),
    detail: t('qc.run.controls', {count: run.length}),
  });
  return (
    hasSeries && (
      <>
        <ItemCard chevron icon="dialpad" title={t('qc.run.enter')} subtitle={t('qc.run.hint')} onPress={choose} />
        <PickerSheet
          visible={Boolean(choices)}
          title={t('qc.run.instrument')}
          options={choices?.map(optionOf)}
          onChange={(index) => start(choices[index])}
          onClose={() => setChoices(null)}
        />
      </>
    )
  );
}

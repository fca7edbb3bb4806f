import {useState} from 'react';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {PickerSheet} from '../controls/PickerSheet';
import {t} from '../locale/Locale';
import {textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {useLab, useLabState} from '../store/LabContext';

const useHasSeries = () => useLabState((state) => state.counts.qc_series > 0);

/** Leads to the chart of a series, to a result's place on it or, with no record, to the first chart. */
export function ChartLink({record}) {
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

export function NoneInUse() {
  return <EmptyState icon="target" title={t('qc.noneInUse')} message={t('qc.noneInUseHint')} />;
}

/** A card that leads to a route for one instrument, and asks which if there are several. */
function InstrumentLink({to, ...card}) {
  const go = useGo();
  const lab = useLab();
  const hasSeries = useHasSeries();
  const [choices, setChoices] = useState(null);
  const start = (run) => go.to(to, {deviceId: run[0]?.values.device, seriesIds: run.map(({id}) => id)});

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
        <ItemCard chevron {...card} onPress={choose} />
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

export function RunLink() {
  return <InstrumentLink to="QcRun" icon="dialpad" title={t('qc.run.enter')} subtitle={t('qc.run.hint')} />;
}

// With one or two series, the chart and "Start a new lot" do all that these would.
const useHasMany = () => useLabState((state) => state.counts.qc_series > 2);

export function OverviewLink() {
  return (
    useHasMany() && (
      <InstrumentLink
        to="QcOverview"
        icon="view-list-outline"
        title={t('qc.overview.title')}
        subtitle={t('qc.overview.hint')}
      />
    )
  );
}

/** On a series' page it leads to the lots of that series' instrument. */
export function LotsLink({record}) {
  const card = {to: 'QcLots', icon: 'swap-horizontal', title: t('qc.lots.title'), subtitle: t('qc.lots.hint')};
  const isPlaced = record && !record.values.group;
  return (
    useHasMany() &&
    (isPlaced ? <LinkCard {...card} params={{deviceId: record.values.device}} /> : <InstrumentLink {...card} />)
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Bars} from '../../charts/Bars';
import {Card} from '../../controls/Card';
import {EmptyState} from '../../controls/EmptyState';
import {Loading} from '../../controls/Loading';
import {Tabs} from '../../controls/Tabs';
import {TileRow} from '../../controls/TileRow';
import {PeriodPicker, presetsOn} from '../../form/PeriodPicker';
import {typeOf} from '../../records/definitions/Definitions';
import {useGo} from '../../shell/Go';
import {LabScreen} from '../../shell/LabScreen';
import {LinkCard} from '../../shell/LinkCard';
import {useToday} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {sum} from '../../utilities/Lists';
import {barLabelOf, breakdownOf} from './Figures';

const KEYS = {'specimen_nc.rejected': ['reason', 'ward', 'specimenType'], nonconformity: ['source', 'grade']};

const titleKeyOf = (of) => `figures.breakdown.${typeOf(of).category}`;

/** The bars of `breakdownOf`. Each opens its records. */
export function BreakdownBars({bars, by}) {
  const go = useGo();
  const barOf = (bar) => {
    const label = barLabelOf(bar, by);
    return {label, value: bar.value, onPress: () => go.to('Records', {title: label, filter: bar.filter})};
  };
  return <Bars bars={bars.map(barOf)} />;
}

/** Route `Breakdown`: `{of}`. */
export function BreakdownScreen({route}) {
  const {of} = route.params;
  const {t} = useTranslation();
  const [period, setPeriod] = useState(presetsOn(useToday()).months12);
  const [by, setBy] = useState(KEYS[of][0]);
  const bars = useLabQuery((lab) => lab.read((scope) => breakdownOf(scope, {of, period}, by)), [period, by]);

  return (
    <LabScreen
      title={t(titleKeyOf(of))}
      subtitle={bars && t('common.records', {count: sum(bars.map(({value}) => value))})}>
      <Tabs options={KEYS[of].map((value) => ({value, label: t(`figures.by.${value}`)}))} value={by} onChange={setBy} />
      <TileRow>
        <PeriodPicker value={period} onChange={setPeriod} />
      </TileRow>
      {!bars && <Loading />}
      {bars?.length === 0 && (
        <EmptyState icon="chart-bar" title={t('figures.breakdown.empty')} message={t('figures.breakdown.emptyHint')} />
      )}
      {bars?.length > 0 && (
        <Card>
          <BreakdownBars bars={bars} by={by} />
        </Card>
      )}
    </LabScreen>
  );
}

export const breakdownLinkTo = (of) =>
  function BreakdownLink() {
    const {t} = useTranslation();
    return <LinkCard to="Breakdown" params={{of}} icon="chart-bar" title={t(`${titleKeyOf(of)}Link`)} />;
  };

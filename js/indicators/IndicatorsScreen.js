import {useTranslation} from 'react-i18next';
import {AidNote} from '../controls/AidNote';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {Loading} from '../controls/Loading';
import {correctionNoteOf} from '../records/definitions/Corrected';
import {chipOf, nameOf, summaryOf, textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {DEFINITION, MEASUREMENT} from './Targets';
import {TrendCard} from './TrendCard';
import {currentTrends} from './Trends';

function IndicatorBoard({indicator, trend}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const latest = trend.flatMap(({result}) => result ?? []).pop();
  const addResult = {
    icon: 'plus',
    label: t('indicators.addResultFor', {name: nameOf(indicator)}),
    onPress: () => go.add(MEASUREMENT, {indicator: indicator.id}),
  };
  return (
    <Board title={nameOf(indicator)}>
      <ItemCard
        title={latest ? summaryOf(latest) : t('indicators.noRecentResult')}
        subtitle={t(`indicators.targetIs.${indicator.values.direction}`, {target: textOf(indicator, 'target')})}
        note={latest && correctionNoteOf(latest)}
        chip={latest && chipOf(latest)}
        action={readOnly ? undefined : addResult}
        chevron={readOnly}
        onPress={() => go.open(indicator)}
      />
      {latest && <TrendCard indicator={indicator} trend={trend} />}
    </Board>
  );
}

/** Route `Indicators`. */
export function IndicatorsScreen() {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const trends = useLabQuery((lab) => lab.read(currentTrends));
  return (
    <LabScreen title={t('indicators.title')} subtitle={t('indicators.lastYear')}>
      {!trends && <Loading />}
      {trends?.length === 0 && (
        <EmptyState
          icon="chart-line"
          title={t('indicators.empty')}
          message={t('indicators.emptyHint')}
          action={readOnly ? undefined : {label: t('indicators.addIndicator'), onPress: () => go.add(DEFINITION)}}
        />
      )}
      {trends?.map((one) => (
        <IndicatorBoard key={one.indicator.id} {...one} />
      ))}
      {trends?.length > 0 && <AidNote />}
    </LabScreen>
  );
}

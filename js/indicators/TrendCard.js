import {useTranslation} from 'react-i18next';
import {Chart} from '../charts/Chart';
import {Card} from '../controls/Card';
import {EmptyState} from '../controls/EmptyState';
import {Text} from '../controls/Text';
import {useGo} from '../shell/Go';
import {trendSpec} from './ChartSpecs';
import {MEASUREMENT} from './Targets';

export function TrendCard({indicator, trend}) {
  const {t} = useTranslation();
  const go = useGo();
  const results = trend.flatMap(({result}) => result ?? []);
  if (results.length === 0) {
    return <EmptyState compact icon="chart-line" message={t('indicators.noTrend', {count: trend.length})} />;
  }
  const met = results.filter(({values}) => values.met).length;
  return (
    <Card>
      <Chart
        spec={trendSpec(indicator, trend)}
        label={t('indicators.chart', {name: indicator.values.name})}
        onPressPoint={({id}) => go.open({type: MEASUREMENT, id})}
      />
      <Text variant="caption" muted>
        {t('indicators.onTarget', {met, count: results.length})}
      </Text>
    </Card>
  );
}

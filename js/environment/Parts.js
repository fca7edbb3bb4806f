import {Text} from '../controls/Text';
import {RepeatCard} from '../form/RepeatCard';
import {t} from '../locale/Locale';
import {LinkCard} from '../shell/LinkCard';
import {mapProps} from '../shell/Parts';
import {useLabState} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {countedDayOf} from './Slots';
import {rangeText} from './Wording';

const useHasLimits = () => useLabState((state) => state.counts.env_limit > 0);

/** Leads to the chart of a limit, to a reading's month on it or, with no record, to the first chart. */
export function ChartLink({record}) {
  const hasLimits = useHasLimits();
  const limit = record?.values.limit;
  return (
    hasLimits && (
      <LinkCard
        icon="chart-line"
        title={t('environment.chart.title')}
        subtitle={t('environment.chart.hint')}
        to="EnvironmentChart"
        params={limit ? {limitId: limit, month: countedDayOf(record)} : {limitId: record?.id}}
      />
    )
  );
}

export function RoundLink() {
  const hasLimits = useHasLimits();
  const count = useLabQuery((lab) => lab.environment.pending())?.now.length;
  return (
    hasLimits && (
      <LinkCard
        icon="dialpad"
        tone={count > 0 ? 'todo' : undefined}
        title={t('environment.round.title')}
        subtitle={count === undefined ? t('controls.loading') : t('environment.round.pending', {count})}
        to="Round"
      />
    )
  );
}

export function RoundOrderLink() {
  const hasSeveral = useLabState((state) => state.counts.env_limit > 1);
  return hasSeveral && <LinkCard icon="sort-numeric-ascending" title={t('environment.order.title')} to="RoundOrder" />;
}

/** Under a reading's value on its form. */
export function LimitsHint({record: {values, links}}) {
  return (
    values.limitMin !== undefined && (
      <Text variant="caption" muted>
        {t('environment.limits', {range: rangeText(values.limitMin, values.limitMax, links.limit.values.unit)})}
      </Text>
    )
  );
}

export const Recheck = mapProps(RepeatCard, ({record}) => ({
  record,
  limits: record.links.limit,
  title: t('environment.round.recheck'),
  lead: (go) => go.add('environment', {limit: record.values.limit}),
}));

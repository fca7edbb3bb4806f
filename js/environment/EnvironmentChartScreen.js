import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AidNote} from '../controls/AidNote';
import {Button} from '../controls/Button';
import {Dropdown} from '../controls/Dropdown';
import {EmptyState} from '../controls/EmptyState';
import {Loading} from '../controls/Loading';
import {chipOf, nameOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {mySectionFirst} from '../sections/Sections';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useReadOnly, useToday} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {earliest, startOfMonth} from '../utilities/Dates';
import {MonthChart} from './MonthChart';
import {MonthStepper} from './MonthStepper';
import {countedDayOf} from './Slots';
import {rangeText} from './Wording';

const optionOf = (limit) => ({
  value: limit.id,
  label: nameOf(limit),
  detail: isInactive(limit) ? chipOf(limit).label : undefined,
});

const readLimits = async (scope) =>
  mySectionFirst(scope, await scope.records.find({of: 'env_limit', oldestFirst: true}));

async function readChart(lab, limitId, month) {
  const limits = await lab.read(readLimits);
  const shown = limits.find(({id}) => id === limitId) ?? limits.find((limit) => !isInactive(limit)) ?? limits[0];
  if (!shown) {
    return {limits};
  }
  const oldest = await lab.records.latest({
    of: 'environment',
    subject: shown.id,
    oldestFirst: true,
    withoutLinks: true,
  });
  return {
    limits,
    since: earliest(shown.day, oldest && countedDayOf(oldest)),
    chart: await lab.environment.chart(shown.id, month ?? shown.values.endedOn ?? lab.store.getState().today),
  };
}

/** Route `EnvironmentChart`: `{limitId, month}`, both optional. `month` is any day of it. */
export function EnvironmentChartScreen({route: {params}}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const today = useToday();
  const [limitId, setLimitId] = useState(params.limitId);
  const [month, setMonth] = useState(params.month);

  const {limits, since, chart} = useSteadyLabQuery(readChart, [limitId, month]) ?? {};
  if (!chart) {
    const action = !readOnly && {label: t('environment.addLimit'), onPress: () => go.add('env_limit')};
    return (
      <LabScreen noTyping title={t('environment.chart.title')}>
        {limits ? (
          <EmptyState icon="thermometer-lines" title={t('environment.noLimits')} action={action} />
        ) : (
          <Loading />
        )}
      </LabScreen>
    );
  }

  const {limit, period, ranges} = chart;
  const addReading = () => go.add('environment', {limit: limit.id});
  return (
    <LabScreen
      noTyping
      title={t('environment.chart.title')}
      subtitle={t('environment.limits', {range: rangeText(ranges.at(-1).min, ranges.at(-1).max, limit.values.unit)})}
      actions={<Slot name="chart.actions" about="environment" limitId={limit.id} month={period.from} />}
      footer={!readOnly && !isInactive(limit) && <Button label={t('environment.addReading')} onPress={addReading} />}>
      <Dropdown
        label={t('environment.chart.location')}
        options={limits.map((one) => optionOf(one.id === limit.id ? limit : one))}
        value={limit.id}
        onChange={setLimitId}
      />
      <MonthStepper value={period.from} first={startOfMonth(since)} last={startOfMonth(today)} onChange={setMonth} />
      <MonthChart chart={chart} />
      <AidNote />
    </LabScreen>
  );
}

EnvironmentChartScreen.readAhead = ({read}, {limitId, month}) => read(readChart, [limitId, month]);

import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {RecordBoard} from '../form/RecordBoard';
import {formatDay} from '../locale/Formats';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, nameOf, textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
import {EntryButton} from './DeviceButtons';
import {DueCard, NextDue} from './DueCard';

const ADD = {kind: 'text', icon: 'plus'};

function Entries({device, of}) {
  const {t} = useTranslation();
  const words = `equipment.entries.${typeOf(of).kind}`;
  return (
    <RecordBoard
      title={t(`${words}.title`)}
      emptyText={t(`${words}.empty`)}
      filter={{of, linkedTo: device.id}}
      within={nameOf(device)}
    />
  );
}

function useInterval(days) {
  const {t} = useTranslation();
  return days && t('equipment.every', {count: Number(days)});
}

export function CalibrationTab({device}) {
  return (
    <>
      <NextDue device={device} field="nextCalib" caption={useInterval(device.values.calibIntervalDays)} />
      <Entries device={device} of="calibration.calibration" />
      <Entries device={device} of="calibration.verification" />
      <EntryButton {...ADD} device={device} type="calibration.verification" />
    </>
  );
}

function PlanCard({plan}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const {device, nextDue} = plan.values;
  const log = {
    icon: 'playlist-check',
    label: t('equipment.plans.log', {name: nameOf(plan)}),
    onPress: () => go.add('maintenance.performed', {device, plan: plan.id}),
  };
  return (
    <DueCard
      day={nextDue}
      title={nameOf(plan)}
      subtitle={joinParts(textOf(plan, 'frequency'), nextDue && t('equipment.plans.due', {day: formatDay(nextDue)}))}
      chip={isInactive(plan) && chipOf(plan)}
      action={Boolean(nextDue) && !readOnly && log}
      onPress={() => go.open(plan)}
    />
  );
}

export function MaintenanceTab({device}) {
  const {t} = useTranslation();
  const interval = useInterval(device.values.maintIntervalDays);
  const filter = {of: 'maintenance.plan', subject: device.id, oldestFirst: true};
  const plans = useLabQuery((lab) => lab.records.find(filter), [filter]);
  return (
    plans && (
      <>
        <NextDue device={device} field="nextService" caption={interval} />
        <Board title={t('equipment.plans.title')}>
          {[...plans.filter((plan) => !isInactive(plan)), ...plans.filter(isInactive)].map((plan) => (
            <PlanCard key={plan.id} plan={plan} />
          ))}
          {plans.length === 0 && <EmptyState compact icon="format-list-checks" message={t('equipment.plans.empty')} />}
          <EntryButton {...ADD} device={device} type="maintenance.plan" />
        </Board>
        <Entries device={device} of="maintenance.performed" />
      </>
    )
  );
}

export const ChecksTab = ({device}) => <Entries device={device} of="calibration.intermediate_check" />;

export const FaultsTab = ({device}) => (
  <>
    <Entries device={device} of="equipment_event" />
    <EntryButton {...ADD} device={device} type="equipment_event.recall_or_adverse" />
  </>
);

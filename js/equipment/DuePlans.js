import {useTranslation} from 'react-i18next';
import {nameOf} from '../records/definitions/Describe';
import {useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {DueCard} from './DueCard';

/** Work that names no plan clears none, so a maintenance form offers those of its device that are due. */
export function DuePlans({record, form}) {
  const {t} = useTranslation();
  const today = useToday();
  const subject = !record.values.plan && record.values.device;
  const plans = useLabQuery(
    (lab) => (subject ? lab.records.find({of: 'maintenance.plan', subject, oldestFirst: true}) : []),
    [subject],
  );
  return plans
    ?.filter(({values}) => values.nextDue <= today)
    .map((plan) => (
      <DueCard
        key={plan.id}
        day={plan.values.nextDue}
        icon="wrench-outline"
        title={nameOf(plan)}
        subtitle={t('equipment.logAgainstPlan')}
        onPress={() => form.change('plan', plan.id)}
      />
    ));
}

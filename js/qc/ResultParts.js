import {Banner} from '../controls/Banner';
import {Chip} from '../controls/Chip';
import {Choices} from '../controls/Choices';
import {useFeedback} from '../controls/Feedback';
import {Field} from '../controls/Field';
import {ItemCard} from '../controls/ItemCard';
import {Text} from '../controls/Text';
import {RepeatCard} from '../form/RepeatCard';
import {t} from '../locale/Locale';
import {chipOf, textOf} from '../records/definitions/Describe';
import {stateOf} from '../records/definitions/Values';
import {acceptanceLimitsOf} from '../records/history/AcceptanceLimits';
import {useGo} from '../shell/Go';
import {mapProps} from '../shell/Parts';
import {useLab} from '../store/LabContext';
import {targetText} from './Wording';

/** Under a result's value on its form. */
export function TargetHint({record}) {
  const series = acceptanceLimitsOf(record, 'series');
  const {mean = series?.targetMean, sd = series?.targetSd} = record.values;
  return (
    series && (
      <Text variant="caption" muted>
        {t('qc.target', {target: targetText(mean, sd, series.unit)})}
      </Text>
    )
  );
}

export function ReagentLotChoice({label, lots, required, ...choice}) {
  const options = lots.map(({id, values}) => ({value: id, label: t('qc.lot', values)}));
  return (
    <Field label={label} required={required}>
      <Choices label={label} options={options} {...choice} />
    </Field>
  );
}

/** The verdict of a result that has no rule hit to speak for it. */
export const CleanVerdict = ({record}) =>
  record.values.accepted && !record.values.violations && <Chip {...chipOf(record)} />;

export function ExpiredLot({record}) {
  return (
    stateOf(record)?.id === 'expired_lot' && (
      <Banner tone="problem" message={t('qc.lots.ranExpired', {day: textOf(record.links.series, 'lotExpiry')})} />
    )
  );
}

/** What a rejected result still needs: its note, and then word that the problem is corrected. */
export function NextStep({record}) {
  const go = useGo();
  const lab = useLab();
  const {attempt} = useFeedback();
  const {accepted, action, problemCorrected} = record.values;
  const step = action ? 'correct' : 'note';
  const markCorrected = () => attempt(() => lab.records.update(record.id, {problemCorrected: true}));
  return (
    !accepted &&
    !(action && problemCorrected) && (
      <ItemCard
        icon={action ? 'wrench-check-outline' : 'pencil-outline'}
        tone={action ? undefined : 'todo'}
        title={t(`qc.nextStep.${step}`)}
        subtitle={t(`qc.nextStep.${step}Hint`)}
        onPress={action ? markCorrected : () => go.edit(record)}
      />
    )
  );
}

export const RepeatRun = mapProps(
  RepeatCard,
  ({record}) =>
    !record.values.accepted && {
      record,
      limits: record.links.series,
      title: t('qc.nextStep.repeat'),
      lead: (go) => go.to('QcRun', {seriesIds: [record.values.series]}),
    },
);

import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {isInactive} from '../records/definitions/Values';
import {EXCLUSION} from '../records/evidence/Exclusions';
import {LinkCard} from '../shell/LinkCard';
import {useLab, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';

function ExclusionsLink() {
  const {t} = useTranslation();
  const {icon, title} = typeOf(EXCLUSION);
  const count = useLabQuery((lab) => lab.records.count({of: EXCLUSION, inUse: true}));
  const subtitle = count === undefined ? t('controls.loading') : t('inspection.exclusion.marked', {count});
  return (
    <LinkCard
      icon={icon}
      title={translateDefinition(title)}
      subtitle={subtitle}
      to="Records"
      params={{category: EXCLUSION}}
    />
  );
}

function Lift({record}) {
  const {t} = useTranslation();
  const {records} = useLab();
  const today = useToday();
  const {attempt} = useFeedback();
  const lift = () => attempt(() => records.update(record.id, {endedOn: today}));
  return (
    !isInactive(record) && (
      <Button kind="outlined" icon="restore" label={t('inspection.exclusion.lift')} onPress={lift} />
    )
  );
}

export const exclusionsScreens = {
  parts: [
    {slot: 'settings.assessment', Part: ExclusionsLink},
    {slot: 'record', for: EXCLUSION, edits: true, Part: Lift},
  ],
};

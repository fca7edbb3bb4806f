import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../controls/Feedback';
import {ItemCard} from '../../controls/ItemCard';
import {formatDay} from '../../locale/Formats';
import {useGo} from '../../shell/Go';
import {useLab, useToday} from '../../store/LabContext';

export function PauseCard({pause: {id, cycleName, reason, from, resumesOn}}) {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const today = useToday();
  const {attempt, toast} = useFeedback();

  async function resume() {
    await lab.records.update(id, {resumesOn: today});
    toast(t('workbench.cycles.resumed'));
  }

  return (
    <ItemCard
      icon="pause-circle-outline"
      title={cycleName}
      subtitle={reason}
      caption={t(resumesOn ? 'workbench.cycles.between' : 'workbench.cycles.since', {
        from: formatDay(from),
        to: resumesOn && formatDay(resumesOn),
      })}
      action={
        from <= today
          ? {icon: 'play-circle-outline', label: t('workbench.cycles.resume'), onPress: () => attempt(resume)}
          : undefined
      }
      onPress={() => go.to('Record', {id})}
    />
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {ItemCard} from '../../controls/ItemCard';
import {Sheet} from '../../controls/Sheet';
import {Text} from '../../controls/Text';
import {formatDay} from '../../locale/Formats';
import {useGo} from '../../shell/Go';
import {useLab, useToday} from '../../store/LabContext';
import {joinParts} from '../../utilities/Text';
import {cycleTitleOf, pausedChip} from './CycleText';

/** One subject of a cycle, which can be paused on its own. Limits, series and plans are ended on their own forms. */
export function SourceCard({cycle, source}) {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const isOverdue = source.dueDate < useToday();
  const {attempt, toast} = useFeedback();
  const [isOpen, setOpen] = useState(false);
  const title = cycleTitleOf(cycle.type);
  const change = {recordType: cycle.type, source: source.id, cycleName: joinParts(title, source.name)};
  const {canEnd} = source;
  const overdueChip = isOverdue ? {tone: 'problem', label: t('workbench.overdue.title')} : undefined;

  function pause() {
    setOpen(false);
    go.add('cycle.pause', change);
  }

  async function end() {
    setOpen(false);
    await lab.records.add('cycle.end', change);
    toast(t('workbench.cycles.ended'));
  }

  return (
    <>
      <ItemCard
        chevron
        title={source.name || title}
        subtitle={source.dueDate && t('workbench.due', {day: formatDay(source.dueDate)})}
        chip={source.isPaused ? pausedChip() : overdueChip}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={change.cycleName}
        onClose={() => setOpen(false)}
        footer={
          <>
            {canEnd && <Button kind="outlined" danger label={t('workbench.cycles.end')} onPress={() => attempt(end)} />}
            <Button label={t('workbench.cycles.pause')} onPress={pause} />
          </>
        }>
        <Text>{t('workbench.cycles.aboutPause')}</Text>
        {canEnd && <Text>{t('workbench.cycles.aboutEnd')}</Text>}
      </Sheet>
    </>
  );
}

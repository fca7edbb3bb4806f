import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {SectionSwitch, useSections} from '../shell/SectionSwitch';
import {useLab} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';

/** Route `RoundOrder`: the places are tapped in the order in which they are walked. */
export function RoundOrderScreen() {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const {attempt, toast} = useFeedback();
  const sections = useSections();
  const limits = useLabQuery(() => lab.environment.round()) ?? [];
  const [tapped, setTapped] = useState([]);
  const placed = tapped.flatMap((id) => limits.filter((limit) => limit.id === id));
  const rest = limits.filter((limit) => !placed.includes(limit));

  const save = () =>
    attempt(async () => {
      await lab.environment.setRoundOrder([...placed, ...rest].map(({id}) => id));
      toast(t('common.saved'));
      go.back();
    });

  const drawPlace = (limit) => (
    <ItemCard
      key={limit.id}
      lead={String([...placed, ...rest].indexOf(limit) + 1)}
      title={limit.values.location}
      subtitle={joinParts(textOf(limit, 'parameter'), textOf(limit, 'section'))}
      onPress={() => setTapped(placed.includes(limit) ? tapped.filter((id) => id !== limit.id) : [...tapped, limit.id])}
    />
  );

  return (
    <LabScreen
      title={t('environment.order.title')}
      footer={<Button label={t('common.save')} disabled={placed.length === 0} onPress={save} />}>
      <SectionSwitch sections={sections} />
      <Board title={t('environment.order.first')}>
        {placed.map(drawPlace)}
        {placed.length === 0 && <EmptyState compact icon="gesture-tap" message={t('environment.order.how')} />}
      </Board>
      {rest.length > 0 && <Board title={t('environment.order.then')}>{rest.map(drawPlace)}</Board>}
    </LabScreen>
  );
}

import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {useTapOrder} from '../controls/TapOrder';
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
  const {ids, isChanged, boards} = useTapOrder(
    limits.map((limit) => ({
      id: limit.id,
      title: limit.values.location,
      subtitle: joinParts(textOf(limit, 'parameter'), textOf(limit, 'section')),
    })),
    t('environment.order', {returnObjects: true}),
  );

  const save = () =>
    attempt(async () => {
      await lab.environment.setRoundOrder(ids);
      toast(t('common.saved'));
      go.back();
    });

  return (
    <LabScreen
      title={t('environment.order.title')}
      footer={<Button label={t('common.save')} disabled={!isChanged} onPress={save} />}>
      <SectionSwitch sections={sections} />
      {boards}
    </LabScreen>
  );
}

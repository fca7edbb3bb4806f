import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {useBusyPress} from '../../controls/BusyPress';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {errorText} from '../../locale/Locale';
import {LabScreen} from '../../shell/LabScreen';
import {Slot} from '../../shell/Parts';
import {useLab} from '../../store/LabContext';
import {ColumnBoard} from './ColumnBoard';
import {SourceBoard} from './SourceBoard';

/** Lets the user check how a file is read. `onDone` gets a mapping that nothing keeps from being read. */
export function MappingStep({fileName, sheets, mapping, onChange, onBack, onDone}) {
  const {t} = useTranslation();
  const {imports} = useLab();
  const {attempt} = useFeedback();
  const [tried, setTried] = useState({});

  const [isChecking, finish] = useBusyPress(() =>
    attempt(async () => {
      const obstacle = await imports.obstacleIn(mapping);
      setTried({mapping, obstacle});
      return obstacle || onDone(mapping);
    }),
  );
  usePreventRemove(Boolean(onBack), () => isChecking || onBack());

  return (
    <LabScreen
      title={t('import.mapping.title')}
      subtitle={fileName}
      top={tried.mapping === mapping && tried.obstacle && <Banner tone="problem" message={errorText(tried.obstacle)} />}
      footer={<Button label={t('import.mapping.next')} busy={isChecking} onPress={finish} />}>
      <Slot name="import.mapping" about={mapping.format.id} mapping={mapping} onChange={onChange} />
      <ColumnBoard key={`${mapping.sheet.name} ${mapping.headingRow}`} mapping={mapping} onChange={onChange} />
      <SourceBoard sheets={sheets} mapping={mapping} onChange={onChange} />
    </LabScreen>
  );
}

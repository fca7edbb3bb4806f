import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {useBusyPress} from '../../controls/BusyPress';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {errorText} from '../../locale/Locale';
import {LabScreen} from '../../shell/LabScreen';
import {useLab} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {obstacleIn} from '../reader/Mapping';
import {ColumnBoard} from './ColumnBoard';
import {PlaceBoard, placeObstacle} from './PlaceBoard';
import {SourceBoard} from './SourceBoard';
import {runStep} from './StepWork';

export function MappingStep({fileName, sheets, mapping, onChange, onBack, onPreviewed}) {
  const {t} = useTranslation();
  const {imports} = useLab();
  const {attempt} = useFeedback();
  const places = useLabQuery(imports.places) ?? [];
  const [tried, setTried] = useState();
  const needsPlace = mapping.type === 'environment' && !mapping.columns.location;
  const obstacle = (needsPlace && placeObstacle(places, mapping)) || obstacleIn(mapping);

  const [isChecking, preview] = useBusyPress(async () => {
    setTried(mapping);
    if (!obstacle) {
      await attempt(async () => onPreviewed(await runStep(() => imports.preview(mapping))));
    }
  });
  usePreventRemove(true, () => isChecking || onBack());

  return (
    <LabScreen
      title={t('import.mapping.title')}
      subtitle={fileName}
      top={tried === mapping && obstacle && <Banner tone="problem" message={errorText(obstacle)} />}
      footer={<Button label={t('import.mapping.next')} busy={isChecking} onPress={preview} />}>
      {needsPlace && <PlaceBoard places={places} mapping={mapping} onChange={onChange} />}
      <SourceBoard sheets={sheets} mapping={mapping} onChange={onChange} />
      <ColumnBoard key={`${mapping.sheet.name} ${mapping.headingRow}`} mapping={mapping} onChange={onChange} />
    </LabScreen>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {Card} from '../../controls/Card';
import {ChoiceTile} from '../../controls/ChoiceTile';
import {useFeedback} from '../../controls/Feedback';
import {Text} from '../../controls/Text';
import {errorText} from '../../locale/Locale';
import {categoryOf} from '../../records/definitions/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {useLab} from '../../store/LabContext';
import {space} from '../../theme/Theme';
import {IMPORT_TYPES} from '../reader/Fields';
import {MAX_MEGABYTES, MAX_ROWS} from '../reader/Limits';
import {HistoryBoard} from './HistoryBoard';
import {runStep} from './StepWork';

export function StartStep({type, onChangeType, onOpened}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const [refusal, setRefusal] = useState();

  async function chooseFile() {
    setRefusal(undefined);
    const file = await attempt(() => lab.device.files.pick({}));
    if (file) {
      await runStep(() => lab.imports.open(type, file)).then(
        (opened) => onOpened({...opened, fileName: file.name}),
        (error) => setRefusal({title: t('import.start.refused', {file: file.name}), message: errorText(error)}),
      );
    }
  }

  return (
    <LabScreen
      title={t('import.title')}
      top={refusal && <Banner tone="problem" {...refusal} />}
      footer={<Button icon="file-table-outline" label={t('import.start.choose')} onPress={chooseFile} />}>
      <Board
        title={t('import.start.question')}
        action={{
          icon: 'export-variant',
          label: t('import.start.template'),
          onPress: () => attempt(() => lab.imports.shareTemplate(type)),
        }}>
        <View role="radiogroup" aria-label={t('import.start.question')} style={styles.types}>
          {IMPORT_TYPES.map((option) => (
            <ChoiceTile
              key={option}
              role="radio"
              aria-checked={option === type}
              chosen={option === type}
              icon={categoryOf(option).icon}
              text={t(`import.types.${option}.title`)}
              onPress={() => onChangeType(option)}
            />
          ))}
        </View>
        <Card>
          <Text>{t(`import.types.${type}.hint`)}</Text>
          <Text variant="caption" muted>
            {t('import.start.limits', {rows: MAX_ROWS, megabytes: MAX_MEGABYTES})}
          </Text>
        </Card>
      </Board>
      <HistoryBoard />
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  types: {gap: space.sm},
});

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {Card} from '../../controls/Card';
import {Choices} from '../../controls/Choices';
import {useFeedback} from '../../controls/Feedback';
import {Text} from '../../controls/Text';
import {errorText} from '../../locale/Locale';
import {categoryOf} from '../../records/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {useLab} from '../../store/LabContext';
import {IMPORT_TYPES} from '../reader/Fields';
import {MAX_MEGABYTES, MAX_ROWS} from '../reader/Limits';
import {HistoryBoard} from './HistoryBoard';
import {afterPaint} from './Paint';

export function StartStep({type, onChangeType, onOpened}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const [refusal, setRefusal] = useState();

  async function chooseFile() {
    setRefusal(undefined);
    const file = await attempt(() => lab.device.files.pick({}));
    if (file) {
      await afterPaint();
      await lab.imports.open(type, file).then(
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
        <Choices
          label={t('import.start.question')}
          options={IMPORT_TYPES.map((value) => ({
            value,
            icon: categoryOf(value).icon,
            label: t(`import.types.${value}.title`),
          }))}
          value={type}
          onChange={onChangeType}
        />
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

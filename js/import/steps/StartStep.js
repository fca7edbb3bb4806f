import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../controls/Banner';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {Card} from '../../controls/Card';
import {ChoiceTile} from '../../controls/ChoiceTile';
import {useFeedback} from '../../controls/Feedback';
import {PickerSheet} from '../../controls/PickerSheet';
import {Text} from '../../controls/Text';
import {errorText, translateDefinition} from '../../locale/Locale';
import {categoryOf, typeOf} from '../../records/definitions/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {Slot} from '../../shell/Parts';
import {useLab} from '../../store/LabContext';
import {space} from '../../theme/Theme';
import {importableTypes, importTitleOf} from '../Importers';
import {labelOf} from '../reader/Formats';
import {MAX_MEGABYTES, MAX_ROWS} from '../reader/Limits';
import {templateFields} from '../SharedSheets';
import {HistoryBoard} from './HistoryBoard';
import {runStep} from './StepWork';

const COMMONEST = ['equipment', 'environment', 'maintenance.performed'];

const optionOf = (type) => ({
  value: type.id,
  label: importTitleOf(type),
  detail: type.kind && translateDefinition(categoryOf(type.id).title),
});

/** The columns that a file of this type needs, and those that it may have. */
function ColumnsHint({format}) {
  const {t} = useTranslation();
  const labelsOf = (isNeeded) =>
    templateFields(format)
      .filter(({required}) => Boolean(required) === isNeeded)
      .map(labelOf)
      .join(', ');
  const across = format.wide && labelOf(format.fieldsByKey[format.wide.across]).toLowerCase();
  return (
    <Card>
      <Text>
        {t(`import.types.${format.id}.hint`, {defaultValue: t('import.start.needs', {fields: labelsOf(true)})})}
      </Text>
      {Boolean(across) && <Text>{t('import.start.wide', {across})}</Text>}
      <Text variant="caption" muted>
        {t('import.start.takes', {fields: labelsOf(false)})}
      </Text>
      <Text variant="caption" muted>
        {t('import.start.limits', {rows: MAX_ROWS, megabytes: MAX_MEGABYTES})}
      </Text>
    </Card>
  );
}

export function StartStep({type, step, next, isForCategory, onChangeType, jobFor, onOpened}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const [isPicking, setPicking] = useState(false);
  const [refusal, setRefusal] = useState();

  const isAtHand = ({id, category}) => (isForCategory ? category === typeOf(type).category : COMMONEST.includes(id));
  const tiles = importableTypes.filter((one) => (!step && isAtHand(one)) || one.id === type);

  async function chooseFile() {
    setRefusal(undefined);
    const file = await attempt(() => lab.device.files.pick({}));
    if (file) {
      await runStep(async () => jobFor(await lab.imports.open(type, file), file.name)).then(onOpened, (error) =>
        setRefusal({title: t('import.start.refused', {file: file.name}), message: errorText(error)}),
      );
    }
  }

  return (
    <LabScreen
      title={t('import.title')}
      subtitle={step && t('import.start.step', step)}
      top={refusal && <Banner tone="problem" {...refusal} />}
      footer={
        <>
          {Boolean(next) && (
            <Button kind="outlined" label={t('import.start.skip')} onPress={() => onChangeType(next)} />
          )}
          <Button icon="file-table-outline" label={t('import.start.choose')} onPress={chooseFile} />
        </>
      }>
      <Board
        title={t('import.start.question')}
        action={{
          icon: 'export-variant',
          label: t('import.start.template'),
          onPress: () => attempt(() => lab.imports.shareTemplate(type)),
        }}>
        <View role="radiogroup" aria-label={t('import.start.question')} style={styles.types}>
          {tiles.map(optionOf).map(({value: option, label}) => (
            <ChoiceTile
              key={option}
              role="radio"
              aria-checked={option === type}
              chosen={option === type}
              icon={categoryOf(option).icon}
              text={label}
              onPress={() => onChangeType(option)}
            />
          ))}
        </View>
        <ChoiceTile
          role="button"
          trailingIcon="chevron-down"
          text={t('import.start.other')}
          onPress={() => setPicking(true)}
        />
        <PickerSheet
          visible={isPicking}
          title={t('import.start.question')}
          options={importableTypes.map(optionOf)}
          value={type}
          onChange={onChangeType}
          onClose={() => setPicking(false)}
        />
        <ColumnsHint format={lab.imports.importerOf(type)} />
      </Board>
      <Slot name="import.start" about={type} />
      <HistoryBoard />
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  types: {gap: space.sm},
});

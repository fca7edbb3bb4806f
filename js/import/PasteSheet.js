import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../controls/Button';
import {Field} from '../controls/Field';
import {OptionRow} from '../controls/OptionRow';
import {Sheet} from '../controls/Sheet';
import {TextField} from '../controls/TextField';
import {useSharedCells} from '../form/table/SharedCells';
import {errorText} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {mostRowsOf} from '../records/definitions/Tables';
import {hasHeadings, pastedSheets, readingsOf} from './Pasted';
import {tableFormatOf} from './Tables';

function readPasted(text, table) {
  try {
    const [sheet] = pastedSheets(text, table.format);
    if (hasHeadings(sheet, table.format)) {
      return {isHeaded: true};
    }
    const readings = readingsOf(sheet, table);
    return readings.length > 0 ? {readings} : {problem: {key: 'table.paste.noReading'}};
  } catch (problem) {
    return {problem};
  }
}

/** Takes cells copied from a spreadsheet. Those with headings go to `onHeaded(text, shared)`, to be read as a file is. */
export function PasteSheet({field, rows, record, onRows, onHeaded, onClose}) {
  const {t} = useTranslation();
  const {shared, inputs} = useSharedCells(field, rows, record);
  const [text, setText] = useState('');
  const [choice, setChoice] = useState();
  const format = tableFormatOf(typeOf(record.type), field);
  const {isHeaded, readings = [], problem} = text.trim() ? readPasted(text, {field, format, shared}) : {};
  const chosen = readings.length === 1 ? readings[0] : readings.find(({id}) => id === choice);
  const most = mostRowsOf(field);
  const refusal =
    rows.length + chosen?.rows.length > most ? {key: 'table.problems.tooManyRows', params: {most}} : problem;

  function take() {
    onClose();
    return isHeaded ? onHeaded(text, shared) : onRows(chosen.rows);
  }

  return (
    <Sheet
      visible
      title={t('table.paste.title')}
      onClose={onClose}
      footer={
        <Button
          label={chosen ? t('import.table.take', {count: chosen.rows.length}) : t('table.paste.read')}
          disabled={Boolean(refusal) || !(isHeaded || chosen)}
          onPress={take}
        />
      }>
      {inputs}
      <TextField
        multiline
        autoCorrect={false}
        label={t('table.paste.cells')}
        help={t('table.paste.help')}
        error={refusal && errorText(refusal)}
        value={text}
        onChangeText={setText}
      />
      {readings.length > 0 && (
        <Field label={t('table.paste.how')}>
          <View role="radiogroup" aria-label={t('table.paste.how')}>
            {readings.map(({id, label}) => (
              <OptionRow
                key={id}
                role="radio"
                label={label}
                checked={id === chosen?.id}
                onPress={() => setChoice(id)}
              />
            ))}
          </View>
        </Field>
      )}
    </Sheet>
  );
}

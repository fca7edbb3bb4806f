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
import {hasHeadings, mayBeHeadings, pastedSheets, readingsOf} from './Pasted';
import {sampleText} from './reader/Grid';
import {tableFormatOf} from './Tables';

function readPasted(text, table, said) {
  try {
    const [sheet] = pastedSheets(text, table.format);
    if (hasHeadings(sheet, table.format)) {
      return {isHeaded: true};
    }
    const [first, ...rest] = sheet.rows;
    const firstLine = rest.length > 0 && sampleText(first.cells);
    const firstIs = said[firstLine] ?? (mayBeHeadings(sheet) ? undefined : 'results');
    const readings = readingsOf(firstIs === 'headings' ? {rows: rest} : sheet, table);
    return readings.length > 0
      ? {readings, firstLine, firstIs}
      : {firstLine, firstIs, problem: {key: 'table.paste.noReading'}};
  } catch (problem) {
    return {problem};
  }
}

const Radios = ({label, options, value, onChange}) => (
  <Field label={label}>
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.id}
          role="radio"
          label={option.label}
          checked={option.id === value}
          onPress={() => onChange(option.id)}
        />
      ))}
    </View>
  </Field>
);

/** Takes cells copied from a spreadsheet. Those with headings go to `onHeaded(text, shared)`, to be read as a file is. */
export function PasteSheet({field, rows, record, onRows, onHeaded, onClose}) {
  const {t} = useTranslation();
  const {shared, inputs} = useSharedCells(field, rows, record);
  const [text, setText] = useState('');
  const [choice, setChoice] = useState();
  const [said, setSaid] = useState({});
  const format = tableFormatOf(typeOf(record.type), field);
  const {
    isHeaded,
    readings = [],
    firstLine,
    firstIs,
    problem,
  } = text.trim() ? readPasted(text, {field, format, shared}, said) : {};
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
          label={chosen && firstIs ? t('import.table.take', {count: chosen.rows.length}) : t('table.paste.read')}
          disabled={Boolean(refusal) || !(isHeaded || (chosen && firstIs))}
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
      {Boolean(firstLine) && (
        <Radios
          label={t('table.paste.firstLine', {cells: firstLine})}
          options={['results', 'headings'].map((id) => ({id, label: t(`table.paste.firstIs.${id}`)}))}
          value={firstIs}
          onChange={(id) => setSaid({[firstLine]: id})}
        />
      )}
      {readings.length > 0 && (
        <Radios label={t('table.paste.how')} options={readings} value={chosen?.id} onChange={setChoice} />
      )}
    </Sheet>
  );
}

import {t, translateDefinition} from '../../locale/Locale';
import {typeOf} from './Definitions';

// How every view and export marks the values that were corrected after they were saved.

export const isCorrected = (record, key) => Boolean(record.corrected?.includes(key));

/** "5 °C (corrected)" if the value under any of these keys was, and otherwise the text as it is. */
export const markIfCorrected = (text, record, keys) =>
  [keys].flat().some((key) => isCorrected(record, key))
    ? t('corrections.marked', {value: text || t('corrections.blank')})
    : text;

/** "Reading, Read at", or nothing. */
export function correctedLabelsOf({type, corrected, withheld}) {
  if (!corrected || withheld) {
    return '';
  }
  const {fieldsByKey} = typeOf(type);
  const labelOf = (key) =>
    key === 'attachments' ? t('form.attachments') : translateDefinition(fieldsByKey[key].label);
  return corrected
    .filter((key) => key === 'attachments' || fieldsByKey[key])
    .map(labelOf)
    .join(', ');
}

/** "Corrected: Reading", or nothing. */
export function correctionNoteOf(record) {
  const labels = correctedLabelsOf(record);
  return labels && t('corrections.note', {labels});
}

/** Whether a correction bears on the record's point on a chart, as one of its remarks or files does not. */
export const hasCorrectedPoint = ({type, corrected}) =>
  Boolean(corrected?.map((key) => typeOf(type).fieldsByKey[key]).some((field) => field && !field.multiline));

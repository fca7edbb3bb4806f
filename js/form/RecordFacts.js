import {Chip} from '../controls/Chip';
import {Facts} from '../controls/Facts';
import {formatDay} from '../locale/Formats';
import {t, translateDefinition} from '../locale/Locale';
import {isCorrected, markIfCorrected} from '../records/definitions/Corrected';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, isEnteredLate, textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {factFieldsOf} from './FactRows';

/** A field as a row for Facts. A value that is the record's state is drawn as its chip. */
export function factOf(record, field) {
  const chip = chipOf(record);
  const text = textOf(record, field.key);
  const isState = field.type === 'select' && text === chip?.label;
  return {
    label: markIfCorrected(translateDefinition(field.label), record, field.key),
    value: isState ? <Chip {...chip} /> : text,
    isState,
  };
}

/** A record's filled fields, except the keys in `omit` unless they were corrected. Links open their records. */
export function RecordFacts({record, omit = []}) {
  const go = useGo();
  const chip = chipOf(record);
  const {register} = typeOf(record.type);
  const facts = factFieldsOf(record).map((field) => {
    const target = field.type === 'link' && !field.multiple && record.links[field.key];
    return {
      ...factOf(record, field),
      key: field.key,
      ...(target && !target.deletedAt && go.link((way) => way.open(target))),
    };
  });
  const hasOwnStateRow = chip && !facts.some((fact) => fact.isState);
  const late = <Chip tone="neutral" icon="clock-edit-outline" label={formatDay(record.createdDay)} />;
  return (
    <Facts
      rows={[
        hasOwnStateRow && {key: 'state', label: t('form.state'), value: <Chip {...chip} />},
        ...facts,
        !register && isEnteredLate(record) && {label: t('form.enteredLater'), value: late},
      ].filter((row) => row && (!omit.includes(row.key) || isCorrected(record, row.key)))}
    />
  );
}

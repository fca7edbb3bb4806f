import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {ItemCard} from '../../controls/ItemCard';
import {typeOf} from '../../records/definitions/Definitions';
import {describeValue} from '../../records/definitions/Describe';
import {distinct, groupBy} from '../../utilities/Lists';
import {listOf} from '../../utilities/Text';
import {canImport, importTitleOf} from '../Importers';
import {labelOf} from '../reader/Formats';
import {columnsOf, givenValues, hasDateOrder, withGiven} from '../reader/Mapping';

/** What was taken over from the last file with these headings. */
export function EarlierAnswers({preview: {mapping, entries}, onBack}) {
  const {t} = useTranslation();
  const {fieldsByKey, answersIn} = mapping.format;
  const record = entries[0]?.record ?? {values: {}, links: {}};
  const readingsOf = (column) => [
    hasDateOrder(column) && column.spelling && t(`import.dateOrders.${column.spelling}`),
    column.unit && t(`import.units.${column.unit}`),
    column.spread && t(`import.spreads.${column.spread}`),
    column.comma && t(`import.commas.${column.comma}`),
  ];
  const answers = [
    ...(answersIn?.(mapping) ?? []),
    ...Object.entries(givenValues(mapping))
      .filter(([key]) => fieldsByKey[key])
      .map(([key, value]) => [labelOf(fieldsByKey[key]), describeValue(value, fieldsByKey[key], record)]),
    ...columnsOf(mapping).map((column) => [labelOf(fieldsByKey[column.key]), listOf(readingsOf(column))]),
  ];
  return (
    <ItemCard
      icon="history"
      title={t('import.preview.remembered')}
      subtitle={distinct(
        answers.filter(([, cause]) => cause).map(([column, cause]) => t('import.reason', {column, cause})),
      ).join('\n')}
      action={{icon: 'pencil-outline', label: t('import.preview.change'), onPress: () => onBack(mapping)}}
    />
  );
}

/** What an import would do besides adding its rows, and what it needs before it can add the rest. */
export function PreviewNotes({preview: {mapping, created, skipped, parts}, onBack}) {
  const {t} = useTranslation();
  const lacking = parts.flatMap((part) => part.lacking.map((key) => part.mapping.format.fieldsByKey[key]));
  const notes = [
    ...[...groupBy(created, ({directory}) => directory.noun)].map(([noun, made]) =>
      t('import.preview.created', {noun, count: made.length, names: listOf(made.map(({name}) => name))}),
    ),
    ...Object.entries(skipped).map(([key, count]) => t(key, {count})),
    ...(mapping.table.otherKinds ?? [])
      .filter(({id}) => !canImport(id))
      .map(({id, count}) => t('import.skipped.notImported', {count, kind: importTitleOf(typeOf(id))})),
  ];
  return (
    <>
      {[...groupBy(lacking, ({key}) => key)].map(([key, [field]]) => (
        <Banner
          key={key}
          tone="warning"
          message={t('import.preview.lacking', {field: labelOf(field)})}
          action={{label: t('import.preview.giveOnce'), onPress: () => onBack(withGiven(mapping, {[key]: null}))}}
        />
      ))}
      {notes.length > 0 && <Banner tone="neutral" message={notes.join('\n')} />}
    </>
  );
}

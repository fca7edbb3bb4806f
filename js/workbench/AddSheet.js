import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {SearchBox} from '../controls/SearchBox';
import {Sheet} from '../controls/Sheet';
import {translateDefinition} from '../locale/Locale';
import {categoryOf, typesOf} from '../records/definitions/Definitions';
import {useGo} from '../shell/Go';
import {joinParts, matchesQuery} from '../utilities/Text';

// What the bench logs without having been asked.
const USUAL = [
  'critical_value',
  'specimen_nc.rejected',
  'tat.specimen',
  'environment',
  'equipment_event.fault',
  'reagent.lot',
  'nonconformity',
];
const SHIFT_NOTES = ['work_log', 'handover'];

const wordsOf = ({id, noun}) => ({
  title: translateDefinition(noun),
  subtitle: translateDefinition(categoryOf(id).title),
});
const withoutEcho = ({title, subtitle}) => ({
  title,
  subtitle: !subtitle.startsWith(title) && !title.startsWith(subtitle) && subtitle,
});

/** Every kind of record, two taps from the Workbench. */
export function AddSheet({onClose}) {
  const {t} = useTranslation();
  const go = useGo();
  const [query, setQuery] = useState('');
  const types = typesOf([query ? 'any' : USUAL, SHIFT_NOTES]).filter((type) =>
    matchesQuery(joinParts(...Object.values(wordsOf(type))), query),
  );

  function add(type) {
    onClose();
    go.add(type.id);
  }

  return (
    <Sheet
      visible
      tall
      title={t('workbench.add')}
      onClose={onClose}
      top={<SearchBox value={query} onChangeText={setQuery} placeholder={t('workbench.findKind')} />}>
      {types.map((type) => (
        <ItemCard key={type.id} icon={type.icon} {...withoutEcho(wordsOf(type))} onPress={() => add(type)} />
      ))}
      {types.length === 0 && <EmptyState compact icon="magnify" message={t('controls.noMatch', {query})} />}
    </Sheet>
  );
}

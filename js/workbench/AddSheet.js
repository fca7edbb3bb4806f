import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {SearchBox} from '../controls/SearchBox';
import {Sheet} from '../controls/Sheet';
import {translateDefinition} from '../locale/Locale';
import {categoryOf, typesOf} from '../records/definitions/Definitions';
import {findTypes} from '../records/search/TypeSearch';
import {useGo} from '../shell/Go';
import {ScreensContext} from '../shell/Parts';
import {distinct} from '../utilities/Lists';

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
  const {quickAdd} = useContext(ScreensContext);
  const types = query.trim()
    ? findTypes(
        query,
        typesOf(['any', quickAdd]).filter(({noForm}) => !noForm),
      )
    : distinct(typesOf(quickAdd));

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

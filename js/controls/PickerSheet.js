import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../locale/Locale';
import {colors} from '../theme/Colors';
import {sizes, space} from '../theme/Theme';
import {joinParts, matchesQuery} from '../utilities/Text';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {useInViewFirst} from './InViewFirst';
import {OptionRow} from './OptionRow';
import {SearchBox} from './SearchBox';
import {chosenValues, toggled} from './Selection';
import {Sheet} from './Sheet';
import {Text} from './Text';

const MOST_WITHOUT_SEARCH = 7;
const AT_A_TIME = 200;

const matching = (options, query) => options.filter(({label, detail}) => matchesQuery(joinParts(label, detail), query));

/**
 * A single choice closes the sheet. So does the create button, which passes what was typed to `onCreate`.
 * `onTouch(value)` hears of a finger coming down on an option.
 */
export function PickerSheet({visible, ...props}) {
  return visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker({
  title,
  options,
  value,
  multiple,
  onChange,
  onTouch,
  onClose,
  onSearch,
  onMore,
  onCreate,
  createLabel,
  emptyText,
  note,
}) {
  const [query, setQuery] = useState('');
  const [most, setMost] = useState(AT_A_TIME);
  const chosen = chosenValues(value, multiple);
  const searchable = Boolean(onSearch) || options.length > MOST_WITHOUT_SEARCH;
  const found = query && !onSearch ? matching(options, query) : options;
  const shown = onSearch ? found : found.slice(0, most);
  const drawn = useInViewFirst(shown, {height: sizes.target});
  const showMore = shown.length < found.length ? () => setMost(most + AT_A_TIME) : onMore;

  function search(text) {
    setQuery(text);
    onSearch?.(text);
  }

  function close() {
    search('');
    onClose();
  }

  function choose(next) {
    onChange(multiple ? toggled(chosen, next) : next);
    if (!multiple) {
      close();
    }
  }

  function create() {
    close();
    onCreate(query.trim());
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      tall={searchable}
      top={searchable && <SearchBox value={query} onChangeText={search} />}
      footer={
        (onCreate || multiple) && (
          <>
            {onCreate && (
              <Button kind="outlined" icon="plus" label={createLabel ?? t('controls.addNew')} onPress={create} />
            )}
            {multiple && <Button label={t('common.done')} onPress={close} />}
          </>
        )
      }>
      {Boolean(note) && (
        <Text variant="caption" muted>
          {note}
        </Text>
      )}
      {found.length === 0 ? (
        <EmptyState
          compact
          icon={query ? 'magnify' : 'format-list-bulleted'}
          message={query ? t('controls.noMatch', {query}) : (emptyText ?? t('controls.noOptions'))}
        />
      ) : (
        <View role={multiple ? 'group' : 'radiogroup'}>
          {drawn.map((option) => (
            <OptionRow
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              label={option.label}
              detail={option.detail}
              chip={option.chip}
              checked={chosen.includes(option.value)}
              onPress={() => choose(option.value)}
              onPressIn={() => onTouch?.(option.value)}
              style={[styles.option, !multiple && option.value === value && styles.chosen]}
            />
          ))}
        </View>
      )}
      {showMore && <Button kind="text" label={t('controls.showMore')} onPress={showMore} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {paddingHorizontal: space.md, paddingVertical: space.sm},
  chosen: {backgroundColor: colors.selected},
});

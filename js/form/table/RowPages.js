import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../controls/IconButton';
import {Text} from '../../controls/Text';
import {t} from '../../locale/Locale';

const ROWS_AT_ONCE = 20;

function Pager({start, end, total, turnTo}) {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('table.earlier')}
        disabled={start === 0}
        onPress={() => turnTo(start - 1)}
      />
      <Text muted style={styles.place}>
        {t('table.page', {first: start + 1, last: end, total})}
      </Text>
      <IconButton icon="chevron-right" label={t('table.later')} disabled={end === total} onPress={() => turnTo(end)} />
    </View>
  );
}

/** A long table is drawn a page at a time. Gives the `indexes` in view, `turnTo(index)` and the `pager` to draw. */
export function useRowPages(total) {
  const [wanted, turnTo] = useState(0);
  const inView = Math.max(0, Math.min(wanted, total - 1));
  const start = inView - (inView % ROWS_AT_ONCE);
  const end = Math.min(total, start + ROWS_AT_ONCE);
  return {
    indexes: Array.from({length: end - start}, (_, offset) => start + offset),
    turnTo,
    pager: total > ROWS_AT_ONCE && <Pager {...{start, end, total, turnTo}} />,
  };
}

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  place: {flexShrink: 1},
});

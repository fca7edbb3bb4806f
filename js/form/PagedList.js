import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBottomInset} from '../controls/BottomInset';
import {Loading} from '../controls/Loading';
import {listPadding} from '../controls/Screen';
import {space} from '../theme/Theme';

const NEWEST_STAYS_ON_TOP = {disabled: true};

const Cell = ({index, style, ...props}) => <View {...props} style={[style, styles.item]} />;

/** Draws what useLabPages gives, and asks for more near the end. */
export function PagedList({pages, keyOf, drawItem, header, empty, footer}) {
  const list = useRef(null);
  const bottomInset = useBottomInset();
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [pages.listKey]);

  if (!pages.items) {
    return <Loading />;
  }
  return (
    <FlashList
      ref={list}
      data={pages.items}
      keyExtractor={keyOf}
      renderItem={({item}) => drawItem(item)}
      CellRendererComponent={Cell}
      drawDistance={250}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NEWEST_STAYS_ON_TOP}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{...listPadding, paddingBottom: Math.max(listPadding.paddingBottom, bottomInset)}}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: space.sm, paddingBottom: space.xs},
  item: {paddingVertical: space.xs},
});

import {useImperativeHandle, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/Colors';
import {sizes, space} from '../theme/Theme';
import {AddButton} from './AddButton';
import {ButtonRow} from './ButtonRow';
import {Header} from './Header';

const ADD_BUTTON_ROOM = sizes.addButton + 2 * space.lg;

/** The `contentContainerStyle` of a list that scrolls itself: the page's margins, and room for the add button. */
export const listPadding = {paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: ADD_BUTTON_ROOM};

// Those that follow the keyboard are slow to set up.
const FRAMES = {
  typing: {Page: KeyboardAwareScrollView, Footer: KeyboardStickyView},
  plain: {
    Page: ({bottomOffset, ...props}) => <ScrollView {...props} />,
    Footer: ({offset, ...props}) => <View {...props} />,
  },
};

/** One that says `noTyping` has no text field of its own, and so makes no way for the keyboard. */
export function Screen({
  title,
  subtitle,
  onBack,
  onTouchBack,
  right,
  top,
  footer,
  fab,
  scroll = true,
  scrollRef,
  onScroll,
  inTabs,
  noTyping,
  children,
}) {
  const {Page, Footer} = noTyping ? FRAMES.plain : FRAMES.typing;
  const page = useRef(null);
  // A screen that was first drawn as loading gives its ref late, and a browser's ScrollView keeps only the first.
  useImperativeHandle(scrollRef, () => page.current);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(sizes.target + 2 * space.md);
  const bottomInset = inTabs ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const measureFooter = ({nativeEvent: {layout}}) => setFooterHeight(layout.height);

  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
      <View style={styles.column}>
        <Header
          title={title}
          subtitle={subtitle}
          onBack={onBack}
          onTouchBack={onTouchBack}
          right={right}
          large={inTabs}
        />
        {Boolean(top) && <View style={styles.top}>{top}</View>}
      </View>
      <View style={styles.body}>
        {scroll ? (
          <Page
            ref={page}
            onScroll={onScroll}
            tabIndex={0}
            bottomOffset={(footer ? footerHeight : 0) + space.xl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.content,
              {paddingBottom: bodyInset + (fab ? ADD_BUTTON_ROOM : space.lg)},
            ]}>
            {children}
          </Page>
        ) : (
          <View style={[styles.column, styles.body, {paddingBottom: bodyInset}]}>{children}</View>
        )}
        {Boolean(fab) && <AddButton {...fab} bottomInset={bodyInset} />}
      </View>
      {Boolean(footer) && (
        <Footer offset={{opened: bottomInset}} style={[styles.footer, {paddingBottom: bottomInset}]}>
          <View style={styles.column} onLayout={scroll && !noTyping ? measureFooter : undefined}>
            <ButtonRow style={styles.buttons}>{footer}</ButtonRow>
          </View>
        </Footer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
  column: {width: '100%', maxWidth: sizes.content, alignSelf: 'center'},
  top: {gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm},
  body: {flex: 1},
  content: {...listPadding, flexGrow: 1, gap: space.md},
  footer: {backgroundColor: colors.page, borderTopWidth: 1, borderTopColor: colors.divider},
  buttons: {padding: space.md},
});

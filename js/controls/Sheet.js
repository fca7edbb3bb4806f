import {useLayoutEffect, useRef, useState} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../locale/Locale';
import {colors} from '../theme/Colors';
import {radius, sizes, space} from '../theme/Theme';
import {useBottomInset} from './BottomInset';
import {ButtonRow} from './ButtonRow';
import {IconButton} from './IconButton';
import {Rise} from './Rise';
import {Text} from './Text';

// The footer opens under the thumb that asked for it, where the second half of a double tap would confirm.
export const DOUBLE_TAP_MS = 350;

/**
 * Its children are drawn at the nearest `Portal.Host`, so they see only the contexts above that host.
 * `top` stays fixed under the title. A `tall` sheet keeps its full height while its content changes.
 */
export function Sheet({visible, ...props}) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({title, onClose, top, tall, footer, children}) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const bottomInset = useBottomInset();
  const [justOpened, setJustOpened] = useState(true);
  const body = useRef(null);
  const fullHeight = frame.height - insets.top - sizes.target;

  useLayoutEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  // The keyboard shortens the body, whose text field comes last.
  function keepFieldInView() {
    if (!tall && bottomInset > insets.bottom) {
      body.current?.scrollToEnd();
    }
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('controls.dismiss')}
        style={styles.modal}
        contentContainerStyle={{width: Math.min(frame.width, sizes.sheet)}}>
        <Rise
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, {maxHeight: fullHeight, paddingBottom: bottomInset}, tall && {height: fullHeight}]}>
          <View style={styles.head}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {Boolean(top) && <View style={styles.top}>{top}</View>}
          <ScrollView
            ref={body}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={keepFieldInView}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {Boolean(footer) && (
            <ButtonRow style={styles.footer}>
              {footer}
              {justOpened && <View collapsable={false} style={StyleSheet.absoluteFill} />}
            </ButtonRow>
          )}
        </Rise>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0},
  sheet: {borderTopLeftRadius: radius.pill, borderTopRightRadius: radius.pill, backgroundColor: colors.page},
  head: {flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg, paddingBottom: 0},
  title: {flex: 1, paddingVertical: space.sm},
  top: {paddingHorizontal: space.lg, paddingVertical: space.xs},
  content: {gap: space.md, padding: space.lg, paddingTop: space.xs},
  footer: {paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.divider},
});

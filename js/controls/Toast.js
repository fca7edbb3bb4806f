import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, space} from '../theme/Theme';
import {useAnnouncement} from './Announcement';
import {useBottomInset} from './BottomInset';
import {Rise} from './Rise';
import {Text} from './Text';

// The height of a tab bar or a footer, with the add button floating over it.
const CLEARANCE = 72 + sizes.addButton + space.xl;

const readingTime = (text) => 2000 + 40 * text.length;

export function Toast({text, onGone}) {
  const bottomInset = useBottomInset();
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(onGone, readingTime(text));
    return () => clearTimeout(timer);
  }, [text, onGone]);

  return (
    <View style={[styles.holder, {bottom: bottomInset + CLEARANCE}]}>
      <Rise style={styles.toast}>
        <Text role="status" style={styles.text}>
          {text}
        </Text>
      </Rise>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: {position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none'},
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.board,
    backgroundColor: colors.text,
  },
  text: {color: colors.onPrimary, textAlign: 'center'},
});

import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/Colors';
import {radius, sizes} from '../theme/Theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {nameShowing} from './Wording';

export function Avatar({initials, label, onPress}) {
  const face = initials ? (
    <Text variant="label" tone="info" maxFontSizeMultiplier={1.2}>
      {initials}
    </Text>
  ) : (
    <Icon name="account-outline" />
  );
  return onPress ? (
    <Touchable label={nameShowing(label, initials)} onPress={onPress} style={styles.avatar}>
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.avatar}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
});

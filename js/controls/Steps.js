import {StyleSheet, View} from 'react-native';
import {t} from '../locale/Locale';
import {colors} from '../theme/Colors';
import {fonts, space} from '../theme/Theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** `reached` is the index of the latest step reached. */
export function Steps({labels, reached}) {
  const lineInto = (step) => [
    styles.line,
    step > 0 && step < labels.length && (step <= reached ? styles.travelled : styles.ahead),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={t('controls.step', {step: reached + 1, total: labels.length, name: labels[reached]})}
      style={styles.steps}>
      {labels.map((label, step) => (
        <View key={label} style={styles.step}>
          <View style={styles.track}>
            <View style={lineInto(step)} />
            {step <= reached ? <Icon name="check-circle" /> : <Icon name="circle-outline" color={colors.inputBorder} />}
            <View style={lineInto(step + 1)} />
          </View>
          <Text
            muted={step !== reached}
            maxFontSizeMultiplier={1.2}
            style={[styles.label, step === reached && styles.current]}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {flexDirection: 'row'},
  step: {flex: 1, gap: space.xs},
  track: {flexDirection: 'row', alignItems: 'center'},
  line: {flex: 1, height: 2},
  travelled: {backgroundColor: colors.outline},
  ahead: {backgroundColor: colors.divider},
  label: {fontSize: 12, lineHeight: 16, textAlign: 'center'},
  current: {fontFamily: fonts.semiBold},
});

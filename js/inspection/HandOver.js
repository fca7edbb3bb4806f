import {StyleSheet} from 'react-native';
import {useFeedback} from '../controls/Feedback';
import {Icon} from '../controls/Icon';
import {ItemCard} from '../controls/ItemCard';
import {Text} from '../controls/Text';
import {Touchable} from '../controls/Touchable';
import {t} from '../locale/Locale';
import {useLab} from '../store/LabContext';
import {colors} from '../theme/Colors';
import {space} from '../theme/Theme';

const HOLD_MS = 1500;

function useSwitchTo(inspecting, words) {
  const lab = useLab();
  const {attempt, confirm} = useFeedback();
  return async () => {
    if (await confirm(t(words, {returnObjects: true}))) {
      await attempt(() => lab.session.update({inspecting}));
    }
  };
}

export function HandToInspector() {
  return (
    <ItemCard
      icon="account-eye-outline"
      title={t('inspection.handOver.title')}
      subtitle={t('inspection.handOver.hint')}
      chevron
      onPress={useSwitchTo(true, 'inspection.handOver.enter')}
    />
  );
}

/** Takes the tab bar's place while an inspector has the phone. */
export function TakeBack({insets}) {
  const {toast} = useFeedback();
  return (
    <Touchable
      delayLongPress={HOLD_MS}
      onPress={() => toast(t('inspection.handOver.keepHolding'))}
      onLongPress={useSwitchTo(false, 'inspection.handOver.leave')}
      filled
      style={[styles.takeBack, {paddingBottom: insets.bottom + space.lg}]}>
      <Icon name="gesture-tap-hold" size={20} color={colors.onPrimary} />
      <Text variant="caption" style={styles.words}>
        {t('inspection.handOver.hold')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  takeBack: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    backgroundColor: colors.primary,
  },
  words: {flexShrink: 1, color: colors.onPrimary},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFeedback} from '../controls/Feedback';
import {Icon} from '../controls/Icon';
import {ItemCard} from '../controls/ItemCard';
import {Text} from '../controls/Text';
import {Touchable} from '../controls/Touchable';
import {useLab} from '../store/LabContext';
import {colors, radius, sizes, space} from '../theme/Theme';

const HOLD_MS = 1500;

function useSwitchTo(inspecting, words) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt, confirm} = useFeedback();
  return async () => {
    if (await confirm(t(words, {returnObjects: true}))) {
      await attempt(() => lab.session.update({inspecting}));
    }
  };
}

export function HandToInspector() {
  const {t} = useTranslation();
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

export function TakeBack() {
  const {t} = useTranslation();
  const {toast} = useFeedback();
  return (
    <Touchable
      delayLongPress={HOLD_MS}
      onPress={() => toast(t('inspection.handOver.keepHolding'))}
      onLongPress={useSwitchTo(false, 'inspection.handOver.leave')}
      style={styles.takeBack}>
      <Icon name="gesture-tap-hold" size={20} color={colors.muted} />
      <Text variant="caption" muted style={styles.words}>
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
    minHeight: sizes.target,
    borderRadius: radius.pill,
  },
  words: {flexShrink: 1},
});

import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../controls/Feedback';

/** Asks before a screen with unsaved entries is left. Gives a function that leaves without asking. */
export function useLeaveGuard(hasChanges, onDiscard, words = 'shell.leave') {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirm} = useFeedback();
  const isReleased = useRef(false);

  async function agreesToDiscard() {
    const agrees = await confirm({
      title: t(`${words}.title`),
      message: t(`${words}.message`),
      confirmLabel: t(`${words}.discard`),
      cancelLabel: t(`${words}.stay`),
      danger: true,
    });
    if (agrees) {
      await onDiscard?.();
    }
    return agrees;
  }

  usePreventRemove(hasChanges, async ({data}) => {
    if (isReleased.current || (await agreesToDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isReleased.current = true;
    navigation.goBack();
  };
}

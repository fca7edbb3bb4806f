import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../controls/Feedback';

/** Asks before a screen with unsaved entries is left. Gives a function that leaves without asking. */
export function useLeaveGuard(hasChanges, onDiscard) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirm} = useFeedback();
  const isReleased = useRef(false);

  async function agreesToDiscard() {
    const agrees = await confirm({
      title: t('shell.leave.title'),
      message: t('shell.leave.message'),
      confirmLabel: t('shell.leave.discard'),
      cancelLabel: t('shell.leave.stay'),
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

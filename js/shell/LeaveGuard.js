import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useFeedback} from '../controls/Feedback';
import {t} from '../locale/Locale';

/**
 * Asks before a screen with unsaved entries is left, and offers to keep its `draft`, if it has one.
 * Gives a function that leaves without asking.
 */
export function useLeaveGuard(hasChanges, draft, words = 'shell.leave') {
  const navigation = useNavigation();
  const route = useRoute();
  const {attempt, confirm} = useFeedback();
  const isReleased = useRef(false);

  async function agreesToLeave() {
    const answer = await confirm({
      title: t(`${words}.title`),
      message: t(draft ? 'form.draft.leaving' : `${words}.message`),
      confirmLabel: t(`${words}.discard`),
      cancelLabel: t(`${words}.stay`),
      otherLabel: draft && t('form.draft.keep'),
      danger: true,
    });
    if (answer === 'other') {
      return attempt(() => draft.keep().then(() => true));
    }
    if (answer) {
      await draft?.discard();
    }
    return answer;
  }

  // The navigator's own usePreventRemove would draw it again at the first key typed, and at each save.
  const guard = useEffectEvent(async (event) => {
    if (hasChanges && !isReleased.current) {
      event.preventDefault();
      if (await agreesToLeave()) {
        navigation.dispatch(event.data.action);
      }
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', guard), [navigation]);

  return () => {
    isReleased.current = true;
    // During a slow save the user may have left or opened another screen, and going back would close that one.
    const stack = navigation.getState();
    if (stack.routes.some(({key}) => key === route.key)) {
      navigation.dispatch({...StackActions.pop(), target: stack.key});
    }
  };
}

import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** How much of the screen's bottom is covered, by the home bar or by the keyboard. */
export function useBottomInset() {
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return Math.max(useSafeAreaInsets().bottom, keyboardHeight);
}

import {useState} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {sizes, space} from '../theme/Theme';

/** Gives `[width, onLayout]`. A screen that is hidden for a while keeps its last width. */
export function useMeasuredWidth(assumed = 0) {
  const [width, setWidth] = useState(assumed);
  return [width, ({nativeEvent: {layout}}) => setWidth((previous) => layout.width || previous)];
}

/** The same for what fills the page's width less an `inset` at each side, which is then drawn right the first time. */
export function useWidthInPage(inset = 0) {
  return useMeasuredWidth(Math.min(useSafeAreaFrame().width, sizes.content) - 2 * (space.md + inset));
}

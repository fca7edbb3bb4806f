import {useDeferredValue} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {sizes} from '../theme/Theme';

// A header with a search box, and a tab bar or a footer.
const FRAME_HEIGHT = 200;

/** As many items of about this size as fill the screen, and all of them once it has been drawn with `isFilled`. */
export function useInViewFirst(items, {height, width = Infinity, isFilled = items.length > 0}) {
  const frame = useSafeAreaFrame();
  const columns = Math.max(1, Math.floor(Math.min(frame.width, sizes.content) / width));
  const rows = Math.ceil((frame.height - FRAME_HEIGHT) / height);
  return useDeferredValue(isFilled, false) ? items : items.slice(0, rows * columns);
}

import {useDeferredValue} from 'react';
import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme/Theme';

// A header with a search box, and a tab bar or a footer.
const FRAME_HEIGHT = 200;

/** As many items of about this size as fill the screen, and once those have been drawn, all of them. */
export function useInViewFirst(items, {height, width = Infinity}) {
  const window = useWindowDimensions();
  const columns = Math.max(1, Math.floor(Math.min(window.width, sizes.content) / width));
  const rows = Math.ceil((window.height - FRAME_HEIGHT) / height);
  return useDeferredValue(items.length > 0, false) ? items : items.slice(0, rows * columns);
}

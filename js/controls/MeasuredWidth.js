import {useState} from 'react';

/** Gives `[width, onLayout]`. A screen that is hidden for a while keeps its last width. */
export function useMeasuredWidth(assumed = 0) {
  const [width, setWidth] = useState(assumed);
  return [width, ({nativeEvent: {layout}}) => setWidth((previous) => layout.width || previous)];
}

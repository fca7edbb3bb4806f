import {useRef, useState} from 'react';

/** Gives `[busy, press]`. While the promise that `onPress` returned is pending, further presses are ignored. */
export function useBusyPress(onPress) {
  // A ref as well as state, since a double tap can arrive before the next render.
  const pending = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press() {
    if (pending.current) {
      return;
    }
    const result = onPress();
    if (!result?.then) {
      return;
    }
    pending.current = true;
    setBusy(true);
    try {
      await result;
    } finally {
      pending.current = false;
      setBusy(false);
    }
  }

  return [busy, press];
}

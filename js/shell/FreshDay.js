import {useEffect} from 'react';
import {AppState} from 'react-native';
import {addDays, atLocalTime, dayOf} from '../utilities/Dates';

// A long timer stands still while a phone sleeps and ignores a changed clock, so the day is also looked at each minute.
const LONGEST_WAIT_MS = 60000;

/** Refreshes every view on return to the foreground and at local midnight. */
export function useFreshDay(lab) {
  useEffect(() => {
    let timer;
    function watchDay() {
      const now = lab.device.clock.now();
      if (dayOf(now) !== lab.store.getState().today) {
        lab.refresh();
      }
      timer = setTimeout(watchDay, Math.min(LONGEST_WAIT_MS, atLocalTime(addDays(dayOf(now), 1)) - now));
    }
    watchDay();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && lab.refresh());
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [lab]);
}

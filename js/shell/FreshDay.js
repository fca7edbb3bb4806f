import {useEffect} from 'react';
import {AppState} from 'react-native';
import {isRecent, timeLeftOf} from '../records/pins/Idleness';
import {dayOf, MINUTE_MS} from '../utilities/Dates';

// A long timer stands still while a phone sleeps and ignores a changed clock, so the time is also looked at each minute.
const LONGEST_WAIT_MS = MINUTE_MS;
// Days and rounds end on a quarter of an hour in every time zone.
const QUARTER_MS = 15 * MINUTE_MS;

/** Refreshes every view on return to the foreground, when a day or a round may have ended, and to cover details again. */
export function useFreshDay(lab) {
  useEffect(() => {
    const {clock} = lab.device;
    const quarterOf = (time) => Math.floor(time / QUARTER_MS);
    let quarter = quarterOf(clock.now());
    let moments = [];
    let timer;
    function watchDay() {
      const now = clock.now();
      const isCoverDue = moments.some((moment) => !isRecent(clock, moment));
      if (isCoverDue || quarterOf(now) !== quarter || dayOf(now) !== lab.store.getState().today) {
        quarter = quarterOf(now);
        lab.refresh();
      }
      moments = lab.pinGate.uncoveredAt();
      const untilCovered = moments.map((moment) => timeLeftOf(clock, moment));
      timer = setTimeout(watchDay, Math.min(LONGEST_WAIT_MS, QUARTER_MS - (now % QUARTER_MS), ...untilCovered));
    }
    watchDay();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && lab.refresh());
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [lab]);
}

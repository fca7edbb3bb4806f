import {useEffect, useEffectEvent, useState} from 'react';

/** "4:05" */
export function formatWait(milliseconds) {
  const seconds = Math.ceil(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The milliseconds that `readLeft()` gives: read whenever `cause` changes, and then each second until none are left. */
export function useCountdown(readLeft, cause) {
  const [left, setLeft] = useState();
  const read = useEffectEvent(async () => readLeft());

  useEffect(() => {
    let timer;
    let isWanted = true;
    async function tick() {
      const milliseconds = await read().catch(() => undefined);
      if (isWanted) {
        setLeft(milliseconds);
        timer = milliseconds > 0 ? setTimeout(tick, 1000) : undefined;
      }
    }
    tick();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [cause]);

  return left;
}

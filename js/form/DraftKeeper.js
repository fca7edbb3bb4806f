import {useEffect, useEffectEvent, useRef} from 'react';
import {isBlank} from '../records/definitions/Values';
import {diffOf} from '../records/writing/Changes';
import {useLab} from '../store/LabContext';

const PAUSE_MS = 300;

/** The values that differ from those a form started with, or null. */
export function changesBetween(start, values) {
  const changed = Object.entries(diffOf(start, values)).filter(([, pair]) => !pair.every(isBlank));
  return changed.length > 0 ? Object.fromEntries(changed.map(([key, [, value]]) => [key, value])) : null;
}

/**
 * Keeps `draft` whenever typing pauses, and drops it when it is null. Nothing is kept while `isSaving`.
 * A draft that cannot be written is not reported: saving the form will say why.
 */
export function useDraftKeeper(key, draft, isSaving) {
  const {drafts} = useLab();
  const timer = useRef(null);
  const isKept = useRef(false);
  const text = JSON.stringify(draft);

  function store(values) {
    clearTimeout(timer.current);
    isKept.current = Boolean(values);
    return Promise.allSettled([values ? drafts.keep(key, values) : drafts.discard(key)]);
  }

  const onPause = useEffectEvent(() => (draft || isKept.current) && store(draft));

  useEffect(() => {
    timer.current = isSaving ? null : setTimeout(() => onPause(), PAUSE_MS);
    return () => clearTimeout(timer.current);
  }, [text, isSaving]);

  return {keepNow: () => store(draft), discard: () => store(null)};
}

import {useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useForm} from 'react-final-form';
import {isBlank} from '../records/definitions/Values';
import {diffOf} from '../records/writing/Changes';
import {useLab} from '../store/LabContext';

const PAUSE_MS = 300;

/** The values that differ from those a form started with, or null. */
export function changesBetween(start, values) {
  const changed = Object.entries(diffOf(start, values)).filter(([, pair]) => !pair.every(isBlank));
  return changed.length > 0 ? Object.fromEntries(changed.map(([key, [, value]]) => [key, value])) : null;
}

const openKeys = new Set();

/** Whether a draft's form is open, as it is under one that creates a link's target. */
export const isBeingTyped = (key) => openKeys.has(key);

/**
 * Keeps `draft` whenever typing pauses, and drops it when it is null. Nothing is kept while `isSaving`.
 * A draft that cannot be written is reported only by `keep`: saving the form will say why.
 */
export function useDraftKeeper(key, draft, isSaving, title) {
  const {drafts} = useLab();
  const form = useForm();
  const {name, params: {type, id, step, prefill} = {}} = useRoute();
  const timer = useRef(null);
  const keptText = useRef(JSON.stringify(null));
  const text = JSON.stringify(draft);
  const place = {route: name, params: {type, id, step, prefill}, title};

  // What is kept already is not written again, so it stays its author's when someone else takes the phone.
  async function keep() {
    clearTimeout(timer.current);
    if (text !== keptText.current) {
      await (draft ? drafts.keep(key, draft, place) : drafts.discard(key));
      keptText.current = text;
    }
  }

  function discard() {
    clearTimeout(timer.current);
    return Promise.allSettled([drafts.discard(key)]);
  }

  const keepNow = () => Promise.allSettled([keep()]);

  /** Android may kill the app behind a camera or a picker, whose answer is then lost. The draft's mark outlives that. */
  async function whilePicking(values, pick) {
    clearTimeout(timer.current);
    keptText.current = undefined;
    await Promise.allSettled([drafts.keep(key, values, {...place, wasPicking: true})]);
    return pick().finally(keepNow);
  }

  // The pause can end after a save has begun and before the form is drawn again, so the form itself is asked.
  const onPause = useEffectEvent(() => {
    const {submitting, submitSucceeded} = form.getState();
    return submitting || submitSucceeded || keepNow();
  });

  useEffect(() => {
    timer.current = isSaving ? null : setTimeout(() => onPause(), PAUSE_MS);
    return () => clearTimeout(timer.current);
  }, [text, isSaving]);

  useEffect(() => {
    openKeys.add(key);
    return () => {
      openKeys.delete(key);
    };
  }, [key]);

  return {keep, whilePicking, discard};
}

import {useEffect, useRef, useState} from 'react';
import {useFeedback} from '../controls/Feedback';
import {errorText} from '../locale/Locale';

/** Runs one job at a time for a screen, and cancels it when that is left. `run(work)` gives undefined on failure. */
export function useJob() {
  const {toast} = useFeedback();
  const [{progress, error}, setState] = useState({});
  const controller = useRef(null);
  const cancel = () => controller.current?.abort();
  useEffect(() => cancel, []);

  async function run(work) {
    if (controller.current) {
      return undefined;
    }
    controller.current = new AbortController();
    const {signal} = controller.current;
    try {
      setState({});
      const result = await work({signal, onProgress: (next) => setState({progress: next})});
      setState({});
      return result;
    } catch (failure) {
      setState(signal.aborted ? {} : {error: failure});
      if (signal.aborted) {
        toast(errorText(failure));
      }
      return undefined;
    } finally {
      controller.current = null;
    }
  }

  return {progress, error, run, cancel};
}

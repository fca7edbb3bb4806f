import {useContext, useEffect, useRef, useState} from 'react';
import {useFeedback} from '../controls/Feedback';
import {errorText} from '../locale/Locale';
import {DeviceContext} from '../utilities/DeviceContext';
import {logError} from '../utilities/ErrorLog';
import {whileAwake} from '../utilities/Jobs';

/** Runs one job at a time for a screen, and cancels it when that is left. `run(work)` gives undefined on failure. */
export function useJob() {
  const device = useContext(DeviceContext);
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
      const result = await whileAwake(device, () => work({signal, onProgress: (next) => setState({progress: next})}));
      setState({});
      return result;
    } catch (failure) {
      logError(device, 'job', failure);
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

import {useLab, useLabState} from '../store/LabContext';

const ALL_TIME = {};

export const chosenPeriodOf = (state) => state.evidencePeriod ?? ALL_TIME;

/** `[period, setPeriod]`: the period that Inspection shows. It holds from clause to clause, until the app is closed. */
export function useChosenPeriod() {
  const {store} = useLab();
  return [useLabState(chosenPeriodOf), (evidencePeriod) => store.setState({evidencePeriod})];
}

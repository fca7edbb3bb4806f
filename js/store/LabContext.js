import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const LabContext = createContext(null);

/** A route's `storeInView`. */
export const RouteStore = createContext(null);

/** The lab. Below the Inspection tab it is `lab.inspector`. */
export const useLab = () => useContext(LabContext);

/** True below the Inspection tab, where no control that changes anything may be drawn. */
export const useReadOnly = () => Boolean(useLab()?.readOnly);

export function useLabState(selector) {
  const {store} = useLab();
  return useStore(useContext(RouteStore) ?? store, selector);
}

export const useToday = () => useLabState((state) => state.today);

/** True while the phone is handed to an inspector. */
export const useInspecting = () => useLabState((state) => Boolean(state.session.inspecting));

import {useDeferredValue} from 'react';
import {ReadsLast} from '../store/LabQuery';

/** For what a phone shows only after scrolling: it is drawn, and reads the lab, once the rest of the screen has. */
export const Later = ({children}) => useDeferredValue(true, false) && <ReadsLast value>{children}</ReadsLast>;

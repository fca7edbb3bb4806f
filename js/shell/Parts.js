import {createContext, useContext} from 'react';
import {useReadOnly} from '../store/LabContext';

/** Every feature's `{views, editors, opens, parts}`, handed down so that features need not import each other. */
export const ScreensContext = createContext(null);

/**
 * Draws the parts that features offer for a slot, passing on the other props. A part with `for` shows only where
 * `about` names it, and one that `edits` never shows in Inspection.
 */
export function Slot({name, about, ...props}) {
  const {parts} = useContext(ScreensContext);
  const readOnly = useReadOnly();
  const isAbout = (part) => !part.for || [part.for].flat().some((target) => [about].flat().includes(target));
  return parts.map(
    ({Part, ...part}, index) =>
      part.slot === name && isAbout(part) && !(readOnly && part.edits) && <Part key={index} {...props} />,
  );
}

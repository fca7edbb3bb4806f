import {createContext, memo, useContext} from 'react';
import {useReadOnly} from '../store/LabContext';

/** Every feature's `{views, editors, opens, parts}`, handed down so that features need not import each other. */
export const ScreensContext = createContext(null);

/** A part with `for` shows only where `about` names it, and one that `edits` never shows in Inspection. */
export function partsOf({parts}, {name, about, readOnly}) {
  const isAbout = (part) => !part.for || [part.for].flat().some((target) => [about].flat().includes(target));
  return parts.filter((part) => part.slot === name && isAbout(part) && !(readOnly && part.edits));
}

/** Draws the parts that features offer for a slot, passing on the other props. */
export const Slot = memo(function Slot({name, about, ...props}) {
  const screens = useContext(ScreensContext);
  const readOnly = useReadOnly();
  return partsOf(screens, {name, about, readOnly}).map((part) => (
    <part.Part key={screens.parts.indexOf(part)} {...props} />
  ));
});

/** A component that draws `Inner` with the props that `propsOf(props)` gives, if it gives any, and reads ahead for it. */
export function mapProps(Inner, propsOf) {
  function Mapped(props) {
    const inner = propsOf(props);
    return inner ? <Inner {...inner} /> : null;
  }
  Mapped.readAhead = (reader, props) => {
    const inner = propsOf(props);
    return inner && Inner.readAhead(reader, inner);
  };
  return Mapped;
}

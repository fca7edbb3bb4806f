import {memo} from 'react';
import useLatestCallback from 'use-latest-callback';
import {shallow} from 'zustand/shallow';

const areAlike = (before, after) => Object.keys({...before, ...after}).every((key) => shallow(before[key], after[key]));

/** The same control, drawn again only when what it shows has changed. A new `onPress` is no such change. */
export function steady(Control) {
  const Kept = memo(Control, areAlike);
  return function Steady({onPress, ...props}) {
    const press = useLatestCallback(onPress);
    return <Kept {...props} onPress={onPress && press} />;
  };
}

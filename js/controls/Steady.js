import {memo} from 'react';
import useLatestCallback from 'use-latest-callback';
import {shallow} from 'zustand/shallow';

const areAlike = (before, after) => Object.keys({...before, ...after}).every((key) => shallow(before[key], after[key]));

/** The same control, drawn again only when what it shows has changed. A new handler is no such change. */
export function steady(Control) {
  const Kept = memo(Control, areAlike);
  return function Steady({onPress, onPressIn, ...props}) {
    const press = useLatestCallback(onPress);
    const pressIn = useLatestCallback(onPressIn);
    return <Kept {...props} onPress={onPress && press} onPressIn={onPressIn && pressIn} />;
  };
}

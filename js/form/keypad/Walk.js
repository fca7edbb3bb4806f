import {createStore} from 'zustand';

const UNTOUCHED = {value: '', note: null, failure: null};

/** `{value, note, failure}`, and the `answer` to an offer: a value for another field. */
export const typedFor = ({typed}, step) => typed.get(step) ?? UNTOUCHED;

// A step that was skipped comes back.
function startingAt(left, step) {
  const index = left.indexOf(step);
  return index < 0 ? [step, ...left] : [...left.slice(index), ...left.slice(0, index)];
}

/**
 * How far a walk has come: the steps `left`, of which the first is shown, and Maps from a step to what was `typed` and
 * to the record `saved`. It is a store, so that a key draws only what it changes.
 */
export function createWalk(steps) {
  const store = createStore(() => ({left: steps, saved: new Map(), typed: new Map(), isSaving: false, isOver: false}));
  const {getState, setState} = store;
  const isSettled = () => getState().isSaving || getState().isOver;

  const change = (step, changes) =>
    setState((now) => ({typed: new Map(now.typed).set(step, {...typedFor(now, step), failure: null, ...changes})}));

  function moveOn(saved) {
    const [, ...later] = getState().left;
    setState(later.length > 0 ? {left: later, saved, isSaving: false} : {isSaving: false, isOver: true});
    return later.length === 0 && {count: saved.size, skipped: steps.length - saved.size};
  }

  return {
    ...store,
    change,

    // A step picked during a save comes next, so that the keys tapped for it go to no other.
    jumpTo(step) {
      const {left, isSaving, isOver} = getState();
      const [shown, ...later] = left;
      if (!isOver && step !== shown) {
        setState({left: isSaving ? [shown, ...startingAt(later, step)] : startingAt(left, step)});
      }
    },

    // Keys tapped during a save belong to the next value. Dropping them would turn a quick 4.5 into 5.
    retype(valueAfter) {
      const step = getState().left[getState().isSaving ? 1 : 0];
      change(step, {value: valueAfter(typedFor(getState(), step).value)});
    },

    /** These two give `{count, skipped}` after the last step. `write({value, note})` gives the saved record. */
    skip: () => !isSettled() && moveOn(getState().saved),
    async save(write) {
      if (isSettled()) {
        return false;
      }
      const [step] = getState().left;
      setState({isSaving: true});
      const before = getState();
      try {
        return moveOn(new Map(before.saved).set(step, await write(typedFor(before, step))));
      } catch (failure) {
        setState({isSaving: false, typed: before.typed, left: before.left});
        change(step, {failure});
        return false;
      }
    },
  };
}

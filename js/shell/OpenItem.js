import {useGo} from './Go';

/** Gives `follow(entry)`, which leads to where something is cleared or mended. */
export function useEntry() {
  const go = useGo();
  return ({route, params, open, edit, add, prefill}) => {
    if (route) {
      return go.to(route, params);
    }
    if (open) {
      return go.open(open);
    }
    return edit ? go.edit(edit, prefill) : go.add(add, prefill);
  };
}

/** Gives `open(items)`, for a due item or for several that are entered together. */
export function useOpenItems() {
  const follow = useEntry();
  return (items) => follow(items[0].task.entry(items));
}

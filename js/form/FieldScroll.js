import {useRef} from 'react';

/** `scrollTo(key)` brings a field into view. `listProps` go on the View of all fields, and `rowProps(key)` on each one's. */
export function useFieldScroll(scrollRef) {
  const list = useRef(null);
  const rows = useRef({});
  return {
    listProps: {ref: list, collapsable: false},
    rowProps: (key) => ({
      collapsable: false,
      ref(view) {
        rows.current[key] = view;
      },
    }),
    scrollTo(key) {
      rows.current[key]?.measureLayout(list.current, (x, y) => scrollRef.current?.scrollTo({y}));
    },
  };
}

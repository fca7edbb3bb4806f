import {entryOf} from '../schedules/Entry';
import {useGo} from './Go';

/** Gives `open(items)`, which leads to where a due item is cleared. Readings, and QC levels, are entered together. */
export function useOpenItems() {
  const go = useGo();
  return (items) => {
    const [item] = items;
    if (item.sourceType === 'reading') {
      return go.to('Round');
    }
    if (item.sourceType === 'qc') {
      return go.to('QcRun', {seriesIds: items.map(({sourceId}) => sourceId)});
    }
    const {open, edit, add, prefill} = entryOf(item);
    if (open) {
      return go.open(open);
    }
    return edit ? go.edit(edit) : go.add(add, prefill);
  };
}

import {useState} from 'react';
import {t} from '../locale/Locale';
import {Board} from './Board';
import {EmptyState} from './EmptyState';

const AT_FIRST = 10;
const AT_A_TIME = 40;

/** A Board of findings that opens on its first few, however many there are. Having none is good news. */
export function LongBoard({title, items, aside = items.length, drawItem, emptyText, atFirst = AT_FIRST}) {
  const [most, setMost] = useState(atFirst);
  const more = {label: t('controls.showMore'), onPress: () => setMost(most + AT_A_TIME)};
  return (
    <Board title={title} aside={aside} action={items.length > most && more}>
      {items.slice(0, most).map(drawItem)}
      {items.length === 0 && <EmptyState compact icon="check-circle-outline" message={emptyText} />}
    </Board>
  );
}

import {useState} from 'react';
import {Board} from './Board';
import {EmptyState} from './EmptyState';
import {ItemCard} from './ItemCard';
import {toggled} from './Selection';

/**
 * Puts `items`, which are ItemCards' properties with an `id`, in the order in which they are tapped. Gives their `ids`
 * in that order, whether it `isChanged`, and the `boards` to draw.
 */
export function useTapOrder(items, {first, then, how}) {
  const [tapped, setTapped] = useState([]);
  const placed = tapped.flatMap((id) => items.filter((item) => item.id === id));
  const rest = items.filter((item) => !placed.includes(item));
  const ids = [...placed, ...rest].map(({id}) => id);
  const draw = ({id, ...card}) => (
    <ItemCard key={id} {...card} lead={String(ids.indexOf(id) + 1)} onPress={() => setTapped(toggled(tapped, id))} />
  );
  const boards = (
    <>
      <Board title={first}>
        {placed.map(draw)}
        {placed.length === 0 && <EmptyState compact icon="gesture-tap" message={how} />}
      </Board>
      {rest.length > 0 && <Board title={then}>{rest.map(draw)}</Board>}
    </>
  );
  return {ids, isChanged: placed.length > 0, boards};
}

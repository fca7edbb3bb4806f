import {ItemCard} from '../controls/ItemCard';
import {useGo} from './Go';

/** An ItemCard that leads to a route. */
export function LinkCard({to, params, ...item}) {
  const go = useGo();
  return <ItemCard chevron onPress={() => go.to(to, params)} {...item} />;
}

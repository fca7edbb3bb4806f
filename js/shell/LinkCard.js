import {ItemCard} from '../controls/ItemCard';
import {useGo} from './Go';

/** An ItemCard that leads to a route. */
export function LinkCard({to, params, ...item}) {
  const go = useGo();
  return <ItemCard chevron {...go.link((way) => way.to(to, params))} {...item} />;
}

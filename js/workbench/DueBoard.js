import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {useGo} from '../shell/Go';
import {DueCard} from './DueCard';
import {dueLists} from './DueLists';
import {cardsOf} from './Groups';

/** The first cards of a due list. */
export function DueBoard({list, items, most, ...board}) {
  const {t} = useTranslation();
  const go = useGo();
  const groups = cardsOf(items, most);
  const shown = new Set(groups.flat());
  const above = items.filter((item) => item.isAbove && !shown.has(item)).length;
  const seeAll = {label: t(`workbench.${list}.seeAll`, {total: items.length}), onPress: () => go.to('DueList', {list})};
  return (
    <Board
      title={t(`workbench.${list}.title`)}
      aside={items.length > 0 && items.length}
      action={shown.size + above < items.length && seeAll}
      {...board}>
      {groups.map((group) => (
        <DueCard key={group[0].id} list={list} items={group} />
      ))}
      {above > 0 && <EmptyState compact icon="arrow-up" message={t('workbench.above', {count: above})} />}
      {items.length === 0 && <EmptyState compact icon={dueLists[list].icon} message={t(`workbench.${list}.empty`)} />}
    </Board>
  );
}

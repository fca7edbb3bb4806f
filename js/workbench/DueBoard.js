import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {useGo} from '../shell/Go';
import {DueCard} from './DueCard';
import {dueLists} from './DueLists';

/** The first cards of a due list, as `loadWorkbench` gives them. */
export function DueBoard({list, cards, total, above, hasMore, aside = total > 0 && total, progress}) {
  const {t} = useTranslation();
  const go = useGo();
  const seeAll = {label: t(`workbench.${list}.seeAll`, {total}), ...go.link((way) => way.to('DueList', {list}))};
  return (
    <Board title={t(`workbench.${list}.title`)} aside={aside} progress={progress} action={hasMore && seeAll}>
      {cards.map((items) => (
        <DueCard key={items[0].id} list={list} items={items} />
      ))}
      {above > 0 && <EmptyState compact icon="arrow-up" message={t('workbench.above', {count: above})} />}
      {total === 0 && <EmptyState compact icon={dueLists[list].icon} message={t(`workbench.${list}.empty`)} />}
    </Board>
  );
}

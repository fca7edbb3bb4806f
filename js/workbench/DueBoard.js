import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {useGo} from '../shell/Go';
import {DueCard} from './DueCard';
import {dueLists} from './DueLists';
import {stacksOf, tasksOf} from './Groups';

/** The first cards of a due list. Like tasks are stacked once they would no longer all fit. */
export function DueBoard({list, items, most, firstStep, ...board}) {
  const {t} = useTranslation();
  const go = useGo();
  const tasks = tasksOf(items);
  const groups = tasks.length > most ? stacksOf(items) : tasks;
  const seeAll = {label: t(`workbench.${list}.seeAll`, {total: items.length}), onPress: () => go.to('DueList', {list})};
  return (
    <Board
      title={t(`workbench.${list}.title`)}
      aside={items.length > 0 && items.length}
      action={groups.length > most && seeAll}
      {...board}>
      {groups.slice(0, most).map((group) => (
        <DueCard key={group[0].id} list={list} items={group} />
      ))}
      {items.length === 0 && (
        <EmptyState compact icon={dueLists[list].icon} message={t(`workbench.${list}.empty`)} {...firstStep} />
      )}
    </Board>
  );
}

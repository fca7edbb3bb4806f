import {useTranslation} from 'react-i18next';
import {EmptyState} from '../controls/EmptyState';
import {PagedList} from '../form/PagedList';
import {LabScreen} from '../shell/LabScreen';
import {useLabPages} from '../store/LabQuery';
import {DueCard} from './DueCard';
import {dueLists, readDuePage} from './DueLists';

const readPage = (lab, list, likeness, rest) => lab.read((scope) => readDuePage(scope, {list, likeness}, rest));

/** Route `DueList`: `{list}` for a whole due list, with `{likeness, title}` for one of its stacks. */
export function DueListScreen({route}) {
  const {t} = useTranslation();
  const {list, likeness, title} = route.params;
  const {icon} = dueLists[list];
  const pages = useLabPages(readPage, [list, likeness]);
  const listTitle = t(`workbench.${list}.title`);
  const drawGroup = (group) => <DueCard list={list} items={group} heading={title} />;
  return (
    <LabScreen title={title ?? listTitle} subtitle={title && listTitle} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={(group) => group[0].id}
        drawItem={drawGroup}
        empty={
          <EmptyState
            icon={icon}
            title={t(likeness ? 'workbench.noneLeft' : `workbench.${list}.empty`)}
            message={likeness ? undefined : t('workbench.whatFallsDue')}
          />
        }
      />
    </LabScreen>
  );
}

DueListScreen.readAhead = ({read}, {list, likeness}) => read(readPage, [list, likeness]);

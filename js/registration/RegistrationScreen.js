import {useState} from 'react';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {Grid} from '../controls/Grid';
import {useInViewFirst} from '../controls/InViewFirst';
import {SearchBox} from '../controls/SearchBox';
import {Tile} from '../controls/Tile';
import {useListedCount} from '../groups/ListedCount';
import {t, translateDefinition} from '../locale/Locale';
import {categories} from '../records/definitions/Definitions';
import {findCategories} from '../records/search/TypeSearch';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {LinkCard} from '../shell/LinkCard';
import {useLabQuery} from '../store/LabQuery';
import {groupBy} from '../utilities/Lists';

function CategoryTile({category, work: {overdue = 0, due = 0, done = 0} = {}}) {
  const go = useGo();
  const count = useListedCount(category.id);
  const title = translateDefinition(category.title);
  return (
    <Tile
      icon={category.icon}
      title={title}
      count={count}
      label={t('registration.tile', {title, total: count})}
      progress={due + done > 0 ? {done, total: due + done} : undefined}
      chip={overdue > 0 && {tone: 'problem', label: t('registration.overdue', {total: overdue})}}
      {...go.link((way) => way.to('Records', {category: category.id}))}
    />
  );
}

export function RegistrationScreen() {
  const [query, setQuery] = useState('');
  const progress = useLabQuery((lab) => lab.schedules.progress());
  const words = query.trim();
  const found = useInViewFirst(findCategories(query), {height: 130, width: 150, isFilled: Boolean(progress)});
  return (
    <LabScreen
      inTabs
      title={t('shell.tabs.Registration')}
      subtitle={t('registration.subtitle', {total: categories.length})}
      top={<SearchBox value={query} onChangeText={setQuery} placeholder={t('registration.find')} />}>
      {[...groupBy(found, (category) => category.stage)].map(([stage, ofStage]) => (
        <Board key={stage} title={t(`registration.stages.${stage}`)}>
          <Grid>
            {ofStage.map((category) => (
              <CategoryTile key={category.id} category={category} work={progress?.[category.id]} />
            ))}
          </Grid>
        </Board>
      ))}
      {Boolean(words) && (
        <LinkCard
          icon="text-search"
          title={t('registration.searchAll', {words})}
          to="Records"
          params={{title: t('registration.allRecords'), filter: {of: ['any', 'handover', 'work_log'], query: words}}}
        />
      )}
      {found.length === 0 && (
        <EmptyState icon="magnify" title={t('registration.noCategory')} message={t('registration.noCategoryHint')} />
      )}
    </LabScreen>
  );
}

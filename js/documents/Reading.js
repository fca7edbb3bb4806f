import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Dropdown} from '../controls/Dropdown';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {TileRow} from '../controls/TileRow';
import {PagedList} from '../form/PagedList';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useOperatorOptions} from '../shell/OperatorSwitch';
import {useLabState} from '../store/LabContext';
import {useLabPages, useLabQuery} from '../store/LabQuery';

const MOST_ON_WORKBENCH = 3;

function UnreadCard({version, ...props}) {
  const go = useGo();
  const {reference, title} = version.values;
  return <ItemCard tone="todo" title={reference} subtitle={title} onPress={() => go.open(version)} {...props} />;
}

/** What the current operator has yet to read. */
export function ToReadBoard() {
  const {t} = useTranslation();
  const go = useGo();
  const operatorId = useLabState((state) => state.operator.id);
  const unread = useLabQuery((lab) => lab.documents.unread(operatorId), [operatorId]) ?? [];
  const seeAll = {label: t('form.seeAll'), onPress: () => go.to('UnreadDocuments', {operatorId})};
  return (
    unread.length > 0 && (
      <Board
        title={t('documents.reading.toRead')}
        aside={unread.length}
        action={unread.length > MOST_ON_WORKBENCH && seeAll}>
        {unread.slice(0, MOST_ON_WORKBENCH).map(({version}) => (
          <UnreadCard
            key={version.id}
            version={version}
            icon="book-open-variant-outline"
            chip={{tone: 'todo', label: t('documents.reading.notRead')}}
          />
        ))}
      </Board>
    )
  );
}

/** Route `UnreadDocuments`: `{operatorId}`, or none for everyone. */
export function UnreadDocumentsScreen({route}) {
  const {t} = useTranslation();
  const [operatorId, setOperatorId] = useState(route.params.operatorId);
  const pages = useLabPages(async (lab) => ({items: await lab.documents.unread(operatorId)}), [operatorId]);
  const people = [{value: '', label: t('documents.reading.everyone')}, ...useOperatorOptions()];
  const drawVersion = ({version, operators}) => (
    <UnreadCard
      chevron
      version={version}
      caption={t('documents.reading.notReadBy', {names: operators.map(({name}) => name).join(', ')})}
    />
  );
  return (
    <LabScreen
      title={t('documents.reading.title')}
      subtitle={pages.items && t('documents.count', {count: pages.items.length})}
      scroll={false}>
      <PagedList
        pages={pages}
        keyOf={({version}) => version.id}
        drawItem={drawVersion}
        header={
          <TileRow>
            <Dropdown
              label={t('documents.reading.person')}
              options={people}
              value={operatorId ?? ''}
              onChange={(id) => setOperatorId(id || undefined)}
            />
          </TileRow>
        }
        empty={
          <EmptyState
            icon="book-check-outline"
            title={t('documents.reading.none')}
            message={t('documents.reading.noneHint')}
          />
        }
      />
    </LabScreen>
  );
}

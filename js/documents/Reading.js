import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {Dropdown} from '../controls/Dropdown';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {TileRow} from '../controls/TileRow';
import {PagedList} from '../form/PagedList';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useOperatorOptions} from '../shell/OperatorSwitch';
import {useLabState, useReadOnly} from '../store/LabContext';
import {useLabPages, useLabQuery} from '../store/LabQuery';
import {unreadPage} from './reading/Unread';

const MOST_ON_WORKBENCH = 3;
const MOST_NAMED = 4;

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
  const unread = useLabQuery(
    (lab) => lab.read((scope) => unreadPage(scope, operatorId, 0, MOST_ON_WORKBENCH)),
    [operatorId],
  );
  const seeAll = {label: t('form.seeAll'), onPress: () => go.to('UnreadDocuments', {operatorId})};
  return (
    unread?.total > 0 && (
      <Board
        title={t('documents.reading.toRead')}
        aside={unread.total}
        action={unread.total > MOST_ON_WORKBENCH && seeAll}>
        {unread.items.map(({version}) => (
          <UnreadCard
            key={version.id}
            version={version}
            icon="book-open-variant-outline"
            chip={{tone: 'todo', label: t('documents.reading.notRead')}}
            onPress={() => go.to('ReadingWalk', {id: version.id})}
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
  const go = useGo();
  const canEdit = !useReadOnly();
  const isOwn = useLabState((state) => state.operator.id === operatorId);
  const pages = useLabPages((lab, id, start) => lab.read((scope) => unreadPage(scope, id, start)), [operatorId]);
  const people = [{value: '', label: t('documents.reading.everyone')}, ...useOperatorOptions()];
  const drawVersion = ({version, operators}) => (
    <UnreadCard
      chevron
      version={version}
      caption={t('documents.reading.notReadBy', {
        names:
          operators.length > MOST_NAMED
            ? t('documents.many.people', {total: operators.length})
            : operators.map(({name}) => name).join(', '),
      })}
    />
  );
  return (
    <LabScreen
      title={t('documents.reading.title')}
      subtitle={pages.items && t('documents.count', {count: pages.total})}
      footer={
        canEdit &&
        isOwn &&
        pages.total > 0 && <Button label={t('documents.walk.start')} onPress={() => go.to('ReadingWalk')} />
      }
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
            {canEdit && pages.total > 0 && (
              <Button kind="text" label={t('documents.paper.title')} onPress={() => go.to('PaperReading')} />
            )}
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

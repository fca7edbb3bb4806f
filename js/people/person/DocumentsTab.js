import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {EmptyState} from '../../controls/EmptyState';
import {ItemCard} from '../../controls/ItemCard';
import {documentsReadBy, unreadInForce} from '../../documents/reading/Unread';
import {formatDay, formatInstant} from '../../locale/Formats';
import {nameOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {LinkCard} from '../../shell/LinkCard';
import {useLabQuery} from '../../store/LabQuery';

const READINGS_SHOWN = 20;

export function DocumentsTab({person}) {
  const {t} = useTranslation();
  const go = useGo();
  const reading = useLabQuery(
    (lab) => lab.read((scope) => Promise.all([documentsReadBy(scope, person.id), unreadInForce(scope, person.id)])),
    [person.id],
  );
  if (!reading) {
    return null;
  }
  const [read, unread] = reading;
  const total = read.length + unread.length;
  if (total === 0) {
    return (
      <EmptyState
        icon="file-document-outline"
        title={t('people.documents.none')}
        message={t('people.documents.noneHint')}
      />
    );
  }
  const history = {
    title: t('people.documents.readBy', {name: person.name}),
    filter: {of: 'document_read', linkedTo: person.id},
  };
  return (
    <Board
      title={t('people.documents.title')}
      aside={t('people.documents.progress', {read: read.length, total})}
      progress={read.length / total}
      action={{label: t('people.documents.history'), onPress: () => go.to('Records', history)}}>
      {unread.length > 0 && (
        <LinkCard
          to="UnreadDocuments"
          params={{operatorId: person.id}}
          tone="todo"
          icon="book-clock-outline"
          title={t('people.documents.unread', {count: unread.length})}
        />
      )}
      {read.slice(0, READINGS_SHOWN).map(({version, readAt, paper}) => (
        <ItemCard
          key={version.id}
          title={nameOf(version.links.document)}
          subtitle={t('people.documents.readAt', {
            version: version.values.version,
            when: paper ? formatDay(paper.values.signedOn) : formatInstant(readAt),
          })}
          chip={{tone: 'done', label: t(paper ? 'documents.paper.mark' : 'people.documents.read')}}
          {...go.link((way) => way.open(version.links.document))}
        />
      ))}
    </Board>
  );
}

import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {ItemCard} from '../../controls/ItemCard';
import {LongBoard} from '../../controls/LongBoard';
import {formatInstant} from '../../locale/Formats';
import {textOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {useReadOnly} from '../../store/LabContext';
import {reachesNobody} from './ReadingLists';

function ReaderCard({operator, readAt, paper, signature}) {
  const {t} = useTranslation();
  const go = useGo();
  if (paper) {
    return (
      <ItemCard
        icon="file-sign"
        title={signature}
        subtitle={t('documents.paper.entered', {day: textOf(paper, 'signedOn'), name: textOf(paper, 'operatorId')})}
        chip={{tone: 'done', label: t('documents.paper.mark')}}
        onPress={() => go.open(paper)}
      />
    );
  }
  const [tone, label] = readAt ? ['done', t('documents.reading.read')] : ['todo', t('documents.reading.notRead')];
  return (
    <ItemCard
      icon="account-outline"
      title={signature ?? operator.name}
      subtitle={readAt && formatInstant(readAt)}
      tone={readAt ? undefined : tone}
      chip={{tone, label}}
    />
  );
}

const drawReader = (reader) => <ReaderCard key={reader.operator.id} {...reader} />;

/** Who is meant to read a document, and who has read this version of it. */
export function ReadersBoard({document, version, list, readers}) {
  const {t} = useTranslation();
  const go = useGo();
  const canEdit = !useReadOnly();
  const {state} = version.values;
  const read = readers.filter(({readAt}) => readAt).length;
  const who = t(`documents.readers.${list.kind}`, {count: list.operators.length, names: list.sectionNames.join(', ')});
  return (
    <>
      {state !== 'obsolete' && (
        <ItemCard
          icon="book-account-outline"
          title={t('documents.readers.card', {who})}
          subtitle={canEdit ? t('documents.readers.change') : undefined}
          chevron={canEdit}
          onPress={canEdit ? () => go.to('DocumentReaders', {id: document.id}) : undefined}
        />
      )}
      {state !== 'obsolete' && reachesNobody(list) && (
        <Banner tone="warning" message={t(`documents.readers.empty.${list.kind}`)} />
      )}
      {readers.length > 0 && (
        <LongBoard
          title={t('documents.reading.readBy')}
          aside={t('documents.reading.tally', {read, total: readers.length})}
          items={readers}
          drawItem={drawReader}
        />
      )}
      {canEdit && read < readers.length && (
        <Button
          kind="text"
          icon="file-sign"
          label={t('documents.paper.record')}
          onPress={() => go.to('PaperReading', {documentId: document.id})}
        />
      )}
    </>
  );
}

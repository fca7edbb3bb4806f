import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {ButtonRow} from '../controls/ButtonRow';
import {EmptyState} from '../controls/EmptyState';
import {Loading} from '../controls/Loading';
import {AttachmentCard} from '../form/AttachmentCard';
import {RecordHistory} from '../form/RecordHistory';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useLabQuery} from '../store/LabQuery';
import {useDocumentButtons} from './DocumentButtons';
import {ReadersBoard} from './reading/ReadersBoard';
import {ReviewsBoard} from './SignatureBoards';
import {VersionCard, VersionRow} from './VersionCards';
import {VersionNotices} from './VersionNotices';
import {isOpen} from './Versions';

const readDetail = (lab, id) => lab.documents.detail(id);

const readHistory = async (lab, id) =>
  lab.documents.history(await lab.records.get(id, {deleted: true, withoutLinks: true}));

function VersionPage({detail}) {
  const {document, version, versions, files, reviews} = detail;
  const {t} = useTranslation();
  const {buttonsFor, sheet} = useDocumentButtons(detail);
  const main = buttonsFor('edit', 'takeOver', 'returnToDraft', 'revise', 'submit', 'approve', 'publish', 'acknowledge');
  const further = buttonsFor('review', 'obsolete', 'discard');
  return (
    <LabScreen noTyping title={document.values.code} subtitle={version.values.title} footer={main}>
      <VersionNotices {...detail} />
      {versions[0] !== version && isOpen(versions[0]) && <VersionRow version={versions[0]} tone="todo" />}
      {files.map((file) => (
        <AttachmentCard key={file.id} attachment={file} />
      ))}
      <VersionCard version={version} />
      {further && <ButtonRow>{further}</ButtonRow>}
      <ReadersBoard {...detail} />
      <ReviewsBoard reviews={reviews} />
      {versions.length > 1 && (
        <Board title={t('documents.versions')} aside={versions.length}>
          {versions.map((other) => (
            <VersionRow key={other.id} version={other} isShown={other === version} />
          ))}
        </Board>
      )}
      <Slot name="record" about={document.type} record={document} />
      <RecordHistory record={version} load={readHistory} />
      {buttonsFor('retract')}
      {sheet}
    </LabScreen>
  );
}

/** Route `Document`: the `{id}` of a document, of one of its versions or of a signature on one. */
export function DocumentScreen({route}) {
  const {id} = route.params;
  const {t} = useTranslation();
  const detail = useLabQuery(readDetail, [id]);
  if (detail) {
    return <VersionPage detail={detail} />;
  }
  return (
    <LabScreen noTyping>
      {detail === null ? <EmptyState icon="delete-outline" title={t('errors.recordGone')} /> : <Loading />}
    </LabScreen>
  );
}

DocumentScreen.readAhead = async (reader, {id}) => {
  const detail = await reader.read(readDetail, [id]);
  if (detail) {
    await Promise.all([
      reader.readSlot('record', detail.document.type, {record: detail.document}),
      RecordHistory.readAhead(reader, {record: detail.version, load: readHistory}),
    ]);
  }
};

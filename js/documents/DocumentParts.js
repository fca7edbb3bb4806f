import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {RecordBoard} from '../form/RecordBoard';
import {useGo} from '../shell/Go';
import {useLab, useLabState, useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {readFileName} from './FileNames';
import {contentOf, OPEN_STATES} from './Versions';

const IN_PROGRESS = {of: 'document_version', state: OPEN_STATES};

/** Each form starts like the last one saved, since a lab moves its documents in a folder at a time. */
export function MoveInCard() {
  const {t} = useTranslation();
  const go = useGo();
  const [last, setLast] = useState({values: {}});
  const alike = Object.entries(contentOf(last)).filter(([key, value]) => value && key !== 'title');
  return (
    <ItemCard
      chevron
      icon="file-import-outline"
      title={t('documents.moveIn.title')}
      subtitle={t('documents.moveIn.hint')}
      onPress={() => go.add('document', {...Object.fromEntries(alike), approvedOutside: true}, setLast)}
    />
  );
}

/** Attaches a file to a new document's form, and fills in the blanks that its name answers. */
export function StartFromFile({form}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const [attached] = form.getState().values.attachments ?? [];

  async function pick() {
    const file = await attempt(() => lab.attachments.pick('files'));
    if (file) {
      const {values} = form.getState();
      form.batch(() => {
        form.change('attachments', [file]);
        Object.entries(readFileName(file.name)).forEach(([key, value]) => form.change(key, values[key] || value));
      });
    }
  }

  return attached ? (
    <ItemCard icon="file-check-outline" title={t('documents.moveIn.attached')} subtitle={attached.name} />
  ) : (
    <ItemCard
      chevron
      icon="paperclip"
      title={t('documents.moveIn.fromFile')}
      subtitle={t('documents.moveIn.fromFileHint')}
      onPress={pick}
    />
  );
}

export function ListShortcuts() {
  const {t} = useTranslation();
  const go = useGo();
  const hasDocuments = useLabState((state) => state.counts.document > 0);
  const canEdit = !useReadOnly();
  const inProgress = useLabQuery((lab) => lab.records.count(IN_PROGRESS));
  const openInProgress = () => go.to('Records', {title: t('documents.inProgress.title'), filter: IN_PROGRESS});
  return (
    hasDocuments && (
      <ButtonRow>
        <Button kind="text" label={t('documents.reading.title')} onPress={() => go.to('UnreadDocuments')} />
        {canEdit && (
          <Button kind="text" label={t('documents.readers.setMany')} onPress={() => go.to('DocumentReaders')} />
        )}
        {inProgress > 0 && (
          <Button kind="text" label={t('documents.inProgress.short', {total: inProgress})} onPress={openInProgress} />
        )}
      </ButtonRow>
    )
  );
}

export function InProgressBoard() {
  const {t} = useTranslation();
  return <RecordBoard title={t('documents.inProgress.title')} filter={IN_PROGRESS} bySection most={3} />;
}

export function ExportListCard() {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt, toast} = useFeedback();
  const hasDocuments = useLabState((state) => state.counts.document > 0);

  async function share() {
    if (!hasDocuments) {
      toast(t('documents.list.empty'));
    } else if (await attempt(lab.documents.shareList)) {
      toast(t('documents.list.shared'));
    }
  }

  return (
    <ItemCard
      chevron
      icon="file-export-outline"
      title={t('documents.list.title')}
      subtitle={t('documents.list.hint')}
      onPress={share}
    />
  );
}

import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AidNote} from '../../controls/AidNote';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {Progress} from '../../controls/Progress';
import {LabScreen} from '../../shell/LabScreen';
import {useLab} from '../../store/LabContext';
import {ExcursionBoard} from './ExcursionBoard';
import {RowBoard, ROWS_SHOWN} from './RowBoard';
import {runStep} from './StepWork';
import {Totals} from './Totals';

export function PreviewStep({fileName, preview, onBack, onImported}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt, confirm} = useFeedback();
  const {mapping, rows, rejected, excursions} = preview;
  const [notes, setNotes] = useState(() => excursions.map(({note}) => note));
  const [hasTried, setTried] = useState(false);
  const [progress, setProgress] = useState();
  const isWorking = progress !== undefined;
  const toAdd = rows.length - rejected.length;
  const unnoted = notes.filter((note) => !note).length;
  const laterRejected = rejected.filter(({number}) => number >= rows[ROWS_SHOWN]?.number);

  usePreventRemove(true, async () => {
    const hasTyped = notes.some((note, index) => note !== excursions[index].note);
    const question = {title: t('import.preview.discardNotes'), confirmLabel: t('shell.leave.discard'), danger: true};
    if (!isWorking && (!hasTyped || (await confirm(question)))) {
      onBack();
    }
  });

  async function commit() {
    setTried(true);
    if (unnoted === 0) {
      setProgress(0);
      const write = () => lab.imports.commit(preview, {fileName, notes, onProgress: setProgress});
      await attempt(async () => onImported(await runStep(write)));
      setProgress(undefined);
    }
  }

  const notice = hasTried && unnoted > 0 && (
    <Banner tone="problem" message={t('import.preview.notesNeeded', {count: unnoted})} />
  );
  return (
    <LabScreen
      title={t('import.preview.title')}
      subtitle={fileName}
      top={isWorking ? <Progress fraction={progress} label={t('import.preview.working')} /> : notice}
      footer={
        toAdd > 0 ? (
          <Button
            label={isWorking ? t('import.preview.working') : t('import.preview.confirm', {count: toAdd})}
            onPress={commit}
          />
        ) : (
          <Button
            icon="export-variant"
            label={t('import.summary.share')}
            onPress={() => attempt(() => lab.imports.shareRejected(preview, fileName))}
          />
        )
      }>
      <Totals
        totals={[
          {label: t('import.preview.total'), count: rows.length},
          {label: t('import.preview.toAdd'), count: toAdd, tone: 'done'},
          {label: t('import.rowStates.rejected'), count: rejected.length, tone: 'problem'},
        ]}
      />
      <Banner
        tone={toAdd > 0 ? 'info' : 'warning'}
        message={t(toAdd > 0 ? 'import.preview.unsaved' : 'import.preview.nothing')}
      />
      {excursions.length > 0 && <ExcursionBoard excursions={excursions} notes={notes} onChange={setNotes} />}
      <RowBoard title={t('import.preview.rows')} type={mapping.type} rows={rows} />
      {toAdd > 0 && laterRejected.length > 0 && (
        <RowBoard title={t('import.preview.laterRejected')} type={mapping.type} rows={laterRejected} />
      )}
      {mapping.type === 'environment' && <AidNote />}
    </LabScreen>
  );
}

import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AidNote} from '../../controls/AidNote';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {Progress} from '../../controls/Progress';
import {errorText} from '../../locale/Locale';
import {LabScreen} from '../../shell/LabScreen';
import {Slot} from '../../shell/Parts';
import {useLab} from '../../store/LabContext';
import {groupBy} from '../../utilities/Lists';
import {mappingOfRow} from '../Kinds';
import {isPrivateId, withAnswer} from '../Names';
import {ALREADY_RECORDED} from '../OwnExport';
import {EditedBoard} from './EditedBoard';
import {LookAlikeBoard} from './LookAlikeBoard';
import {NameBoard} from './NameBoard';
import {EarlierAnswers, PreviewNotes} from './PreviewNotes';
import {RowBoard, ROWS_SHOWN} from './RowBoard';
import {runStep} from './StepWork';
import {Totals} from './Totals';

export function PreviewStep({fileName, preview, isRemembered, onChange, onBack, onImported, onDone}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt, confirm} = useFeedback();
  const {mapping, parts, rows, rejected, skipped, questions, moved, lookAlikes} = preview;
  const {format} = mapping;
  const [answers, setAnswers] = useState();
  const [hasTried, setTried] = useState(false);
  const [progress, setProgress] = useState();
  const isWorking = progress !== undefined;
  const toAdd = rows.length - rejected.length;
  const recorded = skipped[ALREADY_RECORDED] ?? 0;
  const isAllRecorded = recorded > 0 && rows.length === 0;
  const mappingOf = (row) => mappingOfRow(preview, row);
  const waiting = rejected.filter(({isWaiting}) => isWaiting).length;
  const obstacle = format.previewObstacle?.(preview, answers ?? {});
  const laterRejected = rows.slice(ROWS_SHOWN).filter(({reasons, isWaiting}) => reasons.length > 0 && !isWaiting);
  // Names that an earlier file settled give way to what this one brings.
  const [hadQuestions] = useState(waiting > 0);
  const [isChanging, setChanging] = useState(false);

  async function change(changed) {
    if (!isChanging) {
      setChanging(true);
      await attempt(() => onChange(changed));
      setChanging(false);
    }
  }

  // The earlier answer goes at once, since the new one may leave nothing to import.
  async function answerNames(some, answer) {
    if (some.some(({id, match}) => match && match.value !== answer && isPrivateId(id))) {
      await attempt(() => lab.imports.forget(mapping, some));
    }
    await change(withAnswer(mapping, some, answer));
  }

  async function goBack(changed) {
    const question = {title: t('import.preview.discardNotes'), confirmLabel: t('shell.leave.discard'), danger: true};
    if (!isWorking && !isChanging && (!answers || (await confirm(question)))) {
      onBack(changed);
    }
  }
  usePreventRemove(true, () => goBack(mapping));

  async function commit() {
    setTried(true);
    if (!obstacle) {
      setProgress(0);
      const write = () => lab.imports.commit(preview, {...answers, fileName, onProgress: setProgress});
      await attempt(async () => onImported(await runStep(write)));
      setProgress(undefined);
    }
  }

  // A file with no new row still says when the typed results were run.
  async function finish() {
    if (preview.typed.length === 0 || (await attempt(() => lab.imports.commit(preview, {fileName})))) {
      onDone();
    }
  }

  const nameBoards = [...groupBy(questions, ({field}) => field.key)].map(([key, ofField]) => (
    <NameBoard key={key} questions={ofField} onAnswer={answerNames} />
  ));
  const notice = hasTried && obstacle && <Banner tone="problem" message={errorText(obstacle)} />;
  return (
    <LabScreen
      title={t('import.preview.title')}
      subtitle={fileName}
      top={isWorking ? <Progress fraction={progress} label={t('import.preview.working')} /> : notice}
      footer={
        toAdd === 0 && moved.length > 0 ? (
          <Button label={t('import.preview.move', {count: moved.length})} onPress={finish} />
        ) : toAdd + waiting > 0 ? (
          <Button
            disabled={toAdd === 0}
            label={isWorking ? t('import.preview.working') : t('import.preview.confirm', {count: toAdd})}
            busy={isChanging}
            onPress={commit}
          />
        ) : isAllRecorded ? (
          <Button label={t('common.done')} onPress={finish} />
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
          {label: t('import.preview.total'), count: rows.length + recorded},
          recorded > 0 && {label: t('import.rowStates.recorded'), count: recorded},
          {label: t('import.preview.toAdd'), count: toAdd, tone: 'done'},
          waiting > 0 && {label: t('import.rowStates.waiting'), count: waiting, tone: 'todo'},
          (waiting + recorded === 0 || waiting < rejected.length) && {
            label: t([`import.types.${format.id}.rejected`, 'import.rowStates.rejected']),
            count: rejected.length - waiting,
            tone: 'problem',
          },
        ].filter(Boolean)}
      />
      {waiting > 0 ? (
        <Banner tone="todo" message={t('import.preview.waiting', {count: waiting})} />
      ) : (
        <Banner
          tone={toAdd > 0 || isAllRecorded ? 'info' : 'warning'}
          message={t(`import.preview.${toAdd > 0 ? 'unsaved' : isAllRecorded ? 'nothingNew' : 'nothing'}`)}
        />
      )}
      {moved.length > 0 && <Banner tone="warning" message={t('import.preview.moved', {count: moved.length})} />}
      {isRemembered && <EarlierAnswers preview={preview} onBack={goBack} />}
      {hadQuestions && nameBoards}
      <PreviewNotes preview={preview} onBack={goBack} />
      {['edited', 'typed'].map(
        (kind) =>
          preview[kind].length > 0 && <EditedBoard key={kind} kind={kind} preview={preview} onChange={change} />,
      )}
      {lookAlikes.total > 0 && <LookAlikeBoard lookAlikes={lookAlikes} />}
      {parts.map((part) => (
        <Slot
          name="import.preview"
          key={part.mapping.format.id}
          about={part.mapping.format.id}
          preview={part}
          answers={answers ?? {}}
          onAnswer={(more) => setAnswers({...answers, ...more})}
          onChange={change}
        />
      ))}
      {!hadQuestions && nameBoards}
      {rows.length > 0 && <RowBoard title={t('import.preview.rows')} mappingOf={mappingOf} rows={rows} />}
      {toAdd > 0 && laterRejected.length > 0 && (
        <RowBoard title={t('import.preview.laterRejected')} mappingOf={mappingOf} rows={laterRejected} />
      )}
      {format.isJudged && <AidNote />}
    </LabScreen>
  );
}

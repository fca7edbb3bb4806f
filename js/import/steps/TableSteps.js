import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {Loading} from '../../controls/Loading';
import {errorText} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {mostRowsOf} from '../../records/definitions/Tables';
import {answerTicket, useGo} from '../../shell/Go';
import {LabScreen} from '../../shell/LabScreen';
import {useLab} from '../../store/LabContext';
import {RuleError} from '../../utilities/Errors';
import {pastedSheets} from '../Pasted';
import {givenValues} from '../reader/Mapping';
import {readRows} from '../reader/Rows';
import {tableFormatOf} from '../Tables';
import {MappingStep} from './MappingStep';
import {EarlierAnswers} from './PreviewNotes';
import {RowBoard} from './RowBoard';
import {runStep} from './StepWork';

/** Reads a picked file, or its pasted `text`, into a form's table. The rows go back by the ticket, with the `shared` cells. */
export function TableSteps({type, table, file, shared, ticket}) {
  const {t} = useTranslation();
  const {imports} = useLab();
  const go = useGo();
  const {attempt} = useFeedback();
  const [job, setJob] = useState({});
  const {mapping, rows, refusal} = job;
  const field = typeOf(type).fieldsByKey[table];

  function rowsOf(settled) {
    const read = readRows(settled);
    if (read.length > mostRowsOf(field)) {
      throw new RuleError('table.problems.tooManyRows', {most: mostRowsOf(field)});
    }
    return read;
  }

  const open = useEffectEvent(async () => {
    const format = tableFormatOf(typeOf(type), field);
    const opened = await (file.text
      ? imports.map(format, pastedSheets(file.text, format))
      : imports.open(format, file));
    const isSettled = opened.isRemembered && !(await imports.obstacleIn(opened.mapping));
    return {...opened, rows: isSettled ? rowsOf(opened.mapping) : undefined};
  });
  useEffect(() => {
    open().then(setJob, (error) => setJob({refusal: errorText(error)}));
  }, []);

  if (mapping && !rows) {
    return (
      <MappingStep
        {...job}
        fileName={file.name}
        onChange={(changed) => setJob({...job, mapping: changed})}
        onDone={async () => setJob({...job, isRemembered: false, rows: await runStep(() => rowsOf(mapping))})}
      />
    );
  }

  const [accepted, rejected] = [true, false].map(
    (isSound) => rows?.filter(({reasons}) => (reasons.length === 0) === isSound) ?? [],
  );
  const change = () => setJob({...job, rows: undefined});

  async function take() {
    await imports.remember(mapping);
    go.back();
    answerTicket(
      ticket,
      accepted.map(({values}) => ({...shared, ...givenValues(mapping), ...values})),
    );
  }

  return (
    <LabScreen
      title={t('import.preview.title')}
      subtitle={file.name}
      footer={
        rows && (
          <>
            <Button kind="outlined" label={t('import.mapping.columns')} onPress={change} />
            <Button
              disabled={accepted.length === 0}
              label={t('import.table.take', {count: accepted.length})}
              onPress={() => attempt(take)}
            />
          </>
        )
      }>
      {refusal && <Banner tone="problem" title={t('import.start.refused', {file: file.name})} message={refusal} />}
      {!refusal && !rows && <Loading />}
      {rows && job.isRemembered && <EarlierAnswers preview={{mapping, entries: []}} onBack={change} />}
      {rejected.length > 0 && <RowBoard title={t('import.table.leftOut')} mappingOf={() => mapping} rows={rejected} />}
      {accepted.length > 0 && <RowBoard title={t('import.preview.rows')} mappingOf={() => mapping} rows={accepted} />}
    </LabScreen>
  );
}

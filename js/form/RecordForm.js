import {memo, useRef, useState} from 'react';
import {Form, useForm} from 'react-final-form';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {Choices} from '../controls/Choices';
import {useFeedback} from '../controls/Feedback';
import {Field} from '../controls/Field';
import {errorText, t, translateDefinition} from '../locale/Locale';
import {typeOf, typesOf} from '../records/definitions/Definitions';
import {isSignedOff} from '../records/definitions/SignOff';
import {holds} from '../records/definitions/Values';
import {answerTicket} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useLeaveGuard} from '../shell/LeaveGuard';
import {useLab} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {AttachmentsInput} from './AttachmentsInput';
import {changesBetween, useDraftKeeper} from './DraftKeeper';
import {useEditQuestion} from './EditQuestion';
import {FormFields} from './FormFields';
import {useLookAlikeQuestion} from './LookAlike';
import {SigningNotice} from './SignOffParts';
import {submitWith} from './Submit';

const WATCHED = {values: true, submitting: true, submitSucceeded: true, submitError: true};

const readRecent = ({records}, type) => records.recentValues(type);
const readPreview = ({records}, values, id) => records.previewAsTyped(values.type, values, id);

function KindChoice({kinds, form, value}) {
  const lab = useLab();

  async function choose(type) {
    const defaults = await lab.records.defaults(type);
    const merged = {...defaults, ...form.getState().values, type};
    form.batch(() => Object.entries(merged).forEach(([key, chosen]) => form.change(key, chosen)));
  }

  const options = kinds.map((kind) => ({value: kind.id, label: translateDefinition(kind.title)}));
  return (
    <Field label={t('form.kind')}>
      <Choices label={t('form.kind')} options={options} value={value} onChange={choose} />
    </Field>
  );
}

function FormPage({values, submitting, submitSucceeded, submitError, saved, answer, ...entry}) {
  const {id, prefill = {}, ticket, draftKey, startingValues} = entry;
  const {records} = useLab();
  const form = useForm();
  const {toast, confirm} = useFeedback();
  const {askAbout, sheet} = useEditQuestion();
  const isMeant = useLookAlikeQuestion();
  const scrollRef = useRef(null);
  const [failures, setFailures] = useState(0);
  const [isFileLost, setFileLost] = useState(entry.wasPicking);
  const type = typeOf(values.type);
  const kinds = id ? [] : typesOf(entry.type).filter(({noForm}) => !noForm);
  const isSaving = submitting || submitSucceeded;
  const recent = useSteadyLabQuery(readRecent, [values.type], isSaving);
  const preview = useSteadyLabQuery(readPreview, [values, id], isSaving);

  // An edit's draft holds only what was changed, so that it cannot undo what happened to the record since.
  const changes = changesBetween(startingValues, values);
  const draft = useDraftKeeper(draftKey, id ? changes : changes && values, isSaving);
  const leave = useLeaveGuard(Boolean(changes), draft);

  function whilePicking(pick) {
    setFileLost(false);
    return draft.whilePicking(id ? {...changes} : values, pick);
  }

  // Judged afresh: after a quick tap on Save, the preview may still be that of the unfinished form.
  // Nothing is asked about an entry that is going to be refused, so one that was mended meanwhile waits for a new tap.
  async function isConfirmed() {
    const entered = form.getState().values;
    const {record, problems} = await records.preview(type.id, entered, id);
    if (Object.keys(problems).length > 0) {
      return form.getState().values === entered;
    }
    if (!(await isMeant(entered, id))) {
      return false;
    }
    const isAsked = type.confirm && (type.confirmWhen ? holds(type.confirmWhen, record) : !id);
    return (
      !isAsked ||
      confirm({
        title: translateDefinition(type.noun),
        message: translateDefinition(type.confirm),
        confirmLabel: t('form.confirm'),
        danger: true,
      })
    );
  }

  async function save() {
    if (!(await isConfirmed()) || saved.current) {
      return;
    }
    answer.current = id ? await askAbout(id, form.getState().values) : {};
    if (!answer.current) {
      return;
    }
    if (await form.submit()) {
      setFailures(failures + 1);
    } else if (saved.current) {
      toast(t('form.saved', {count: saved.current.length}));
      leave();
      answerTicket(ticket, saved.current[0]);
    }
  }

  const refusal = preview?.problems.record;
  const isSigning = preview && isSignedOff(preview.record);
  const alert = refusal ? errorText(refusal) : submitError;
  return (
    <LabScreen
      title={translateDefinition(type.noun)}
      subtitle={t(id ? 'form.editing' : 'form.adding')}
      scrollRef={scrollRef}
      top={alert ? <Banner tone="problem" message={alert} /> : isSigning && <SigningNotice record={preview.record} />}
      footer={<Button label={t('common.save')} disabled={!preview || !recent} onPress={save} />}>
      {isFileLost && <Banner tone="warning" title={t('form.draft.fileLost')} message={t('form.draft.fileLostWhy')} />}
      {kinds.length > 1 && <KindChoice kinds={kinds} form={form} value={type.id} />}
      {preview && recent && (
        <FormFields {...preview} {...{recent, form, prefill, failures, scrollRef}}>
          <AttachmentsInput
            attachments={values.attachments ?? []}
            onChange={(attachments) => form.change('attachments', attachments)}
            inherited={entry.inherited}
            whilePicking={whilePicking}
          />
        </FormFields>
      )}
      {sheet}
    </LabScreen>
  );
}

// The form tells of its state again once it has mounted, with nothing new in it.
const KeptPage = memo((props) => <FormPage {...props} />);

/** The one form for every type of record. The write path judges it on each change, and again on saving. */
export function RecordForm({restored, ...entry}) {
  const lab = useLab();
  const saved = useRef(null);
  const answer = useRef(null);
  const [initialValues] = useState(entry.id || !restored ? {...entry.startingValues, ...restored} : restored);

  async function store({type, ...input}) {
    saved.current = await lab.records.saveForm({type, id: entry.id, draftKey: entry.draftKey}, input, answer.current);
  }

  return (
    <Form initialValues={initialValues} subscription={WATCHED} onSubmit={submitWith(store)}>
      {({values, submitting, submitSucceeded, submitError}) => (
        <KeptPage {...entry} {...{values, submitting, submitSucceeded, submitError, saved, answer}} />
      )}
    </Form>
  );
}

RecordForm.readAhead = ({read}, {id, startingValues}) =>
  Promise.all([read(readRecent, [startingValues.type]), read(readPreview, [startingValues, id])]);

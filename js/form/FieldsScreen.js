import {useRoute} from '@react-navigation/native';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {LabScreen} from '../shell/LabScreen';
import {useLeaveGuard} from '../shell/LeaveGuard';
import {changesBetween, useDraftKeeper} from './DraftKeeper';
import {DraftOffer} from './DraftOffer';
import {FormField} from './FormField';
import {submitWith} from './Submit';

function Fields({title, fields, draftKey, form, changes, isSaving, submitError}) {
  const {t} = useTranslation();
  const {toast} = useFeedback();
  const draft = useDraftKeeper(draftKey, changes, isSaving);
  const leave = useLeaveGuard(Boolean(changes), draft.discard);

  async function save() {
    if (!(await form.submit())) {
      await draft.discard();
      toast(t('common.saved'));
      leave();
    }
  }

  return (
    <LabScreen
      title={title}
      top={submitError && <Banner tone="problem" message={submitError} />}
      footer={<Button label={t('common.save')} onPress={save} />}>
      {fields.map((field) => (
        <FormField key={field.key} field={field} />
      ))}
    </LabScreen>
  );
}

/** A short form: for one step in a record's life, or for something that is not a record, such as an operator. */
export function FieldsScreen({title, fields, initialValues = {}, onSave}) {
  const {name, params = {}} = useRoute();
  const draftKey = [name, params.id, params.step].join(' ');

  // A draft may hold an answer that has since been given elsewhere, and is no longer asked for.
  const stillAsked = (restored) =>
    Object.fromEntries(fields.filter(({key}) => key in restored).map(({key}) => [key, restored[key]]));

  return (
    <DraftOffer draftKey={draftKey} title={title}>
      {(restored = {}) => (
        <Form
          initialValues={{...initialValues, ...stillAsked(restored)}}
          keepDirtyOnReinitialize
          onSubmit={submitWith(onSave)}>
          {({form, values, submitting, submitSucceeded, submitError}) => (
            <Fields
              {...{title, fields, draftKey, form, submitError}}
              changes={changesBetween(initialValues, values)}
              isSaving={submitting || submitSucceeded}
            />
          )}
        </Form>
      )}
    </DraftOffer>
  );
}

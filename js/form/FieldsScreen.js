import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {LabScreen} from '../shell/LabScreen';
import {useLeaveGuard} from '../shell/LeaveGuard';
import {FormField} from './FormField';
import {submitWith} from './Submit';

function Fields({title, fields, form, dirty, submitError}) {
  const {t} = useTranslation();
  const {toast} = useFeedback();
  const leave = useLeaveGuard(dirty);

  async function save() {
    if (!(await form.submit())) {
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

/** A short form for something that is not a record, such as an operator. */
export function FieldsScreen({title, fields, initialValues, onSave}) {
  return (
    <Form initialValues={initialValues} keepDirtyOnReinitialize onSubmit={submitWith(onSave)}>
      {({form, dirty, submitError}) => <Fields {...{title, fields, form, dirty, submitError}} />}
    </Form>
  );
}

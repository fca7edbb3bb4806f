import {useEffect, useEffectEvent, useRef} from 'react';
import {Form} from 'react-final-form';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {LabScreen} from '../shell/LabScreen';
import {useLeaveGuard} from '../shell/LeaveGuard';
import {space} from '../theme/Theme';
import {changesBetween, useDraftKeeper} from './DraftKeeper';
import {DraftOffer} from './DraftOffer';
import {useFieldScroll} from './FieldScroll';
import {FormField} from './FormField';
import {submitWith} from './Submit';

function Fields({title, subtitle, fields, draftKey, form, changes, isSaving, submitError, submitErrors, children}) {
  const {toast} = useFeedback();
  const draft = useDraftKeeper(draftKey, changes, isSaving, title);
  const leave = useLeaveGuard(Boolean(changes), draft);
  const scrollRef = useRef(null);
  const {listProps, rowProps, scrollTo} = useFieldScroll(scrollRef);

  const showFirstProblem = useEffectEvent(() => scrollTo(fields.find(({key}) => submitErrors?.[key])?.key));
  useEffect(() => showFirstProblem(), [submitErrors]);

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
      subtitle={subtitle}
      scrollRef={scrollRef}
      top={submitError && <Banner tone="problem" message={submitError} />}
      footer={<Button label={t('common.save')} onPress={save} />}>
      <View {...listProps} style={styles.fields}>
        {fields.map((field) => (
          <View key={field.key} style={styles.row} {...rowProps(field.key)}>
            <FormField field={field} />
          </View>
        ))}
      </View>
      {children}
    </LabScreen>
  );
}

function withFollowUps(fields, type, values, problems = {}) {
  const isAsked = ({key}) => (problems[key] || key in values) && !fields.some((field) => field.key === key);
  return [...fields, ...(type ? typeOf(type).inputFields.filter(isAsked) : [])];
}

/**
 * A short form: for one step in a record's life, or for something that is not a record, such as an operator. Given the
 * record's `type`, it also asks for any other field that a refused save names, such as a reason. `fields` may be a
 * function of the values so far.
 */
export function FieldsScreen({title, type, fields, initialValues = {}, onSave, ...page}) {
  const fieldsFor = (values) => (Array.isArray(fields) ? fields : fields(values));
  // A draft may hold an answer that has since been given elsewhere, and is no longer asked for.
  const stillAsked = (restored) =>
    Object.fromEntries(
      fieldsFor({...initialValues, ...restored})
        .filter(({key}) => key in restored)
        .map(({key}) => [key, restored[key]]),
    );

  return (
    <DraftOffer title={title}>
      {(draftKey, restored = {}) => (
        <Form
          initialValues={{...initialValues, ...stillAsked(restored)}}
          keepDirtyOnReinitialize
          onSubmit={submitWith(onSave)}>
          {({form, values, submitting, submitSucceeded, submitError, submitErrors}) => (
            <Fields
              {...{...page, title, draftKey, form, submitError, submitErrors}}
              fields={withFollowUps(fieldsFor(values), type, values, submitErrors)}
              changes={changesBetween(initialValues, values)}
              isSaving={submitting || submitSucceeded}
            />
          )}
        </Form>
      )}
    </DraftOffer>
  );
}

const styles = StyleSheet.create({
  fields: {gap: space.lg},
  row: {gap: space.sm},
});

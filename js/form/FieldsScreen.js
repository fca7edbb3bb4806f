import {useRef} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {LabScreen} from '../shell/LabScreen';
import {useLeaveGuard} from '../shell/LeaveGuard';
import {space} from '../theme/Theme';
import {changesBetween, useDraftKeeper} from './DraftKeeper';
import {DraftOffer} from './DraftOffer';
import {useFieldScroll} from './FieldScroll';
import {FormField} from './FormField';
import {submitWith} from './Submit';

function Fields({title, fields, draftKey, form, changes, isSaving, submitError}) {
  const {t} = useTranslation();
  const {toast} = useFeedback();
  const draft = useDraftKeeper(draftKey, changes, isSaving, title);
  const leave = useLeaveGuard(Boolean(changes), draft);
  const scrollRef = useRef(null);
  const {listProps, rowProps, scrollTo} = useFieldScroll(scrollRef);

  async function save() {
    const problems = await form.submit();
    if (problems) {
      scrollTo(fields.find(({key}) => problems[key])?.key);
    } else {
      await draft.discard();
      toast(t('common.saved'));
      leave();
    }
  }

  return (
    <LabScreen
      title={title}
      scrollRef={scrollRef}
      top={submitError && <Banner tone="problem" message={submitError} />}
      footer={<Button label={t('common.save')} onPress={save} />}>
      <View {...listProps} style={styles.fields}>
        {fields.map((field) => (
          <View key={field.key} {...rowProps(field.key)}>
            <FormField field={field} />
          </View>
        ))}
      </View>
    </LabScreen>
  );
}

/** A short form: for one step in a record's life, or for something that is not a record, such as an operator. */
export function FieldsScreen({title, fields, initialValues = {}, onSave}) {
  // A draft may hold an answer that has since been given elsewhere, and is no longer asked for.
  const stillAsked = (restored) =>
    Object.fromEntries(fields.filter(({key}) => key in restored).map(({key}) => [key, restored[key]]));

  return (
    <DraftOffer title={title}>
      {(draftKey, restored = {}) => (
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

const styles = StyleSheet.create({
  fields: {gap: space.lg},
});

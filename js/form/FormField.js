import {memo} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useField, useForm} from 'react-final-form';
import {FieldInput} from './inputs/FieldInput';

// A cleared field must stay null or empty, or it would get its default back.
const asGiven = (value) => value;

// A field's state also changes in ways that it does not show, such as by being registered.
const KeptInput = memo(FieldInput);

/**
 * A FieldInput bound to the surrounding form. Its problem shows once a save has been tried, or once the user has moved
 * on from something they typed. One that runs `acrossFields` shows at once, and lapses when any of them changes.
 */
export function FormField({field, problems, ...props}) {
  const {input, meta} = useField(field.key, {parse: asGiven, format: asGiven, allowNull: true});
  const form = useForm();
  const {dirtySinceLastSubmit} = meta.submitError?.acrossFields ? form.getState() : meta;
  const problem = problems ? problems[field.key] : !dirtySinceLastSubmit && meta.submitError;
  const isSettled = meta.submitFailed || problem?.acrossFields || (Boolean(input.value?.length) && !meta.active);
  return (
    <KeptInput
      field={field}
      value={input.value}
      problem={(isSettled && problem) || undefined}
      onChange={useLatestCallback(input.onChange)}
      onChangeOther={form.change}
      onFocus={useLatestCallback(() => input.onFocus())}
      onBlur={useLatestCallback(() => input.onBlur())}
      {...props}
    />
  );
}

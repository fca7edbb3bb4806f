import {useField} from 'react-final-form';
import {FieldInput} from './inputs/FieldInput';

// A cleared field must stay null or empty, or it would get its default back.
const asGiven = (value) => value;

/**
 * A FieldInput bound to the surrounding form. Its problem shows once a save has been tried, or once the user has moved
 * on from something they typed.
 */
export function FormField({field, problems, ...props}) {
  const {input, meta} = useField(field.key, {parse: asGiven, format: asGiven, allowNull: true});
  const isSettled = meta.submitFailed || (Boolean(input.value?.length) && !meta.active);
  const problem = problems ? problems[field.key] : !meta.dirtySinceLastSubmit && meta.submitError;
  return (
    <FieldInput
      field={field}
      value={input.value}
      problem={(isSettled && problem) || undefined}
      onChange={input.onChange}
      onFocus={() => input.onFocus()}
      onBlur={() => input.onBlur()}
      {...props}
    />
  );
}

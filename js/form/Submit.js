import {FORM_ERROR} from 'final-form';
import {errorText} from '../locale/Locale';

/** A form's `onSubmit`: runs `save`, and turns a refusal into its fields' problems or into the form's `submitError`. */
export const submitWith = (save) => async (values) => {
  try {
    await save(values);
    return undefined;
  } catch (error) {
    return error.problems ?? {[FORM_ERROR]: errorText(error)};
  }
};

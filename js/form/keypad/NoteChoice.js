import {Choices} from '../../controls/Choices';
import {useFeedback} from '../../controls/Feedback';
import {Field} from '../../controls/Field';
import {t, translateDefinition} from '../../locale/Locale';
import {shorten} from '../../utilities/Text';

const OWN_WORDS = '';
const LONGEST_TILE = 60;

/** A required note in one tap: one of the field's suggestions, or the user's own words. */
export function NoteChoice({field, heading, value, isMissed, onChange}) {
  const {ask} = useFeedback();
  const label = translateDefinition(field.label);
  const suggestions = field.suggestions.map(translateDefinition);
  const own = suggestions.includes(value) ? null : value;

  async function choose(chosen) {
    const text =
      chosen === OWN_WORDS ? await ask({title: label, label: t('keypad.whatWasDone'), initial: own}) : chosen;
    onChange(text ?? value);
  }

  const options = [
    ...suggestions.map((suggestion) => ({value: suggestion, label: suggestion})),
    {value: OWN_WORDS, label: own ? shorten(own, LONGEST_TILE) : t('keypad.other'), icon: 'pencil-outline'},
  ];
  // The reminder takes the label's place, since below the choices it could be off the screen.
  return (
    <>
      <Field
        label={!isMissed && (heading ?? t('keypad.required', {label}))}
        error={isMissed && t('keypad.noteNeeded')}
      />
      <Choices label={label} options={options} value={own ? OWN_WORDS : value} onChange={choose} />
    </>
  );
}

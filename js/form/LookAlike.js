import {useFormState} from 'react-final-form';
import {Banner} from '../controls/Banner';
import {useFeedback} from '../controls/Feedback';
import {formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, nameOf, summaryOf} from '../records/definitions/Describe';
import {inputOf} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {useLab} from '../store/LabContext';
import {useSteadyLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';

export const lookAlikeWords = (other) => ({
  what: joinParts(nameOf(other), summaryOf(other), chipOf(other)?.label),
  day: other.createdDay && formatDay(other.createdDay),
});

/** Points to the saved record that the one in a form seems to repeat. */
export function LookAlikeNotice({record}) {
  const go = useGo();
  const {submitting, submitSucceeded} = useFormState({subscription: {submitting: true, submitSucceeded: true}});
  const keys = typeOf(record.type).lookAlikes.flatMap(({same, butNot = []}) => [...same, ...butNot]);
  const other = useSteadyLabQuery(
    (lab) => lab.records.lookAlike(record.type, inputOf(record), record.id),
    [record.type, ...keys.map((key) => record.values[key])],
    submitting || submitSucceeded,
  );
  return (
    other && (
      <Banner
        tone="warning"
        title={t('form.lookAlike.title')}
        message={t('form.lookAlike.message', lookAlikeWords(other))}
        action={{label: t('form.lookAlike.open'), onPress: () => go.open(other)}}
      />
    )
  );
}

/** `isMeant(values, id)` resolves to true at once or, if they repeat a saved record, once the user says to go on. */
export function useLookAlikeQuestion() {
  const {records} = useLab();
  const {confirm} = useFeedback();
  const go = useGo();
  return async (values, id) => {
    const other = await records.lookAlike(values.type, values, id);
    if (!other) {
      return true;
    }
    const answer = await confirm({
      title: t('form.lookAlike.title'),
      message: t('form.lookAlike.message', lookAlikeWords(other)),
      otherLabel: t('form.lookAlike.save'),
      confirmLabel: t('form.lookAlike.open'),
    });
    if (answer === true) {
      go.open(other);
    }
    return answer === 'other';
  };
}

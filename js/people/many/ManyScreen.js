import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/Banner';
import {Loading} from '../../controls/Loading';
import {readManyFields} from '../../documents/reading/ManyInput';
import {FieldsScreen} from '../../form/FieldsScreen';
import {OperatorInput} from '../../form/inputs/ChoiceInputs';
import {DateInput} from '../../form/inputs/DateInput';
import {isInactive} from '../../records/definitions/Values';
import {LabScreen} from '../../shell/LabScreen';
import {LinkCard} from '../../shell/LinkCard';
import {useLab, useLabState, useToday} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {dayOf} from '../../utilities/Dates';
import {TermSuggestion} from '../RecordParts';
import {fieldsFor} from './ManyFields';

const STARTING_VALUES = {purpose: 'new', steps: ['authorize'], activities: ['perform_test']};

const TermInput = (props) => (
  <>
    <DateInput {...props} />
    {!props.value && <TermSuggestion {...props.field.term} onChoose={props.onChange} />}
  </>
);

const SignerInput = (props) => (
  <>
    <OperatorInput {...props} />
    {props.field.caution && <Banner tone="warning" message={props.field.caution} />}
  </>
);

/** Route `ManyAtOnce`, which may start with some `{values}`. */
export function ManyScreen({route}) {
  const {t} = useTranslation();
  const lab = useLab();
  const today = useToday();
  const counts = useLabState((state) => state.counts);
  const many = useLabQuery(() => lab.read((scope) => readManyFields(scope)));
  const title = t('people.many.title');

  function fields(values) {
    const {purpose, people, steps, occurredAt, occasion, nextDue} = values;
    const term = {from: occurredAt ? dayOf(occurredAt) : today, occasion};
    const signer = (key) => ({
      Input: SignerInput,
      caution: people?.includes(values[key]) && t(`people.many.own.${key}`),
    });
    const blankMeans = nextDue && steps?.includes('assess') ? 'nextDue' : purpose;
    const extras = {
      people: {...many.people, help: t(`people.many.peopleHelp.${purpose}`)},
      assessor: signer('assessor'),
      grantedBy: signer('grantedBy'),
      nextDue: {Input: TermInput, term},
      validUntil: {Input: TermInput, term, help: t(`people.many.blankMeans.${blankMeans}`)},
    };
    return fieldsFor(values)
      .filter(({key, to}) => !to || key === 'tests' || counts[to] > 0)
      .map((field) => ({...field, ...extras[field.key]}));
  }

  return many ? (
    <FieldsScreen
      title={title}
      fields={fields}
      initialValues={{...STARTING_VALUES, ...route.params.values}}
      onSave={lab.people.recordMany}
    />
  ) : (
    <LabScreen title={title}>
      <Loading />
    </LabScreen>
  );
}

/** On a list, or on the page of the group that it starts with. */
export function ManyLink({record: group}) {
  const {t} = useTranslation();
  return (
    !(group && isInactive(group)) && (
      <LinkCard
        to="ManyAtOnce"
        params={group && {values: {groups: [group.id]}}}
        icon="account-multiple-check-outline"
        title={t('people.many.title')}
        subtitle={t('people.many.hint')}
      />
    )
  );
}

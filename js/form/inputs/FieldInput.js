import {NumberField} from '../../controls/NumberField';
import {errorText, translateDefinition} from '../../locale/Locale';
import {unitOf} from '../../records/definitions/Describe';
import {isRequired} from '../../records/definitions/Values';
import {TableInput} from '../table/TableInput';
import {BoolInput, OperatorInput, SelectInput} from './ChoiceInputs';
import {DateInput} from './DateInput';
import {LinkInput} from './LinkInput';
import {Offers} from './Offers';
import {TextInput} from './TextInput';

function NumberInput({field, frame, record, value, onChange, onFocus, onBlur}) {
  return (
    <NumberField
      {...frame}
      unit={unitOf(field, record)}
      integer={field.integer}
      openEnded={field.openEnded}
      signed={!((field.min ?? field.above) >= 0)}
      placeholder={record.values[field.key]}
      value={String(value ?? '')}
      onChangeText={onChange}
      onFocus={onFocus}
      onBlur={onBlur}
    />
  );
}

const INPUTS = {
  text: TextInput,
  number: NumberInput,
  date: DateInput,
  datetime: DateInput,
  select: SelectInput,
  bool: BoolInput,
  operator: OperatorInput,
  link: LinkInput,
  table: (props) => <TableInput {...props} Input={FieldInput} />,
};

const NO_RECORD = {values: {}, links: {}};

/** The control for any field definition. `record` supplies units and conditions that depend on other fields. */
export function FieldInput({field, problem, record = NO_RECORD, onChangeOther, ...props}) {
  const Input = field.Input ?? INPUTS[field.type];
  const frame = {
    label: translateDefinition(field.label),
    required: isRequired(field, record),
    error: problem && errorText(problem),
    help: field.help && translateDefinition(field.help),
  };
  const take = (offer) => (offer.field ? onChangeOther(offer.field, offer.value) : props.onChange(offer.value));
  return (
    <>
      <Input field={field} frame={frame} record={record} {...props} />
      <Offers problem={problem} onTake={take} />
    </>
  );
}

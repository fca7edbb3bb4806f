import {NumberField} from '../../controls/NumberField';
import {errorText, translateDefinition} from '../../locale/Locale';
import {unitOf} from '../../records/definitions/Describe';
import {isRequired} from '../../records/definitions/Values';
import {BoolInput, OperatorInput, SelectInput} from './ChoiceInputs';
import {DateInput} from './DateInput';
import {LinkInput} from './LinkInput';
import {TextInput} from './TextInput';

function NumberInput({field, frame, record, value, onChange, onFocus, onBlur}) {
  return (
    <NumberField
      {...frame}
      unit={unitOf(field, record)}
      integer={field.integer}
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
};

const NO_RECORD = {values: {}, links: {}};

/** The control for any field definition. `record` supplies units and conditions that depend on other fields. */
export function FieldInput({field, problem, record = NO_RECORD, ...props}) {
  const Input = INPUTS[field.type];
  const frame = {
    label: translateDefinition(field.label),
    required: isRequired(field, record),
    error: problem && errorText(problem),
    help: field.help && translateDefinition(field.help),
  };
  return <Input field={field} frame={frame} record={record} {...props} />;
}

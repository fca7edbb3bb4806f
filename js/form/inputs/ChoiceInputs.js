import {useContext} from 'react';
import {Choices} from '../../controls/Choices';
import {Field} from '../../controls/Field';
import {OptionField} from '../../controls/OptionField';
import {InCell} from '../../controls/TableGrid';
import {t} from '../../locale/Locale';
import {optionLabel} from '../../records/definitions/Describe';
import {optionsOf} from '../../records/definitions/FieldReaders';
import {isBlank} from '../../records/definitions/Values';
import {fullClauseTitle} from '../../records/evidence/Clauses';
import {useOperatorOptions} from '../../shell/OperatorSwitch';
import {useSections} from '../../shell/SectionSwitch';

const MOST_TILES = 6;
const MOST_TICKED_TILES = 8;

// A grid's cell has no room for a button that clears it, so that is one more option.
function Picked({frame, options, ...choice}) {
  const inCell = useContext(InCell);
  const none = inCell && !frame.required && !isBlank(choice.value) ? [{value: null, label: t('controls.clear')}] : [];
  return (
    <OptionField
      {...frame}
      {...choice}
      options={[...options, ...none]}
      onClear={frame.required || inCell ? undefined : () => choice.onChange(null)}
    />
  );
}

function Tiles({frame, ...choice}) {
  return useContext(InCell) ? (
    <Picked frame={frame} {...choice} />
  ) : (
    <Field {...frame}>
      <Choices label={frame.label} clearable={!frame.required} {...choice} />
    </Field>
  );
}

export function SelectInput({field, frame, value, onChange}) {
  const isOffered = (option) => option === value || !field.notOffered?.includes(option);
  const options = optionsOf(field)
    .filter(isOffered)
    .map((option) => ({
      value: option,
      label: optionLabel(field, option),
      detail: field.options === 'clauses' && field.multiple ? fullClauseTitle(option) : undefined,
    }));
  const Input = options.length > (field.multiple ? MOST_TICKED_TILES : MOST_TILES) ? Picked : Tiles;
  return <Input frame={frame} options={options} multiple={field.multiple} value={value} onChange={onChange} />;
}

export function BoolInput({frame, value, onChange}) {
  const options = [
    {value: true, label: t('common.yes')},
    {value: false, label: t('common.no')},
  ];
  return <Tiles frame={frame} options={options} value={value} onChange={onChange} />;
}

export function OperatorInput({field, frame, record, value, onChange}) {
  const multiple = field.each && !record.id;
  const sections = useSections();
  const isColleague = (option) => Boolean(sections?.mine) && sections.ofPerson(option.value) === sections.mine;
  return (
    <Picked
      frame={frame}
      options={useOperatorOptions(value).sort((one, other) => isColleague(other) - isColleague(one))}
      placeholder={field.key === 'operatorId' ? record.links.operatorId?.name : undefined}
      multiple={multiple}
      value={multiple ? [value ?? []].flat() : value}
      onChange={onChange}
    />
  );
}

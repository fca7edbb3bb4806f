import {useState} from 'react';
import {PickerField} from '../../controls/PickerField';
import {PickerSheet} from '../../controls/PickerSheet';
import {formatDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, nounOf, summaryOf, targetNameOf} from '../../records/definitions/Describe';
import {CHOICES_AT_A_TIME} from '../../records/LinkChoices';
import {isPickedBySection} from '../../sections/Sections';
import {useGo} from '../../shell/Go';
import {useSections} from '../../shell/SectionSwitch';
import {useReadOnly} from '../../store/LabContext';
import {useSteadyLabQuery} from '../../store/LabQuery';
import {joinParts, listOf} from '../../utilities/Text';

const MOST_NAMED = 4;

function optionOf(field, record) {
  const chip = chipOf(record);
  const label = targetNameOf(field, record);
  const context = field.to === 'any' ? [nounOf(record), formatDay(record.day)] : [];
  return {
    value: record.id,
    label,
    detail: joinParts(...context, summaryOf(record) === label ? formatDay(record.day) : summaryOf(record)),
    chip: chip?.tone !== 'done' && chip,
  };
}

// What was searched for in vain is the new record's name.
function namedAs(typed, type) {
  const {name, fieldsByKey} = typeOf(type);
  const key = name.includes('title') ? 'title' : name[0];
  return typed && fieldsByKey[key]?.type === 'text' ? {[key]: typed} : {};
}

function TargetSheet({field, title, within, value, onChange, onTouch, onClose}) {
  const go = useGo();
  const canCreate = !useReadOnly() && field.to !== 'any';
  const [query, setQuery] = useState('');
  const [most, setMost] = useState(CHOICES_AT_A_TIME);
  const items = useSteadyLabQuery((lab) => lab.records.linkChoices(field, within, query, most + 1), [query, most]);
  const sections = useSections();
  const mine = !query.trim() && isPickedBySection(field) && sections?.all.find(({id}) => id === sections.mine);
  const create = (typed) =>
    go.add(field.to, {...within, ...namedAs(typed, field.to)}, ({id}) =>
      onChange(field.multiple ? [...value, id] : id),
    );
  return (
    <PickerSheet
      visible={Boolean(items)}
      title={title}
      options={items?.slice(0, most).map((record) => optionOf(field, record))}
      multiple={field.multiple}
      value={value}
      onChange={onChange}
      onTouch={onTouch}
      onClose={onClose}
      onSearch={setQuery}
      onMore={items?.length > most ? () => setMost(3 * most) : undefined}
      note={mine && t('sections.searchTheRest', mine)}
      onCreate={canCreate ? create : undefined}
      emptyText={t('form.nothingToLink')}
    />
  );
}

const readTargets = (lab, ids) =>
  lab.read(async ({records}) => records.link(await records.getMany(ids, {deleted: true, withoutLinks: true})));

export function LinkInput({field, frame, record, value, onChange, onTouch}) {
  const [isOpen, setOpen] = useState(false);
  const ids = [value || []].flat();
  const known = [record.links[field.key]].flat().filter((target) => ids.includes(target?.id));
  const read = useSteadyLabQuery(readTargets, [ids], ids.length === 0);
  const targets = read?.filter((target) => ids.includes(target.id)) ?? known;
  return (
    <>
      <PickerField
        {...frame}
        text={
          targets.length > MOST_NAMED
            ? t('form.chosen', {total: targets.length})
            : listOf(targets.map((target) => targetNameOf(field, target)))
        }
        onPress={() => setOpen(true)}
        onClear={frame.required ? undefined : () => onChange(null)}
      />
      {isOpen && (
        <TargetSheet
          field={field}
          title={frame.label}
          within={field.within ? {[field.within]: record.values[field.within]} : {}}
          value={field.multiple ? ids : value}
          onChange={onChange}
          onTouch={onTouch}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

LinkInput.readAhead = ({read}, {value}) => read(readTargets, [[value]]);

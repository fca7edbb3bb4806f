import {useTranslation} from 'react-i18next';
import {Button} from '../../controls/Button';
import {Dropdown} from '../../controls/Dropdown';
import {OptionField} from '../../controls/OptionField';
import {TileRow} from '../../controls/TileRow';
import {t as text} from '../../locale/Locale';
import {listStaff} from '../../people/Staff';
import {nameOf} from '../../records/definitions/Describe';
import {readSections} from '../../sections/Sections';
import {byName, distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';

const MOST_NAMED = 3;

function ManyInput({field: {key, choices, sections}, frame, value, onChange}) {
  const {t} = useTranslation();
  const chosen = value ?? [];
  const add = (sectionId) =>
    onChange(
      distinct([
        ...chosen,
        ...choices.filter((one) => !sectionId || one.section === sectionId).map((one) => one.value),
      ]),
    );
  const all = t(`documents.many.all.${key}`);
  return (
    <>
      <OptionField
        {...frame}
        {...(chosen.length > MOST_NAMED && {text: t(`documents.many.${key}`, {total: chosen.length})})}
        multiple
        options={choices}
        value={chosen}
        onChange={onChange}
        onClear={() => onChange([])}
      />
      <TileRow>
        {sections.length > 0 ? (
          <Dropdown
            label={t(`documents.many.bySection.${key}`)}
            options={[...sections, {value: '', label: t('sections.all')}]}
            onChange={add}
          />
        ) : (
          <Button kind="text" label={all} onPress={() => add()} />
        )}
      </TileRow>
    </>
  );
}

const SectionsInput = ({field, frame, value, onChange}) => (
  <OptionField {...frame} multiple options={field.sections} value={value ?? []} onChange={onChange} />
);

/** The form fields that take several `documents` (those of a filter), `people` on the staff, or `sections`. */
export async function readManyFields(scope, documentFilter) {
  const {all, of, ofPerson} = await readSections(scope);
  const sections = all.map(({id, name}) => ({value: id, label: name}));
  const choice = (value, label, section, detail) => ({
    value,
    label,
    section,
    detail: joinParts(detail, all.find(({id}) => id === section)?.name),
  });
  const field = (key, Input, choices) => ({
    key,
    label: text(`documents.many.labels.${key}`),
    required: true,
    Input,
    choices,
    sections,
  });

  const documents = (
    documentFilter ? await scope.records.find({of: 'document', withoutLinks: true, ...documentFilter}) : []
  )
    .map((document) => choice(document.id, nameOf(document), of(document), document.values.versionName))
    .sort((one, other) => byName(one.label, other.label));
  const people = (await listStaff(scope))
    .filter(({isOnStaff}) => isOnStaff)
    .map(({operator: {id, name}}) => choice(id, name, ofPerson(id)));
  return {
    documents: field('documents', ManyInput, documents),
    people: field('people', ManyInput, people),
    sections: sections.length > 0 && field('sections', SectionsInput),
  };
}

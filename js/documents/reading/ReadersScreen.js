import {useTranslation} from 'react-i18next';
import {Loading} from '../../controls/Loading';
import {FieldsScreen} from '../../form/FieldsScreen';
import {typeOf} from '../../records/definitions/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {useLab} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {OWN_SECTION, READERS} from './Assigning';
import {readManyFields} from './ManyInput';
import {readReadingLists} from './ReadingLists';

const {owner, section, readers} = typeOf('document').fieldsByKey;
const BY_SECTION = [OWN_SECTION, 'sections'];

async function startOf(scope, id) {
  const many = await readManyFields(scope, !id && {inUse: true});
  const document = id && (await scope.records.get(id));
  if (!document) {
    return {many, values: {}};
  }
  const {kind, ids, operators} = (await readReadingLists(scope))(document);
  const values = {
    readers: document.values.readers ?? (many.sections ? OWN_SECTION : kind),
    sections: kind === 'sections' ? ids : undefined,
    people: kind === 'people' ? operators.map((operator) => operator.id) : undefined,
    owner: document.values.owner,
    section: document.values.section,
  };
  return {many, values, code: document.values.code};
}

/** Route `DocumentReaders`: who reads and looks after the document `{id}` or, with none, several at once. */
export function ReadersScreen({route}) {
  const {id} = route.params;
  const {t} = useTranslation();
  const lab = useLab();
  const start = useLabQuery(() => lab.read((scope) => startOf(scope, id)), [id]);
  const title = start?.code ? t('documents.readers.titleOf', {code: start.code}) : t('documents.readers.title');
  if (!start) {
    return (
      <LabScreen title={title}>
        <Loading />
      </LabScreen>
    );
  }
  const {many, values: saved} = start;
  const options = READERS.filter((option) => many.sections || !BY_SECTION.includes(option));
  const fieldsFor = (values) =>
    [
      !id && {...many.documents, help: t('documents.readers.blankStays')},
      {
        ...readers,
        options,
        required: Boolean(id),
        help: t(`documents.readers.${values.readers === OWN_SECTION ? 'ownSection' : 'noRevision'}`),
      },
      many[values.readers],
      many.sections && section,
      owner,
    ].filter(Boolean);

  function save(values) {
    const changed = (key) => ((values[key] ?? undefined) === saved[key] ? undefined : values[key]);
    return lab.documents.assign({
      ...values,
      documents: id ? [id] : values.documents,
      readers: many[values.readers] ? values.readers : changed('readers'),
      owner: changed('owner'),
      section: changed('section'),
    });
  }

  return <FieldsScreen title={title} fields={fieldsFor} initialValues={saved} onSave={save} />;
}

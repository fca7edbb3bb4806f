import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {nameOf} from '../../records/definitions/Describe';
import {readFields} from '../../records/definitions/FieldReaders';
import {selectOperators} from '../../records/operators/OperatorQueries';
import {linkedRecords} from '../../records/reading/LinkQueries';
import {diffOf} from '../../records/writing/Changes';
import {refuseProblems} from '../../utilities/Errors';
import {byName} from '../../utilities/Lists';

/** A document that stores no `readers` is read by its own section. */
export const OWN_SECTION = 'its_section';

export const READERS = [OWN_SECTION, ...typeOf('document').fieldsByKey.readers.options];

/** A field for `readFields` that takes the ids of some of these. */
export const choiceAmong = (key, things, more) => ({key, type: 'select', options: things.map(({id}) => id), ...more});

async function readAssignment(scope, input) {
  const all = (of, filter) => scope.records.find({of, withoutLinks: true, ...filter});
  const [operators, sections] = [await selectOperators(scope), await all('section')];
  const {values, problems} = readFields(
    [
      choiceAmong('documents', await all('document', {inUse: true}), {multiple: true, required: true}),
      {key: 'readers', type: 'select', options: READERS},
      choiceAmong('sections', sections, {multiple: true, required: input.readers === 'sections'}),
      choiceAmong('people', operators, {multiple: true, required: input.readers === 'people'}),
      choiceAmong('owner', operators),
      choiceAmong('section', sections),
    ],
    input,
  );
  refuseProblems(problems);
  const names = new Map([
    ...operators.map(({id, name}) => [id, name]),
    ...sections.map((one) => [one.id, nameOf(one)]),
  ]);
  return {...values, namesOf: (ids) => ids.map((id) => names.get(id)).sort(byName)};
}

async function setReaders(scope, {documents, readers, sections, people, namesOf}) {
  const [key, wanted] = {sections: ['readerSection', sections], people: ['person', people]}[readers] ?? [null, []];
  const listed = await linkedRecords(scope, ['document_reader'], documents, 'document');
  const dropped = [...listed.values()].flat().filter(({values}) => !wanted.includes(values[key]));
  if (dropped.length > 0) {
    const ids = dropped.map(({id}) => id);
    await scope.removeMany(ids, t('documents.readers.dropped'));
  }
  const missingFrom = (document) =>
    wanted.filter((id) => !listed.get(document)?.some(({values}) => values[key] === id));
  await scope.addMany(
    'document_reader',
    documents.flatMap((document) => missingFrom(document).map((id) => ({document, [key]: id}))),
  );
  for (const id of documents) {
    const had = (listed.get(id) ?? []).map(({values}) => values.readerSection ?? values.person);
    const beside = diffOf({namedReaders: namesOf(had)}, {namedReaders: namesOf(wanted)});
    await scope.amend(id, {readers: readers === OWN_SECTION ? null : readers}, {beside});
  }
}

/**
 * Changes who reads and looks after some `documents`, which takes no revision: their `readers`, with the `sections` or
 * `people` that those name, their `owner` and their `section`. What is not given stays as it is, and null clears.
 */
export async function assign(scope, input) {
  const values = await readAssignment(scope, input);
  if (values.readers) {
    await setReaders(scope, values);
  }
  const changes = ['owner', 'section'].filter((key) => input[key] !== undefined).map((key) => [key, values[key]]);
  if (changes.length > 0) {
    // A document follows its standing version. An open revision changes too, or publishing it would undo this.
    const versions = await linkedRecords(scope, ['document_version'], values.documents, 'document');
    for (const version of [...versions.values()].flat().filter((one) => one.values.state !== 'obsolete')) {
      await scope.amend(version.id, Object.fromEntries(changes));
    }
  }
}

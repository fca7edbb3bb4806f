import {documentListRows} from '../../js/documents/DocumentList';
import {documentsReadBy, unreadInForce, unreadPage} from '../../js/documents/reading/Unread';
import {newVersionOf} from '../../js/documents/Versions';
import {unreadDocuments} from '../../js/gaps/checks/UnreadDocuments';
import {changeLinesOf} from '../../js/records/history/EntryText';
import {saveOperator} from '../../js/records/operators/Operators';
import {labWithSections} from '../sections/SectionLab';
import {moveClock, pickFile, problemsOf} from '../support/TestLab';
import {by, IN_FORCE} from './DocumentLab';

async function labWithSop() {
  const made = await labWithSections();
  const {lab, chemistry} = made;
  const {id} = await lab.records.add('document', {...IN_FORCE, section: chemistry.id});
  return {
    ...made,
    id,
    assign: (input) => lab.documents.assign({documents: [id], ...input}),
    unread: async () => (await lab.documents.unread()).flatMap(({operators}) => operators.map(({name}) => name)),
    gaps: async () => (await lab.read(unreadDocuments)).map(({title, detail}) => [title, detail]),
  };
}

describe('a document’s readers', () => {
  test('are at first its section, whoever is in that today, or everyone if it has none', async () => {
    const {lab, chemistry, haematology, jun, hire, assign, unread} = await labWithSop();
    expect(await unread()).toEqual(['Jun Tan']);

    await hire('Ana Reyes', chemistry);
    await lab.records.update(jun.profile.id, {section: haematology.id});
    expect(await unread()).toEqual(['Ana Reyes']);

    await assign({section: null});
    expect(await unread()).toHaveLength(4);
  });

  test('can be everyone, some sections, some people or nobody, and every view agrees', async () => {
    const {lab, id, chemistry, haematology, maya, rita, assign, unread, gaps} = await labWithSop();
    const cases = [
      [{readers: 'everyone'}, ['Jun Tan', 'Maya Okafor', 'Rita Silva']],
      [{readers: 'sections', sections: [chemistry.id, haematology.id]}, ['Jun Tan', 'Rita Silva']],
      [{readers: 'sections', sections: [haematology.id]}, ['Rita Silva']],
      [{readers: 'people', people: [maya.id], sections: [haematology.id]}, ['Maya Okafor']],
      [{readers: 'nobody', people: [rita.id]}, []],
      [{readers: 'its_section'}, ['Jun Tan']],
    ];
    for (const [input, names] of cases) {
      await assign(input);
      const [headings, row] = await lab.read(documentListRows);
      const {readers, versions} = await lab.inspector.documents.detail(id);

      expect(await unread()).toEqual(names);
      expect(readers.map(({operator}) => operator.name)).toEqual(names);
      expect(row[headings.indexOf('Not yet read by')] ?? '').toBe(names.join(', '));
      expect((await gaps()).map(([, detail]) => detail).join()).toBe(names.join(', '));
      expect(await lab.documents.unread(rita.id)).toHaveLength(Number(names.includes(rita.name)));
      expect(versions).toHaveLength(1);
    }
  });

  test('lose a leaver after their last day, and a list that is left empty is a gap', async () => {
    const {lab, jun, assign, unread, gaps} = await labWithSop();
    await assign({readers: 'people', people: [jun.id]});
    await lab.records.update(jun.profile.id, {leftOn: '2026-03-05'});
    expect(await unread()).toEqual(['Jun Tan']);

    await moveClock(lab, '2026-03-06');
    expect(await unread()).toEqual([]);
    expect(await gaps()).toEqual([['No readers: SOP-014 · Sample receipt', expect.any(String)]]);
  });

  test('and its owner change with no revision, and outlast one that was already open', async () => {
    const {lab, id, jun, rita, assign, unread} = await labWithSop();
    await lab.documents.acknowledge(id, by(jun));
    await lab.records.add('document_version', {...newVersionOf(await lab.records.get(id)), changeNote: 'New limits'});
    await assign({readers: 'people', people: [jun.id, rita.id], owner: rita.id});
    expect((await lab.records.get(id)).values).toMatchObject({owner: rita.id, version: '3'});
    expect(await unread()).toEqual(['Rita Silva']);

    await lab.documents.submit(id);
    await lab.documents.approve(id, by(jun));
    await lab.documents.publish(id);
    expect((await lab.records.get(id)).values).toMatchObject({owner: rita.id, version: '4'});
    expect(await unread()).toEqual(['Jun Tan', 'Rita Silva']);
    expect((await lab.history.page()).entries.flatMap(({changes}) => changes)).toContainEqual({
      label: 'Readers',
      from: '',
      to: 'Some people',
    });
  });

  test('are in its history by name, with one entry for each change', async () => {
    const {lab, id, haematology, jun, rita, assign} = await labWithSop();
    await assign({readers: 'people', people: [rita.id, jun.id]});
    await assign({readers: 'people', people: [jun.id, rita.id]});
    await assign({readers: 'people', people: [rita.id]});
    await assign({readers: 'sections', sections: [haematology.id]});

    const entries = await lab.inspector.documents.history((await lab.documents.detail(id)).version);
    expect(entries.filter(({entityId}) => entityId === id).map(changeLinesOf)).toEqual([
      ['Readers: Some people → Some sections', 'Reading list: Rita Silva → Haematology'],
      ['Reading list: Jun Tan, Rita Silva → Rita Silva'],
      ['Readers: Some people', 'Reading list: Jun Tan, Rita Silva'],
    ]);
    expect(entries.at(-1).action).toBe('create');
  });

  test('must be named, and cannot be changed by an inspector', async () => {
    const {lab, id, assign} = await labWithSop();

    expect(await problemsOf(assign({readers: 'people', people: [], owner: id}))).toEqual({
      people: 'problems.required',
      owner: 'problems.notAnOption',
    });
    await expect(lab.inspector.documents.assign({documents: [id], readers: 'nobody'})).rejects.toMatchObject({
      key: 'errors.readOnly',
    });
  });
});

describe('reading signed on paper', () => {
  test('is recorded for many people and documents at once, marked, and deleted as one', async () => {
    const {lab, id, maya, jun, rita, unread} = await labWithSop();
    const manual = await lab.records.add('document', {...IN_FORCE, code: 'QM-1'});
    await lab.documents.acknowledge(id, by(jun));
    const input = {documents: [id, manual.id], people: [jun.id, rita.id], signedOn: '2026-02-01'};

    const {paper, count} = await lab.documents.recordOnPaper(input);

    expect([count, await unread()]).toEqual([3, ['Maya Okafor']]);
    expect(await lab.read((scope) => documentsReadBy(scope, jun.id))).toMatchObject([
      {version: {values: {reference: 'QM-1 v3'}}, paper: {operatorId: maya.id, values: {signedOn: '2026-02-01'}}},
      {version: {values: {reference: 'SOP-014 v3'}}, paper: undefined},
    ]);
    await expect(lab.documents.recordOnPaper(input)).rejects.toMatchObject({key: 'documents.paper.nothingNew'});
    await expect(lab.records.update(paper.id, {signedOn: '2026-01-01'})).rejects.toMatchObject({
      key: 'documents.paper.final',
    });

    await lab.records.update(paper.id, {attachments: [await pickFile(lab)]});
    expect(await lab.attachments.of(paper.id)).toHaveLength(1);

    await lab.records.remove(paper.id, 'The wrong sheet');
    expect(await lab.records.find({of: 'document_read'})).toMatchObject([{operatorId: jun.id}]);
  });

  test('is refused whole if it is older than a version in force', async () => {
    const {lab, id, jun} = await labWithSop();

    await expect(
      lab.documents.recordOnPaper({documents: [id], people: [jun.id], signedOn: '2026-01-05'}),
    ).rejects.toMatchObject({key: 'documents.paper.tooEarly'});
    expect(await lab.records.count({of: ['paper_reading', 'document_read']})).toBe(0);
  });

  test('is the only way to acknowledge for someone else', async () => {
    const {lab, id, maya, jun} = await labWithSop();
    const {version} = await lab.documents.detail(id);

    expect((await lab.records.add('document_read', {version: version.id, reader: jun.id})).values.reader).toBe(maya.id);
  });
});

test('what is sent to find unread documents grows with staff plus documents, not with their product', async () => {
  const {lab} = await labWithSections();
  const many = Array.from({length: 40}, (_, index) => index);
  await lab.write(async (scope) => {
    for (const index of many) {
      await saveOperator(scope, {name: `Nurse ${index}`});
      await scope.add('document', {...IN_FORCE, code: `SOP-${index}`});
    }
  });

  const sql = jest.fn(lab.database.sql);
  const unread = await lab.read((scope) => unreadInForce({...scope, sql}));

  expect(unread.flatMap(({operators}) => operators())).toHaveLength(43 * 40);
  expect(sql.mock.calls.flatMap(([, params = []]) => params).join('').length).toBeLessThan((43 + 40) * 45);
});

test('unread documents come a page at a time, each with just those of its readers who have not read it', async () => {
  const {lab, chemistry, maya, jun, rita} = await labWithSections();
  const people = [jun, maya, rita];
  const expected = [];
  for (let n = 0; n < 16; n++) {
    const section = n < 8 ? undefined : chemistry.id;
    const {id} = await lab.records.add('document', {...IN_FORCE, code: `SOP-${n}`, section});
    const read = people.filter((_, place) => Math.floor(n / 2 ** place) % 2);
    for (const person of read) {
      await lab.documents.acknowledge(id, by(person));
    }
    const unread = (section ? [jun] : people).filter((person) => !read.includes(person));
    expected.unshift(...(unread.length > 0 ? [[id, ...unread.map(({name}) => name)]] : []));
  }
  const linesOf = (items) =>
    items.map(({version, operators}) => [version.values.document, ...operators.map(({name}) => name)]);
  const first = await lab.read((scope) => unreadPage(scope, undefined, 0, 6));
  const second = await lab.read((scope) => unreadPage(scope, undefined, first.next, 6));

  expect([first.total, first.next, second.next]).toEqual([11, 6, false]);
  expect(linesOf([...first.items, ...second.items])).toEqual(expected);
  for (const {id, name} of people) {
    expect(linesOf(await lab.documents.unread(id))).toEqual(
      expected.filter((line) => line.includes(name)).map(([document]) => [document, name]),
    );
  }
});

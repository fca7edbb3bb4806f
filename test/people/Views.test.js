import fc from 'fast-check';
import {readPeople} from '../../js/people/Authorizations';
import {peoplePage, staffWithGrants} from '../../js/people/Coverage';
import {matrixPage, staffMatrix} from '../../js/people/matrix/Matrix';
import {readPeopleByWork} from '../../js/people/PeopleByWork';
import {ASSESSMENT, AUTHORIZATION, personStanding} from '../../js/people/PersonStanding';
import {listStaff} from '../../js/people/Staff';
import {summaryOf} from '../../js/records/definitions/Describe';
import {onlyDay} from '../../js/standing/Problems';
import {openGroupLab} from '../groups/GroupLab';
import {labWithSections} from '../sections/SectionLab';
import {addSample} from '../support/Samples';
import {currentOperator, moveClock, openTestLab} from '../support/TestLab';

const numbered = (count, name) => Array.from({length: count}, (_, n) => ({name: `${name} ${n + 1}`}));

async function pagesOf(lab, readPage, cursor) {
  const page = await lab.read((scope) => readPage(scope, cursor));
  return [page, ...(page.next ? await pagesOf(lab, readPage, page.next) : [])];
}

/** Each standing that has a record behind it, from the records about this work alone, and from all records. */
const bothWays = (lab, work) =>
  lab.read(async (scope) => {
    const peopleFor = await readPeopleByWork(scope, await listStaff(scope), [work]);
    return [peopleFor(work), await readPeople(scope, onlyDay(scope.today))].map((people) =>
      people
        .map((person) => ({name: person.operator.name, ...personStanding(person, work, scope.today)}))
        .filter(({problems, authorization}) => authorization || problems[0].record),
    );
  });

describe('reading only the records about some work', () => {
  const entry = fc.record({
    person: fc.nat(2),
    test: fc.nat(2),
    place: fc.nat(4),
    kind: fc.constantFrom('grant', 'grant', 'lapsing', 'revoked', 'competent', 'not_competent'),
  });
  const stories = fc.sample(fc.array(entry, {minLength: 25, maxLength: 25}), {numRuns: 6, seed: 1});

  test.each(stories.map((story, n) => [n, story]))('gives the standings that all records do: %i', async (n, story) => {
    const {lab, add, group, meters, test: glucose, maya, move} = await openGroupLab();
    const ketones = await add('test_menu', {name: 'Ketones', device: meters[2].id});
    const people = await Promise.all(numbered(3, 'Nurse').map((nurse) => lab.operators.save(nurse)));
    const tests = [{test: glucose.id}, {test: ketones.id}, {}];
    const places = [...meters.map(({id}) => ({device: id})), {group}, {}];
    for (const {person, test, place, kind} of story.filter((one) => one.test < 2 || one.place < 4)) {
      const about = {person: people[person].id, ...tests[test], ...places[place]};
      const end = {lapsing: {validUntil: '2026-03-05'}, revoked: {revokedOn: '2026-03-02'}}[kind];
      await (kind.endsWith('competent')
        ? add(ASSESSMENT, {...about, assessor: maya, outcome: kind})
        : add(AUTHORIZATION, {...about, activity: 'perform_test', ...end}));
    }
    await moveClock(lab, '2026-03-09');
    await lab.records.update(ketones.id, {device: meters[n % 3].id});
    await move(meters[1], n % 2 ? group : null);

    for (const work of [...tests.slice(0, -1), ...places.slice(0, -1)]) {
      const [narrow, whole] = await bothWays(lab, {...work, activity: 'perform_test'});
      expect(narrow).toEqual(whole);
    }
  });

  test('still sees a failure in a test that has since moved off the device', async () => {
    const {lab, add, meters, maya, authorize} = await openGroupLab();
    const {id: person} = await lab.operators.save({name: 'Jun Tan'});
    const {id: test} = await add('test_menu', {name: 'Ketones', device: meters[2].id});
    await authorize({person, test, device: meters[2].id});
    await add(ASSESSMENT, {person, test, assessor: maya, outcome: 'not_competent'});
    await lab.records.update(test, {device: meters[0].id});

    const [narrow, whole] = await bothWays(lab, {device: meters[2].id, activity: 'perform_test'});
    expect(narrow).toMatchObject([{problems: [{reason: 'notCompetent'}]}]);
    expect(narrow).toEqual(whole);
  });
});

test('the matrix comes a page at a time, with work that nobody does after the last', async () => {
  const lab = await openTestLab({today: '2026-03-02'});
  const jun = await lab.operators.save({name: 'Jun Tan'});
  const tests = await lab.records.addMany('test_menu', numbered(50, 'Test'));
  const [done, undone] = [tests.filter((_, n) => n % 5), tests.filter((_, n) => n % 5 === 0)];
  for (const {id} of done) {
    await addSample(lab, AUTHORIZATION, {person: jun.id, activity: 'perform_test', test: id});
  }
  const view = {by: 'test', activity: 'perform_test'};
  const lineOf = ({name, cells}) => [name, ...cells.map(({status}) => status)];
  const pages = await pagesOf(lab, (scope, cursor) => matrixPage(scope, view, cursor));

  expect(pages.map(({items}) => items.length)).toEqual([16, 16, 18]);
  expect(pages.flatMap(({items}) => items.map(lineOf))).toEqual([
    ...done.map(({values}) => [values.name, 'authorized', 'none']),
    ...undone.map(({values}) => [values.name, 'none', 'none']),
  ]);

  const found = await lab.read((scope) => staffMatrix(scope, {...view, query: 'maya 42'}));
  expect(found.staff).toEqual([currentOperator(lab)]);
  expect(found.rows.map(lineOf)).toEqual([['Test 42', 'none']]);

  await lab.operators.save({...jun, active: false});
  const emptied = await pagesOf(lab, (scope, cursor) => matrixPage(scope, view, cursor));
  expect(emptied.map(({items}) => items.length)).toEqual([50]);
});

test('People comes a page at a time, the staff before those who have left', async () => {
  const lab = await openTestLab({today: '2026-03-02'});
  const nurses = await Promise.all(numbered(20, 'Nurse').map((nurse) => lab.operators.save(nurse)));
  await addSample(lab, AUTHORIZATION, {person: nurses[19].id, activity: 'perform_test', scope: 'Films'});
  await lab.operators.save({...nurses[0], active: false});
  const pages = await pagesOf(lab, peoplePage);
  const people = pages.flatMap(({items}) => items);
  const lineOf = ({operator, grants}) => [operator.name, grants?.map(({status}) => status)];

  expect(pages.map(({items}) => items.length)).toEqual([15, 6]);
  expect(people.slice(-2).map(lineOf)).toEqual([
    ['Nurse 20', ['authorized']],
    ['Nurse 1', undefined],
  ]);
  expect(people.slice(0, -1).map(lineOf)).toEqual(
    (await lab.read((scope) => staffWithGrants(scope, ({isOnStaff}) => isOnStaff))).map(lineOf),
  );
  expect(people.flatMap(({heads}, place) => (heads ? [[place, heads]] : []))).toEqual([
    [0, 20],
    [20, 1],
  ]);
});

test('People names each person’s section, also once they have left', async () => {
  const {lab, rita} = await labWithSections();
  await lab.records.update(rita.profile.id, {leftOn: '2026-03-05'});
  await moveClock(lab, '2026-03-09');
  const {items} = await lab.read(peoplePage);

  expect(items.map(({profile}) => profile && summaryOf(profile))).toEqual(['Chemistry', undefined, 'Haematology']);
});

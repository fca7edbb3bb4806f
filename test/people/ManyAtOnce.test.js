import {strFromU8} from 'fflate';
import {searchMatrix} from '../../js/people/matrix/MatrixSearch';
import {matrixSheet} from '../../js/reports/sheets/MatrixSheet';
import {openGroupLab} from '../groups/GroupLab';
import {moveClock, problemsOf} from '../support/TestLab';

async function openWard() {
  const bench = await openGroupLab();
  const {lab, maya, group} = bench;
  const people = [
    (await lab.operators.save({name: 'Ana Reyes'})).id,
    (await lab.operators.save({name: '=Ben Cole'})).id,
  ];
  const form = {
    purpose: 'new',
    steps: ['authorize'],
    people,
    groups: [group],
    activities: ['perform_test'],
    grantedBy: maya,
  };
  return {...bench, people, record: (values) => lab.people.recordMany({...form, ...values})};
}

test('one form trains, assesses and authorizes each person for each piece of work', async () => {
  const {add, maya, people, record} = await openWard();
  const urea = await add('test_menu', {name: 'Urea'});

  const records = await record({
    steps: ['train', 'assess', 'authorize'],
    tests: [urea.id],
    activities: ['perform_test', 'release_results'],
    topic: 'Bedside testing',
    trainingOutcome: 'passed',
    assessor: maya,
    methods: ['blindSample'],
    outcome: 'competent',
    nextDue: '2026-09-02',
  });

  const [training, assessments, grants] = ['technical', 'assessment', 'authorization'].map((kind) =>
    records.filter((one) => one.kind === kind),
  );
  expect([training.length, assessments.length, grants.length]).toEqual([4, 4, 8]);
  expect(training[3].values).toMatchObject({person: people[1], topic: 'Bedside testing', outcome: 'passed'});
  expect(assessments[0].values).toMatchObject({test: urea.id, blindSample: true, outcome: 'competent'});
  for (const {values, links} of grants) {
    expect(values.validUntil).toBe('2026-09-02');
    expect(['person', 'test', 'group'].filter((key) => links.basis.values[key] !== values[key])).toEqual([]);
  }
});

test('a refusal names the field, and saves nothing', async () => {
  const {lab, maya, record} = await openWard();
  const assessed = {steps: ['assess', 'authorize'], assessor: maya};

  expect(await problemsOf(record({groups: [], people: []}))).toEqual({
    people: 'problems.required',
    tests: 'people.many.noWork',
  });
  expect(await problemsOf(record(assessed))).toEqual({outcome: 'problems.required'});
  expect(await problemsOf(record({...assessed, outcome: 'not_competent'}))).toEqual({outcome: 'people.many.failed'});
  expect(Object.keys(await problemsOf(record({...assessed, outcome: 'competent', validUntil: '2026-01-01'})))).toEqual([
    'validUntil',
  ]);
  await expect(record({tests: Array.from({length: 2600}, (_, n) => `test ${n}`)})).rejects.toThrow(
    'people.many.tooMany',
  );
  expect(await lab.records.count({of: 'competency'})).toBe(0);
});

test('a renewal gives what each holds its last term again, and passes over what was revoked or failed', async () => {
  const {lab, add, group, meters, people, record} = await openWard();
  await record({validUntil: '2026-09-02'});
  const [kept, revoked] = await record({groups: [], devices: [meters[2].id], validUntil: '2027-03-02'});
  await lab.records.update(revoked.id, {revokedOn: '2026-03-02'});
  await moveClock(lab, '2026-09-10');

  const renewed = await record({purpose: 'renew', groups: []});
  expect(renewed.map(({links, values}) => `${links.person.name} ${values.validUntil}`).sort()).toEqual([
    '=Ben Cole 2027-03-10',
    'Ana Reyes 2027-03-10',
    'Ana Reyes 2027-09-10',
  ]);
  expect((await lab.records.get(kept.id)).values.standing).toBe('replaced');
  expect(await record({purpose: 'renew', validUntil: '2028-01-01'})).toHaveLength(2);

  await add('competency.assessment', {person: people[1], group, outcome: 'not_competent'});
  expect(await problemsOf(record({purpose: 'renew'}))).toEqual({people: 'people.many.nothingToRenew'});
  await moveClock(lab, '2028-02-01');
  expect(await problemsOf(record({purpose: 'renew'}))).toEqual({people: 'people.many.nothingToRenew'});
});

test.each([
  ['', 'Ana Reyes,Maya Okafor', 'Glucose,Urea'],
  ['ana', 'Ana Reyes', 'Glucose,Urea'],
  ['analys', 'Ana Reyes,Maya Okafor', 'Urea'],
  ['okaf', 'Maya Okafor', 'Glucose,Urea'],
  ['gluc maya', 'Maya Okafor', 'Glucose'],
  ['Ana Reyes urea', 'Ana Reyes', 'Urea'],
  ['sodium', 'Ana Reyes,Maya Okafor', ''],
])('searching the matrix for “%s”', (query, people, work) => {
  const matrix = {
    staff: [{name: 'Ana Reyes'}, {name: 'Maya Okafor'}],
    rows: [
      {name: 'Glucose', detail: 'Meters'},
      {name: 'Urea', detail: 'Analyser'},
    ],
  };
  const {staff, rows} = searchMatrix(matrix, query);

  expect(staff.map(({name}) => name).join()).toBe(people);
  expect(rows.map(({name}) => name).join()).toBe(work);
});

test('the matrix exports what it shows', async () => {
  const {lab, record} = await openWard();
  await record({validUntil: '2027-03-02'});
  const view = {by: 'test', activity: 'perform_test'};

  await lab.reports.send(await lab.reports.matrixCsv(view), 'share');
  expect(strFromU8(lab.device.sharer.shared.at(-1).bytes).trim().split('\r\n')).toEqual([
    'Staff member,Glucose · Meters',
    "'=Ben Cole,Authorized · 2027-03-02",
    'Ana Reyes,Authorized · 2027-03-02',
    'Maya Okafor,',
  ]);
  expect((await matrixSheet(lab.inspector, {...view, query: 'ana'})).blocks).toMatchObject([
    {heading: 'Glucose · Meters', rows: [[{text: 'Ana Reyes'}, {text: '2 Mar 2027'}, {chip: {label: 'Authorized'}}]]},
  ]);
});

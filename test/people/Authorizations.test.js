import {performing, readPeople} from '../../js/people/Authorizations';
import {cautionsOf} from '../../js/people/Cautions';
import {staffWithGrants} from '../../js/people/Coverage';
import {staffMatrix} from '../../js/people/matrix/Matrix';
import {personStanding} from '../../js/people/PersonStanding';
import {chipOf} from '../../js/records/definitions/Describe';
import {onlyDay} from '../../js/standing/Problems';
import {addSample} from '../support/Samples';
import {at, currentOperator, moveClock, openTestLab, problemsOf} from '../support/TestLab';

let lab, maya, jun, analyser, glucose, potassium;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
  maya = currentOperator(lab);
  jun = await lab.operators.save({name: 'Jun Tan'});
  analyser = await addSample(lab, 'equipment', {name: 'Analyser A'});
  glucose = await lab.records.add('test_menu', {name: 'Glucose', device: analyser.id});
  potassium = await lab.records.add('test_menu', {name: 'Potassium', device: analyser.id});
});

const authorize = (values) =>
  lab.records.add('competency.authorization', {
    person: jun.id,
    activity: 'perform_test',
    grantedBy: maya.id,
    test: glucose.id,
    ...values,
  });

async function heldOn(day, work = {test: glucose.id}) {
  const people = await lab.read((scope) => readPeople(scope, onlyDay(day)));
  const standings = people.map((person) => personStanding(person, performing(work), day));
  return standings.filter(({problems}) => problems.length === 0).map(({authorization}) => authorization.id);
}

async function shownAs({id}) {
  const record = await lab.records.get(id);
  return [record.values.current, chipOf(record).label];
}

async function matrixOf(by, activity = 'perform_test') {
  const {staff, rows} = await lab.inspector.read((scope) => staffMatrix(scope, {by, activity}));
  return [staff.map(({name}) => name), ...rows.map(({name, cells}) => [name, ...cells.map(({status}) => status)])];
}

test('an authorization holds from its grant through its last valid day', async () => {
  const granted = await authorize({validUntil: '2026-03-31'});

  await moveClock(lab, '2026-03-31');
  expect(await shownAs(granted)).toEqual([true, 'Granted']);
  await moveClock(lab, '2026-04-01');
  expect(await shownAs(granted)).toEqual([false, 'Lapsed']);
  expect(await heldOn('2026-03-04')).toEqual([]);
  expect(await heldOn('2026-03-05')).toEqual([granted.id]);
});

test('a revocation ends it that day and leaves earlier days as they were', async () => {
  const granted = await authorize();
  await moveClock(lab, '2026-04-10');
  await lab.records.update(granted.id, {revokedOn: '2026-04-10'});

  expect(await shownAs(granted)).toEqual([false, 'Revoked']);
  expect(await heldOn('2026-04-10')).toEqual([]);
  expect(await heldOn('2026-04-09')).toEqual([granted.id]);
});

test('a renewal replaces the earlier authorization, which revoking the renewal does not bring back', async () => {
  const first = await authorize();
  await moveClock(lab, '2026-04-10');
  const renewal = await authorize();
  await moveClock(lab, '2026-05-01');
  await lab.records.update(renewal.id, {revokedOn: '2026-05-01'});

  expect(await shownAs(first)).toEqual([false, 'Replaced']);
  expect(await heldOn('2026-04-09')).toEqual([first.id]);
  expect(await heldOn('2026-04-10')).toEqual([renewal.id]);
  expect(await heldOn('2026-05-01')).toEqual([]);

  await lab.records.remove(renewal.id, 'Entered for the wrong person');
  expect(await heldOn('2026-05-01')).toEqual([first.id]);
});

test('an old authorization must be entered at its own date, so it cannot replace the one in force', async () => {
  const inForce = await authorize();

  expect(await problemsOf(authorize({validUntil: '2025-12-31'}))).toEqual({validUntil: 'problems.beforeField'});
  await authorize({validUntil: '2025-12-31', occurredAt: at('2025-01-01')});
  expect(await heldOn('2026-03-05')).toEqual([inForce.id]);
});

test('someone who leaves and returns holds nothing in between', async () => {
  const granted = await authorize();
  await moveClock(lab, '2026-06-01');
  await lab.records.add('personnel.profile', {person: jun.id, leftOn: '2026-05-15'});
  expect(await shownAs(granted)).toEqual([false, 'Person has left']);

  await moveClock(lab, '2026-09-02');
  await lab.records.add('personnel.profile', {person: jun.id, startedOn: '2026-09-01'});
  expect(await heldOn('2026-05-15')).toEqual([granted.id]);
  expect(await heldOn('2026-05-16')).toEqual([]);
  expect(await heldOn('2026-08-31')).toEqual([]);
  expect(await heldOn('2026-09-01')).toEqual([granted.id]);
});

test('a deactivated operator held nothing only while deactivated', async () => {
  const granted = await authorize();
  await moveClock(lab, '2026-04-10');
  await lab.operators.save({id: jun.id, active: false});
  expect(await heldOn('2026-04-10')).toEqual([]);
  expect(await heldOn('2026-04-09')).toEqual([granted.id]);

  await moveClock(lab, '2026-06-01');
  await lab.operators.save({id: jun.id, active: true});
  expect(await heldOn('2026-04-10')).toEqual([granted.id]);
  expect(await heldOn('2026-04-11')).toEqual([]);
  expect(await heldOn('2026-06-01')).toEqual([granted.id]);
});

test('one for a device covers its tests, one for a test covers its device, and only performing counts', async () => {
  const forTest = await authorize();
  const forDevice = await authorize({person: maya.id, test: null, device: analyser.id});
  const toRelease = await authorize({test: potassium.id, activity: 'release_results'});

  expect(await heldOn('2026-03-05', {test: potassium.id})).toEqual([forDevice.id]);
  expect((await heldOn('2026-03-05', {device: analyser.id})).sort()).toEqual([forTest.id, forDevice.id].sort());
  expect(await heldOn('2026-03-05', {test: potassium.id, activity: 'release_results'})).toEqual([toRelease.id]);
});

test('the matrix shows authorized, expiring, lapsed or none', async () => {
  await authorize({validUntil: '2026-04-05'});
  await authorize({test: potassium.id, validUntil: '2026-04-04'});
  await authorize({person: maya.id, validUntil: '2026-03-04', occurredAt: at('2025-03-05')});
  await authorize({person: maya.id, test: potassium.id, revokedOn: '2026-03-05'});
  await authorize({person: maya.id, test: null, scope: 'Internal audits', activity: 'audit'});

  const staff = ['Jun Tan', 'Maya Okafor'];
  expect(await matrixOf('test')).toEqual([
    staff,
    ['Glucose', 'authorized', 'lapsed'],
    ['Potassium', 'expiring', 'none'],
  ]);
  expect(await matrixOf('device')).toEqual([staff, ['Analyser A', 'authorized', 'lapsed']]);
  expect(await matrixOf('scope', 'audit')).toEqual([staff, ['Internal audits', 'none', 'authorized']]);
});

test('the matrix leaves out former staff and withdrawn tests', async () => {
  await authorize();
  await lab.records.add('personnel.profile', {person: jun.id, leftOn: '2026-03-04'});
  await lab.records.update(potassium.id, {withdrawnOn: '2026-03-05'});

  expect(await matrixOf('test')).toEqual([['Maya Okafor'], ['Glucose', 'none']]);
});

test('a lapse stops counting against a person once the test is withdrawn', async () => {
  const statusOfJun = async () => (await lab.read(staffWithGrants))[0].grants[0].status;
  await authorize({validUntil: '2026-03-31'});
  await moveClock(lab, '2026-04-01');
  expect(await statusOfJun()).toBe('lapsed');

  await lab.records.update(glucose.id, {withdrawnOn: '2026-04-01'});
  expect(await statusOfJun()).toBe('none');
});

test('assessing or authorizing oneself is saved, with a caution', async () => {
  const assessment = {person: jun.id, assessor: jun.id, test: glucose.id, outcome: 'supervised_only'};
  const basis = await lab.records.add('competency.assessment', assessment);

  expect(cautionsOf(basis)).toEqual(['people.cautions.selfAssessed']);
  expect(cautionsOf(await authorize({grantedBy: jun.id}))).toEqual(['people.cautions.selfAuthorized']);
  expect(cautionsOf(await authorize({basis: basis.id}))).toEqual(['people.cautions.weakBasis']);
  expect(cautionsOf(await authorize())).toEqual([]);
});

import {indexPage} from '../../js/reports/pack/PackPages';
import {planPack} from '../../js/reports/pack/Plan';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab, problemsOf} from '../support/TestLab';

const justification = 'The hospital does this for us';

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
});

const mark = (clause) => lab.records.add('clause_exclusion', {clause, justification});
const findingsUnder = async (start) =>
  (await lab.gaps.find({from: '2026-01-01', to: lab.store.getState().today})).filter(({clause}) =>
    clause.startsWith(start),
  );
const emptyUnder = async (start) =>
  (await findingsUnder(start)).filter(({check}) => check === 'emptyClauses').map(({clause}) => clause);

test('Annex A asks for evidence only while the lab has a POCT device', async () => {
  await addSample(lab, 'equipment');
  expect(await findingsUnder('A')).toEqual([]);
  const meter = await addSample(lab, 'equipment', {isPoct: true});
  expect(await emptyUnder('A')).toEqual(['A.1', 'A.2', 'A.3', 'A.4']);
  await addSample(lab, 'equipment_event.retirement', {device: meter.id});
  expect(await emptyUnder('A')).toEqual([]);
});

test('a finding offers its mark, which needs a reason and is made once', async () => {
  const [{aside}] = await findingsUnder('6.7');
  expect(await problemsOf(lab.records.add(aside.add, aside.prefill))).toEqual({justification: 'problems.required'});
  await mark('6.7');
  expect(await findingsUnder('6.7')).toEqual([]);
  expect(await problemsOf(mark('6.7'))).toEqual({clause: 'inspection.exclusion.alreadyMarked'});
});

test('a mark covers the clauses below it, and the one above only together with all its siblings', async () => {
  await mark('5');
  await mark('6.7.1');
  const totals = await lab.inspector.evidence.totals();
  expect(['5.2.3', '6.7.1', '6.7'].map((id) => totals[id].exclusion?.values.clause)).toEqual(['5', '6.7.1', undefined]);
  expect([totals['5'].count, await emptyUnder('5'), await emptyUnder('6.7')]).toEqual([0, [], ['6.7']]);
  await mark('6.7.2');
  expect(await emptyUnder('6.7')).toEqual([]);
});

test('a mark hides no failure', async () => {
  await addSample(lab, 'equipment', {calibIntervalDays: 30, lastCalibDate: '2026-01-01'});
  const failures = (await findingsUnder('6')).filter(({check}) => check !== 'emptyClauses').map(({title}) => title);
  await mark('6');
  expect(failures).not.toEqual([]);
  expect((await findingsUnder('6')).map(({title}) => title)).toEqual(failures);
});

test('lifting a mark is audited and brings the finding back, and a pack of the time before keeps the reason', async () => {
  const indexFor = async (to) => {
    const plan = await lab.read((scope) => planPack(scope, {clauses: ['6'], period: {from: '2026-01-01', to}}));
    return JSON.stringify(indexPage(plan, {firstPages: new Map(), fileCount: 0, missing: []}));
  };
  const marks = [await mark('6.7'), await mark('6.3.5')];
  await moveClock(lab, '2026-06-01');
  for (const {id} of marks) {
    await lab.records.update(id, {endedOn: '2026-06-01'});
  }

  expect(await emptyUnder('6.7')).toEqual(['6.7']);
  expect(await lab.read(({sql}) => sql('SELECT action FROM audit WHERE entity_id = ?', [marks[0].id]))).toHaveLength(2);
  expect(await indexFor('2026-05-31')).toContain(`Not applicable: ${justification}`);
  expect(await indexFor('2026-05-31')).toContain('§6.3.5 was marked by Maya Okafor on 5 Mar 2026.');
  expect(await indexFor('2026-06-01')).not.toContain('Not applicable');
});

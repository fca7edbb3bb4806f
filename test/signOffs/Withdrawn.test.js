import {chipOf} from '../../js/records/definitions/Describe';
import {isSignedOff} from '../../js/records/definitions/SignOff';
import {clauseIds} from '../../js/records/evidence/Clauses';
import {todaysItems} from '../../js/schedules/Items';
import {subjectNameOf} from '../../js/schedules/Tasks';
import {addSample} from '../support/Samples';
import {currentOperator, moveClock, openTestLab, SLIP} from '../support/TestLab';

const TODAY = '2026-03-05';
const REASON = 'Signed too soon';

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: TODAY});
});

const approved = () => ({outcome: 'acceptable', approvedBy: currentOperator(lab).id, approvedOn: TODAY});

test.each([
  ['method.verification', approved],
  ['audit.internal', () => ({performedOn: TODAY, conclusion: 'Conforms'})],
  ['management_review.review', () => ({decisions: 'Buy a second analyser'})],
  ['iqc.review', () => ({})],
])('a withdrawn %s is evidence for no clause, and Inspection’s log says why', async (type, finishing) => {
  const [kept, withdrawn] = [await addSample(lab, type, finishing()), await addSample(lab, type, finishing())];
  const {evidence, history, records} = lab.inspector;
  const mostIn = async (period) => Math.max(...Object.values(await evidence.totals(period)).map(({count}) => count));
  const counts = async () => [await mostIn(), await mostIn({from: TODAY, to: TODAY})];

  await lab.signOffs.withdraw(withdrawn.id, REASON);
  const [{arms}] = await evidence.sources(clauseIds);
  expect(await counts()).toEqual([1, 1]);
  expect(await records.find({arms})).toMatchObject([{id: kept.id}]);
  expect((await history.page({action: 'withdraw'})).entries).toMatchObject([
    {reason: REASON, record: {id: withdrawn.id}},
  ]);

  await lab.signOffs.sign(withdrawn.id);
  expect(await counts()).toEqual([2, 2]);
});

test('a review is done under the month that it covers, until it is withdrawn', async () => {
  const done = async () => (await lab.read(todaysItems)).filter(({status}) => status === 'done').map(subjectNameOf);
  const {id} = await addSample(lab, 'audit.record_review', {log: 'other', month: '2026-02-01'});
  expect(await done()).toEqual(['Other · February 2026']);

  await lab.signOffs.withdraw(id, REASON);
  expect(await done()).toEqual([]);
});

test('the vertical audit lacks a withdrawn study, and has it for the months between once it is signed again', async () => {
  const glucose = await addSample(lab, 'test_menu', {name: 'Glucose'});
  const {id} = await addSample(lab, 'method.verification', {test: glucose.id, ...approved()});
  async function chipsInJune() {
    const {sections} = await lab.verticalAudit.on(glucose.id, '2026-06-01');
    return sections.find((section) => section.id === 'verification').lines.map(({chip}) => chip.label);
  }
  await moveClock(lab, '2026-09-01');

  for (const reason of ['A typing mistake', 'And another']) {
    await lab.signOffs.withdraw(id, reason);
    expect(await chipsInJune()).toEqual(['Missing', 'Sign-off withdrawn']);
    await lab.signOffs.sign(id);
    expect(await chipsInJune()).toEqual(['Acceptable']);
  }
});

test('clearing a withdrawn study’s approver does not make it acceptable again', async () => {
  const {id} = await addSample(lab, 'method.verification', approved());
  await lab.signOffs.withdraw(id, REASON);

  expect(chipOf(await lab.records.update(id, {approvedBy: null}, SLIP)).label).toBe('Sign-off withdrawn');
  expect(await lab.schedules.open({sourceType: 'sign_off'})).toHaveLength(1);
  expect((await lab.signOffs.sign(id)).values).toMatchObject({...approved(), signedAt: expect.any(String)});
});

test('a withdrawn management review without decisions is signed only by giving them', async () => {
  const {id} = await addSample(lab, 'management_review.review', {decisions: 'Buy a second analyser'});
  await lab.signOffs.withdraw(id, REASON);
  await lab.records.update(id, {decisions: null}, SLIP);

  await expect(lab.signOffs.sign(id)).rejects.toMatchObject({key: 'signOffs.refused.unfinished'});
  expect(isSignedOff(await lab.records.update(id, {decisions: 'Lease one'}))).toBe(true);
  expect(await lab.schedules.open({sourceType: 'sign_off'})).toEqual([]);
});

import {renderPage} from '../../js/reports/page/Page';
import {internalAuditSheet} from '../../js/reports/sheets/InternalAuditSheet';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab, pickFile, problemsOf, relaunch, SLIP} from '../support/TestLab';

let lab, audit;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
  audit = await lab.records.add('audit.internal', {scope: 'Equipment', clauseRefs: ['6.4.5', '6.4.7']});
});

const answer = (clause, verdict = 'conforming', more) =>
  lab.records.add('audit_answer', {audit: audit.id, clause, verdict, ...more});
const fail = (clause, more) => answer(clause, 'nonconforming', {seen: 'No log for May', ...more});
const sign = (more) => lab.records.update(audit.id, {performedOn: '2026-03-05', conclusion: 'Sound', ...more});
const findings = () => lab.records.find({of: 'nonconformity', linkedTo: audit.id});
const refused = (work, name) => expect(work).rejects.toMatchObject({key: `audits.problems.${name}`});

test('an audit asks about each subclause of what it names, or else its own questions', async () => {
  const wide = await lab.records.update(audit.id, {clauseRefs: ['6.4', '6.4.5']});
  expect((await lab.audits.questions(wide)).map(({clause}) => clause).join()).toBe(
    '6.4.1,6.4.2,6.4.3,6.4.4,6.4.5,6.4.6,6.4.7',
  );

  const questions = [{question: 'Are pipettes labelled?', clause: '6.4.2'}, {question: 'Is the bench tidy?'}];
  expect(await lab.audits.questions(await lab.records.update(audit.id, {questions}))).toEqual(questions);
  await answer(null, 'conforming', questions[1]);
  await refused(answer('6.4.5'), 'notAsked');
  expect(await problemsOf(answer(null, 'conforming', questions[1]))).toEqual({question: 'problems.duplicate'});
});

test('it is resumed after a restart, and keeps an answer whose clause is taken off', async () => {
  await answer('6.4.5');
  lab = await relaunch(lab);
  expect((await lab.records.get(audit.id)).values.progress).toBe('1 of 2 answered');

  await lab.records.update(audit.id, {clauseRefs: ['6.4.7']});
  expect((await lab.records.get(audit.id)).values.progress).toBe('1 of 2 answered');
});

test('a nonconforming answer raises one finding, which goes with it only while nobody has worked on it', async () => {
  expect(await problemsOf(answer('6.4.5', 'nonconforming'))).toEqual({seen: 'problems.required'});
  const {id} = await fail('6.4.5');
  await lab.records.update(id, {note: 'Asked Jun'});
  expect(await findings()).toMatchObject([
    {
      values: {
        source: 'internal_audit',
        clauseRefs: ['6.4.5'],
        description: '§6.4.5 Maintenance and repair: No log for May',
      },
    },
  ]);

  await lab.records.update(id, {verdict: 'observation'});
  expect(await findings()).toEqual([]);

  await lab.records.update(id, {verdict: 'nonconforming'});
  await lab.records.update((await findings())[0].id, {immediateAction: 'Log found'});
  await lab.records.remove(id, 'Wrong clause');
  expect(await findings()).toHaveLength(1);
});

test('it is signed only with every answer, which are then final until it is withdrawn', async () => {
  const {id} = await answer('6.4.5');
  await refused(sign(), 'unanswered');
  await answer('6.4.7', 'not_applicable');
  await sign();

  await refused(lab.records.update(id, {seen: 'Later'}), 'signed');
  await refused(lab.records.remove(id, 'Later'), 'signed');

  await moveClock(lab, '2026-03-06');
  await lab.signOffs.withdraw(audit.id, 'Wrong verdict');
  await expect(lab.records.update(id, {verdict: 'not_applicable'})).rejects.toMatchObject({key: 'errors.reasonNeeded'});
  await lab.records.remove(id, SLIP.reason);
  await refused(lab.signOffs.sign(audit.id), 'unanswered');
});

test('its report has the verdicts, samples, files, findings and signer', async () => {
  const device = await addSample(lab, 'equipment', {name: 'Osmometer'});
  await fail('6.4.5', {sampled: [device.id], attachments: [await pickFile(lab, {name: 'shelf.pdf'})]});
  await answer('6.4.7');
  await refused(internalAuditSheet(lab.inspector, {auditId: audit.id}), 'notSigned');
  await sign();

  const text = JSON.stringify(await internalAuditSheet(lab.inspector, {auditId: audit.id}));

  for (const words of [
    '§6.4.7',
    'Nonconforming',
    'Osmometer',
    'shelf.pdf',
    (await findings())[0].values.number,
    'Signed off by',
  ]) {
    expect(text).toContain(words);
  }
});

test('the evidence pack holds its answers and their files, beside its own', async () => {
  await fail('6.4.5', {attachments: [await pickFile(lab, {name: 'shelf.pdf'})]});
  await answer('6.4.7');
  await sign({attachments: [await pickFile(lab, {name: 'agenda.pdf', bytes: 'agenda'})]});
  const choice = {clauses: ['8.8'], period: {from: '2026-03-01', to: '2026-03-05'}};

  const [section] = (await lab.reports.planPack(choice)).sections;
  expect(section.partsOf.get(audit.id)).toHaveLength(2);
  expect(await lab.reports.pack(choice)).toMatchObject({recordCount: 1, fileCount: 2, missing: []});
});

test('the gaps are found once for a run of answers, and again when anything else changes', async () => {
  const gaps = await lab.audits.gaps();
  await answer('6.4.5');
  expect(await lab.audits.gaps()).toBe(gaps);

  await addSample(lab, 'equipment');
  expect([gaps, await lab.audits.gaps()].map((found) => found.some(({clause}) => clause === '6.4'))).toEqual([
    true,
    false,
  ]);
});

test('coverage counts the clauses and sections of signed audits for 12 months', async () => {
  const [chemistry] = [
    await lab.records.add('section', {name: 'Chemistry'}),
    await lab.records.add('section', {name: 'Virology'}),
  ];
  await lab.records.add('clause_exclusion', {clause: '6.4.6', justification: 'Done by the hospital'});
  const covered = async () => {
    const {clauses, sections} = await lab.inspector.audits.coverage();
    const {total, left} = clauses.find(({clause}) => clause === '6.4');
    return [total - left.length, total, sections.filter((section) => section.audit).map(({name}) => name)];
  };
  await answer('6.4.5');
  await answer('6.4.7');
  expect(await covered()).toEqual([0, 6, []]);

  await sign({sections: [chemistry.id]});
  await moveClock(lab, '2027-03-04');
  expect(await covered()).toEqual([2, 6, ['Chemistry']]);

  await moveClock(lab, '2027-03-05');
  expect(await covered()).toEqual([0, 6, []]);
});

test.each([
  ['an answer of not applicable', {clause: '6.4.5', verdict: 'not_applicable'}, '2026-03-05', false],
  ['an answer over 12 months old', {clause: '6.4.5'}, '2027-03-05', false],
  ['one question on the whole clause', {clause: '6.4'}, '2026-03-05', true],
  ['one question on the whole chapter', {clause: '6'}, '2026-03-05', false],
])('%s covers no subclause', async (name, {clause, verdict}, performedOn, isPartly) => {
  const question = 'Is it in order?';
  await lab.records.update(audit.id, {questions: [{question, clause}]});
  await answer(clause, verdict, {question});
  await moveClock(lab, performedOn);
  await sign({performedOn});

  const coverage = (await lab.audits.coverage()).clauses.find((one) => one.clause === '6.4');
  expect([coverage.left.length, Boolean(coverage.audit)]).toEqual([7, isPartly]);
});

test('a finding follows its answer’s words until it has its own, and cannot leave its audit', async () => {
  const {id} = await fail('6.4.5');
  await lab.records.update(id, {seen: 'No log for June'});
  const [finding] = await findings();
  expect(finding.values.description).toMatch(/June$/);

  await lab.records.update(finding.id, {description: 'Logs are not kept'}, SLIP);
  await lab.records.update(id, {seen: 'No log for July'});
  expect(await findings()).toMatchObject([{values: {description: 'Logs are not kept'}}]);
  expect(await problemsOf(lab.records.update(finding.id, {sourceRecord: null}, SLIP))).toEqual({
    sourceRecord: 'audits.problems.raised',
  });
});

test('its report shows the photos, and counts those that it cannot', async () => {
  const attachments = [
    await pickFile(lab, {name: '<b>.png', mime: 'image/png', bytes: 'shelf'}),
    await pickFile(lab, {name: 'huge.png', mime: 'image/png', bytes: new Uint8Array(8 * 1024 ** 2 + 1)}),
  ];
  await fail('6.4.5', {attachments});
  await answer('6.4.7');
  await sign();

  const html = renderPage(lab, await internalAuditSheet(lab.inspector, {auditId: audit.id}));

  expect(html.match(/base64,[^"]*/g)).toEqual(['base64,c2hlbGY=']);
  expect(html).toContain('§6.4.5 Maintenance and repair · &lt;b&gt;.png');
  expect(html).toContain('1 photo could not be shown');
});

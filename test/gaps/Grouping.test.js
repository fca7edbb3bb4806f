import {rowsOf} from '../../js/gaps/Rows';
import {addSeries} from '../qc/QcLab';
import {labWithSections} from '../sections/SectionLab';
import {addSample} from '../support/Samples';
import {moveClock} from '../support/TestLab';

const findingsOf = async (lab, wanted) =>
  (await lab.gaps.find({from: '2026-03-01', to: '2026-03-08'})).filter(({check}) => check === wanted);

test('an analyser’s missed QC is one finding in its section, and one nonconformity explains that alone', async () => {
  const {lab, chemistry} = await labWithSections();
  const {id} = await lab.records.add('equipment', {
    name: 'Analyser',
    assetNo: 'CH-1',
    section: chemistry.id,
    maintIntervalDays: '1',
  });
  for (const analyte of ['Sodium', 'Potassium', 'Urea']) {
    await addSeries(lab, {analyte, device: id});
  }
  moveClock(lab, '2026-03-08');
  const findings = await findingsOf(lab, 'missedQc');
  expect(findings).toMatchObject([
    {title: 'QC was missed on 3 days', detail: expect.stringMatching(/^Analyser · 3 controls/), section: chemistry.id},
  ]);

  await addSample(lab, 'nonconformity', findings[0].nonconformity.prefill);
  expect(await findingsOf(lab, 'missedQc')).toEqual([]);
  expect(await findingsOf(lab, 'missedMaintenance')).toHaveLength(1);
});

test('many findings of one check fold into a row, which opens', () => {
  const findings = [...Array(5).fill('missedQc'), 'rejectedQc'].map((check) => ({clause: '7.3', check}));
  expect(rowsOf(findings, [])).toMatchObject([
    {findings: findings.slice(0, 5), startsClause: true},
    {finding: findings[5], startsClause: false},
  ]);
  expect(rowsOf(findings, ['7.3 missedQc']).flatMap(({finding}) => finding ?? [])).toEqual(findings);
});

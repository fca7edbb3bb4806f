import {ANTI_D} from '../checklists/ChecklistLab';
import {labWithSections} from '../sections/SectionLab';
import {addSample} from '../support/Samples';
import {moveClock} from '../support/TestLab';

test('the sheet of tests with no instrument is listed and due only in the sections of those tests', async () => {
  const {lab, chemistry, haematology} = await labWithSections();
  const grouping = await addSample(lab, 'test_menu', {name: 'RhD group', section: haematology.id});
  await addSample(lab, 'qc_panel', {...ANTI_D, test: grouping.id});
  await moveClock(lab, '2026-04-02');
  const counts = () =>
    Promise.all([chemistry, haematology].map(async ({id}) => (await lab.monthEnd.sheets('2026-03-01', id)).length));
  const due = async () => (await lab.schedules.open({sourceType: 'month_end'})).map(({sourceId}) => sourceId);
  expect([await counts(), await due()]).toEqual([[0, 1], [haematology.id]]);

  await lab.records.update(grouping.id, {section: chemistry.id});
  expect([await counts(), await due()]).toEqual([[1, 0], [chemistry.id]]);

  await lab.records.update(grouping.id, {section: null});
  expect(await counts()).toEqual([1, 1]);
});

test.each(['environment', 'maintenance', 'routine_check'])('a sheet of %s must name its thing', async (log) => {
  const {lab} = await labWithSections();
  const {problems} = await lab.records.preview('audit.sheet', {log, month: '2026-02-01'});
  expect(problems).toMatchObject({thing: {key: 'problems.required'}});
});

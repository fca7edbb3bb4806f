import {openTestLab} from '../support/TestLab';
import {previewLines} from './ImportLab';

test.each([
  [['```csv', 'Test', 'Glucose', 'Sodium', '```']],
  [['~~~', 'Test,Specimen', 'Glucose,Serum', 'Sodium,Serum', '~~~']],
  [['| Test | Specimen |', '| :--- | ---: |', '| Glucose | Serum |', '| Sodium | Serum |']],
])('Markdown’s own lines are no rows of %j', async (lines) => {
  const {rows, entries} = await previewLines(await openTestLab(), 'test_menu', lines);
  expect(rows.map(({number}) => number)).toEqual([3, 4]);
  expect(entries.map(({record}) => record.values.name)).toEqual(['Glucose', 'Sodium']);
});

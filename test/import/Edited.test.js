import {withNewRows} from '../../js/import/Edited';
import {openTestLab} from '../support/TestLab';
import {commit, exportOf, importLines, previewLines, valuesOf} from './ImportLab';

const HEADINGS = 'Date,Description,Root cause';
const LOG = [HEADINGS, '2026-02-02,Label missing,', '2026-02-02,Late report,'];

async function labWithLog() {
  const lab = await openTestLab();
  await importLines(lab, 'nonconformity', LOG);
  return lab;
}

const editsIn = ({edited}) =>
  edited.map(({row, saved, differing}) => [row.number, saved.values.description, differing]);

test('a row that gained a value points to its saved record, and only new rows are added', async () => {
  const lab = await labWithLog();
  const file = [
    HEADINGS,
    '2026-02-02,Label missing,Printer jam',
    LOG[2],
    '2026-02-02,Spill,',
    '2026-02-09,Label missing,',
  ];
  const preview = await previewLines(lab, 'nonconformity', file);
  expect(editsIn(preview)).toEqual([[2, 'Label missing', ['rootCause']]]);
  expect((await commit(lab, preview)).values.added).toBe('2');
  expect((await valuesOf(lab, 'nonconformity')).filter(({rootCause}) => rootCause)).toEqual([]);
});

test('a reworded row is known by the record that has gone from its file', async () => {
  const lab = await labWithLog();
  const reworded = '2026-02-02,Label was missing,';
  expect(editsIn(await previewLines(lab, 'nonconformity', [HEADINGS, reworded, LOG[2]]))).toEqual([
    [2, 'Label missing', ['description']],
  ]);
  expect(editsIn(await previewLines(lab, 'nonconformity', [...LOG, reworded]))).toEqual([]);
});

test('an edit in a list’s own export is known too', async () => {
  const lab = await labWithLog();
  const file = (await exportOf(lab, 'nonconformity')).replace('Late report', 'Report two days late');
  const preview = await previewLines(lab, 'nonconformity', [file]);
  expect(editsIn(preview)).toEqual([[expect.any(Number), 'Late report', ['description']]]);
  expect(preview.entries).toEqual([]);
});

test('it is added when the user says that it is new, and that answer is not kept for the next file', async () => {
  const lab = await labWithLog();
  const {mapping, rows} = await previewLines(lab, 'nonconformity', [HEADINGS, '2026-02-02,Label missing,Printer jam']);
  await commit(lab, await lab.imports.preview(withNewRows(mapping, rows, true)));
  expect(await valuesOf(lab, 'nonconformity')).toHaveLength(3);
  expect((await previewLines(lab, 'nonconformity', [HEADINGS, '2026-02-02,Late report,No courier'])).entries).toEqual(
    [],
  );
});

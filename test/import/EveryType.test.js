import {canImport, importableTypes} from '../../js/import/Importers';
import {matchHeadings} from '../../js/import/reader/HeadingWords';
import {templateFields, templateRows} from '../../js/import/SharedSheets';
import {typesOf} from '../../js/records/definitions/Definitions';
import {inputOf} from '../../js/records/definitions/Values';
import {sampleInput} from '../support/Samples';
import {openTestLab} from '../support/TestLab';
import {commit, exportOf, importLines, openLines, previewLines, reasonsIn} from './ImportLab';
import {importerOf} from './Sheets';

const GIVEN = {
  document: {approvedOutside: true, version: 'B', publishedOn: '2026-01-15', clauseRefs: ['7.3.6', 'A.3']},
  env_limit: {slots: ['morning', 'afternoon'], closedDays: ['sat', 'sun']},
  'eqa.round': {
    results: [
      {analyte: 'Sodium', sample: 'A', result: '140', target: '141', sd: '2'},
      {analyte: 'Sodium', sample: 'B', result: '120', target: '121', sd: '2'},
    ],
  },
};

/** What was entered, with each link as its place among the lab's records, which two labs built alike share. */
function factsOf(record) {
  const input = inputOf(record);
  Object.entries(record.links).forEach(
    ([key, target]) => (input[key] = [target].flat().map((one) => one?.type ?? one?.name)),
  );
  return input;
}

describe.each(importableTypes.map(({id}) => id))('%s', (type) => {
  test('each heading of its template is matched to its own field', () => {
    const format = importerOf(type);
    expect(matchHeadings(templateRows(format)[0], format)).toEqual(
      Object.fromEntries(templateFields(format).map(({key}, index) => [key, index])),
    );
  });

  test('its list’s export imports as the same record, and only once', async () => {
    const lab = await openTestLab();
    const input = await sampleInput(lab, type, {note: '=1, "two"', ...GIVEN[type]});
    let original;
    let file;
    const undo = new Error('Only its export is kept');
    const exporting = lab.write(async (scope) => {
      original = await scope.records.get((await scope.add(type, input)).id);
      file = await exportOf({...scope, read: (work) => work(scope)}, type);
      throw undo;
    });
    await expect(exporting).rejects.toBe(undo);

    const preview = await previewLines(lab, type, [file]);
    expect(reasonsIn(preview)).toEqual({});
    const {id} = await commit(lab, preview);
    expect((await lab.records.find({of: type, batchId: id})).map(factsOf)).toEqual([factsOf(original)]);
    expect((await importLines(lab, type, [file])).values.added).toBe('0');
  });
});

test('signatures, sign-offs and private records do not import', async () => {
  const lab = await openTestLab();
  const kept = ['document_read', 'document_version', 'iqc.review', 'audit.record_review', 'personnel.health'];
  expect(kept.filter(canImport)).toEqual([]);
  expect(typesOf('any').filter((type) => !type.private && !type.signOff && !canImport(type.id))).toEqual([]);
  await expect(openLines(lab, 'incident.exposure', 'Date')).rejects.toMatchObject({key: 'import.refused.notImported'});

  const audits = ['Scope,Planned for,Performed on,Conclusion', 'Reception,2026-06-01,,', 'Stores,,2026-02-01,Sound'];
  expect(reasonsIn(await previewLines(lab, 'audit.internal', audits))).toEqual({
    3: expect.stringContaining('sign-off'),
  });

  await lab.operators.save({name: 'Jun Tan'});
  await importLines(lab, 'work_log', ['Date,What happened,Signed by', '2026-03-01,Quiet night,Jun Tan']);
  expect((await lab.records.latest({of: 'work_log'})).links.operatorId.name).toBe('Maya Okafor');
});

test('an export of temperatures and humidities sends each to its own limit', async () => {
  const labs = [await openTestLab(), await openTestLab()];
  for (const lab of labs) {
    await importLines(lab, 'env_limit', ['Location,Range', 'Store,15 to 25 °C', 'Store,20 to 60 %']);
  }
  await importLines(labs[0], 'environment', ['Time,Location,Temp,RH', '2026-01-13 08:00,Store,21,41']);
  await importLines(labs[1], 'environment', [await exportOf(labs[0], 'environment')]);

  const readings = await labs[1].records.find({of: 'environment'});
  expect(readings.map(({values, links}) => `${values.value} ${links.limit.values.unit}`).sort()).toEqual([
    '21 °C',
    expect.stringMatching(/^41 %/),
  ]);
});

import {SKIP, withAnswer} from '../../js/import/Names';
import {rejectedRows} from '../../js/import/SharedSheets';
import {withPicked} from '../../js/qc/import/ControlCodes';
import {entryKeyOf} from '../../js/qc/import/Verdicts';
import {RESULT} from '../../js/qc/Results';
import {stateOf} from '../../js/records/definitions/Values';
import {openItems} from '../../js/schedules/Items';
import {commit, openLines, previewLines, reasonsIn} from '../import/ImportLab';
import {addSample} from '../support/Samples';
import {moveClock, SLIP} from '../support/TestLab';
import {addSeries, openBench} from './QcLab';

const ROW_PER_RESULT = [
  'Result export,CH-1',
  'Sample ID,Sample type,Test,Result,Unit,Flag,Completed',
  'CC1-45871,Control,GLUC3,5.6,mmol/L,,2026-03-04 07:31:10',
  'CC1-45871,Control,TNI,<0.010,µg/L,<Test,2026-03-04 07:48:02',
  'CC2-45872,Control,GLUC3,17.1,mmol/L,,2026-03-04 07:32:25',
  '260304-0012,Routine,GLUC3,7.9,mmol/L,,2026-03-04 08:05:40',
  'CC2-45872,Control,GLUC3,***,mmol/L,Samp.S,2026-03-04 08:20:00',
  'CC2-45872,Control,GLUC3,15.9,mmol/L,,2026-03-04 08:34:51',
];

let lab;
beforeEach(async () => {
  lab = await openBench();
});

const preview = (lines, more) => previewLines(lab, RESULT, lines, more);
const verdicts = (records) =>
  records.map((record) => `${record.values.value} ${stateOf(record).id} ${record.values.ruleHits ?? ''}`.trim());
const previewed = ({entries}) => verdicts(entries.map(({record}) => record));
const saved = () => lab.records.find({of: RESULT, oldestFirst: true});

/** Answers each open question with the first choice that has the label given for its name. */
const matching = ({mapping, questions}, labels) =>
  lab.imports.preview(
    questions.reduce(
      (answered, question) =>
        withAnswer(
          answered,
          [question],
          question.directory.all(question.narrow).find(({label}) => label === labels[question.name])?.value ?? SKIP,
        ),
      mapping,
    ),
  );

const firstDay = async () => matching(await preview(ROW_PER_RESULT), {GLUC3: 'Glucose', TNI: 'Troponin I'});

async function everythingStored() {
  const tables = await lab.read(({sql}) =>
    Promise.all(['record', 'audit', 'meta', 'word', 'draft'].map((table) => sql(`SELECT * FROM ${table}`))),
  );
  return JSON.stringify(tables);
}

test('a row per result gives its controls, names what is no result, and keeps the patient nowhere', async () => {
  const shown = await firstDay();
  await commit(lab, shown);

  expect(verdicts(await saved())).toEqual([
    '5.6 accepted',
    '17.1 rejected 1-3s',
    '<0.010 rejected Beyond measuring range',
    '15.9 accepted',
  ]);
  expect(reasonsIn(shown)).toEqual({7: 'Result: “***” is no result.'});
  expect(shown.skipped).toEqual({'qc.import.notControls': 1});
  expect(JSON.stringify(rejectedRows(shown)) + (await everythingStored())).not.toContain('260304');
});

test('the next day’s file asks nothing, and yesterday’s rows are skipped', async () => {
  await commit(lab, await firstDay());
  const lines = [...ROW_PER_RESULT, 'CC1-45871,Control,GLUC3,5.4,mmol/l,,2026-03-05 07:30:00'];

  expect((await openLines(lab, RESULT, ...lines)).isRemembered).toBe(true);
  const shown = await preview(lines);
  expect(previewed(shown)).toEqual(['5.4 accepted']);
  expect(shown.skipped['import.skipped.repeats']).toBe(4);
});

test('a result that was corrected or deleted does not come back from the next file, unless its import is undone', async () => {
  const batch = await commit(lab, await firstDay());
  const [first, second, third] = await saved();
  await lab.records.update(third.id, {series: first.values.series, action: 'Cups swapped'}, SLIP);
  await lab.records.remove(second.id, 'Empty cup');

  expect(await preview(ROW_PER_RESULT)).toMatchObject({entries: [], skipped: {'qc.import.overruled': 2}});

  await lab.imports.undo(batch, 'Wrong file');
  expect((await preview(ROW_PER_RESULT)).entries).toHaveLength(4);
});

test('a column per analyte is read without its flags, and another unit is refused', async () => {
  const shown = await preview([
    'Date,Time,QC lot,WBC(10^9/L),WBC flag,RBC(x10*12/L),RBC flag,HGB(g/dL)',
    '2026/03/04,07:10,QC-61021101,3.05,,2.36,,6.0',
    '2026/03/05,07:05,QC-61021101,3.40,H,2.33,,6.1',
  ]);

  expect(previewed(shown)).toEqual(['3.05 accepted', '2.36 accepted', '3.4 warning 1-2s', '2.33 accepted']);
  expect(shown.mapping.wide.map(({name}) => name)).toEqual(['WBC', 'RBC', 'HGB']);
  expect(Object.values(reasonsIn(shown))).toEqual(
    Array(2).fill('HGB(g/dL): The file says g/dL, but the target is in g/L.'),
  );
});

test('a patient’s row is skipped even when it cannot be read, is shifted, or has a lot’s number', async () => {
  const shown = await preview([
    'Date,Sample ID,Name,Test,Result',
    '2026-03-04 07:00,QC 45871,,Glucose,5.5',
    '2026-03-04 07:01,QC 45872,,Glucose,15.5',
    '2026-03-04 08:00,45871,Adeyemi,Glucose,7.1',
    '2026-03-04 08:01,1,Brandt,HIV,***',
    'soon,P-77,Costa,Glucose,6',
    '2026-03-04 08:03,P-78,Dubois, Anne,Glucose,6',
  ]);

  expect(shown).toMatchObject({rejected: [], questions: [], skipped: {'qc.import.notControls': 4}});
  expect(shown.entries).toHaveLength(2);
});

test.each([
  ['45871', 'every sample'],
  ['', 'controls only'],
])('a patient beside the control lot “%s” is skipped, where a file gives it for %s', async (lot) => {
  const shown = await preview([
    'Date,Sample ID,QC lot,Test,Result',
    `2026-03-04 07:00,${lot ? 'QC' : '17'},45871,Glucose,5.5`,
    `2026-03-04 08:00,P-77,${lot},Glucose,7.1`,
  ]);

  expect(previewed(shown)).toEqual(['5.5 accepted']);
  expect(shown.rejected).toEqual([]);
});

test('a control with an unlikely code is pointed out once, and then follows its level to a new lot', async () => {
  const file = (time) => ['Date,Sample ID,Test,Result', `${time},PCC-A,Glucose,5.6`, `${time},PCC-A,LIPAEMIA,2`];
  const asked = await lab.imports.preview(withPicked((await preview(file('2026-03-04 07:00'))).mapping, 'PCC-A'));
  await commit(lab, await matching(asked, {'PCC-A': 'Level 1'}));
  const {series} = (await saved())[0].links;
  await moveClock(lab, '2026-03-05', '15:00');
  await lab.qc.replaceLots([{series, lot: '46001', targetMean: '5.7', targetSd: '0.15'}]);
  await moveClock(lab, '2026-03-06');

  const shown = await preview([...file('2026-03-06 07:00'), file('2026-03-04 07:00')[1]]);

  expect(shown.entries.map(({record}) => record.links.series.values.lot)).toEqual(['46001']);
  expect(shown.skipped).toEqual({'qc.import.leftOut': 1, 'import.skipped.repeats': 1});
});

test.each([
  ['an ID that holds a lot’s number', 'Sample ID,Name', ['QC 45871,', 'B27-45871,Adeyemi']],
  ['an ID that holds the letters QC', 'Sample ID,Name', ['QC 45871,', 'B27QC4,Adeyemi']],
  ['a type of Non-QC', 'Sample ID,Type,Name', ['CC-45871,QC,', 'B27,Non-QC,Adeyemi']],
  ['a level of its own', 'Level,Patient ID,Name', ['Level 1,,', 'Level 1,B27,Adeyemi']],
  ['“Patient” for a level', 'Level,Name', ['Level 1,', 'Patient,Adeyemi']],
  ['the lot beside a patient ID', 'QC lot,Patient ID', ['45871,', '45871,B27']],
  ['the lot beside an accession number', 'Accession no,QC lot', ['QC,45871', 'B27,45871']],
  ['the lot beside a bare ID', 'ID,QC lot', ['QC,45871', 'B27,45871']],
  ['the lot, which only a calibrator lacks', 'Sample ID,QC lot', ['QC,45871', 'B27,45871', 'CAL1,']],
])('a patient with %s is not recorded, shared or remembered', async (_, headings, samples) => {
  const shown = await preview([
    `Date,Test,Result,${headings}`,
    ...samples.map((sample, index) => `2026-03-04 07:0${index},Glucose,5.${5 + index},${sample}`),
  ]);
  await commit(lab, await matching(shown, {}));

  expect(verdicts(await saved())).toEqual(['5.5 accepted']);
  expect(rejectedRows(shown)).toHaveLength(1);
  expect(await everythingStored()).not.toMatch(/\bb27(\b|qc)|adeyemi/i);
});

test('a column for patients and controls alike makes nobody a control', async () => {
  const lines = (heading) => [
    `Date,${heading},Test,Result`,
    '2026-03-04 07:00,QC 1,Glucose,5.5',
    '2026-03-04 08:00,2,Glucose,7',
  ];
  const {columns} = (await preview(lines('Sample ID'))).mapping;

  const shown = await preview(lines('Sample/Control ID'), {columns});

  expect([previewed(shown), shown.rejected]).toEqual([['5.5 accepted'], []]);
});

test('one series cannot be given for a file whose rows say what they are', async () => {
  const [{id: series}] = await lab.records.find({of: 'qc_series'});
  const {mapping} = await openLines(lab, RESULT, 'Date,Sample type,Result', '2026-03-04 08:00,Patient,7.5');

  expect(await lab.imports.obstacleIn({...mapping, given: {series}})).toMatchObject({key: 'qc.import.columnsNeeded'});
});

test('patients that a stray quotation mark draws into a control’s row are not shared with it', async () => {
  const shown = await preview([
    'Date,Sample ID,Test,Result',
    '2026-03-04 07:00,QC 45871,Glucose,"5.5',
    '2026-03-04 08:00,B27,Glucose,7"',
  ]);

  expect([shown.rejected.length, rejectedRows(shown).slice(1)]).toEqual([1, []]);
});

test('what was done about patient results does not make a control a patient', async () => {
  const shown = await preview(['Date,Level,Test,Result,Patient results', '2026-03-04 07:00,L1,Glucose,9,Results held']);

  expect(shown.entries[0].record.values.patientImpact).toBe('held');
});

test('the picked file’s copy is gone once it is read', async () => {
  await preview(ROW_PER_RESULT);
  expect(await lab.device.files.list('cache/picked')).toEqual([]);
});

describe('a patient’s ID that is picked as a control', () => {
  const file = (...ids) => [
    'Date,Sample ID,Test,Result',
    ...ids.map((id, index) => `2026-03-04 07:0${index},${id},Glucose,5.6`),
  ];
  const LINES = file('PCC-A', 'QC 45871', 'MRN7731');
  const picking = async (lines, code, label) =>
    matching(await lab.imports.preview(withPicked((await preview(lines)).mapping, code)), {
      'PCC-A': 'Level 1',
      [code]: label,
    });
  const controlsKnown = async () => (await preview(LINES)).questions.filter(({match}) => match).map(({name}) => name);

  beforeEach(async () => commit(lab, await picking(file('PCC-A'), 'PCC-A', 'Level 1')));

  test('is not remembered if it is then skipped', async () => {
    await commit(lab, await picking(LINES, 'MRN7731'));
    expect(await everythingStored()).not.toMatch(/mrn7731/i);
  });

  test.each([
    ['its import is undone', (batch) => lab.imports.undo(batch, 'A patient')],
    ['its answer is changed', (batch, {mapping, questions}) => lab.imports.forget(mapping, questions.slice(1))],
  ])('is forgotten when %s, and the real control is not', async (_, mend) => {
    const batch = await commit(lab, await picking(LINES, 'MRN7731', 'Level 1'));
    expect(await controlsKnown()).toEqual(['PCC-A', 'MRN7731']);

    await mend(batch, await preview(LINES));

    expect(await everythingStored()).not.toMatch(/mrn7731/i);
    expect(await controlsKnown()).toEqual(['PCC-A']);
  });
});

test('a lot’s number does not put one level’s result on another', async () => {
  const [{id: device}] = await lab.records.find({of: 'equipment', oldestFirst: true});
  const unknownLevel = await preview(['Date,Level,QC lot,Test,Result', '2026-03-04 07:00,Level 3,45872,Glucose,22']);
  await addSeries(lab, {analyte: 'Urea', level: 'Level 2', device});
  const sharedLot = await preview(['Date,Control,Test,Result', '2026-03-04 07:00,CC2-45871,Troponin I,0.9']);

  expect([...unknownLevel.entries, ...sharedLot.entries]).toEqual([]);
  expect(reasonsIn(await matching(sharedLot, {'CC2-45871': 'Level 2'}))).toEqual({
    2: 'Control: Troponin I has no QC target for this level and lot.',
  });
});

test('a lot that has no targets is not taken for the lot in use', async () => {
  const shown = await preview(['Date,Level,Control lot,Test,Result', '2026-03-04 07:00,Level 1,99999,Glucose,5.6']);

  expect(shown.entries).toEqual([]);
  expect(shown.questions.map(({name}) => name)).toEqual(['Level 1 99999']);
});

test('the preview judges rows together, and a rejection left without an action asks on the Workbench', async () => {
  const values = ['5.85', '5.85', '6.2'];
  const shown = await preview([
    'Date,Level,Test,Result',
    ...values.map((value, day) => `2026-03-0${day + 1} 07:00,L1,Glucose,${value}`),
  ]);
  const batch = await commit(lab, shown, {actions: {[entryKeyOf(shown.entries[1])]: 'Recalibrated'}});

  expect(previewed(shown)).toEqual(['5.85 warning 1-2s', '5.85 rejected 2-2s', '6.2 rejected 1-3s, 2-2s']);
  expect(verdicts(await saved())).toEqual(previewed(shown));
  const owed = (await lab.read(openItems)).filter(({part}) => part === 'action');
  expect(owed.map(({record}) => record.values.value)).toEqual(['6.2']);

  await lab.imports.undo(batch, 'Wrong file');
  expect(await saved()).toEqual([]);
});

test('an analyte that two instruments run is asked about, unless the file is given for one', async () => {
  const [other] = await lab.records.find({of: 'equipment'});
  const series = await addSeries(lab, {device: other.id});
  const lines = ['Date,Level,Test,Result', '2026-03-04 07:00,Level 1,Glucose,101'];

  expect((await preview(lines)).questions).toHaveLength(1);
  expect((await preview(lines, {given: {device: other.id}})).entries[0].input.series).toBe(series.id);
});

test('a run and a file record the one open reagent lot, and both ask between two', async () => {
  const glucose = (await addSample(lab, 'test_menu', {name: 'glucose'})).id;
  const open = (openedOn) =>
    addSample(lab, 'reagent.lot', {
      test: glucose,
      openedOn,
      receivedAt: '2026-03-01',
      expiry: '2027-01-01',
      accepted: 'accepted',
      acceptedOn: '2026-03-01',
    });
  const [first, second] = [await open('2026-03-02'), await open('2026-03-05')];

  const lines = ['Date,Level,Test,Result', '2026-03-04 07:00,L1,Glucose,5.5', '2026-03-05 07:00,L1,Glucose,9'];
  const {entries} = await preview(lines);
  const [{lotsOn}] = await lab.qc.planRun([entries[0].input.series]);

  expect(entries.map(({record}) => record.values.reagentLot)).toEqual([first.id, undefined]);
  expect(['2026-03-01', '2026-03-04', '2026-03-05'].map((day) => lotsOn(day).length)).toEqual([0, 1, 2]);

  await commit(lab, await preview(lines, {chosenLots: [second.id]}));
  expect((await saved()).map(({values}) => values.reagentLot)).toEqual([first.id, second.id]);
  const [later] = (await preview([lines[0], '2026-03-05 08:00,L1,Glucose,5.5'])).entries;
  expect([later.openLots.length, later.input.reagentLot]).toEqual([2, undefined]);
});

describe('what an import reads', () => {
  async function rowsOfEachStatement(day, runs) {
    const [connection] = lab.device.database.connections.values();
    const lines = Array.from({length: runs}, (_, n) => {
      const time = `${day} ${10 + Math.floor(n / 6)}:${n % 6}0`;
      return [`Glucose,1,${time},${['5.82', '5.5', '5.4'][n % 3]}`, `Glucose,2,${time},15.8`];
    });
    const execute = jest.spyOn(connection, 'execute');
    const batch = await commit(lab, await preview(['Test,Level,Date and time,Result', ...lines.flat()]));
    const rows = await Promise.all(execute.mock.results.map(({value}) => value));
    execute.mockRestore();
    expect(batch.values.added).toBe(String(2 * runs));
    return rows;
  }

  test('takes no more statements for a long file than for a short one', async () => {
    const {length} = await rowsOfEachStatement('2026-03-02', 3);
    expect((await rowsOfEachStatement('2026-03-03', 60)).length).toBeLessThanOrEqual(length);
  });

  test('leaves out the series of other instruments', async () => {
    expect(JSON.stringify(await rowsOfEachStatement('2026-03-02', 3))).not.toContain('61021101');
  });
});

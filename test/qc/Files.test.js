import {SKIP, withAnswer} from '../../js/import/Names';
import {rejectedRows} from '../../js/import/SharedSheets';
import {entryKeyOf} from '../../js/qc/import/Verdicts';
import {RESULT} from '../../js/qc/Results';
import {stateOf} from '../../js/records/definitions/Values';
import {openItems} from '../../js/schedules/Items';
import {commit, openLines, previewLines, reasonsIn} from '../import/ImportLab';
import {addSample} from '../support/Samples';
import {moveClock} from '../support/TestLab';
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
  const asked = await preview(file('2026-03-04 07:00'), {controlCodes: ['PCC-A']});
  await commit(lab, await matching(asked, {'PCC-A': 'Level 1'}));
  const {series} = (await saved())[0].links;
  await moveClock(lab, '2026-03-05', '15:00');
  await lab.qc.replaceLots([{series, lot: '46001', targetMean: '5.7', targetSd: '0.15'}]);
  await moveClock(lab, '2026-03-06');

  const shown = await preview([...file('2026-03-06 07:00'), file('2026-03-04 07:00')[1]]);

  expect(shown.entries.map(({record}) => record.links.series.values.lot)).toEqual(['46001']);
  expect(shown.skipped).toEqual({'qc.import.leftOut': 1, 'import.skipped.repeats': 1});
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

test('a run and a file record the one open reagent lot, and neither guesses between two', async () => {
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
  const [first] = [await open('2026-03-02'), await open('2026-03-05')];

  const {entries} = await preview([
    'Date,Level,Test,Result',
    '2026-03-04 07:00,L1,Glucose,5.5',
    '2026-03-05 07:00,L1,Glucose,5.5',
  ]);
  const [{lotsOn}] = await lab.qc.planRun([entries[0].input.series]);

  expect(entries.map(({record}) => record.values.reagentLot)).toEqual([first.id, undefined]);
  expect(['2026-03-01', '2026-03-04', '2026-03-05'].map((day) => lotsOn(day).length)).toEqual([0, 1, 2]);
});

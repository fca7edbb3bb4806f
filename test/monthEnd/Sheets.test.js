import {readExplanations} from '../../js/gaps/Explained';
import {gridCellText} from '../../js/monthEnd/TaskGrid';
import {describeException, sheetChipOf, sheetSignatureOf} from '../../js/monthEnd/Wording';
import {subjectNameOf} from '../../js/schedules/Tasks';
import {addDays, monthOf} from '../../js/utilities/Dates';
import {joinParts} from '../../js/utilities/Text';
import firstRelease from '../fixtures/first-release-history.json';
import {openFirstReleaseLab} from '../support/FirstRelease';
import {addSample} from '../support/Samples';
import {at, currentOperator, moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';

const MONTH = '2026-02-01';
const feb = (day) => addDays(MONTH, day - 1);

let lab;
async function begin(day) {
  lab = await openTestLab({today: day, time: '07:00'});
}

async function enter(day, type, input) {
  await moveClock(lab, day);
  return lab.records.add(type, input);
}

const endMonth = () => moveClock(lab, '2026-03-01');
const sheetOf = (log, {id} = {}) => lab.monthEnd.sheet({month: MONTH, log, about: id});
const exceptionsOn = ({contents}) =>
  contents.exceptions.map((one) => joinParts(...Object.values(describeException(one))));
const due = async () =>
  (await lab.schedules.open({sourceType: 'month_end', to: lab.store.getState().today})).map(subjectNameOf);
const isReviewed = (question) =>
  lab.read(async (scope) => (await readExplanations(scope, {from: MONTH})).isReviewed({day: feb(28), ...question}));
const authorize = (device) =>
  addSample(lab, 'competency.authorization', {
    person: currentOperator(lab).id,
    activity: 'perform_test',
    device: device.id,
  });

describe('QC', () => {
  test('its figures are those worked out by hand', async () => {
    await begin('2026-01-29');
    const device = await addSample(lab, 'equipment');
    await authorize(device);
    const series = await addSample(lab, 'qc_series', {
      analyte: 'Glucose',
      level: 'L1',
      device: device.id,
      cvGoal: '1.5',
    });
    const run = (day, value, action) => enter(day, 'iqc.quantitative', {series: series.id, value, action});
    await run('2026-01-29', '99');
    await run('2026-01-30', '100');
    await run('2026-01-31', '101');
    await run(feb(1), '99');
    await run(feb(2), '110', 'Fresh vial');
    await run(feb(3), '101');
    await run(feb(28), '103');
    await run('2026-03-01', '97');

    // 99, 101 and 103 have a mean of 101 and an SD of 2: a CV of 1.98%. January's SD was 1.
    const sheet = await sheetOf('qc', device);
    expect(sheet.contents.rows).toMatchObject([
      {n: 3, mean: '101', sd: '2', cv: '2.0', bias: '1.0', lastCv: '1.0', goal: '1.5'},
    ]);
    expect(sheet.contents.figures).toEqual({results: 4, rejected: 1, missedDays: 24});
    expect(exceptionsOn(sheet)).toEqual([
      'Rejected by 1-3s, R-4s · Glucose · L1 · 2 Feb · Action: Fresh vial',
      'Still failed at the end of 1 day · Glucose · L1 · 2 Feb',
      'QC missed on 24 days · Glucose · L1 · 4–27 Feb',
      'CV 2.0% is over the goal of 1.5% · Glucose · L1',
    ]);

    const [{entry}] = sheet.kind.tableOf(sheet.contents, monthOf(MONTH)).rows;
    const chart = await lab.qc.chart(entry.params.seriesId, entry.params);
    expect(sheet.contents.rows[0]).toMatchObject(chart.statistics);
  });

  test('drift and a signer without authorization are exceptions, though every result was accepted', async () => {
    await begin(feb(19));
    const device = await addSample(lab, 'equipment');
    const series = await addSample(lab, 'qc_series', {
      analyte: 'Urea',
      level: 'L1',
      device: device.id,
      rules: ['1_3s'],
    });
    for (let day = 19; day <= 28; day++) {
      await enter(feb(day), 'iqc.quantitative', {series: series.id, value: '97'});
    }
    await endMonth();

    expect(exceptionsOn(await sheetOf('qc', device))).toEqual([
      'Drift: the mean is -1.5 SD from its target · Urea · L1',
      'QC run without an authorization · Maya Okafor · 19–28 Feb',
    ]);
  });

  test('qualitative controls are a grid', async () => {
    const series = {analyte: 'hCG', control: 'positive'};
    await begin(feb(26));
    await enter(feb(26), 'iqc.qualitative', {...series, outcome: 'as_expected'});
    await enter(feb(28), 'iqc.qualitative', {...series, outcome: 'invalid', action: 'New kit'});
    await endMonth();

    const sheet = await sheetOf('qc');
    expect(sheet.contents.grid.rows[0].cells.slice(25).map(gridCellText)).toEqual(['MO', '', 'MO!']);
    expect(exceptionsOn(sheet)[0]).toBe('Control failed · hCG · Positive · 28 Feb · Action: New kit');
  });

  test('a group has one sheet, which explains its own devices and no others', async () => {
    await begin(feb(27));
    const group = await addSample(lab, 'device_group');
    const [one, two, other] = [
      await addSample(lab, 'equipment', {group: group.id}),
      await addSample(lab, 'equipment', {group: group.id}),
      await addSample(lab, 'equipment'),
    ];
    for (const place of [{group: group.id}, {device: other.id}, {}]) {
      await addSample(lab, 'qc_series', place);
    }
    await endMonth();
    const explained = () => Promise.all([one, two, other, {}].map(({id}) => isReviewed({log: 'qc', device: id})));

    expect((await lab.monthEnd.sheets(MONTH)).map(({thing}) => thing?.id)).toEqual([group.id, other.id, undefined]);
    await lab.monthEnd.sign([await sheetOf('qc', two)], {comment: 'Not yet on the wards'});
    expect(await explained()).toEqual([true, true, false, false]);
    await lab.monthEnd.sign([await sheetOf('qc')], {comment: 'Not yet in use'});
    expect(await explained()).toEqual([true, true, false, true]);
  });
});

test('a device that its group’s sheet was signed without has its own', async () => {
  await begin(feb(27));
  const group = await addSample(lab, 'device_group');
  const first = await addSample(lab, 'equipment', {group: group.id});
  await endMonth();
  await lab.monthEnd.sign([await sheetOf('qc', first)]);
  const late = await addSample(lab, 'equipment', {group: group.id, occurredAt: at(feb(27))});
  const control = {device: late.id, analyte: 'hCG', control: 'positive', occurredAt: at(feb(28))};
  await lab.records.add('iqc.qualitative', {...control, outcome: 'invalid', action: 'New kit'});
  const listed = async () =>
    (await lab.monthEnd.sheets(MONTH)).filter(({kind}) => kind.log === 'qc').map((one) => [one.thing.id, one.isSigned]);

  expect(await listed()).toEqual([
    [late.id, false],
    [group.id, true],
  ]);
  await lab.monthEnd.sign([await sheetOf('qc', late)], {comment: 'Copied from paper'});
  expect(await listed()).toEqual([
    [late.id, true],
    [group.id, true],
  ]);
});

test('a group’s sheet can be signed again after its only device is corrected out of the group', async () => {
  await begin(feb(27));
  const group = await addSample(lab, 'device_group');
  const device = await addSample(lab, 'equipment', {group: group.id});
  const series = await addSample(lab, 'qc_series', {device: device.id});
  const result = await lab.records.add('iqc.quantitative', {series: series.id, value: '100'});
  await endMonth();
  await lab.monthEnd.sign([await sheetOf('qc', group)], {comment: 'Seen'});
  await lab.records.update(device.id, {group: null}, SLIP);
  await lab.records.update(result.id, {value: '101'}, SLIP);

  const sheet = await sheetOf('qc', group);
  expect(sheet).toMatchObject({isSigned: false, contents: {figures: {results: 1}}});
  await lab.monthEnd.sign([sheet], {comment: 'Seen'});
  expect(await lab.schedules.open({sourceType: 'sign_off'})).toEqual([]);
  expect((await sheetOf('qc', group)).record.values.covered).toEqual([device.id]);
  expect(await lab.monthEnd.sheets(MONTH)).toMatchObject([{thing: {id: device.id}, isSigned: false}]);
});

test('the last night’s reading reopens its own month, though it was taken in the next', async () => {
  await begin(feb(28));
  const fridge = await addSample(lab, 'env_limit', {slots: ['morning', 'night']});
  await lab.records.add('environment', {limit: fridge.id, slot: 'morning', value: '4'});
  await endMonth();
  const night = await lab.records.add('environment', {
    limit: fridge.id,
    slot: 'night',
    value: '4',
    occurredAt: at('2026-03-01', '02:00'),
  });
  await lab.monthEnd.sign([await sheetOf('environment', fridge)]);
  await lab.records.update(night.id, {value: '9', correctiveNote: 'Door closed'}, SLIP);

  const sheet = await sheetOf('environment', fridge);
  expect(sheet.isSigned).toBe(false);
  expect(exceptionsOn(sheet)).toEqual([
    'Out of range: 9 °C · 28 Feb · Action: Door closed',
    'Corrected reading: 9 °C · 28 Feb',
  ]);
  expect((await lab.signOffs.changes(sheet.record.id)).count).toBe(1);
});

test('a failed calibration is an exception, even if it was put right that day or entered after the signing', async () => {
  await begin(feb(20));
  const device = await addSample(lab, 'equipment');
  await endMonth();
  await lab.monthEnd.sign([await sheetOf('maintenance', device)]);
  const calibrate = (time, more) =>
    addSample(lab, 'calibration.calibration', {device: device.id, occurredAt: at(feb(21), time), ...more});
  await calibrate('09:00', {outcome: 'fail', action: 'Lamp changed'});
  await calibrate('10:00', {outcome: 'pass'});

  const sheet = await sheetOf('maintenance', device);
  expect(sheet.isSigned).toBe(false);
  expect(exceptionsOn(sheet)).toEqual([
    'Failed calibration or check · 21 Feb · Action: Lamp changed',
    '1 entry made on a later day · 21 Feb',
  ]);
});

test('an outage that is entered after its month was signed reopens the device’s sheet', async () => {
  await begin(feb(20));
  const device = await addSample(lab, 'equipment');
  await endMonth();
  await lab.monthEnd.sign([await sheetOf('maintenance', device)]);
  expect((await sheetOf('maintenance', device)).isSigned).toBe(true);

  await addSample(lab, 'equipment_event.fault', {device: device.id, takenOutOfService: true, occurredAt: at(feb(21))});
  expect((await sheetOf('maintenance', device)).isSigned).toBe(false);
});

test('resolving a signed month’s fault in the next month leaves its sheet signed', async () => {
  await begin(feb(20));
  const device = await addSample(lab, 'equipment');
  await addSample(lab, 'equipment_event.fault', {device: device.id, takenOutOfService: true});
  await endMonth();
  await lab.monthEnd.sign([await sheetOf('maintenance', device)], {comment: 'Seen'});

  await addSample(lab, 'equipment_event.return_to_service', {device: device.id});
  expect((await sheetOf('maintenance', device)).isSigned).toBe(true);
});

test('a place shows its excursions, and its missed, corrected and late readings', async () => {
  await begin(feb(24));
  const fridge = await addSample(lab, 'env_limit');
  const read = (day, value, more) => enter(feb(day), 'environment', {limit: fridge.id, value, ...more});
  await lab.records.update((await read(24, '5')).id, {value: '3'}, SLIP);
  await read(25, '9', {correctiveNote: 'Door closed'});
  await read(28, '4', {occurredAt: at(feb(27))});
  await read(28, '6');
  await endMonth();

  const sheet = await sheetOf('environment', fridge);
  expect(sheet.contents.figures).toEqual({readings: 4, lowest: '3', highest: '9', out: 1, missed: 1});
  expect(exceptionsOn(sheet)).toEqual([
    'Out of range: 9 °C · 25 Feb · Action: Door closed',
    '1 missed reading · 26 Feb',
    'Corrected reading: 3 °C · 24 Feb',
    '1 reading entered on a later day · 27 Feb',
  ]);
});

test('a device’s grid has initials, gaps, closed days and outages, and its days of unfit use are on top', async () => {
  await begin(feb(21));
  const device = await addSample(lab, 'equipment', {calibIntervalDays: '30', lastCalibDate: '2026-01-28'});
  const plan = await addSample(lab, 'maintenance.plan', {
    device: device.id,
    title: 'Rinse',
    frequency: 'daily',
    closedDays: ['sun'],
  });
  const work = (day, more) =>
    enter(feb(day), 'maintenance.performed', {device: device.id, plan: plan.id, outcome: 'done', ...more});
  await work(21);
  await work(24);
  await enter(feb(25), 'equipment_event.fault', {device: device.id, description: 'Leak', takenOutOfService: true});
  await moveClock(lab, feb(27));
  await addSample(lab, 'equipment_event.return_to_service', {device: device.id});
  await work(27);
  await work(28, {outcome: 'problem_found', action: 'Tube replaced'});
  await work(28);
  await endMonth();

  const sheet = await sheetOf('maintenance', device);
  const {cells} = sheet.contents.grid.rows.find(({name}) => name === 'Rinse');
  expect(cells.slice(19).map(gridCellText)).toEqual(['', 'MO', '–', '×', 'MO', '/', '/', 'MO', 'MO!']);
  expect(sheet.contents.figures).toEqual({done: 4, missed: 1, daysOut: 2});
  expect(exceptionsOn(sheet)).toEqual([
    expect.stringMatching(/^Calibration .*overdue · In use for 1 day · 28 Feb$/),
    'Problem found · Rinse · 28 Feb · Action: Tube replaced',
    'Maintenance missed on 1 day · Rinse · 23 Feb',
  ]);
});

test('a sheet explains no gap that came to light after it, until it is signed again', async () => {
  await begin(feb(20));
  const device = await addSample(lab, 'equipment');
  await endMonth();
  await lab.monthEnd.sign([await sheetOf('maintenance', device)]);
  for (const [day, outcome] of [
    [21, 'fail'],
    [23, 'pass'],
  ]) {
    await addSample(lab, 'calibration.calibration', {device: device.id, outcome, occurredAt: at(feb(day))});
  }
  const isExplained = () => isReviewed({log: 'maintenance', day: feb(22), of: device, reason: 'calibrationFailed'});
  expect(await isExplained()).toBe(false);

  await lab.signOffs.withdraw((await sheetOf('maintenance', device)).record.id, 'A calibration was missing');
  await lab.monthEnd.sign([await sheetOf('maintenance', device)], {comment: 'Not used on those days'});
  expect(await isExplained()).toBe(true);
});

test('a lab from the first release keeps its reviews, and owes none of the months behind it', async () => {
  const setUpIn2024 = (row) =>
    row.map((value) => (typeof value === 'string' ? value.replace(/^2026-/, '2024-') : value));
  const record = firstRelease.record.map((row) => (row.includes('env_limit') ? setUpIn2024(row) : row));
  lab = await openFirstReleaseLab({...firstRelease, record});

  expect(await lab.monthEnd.sheets(MONTH)).toMatchObject([{isSigned: true, review: {type: 'audit.record_review'}}]);
  expect((await lab.schedules.open({sourceType: ['month_end', 'record_cycle']})).map(subjectNameOf)).toEqual([
    'March 2026',
  ]);
  await lab.close();
});

describe('signing', () => {
  let read, unread, other;
  beforeEach(async () => {
    await begin(feb(28));
    const fridge = (location, section) => addSample(lab, 'env_limit', {location, section});
    [read, unread, other] = [
      await fridge('A', 'Chemistry'),
      await fridge('B', 'Chemistry'),
      await fridge('C', 'Blood bank'),
    ];
    await lab.records.add('environment', {limit: read.id, value: '4'});
  });

  test('falls due for each section when the month is over, and not before', async () => {
    expect(await due()).toEqual([]);
    expect(await problemsOf(lab.monthEnd.sign([await sheetOf('environment', read)]))).toEqual({
      month: 'monthEnd.problems.notOver',
    });

    await endMonth();
    expect(await due()).toEqual(['February 2026 · Chemistry', 'February 2026 · Blood bank']);
    const sheets = await lab.monthEnd.sheets(MONTH, read.values.section);
    expect(sheets.map(({thing}) => thing.id)).toEqual([unread.id, read.id]);

    expect(await problemsOf(lab.monthEnd.sign(sheets))).toEqual({comment: 'monthEnd.problems.unanswered'});
    expect(await lab.records.count({of: 'audit.sheet'})).toBe(0);
    await lab.monthEnd.sign([sheets[1]]);
    await lab.monthEnd.sign([sheets[0]], {nonconformity: (await addSample(lab, 'nonconformity')).id});

    expect(await due()).toEqual(['February 2026 · Blood bank']);
    expect(await Promise.all([unread, other].map((of) => isReviewed({log: 'environment', of})))).toEqual([true, false]);
    expect((await lab.inspector.monthEnd.sheets(MONTH)).map(sheetSignatureOf).filter(Boolean)).toEqual(
      Array(2).fill('Signed by Maya Okafor on 1 Mar 2026'),
    );
    await moveClock(lab, '2026-04-01');
    expect(await due()).toEqual(['February 2026 · Blood bank', 'March 2026 · Chemistry']);
  });

  test('keeps the figures, and a later entry reopens only its own sheet, whose new exception needs an answer', async () => {
    await endMonth();
    await lab.monthEnd.sign([await sheetOf('environment', read)]);
    await lab.monthEnd.sign([await sheetOf('environment', unread)], {comment: 'Empty'});
    const late = await lab.records.add('environment', {limit: read.id, value: '7', occurredAt: at(feb(28), '15:00')});

    const changed = await sheetOf('environment', read);
    expect(changed).toMatchObject({isSigned: false, contents: {figures: {readings: 2}}});
    expect(changed.record.values.contents.figures.readings).toBe(1);
    expect((await sheetOf('environment', unread)).isSigned).toBe(true);
    expect(await problemsOf(lab.signOffs.sign(changed.record.id))).toEqual({comment: 'monthEnd.problems.unanswered'});

    await lab.monthEnd.sign([changed], {comment: 'Copied from paper'});
    expect((await sheetOf('environment', read)).record.values).toMatchObject({
      exceptions: '1',
      comment: 'Copied from paper',
    });

    await lab.records.remove(late.id, 'Wrong fridge');
    await lab.monthEnd.sign([await sheetOf('environment', read)]);
    expect(sheetChipOf(await sheetOf('environment', read))).toEqual({tone: 'done', label: 'Signed'});
  });

  test('signs nothing if a sheet has changed since it was read', async () => {
    await endMonth();
    const sheets = await lab.monthEnd.sheets(MONTH);
    await lab.records.add('environment', {limit: read.id, value: '7', occurredAt: at(feb(28), '15:00')});

    await expect(lab.monthEnd.sign(sheets, {comment: 'Empty'})).rejects.toMatchObject({
      key: 'monthEnd.problems.changed',
    });
    expect(await lab.records.count({of: 'audit.sheet'})).toBe(0);
  });

  test('a monthly review of the first release stands for its sheets, and has no card of its own', async () => {
    await endMonth();
    await lab.records.add('audit.record_review', {log: 'environment', acceptable: false, action: 'Noted'});
    await lab.records.add('iqc.review', {conclusion: 'acceptable'});

    expect((await lab.monthEnd.sheets(MONTH)).map(({isSigned}) => isSigned)).toEqual([true, true, true]);
    expect(await due()).toEqual([]);
    expect(await lab.schedules.open({sourceType: 'record_cycle'})).toEqual([]);
  });

  test('a sheet is due again, and in time a gap, while the review that stands for it has changed', async () => {
    const series = await addSample(lab, 'qc_series');
    await endMonth();
    await lab.records.add('audit.record_review', {log: 'environment', acceptable: false, action: 'Noted'});
    const {id} = await lab.records.add('iqc.review', {conclusion: 'acceptable'});
    await addSample(lab, 'iqc.quantitative', {series: series.id, value: '120', occurredAt: at(feb(28))});
    await moveClock(lab, '2026-04-01');
    const state = async () => [
      (await lab.monthEnd.sheets(MONTH)).some(({isDue}) => isDue),
      (await lab.gaps.find({from: MONTH, to: '2026-04-01'})).some(({check}) => check === 'overdueReviews'),
    ];
    expect(await state()).toEqual([true, true]);
    await lab.signOffs.sign(id);
    expect(await state()).toEqual([false, false]);
  });
});

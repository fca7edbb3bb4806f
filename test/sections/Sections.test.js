import {startOfForm} from '../../js/form/StartingValues';
import {findGaps} from '../../js/gaps/Findings';
import {staffMatrix} from '../../js/people/matrix/Matrix';
import {typeOf} from '../../js/records/definitions/Definitions';
import {chipOf, nameOf} from '../../js/records/definitions/Describe';
import {latestHandovers} from '../../js/shifts/Handovers';
import {loadWorkbench} from '../../js/workbench/Boards';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, problemsOf, relaunch} from '../support/TestLab';
import {listed} from '../workbench/Listed';
import {labWithSections} from './SectionLab';

const addFridge = (lab, location, section) =>
  lab.records.add('env_limit', {location, min: '2', max: '8', section: section?.id});

const roundOf = async (lab) => (await lab.environment.pending()).now.map(({record}) => record.values.location);

const mine = async (lab) => (await lab.sections.read()).mine;

async function labWithFridges() {
  const made = await labWithSections();
  const {lab, chemistry, haematology} = made;
  const fridges = {};
  for (const [name, section] of [
    ['C1', chemistry],
    ['H1', haematology],
    ['Store'],
    ['C2', chemistry],
    ['H2', haematology],
  ]) {
    fridges[name] = await addFridge(lab, name, section);
  }
  return {...made, fridges};
}

test('records follow their links to a section, and then their person', async () => {
  const {lab, chemistry, haematology, maya, rita} = await labWithSections();
  const device = await addSample(lab, 'equipment', {section: chemistry.id});
  const series = await addSample(lab, 'qc_series', {device: device.id});
  const result = await addSample(lab, 'iqc.quantitative', {series: series.id});
  const records = [
    await addSample(lab, 'nonconformity', {sourceRecord: result.id}),
    await addSample(lab, 'training.technical', {person: rita.id, device: device.id}),
    await addSample(lab, 'training.safety', {person: rita.id}),
    await addSample(lab, 'training.safety', {person: maya.id}),
    await addSample(lab, 'nonconformity', {owner: rita.id}),
  ];

  const {of} = await lab.sections.read();

  expect(records.map(of)).toEqual([chemistry.id, chemistry.id, haematology.id, undefined, undefined]);
});

test('a device with no section of its own is in its group’s, for a review too', async () => {
  const {lab, chemistry, haematology} = await labWithSections();
  const group = (await addSample(lab, 'device_group', {section: chemistry.id})).id;
  const devices = [
    await addSample(lab, 'equipment', {group}),
    await addSample(lab, 'equipment', {group, section: haematology.id}),
  ];
  for (const {id} of devices) {
    await addSample(lab, 'maintenance.performed', {device: id, work: 'Cleaned'});
  }
  const review = {log: 'maintenance', month: '2026-03-01', section: chemistry.id, acceptable: true};

  expect(devices.map((await lab.sections.read()).of)).toEqual([chemistry.id, haematology.id]);
  expect((await lab.records.add('audit.record_review', review)).values.entries).toBe('1');
});

test('records that link to each other have no section', async () => {
  const {lab} = await labWithSections();
  const first = await addSample(lab, 'nonconformity');
  const second = await addSample(lab, 'nonconformity', {sourceRecord: first.id});
  await lab.records.update(first.id, {sourceRecord: second.id});

  expect((await lab.sections.read()).of(await lab.records.get(first.id))).toBeUndefined();
});

test('a section can be given by name, and a refused entry leaves none behind', async () => {
  const {lab, chemistry} = await labWithSections();
  const test = await addSample(lab, 'test_menu', {section: ' CHEMISTRY '});
  await addSample(lab, 'test_menu', {section: 'Blood bank'});

  expect(test.values.section).toBe(chemistry.id);
  expect(await problemsOf(addSample(lab, 'test_menu', {name: '', section: 'Virology'}))).toHaveProperty('name');
  expect(await problemsOf(addSample(lab, 'test_menu', {section: test.id}))).toEqual({section: 'problems.linkGone'});
  expect((await lab.sections.read()).all.map(({name}) => name)).toEqual(['Blood bank', 'Chemistry', 'Haematology']);
});

test('“my section” starts as one’s own, is remembered for each operator, and never narrows an inspector’s view', async () => {
  const {lab: first, chemistry, haematology, maya, jun, rita} = await labWithSections();
  expect(await mine(first)).toBeUndefined();
  await first.sections.choose(haematology.id);
  await first.operators.switchTo(rita.id);
  await first.sections.choose();

  const lab = await relaunch(first);
  const chosen = [];
  for (const {id} of [rita, jun, maya]) {
    await lab.operators.switchTo(id);
    chosen.push(await mine(lab));
  }

  expect(chosen).toEqual([undefined, chemistry.id, haematology.id]);
  expect(await mine(lab.inspector)).toBeUndefined();
  await expect(lab.inspector.sections.choose(chemistry.id)).rejects.toMatchObject({key: 'errors.readOnly'});
});

test('a round holds my section’s places and those of none or of one that has ended', async () => {
  const {lab, chemistry, haematology} = await labWithFridges();
  await lab.sections.choose(chemistry.id);
  expect(await roundOf(lab)).toEqual(['C1', 'Store', 'C2']);
  expect(await listed(lab, 'today')).toHaveLength(3);

  await lab.records.add('section', {name: 'Microbiology'});
  await lab.records.update(haematology.id, {endedOn: '2026-03-05'});
  expect(await roundOf(lab)).toEqual(['C1', 'H1', 'Store', 'C2', 'H2']);
});

test('a round’s order can be set, which leaves other places where they were and outlasts an edit', async () => {
  const {lab, fridges} = await labWithFridges();
  await lab.environment.setRoundOrder([fridges.C2.id, fridges.C1.id, fridges.Store.id]);
  await lab.records.update(fridges.C2.id, {max: '6'});
  await addFridge(lab, 'New');

  expect(await roundOf(lab)).toEqual(['C2', 'H1', 'C1', 'Store', 'H2', 'New']);
});

test('another section’s failures are counted on the Workbench, each once', async () => {
  const {lab, chemistry, haematology, fridges} = await labWithFridges();
  await lab.records.add('environment', {limit: fridges.H1.id, value: '12', correctiveNote: 'Door shut'});
  const device = await addSample(lab, 'equipment', {section: haematology.id});
  const test = await addSample(lab, 'test_menu', {section: haematology.id});
  for (const about of [{device: device.id}, {test: test.id}]) {
    const series = await addSample(lab, 'qc_series', {...about, targetMean: '100', targetSd: '2'});
    await lab.records.add('iqc.quantitative', {series: series.id, value: '120', action: 'Recalibrated'});
  }
  const counts = async () => {
    const {unfit, elsewhere} = await loadWorkbench(lab);
    return [unfit.length, elsewhere.map(({name, failures}) => [name, failures.length])];
  };

  expect(await counts()).toEqual([2, []]);
  await lab.sections.choose(chemistry.id);
  expect(await counts()).toEqual([0, [['Haematology', 3]]]);
  await lab.sections.choose(haematology.id);
  expect(await counts()).toEqual([2, []]);
});

test('another section’s unreached critical value is counted until it has been passed on', async () => {
  const {lab, chemistry, haematology} = await labWithSections();
  const test = await addSample(lab, 'test_menu', {section: haematology.id});
  const {id} = await addSample(lab, 'critical_value', {status: 'not_reached', test: test.id});
  await lab.sections.choose(chemistry.id);

  for (const day of ['2026-03-05', '2026-03-06']) {
    await moveClock(lab, day, '11:00');
    expect((await loadWorkbench(lab)).elsewhere).toMatchObject([{name: 'Haematology', failures: [{record: {id}}]}]);
  }
});

test('a section’s month end is on its own Workbench only', async () => {
  const {lab, haematology} = await labWithFridges();
  await moveClock(lab, '2026-04-03');
  await lab.sections.choose(haematology.id);

  const monthEnds = (await loadWorkbench(lab)).overdue.cards
    .flat()
    .filter(({sourceType}) => sourceType === 'month_end');
  expect(monthEnds.map(({record}) => nameOf(record))).toEqual(['Haematology']);
});

test('the QC chart starts with my section’s controls, and offers the others after them', async () => {
  const {lab, chemistry, haematology} = await labWithSections();
  for (const [analyte, section] of Object.entries({Albumin: chemistry, Platelets: haematology})) {
    await addSample(lab, 'qc_series', {analyte, device: (await addSample(lab, 'equipment', {section: section.id})).id});
  }
  const analytes = async (open) => (await open.qc.series()).map(({values}) => values.analyte);
  await lab.sections.choose(haematology.id);

  expect(await analytes(lab)).toEqual(['Platelets', 'Albumin']);
  expect(await analytes(lab.inspector)).toEqual(['Albumin', 'Platelets']);
});

test('a handover starts in my section, and another section’s does not hide it', async () => {
  const {lab, chemistry, haematology} = await labWithSections();
  const shown = async () => (await lab.read(latestHandovers)).map(({values}) => values.notes);
  await lab.records.addMany('handover', [
    {notes: 'Fire drill', shiftDate: '2026-03-04'},
    {notes: 'Lamp is low', shiftDate: '2026-03-04', section: chemistry.id},
    {notes: 'Lamp changed', shiftDate: '2026-03-04', section: chemistry.id},
    {notes: 'Stain is low', section: haematology.id},
  ]);
  expect(await shown()).toEqual(['Stain is low']);

  await lab.sections.choose(chemistry.id);
  expect(await shown()).toEqual(['Lamp changed', 'Fire drill']);
  expect((await startOfForm(lab, {type: 'handover'})).values.section).toBe(chemistry.id);

  await lab.records.add('handover', {notes: 'Lift is out'});
  expect(await shown()).toEqual(['Lift is out', 'Lamp changed']);
});

test('a picker starts with my section, however many newer things the others have, and searches them all', async () => {
  const {lab, chemistry, haematology} = await labWithSections();
  const device = (name, section) => ({name, assetNo: name, section: section?.id});
  const counters = Array.from({length: 70}, (_, index) => device(`Counter ${index}`, haematology));
  await lab.records.addMany('equipment', [
    device('Analyser', chemistry),
    device('Balance'),
    device('Stainer', haematology),
    ...counters,
  ]);
  const offered = async (query) =>
    (await lab.records.linkChoices(typeOf('calibration').fieldsByKey.device, {}, query)).map(nameOf).sort();

  await lab.sections.choose(chemistry.id);

  expect([await offered(''), await offered('stainer')]).toEqual([['Analyser', 'Balance'], ['Stainer']]);
});

test('a section’s matrix has its work and people, and anyone else who is authorized for that work', async () => {
  const {lab, chemistry, haematology, maya, hire} = await labWithSections();
  const glucose = await addSample(lab, 'test_menu', {name: 'Glucose', section: chemistry.id});
  await addSample(lab, 'test_menu', {name: 'ESR', section: haematology.id});
  const ana = await hire('Ana Reyes', haematology);
  await addSample(lab, 'competency.authorization', {person: ana.id, test: glucose.id, grantedBy: maya.id});

  const {staff, rows} = await lab.read((scope) =>
    staffMatrix(scope, {by: 'test', activity: 'perform_test', section: chemistry.id}),
  );

  expect(staff.map(({name}) => name)).toEqual(['Ana Reyes', 'Jun Tan', 'Maya Okafor']);
  expect(rows.map(({name, cells}) => [name, ...cells.map(({record}) => Boolean(record))])).toEqual([
    ['Glucose', true, false, false],
  ]);
});

test('a section’s monthly review counts, explains and watches only its own entries', async () => {
  const {lab, chemistry, fridges} = await labWithFridges();
  const read = (name, day) =>
    lab.records.add('environment', {limit: fridges[name].id, value: '5', occurredAt: at(day)});
  await moveClock(lab, '2026-04-02');
  await read('C1', '2026-03-10');
  await read('H1', '2026-03-10');

  const review = await lab.records.add('audit.record_review', {
    log: 'environment',
    section: chemistry.id,
    acceptable: true,
  });
  const state = async () => chipOf(await lab.records.get(review.id)).label;
  const gaps = await lab.read((scope) => findGaps(scope, {from: '2026-03-01', to: '2026-03-31'}));

  expect(review.values).toMatchObject({entries: '1', gaps: String(2 * 27 - 1)});
  expect(gaps.filter(({check}) => check === 'missedReadings').map(({record}) => record.values.location)).toEqual([
    'H1',
    'Store',
    'H2',
  ]);
  await read('H1', '2026-03-11');
  expect(await state()).toBe('Acceptable');
  await read('C1', '2026-03-11');
  expect(await state()).toBe('Changed since signing');
});

test('the whole lab’s review keeps its cycle, and its due form stays the whole lab’s', async () => {
  const {lab, chemistry} = await labWithSections();
  await lab.sections.choose(chemistry.id);
  const [type, prefill] = ['audit.record_review', {log: 'environment'}];

  expect((await lab.records.add(type, {...prefill, acceptable: true})).subject).toBe('environment');
  expect((await startOfForm(lab, {type, prefill})).values).not.toHaveProperty('section');
});

test('a lab with no sections has nothing to choose, and sees all its work', async () => {
  const lab = await openTestLab();
  await addFridge(lab, 'Fridge');

  expect(await lab.sections.read()).toMatchObject({all: [], mine: undefined});
  expect(await loadWorkbench(lab)).toMatchObject({today: {cards: [[{status: 'due'}]]}, elsewhere: []});
});

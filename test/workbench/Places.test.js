import {forNaming, openItems} from '../../js/schedules/Items';
import {subjectNameOf} from '../../js/schedules/Tasks';
import {readSections} from '../../js/sections/Sections';
import {loadWorkbench} from '../../js/workbench/Boards';
import {ANTI_D} from '../checklists/ChecklistLab';
import {addLimit, addReading} from '../environment/Fridge';
import {LOW} from '../groups/GroupLab';
import {addResult, addSeries} from '../qc/QcLab';
import {labWithSections} from '../sections/SectionLab';
import {openReferenceLab} from '../support/ReferenceLab';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, SLIP} from '../support/TestLab';
import {expectPlainReading} from './PlainReading';

async function expectInEachSection(lab) {
  for (const {id} of [...(await lab.sections.read()).all, {}]) {
    await lab.sections.choose(id);
    await expectPlainReading(lab);
  }
}

let reference;
beforeAll(async () => {
  reference = await openReferenceLab();
}, 300000);
afterAll(() => reference.close());

test('the reference lab’s Workbench is its plain reading, through a day, a night shift and a missed week', async () => {
  const lab = reference;
  expect((await expectPlainReading(lab)).today.total).toBeGreaterThan(20);
  for (const when of ['2027-01-07 08:30', '2027-01-08 02:00', '2027-01-15 09:00']) {
    moveClock(lab, ...when.split(' '));
    await expectInEachSection(lab);
  }
}, 300000);

test('a reminder’s shorter reading names each item as the Workbench does', async () => {
  const namesIn = async (scope) => (await openItems(scope)).map(subjectNameOf);
  const forNames = (scope) => namesIn(forNaming(scope));
  expect(await reference.read(forNames)).toEqual(await reference.read(namesIn));
});

test('no list depends on the order in which the schedule’s rows were written', async () => {
  const lab = await openTestLab();
  await addSample(lab, 'iqc.qualitative', {control: 'both'});
  await addSample(lab, 'qc_panel', {...ANTI_D, due: 'cycle', cycleDays: 1});
  await addLimit(lab, {slots: ['morning', 'evening']});
  await moveClock(lab, '2026-03-07');
  const rows = await lab.schedules.open({});
  const idsOf = (items) => items.map(({id}) => id);
  const listed = async (sourceId) => [
    idsOf(await lab.schedules.open({sourceId})),
    idsOf(await lab.schedules.today()),
    idsOf(await lab.schedules.overdue()),
    (await loadWorkbench(lab)).today.cards.map(idsOf),
  ];
  const before = await listed(rows.map(({sourceId}) => sourceId));

  await lab.database.sql('UPDATE schedule SET rowid = 1000 - rowid');
  expect(await listed(rows.map(({sourceId}) => sourceId).reverse())).toEqual(before);
});

test('an entry made with the clock put back is in the section that its device had on that day', async () => {
  const {lab, chemistry, haematology} = await labWithSections();
  const device = await addSample(lab, 'equipment', {section: chemistry.id, isPoct: true});
  await moveClock(lab, '2026-03-10');
  await lab.records.update(device.id, {section: haematology.id});
  await moveClock(lab, '2026-03-07');
  const {id} = await addSample(lab, 'iqc.qualitative', {device: device.id});

  for (const day of ['2026-03-07', '2026-03-11']) {
    await moveClock(lab, day);
    expect(await lab.read(async (scope) => (await readSections(scope)).of(await scope.records.get(id)))).toBe(
      chemistry.id,
    );
    await expectInEachSection(lab);
  }
});

test('work follows its devices, groups, tests, people and sections as they change', async () => {
  const {lab, chemistry, haematology, jun, rita} = await labWithSections();
  const add = (type, values) => addSample(lab, type, values);
  const edit = (record, values, options) => lab.records.update(record.id, values, options);
  const times = async (count, make) => (count ? [...(await times(count - 1, make)), await make(count)] : []);

  const group = await add('device_group', {name: 'Meters', section: chemistry.id});
  const meters = await times(5, (n) =>
    add('equipment', {assetNo: `M-${n}`, name: `Ward ${n}`, group: group.id, isPoct: true}),
  );
  const counters = await times(4, (n) => add('equipment', {assetNo: `C-${n}`, name: `Counter ${n}`}));
  const sodium = await add('test_menu', {name: 'Sodium', section: chemistry.id});
  await add('qc_series', {...LOW, group: group.id});
  await add('maintenance.plan', {title: 'Clean', frequency: 'daily', group: group.id});
  const series = await times(8, (n) => addSeries(lab, {device: counters[n % 4].id, level: `Level ${n}`}));
  const loose = await addSeries(lab, {analyte: 'Sodium', test: sodium.id});
  const fridges = await times(7, (n) => addLimit(lab, {location: `Fridge ${n}`, slots: ['morning', 'night']}));
  await times(7, (n) =>
    add('reagent.lot', {
      lot: `L${n}`,
      test: sodium.id,
      expiry: '2026-03-06',
      accepted: 'accepted',
      openedOn: n > 5 ? '2026-03-05' : undefined,
    }),
  );
  await add('competency.assessment', {person: jun.id, nextDue: '2026-03-06'});
  await add('personnel.health', {person: jun.id, nextDue: '2026-03-06'});
  const strip = await add('iqc.qualitative', {device: meters[0].id});

  const steps = [
    () => times(8, async (n) => addResult(lab, series[n - 1], '100', {occurredAt: at('2026-03-05', `09:0${n % 3}`)})),
    () => addResult(lab, series[2], '109', {action: 'Recalibrated'}),
    () =>
      times(4, (n) =>
        addReading(lab, fridges[n], n === 2 ? '9' : '4', {slot: 'morning', correctiveNote: 'Door closed'}),
      ),
    () => lab.operators.switchTo(rita.id),
    () => edit(counters[0], {name: 'Spare'}),
    () => edit(counters[0], {name: 'counter 9'}),
    () => edit(group, {name: 'Counter'}),
    () => moveClock(lab, '2026-03-05', '23:00'),
    () =>
      times(3, (n) => addReading(lab, fridges[n], n === 1 ? '9' : '4', {slot: 'night', correctiveNote: 'Door closed'})),
    () => moveClock(lab, '2026-03-06', '02:00'),
    () => edit(group, {section: haematology.id}),
    () => edit(meters[0], {section: chemistry.id}, {appliesFrom: '2026-03-05'}),
    () => edit(meters[1], {group: null}),
    () => edit(strip, {occurredAt: at('2026-03-06', '01:00')}, SLIP),
    () => edit(sodium, {section: haematology.id}),
    () => edit(loose, {device: counters[1].id}, SLIP),
    () => edit(fridges[0], {section: chemistry.id}),
    () => edit(jun.profile, {section: haematology.id}),
    () => moveClock(lab, '2026-03-09'),
    () => lab.records.remove(jun.profile.id, 'Entered twice'),
    () => edit(fridges[1], {section: 'Microbiology'}),
    () => edit(haematology, {endedOn: '2026-03-09'}),
    () => edit(haematology, {endedOn: null}, SLIP),
  ];
  await expectInEachSection(lab);
  for (const step of steps) {
    await step();
    await expectInEachSection(lab);
  }
}, 120000);

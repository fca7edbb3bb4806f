import {buildDemoLab} from '../../dev/demo/DemoLab';
import {importableTypes} from '../../js/import/Importers';
import {CREATE} from '../../js/import/Names';
import {withReading} from '../../js/import/reader/Mapping';
import {rejectedRows} from '../../js/import/SharedSheets';
import {openLab} from '../../js/Lab';
import {chipOf} from '../../js/records/definitions/Describe';
import {csvLines} from '../../js/utilities/Csv';
import {addDays} from '../../js/utilities/Dates';
import {groupBy} from '../../js/utilities/Lists';
import {addSample} from '../support/Samples';
import {createTestDevice} from '../support/TestDevice';
import {at, moveClock, openTestLab} from '../support/TestLab';
import {answering, commit, exportOf, importLines, openLines, previewLines, reasonsIn, valuesOf} from './ImportLab';

const twoLabs = async () => [await openTestLab(), await openTestLab()];
const kindsIn = async (lab, of) => (await lab.records.find({of})).map(({kind}) => kind).sort();

test('every row of every list’s export is known in the lab that it came from', async () => {
  const device = createTestDevice({now: new Date(at('2027-01-07', '08:30'))});
  await buildDemoLab(device);
  const lab = await openLab(device);
  const [got, wanted] = [{}, {}];
  for (const [category, types] of groupBy(importableTypes, (type) => type.category)) {
    const count = await lab.records.count({of: types.map(({id}) => id), asListed: true});
    if (count > 0) {
      const preview = await previewLines(lab, types[0].id, [await exportOf(lab, category)]);
      const left = preview.rows.slice(0, 2).map(({cells, reasons}) => [...cells, ...reasons].join());
      got[category] = {left, questions: preview.questions.length, skipped: preview.skipped};
      wanted[category] = {left: [], questions: 0, skipped: {'import.skipped.repeats': count}};
    }
  }
  await lab.close();
  expect(Object.keys(got).length).toBeGreaterThan(25);
  expect(got).toEqual(wanted);
}, 240000);

test('several kinds are one preview, one batch and one undo, and can name each other', async () => {
  const [first, second] = await twoLabs();
  await addSample(first, 'reagent.recall_or_adverse');

  const preview = await previewLines(second, 'reagent.recall_or_adverse', [await exportOf(first, 'reagent')]);
  expect(reasonsIn(preview)).toEqual({});
  expect(await kindsIn(second, 'reagent')).toEqual([]);

  const batch = await commit(second, preview);
  expect(await second.imports.recent()).toMatchObject([{values: {added: '2', rejected: '0'}}]);
  const lot = await second.records.latest({of: 'reagent.lot'});
  expect(await valuesOf(second, 'reagent.recall_or_adverse')).toMatchObject([{affectedLot: lot.id}]);

  await second.imports.undo(batch, 'Wrong lab');
  expect(await kindsIn(second, 'reagent')).toEqual([]);
});

test('a failure in the last kind leaves none of the first', async () => {
  const [first, second] = await twoLabs();
  await addSample(first, 'safety.waste');
  await addSample(first, 'safety.biosafety_check');
  const preview = await previewLines(second, 'safety.disinfection', [await exportOf(first, 'safety')]);
  function onProgress(fraction) {
    if (fraction === 1) {
      throw new Error('Disk full');
    }
  }
  await expect(commit(second, preview, {onProgress})).rejects.toThrow('Disk full');
  expect(await kindsIn(second, 'safety')).toEqual([]);
  await commit(second, preview);
  expect(await kindsIn(second, 'safety')).toEqual(['biosafety_check', 'waste']);
});

test('private rows are left out, and a file of nothing else is refused for that', async () => {
  const [first, second] = await twoLabs();
  await addSample(first, 'incident.exposure');
  await expect(openLines(second, 'incident', await exportOf(first, 'incident'))).rejects.toMatchObject({
    key: 'import.refused.notImported',
  });
  await addSample(first, 'incident.safety_incident');
  const preview = await previewLines(second, 'incident', [await exportOf(first, 'incident')]);
  expect(preview.mapping.table.otherKinds).toEqual([{id: 'incident.exposure', count: 1}]);
  await commit(second, preview);
  expect(await kindsIn(second, 'incident')).toEqual(['safety_incident']);
});

test('a name and the order of dates are settled once for all kinds, and rejected rows import again', async () => {
  const [first, second] = await twoLabs();
  const {id: person} = await first.operators.save({name: 'Jun Tan'});
  for (const type of ['training.technical', 'training.safety']) {
    await addSample(first, type, {person, occurredAt: at('2026-02-03', '09:00')});
  }
  const file = (await exportOf(first, 'training')).replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1');
  async function dayFirst(lab) {
    const {mapping} = await openLines(lab, 'training', file);
    const dates = Object.keys(mapping.columns).filter((key) => 'spelling' in mapping.columns[key]);
    return lab.imports.preview(dates.reduce((one, key) => withReading(one, key, {spelling: 'dmy'}), mapping));
  }
  expect((await dayFirst(first)).skipped).toEqual({'import.skipped.repeats': 2});

  const preview = await previewLines(second, 'training', [csvLines(rejectedRows(await dayFirst(second)))]);
  expect(preview.questions.map(({name, rows}) => [name, rows.size])).toEqual([['Jun Tan', 2]]);
  await commit(second, await answering(second, preview, CREATE));
  expect((await second.records.find({of: 'training'})).map(({day, links}) => [day, links.person.name])).toEqual([
    ['2026-02-03', 'Jun Tan'],
    ['2026-02-03', 'Jun Tan'],
  ]);
});

test('a name that fits two rows of the file can be matched to one', async () => {
  const [first, second] = await twoLabs();
  const delivery = (receivedAt) =>
    first.records.add('reagent.lot', {name: 'ALT', lot: '7', expiry: '2030-01-01', receivedAt});
  await delivery('2026-01-05');
  await addSample(first, 'reagent.recall_or_adverse', {affectedLot: (await delivery('2026-02-05')).id});
  const preview = await previewLines(second, 'reagent', [await exportOf(first, 'reagent')]);
  const later = preview.questions[0].candidates.find(({values}) => values.receivedAt === '2026-02-05');
  await commit(second, await answering(second, preview, later.value));
  const {links} = await second.records.latest({of: 'reagent.recall_or_adverse'});
  expect(links.affectedLot.values.receivedAt).toBe('2026-02-05');
});

test('a retired device is known at home; elsewhere it comes in as not fit, until its events retire it', async () => {
  const [first, second] = await twoLabs();
  const {id: device} = await first.records.add('equipment', {assetNo: 'C-1', name: 'Centrifuge'});
  await addSample(first, 'equipment_event.fault', {
    device,
    takenOutOfService: true,
    occurredAt: at('2026-01-05', '09:00'),
  });
  await addSample(first, 'equipment_event.retirement', {device, occurredAt: at('2026-02-05', '09:00')});
  const file = await exportOf(first, 'equipment');
  expect((await previewLines(first, 'equipment', [file])).rows).toEqual([]);
  const preview = await previewLines(second, 'equipment', [file]);
  expect(reasonsIn(preview)).toEqual({});
  await second.imports.undo(await commit(second, preview), 'Too early');
  await importLines(second, 'equipment', [file]);
  const centrifuge = await second.records.latest({of: 'equipment', where: {assetNo: 'C-1'}});
  expect(chipOf(centrifuge)).toMatchObject({tone: 'problem', label: 'Not fit'});
  await importLines(second, 'equipment_event', [await exportOf(first, 'equipment_event')]);
  expect(await valuesOf(second, 'equipment')).toContainEqual(
    expect.objectContaining({assetNo: 'C-1', status: 'retired'}),
  );
});

test('an expired lot comes in as accepted only if its row shows a decision in time', async () => {
  const lab = await openTestLab();
  const preview = await previewLines(lab, 'reagent.lot', [
    'Name,Lot,Expiry,Received,Acceptance,Decided on,Finished on',
    'ALT,1,2025-06-30,2025-01-05,Accepted,2025-01-06,2025-05-01',
    'ALT,2,2025-06-30,2025-01-05,Accepted,2025-01-06,',
    'ALT,3,2025-06-30,2025-01-05,Accepted,,2025-05-01',
    'ALT,4,2025-06-30,2025-01-05,Accepted,2025-07-01,2025-08-01',
  ]);
  const refusal = expect.stringMatching(/expired on 30 Jun 2025.*“Decided on”/);
  expect(reasonsIn(preview)).toEqual({4: refusal, 5: refusal});
  await commit(lab, preview);
  expect(await valuesOf(lab, 'reagent.lot')).toMatchObject([
    {lot: '1', accepted: 'accepted', acceptedOn: '2025-01-06'},
    {lot: '2', accepted: 'accepted', acceptedOn: '2025-01-06', expired: true},
  ]);
});

test('a lot that has expired since its acceptance comes into another lab as it stood', async () => {
  const [first, second] = await twoLabs();
  const {today} = first.store.getState();
  await first.records.add('reagent.lot', {name: 'ALT', lot: '7', expiry: addDays(today, 5), accepted: 'accepted'});
  await Promise.all([first, second].map((lab) => moveClock(lab, addDays(today, 9))));
  await importLines(second, 'reagent.lot', [await exportOf(first, 'reagent')]);
  expect(await valuesOf(second, 'reagent.lot')).toMatchObject([
    {accepted: 'accepted', acceptedOn: today, expired: true},
  ]);
});

test('a device that came in out of service is fit again once it is returned to service', async () => {
  const [first, second] = await twoLabs();
  const {id} = await first.records.add('equipment', {assetNo: 'C-1', name: 'Centrifuge'});
  await first.records.add('equipment_event.fault', {device: id, description: 'Lid', takenOutOfService: true});
  await importLines(second, 'equipment', [await exportOf(first, 'equipment')]);
  const device = await second.records.latest({of: 'equipment'});
  expect(chipOf(device).label).toBe('Not fit');
  await addSample(second, 'equipment_event.return_to_service', {device: device.id});
  expect(chipOf(await second.records.get(device.id)).label).toBe('In use');
});

import {readTestMenu} from '../../js/people/TestMenu';
import {summaryOf} from '../../js/records/definitions/Describe';
import {commitImport, previewLines} from '../faults/Importing';
import {moveClock} from '../support/TestLab';
import {openGroupLab} from './GroupLab';

async function audited(lab, test, day) {
  const {sections} = await lab.verticalAudit.on(test.id, day);
  return sections.find(({id}) => id === 'equipment').lines.flatMap(({title}) => (/^GM-/.test(title) ? title : []));
}

test('an authorization for a group covers each device while it is a member', async () => {
  const {lab, group, meters, move, run, authorize, matrix, poct} = await openGroupLab();
  await authorize({group});
  await run(meters[0]);
  expect(await matrix('device')).toEqual({'GM-1': 'authorized', 'GM-2': 'authorized', 'GM-3': 'none'});

  await moveClock(lab, '2026-03-05');
  await move(meters[0], null);
  await move(meters[2], group);

  expect(await matrix('device')).toEqual({'GM-1': 'none', 'GM-2': 'authorized', 'GM-3': 'authorized'});
  expect([await matrix('test'), await matrix('group'), await matrix('scope')]).toEqual([
    {Glucose: 'authorized'},
    {Meters: 'authorized'},
    {},
  ]);
  expect((await poct(meters[0], 'operator')).isMet).toBe(false);
  const findings = await lab.gaps.find({from: '2026-03-01', to: '2026-03-05'});
  expect(findings.map(({check}) => check)).not.toContain('unauthorizedQc');
});

test('one for a single member covers its test and its group only in part', async () => {
  const {lab, meters, run, authorize, matrix} = await openGroupLab();
  await authorize({device: meters[0].id});
  await run(meters[1]);

  expect([await matrix('test'), await matrix('group')]).toEqual([{Glucose: 'partly'}, {Meters: 'partly'}]);
  const findings = await lab.gaps.find({from: '2026-03-01', to: '2026-03-02'});
  expect(findings.map(({check}) => check)).toContain('unauthorizedQc');
});

test('a failed assessment or a later revocation for one member overrides the group’s authorization there', async () => {
  const {lab, add, maya, group, meters, authorize, matrix} = await openGroupLab();
  const [whole, single] = [await authorize({group}), await authorize({device: meters[1].id})];
  await moveClock(lab, '2026-03-05');

  await add('competency.assessment', {person: maya, device: meters[0].id, outcome: 'not_competent'});
  expect(await matrix('device')).toMatchObject({'GM-1': 'notCompetent', 'GM-2': 'authorized'});
  expect(await matrix('test')).toEqual({Glucose: 'notCompetent'});
  expect((await lab.records.get(whole.id)).values.standing).toBe('overridden');
  expect(await lab.standing.unfitInUse()).toMatchObject([{reason: 'notCompetent'}]);

  await lab.records.update(single.id, {revokedOn: '2026-03-05'});
  expect(await matrix('device')).toMatchObject({'GM-2': 'revoked'});
});

test('a device’s own authorization needs no renewal while its group’s carries on', async () => {
  const {lab, group, meters, move, authorize} = await openGroupLab();
  const renewals = async () => (await lab.schedules.overdue()).filter(({type}) => type === 'competency.authorization');
  await authorize({device: meters[0].id, validUntil: '2026-03-03'});
  await authorize({group});
  await moveClock(lab, '2026-03-09');
  expect(await renewals()).toHaveLength(0);

  await move(meters[0], null);
  expect(await renewals()).toHaveLength(1);
});

test('an authorization for a group of POCT devices is POCT evidence', async () => {
  const {lab, group, authorize} = await openGroupLab();
  await authorize({group});

  expect((await lab.inspector.evidence.totals())['A.4'].count).toBe(1);
});

test('the vertical audit lists the members of that day', async () => {
  const {lab, add, addMeter, group, test, meters, move} = await openGroupLab();
  await moveClock(lab, '2026-03-05');
  await move(meters[0], null);
  await move(meters[2], group);
  await addMeter('GM-4', {group});
  await add('equipment_event.retirement', {device: meters[1].id});

  expect(await audited(lab, test, '2026-03-04')).toEqual(['GM-1', 'GM-2']);
  expect(await audited(lab, test, '2026-03-05')).toEqual(['GM-3', 'GM-4']);
});

test('a test runs on several devices, each from its own day', async () => {
  const {lab, meters, authorize, matrix} = await openGroupLab();
  const [one, , three] = meters.map(({id}) => id);
  const test = await lab.records.add('test_menu', {name: 'Ketones', device: one});
  await authorize({test: test.id});
  await moveClock(lab, '2026-03-05');

  await lab.records.update(test.id, {otherDevices: [three, one]});
  expect(summaryOf(await lab.records.get(test.id))).toBe('GM-1 · GM-3');
  expect([await audited(lab, test, '2026-03-04'), await audited(lab, test, '2026-03-05')]).toEqual([
    ['GM-1'],
    ['GM-1', 'GM-3'],
  ]);
  expect(await matrix('device')).toEqual({'GM-1': 'authorized', 'GM-2': 'none', 'GM-3': 'authorized'});
  await expect(lab.records.remove(three, 'A mistake')).rejects.toThrow('errors.dependedOn');

  const {values} = await lab.records.update(test.id, {device: null});
  expect([values.device, values.otherDevices]).toEqual([three, undefined]);
});

test('one cell of a spreadsheet names all of a test’s instruments', async () => {
  const {lab, meters} = await openGroupLab();
  await commitImport(lab, await previewLines(lab, 'test_menu', 'Test,Analysers', 'Urea,GM-1; GM-3', 'Lactate,GM-2'));

  const menu = await lab.read(readTestMenu);
  const [lactate, urea] = await lab.records.find({of: 'test_menu'});
  expect(menu.devicesOf(urea.id, '2026-03-02')).toEqual([meters[0].id, meters[2].id]);
  expect(menu.devicesOf(lactate.id, '2026-03-02')).toEqual([meters[1].id]);
});

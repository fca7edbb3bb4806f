import {chipOf} from '../../js/records/definitions/Describe';
import {valuesOn} from '../../js/records/history/EffectiveDated';
import {commitImport, previewLines} from '../faults/Importing';
import {at, moveClock, problemsOf, SLIP} from '../support/TestLab';
import {IN_FORCE, LOW, openGroupLab} from './GroupLab';

const idsOf = (records) => records.map(({id}) => id);

test('each member has its own series and plan, and the group’s are never run or due', async () => {
  const {lab, meters, master, plan, run, dueOn} = await openGroupLab();
  await run(meters[0], '105');

  expect((await run(meters[1], '105')).values.violations).toEqual(['1_2s']);
  expect(
    (await lab.qc.runs())
      .flat()
      .map(({values}) => values.device)
      .sort(),
  ).toEqual(idsOf(meters.slice(0, 2)).sort());
  expect(idsOf(await lab.qc.series())).not.toContain(master.id);
  expect(await dueOn(meters[1], 'maintenance')).toEqual(['2026-03-02']);
  expect(await dueOn(meters[2], 'maintenance')).toEqual([]);
  expect(await problemsOf(lab.records.add('iqc.quantitative', {series: master.id, value: '100'}))).toEqual({
    series: 'groups.problems.notRun',
  });
  expect(
    await problemsOf(lab.records.add('maintenance.performed', {device: meters[0].id, plan: plan.id, outcome: 'done'})),
  ).toEqual({plan: 'problems.linkElsewhere'});
});

test('a list shows the group’s target once, and a search finds a device’s own', async () => {
  const {lab, meters, master, ownOf} = await openGroupLab();
  const listed = async (query) => idsOf((await lab.records.page({of: 'qc_series', asListed: true, query})).records);

  expect(await listed('')).toEqual([master.id]);
  expect(await listed('GM-2')).toEqual([(await ownOf(meters[1])).id]);
});

test('a group’s target and plan are not green while one device’s has failed or is overdue', async () => {
  const {lab, add, meters, master, plan, ownOf, run} = await openGroupLab();
  const states = () => Promise.all([master, plan].map(async ({id}) => chipOf(await lab.records.get(id)).label));
  expect(await states()).toEqual(['Active', 'Active']);

  await moveClock(lab, '2026-03-03');
  await run(meters[0]);
  await add('iqc.quantitative', {series: (await ownOf(meters[1])).id, value: '130', action: 'New strips'});
  expect(await states()).toEqual(['Not fit', 'Overdue']);

  await moveClock(lab, '2026-03-03', '11:00');
  await run(meters[1]);
  expect(await states()).toEqual(['Active', 'Overdue']);
});

test('copies follow a change, a correction and an end, and take none of their own', async () => {
  const {lab, meters, master, ownOf, dueOn} = await openGroupLab();
  const means = async () => {
    const copy = await ownOf(meters[1]);
    return ['2026-03-03', '2026-03-04'].map((day) => valuesOn(copy, day).targetMean);
  };
  await moveClock(lab, '2026-03-05');

  await lab.records.update(master.id, {targetMean: '110'}, {appliesFrom: '2026-03-04'});
  expect(await means()).toEqual(['100', '110']);
  await lab.records.update(master.id, {targetMean: '101'}, SLIP);
  expect(await means()).toEqual(['100', '101']);

  const {id} = await ownOf(meters[1]);
  await expect(lab.records.update(id, {targetSd: '9'})).rejects.toThrow('groups.problems.followsGroup');
  await expect(lab.records.remove(id, 'Not wanted')).rejects.toThrow('groups.problems.followsGroup');
  await lab.records.update(master.id, {endedOn: '2026-03-05'});
  expect(await dueOn(meters[1])).toEqual([]);
});

test('a device gets everything from the day it joins, which can be an earlier one', async () => {
  const {lab, group, meters, addMeter, move, dueOn} = await openGroupLab();
  await moveClock(lab, '2026-03-10');

  expect(await dueOn(await addMeter('GM-4', {group}))).toEqual(['2026-03-10']);
  await move(meters[2], group);
  expect([await dueOn(meters[2]), await dueOn(meters[2], 'maintenance')]).toEqual([['2026-03-10'], ['2026-03-10']]);
  expect(await lab.standing.of(meters[2].id, '2026-03-09')).toEqual([]);

  await move(meters[2], group, {appliesFrom: '2026-03-06'});
  expect(await lab.standing.of(meters[2].id, '2026-03-09')).toMatchObject([{since: '2026-03-06'}]);
});

test('one that leaves owes nothing until it rejoins, and then carries on the same chart', async () => {
  const {lab, group, meters, master, move, run, ownOf, dueOn} = await openGroupLab();
  const [meter] = meters;
  const first = await run(meter);
  await moveClock(lab, '2026-03-03');
  await move(meter, null);
  expect([await dueOn(meter), await dueOn(meter, 'maintenance')]).toEqual([[], []]);

  await moveClock(lab, '2026-03-10');
  await lab.records.update(master.id, {targetMean: '101'});
  expect((await ownOf(meter)).values).toMatchObject({targetMean: '100', endedOn: '2026-03-03'});
  await move(meter, group);

  expect([await dueOn(meter), await dueOn(meter, 'maintenance')]).toEqual([['2026-03-10'], ['2026-03-10']]);
  expect((await run(meter)).values).toMatchObject({series: first.values.series, mean: '101'});
  const findings = await lab.gaps.find({from: '2026-03-01', to: '2026-03-10'});
  expect(findings.filter(({detail}) => detail?.includes('GM-1'))).toMatchObject([
    {title: 'A day’s maintenance was missed', detail: expect.stringContaining('2 Mar 2026')},
  ]);
  expect(findings.filter(({detail}) => detail?.includes('GM-2'))).not.toEqual([]);
  expect(await lab.records.count({of: 'cycle'})).toBe(0);
});

test('one that has left can keep the series as its own, and rejoining leaves that time as it was', async () => {
  const {lab, group, meters, master, move, ownOf, dueOn} = await openGroupLab();
  const [meter] = meters;
  await moveClock(lab, '2026-03-03');
  await move(meter, null);
  const {id} = await ownOf(meter);
  await lab.records.update(id, {endedOn: null}, SLIP);
  await lab.records.update(id, {targetMean: '95'});
  await lab.records.remove((await ownOf(meter, 'maintenance.plan')).id, 'Never done here');
  await lab.records.update(master.id, {targetMean: '101'});

  await moveClock(lab, '2026-03-10');
  await move(meter, group);

  const series = await ownOf(meter);
  expect(['02', '05', '10'].map((day) => valuesOn(series, `2026-03-${day}`).targetMean)).toEqual(['100', '95', '101']);
  expect([series.id, await dueOn(meter)]).toEqual([id, ['2026-03-02']]);
  expect((await ownOf(meter, 'maintenance.plan')).day).toBe('2026-03-10');
});

test('a target added while the clock ran ahead is pointed out, and its copies are put right with it', async () => {
  const {lab, add, group, meters, dueOn} = await openGroupLab();
  await moveClock(lab, '2027-03-03');
  const early = await add('qc_series', {...LOW, level: 'High', group});
  await moveClock(lab, '2026-03-03');
  expect((await lab.records.latestAfterToday()).values.master).toBe(early.id);

  await lab.records.update(early.id, {occurredAt: at('2026-03-03')}, SLIP);
  expect([await lab.records.latestAfterToday(), await dueOn(meters[0])]).toEqual([undefined, ['2026-03-03']]);
});

test('a series that a device already has for the lot is taken over with its results, or given back', async () => {
  const {lab, add, group, meters, master, move, run, ownOf} = await openGroupLab();
  const own = await add('qc_series', {...LOW, targetMean: '98', device: meters[2].id});
  await run(meters[2]);
  await moveClock(lab, '2026-03-05');

  await move(meters[2], group);
  const shared = await ownOf(meters[2]);
  expect([shared.id, valuesOn(shared, '2026-03-04').targetMean, shared.values.targetMean]).toEqual([
    own.id,
    '98',
    '100',
  ]);
  await expect(lab.records.remove(master.id, 'A mistake')).rejects.toThrow('groups.problems.tookOver');

  await move(meters[2], null);
  expect((await ownOf(meters[2])).values).toEqual({...own.values, unfit: true});
});

test('no earlier result is given another unit or lot through its group', async () => {
  const {lab, add, group, meters, master, move, run} = await openGroupLab();
  await add('qc_series', {...LOW, unit: 'mmol/L', device: meters[2].id});
  await run(meters[0]);

  await expect(move(meters[2], group)).rejects.toThrow('groups.problems.otherUnit');
  expect(await problemsOf(lab.records.update(master.id, {lot: 'Another'}, SLIP))).toEqual({lot: 'qc.relabel.refused'});
});

test('a device that moves between two groups on one lot keeps one series', async () => {
  const {lab, add, meters, move, ownOf} = await openGroupLab();
  const other = await add('device_group', {name: 'Clinics'});
  await add('qc_series', {...LOW, targetMean: '90', group: other.id});
  const {id} = await ownOf(meters[0]);
  await moveClock(lab, '2026-03-05');

  await move(meters[0], other.id);

  const series = await ownOf(meters[0]);
  expect([series.id, series.values.endedOn]).toEqual([id, undefined]);
  expect([valuesOn(series, '2026-03-04').targetMean, series.values.targetMean]).toEqual(['100', '90']);
});

test('unused copies go with their device or master, and used ones keep both', async () => {
  const {lab, meters, master, plan, run} = await openGroupLab();
  await run(meters[0]);

  await lab.records.remove(meters[1].id, 'Entered twice');
  await lab.records.remove(plan.id, 'Not needed');

  expect(await lab.records.count({of: ['qc_series', 'maintenance.plan']})).toBe(1);
  await expect(lab.records.remove(master.id, 'Not needed')).rejects.toThrow('errors.dependedOn');
  await expect(lab.records.remove(meters[0].id, 'Not needed')).rejects.toThrow('errors.dependedOn');
});

test('a group’s SOP takes the place of a device’s own', async () => {
  const {lab, add, sop, group, meters, move, poct} = await openGroupLab();
  const own = await add('document', {...IN_FORCE, code: 'SOP-2'});
  await lab.records.update(meters[2].id, {sop: own.id});
  await lab.documents.obsolete(own.id, {reason: 'Replaced'});

  await move(meters[2], group);
  expect(await poct(meters[2], 'sop')).toEqual({isMet: true, reason: expect.stringContaining('SOP-1')});
  expect(await lab.standing.unfitInUse()).toEqual([]);

  await lab.documents.obsolete(sop.id, {reason: 'Withdrawn'});
  expect((await poct(meters[2], 'sop')).isMet).toBe(false);
  expect((await lab.standing.unfitInUse()).map(({thing}) => thing.id)).toEqual([group]);
});

test('a group ends only when it is empty, and nothing names both a device and a group', async () => {
  const {lab, group, meters, master, move} = await openGroupLab();
  const end = () => lab.records.update(group, {endedOn: '2026-03-02'});

  expect(await problemsOf(lab.records.add('qc_series', {...LOW, lot: 'L-2', group, device: meters[2].id}))).toEqual({
    group: 'groups.problems.notBoth',
  });
  expect(await problemsOf(lab.records.update(master.id, {group: null}, SLIP))).toEqual({
    group: 'groups.problems.staysWithGroup',
  });
  expect(await problemsOf(end())).toEqual({endedOn: 'groups.problems.hasDevices'});
  await lab.groups.setMembers(group, {devices: []});
  await end();
  expect(await problemsOf(move(meters[0], group))).toEqual({group: 'groups.problems.ended'});
});

test('imported devices join their group, and the import can be undone', async () => {
  const {lab} = await openGroupLab();
  const batch = await commitImport(
    lab,
    await previewLines(lab, 'equipment', 'Asset no,Name,Group', 'GM-8,Meter,meters', 'GM-9,Meter,Meters'),
  );
  expect(await lab.records.count({of: 'qc_series'})).toBe(4);

  await lab.imports.undo(batch, 'The wrong file');
  expect(await lab.records.count({of: 'qc_series'})).toBe(2);
});

test('a group’s plan is imported once', async () => {
  const {lab} = await openGroupLab();
  const preview = await previewLines(
    lab,
    'maintenance.plan',
    'Group,Title,Frequency',
    'Meters,Clean,Weekly',
    'Meters,New battery,Yearly',
  );
  await commitImport(lab, preview);

  expect(preview.rejected.map(({number}) => number)).toEqual([2]);
  expect(await lab.records.count({of: 'maintenance.plan'})).toBe(4);
});

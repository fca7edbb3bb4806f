import {STARTING_POINTS} from '../../js/qc/panels/StartingPoints';
import {entryOf} from '../../js/schedules/Tasks';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';
import {listed} from '../workbench/Listed';
import {ANTI_D, runOf} from './ChecklistLab';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};
const REPEATED = {action: 'Repeated'};

let lab, device, groupTest;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-02'});
  device = await addSample(lab, 'equipment', {name: 'Grouper'});
  groupTest = await addSample(lab, 'test_menu', {name: 'D group'});
});

const addPanel = (more) => lab.records.add('qc_panel', {...ANTI_D, test: groupTest.id, ...more});
const run = (panel, control, grade, more) => lab.records.add('iqc.panel', {...runOf(panel, control, grade), ...more});
const runBoth = (panel, more) =>
  lab.panels.addRuns(
    [runOf(panel, 'Positive', '3+'), runOf(panel, 'Negative', '0')].map((input) => ({...input, ...more})),
  );
const due = async () =>
  (await lab.schedules.open({type: 'iqc.panel'})).map(({part, dueDate}) => `${part} ${dueDate}`).sort();
const reasons = async ({id}, day) => (await lab.standing.of(id, day)).map(({name, reason}) => `${name} ${reason}`);
const qcGaps = async () => (await lab.gaps.find(MARCH)).filter(({check}) => /^(missed|rejected|failed)Qc/.test(check));
const auditLines = async (day) =>
  (await lab.verticalAudit.on(groupTest.id, day)).sections
    .find(({id}) => id === 'qualityControl')
    .lines.map(({chip}) => chip.label);
const dueForms = async () =>
  (await Promise.all(['iqc.panel', 'iqc.qualitative'].map((type) => lab.schedules.open({type}))))
    .flat()
    .map((item) => entryOf(item).route ?? item.type);

async function repair() {
  await addSample(lab, 'equipment_event.fault', {device: device.id, takenOutOfService: true});
  await addSample(lab, 'equipment_event.return_to_service', {
    device: device.id,
    needsQc: true,
    needsCalibration: false,
  });
}

test('each starting point is a sound panel, once the lab has confirmed it', async () => {
  expect(STARTING_POINTS).toHaveLength(5);
  for (const start of STARTING_POINTS) {
    expect(await problemsOf(addPanel(start))).toEqual({confirmed: 'problems.required'});
    expect(await problemsOf(addPanel({...start, confirmed: false}))).toEqual({
      confirmed: 'checklists.problems.unconfirmed',
    });
    await addPanel({...start, confirmed: true});
  }
});

test('a panel’s items and runs name its controls', async () => {
  const [positive] = ANTI_D.items;

  expect(await problemsOf(addPanel({items: [positive]}))).toEqual({items: 'checklists.problems.nothingAsked'});
  expect(await problemsOf(addPanel({items: [...ANTI_D.items, {...positive, control: 'Weak'}]}))).toEqual({
    items: 'table.problems.inRows',
  });
  expect(await problemsOf(run(await addPanel(), 'Weak', '0'))).toEqual({control: 'checklists.problems.notAControl'});
});

test.each([true, false])(
  'a control stays failed everywhere until it passes itself (on a device: %s)',
  async (hasDevice) => {
    const panel = await addPanel({device: hasDevice ? device.id : null});
    await run(panel, 'Positive', '1+', REPEATED);
    await run(panel, 'Negative', '0');
    expect((await listed(lab, 'today')).map(({part, failure}) => [part, Boolean(failure)])).toEqual([
      ['Positive', true],
      ['Negative', false],
    ]);
    await moveClock(lab, '2026-03-03');
    await run(panel, 'Negative', '0');

    expect(await reasons(panel)).toEqual(['Anti-D · Positive controlFailed']);
    expect((await lab.records.get(panel.id)).values.unfit).toBe(true);
    expect(await lab.standing.unfitInUse()).toMatchObject([
      {remedy: {params: {panelId: panel.id, controls: ['Positive']}}},
    ]);
    expect(await auditLines('2026-03-03')).toEqual(['As expected', 'Missing']);
    expect(await qcGaps()).toMatchObject([{check: 'rejectedQc'}]);

    await run(panel, 'Positive', '2+');
    expect([...(await reasons(panel)), ...(await lab.standing.unfitInUse())]).toEqual([]);
    expect(await qcGaps()).toMatchObject([{check: 'failedQcDays'}]);
  },
);

test('a missed day is one gap for the panel, and a control added later owes nothing before', async () => {
  const panel = await addPanel();
  await moveClock(lab, '2026-03-03');
  await runBoth(panel);
  await lab.records.update(panel.id, {controls: [...ANTI_D.controls, {control: 'Saline'}]});

  expect(await due()).toEqual(['Negative 2026-03-04', 'Positive 2026-03-04', 'Saline 2026-03-03']);
  const gaps = await qcGaps();
  expect(gaps).toMatchObject([{detail: 'Anti-D · 2 controls · 2 Mar 2026'}]);
  await lab.records.add('nonconformity', gaps[0].nonconformity.prefill);
  expect(await qcGaps()).toEqual([]);
});

test('a panel for each new lot falls due when a lot that it has not tried is opened', async () => {
  const panel = await addPanel({due: 'new_lot'});
  const addLot = () => addSample(lab, 'reagent.lot', {test: groupTest.id, accepted: 'accepted', expiry: '2027-01-01'});
  const [tried, untried] = [await addLot(), await addLot()];
  await runBoth(panel, {reagentLot: tried.id});
  await moveClock(lab, '2026-03-03');
  await runBoth(panel);
  await moveClock(lab, '2026-03-05');
  await lab.records.update(tried.id, {openedOn: '2026-03-05'});
  expect(await due()).toEqual([]);
  expect(await auditLines('2026-03-05')).toEqual(['In date', 'In date']);

  await lab.records.update(untried.id, {openedOn: '2026-03-05'});
  await runBoth(panel, {reagentLot: tried.id});
  await run(panel, 'Negative', '0', {reagentLot: untried.id});
  await moveClock(lab, '2026-03-06');

  expect(await due()).toEqual(['Positive 2026-03-05']);
  expect(await reasons(panel)).toEqual(['Anti-D · Positive controlOverdue']);
  expect(await qcGaps()).toMatchObject([{check: 'missedQc'}]);
});

test('a panel that is run only when used never falls due, but a day with no run has no QC', async () => {
  await runBoth(await addPanel({due: 'when_used'}));
  await moveClock(lab, '2026-03-20');

  expect([...(await due()), ...(await qcGaps())]).toEqual([]);
  expect(await auditLines('2026-03-10')).toEqual(['Missing', 'Missing']);
});

test('a group’s panel is run on each device, and decides its POCT readiness', async () => {
  const group = await lab.records.add('device_group', {name: 'Readers'});
  const reader = await addSample(lab, 'equipment', {isPoct: true, group: group.id});
  await addSample(lab, 'equipment', {isPoct: true, group: group.id});
  const master = await addPanel({group: group.id});
  await runBoth(await lab.records.latest({of: 'qc_panel', linkedTo: reader.id}));

  expect(await problemsOf(run(master, 'Negative', '0'))).toEqual({panel: 'checklists.problems.groupsPanel'});
  expect((await lab.poct.readiness()).map(({cells}) => cells[1].isMet)).toEqual([true, false]);
});

test('a run keeps its control’s lot and strain, and no edit can cut a panel off from its runs', async () => {
  const panel = await addPanel({device: device.id});
  const {id} = await run(panel, 'Positive', '0', REPEATED);
  await lab.records.update(panel.id, {controls: [{control: 'Positive', lot: 'R-2'}]}, SLIP);

  expect((await lab.records.update(id, {note: 'Seen'})).values).toMatchObject({
    controlLot: 'R-1',
    material: 'R1r cells',
  });
  expect(await problemsOf(lab.records.update(panel.id, {device: null}, SLIP))).toEqual({
    device: 'checklists.problems.hasRuns',
  });
  await expect(
    lab.records.update(panel.id, {controls: [{control: 'Other'}], items: [ANTI_D.items[1]]}, SLIP),
  ).rejects.toMatchObject({key: 'checklists.problems.controlHasRuns'});
  expect(await reasons(panel)).toEqual(['Anti-D · Positive controlFailed']);
});

test('a device that is out of service takes no run, and its return asks for its panel', async () => {
  const panel = await addPanel({device: device.id});
  await addSample(lab, 'equipment_event.fault', {device: device.id, takenOutOfService: true});
  await expect(runBoth(panel)).rejects.toMatchObject({key: 'equipment.refused.out_of_service'});

  await addSample(lab, 'equipment_event.return_to_service', {
    device: device.id,
    needsQc: true,
    needsCalibration: false,
  });
  expect(await lab.standing.of(device.id)).toMatchObject([{reason: 'qcAwaited', remedy: {route: 'PanelRun'}}]);
  await runBoth(panel);
  expect(await lab.standing.of(device.id)).toEqual([]);
});

test.each([true, false])('a panel is on the month’s QC sheet (on a device: %s)', async (hasDevice) => {
  const panel = await addPanel({device: hasDevice ? device.id : null, cycleDays: 29});
  await run(panel, 'Positive', '0', REPEATED);
  await runBoth(panel);
  await moveClock(lab, '2026-04-01');

  const sheets = await lab.monthEnd.sheets(MARCH.from);
  expect(await lab.schedules.open({sourceType: 'month_end'})).toHaveLength(1);
  expect(sheets.map(({contents}) => contents)).toMatchObject([
    {
      exceptions: [
        {reason: 'failed', name: 'Anti-D · Positive · Reaction'},
        {reason: 'missedQc', days: ['2026-03-31']},
        {reason: 'unauthorized'},
      ],
      grid: {rows: [{name: 'Anti-D · Negative'}, {name: 'Anti-D · Positive'}]},
    },
  ]);

  await lab.monthEnd.sign(sheets, {comment: 'Seen'});
  expect(await qcGaps()).toEqual([]);
  await run(panel, 'Negative', '0', {occurredAt: at('2026-03-20')});
  expect(await lab.monthEnd.sheets(MARCH.from)).toMatchObject([{isSigned: false}]);
});

test('a return to service is owed every control of the panel, but none that is added later', async () => {
  const panel = await addPanel({device: device.id, due: 'when_used'});
  await repair();
  expect(await dueForms()).toEqual(['PanelRun', 'PanelRun']);

  await run(panel, 'Negative', '0');
  expect(await due()).toEqual(['Positive 2026-03-02']);
  expect(await lab.standing.unfitInUse()).toMatchObject([{reason: 'qcAwaited', remedy: {route: 'PanelRun'}}]);

  await run(panel, 'Positive', '3+');
  await moveClock(lab, '2026-03-03');
  await lab.records.update(panel.id, {controls: [...ANTI_D.controls, {control: 'Saline'}]});
  expect([...(await dueForms()), ...(await reasons(device))]).toEqual([]);
});

test('a panel that is set up after the repair is what its due item opens', async () => {
  await repair();
  const panel = await addPanel({device: device.id, due: 'when_used'});
  expect(await dueForms()).toEqual(['PanelRun']);
  expect(await lab.standing.unfitInUse()).toMatchObject([{remedy: {params: {panelId: panel.id}}}]);

  await runBoth(panel);
  expect([...(await dueForms()), ...(await reasons(device))]).toEqual([]);
});

test.each([true, false])(
  'a failed control is renamed or removed only once answered (in a group: %s)',
  async (inGroup) => {
    const group = await lab.records.add('device_group', {name: 'Readers'});
    const reader = await addSample(lab, 'equipment', {group: group.id});
    const {id} = await addPanel(inGroup ? {group: group.id} : {device: reader.id});
    await moveClock(lab, '2026-03-03');
    const failure = await run(
      await lab.records.latest({of: 'qc_panel', linkedTo: reader.id}),
      'Negative',
      '2+',
      REPEATED,
    );
    const [positive] = ANTI_D.controls;

    for (const controls of [[positive], [positive, {control: 'Saline'}]]) {
      await expect(lab.records.update(id, {controls})).rejects.toMatchObject({
        key: 'checklists.problems.controlFailed',
      });
    }
    await addSample(lab, 'nonconformity', {sourceRecord: failure.id});
    expect((await lab.records.update(id, {controls: [positive]})).values.controls).toEqual([positive]);
  },
);

test('a pass on the old lot does nothing for a new lot that failed', async () => {
  const panel = await addPanel({due: 'new_lot'});
  const opened = {test: groupTest.id, accepted: 'accepted', expiry: '2027-01-01', openedOn: '2026-03-02'};
  const [old, fresh] = [await addSample(lab, 'reagent.lot', opened), await addSample(lab, 'reagent.lot', opened)];
  await run(panel, 'Negative', '0', {reagentLot: fresh.id});
  await run(panel, 'Positive', '0', {reagentLot: fresh.id, ...REPEATED});
  await runBoth(panel, {reagentLot: old.id});
  await moveClock(lab, '2026-03-03');
  expect(await reasons(panel)).toEqual(['Anti-D · Positive controlOverdue']);

  await run(panel, 'Positive', '3+', {reagentLot: fresh.id});
  expect(await reasons(panel)).toEqual([]);
});

test('a run whose date is corrected across a change takes the items and lot of its new day', async () => {
  const panel = await addPanel();
  await moveClock(lab, '2026-03-05');
  await lab.records.update(panel.id, {
    controls: [{control: 'Positive', lot: 'R-2'}],
    items: [{...ANTI_D.items[0], expected: '3+ to 4+'}],
  });
  const {id} = await run(panel, 'Positive', '2+', {occurredAt: at('2026-03-03'), ...REPEATED});
  const moveTo = async (day) => (await lab.records.update(id, {occurredAt: at(day)}, SLIP)).values;

  expect(await moveTo('2026-03-04')).toMatchObject({outcome: 'as_expected', controlLot: 'R-1'});
  expect(await moveTo('2026-03-05')).toMatchObject({outcome: 'not_as_expected', controlLot: 'R-2'});
});

test('renaming a control does not spare it the lot that is open', async () => {
  const panel = await addPanel({due: 'new_lot'});
  await addSample(lab, 'reagent.lot', {
    test: groupTest.id,
    accepted: 'accepted',
    expiry: '2027-01-01',
    openedOn: '2026-03-02',
  });
  await run(panel, 'Positive', '3+');
  await moveClock(lab, '2026-03-05');
  await lab.records.update(panel.id, {controls: [ANTI_D.controls[0], {control: 'Saline'}]});

  expect(await due()).toEqual(['Saline 2026-03-05']);
  expect((await auditLines('2026-03-05')).sort()).toEqual(['In date', 'Missing']);
});

import {readHistory} from '../../js/checklists/History';
import {checklistOf} from '../../js/equipment/PlanSteps';
import {internalAuditSheet} from '../../js/reports/sheets/InternalAuditSheet';
import rowsByTable from '../fixtures/first-release-checklists.json';
import {openFirstReleaseLab} from '../support/FirstRelease';
import {moveClock} from '../support/TestLab';
import {ANTI_D, CO2_ITEMS, runOf} from './ChecklistLab';

let lab;

beforeEach(async () => {
  lab = await openFirstReleaseLab(rowsByTable);
  await moveClock(lab, '2026-03-09');
});

afterEach(() => lab.close());

test('the first release’s maintenance keeps its steps and ticks, also once its plan has items', async () => {
  const plan = await lab.records.latest({of: 'maintenance.plan'});
  const {id} = await lab.records.latest({of: 'maintenance.performed'});
  await lab.records.update(plan.id, {items: CO2_ITEMS});
  const {values} = await lab.records.update(id, {note: 'Seen'});

  expect(values).not.toHaveProperty('answers');
  expect(checklistOf(values).map(({isTicked}) => isTicked)).toEqual([true, false, false]);
  const {grid} = await lab.read((scope) => readHistory(scope, plan.id, '2026-03-01'));
  expect(grid.rows.map(({name}) => name)).toEqual(['Signed', '1. Rinse', '2. Clean the tray', '3. Rinse']);
});

test('its failed qualitative control stays failed beside a panel that passes', async () => {
  const device = await lab.records.latest({of: 'equipment'});
  const panel = await lab.records.add('qc_panel', {...ANTI_D, analyte: 'hCG', device: device.id});
  await lab.panels.addRuns([runOf(panel, 'Positive', '3+'), runOf(panel, 'Negative', '0')]);

  expect(await lab.standing.unfitInUse()).toMatchObject([{name: 'hCG · Positive', reason: 'controlFailed'}]);
});

test('its performed audit is covered and has a report, and its planned one can be answered', async () => {
  const [performed, planned] = await lab.records.find({of: 'audit.internal', oldestFirst: true});
  await lab.records.add('audit_answer', {audit: planned.id, clause: '6.6.2', verdict: 'conforming'});

  expect((await lab.audits.coverage()).clauses.filter(({audit}) => audit)).toMatchObject([{clause: '6.4', left: []}]);
  expect(JSON.stringify(await internalAuditSheet(lab.inspector, {auditId: performed.id}))).toContain(
    'No service report',
  );
  expect((await lab.records.get(planned.id)).values.progress).toBe('1 of 1 answered');
});

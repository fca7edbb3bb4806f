import {checklistOf} from '../../js/equipment/PlanSteps';
import {addSample} from '../support/Samples';
import {openTestLab, problemsOf} from '../support/TestLab';

let lab, plan;

beforeEach(async () => {
  lab = await openTestLab();
  plan = await addSample(lab, 'maintenance.plan', {steps: '1) Rinse\r\n\r\n- Clean the probe \r\nRinse'});
});

const logWork = (given) =>
  lab.records.add('maintenance.performed', {device: plan.values.device, plan: plan.id, ...given});

test('each line of a plan is one step, however the list was typed', async () => {
  const work = await logWork({stepsDone: '1. Rinse', outcome: 'partly_done', action: 'Out of swabs'});

  expect(checklistOf(work.values)).toEqual([
    {step: '1. Rinse', isTicked: true},
    {step: '2. Clean the probe', isTicked: false},
    {step: '3. Rinse', isTicked: false},
  ]);
});

test('work with only some steps ticked cannot be logged as done', async () => {
  expect(await problemsOf(logWork({stepsDone: '1. Rinse', outcome: 'done'}))).toEqual({
    outcome: 'equipment.problems.stepsLeft',
  });
});

test('work logged with no ticks, as an import is, has none made up for it', async () => {
  expect((await logWork({outcome: 'done'})).values).not.toHaveProperty('stepsDone');
});

test('a record keeps its steps when the plan is rewritten', async () => {
  const work = await logWork({stepsDone: '1. Rinse\n2. Clean the probe\n3. Rinse', outcome: 'done'});
  await lab.records.update(plan.id, {steps: 'Replace the lamp'});

  const edited = await lab.records.update(work.id, {note: 'Checked'});

  expect(checklistOf(edited.values)).toEqual(checklistOf(work.values));
});

test('ticks do not carry over to another plan', async () => {
  const other = await addSample(lab, 'maintenance.plan', {device: plan.values.device, steps: 'Replace the lamp'});
  const work = await logWork({stepsDone: '1. Rinse\n2. Clean the probe\n3. Rinse', outcome: 'done'});

  const edited = await lab.records.update(work.id, {plan: other.id});

  expect(checklistOf(edited.values)).toEqual([{step: '1. Replace the lamp', isTicked: false}]);
});

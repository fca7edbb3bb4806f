const linesOf = (text = '') =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

const LIST_MARK = /^(\d+[.)]|[-*•])\s+/;

/** A plan's steps, one on each line. They are numbered, so that a task which comes twice is two steps. */
export const stepsOf = (plan) =>
  linesOf(plan?.values.steps)
    .map((line, n) => `${n + 1}. ${line.replace(LIST_MARK, '')}`)
    .join('\n');

/** `[{step, isTicked}]` for a maintenance record's values. */
export function checklistOf({planSteps, stepsDone}) {
  const ticked = linesOf(stepsDone);
  return linesOf(planSteps).map((step) => ({step, isTicked: ticked.includes(step)}));
}

/** A checklist's ticks, as a maintenance record's `stepsDone`. */
export const ticksOf = (checklist) => checklist.flatMap(({step, isTicked}) => (isTicked ? step : [])).join('\n');

/** The outcome that some ticks stand for. A problem that was found stays the outcome. */
export function outcomeOf(checklist, chosen) {
  const ticked = checklist.filter((item) => item.isTicked).length;
  if (chosen === 'problem_found') {
    return chosen;
  }
  if (ticked === 0) {
    return null;
  }
  return ticked === checklist.length ? 'done' : 'partly_done';
}

/** A record keeps the steps that its plan had when the work was logged. */
function keepSteps(scope, {values, links}, previous) {
  const hasSamePlan = previous && previous.values.plan === values.plan;
  const planSteps = hasSamePlan ? previous.values.planSteps : stepsOf(links.plan);
  return {planSteps, stepsDone: ticksOf(checklistOf({...values, planSteps}))};
}

function checkTicks(scope, {values}) {
  const isPartlyTicked = values.stepsDone && values.stepsDone !== values.planSteps;
  return isPartlyTicked && values.outcome === 'done' ? {outcome: {key: 'equipment.problems.stepsLeft'}} : {};
}

export const stepRules = [{for: 'maintenance.performed', derive: keepSteps, check: checkTicks}];

import {answersOf, checkReadable, isAnswered, isUnexpected, unansweredIn} from '../checklists/Answers';
import {itemRules, refusal, TICKED} from '../checklists/Items';
import {areUnchanged} from '../records/definitions/Values';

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

/** The steps that a plan gives as lines, as a checklist's items with their answers. */
export const tickRowsOf = (values) =>
  checklistOf(values).map(({step, isTicked}) => ({item: step, answerType: 'tick', ...(isTicked && {answer: TICKED})}));

export const stepRowsOf = (values) => [...tickRowsOf(values), ...(values.answers ?? [])];

// A tick that was not made is work left undone. Any other unexpected answer is a problem found.
const isProblem = (row) => isUnexpected(row) && row.answerType !== 'tick';

/** The outcome that some judged steps stand for. */
export function outcomeOf(rows) {
  if (rows.some(isProblem)) {
    return 'problem_found';
  }
  if (!rows.some(isAnswered)) {
    return null;
  }
  return unansweredIn(rows).length > 0 || rows.some(isUnexpected) ? 'partly_done' : 'done';
}

/** A record keeps the steps that its plan had when the work was logged. */
function keepSteps(scope, record, previous) {
  const {
    values,
    links: {plan},
  } = record;
  const planSteps = areUnchanged(['plan'], record, previous) ? previous.values.planSteps : stepsOf(plan);
  return {
    planSteps,
    stepsDone: ticksOf(checklistOf({...values, planSteps})),
    answers: answersOf(record, previous, ['plan'], plan?.values.items),
  };
}

// Work can be logged with no ticks, as imported work is. Only what was done before the plan was set up can lack its answers.
function checkSteps(scope, {values, links, day}) {
  const rows = stepRowsOf(values);
  const refusals = {
    partly_done: values.outcome === 'done' && {key: 'equipment.problems.stepsLeft'},
    problem_found: values.outcome !== 'problem_found' && refusal('unexpectedStep', {item: rows.find(isProblem)?.item}),
  };
  const owesAnswers = values.answers?.some(({answerType}) => answerType !== 'text') && day >= links.plan.createdDay;
  const outcome = refusals[outcomeOf(rows) ?? (owesAnswers && 'partly_done')];
  return {...(outcome && {outcome}), ...checkReadable(values)};
}

export const stepRules = [
  {for: 'maintenance.plan', ...itemRules},
  {for: 'maintenance.performed', derive: keepSteps, check: checkSteps},
];

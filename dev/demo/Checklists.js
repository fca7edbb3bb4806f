import {questionsOf} from '../../js/audits/Questions';
import {expectedChoicesOf} from '../../js/checklists/Items';
import {itemsFor} from '../../js/qc/panels/Panels';
import {STARTING_POINTS} from '../../js/qc/panels/StartingPoints';

// What both invented labs need to fill in their checklists.

export const panelFrom = (name) => ({
  ...STARTING_POINTS.find(({startingPoint}) => startingPoint === name),
  confirmed: true,
});

/** A run of one control that shows what it should, but for any `misses` by item. */
export const panelRun = ({daysAgo}, panel, control, misses = {}) => ({
  panel: panel.id,
  control,
  answers: itemsFor(panel.values, control).map((row, index) => {
    const expected = expectedChoicesOf(row);
    return {item: row.item, answer: misses[row.item] ?? expected[(daysAgo + index) % expected.length]};
  }),
});

/** Answers each of an audit's clauses as conforming, but for the `exceptions` by clause, and signs it. */
export async function performAudit({lab, day}, {conclusion, ...plan}, exceptions) {
  await lab.write(
    async (scope) => {
      const audit = await scope.add('audit.internal', plan);
      const answerTo = ({clause}) => ({audit: audit.id, clause, verdict: 'conforming', ...exceptions[clause]});
      await scope.addMany('audit_answer', questionsOf(audit).map(answerTo));
      await scope.update(audit.id, {performedOn: day, conclusion});
    },
    {operatorId: plan.auditor},
  );
}

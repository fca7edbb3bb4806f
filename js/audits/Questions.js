import {childClauses, clauseHeading, clauseIds, clauseNumber, isUnderClause} from '../records/evidence/Clauses';
import {joinParts, sameNameKey} from '../utilities/Text';

export const AUDIT = 'audit.internal';
export const ANSWER = 'audit_answer';

const LOWEST_CLAUSES = clauseIds.filter((id) => childClauses(id).length === 0);

/** The clauses with no subclauses that lie under any of these. */
export const lowestUnder = (clauses = []) =>
  LOWEST_CLAUSES.filter((id) => clauses.some((clause) => isUnderClause(id, clause)));

export const keyOfQuestion = ({clause = '', question = ''}) => `${clause} ${sameNameKey(question)}`;

/** What an audit asks, as `[{clause, question}]`: its own list or, with none, each clause that it names. */
export const questionsOf = ({values}) => values.questions ?? lowestUnder(values.clauseRefs).map((clause) => ({clause}));

export const questionText = ({clause, question}) =>
  question ? joinParts(clause && clauseNumber(clause), question) : clauseHeading(clause);

/** An audit's questions, each with its `answer`, if any. One that was answered and then taken off the list stays. */
export async function readQuestions({records}, audit, filter) {
  const answers = audit.id ? await records.find({of: ANSWER, subject: audit.id, oldestFirst: true, ...filter}) : [];
  const lines = new Map(questionsOf(audit).map((asked) => [keyOfQuestion(asked), asked]));
  for (const answer of answers) {
    const {clause, question} = answer.values;
    lines.set(keyOfQuestion(answer.values), {clause, question, answer});
  }
  return [...lines.values()];
}

export const progressOf = (lines) => ({done: lines.filter(({answer}) => answer).length, total: lines.length});

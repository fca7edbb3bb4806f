import clauseList from '../../../json/clauses.json';
import {t, translateDefinition} from '../../locale/Locale';

export const clauseIds = clauseList.map((clause) => clause.id);

const titles = new Map(clauseList.map((clause) => [clause.id, clause.title]));
const isAmbiguous = (id) => clauseList.some((other) => other.id !== id && other.title === titles.get(id));

export const parentClause = (id) => (id.includes('.') ? id.slice(0, id.lastIndexOf('.')) : undefined);

/** With no id, the top of the tree: §5 to §8 and Annex A. */
export const childClauses = (id) => clauseIds.filter((other) => parentClause(other) === id);

export const isUnderClause = (id, ancestor) => id === ancestor || id.startsWith(`${ancestor}.`);

export const clauseTitle = (id) => translateDefinition(titles.get(id));

/** The title for use outside the tree, where "General" needs its parent's. */
export const fullClauseTitle = (id) =>
  isAmbiguous(id) ? `${clauseTitle(parentClause(id))}: ${clauseTitle(id)}` : clauseTitle(id);

/** "§6.4" or "Annex A.3" */
export const clauseNumber = (id) => t(id.startsWith('A') ? 'common.annex' : 'common.section', {id});

/** "§6.4 Equipment" */
export const clauseHeading = (id) => `${clauseNumber(id)} ${fullClauseTitle(id)}`;

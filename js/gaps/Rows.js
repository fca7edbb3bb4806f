import {groupBy} from '../utilities/Lists';

const MOST_UNFOLDED = 4;

/**
 * The gap finder's rows, each a `finding` or the `findings` of one check under one clause. Those fold into a row when
 * they are many, and are listed under it once its key is among those `opened`.
 */
export function rowsOf(findings, opened) {
  const rows = [...groupBy(findings, ({clause, check}) => `${clause} ${check}`)].flatMap(([key, alike]) => {
    const [{clause}] = alike;
    const each = alike.map((finding, index) => ({key: `${key} ${index}`, clause, finding}));
    const isOpen = opened.includes(key);
    return alike.length > MOST_UNFOLDED ? [{key, clause, findings: alike, isOpen}, ...(isOpen ? each : [])] : each;
  });
  return rows.map((row, index) => ({...row, startsClause: row.clause !== rows[index - 1]?.clause}));
}

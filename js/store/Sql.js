import {chunksOf} from '../utilities/Lists';

export const ROWS_PER_INSERT = 500;

/** Follows IN, and takes one parameter: a list as JSON. */
export const LIST = '(SELECT value FROM json_each(?))';

/** Inserts rows, each an array of parameters. `statementOf` is given the text of their VALUES clause. */
export async function insertRows(sql, statementOf, rows, leadingParams = []) {
  for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) {
    const oneRow = `(${chunk[0].map(() => '?')})`;
    await sql(statementOf(`VALUES ${chunk.map(() => oneRow)}`), leadingParams.concat(...chunk));
  }
}

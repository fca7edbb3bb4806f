import {byName} from '../../utilities/Lists';
import {readRenames} from '../history/FormerNames';

export async function selectOperators({sql}) {
  const rows = await sql('SELECT id, name, role, active, periods FROM operator');
  return rows
    .sort((one, other) => byName(one.name, other.name))
    .map((row) => ({...row, active: row.active === 1, periods: JSON.parse(row.periods)}));
}

/** Who is and was on the staff, under which names: what `lab.store` holds, and hands to each scope. */
export const readRoster = async (scope) => ({
  operators: await selectOperators(scope),
  renames: await readRenames(scope),
});

export const storeOperator = ({sql}, {id, name, role, active, periods}) =>
  sql(
    `INSERT INTO operator (id, name, role, active, periods) VALUES (?, ?, ?, ?, ?)
    ON CONFLICT DO UPDATE
    SET name = excluded.name, role = excluded.role, active = excluded.active, periods = excluded.periods`,
    [id, name, role, Number(active), JSON.stringify(periods)],
  );

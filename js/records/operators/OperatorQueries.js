import {byName} from '../../utilities/Lists';

export async function selectOperators({sql}) {
  const rows = await sql('SELECT id, name, role, active, periods FROM operator');
  return rows
    .sort((one, other) => byName(one.name, other.name))
    .map((row) => ({...row, active: row.active === 1, periods: JSON.parse(row.periods)}));
}

export const storeOperator = ({sql}, {id, name, role, active, periods}) =>
  sql(
    `INSERT INTO operator (id, name, role, active, periods) VALUES (?, ?, ?, ?, ?)
    ON CONFLICT DO UPDATE
    SET name = excluded.name, role = excluded.role, active = excluded.active, periods = excluded.periods`,
    [id, name, role, Number(active), JSON.stringify(periods)],
  );

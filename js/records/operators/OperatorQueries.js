export async function selectOperators({sql}) {
  const rows = await sql('SELECT id, name, role, active FROM operator ORDER BY name COLLATE NOCASE');
  return rows.map(({id, name, role, active}) => ({id, name, role, active: active === 1}));
}

export const storeOperator = ({sql}, {id, name, role, active}) =>
  sql(
    `INSERT INTO operator (id, name, role, active) VALUES (?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET name = excluded.name, role = excluded.role, active = excluded.active`,
    [id, name, role, Number(active)],
  );

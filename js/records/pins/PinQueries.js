// An operator's row outlives their PIN, so that restoring an older backup does not bring a cleared one back.

/** `lab.store`'s `pins`: by operator, `{isSet, clearing}`. A clearing is `{at, reason, witnessId, isAlone, isRead}`. */
export async function selectPins({sql}) {
  const rows = await sql('SELECT operator_id AS id, verifier IS NOT NULL AS isSet, clearing FROM pin');
  return Object.fromEntries(rows.map((row) => [row.id, {isSet: row.isSet === 1, clearing: JSON.parse(row.clearing)}]));
}

export const hasPin = ({pins}, operatorId) => Boolean(pins[operatorId]?.isSet);

/** The ids of the active operators who have a PIN, apart from this one. */
export const otherHolders = (state, operatorId) =>
  state.operators.filter(({id, active}) => active && id !== operatorId && hasPin(state, id)).map(({id}) => id);

export async function selectSecret({sql}, operatorId) {
  const [row] = await sql('SELECT verifier, wrong_tries FROM pin WHERE operator_id = ?', [operatorId]);
  return {verifier: JSON.parse(row.verifier), wrongTries: row.wrong_tries};
}

export const storeVerifier = ({sql}, operatorId, verifier) =>
  sql(
    `INSERT INTO pin (operator_id, verifier) VALUES (?, ?)
    ON CONFLICT DO UPDATE SET verifier = excluded.verifier, wrong_tries = 0`,
    [operatorId, verifier && JSON.stringify(verifier)],
  );

export const storeWrongTries = ({sql}, operatorId, count) =>
  sql('UPDATE pin SET wrong_tries = ? WHERE operator_id = ?', [count, operatorId]);

export const storeClearing = ({sql}, operatorId, clearing) =>
  sql('UPDATE pin SET clearing = ? WHERE operator_id = ?', [JSON.stringify(clearing), operatorId]);

/** Runs `replaceTables`, after which the operators who are still there have the PINs and waits that they had. */
export async function keepingPins({sql}, replaceTables) {
  const [{kept}] = await sql(
    'SELECT json_group_array(json_array(operator_id, verifier, wrong_tries, clearing)) AS kept FROM pin',
  );
  await replaceTables();
  await sql(
    `INSERT OR REPLACE INTO pin (operator_id, verifier, wrong_tries, clearing)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
    WHERE value ->> 0 IN (SELECT operator.id FROM operator)`,
    [kept],
  );
}

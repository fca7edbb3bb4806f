// Small facts about the data set as a whole, which must commit together with the records.

export async function readMeta({sql}, key) {
  const [row] = await sql('SELECT value FROM meta WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

export const writeMeta = ({sql}, key, value) =>
  sql('INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);

export const removeMeta = ({sql}, key) => sql('DELETE FROM meta WHERE key = ?', [key]);

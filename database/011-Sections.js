import {askForReindex} from './AskForReindex';
import {groupBy, sameNameKey} from './Frozen';

// A section used to be a text. Each one that a live record holds becomes a record. A text that only the audit log, a
// deleted record or an earlier period holds, such as a mended slip, stays as it is, and is shown as it was typed.

const TYPES = `('test_menu', 'personnel.profile', 'document', 'document_version')`;

const commonestSpelling = (rows) =>
  [...groupBy(rows, ({values}) => values.section.trim())].sort(([, one], [, other]) => other.length - one.length)[0][0];

/** A section counts as entered with the first record that named it. */
async function addSection(sql, rows) {
  const [{id}] = await sql('SELECT lower(hex(randomblob(16))) AS id');
  await sql(
    `INSERT INTO record (id, type, occurred_at, day, filing_key, operator_id, created_at, created_day, search, data)
    SELECT ?, 'section', created_at, created_day, '', operator_id, created_at, created_day, '', ? FROM record WHERE seq = ?`,
    [id, JSON.stringify({name: commonestSpelling(rows)}), rows[0].seq],
  );
  return id;
}

async function linkSections({sql}) {
  const stored = await sql(`SELECT seq, data FROM record WHERE type IN ${TYPES} AND deleted_at IS NULL ORDER BY seq`);
  const rows = stored.map(({seq, data}) => ({seq, values: JSON.parse(data)}));
  const naming = rows.filter(({values}) => values.section);
  const ids = new Map();
  for (const [key, alike] of groupBy(naming, ({values}) => sameNameKey(values.section))) {
    ids.set(key, await addSection(sql, alike));
  }
  for (const holder of rows.flatMap(({values}) => [values, ...(values.periods ?? [])])) {
    holder.section &&= ids.get(sameNameKey(holder.section)) ?? holder.section;
  }
  await sql('UPDATE record SET data = linked.value -> 1 FROM json_each(?) AS linked WHERE seq = linked.value ->> 0', [
    JSON.stringify(rows.map(({seq, values}) => [seq, values])),
  ]);
  for (const {key, typed} of await sql(`SELECT key, data ->> 'section' AS typed FROM draft WHERE typed IS NOT NULL`)) {
    const section = ids.get(sameNameKey(typed)) ?? typed;
    await sql(`UPDATE draft SET data = json_set(data, '$.section', ?) WHERE key = ?`, [section, key]);
  }
}

// Everyone used to read everything, and a document's section must not now take any of its readers away.
const KEEP_READERS = `UPDATE record SET data = json_set(data, '$.readers', 'everyone') WHERE id IN (
  SELECT data ->> 'document' FROM record
  WHERE type = 'document_version' AND deleted_at IS NULL AND data ->> 'section' IS NOT NULL)`;

export const sections = [linkSections, KEEP_READERS, askForReindex];

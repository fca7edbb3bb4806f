// A draft's key used to say where it was typed: a record's id for an edit, "category depth" for a new record, and
// "Route id step" for a short form. Its author was not kept.

const PRIVATE_TYPES = ['personnel.health', 'incident.exposure'];

function placeOf(key, values, record) {
  if (record || /^[a-z]/.test(key)) {
    return {route: 'RecordForm', params: {type: record?.type ?? values.type, id: record?.id}};
  }
  const [route, id, step] = key.split(' ').map((part) => part || undefined);
  return {route, params: {id, step}};
}

async function placeDrafts({sql}) {
  for (const {key, data, saved_at: savedAt} of await sql('SELECT * FROM draft')) {
    const values = JSON.parse(data);
    const [record] = await sql(`SELECT id, type, data ->> 'person' AS person FROM record WHERE id = ?`, [key]);
    const place = placeOf(key, values, record);
    let author = null;
    if (PRIVATE_TYPES.includes(place.params.type)) {
      const [last] = await sql('SELECT operator_id FROM audit WHERE at <= ? ORDER BY seq DESC LIMIT 1', [savedAt]);
      author = values.operatorId ?? values.person ?? record?.person ?? last?.operator_id ?? '';
    }
    await sql('UPDATE draft SET place = ?, operator_id = ? WHERE key = ?', [JSON.stringify(place), author, key]);
  }
}

export const draftPlaces = [
  'ALTER TABLE draft ADD COLUMN operator_id TEXT',
  `ALTER TABLE draft ADD COLUMN place TEXT NOT NULL DEFAULT '{}'`,
  placeDrafts,
];

/* eslint-env jest */
import {byName} from '../../../js/utilities/Lists';

const FACTS = `
  SELECT id, json_set(data, '$.occurredAt', occurred_at, '$.operatorId', operator_id, '$.deleted', delete_reason,
    '$.attachments', (
      SELECT json_group_array(file_name ORDER BY rowid) FROM attachment WHERE owner_id = record.id AND removed_at IS NULL
    ), '$.namedReaders', iif(type = 'document', (
      SELECT json_group_array(reader.data ->> 'person') FROM record AS reader
      WHERE reader.type = 'document_reader' AND reader.data ->> 'document' = record.id AND reader.deleted_at IS NULL
    ), '[]') -> '$') AS facts FROM record`;

/** The facts of every record, every operator and the settings, as JSON by id. `rows` is the length of the audit log. */
export async function readFacts(lab) {
  const {operators, operator, settings} = lab.store.getState();
  const others = [...operators, {...settings, id: 'settings'}].map((one) => [one.id, JSON.stringify(one)]);
  const [{rows}] = await lab.database.sql('SELECT count(*) AS rows FROM audit');
  return {
    facts: new Map([...(await lab.database.sql(FACTS)).map(Object.values), ...others]),
    rows,
    signer: operator.id,
  };
}

const withoutBlanks = (facts) => Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== null));

function parseFacts(lab, json) {
  const {namedReaders = [], ...facts} = JSON.parse(json);
  const readers = lab.store.getState().operators.filter(({id}) => namedReaders.includes(id));
  return {...facts, namedReaders: readers.map(({name}) => name).sort(byName)};
}

function replay(facts, {action, diff, reason}) {
  const deletion = {deleted: [null, reason], namedReaders: [facts.namedReaders, []]};
  const changes = Object.entries(action === 'delete' ? deletion : JSON.parse(diff));
  expect(changes.map(([key]) => [key, facts[key] ?? null])).toEqual(changes.map(([key, [old]]) => [key, old]));
  return {...facts, ...Object.fromEntries(changes.map(([key, [, current]]) => [key, current]))};
}

/** The new audit rows are signed and timed, and lead from the earlier facts to the later ones. */
export async function expectAudited(lab, before, after) {
  const rows = await lab.database.sql('SELECT * FROM audit WHERE seq > ? ORDER BY seq', [before.rows]);
  const signature = {operator_id: before.signer, at: lab.device.clock.now().toISOString()};
  expect(rows).toMatchObject(Array(after.rows - before.rows).fill(signature));
  expect([...before.facts.keys()].filter((id) => !after.facts.has(id))).toEqual([]);

  for (const [id, facts] of after.facts) {
    const own = rows.filter((row) => row.entity_id === id);
    if (!before.facts.has(id)) {
      expect(own[0]).toMatchObject({action: 'create'});
    } else if (own.length > 0 || facts !== before.facts.get(id)) {
      expect(withoutBlanks(own.reduce(replay, parseFacts(lab, before.facts.get(id))))).toEqual(
        withoutBlanks(parseFacts(lab, facts)),
      );
    }
  }
}

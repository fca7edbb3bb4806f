import {categories} from '../records/definitions/Definitions';
import {countsByCategory} from '../records/reading/RecordQueries';
import {readMeta, writeMeta} from '../store/Meta';
import {sum} from '../utilities/Lists';

const LAST_BACKUP = 'lastBackup';

/** `{createdAt, auditSeq}`: when the latest backup was made, and the last audit row that it covers. */
export const readLastBackup = (scope) => readMeta(scope, LAST_BACKUP);

export const writeLastBackup = (scope, createdAt, auditSeq) => writeMeta(scope, LAST_BACKUP, {createdAt, auditSeq});

export const firstChangeAfter = async ({sql}, auditSeq) =>
  (await sql('SELECT at FROM audit WHERE seq > ? ORDER BY seq LIMIT 1', [auditSeq]))[0]?.at;

/** What a user tells two data sets apart by. `records` is the sum of the Registration tiles. */
export async function summarise(scope) {
  const counts = await countsByCategory(scope);
  const [{attachments, operators, changedAt}] = await scope.sql(
    `SELECT
      (SELECT count(DISTINCT local_path) FROM attachment) AS attachments,
      (SELECT count(*) FROM operator) AS operators,
      (SELECT at FROM audit WHERE entity != 'backup' ORDER BY seq DESC LIMIT 1) AS changedAt`,
  );
  return {records: sum(categories.map(({id}) => counts[id] ?? 0)), attachments, operators, changedAt};
}

/** Each stored file once. Those of removed attachments and deleted records are history, so they are among them. */
export const selectStoredFiles = ({sql}) =>
  sql('SELECT local_path AS localPath, file_name AS name, owner_id AS recordId FROM attachment GROUP BY local_path');

export const databaseSize = async ({sql}) =>
  (await sql('SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size'))[0].bytes;

export const selectStoredTypes = async ({sql}) => (await sql('SELECT DISTINCT type FROM tally')).map(({type}) => type);

/** How many of this phone's audit entries an attached database lacks. */
export async function countEntriesNotIn({sql}, alias) {
  const [{count}] = await sql(
    `SELECT count(*) AS count FROM main.audit AS own LEFT JOIN ${alias}.audit AS other USING (seq)
    WHERE (own.entity_id, own.action, own.at, own.diff) IS NOT (other.entity_id, other.action, other.at, other.diff)`,
  );
  return count;
}

/** Gives every table the rows of its namesake in an attached database of the same schema. Foreign keys are off. */
export async function copyTables({sql}, alias) {
  const schema = await sql(
    `SELECT type, name, sql FROM main.sqlite_schema WHERE name NOT GLOB 'sqlite_*' ORDER BY rowid`,
  );
  const [tables, triggers] = ['table', 'trigger'].map((wanted) => schema.filter(({type}) => type === wanted));

  // What the triggers keep or guard is copied too, so they must not fire.
  for (const {name} of triggers) {
    await sql(`DROP TRIGGER main."${name}"`);
  }
  for (const {name} of tables) {
    await sql(`DELETE FROM main."${name}"`);
  }
  for (const {name} of tables) {
    await sql(`INSERT INTO main."${name}" SELECT * FROM ${alias}."${name}"`);
  }
  for (const trigger of triggers) {
    await sql(trigger.sql);
  }
}

export const removeAllDrafts = ({sql}) => sql('DELETE FROM draft');

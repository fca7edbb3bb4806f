import {migrations} from '../../database/Migrations';
import {DeviceError, RuleError} from '../utilities/Errors';
import {createQueue} from '../utilities/Queue';

export const DATABASE_PATH = 'data/lab.sqlite';
export const SCHEMA_VERSION = migrations.length;

// The phone's SQLite errors carry no code, only its text.
function explain(error) {
  if (/database or disk is full/.test(error.message)) {
    throw new DeviceError('storageFull', error);
  }
  // With no room for its journal, SQLite says that it cannot open the database.
  throw /disk I\/O error|unable to open database file/.test(error.message)
    ? new DeviceError('storageFailed', error)
    : error;
}

/** Runs `work` between BEGIN and COMMIT. The caller has the connection to itself. */
export async function inTransaction(sql, work) {
  try {
    await sql('BEGIN IMMEDIATE');
    const result = await work();
    await sql('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and says so with an error of its own.
    // A rollback that itself fails would leave refused changes in view, so it gets a second try.
    await sql('ROLLBACK')
      .catch(() => sql('ROLLBACK'))
      .catch(() => {});
    throw error;
  }
}

async function migrate(sql, onUpdate) {
  const [{user_version: version}] = await sql('PRAGMA user_version');
  if (version > SCHEMA_VERSION) {
    throw new RuleError('errors.newerDatabase');
  }
  if (version < SCHEMA_VERSION) {
    if (version > 0) {
      onUpdate?.();
    }
    await inTransaction(sql, async () => {
      for (const step of migrations.slice(version).flat()) {
        await (typeof step === 'function' ? step({sql}) : sql(step));
      }
      await sql(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    });
  }
}

/**
 * Opens and migrates a database. `sql` runs one statement in its turn. `exclusive(work)` keeps everyone else waiting
 * while `work(sql, connection)` runs, so nobody reads half a transaction. `onUpdate` hears that an earlier release's
 * database is about to be migrated.
 */
export async function openDatabase(device, path = DATABASE_PATH, onUpdate) {
  const connection = await device.database.open(path);
  const run = (statement, params = []) => connection.execute(statement, params).catch(explain);
  try {
    await run('PRAGMA foreign_keys = ON');
    await run('PRAGMA temp_store = MEMORY');
    // Without this, INSERT OR REPLACE would delete an audit row behind its trigger's back.
    await run('PRAGMA recursive_triggers = ON');
    await migrate(run, onUpdate);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueue = createQueue();
  const exclusive = (work) => enqueue(() => work(run, connection));
  return {
    exclusive,
    sql: (statement, params) => exclusive(() => run(statement, params)),
    close: () => exclusive(() => connection.close()),
  };
}

export const isIntact = async ({sql}) => (await sql('PRAGMA quick_check(1)'))[0].quick_check === 'ok';

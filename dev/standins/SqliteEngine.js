import {compileStatement} from './Statement';

// Any other statement may take effect as it is compiled, or change the columns of those compiled before it.
const REUSABLE = /^\s*(select|insert|update|delete|with|begin|commit|savepoint|release)\b/i;
const MAX_COMPILED = 500;

function connect(sqlite3, db) {
  const {capi} = sqlite3;
  const compiled = new Map();

  function finalizeAll() {
    compiled.forEach((each) => each.finalize());
    compiled.clear();
  }

  return {
    close() {
      // While a statement is left, SQLite keeps the file open, and only 4,096 can be.
      finalizeAll();
      db.close();
    },
    inTransaction: () => !capi.sqlite3_get_autocommit(db),
    run(sql, params) {
      const statement = compiled.get(sql) ?? compileStatement(sqlite3, db, sql);
      compiled.set(sql, statement);
      try {
        return {rows: statement.run(params), wrote: statement.writes};
      } finally {
        if (!REUSABLE.test(sql) || compiled.size > MAX_COMPILED) {
          finalizeAll();
        }
      }
    },
  };
}

/** Real SQLite, less what the phone's lacks, over the files of a `store`. Databases are known by file name. */
export function createSqliteEngine(sqlite3, {Db, ...store}) {
  const connections = new Map();
  return {
    ...store,
    open(name) {
      connections.set(name, connect(sqlite3, new Db(name)));
    },
    run: (name, sql, params) => connections.get(name).run(sql, params),
    inTransaction: (name) => connections.get(name).inTransaction(),
    close(name) {
      connections.get(name).close();
      connections.delete(name);
    },
  };
}

export function createMemoryEngine(sqlite3) {
  const {capi, oo1} = sqlite3;
  return createSqliteEngine(sqlite3, {
    Db: oo1.DB,
    importFile: (name, bytes) => capi.sqlite3_js_posix_create_file(name, bytes),
    discardFile: (name) => capi.sqlite3_js_posix_create_file(name, new Uint8Array()),
    exportFile(name) {
      const db = new oo1.DB(name);
      try {
        return capi.sqlite3_js_db_export(db);
      } finally {
        db.close();
      }
    },
  });
}

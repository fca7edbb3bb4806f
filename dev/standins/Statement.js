const encoder = new TextEncoder();
const COMMENTS_AND_GAPS = /--.*|\/\*[^]*?\*\/|[\s;]/g;
const QUOTED = /'[^']*'|--.*/g;
const MISSING_ON_PHONE =
  /\b(fts5|a?(cos|sin|tan)h?|atan2|ceil(ing)?|degrees|exp|floor|ln|log(2|10)?|mod|pi|pow(er)?|radians|sqrt|trunc)\s*\(/i;

/**
 * Compiles one statement that binds and reads values as the phone does.
 * It calls SQLite's C functions, since the checks in sqlite-wasm's object API cost more than most queries.
 */
export function compileStatement({capi, wasm}, db, sql) {
  const [, missing] = MISSING_ON_PHONE.exec(sql.replace(QUOTED, '')) ?? [];
  if (missing) {
    throw new Error(`The phone's SQLite has no ${missing}: ${sql}`);
  }

  const c = wasm.exports;
  const statement = db.prepare(sql);
  const {pointer, parameterCount} = statement;

  if (sql.slice(capi.sqlite3_sql(pointer).length).replace(COMMENTS_AND_GAPS, '')) {
    statement.finalize();
    throw new Error(`The phone would run only the first of these statements: ${sql}`);
  }

  function bind(value, position) {
    if (value === null) {
      c.sqlite3_bind_null(pointer, position);
    } else if (typeof value === 'string') {
      const room = value.length * 3 + 1;
      const text = wasm.alloc(room);
      const {written} = encoder.encodeInto(value, wasm.heap8u().subarray(text, text + room));
      c.sqlite3_bind_text(pointer, position, text, written, capi.SQLITE_WASM_DEALLOC);
    } else if (Number.isSafeInteger(value)) {
      c.sqlite3_bind_int64(pointer, position, BigInt(value));
    } else if (typeof value === 'number') {
      c.sqlite3_bind_double(pointer, position, value);
    } else {
      throw new TypeError(`Parameter ${position} is ${typeof value}, not null, a number or a string, in: ${sql}`);
    }
  }

  function readColumn(index) {
    switch (c.sqlite3_column_type(pointer, index)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_INTEGER:
      case capi.SQLITE_FLOAT:
        return c.sqlite3_column_double(pointer, index);
      default:
        return wasm.cstrToJs(c.sqlite3_column_text(pointer, index));
    }
  }

  function step() {
    const result = c.sqlite3_step(pointer);
    if (result !== capi.SQLITE_ROW && result !== capi.SQLITE_DONE) {
      throw new Error(capi.sqlite3_errmsg(db));
    }
    return result === capi.SQLITE_ROW;
  }

  const columns = statement.columnCount ? statement.getColumnNames() : [];

  return {
    writes: !c.sqlite3_stmt_readonly(pointer),
    finalize: () => statement.finalize(),
    run(params) {
      if (!Array.isArray(params) || params.length !== parameterCount) {
        throw new RangeError(`Expected ${parameterCount} parameters but got ${params.length} in: ${sql}`);
      }
      try {
        for (let index = 0; index < parameterCount; index++) {
          bind(params[index], index + 1);
        }
        const rows = [];
        while (step()) {
          const row = {};
          for (let index = 0; index < columns.length; index++) {
            row[columns[index]] = readColumn(index);
          }
          rows.push(row);
        }
        return rows;
      } finally {
        c.sqlite3_reset(pointer);
      }
    },
  };
}

const {TestEnvironment} = require('jest-environment-node');
const {default: loadSqlite} = require('@sqlite.org/sqlite-wasm');

// Jest's module loader cannot run sqlite-wasm, so it is loaded out here, once for each worker.
const sqlite3 = loadSqlite();

module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.sqlite3 = await sqlite3;
  }
};

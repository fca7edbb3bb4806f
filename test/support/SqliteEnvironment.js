const {TestEnvironment} = require('jest-environment-node');
const {default: loadSqlite} = require('@sqlite.org/sqlite-wasm');

// Jest's module loader cannot run sqlite-wasm, so it is loaded out here.
// Each test file gets its own, which frees the databases that its tests leave open.
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.sqlite3 = await loadSqlite();
  }
};

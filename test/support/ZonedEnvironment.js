const assert = require('node:assert');
const SqliteEnvironment = require('./SqliteEnvironment');

const zoneOf = (realm) => realm.Intl.DateTimeFormat().resolvedOptions().timeZone;

// A test sees only a copy of process.env, so the zone has to be changed out here.
module.exports = class ZonedEnvironment extends SqliteEnvironment {
  async setup() {
    await super.setup();
    this.ownZone = zoneOf(global);
    process.env.TZ = this.global.timeZone;
    assert.equal(zoneOf(this.global), this.global.timeZone);
  }

  async teardown() {
    process.env.TZ = this.ownZone;
    await super.teardown();
  }
};

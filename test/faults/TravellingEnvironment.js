const ZonedEnvironment = require('../support/ZonedEnvironment');

/** Lets a test carry the phone to another time zone with `travelTo(zone)`. */
module.exports = class TravellingEnvironment extends ZonedEnvironment {
  setup() {
    this.global.timeZone = 'Europe/London';
    this.global.travelTo = (zone) => {
      process.env.TZ = zone;
    };
    return super.setup();
  }
};

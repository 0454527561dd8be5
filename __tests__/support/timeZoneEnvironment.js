const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds `globalThis.setTimeZone(name)`. A test's own `process.env` is a copy, so
 * assigning TZ there would not reach the runtime.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone =
      new Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};

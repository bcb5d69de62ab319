const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file with the process in `testEnvironmentOptions.timeZone`.
 * A test cannot set TZ itself, because Jest gives it a copy of `process.env`.
 */
class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  async setup() {
    process.env.TZ = this.timeZone;
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}

module.exports = TimeZoneEnvironment;

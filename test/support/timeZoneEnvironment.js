const { TestEnvironment } = require('jest-environment-node')

const systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone

// A test file sees only a copy of process.env, so TZ has to be set from its environment.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context)
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone
  }

  async teardown() {
    process.env.TZ = systemTimeZone
    await super.teardown()
  }
}

// Jest's Node environment, plus what a test cannot reach from inside its sandbox.
const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_ZONE = 'Asia/Seoul';

module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // A test's `process.env` is a copy, and only the real one moves the zone of `Date` and `Intl`.
    this.global.setTimeZone = (zone = DEFAULT_ZONE) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
    // Expo's presets stub `fetch` and tests fake the timers, so the real ones are kept aside.
    this.global.host = {
      platform: config.projectConfig.testEnvironmentOptions.platform ?? 'ios',
      require,
      fetch,
      setTimeout,
      clearTimeout,
      setImmediate,
      now: () => Date.now(),
    };
  }
};

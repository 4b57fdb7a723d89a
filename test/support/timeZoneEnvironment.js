const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const originalTimeZone = process.env.TZ;

/**
 * Gives a test file `global.setTimeZone(name)`. Test code sees only a copy of
 * process.env, so TZ has to be assigned here, outside Jest's sandbox.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = originalTimeZone;
    }
    await super.teardown();
  }
};

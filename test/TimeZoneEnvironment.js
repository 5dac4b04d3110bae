const ReactNativeEnvironment = require(require('@react-native/jest-preset')
  .testEnvironment);

/** Provides the global `setTimeZone`, because the `process.env` that tests see is only a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};

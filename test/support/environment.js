const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Exposes `setTimeZone` to tests, whose own `process.env` is a copy that does
 * not affect Date. Each test starts in DEFAULT_TIME_ZONE.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};

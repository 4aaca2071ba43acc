const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds `setSystemTimezone`. A test's own process.env is a copy, so setting TZ there has no effect. */
module.exports = class TimezoneEnvironment extends ReactNativeEnvironment {
    initialTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

    async setup() {
        await super.setup();
        this.global.setSystemTimezone = timezone => {
            process.env.TZ = timezone;
        };
    }

    async teardown() {
        process.env.TZ = this.initialTimezone;
        await super.teardown();
    }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives whole-app tests real network access to the emulators. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  pendingTimers = new Set();

  async setup() {
    await super.setup();
    // jest-expo replaces `fetch` with a stub. setupApp.js restores it from this copy.
    this.global.nodeFetch = fetch;
    // The Firebase SDK leaves timers running after deleteApp(), which would delay the worker's exit.
    this.global.setTimeout = (callback, delayMs, ...callbackArguments) => {
      const timer = setTimeout(() => {
        this.pendingTimers.delete(timer);
        callback(...callbackArguments);
      }, delayMs);
      this.pendingTimers.add(timer);
      return timer;
    };
  }

  async teardown() {
    this.pendingTimers.forEach(clearTimeout);
    await super.teardown();
  }
};

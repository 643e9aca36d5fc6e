const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A pooled connection could be one that the TCP proxy has just destroyed. */
function fetchWithoutKeepAlive(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
}

/** Gives whole-app tests real network access to the emulators. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  pendingTimers = new Set();

  async setup() {
    await super.setup();
    // jest-expo replaces `fetch` with a stub. setupApp.js restores it from this copy.
    this.global.nodeFetch = fetchWithoutKeepAlive;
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

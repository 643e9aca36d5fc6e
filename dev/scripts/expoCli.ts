export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Offline mode skips the Expo CLI's account and version requests, so it starts without internet. */
export const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  // With --localhost Metro listens on the name "localhost", but advertises the IPv4 loopback address.
  NODE_OPTIONS: '--dns-result-order=ipv4first',
};

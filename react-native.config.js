const UNLINKED = { platforms: { android: null, ios: null } };

// These modules need a Firebase project's service files, and only the production entry point imports them.
const RELEASE_ONLY_DEPENDENCIES = {
  '@react-native-firebase/app': UNLINKED,
  '@react-native-firebase/crashlytics': UNLINKED,
  '@react-native-google-signin/google-signin': UNLINKED,
};

module.exports = { dependencies: process.env.APP_VARIANT === 'development' ? RELEASE_ONLY_DEPENDENCIES : {} };

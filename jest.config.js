const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase/',
  '@firebase',
  '@gorhom',
  '@shopify',
  'supercluster',
  'kdbush',
  'tinyqueue',
  'suncalc',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Files named *.test.tsx run on both React Native presets. */
function createAppProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/jest/AppEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // The Admin SDK, which tests use to seed and inspect the emulators, needs the Node build of uuid.
      '^uuid$': require.resolve('uuid', { paths: [require.resolve('google-gax')] }),
      // Jest ignores the "react-native" package field, and the CommonJS builds of these packages break worklets.
      '^(react-native-draggable-flatlist|@gorhom/bottom-sheet)$': '<rootDir>/node_modules/$1/src',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setupApp.js'],
  };
}

/** Files named *.test.ts run on Node. */
const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/media/'],
  transformIgnorePatterns: ['/node_modules/(?!(expo/|supercluster|kdbush|tinyqueue|suncalc))'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setupNode.js'],
};

module.exports = {
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [createAppProject('ios'), createAppProject('android'), nodeProject],
};

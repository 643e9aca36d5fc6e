const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'media',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/media/*.test.ts'],
  testPathIgnorePatterns: [],
  setupFilesAfterEnv: [],
  testTimeout,
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/server/'],
    setupFiles: ['<rootDir>/test/hermesIntl.js', 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/moduleMocks.js', '<rootDir>/test/setup.js'],
  };
}

process.env.TZ = 'UTC';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
};

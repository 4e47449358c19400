const NATIVE_TESTS = '\\.native\\.test\\.tsx?$';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      preset: '@liftbar/config',
      testPathIgnorePatterns: [NATIVE_TESTS],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testRegex: NATIVE_TESTS,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: [
        '/node_modules/(?!@?react-native|@?expo|standard-navigation|@noble|@scure|@paralleldrive)',
      ],
    },
  ],
};

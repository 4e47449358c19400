const presets = [
  [require.resolve('@babel/preset-env'), { targets: { node: 'current' } }],
  require.resolve('@babel/preset-typescript'),
];

module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.[jt]s$': ['babel-jest', { presets, babelrc: false, configFile: false }],
  },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!@noble|@scure|@paralleldrive)'],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages published as ES modules only, besides those that jest-expo already compiles. */
const ES_MODULES = ['nativewind', '@shopify/flash-list', '@hyunbinseo', 'standard-navigation'];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/nativeModules.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/__tests__/support/stylesheet.js', '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
  ),
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: '100%', testTimeout: 120_000 };

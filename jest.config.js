const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship only ES modules, so Babel must transform them too.
const ES_MODULE_PACKAGES = ['@shopify/flash-list', '@noble/hashes'];
const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  // The fault test needs the real server, and has a configuration of its own.
  testPathIgnorePatterns: ['<rootDir>/test/faults/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  // The first test of a file also pays for transforming the screens that it opens.
  testTimeout: 60_000,
};

// Plain Node, because the React Native preset replaces the network stack that this test needs.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/faults'],
  globalSetup: '<rootDir>/test/faults/globalSetup.js',
};

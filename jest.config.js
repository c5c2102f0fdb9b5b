// Packages that are published as untranspiled source or as ES modules only.
const TRANSPILED_PACKAGES = [
  '@react-native',
  'react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'i18next',
  'react-i18next',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test'],
  testPathIgnorePatterns: ['<rootDir>/test/(bundle|e2e)/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
  // The first render in a file transforms React Native's lazily loaded modules.
  testTimeout: 120000,
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
};

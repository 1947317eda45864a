const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@fortawesome',
  '@gorhom',
  '@shopify',
  'quick-lru',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Looking up a global is slow in Jest's sandbox and dominates the simulations.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Promise'],
  setupFiles: ['./test/support/nativeLibrarySetup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 120_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};

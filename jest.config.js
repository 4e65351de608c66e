// These packages ship ES modules or Flow.
const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@exodus/bytes',
  'd3-[^/]*',
  'encoding-sniffer',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(server|ios|output)/'],
  resolver: './test/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './test/removeNodeOnlyApis.ts',
  ],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  // With a cold cache, a screen's first render transforms React Native's lazy modules.
  testTimeout: 120_000,
};

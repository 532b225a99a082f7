const ES_MODULE_PACKAGES = [
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@reduxjs',
  '@shopify',
  'immer',
  'intl-messageformat',
  'p-limit',
  'react-intl',
  'react-native',
  'react-redux',
  'yocto-queue',
  'yoga-layout',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/unit'],
  // Skia's own environment and setup draw real pixels through CanvasKit.
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: '<rootDir>/test/unit/support/resolver.js',
  setupFilesAfterEnv: [
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/unit/support/setup.js',
  ],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  ],
};

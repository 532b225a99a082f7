module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/unit'],
  testMatch: ['**/*.test.[jt]s?(x)'],
  // These packages publish untranspiled ES modules.
  transformIgnorePatterns: [
    `node_modules/(?!(${[
      '@react-native',
      '@reduxjs',
      '@shopify',
      'immer',
      'react-native',
      'react-redux',
    ].join('|')}))`,
  ],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl ships static class blocks.
    '@babel/plugin-transform-class-static-block',
    // zod ships `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // yoga-layout, which only tests use, ships `import.meta`.
  env: {test: {plugins: ['babel-plugin-transform-import-meta']}},
};

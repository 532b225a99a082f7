module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl ships static class blocks.
    '@babel/plugin-transform-class-static-block',
    // zod ships `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};

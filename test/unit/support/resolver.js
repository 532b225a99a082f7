const resolveWorklets = require('react-native-worklets/jest/resolver');

// Only the default builds of these Reanimated modules have a Jest mode.
const THREADED_MODULE =
  /(react-native-reanimated\/.*\/(?:mappers|mutables|useAnimatedStyle|initializers))\.native/;

module.exports = (request, options) =>
  resolveWorklets(request, options).replace(THREADED_MODULE, '$1');

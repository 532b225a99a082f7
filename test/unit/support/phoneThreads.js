// Routes every entry into the UI runtime through `deserializeWorklet`.

import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-reanimated', () => {
  const {deserializeWorklet, markNative} = require('./workletRuntime');
  const library = jest.requireActual('react-native-reanimated');
  markNative(library.withTiming);
  const wrapHook =
    hook =>
    (...worklets) =>
      hook(...worklets.map(worklet => deserializeWorklet(worklet)));
  return {
    __esModule: true,
    ...library,
    // The test renderer has no host view for an animated one to attach to.
    default: {...library.default, View: require('react-native').View},
    useAnimatedReaction: wrapHook(library.useAnimatedReaction),
    useAnimatedStyle: wrapHook(library.useAnimatedStyle),
    useDerivedValue: wrapHook(library.useDerivedValue),
  };
});

jest.mock('react-native-worklets', () => {
  const {deserializeWorklet, markNative} = require('./workletRuntime');
  const library = jest.requireActual('react-native-worklets');
  markNative(library.scheduleOnRN);
  // Under Jest, Reanimated itself schedules plain functions.
  const isCalledByLibrary = () =>
    new Error().stack.split('\n')[3].includes('node_modules');
  const wrapScheduler =
    schedule =>
    (worklet, ...args) =>
      schedule(
        isCalledByLibrary() ? worklet : deserializeWorklet(worklet),
        ...args,
      );
  return {
    ...library,
    scheduleOnUI: wrapScheduler(library.scheduleOnUI),
    runOnUIAsync: wrapScheduler(library.runOnUIAsync),
  };
});

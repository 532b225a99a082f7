import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {createNavigatorService} from '../../../native/navigatorService';
import {registerApp} from '../../../native/registerApp';

mockNativeComponents();

const componentIds = {};
const createScreen =
  name =>
  ({componentId, studyId}) => {
    componentIds[name] = componentId;
    return <Text>{[name, studyId].join(' ').trim()}</Text>;
  };
const screens = Object.fromEntries(
  ['permissionGate', 'studio', 'studyViewer', 'settings', 'paywall'].map(
    name => [name, createScreen(name)],
  ),
);

const navigatorService = createNavigatorService();
const getVisibleScreen = () => screen.getByTestId(VISIBLE_SCREEN_TEST_ID);
const runCommand = (command, name, props = {}) =>
  act(() => navigatorService[command]({name, props}));
const closeScreen = name =>
  act(() => navigatorService.closeScreen(componentIds[name]));

// The harness keeps one layout tree per process, so the app is registered once.
beforeAll(() =>
  registerApp(
    {
      screens,
      getInitialRoute: async () => ({name: 'permissionGate', props: {}}),
    },
    navigatorService,
  ),
);
beforeEach(async () => {
  render(<ApplicationMock entryPoint={() => {}} />);
  // The harness sends the first appear event in an immediate.
  await new Promise(setImmediate);
});
afterEach(() => runCommand('setRoot', 'permissionGate'));

test('the launch event opens the initial route', () => {
  expect(getVisibleScreen()).toHaveTextContent('permissionGate');
});

test('a screen pushed after a new root receives its props', async () => {
  await runCommand('setRoot', 'studio');
  await runCommand('pushScreen', 'studyViewer', {studyId: 'a1'});
  expect(getVisibleScreen()).toHaveTextContent('studyViewer a1');
});

test('closing a modal reveals the modal below it', async () => {
  await runCommand('showModal', 'settings');
  await runCommand('showModal', 'paywall');
  await closeScreen('paywall');
  expect(getVisibleScreen()).toHaveTextContent('settings');
});

test.each(['pushScreen', 'showModal'])(
  '%s and closeScreen hide and show the root screen',
  async command => {
    const listener = jest.fn();
    navigatorService.onVisibilityChange(componentIds.permissionGate, listener);
    await runCommand(command, 'settings');
    expect(listener).toHaveBeenLastCalledWith(false);
    await closeScreen('settings');
    expect(listener).toHaveBeenLastCalledWith(true);
  },
);

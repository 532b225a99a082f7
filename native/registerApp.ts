import {Platform} from 'react-native';
import {
  Navigation,
  OptionsModalPresentationStyle,
  type Options,
} from 'react-native-navigation';
import type {
  INavigatorService,
  Route,
  ScreenTable,
} from '../services/navigator';

const isIpad = Platform.OS === 'ios' && Platform.isPad;

const DEFAULT_OPTIONS: Options = {
  topBar: {visible: false},
  statusBar: {style: 'light', backgroundColor: 'transparent', drawBehind: true},
  navigationBar: {backgroundColor: 'black'},
  window: {backgroundColor: 'black'},
  // Other styles send the covered screen no disappear event, so the camera would run on.
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  layout: {
    backgroundColor: 'black',
    componentBackgroundColor: 'black',
    orientation: isIpad
      ? ['portrait', 'landscape', 'upsideDown']
      : ['portrait', 'landscape'],
  },
};

interface INavigableApp {
  screens: ScreenTable;
  getInitialRoute(): Promise<Route>;
}

/** Call it synchronously at start-up: Android does not replay the launch event. */
export const registerApp = (
  {screens, getInitialRoute}: INavigableApp,
  navigator: INavigatorService,
): void => {
  for (const [name, Screen] of Object.entries(screens)) {
    Navigation.registerComponent(name, () => Screen);
  }
  // Android sends the event again for each new Activity, while the store lives on.
  Navigation.events().registerAppLaunchedListener(async () => {
    Navigation.setDefaultOptions(DEFAULT_OPTIONS);
    await navigator.setRoot(await getInitialRoute());
  });
};

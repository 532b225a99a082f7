import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, Linking} from 'react-native';
import {getFreeDiskStorage} from 'react-native-device-info';
import type {IDeviceService} from '../services/device';

export const deviceService: IDeviceService = {
  getFreeBytes: async () => {
    const freeBytes = await getFreeDiskStorage('important');
    // Failure is -1 on Android and 0 on iOS.
    return freeBytes > 0 ? freeBytes : null;
  },
  setKeepAwake: enabled =>
    enabled ? activateKeepAwake() : deactivateKeepAwake(),
  openSystemSettings: () => Linking.openSettings(),
  // An `inactive` iOS app is still on screen, for example under a system prompt.
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};

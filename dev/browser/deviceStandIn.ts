import type {IDeviceService} from '../../services/device';
import {createEmitter} from '../emitter';

export const createDeviceStandIn = () => {
  const foregroundChanges = createEmitter<boolean>();
  const state = {
    isForeground: !document.hidden,
    freeBytes: 1e9,
    keepAwake: false,
    settingsOpenCount: 0,
  };

  const setForeground = (isForeground: boolean) => {
    state.isForeground = isForeground;
    foregroundChanges.emit(isForeground);
  };
  document.addEventListener('visibilitychange', () =>
    setForeground(!document.hidden),
  );

  const service: IDeviceService = {
    getFreeBytes: async () => state.freeBytes,
    isForeground: () => state.isForeground,
    onForegroundChange: foregroundChanges.subscribe,
    setKeepAwake: enabled => {
      state.keepAwake = enabled;
    },
    openSystemSettings: async () => {
      state.settingsOpenCount += 1;
    },
  };
  return {service, controls: {state, setForeground}};
};

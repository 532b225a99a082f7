import {setForeground} from './runtime';
import {setActiveMode} from './session';
import {selectUserSettings} from './settings';
import {refreshCameraAccess} from './sourceActions';
import type {AsyncAction} from './types';

const handleForegroundChange =
  (isForeground: boolean): AsyncAction =>
  async (dispatch, _getState, {entitlementMonitor, flushStorage}) => {
    dispatch(setForeground(isForeground));
    if (isForeground) {
      entitlementMonitor.checkEntitlement();
      await dispatch(refreshCameraAccess());
    } else {
      await flushStorage();
    }
  };

/** Runs once, after rehydration, which would overwrite any earlier change. */
export const startLifecycle =
  (): AsyncAction =>
  async (
    dispatch,
    getState,
    {services: {billing, device}, entitlementMonitor},
  ) => {
    dispatch(setActiveMode(selectUserSettings(getState()).defaultMode));
    dispatch(setForeground(device.isForeground()));
    device.onForegroundChange(isForeground =>
      dispatch(handleForegroundChange(isForeground)),
    );
    billing?.onEntitlementChanged(entitlement =>
      entitlementMonitor.applyEntitlement(entitlement),
    );
    entitlementMonitor.checkEntitlement();
    await dispatch(refreshCameraAccess());
  };

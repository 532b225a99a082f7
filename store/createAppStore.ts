import {configureStore, type Dispatch, type Store} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import {persistStore, type Persistor} from 'redux-persist';
import {entitlementSchema} from '../domain/entitlement';
import {sessionSchema} from '../domain/session';
import {settingsSchema} from '../domain/settings';
import type {IAppServices} from '../services/appServices';
import {cameraSlice} from './camera';
import {entitlementSlice, selectEntitlement} from './entitlement';
import {createEntitlementMonitor} from './entitlementMonitor';
import {startLifecycle} from './lifecycle';
import {createKeyRepository} from './persistence/keyRepository';
import {persistSlice} from './persistence/persistSlice';
import {createStudyRepository} from './persistence/studyRepository';
import {runtimeSlice} from './runtime';
import {sessionSlice} from './session';
import {settingsSlice} from './settings';
import {studiesSlice} from './studies';
import type {IAppState, IThunkContext, StoreDispatch} from './types';

export type AppStore = Store<IAppState> & {dispatch: StoreDispatch};

const createReducers = (services: IAppServices, dispatch: Dispatch) => ({
  camera: cameraSlice.reducer,
  runtime: runtimeSlice.reducer,
  session: persistSlice(
    sessionSlice,
    createKeyRepository(services.storage, 'session', sessionSchema),
    dispatch,
  ),
  settings: persistSlice(
    settingsSlice,
    createKeyRepository(services.storage, 'settings', settingsSchema),
    dispatch,
  ),
  entitlement: persistSlice(
    entitlementSlice,
    createKeyRepository(services.storage, 'entitlement', entitlementSchema),
    dispatch,
  ),
  studies: persistSlice(
    studiesSlice,
    createStudyRepository(services),
    dispatch,
  ),
});

/** `ready` resolves when the stored state and the camera access are known. */
export const createAppStore = (
  services: IAppServices,
): {store: AppStore; ready: Promise<void>} => {
  // The reducers and thunks refer back to the store that they are part of.
  let store: AppStore;
  let persistor: Persistor;
  const dispatch: Dispatch = action => store.dispatch(action);

  const extraArgument: IThunkContext = {
    services,
    entitlementMonitor: createEntitlementMonitor(services, dispatch, () =>
      selectEntitlement(store.getState()),
    ),
    flushStorage: () => persistor.flush(),
    runExclusive: pLimit(1),
  };

  store = configureStore({
    reducer: createReducers(services, dispatch),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks traverse every Study on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const rehydration = new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return {
    store,
    ready: rehydration.then(() => store.dispatch(startLifecycle())),
  };
};

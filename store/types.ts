import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {IAppServices} from '../services/appServices';
import type {cameraSlice} from './camera';
import type {entitlementSlice} from './entitlement';
import type {EntitlementMonitor} from './entitlementMonitor';
import type {runtimeSlice} from './runtime';
import type {sessionSlice} from './session';
import type {settingsSlice} from './settings';
import type {studiesSlice} from './studies';

export interface IAppState {
  camera: ReturnType<typeof cameraSlice.reducer>;
  entitlement: ReturnType<typeof entitlementSlice.reducer>;
  runtime: ReturnType<typeof runtimeSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  studies: ReturnType<typeof studiesSlice.reducer>;
}

export interface IThunkContext {
  services: IAppServices;
  entitlementMonitor: EntitlementMonitor;
  /** Resolves when pending writes end; see `selectHasWriteFailed` for results. */
  flushStorage(): Promise<void>;
  /** Runs tasks that change files one at a time. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export type StoreDispatch = ThunkDispatch<
  IAppState,
  IThunkContext,
  UnknownAction
>;

export type AsyncAction<Result = void> = ThunkAction<
  Promise<Result>,
  IAppState,
  IThunkContext,
  UnknownAction
>;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {setEntitlement} from './entitlement';

// Model

interface IRuntimeState {
  /** The time at which the cached entitlement is evaluated. */
  entitlementTimeMs: number;
  isForeground: boolean;
  /** By slice name: whether the latest write to storage failed. */
  writeFailures: Record<string, boolean>;
}

const initialState: IRuntimeState = {
  entitlementTimeMs: 0,
  isForeground: true,
  writeFailures: {},
};

// Reducers

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    setEntitlementTime: (state, {payload}: PayloadAction<number>) => {
      state.entitlementTimeMs = payload;
    },
    setForeground: (state, {payload}: PayloadAction<boolean>) => {
      state.isForeground = payload;
    },
    recordWriteResult: (
      state,
      {payload}: PayloadAction<{sliceName: string; hasFailed: boolean}>,
    ) => {
      state.writeFailures[payload.sliceName] = payload.hasFailed;
    },
  },
  extraReducers: builder =>
    builder.addCase(setEntitlement, (state, {payload}) => {
      state.entitlementTimeMs = Date.parse(payload.lastVerifiedAt);
    }),
  selectors: {
    selectEntitlementTime: state => state.entitlementTimeMs,
    selectIsForeground: state => state.isForeground,
    selectHasWriteFailed: (state, sliceName: string) =>
      state.writeFailures[sliceName] === true,
  },
});

// Actions

export const {setEntitlementTime, setForeground, recordWriteResult} =
  runtimeSlice.actions;

// Selectors

export const {selectEntitlementTime, selectIsForeground, selectHasWriteFailed} =
  runtimeSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {NO_ENTITLEMENT, type Entitlement} from '../domain/entitlement';

// Reducers

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    setEntitlement: (_state, {payload}: PayloadAction<Entitlement>) => payload,
  },
});

// Actions

export const {setEntitlement} = entitlementSlice.actions;

// Selectors

export const selectEntitlement = entitlementSlice.selectSlice;

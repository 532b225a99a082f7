import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type UserSettings} from '../domain/settings';

// Reducers

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (
      state,
      {payload}: PayloadAction<Partial<UserSettings>>,
    ) => {
      Object.assign(state, payload);
    },
  },
});

// Actions

export const {updateSettings} = settingsSlice.actions;

// Selectors

export const selectUserSettings = settingsSlice.selectSlice;

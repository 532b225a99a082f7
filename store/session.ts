import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {WHOLE_PICTURE_CROP} from '../domain/crop';
import type {ModeParams} from '../domain/modeParams';
import type {ModeId} from '../domain/modes';
import {DEFAULT_SESSION} from '../domain/session';

// Reducers

export const sessionSlice = createSlice({
  name: 'session',
  initialState: DEFAULT_SESSION,
  reducers: {
    setActiveMode: (state, {payload}: PayloadAction<ModeId>) => {
      state.activeMode = payload;
    },
    updateParams: (state, {payload}: PayloadAction<Partial<ModeParams>>) => {
      Object.assign(state.params, payload);
    },
    setFlipped: (state, {payload}: PayloadAction<boolean>) => {
      state.flipped = payload;
    },
    setStripExpanded: (state, {payload}: PayloadAction<boolean>) => {
      state.stripExpanded = payload;
    },
    setReferenceStudyId: (state, {payload}: PayloadAction<string>) => {
      state.referenceStudyId = payload;
    },
    /** null selects the camera. */
    setStillPath: (state, {payload}: PayloadAction<string | null>) => {
      if (payload !== state.stillPath) {
        state.params.crop = WHOLE_PICTURE_CROP;
      }
      state.stillPath = payload;
      state.sourceType = payload === null ? 'live' : 'still';
    },
  },
  selectors: {
    selectRequestedMode: state => state.activeMode,
    selectParams: state => state.params,
    selectFlipped: state => state.flipped,
    selectStripExpanded: state => state.stripExpanded,
    selectReferenceStudyId: state => state.referenceStudyId,
    selectStillPath: state =>
      state.sourceType === 'still' ? state.stillPath : null,
  },
});

// Actions

export const {
  setActiveMode,
  updateParams,
  setFlipped,
  setStripExpanded,
  setReferenceStudyId,
  setStillPath,
} = sessionSlice.actions;

// Selectors

export const {
  selectRequestedMode,
  selectParams,
  selectFlipped,
  selectStripExpanded,
  selectReferenceStudyId,
  selectStillPath,
} = sessionSlice.selectors;

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Study} from '../domain/study';

// Model

export interface IStudiesState {
  indexed: Record<string, Study>;
  /** Placeholders for JPEG files without a readable record. Never persisted. */
  recovered: Record<string, Study>;
  isIndexUnreadable: boolean;
}

const initialState: IStudiesState = {
  indexed: {},
  recovered: {},
  isIndexUnreadable: false,
};

// Reducers

export const studiesSlice = createSlice({
  name: 'studies',
  initialState,
  reducers: {
    putStudy: (state, {payload}: PayloadAction<Study>) => {
      state.indexed[payload.id] = payload;
    },
    removeIndexedStudy: (state, {payload}: PayloadAction<string>) => {
      delete state.indexed[payload];
    },
    removeRecoveredStudy: (state, {payload}: PayloadAction<string>) => {
      delete state.recovered[payload];
    },
  },
  selectors: {
    selectIsIndexUnreadable: state => state.isIndexUnreadable,
    selectRecoveredStudies: state => state.recovered,
    selectStudyById: (state, id: string) =>
      state.indexed[id] ?? state.recovered[id],
    /** Both collections, newest first. */
    selectAllCaptures: createSelector(
      [
        (state: IStudiesState) => state.indexed,
        (state: IStudiesState) => state.recovered,
      ],
      (indexed, recovered) =>
        Object.values({...recovered, ...indexed}).sort(
          (first, second) =>
            Date.parse(second.createdAt) - Date.parse(first.createdAt),
        ),
    ),
  },
});

// Actions

export const {putStudy, removeIndexedStudy, removeRecoveredStudy} =
  studiesSlice.actions;

// Selectors

export const {
  selectIsIndexUnreadable,
  selectRecoveredStudies,
  selectStudyById,
  selectAllCaptures,
} = studiesSlice.selectors;

export const selectGalleryStudies = createSelector(
  [selectAllCaptures],
  captures => captures.filter(study => study.collection === 'studies'),
);

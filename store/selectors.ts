import {createSelector} from '@reduxjs/toolkit';
import {isEntitlementActive} from '../domain/entitlement';
import {isFeatureUnlocked, type Feature} from '../domain/gating';
import {
  FALLBACK_MODE,
  getModeEffects,
  MODES,
  type ModeId,
} from '../domain/modes';
import {selectCameraState} from './camera';
import {selectEntitlement} from './entitlement';
import {selectEntitlementTime, selectHasWriteFailed} from './runtime';
import {
  selectParams,
  selectReferenceStudyId,
  selectRequestedMode,
  selectStillPath,
} from './session';
import {selectAllCaptures, selectGalleryStudies} from './studies';
import type {IAppState} from './types';

export const selectHasFullStudio = (state: IAppState): boolean =>
  isEntitlementActive(selectEntitlement(state), selectEntitlementTime(state));

export const selectIsUnlocked = (state: IAppState, feature: Feature): boolean =>
  isFeatureUnlocked(feature, {
    hasFullStudio: selectHasFullStudio(state),
    hasStudies: selectGalleryStudies(state).length > 0,
  });

export const selectIsStill = (state: IAppState): boolean =>
  selectStillPath(state) !== null;

export const selectSourceSupportsMode = (
  state: IAppState,
  modeId: ModeId,
): boolean => !MODES[modeId].requiresLiveSource || !selectIsStill(state);

/** The requested mode, or Mirror while that mode cannot be used. */
export const selectActiveMode = (state: IAppState): ModeId => {
  const modeId = selectRequestedMode(state);
  return selectIsUnlocked(state, modeId) &&
    selectSourceSupportsMode(state, modeId)
    ? modeId
    : FALLBACK_MODE;
};

export const selectActiveEffects = createSelector(
  [selectActiveMode, selectParams],
  getModeEffects,
);

// A `reference` capture is found even if the session write that names it failed.
export const selectReference = createSelector(
  [selectAllCaptures, selectReferenceStudyId],
  (captures, referenceId) =>
    captures.find(
      study => study.id === referenceId || study.collection === 'reference',
    ),
);

export const selectHasSource = (state: IAppState): boolean =>
  selectCameraState(state).access === 'granted' || selectIsStill(state);

export const selectHasUnsavedPreferences = (state: IAppState): boolean =>
  selectHasWriteFailed(state, 'session') ||
  selectHasWriteFailed(state, 'settings');

export const selectIsCameraSource = (state: IAppState): boolean =>
  selectCameraState(state).access === 'granted' && !selectIsStill(state);

export const selectIsExposureLocked = (state: IAppState): boolean =>
  MODES[selectActiveMode(state)].locksExposure && selectIsCameraSource(state);

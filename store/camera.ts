import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CameraAccess, CameraStatus} from '../services/camera';

// Model

interface ICameraState {
  access: CameraAccess;
  status: CameraStatus;
  /** Changing it remounts the camera session. */
  sessionId: number;
  /** Changing it meters the exposure again. */
  exposureLockId: number;
  visibleLiveViewCount: number;
}

const initialState: ICameraState = {
  access: 'undetermined',
  status: 'running',
  sessionId: 0,
  exposureLockId: 0,
  visibleLiveViewCount: 0,
};

// Reducers

export const cameraSlice = createSlice({
  name: 'camera',
  initialState,
  reducers: {
    setCameraAccess: (state, {payload}: PayloadAction<CameraAccess>) => {
      state.access = payload;
    },
    setCameraStatus: (state, {payload}: PayloadAction<CameraStatus>) => {
      state.status = payload;
    },
    resetCameraSession: state => {
      state.status = 'running';
      state.sessionId += 1;
    },
    remeterExposure: state => {
      state.exposureLockId += 1;
    },
    registerLiveView: state => {
      state.visibleLiveViewCount += 1;
    },
    unregisterLiveView: state => {
      state.visibleLiveViewCount -= 1;
    },
  },
});

// Actions

export const {
  setCameraAccess,
  setCameraStatus,
  resetCameraSession,
  remeterExposure,
  registerLiveView,
  unregisterLiveView,
} = cameraSlice.actions;

// Selectors

export const selectCameraState = cameraSlice.selectSlice;

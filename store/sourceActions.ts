import uuid from 'react-native-uuid';
import type {CameraRequestResult} from '../services/camera';
import {setCameraAccess} from './camera';
import {getImagePath, listImages, writeImage} from './persistence/imageFiles';
import {selectHasWriteFailed} from './runtime';
import {setStillPath} from './session';
import type {AsyncAction} from './types';

const switchSource =
  (stillPath: string | null): AsyncAction =>
  async (dispatch, getState, {services: {files}, flushStorage}) => {
    dispatch(setStillPath(stillPath));
    await flushStorage();
    // After a failed write, the stored session still names an earlier still.
    if (selectHasWriteFailed(getState(), 'session')) {
      return;
    }
    const stills = await listImages(files, 'stills').catch(() => []);
    const unusedPaths = stills
      .map(({id}) => getImagePath('stills', id))
      .filter(path => path !== stillPath);
    await Promise.allSettled(unusedPaths.map(path => files.deleteFile(path)));
  };

/** Copies the JPEG into the documents directory and makes it the source. */
export const switchToStill =
  (jpegBase64: string): AsyncAction =>
  (dispatch, _getState, {services, runExclusive}) =>
    runExclusive(async () => {
      const id = uuid.v4();
      await writeImage(services.files, 'stills', id, jpegBase64);
      await dispatch(switchSource(getImagePath('stills', id)));
    });

/** Requests camera access and, if it is granted, makes the camera the source. */
export const switchToCamera =
  (): AsyncAction<CameraRequestResult> =>
  async (dispatch, _getState, {services, runExclusive}) => {
    const access = await services.camera.requestAccess();
    dispatch(setCameraAccess(access));
    if (access === 'granted') {
      await runExclusive(() => dispatch(switchSource(null)));
    }
    return access;
  };

export const refreshCameraAccess =
  (): AsyncAction =>
  async (dispatch, _getState, {services}) => {
    dispatch(setCameraAccess(await services.camera.getAccess()));
  };

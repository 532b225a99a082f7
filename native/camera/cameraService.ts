import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';
import type {CameraAccess, ICameraService} from '../../services/camera';
import {CameraSession} from './CameraSession';

const ACCESS_BY_STATUS = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

const getAccess = async (): Promise<CameraAccess> => {
  // CameraX rejects on some devices that have no camera.
  const device = await getDefaultCameraDevice('back').catch(() => undefined);
  return device
    ? ACCESS_BY_STATUS[VisionCamera.cameraPermissionStatus]
    : 'unavailable';
};

export const cameraService: ICameraService = {
  Session: CameraSession,
  getAccess,
  requestAccess: async () => {
    const access = await getAccess();
    if (access === 'granted' || access === 'unavailable') {
      return access;
    }
    // The result decides: Android's status is still undetermined after a refusal.
    const isGranted = await VisionCamera.requestCameraPermission().catch(
      () => false,
    );
    return isGranted ? 'granted' : 'denied';
  },
};

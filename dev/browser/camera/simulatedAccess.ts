import type {CameraAccess, CameraRequestResult} from '../../../services/camera';

/** A permission whose prompt answers `promptResult`. It survives a reload. */
export const createSimulatedAccess = (promptResult: CameraRequestResult) => {
  const storageKey = `dev.cameraAccess.${promptResult}`;
  const initialAccess =
    promptResult === 'unavailable' ? promptResult : 'undetermined';

  const setAccess = (access: CameraAccess) =>
    localStorage.setItem(storageKey, access);
  const getAccess = async () =>
    (localStorage.getItem(storageKey) ?? initialAccess) as CameraAccess;
  const requestAccess = async () => {
    const access = await getAccess();
    const result = access === 'undetermined' ? promptResult : access;
    setAccess(result);
    return result;
  };

  return {getAccess, requestAccess, setAccess};
};

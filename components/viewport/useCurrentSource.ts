import {useEffect} from 'react';
import {useLiveFeed} from '../../helpers/appContext';
import {useScreen} from '../../helpers/ScreenProvider';
import {registerLiveView, unregisterLiveView} from '../../store/camera';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectStillPath} from '../../store/session';
import type {SharedSource} from './useSourceSize';
import {useStoredImage} from './useStoredImage';

/** Returns the camera feed or the still. The camera runs while a caller is visible. */
export const useCurrentSource = () => {
  const dispatch = useStoreDispatch();
  const {isVisible} = useScreen();
  const {displayedFrame} = useLiveFeed();
  const stillPath = useStoreSelector(selectStillPath);
  const {source: still, hasFailed} = useStoredImage(stillPath);

  useEffect(() => {
    if (isVisible) {
      dispatch(registerLiveView());
      return () => {
        dispatch(unregisterLiveView());
      };
    }
  }, [dispatch, isVisible]);

  const source: SharedSource = stillPath === null ? displayedFrame : still;
  return {source, hasStillFailed: hasFailed};
};

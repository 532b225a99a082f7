import {useMemo, useState, type FC} from 'react';
import {Platform} from 'react-native';
import {
  CommonDynamicRanges,
  useCamera,
  useFrameOutput,
} from 'react-native-vision-camera';
import type {ICameraSessionProps} from '../../services/camera';
import {createFrameCallback} from './frameCallback';
import {useExposureLock} from './useExposureLock';
import {useOutputOrientation} from './useOutputOrientation';

// Constants, because a new resolution object rebuilds the whole session.
const TARGET_RESOLUTIONS = {
  '16:9': {width: 720, height: 1280},
  '4:3': {width: 960, height: 1280},
};

// Without a handler the library logs a warning for each dropped frame.
const ignoreDroppedFrame = () => {};

export const CameraSession: FC<ICameraSessionProps> = ({
  isActive,
  aspect,
  maxPixelCount,
  exposureLockId,
  onFrame,
  onStatusChange,
}) => {
  const [isRunning, setIsRunning] = useState(false);
  const frameCallback = useMemo(
    () => createFrameCallback({maxPixelCount, onFrame, onStatusChange}),
    [maxPixelCount, onFrame, onStatusChange],
  );

  const output = useFrameOutput({
    // Skia rejects some of the native pixel formats of iOS.
    pixelFormat: Platform.OS === 'ios' ? 'yuv' : 'native',
    targetResolution: TARGET_RESOLUTIONS[aspect],
    allowDeferredStart: false,
    onFrame: frameCallback,
    onFrameDropped: ignoreDroppedFrame,
  });

  const controller = useCamera({
    device: 'back',
    isActive,
    outputs: [output],
    // SDR selects sRGB, which the filters and the value picker assume.
    constraints: [{videoDynamicRange: CommonDynamicRanges.ANY_SDR}],
    orientationSource: 'custom',
    onStarted: () => {
      setIsRunning(true);
      onStatusChange('running');
    },
    onStopped: () => setIsRunning(false),
    onInterruptionStarted: () => onStatusChange('interrupted'),
    onInterruptionEnded: () => onStatusChange('running'),
    onError: () => onStatusChange('failed'),
  });

  useOutputOrientation(output);
  useExposureLock(isRunning ? controller : undefined, exposureLockId);
  return null;
};

import {
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
  type FC,
} from 'react';
import type {
  CameraStatus,
  ICameraService,
  ICameraSessionProps,
} from '../../../services/camera';
import {createEmitter} from '../../emitter';
import type {QueryOptions} from '../queryOptions';
import {createBufferProcessor} from './bufferProcessor';
import {createSampleFeed} from './sampleFeed';
import {createSimulatedAccess} from './simulatedAccess';
import {hasWebcam, startWebcamFeed, webcamAccess} from './webcam';

const PROMPT_RESULTS = {
  webcam: 'granted',
  sample: 'granted',
  denied: 'denied',
  none: 'unavailable',
} as const;

export const createCameraStandIn = async (options: QueryOptions) => {
  const kind = options.camera ?? ((await hasWebcam()) ? 'webcam' : 'sample');
  const sampleFeed = createSampleFeed(options);
  const simulatedAccess = createSimulatedAccess(PROMPT_RESULTS[kind]);
  const startFeed = kind === 'webcam' ? startWebcamFeed : sampleFeed.startFeed;
  const {getAccess, requestAccess} =
    kind === 'webcam' ? webcamAccess : simulatedAccess;

  const statusChanges = createEmitter();
  const state = {
    status: 'running' as CameraStatus,
    runningFeedCount: 0,
    exposureLockId: null as number | null,
  };
  const setStatus = (status: CameraStatus) => {
    state.status = status;
    statusChanges.emit();
  };

  const Session: FC<ICameraSessionProps> = ({
    isActive,
    aspect,
    maxPixelCount,
    exposureLockId,
    onFrame,
    onStatusChange,
  }) => {
    const status = useSyncExternalStore(
      statusChanges.subscribe,
      () => state.status,
    );
    const processBuffer = useMemo(
      () => createBufferProcessor({maxPixelCount, onFrame, onStatusChange}),
      [maxPixelCount, onFrame, onStatusChange],
    );
    const handleBuffer = useEffectEvent(processBuffer);

    // As on a phone, only a new session recovers from a failure.
    useEffect(() => () => setStatus('running'), []);

    useEffect(() => {
      state.exposureLockId = exposureLockId;
    }, [exposureLockId]);

    useEffect(() => {
      onStatusChange(status);
      if (isActive && status === 'running') {
        const stopFeed = startFeed({
          aspect,
          onStatusChange,
          onBuffer: readBuffer => handleBuffer(readBuffer),
        });
        state.runningFeedCount += 1;
        return () => {
          stopFeed();
          state.runningFeedCount -= 1;
        };
      }
    }, [isActive, status, aspect, onStatusChange]);

    return null;
  };

  const service: ICameraService = {getAccess, requestAccess, Session};
  return {
    service,
    controls: {
      state,
      scene: sampleFeed.scene,
      setStatus,
      setAccess: simulatedAccess.setAccess,
    },
  };
};

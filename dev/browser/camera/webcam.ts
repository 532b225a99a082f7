import type {ICameraService} from '../../../services/camera';
import {createContext2D, type StartFeed} from './videoFeed';

const CONSTRAINTS = {video: {facingMode: 'environment', height: 720}};
const ACCESS_BY_PERMISSION = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
} as const;

const stopStream = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

export const hasWebcam = async (): Promise<boolean> =>
  (await navigator.mediaDevices.enumerateDevices()).some(
    device => device.kind === 'videoinput',
  );

export const webcamAccess: Omit<ICameraService, 'Session'> = {
  getAccess: async () => {
    const {state} = await navigator.permissions.query({name: 'camera'});
    return (await hasWebcam()) ? ACCESS_BY_PERMISSION[state] : 'unavailable';
  },
  requestAccess: async () => {
    // Any other error recurs in the session, which reports it as a failure.
    const error = await navigator.mediaDevices
      .getUserMedia(CONSTRAINTS)
      .then(stopStream, (reason: DOMException) => reason);
    return error && error.name === 'NotAllowedError' ? 'denied' : 'granted';
  },
};

export const startWebcamFeed: StartFeed = ({onBuffer, onStatusChange}) => {
  const video = Object.assign(document.createElement('video'), {muted: true});
  let context = createContext2D(1, 1);
  let isStopped = false;

  const readBuffer = () => {
    const {videoWidth, videoHeight} = video;
    if (context.canvas.width !== videoWidth) {
      context = createContext2D(videoWidth, videoHeight);
    }
    context.drawImage(video, 0, 0);
    return {
      pixels: context.getImageData(0, 0, videoWidth, videoHeight),
      orientation: 'up' as const,
    };
  };

  const handleVideoFrame = () => {
    if (!isStopped) {
      video.requestVideoFrameCallback(handleVideoFrame);
      onBuffer(readBuffer);
    }
  };

  const streamRequest = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  streamRequest
    .then(stream => {
      for (const track of stream.getTracks()) {
        track.onmute = () => onStatusChange('interrupted');
        track.onunmute = () => onStatusChange('running');
        track.onended = () => onStatusChange('failed');
      }
      video.srcObject = stream;
      video.requestVideoFrameCallback(handleVideoFrame);
      return video.play();
    })
    .catch(() => isStopped || onStatusChange('failed'));

  return () => {
    isStopped = true;
    streamRequest.then(stopStream, () => {});
  };
};

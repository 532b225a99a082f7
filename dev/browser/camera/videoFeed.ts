import type {CameraAspect, FrameOrientation} from '../../../domain/frame';
import type {CameraStatus} from '../../../services/camera';

export interface ISensorBuffer {
  pixels: ImageData;
  orientation: FrameOrientation;
}

interface IFeedRequest {
  aspect: CameraAspect;
  /** `readBuffer` is lazy, so that a skipped frame costs nothing. */
  onBuffer: (readBuffer: () => ISensorBuffer) => void;
  onStatusChange: (status: CameraStatus) => void;
}

/** Starts delivering buffers and returns the function that stops it. */
export type StartFeed = (request: IFeedRequest) => () => void;

export type Context2D = OffscreenCanvasRenderingContext2D;

export const createContext2D = (width: number, height: number) =>
  new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  }) as Context2D;

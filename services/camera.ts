import type {SkImage} from '@shopify/react-native-skia';
import type {ComponentType} from 'react';
import type {CameraAspect} from '../domain/frame';
import type {ISize} from '../domain/geometry/types';

/** `unavailable` means that the device has no camera. */
export type CameraAccess =
  'undetermined' | 'granted' | 'denied' | 'unavailable';

export type CameraRequestResult = Exclude<CameraAccess, 'undetermined'>;

export type CameraStatus = 'running' | 'interrupted' | 'failed';

/** An upright, unmirrored raster image. */
export interface ISourceImage {
  image: SkImage;
  /** The source's upright resolution. `image` is smaller if it was reduced. */
  size: ISize;
}

export interface IFrame extends ISourceImage {
  timestampMs: number;
}

export interface ICameraSessionProps {
  isActive: boolean;
  aspect: CameraAspect;
  /** Larger frames are reduced before delivery. */
  maxPixelCount: number;
  /**
   * null leaves exposure and white balance automatic. A number meters once and
   * locks them, and each different number meters again.
   */
  exposureLockId: number | null;
  /** A worklet, called on the UI runtime. It owns `frame.image`. */
  onFrame: (frame: IFrame) => void;
  onStatusChange: (status: CameraStatus) => void;
}

export interface ICameraService {
  getAccess(): Promise<CameraAccess>;
  /** Shows the system prompt if the platform still allows it. */
  requestAccess(): Promise<CameraRequestResult>;
  /**
   * Renders nothing and owns the camera while mounted. Mount at most one, and
   * only with access granted. Remount it to recover from `failed`.
   */
  Session: ComponentType<ICameraSessionProps>;
}

import {Skia, type SkSurface} from '@shopify/react-native-skia';
import {getCurrentThreadMarker} from 'react-native-vision-camera-worklets';
import type {ISize} from '../../domain/geometry/types';

declare global {
  /** Global to the camera's worklet runtime, so it outlives a frame callback. */
  var surfacesByThread: Record<number, SkSurface | null> | undefined;
}

/** A GPU surface belongs to one thread, and iOS delivers frames on several. */
export const getThreadSurface = ({width, height}: ISize): SkSurface => {
  'worklet';
  const surfaces = globalThis.surfacesByThread ?? {};
  globalThis.surfacesByThread = surfaces;
  const threadId = getCurrentThreadMarker();
  const cachedSurface = surfaces[threadId];
  if (cachedSurface?.width() === width && cachedSurface.height() === height) {
    return cachedSurface;
  }
  const surface = Skia.Surface.MakeOffscreen(width, height);
  surfaces[threadId] = surface;
  cachedSurface?.dispose();
  if (!surface) {
    throw new Error(`MakeOffscreen returned null for ${width}x${height}.`);
  }
  return surface;
};

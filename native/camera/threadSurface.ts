import {Skia, type SkSurface} from '@shopify/react-native-skia';
import {getCurrentThreadMarker} from 'react-native-vision-camera-worklets';
import type {ISize} from '../../domain/geometry/types';

declare global {
  /** Global to the camera's worklet runtime, so it outlives a frame callback. */
  var cameraSurfaces: Record<string, SkSurface> | undefined;
}

/**
 * A GPU surface belongs to one thread, and iOS delivers frames on several. Each
 * keeps its four sizes: after `dispose()`, the garbage collector would destroy
 * the surface through its canvas wrappers, possibly on another thread.
 */
export const getThreadSurface = ({width, height}: ISize): SkSurface => {
  'worklet';
  const surfaces = globalThis.cameraSurfaces ?? {};
  globalThis.cameraSurfaces = surfaces;
  const key = `${getCurrentThreadMarker()}:${width}x${height}`;
  const surface = surfaces[key] ?? Skia.Surface.MakeOffscreen(width, height);
  if (!surface) {
    throw new Error(`MakeOffscreen returned null for ${width}x${height}.`);
  }
  surfaces[key] = surface;
  return surface;
};

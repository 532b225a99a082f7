import {useDerivedValue} from 'react-native-reanimated';
import type {ISourceImage} from '../../services/camera';

/**
 * The shared value of the image's owner. Never pass a derived copy: it lags by
 * up to a frame, so a gesture or a capture would read a disposed image.
 */
export type SharedSource = {readonly value: ISourceImage | null};

/** Numbers notify dependents on a resize only, not on every frame. 0 is no image. */
export const useSourceSize = (source: SharedSource) => ({
  width: useDerivedValue(() => source.value?.size.width ?? 0),
  height: useDerivedValue(() => source.value?.size.height ?? 0),
});

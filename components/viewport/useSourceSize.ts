import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import type {ISourceImage} from '../../services/camera';

export type SharedSource = DerivedValue<ISourceImage | null>;

/** Numbers notify dependents on a resize only, not on every frame. 0 is no image. */
export const useSourceSize = (source: SharedSource) => ({
  width: useDerivedValue(() => source.value?.size.width ?? 0),
  height: useDerivedValue(() => source.value?.size.height ?? 0),
});

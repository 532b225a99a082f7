import {useDerivedValue} from 'react-native-reanimated';
import {getPictureTransform} from '../../domain/geometry/pictureTransform';
import {hasArea} from '../../domain/geometry/rect';
import type {IRect} from '../../domain/geometry/types';
import {useSourceSize, type SharedSource} from './useSourceSize';

export interface IPictureProps {
  source: SharedSource;
  /** Where the picture is fitted, in the parent's coordinates. Memoize it. */
  area: IRect;
  flipped: boolean;
}

/** The transform for overlays and touches; null while nothing is displayed. */
export const usePictureTransform = ({source, area, flipped}: IPictureProps) => {
  const {width, height} = useSourceSize(source);
  return useDerivedValue(() => {
    const size = {width: width.value, height: height.value};
    return hasArea(size) && hasArea(area)
      ? getPictureTransform(size, {area, flipped, stepScale: 1})
      : null;
  });
};

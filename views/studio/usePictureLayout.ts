import type {IPictureProps} from '../../components/viewport/usePictureTransform';
import {useSourceSize} from '../../components/viewport/useSourceSize';
import {fitRect, hasArea} from '../../domain/geometry/rect';
import type {IPictureLayout} from '../../domain/geometry/types';
import {useSharedValueState} from '../../helpers/useSharedValueState';

/** The picture's layout for React; null while nothing is displayed. */
export const usePictureLayout = ({
  source,
  area,
  flipped,
}: IPictureProps): IPictureLayout | null => {
  const size = useSourceSize(source);
  const width = useSharedValueState(size.width, 0);
  const height = useSharedValueState(size.height, 0);
  const rect = fitRect({width, height}, area);
  return hasArea(rect) ? {rect, flipped} : null;
};

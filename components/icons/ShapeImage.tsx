import {useMemo, type FC} from 'react';
import {Image, useWindowDimensions} from 'react-native';
import type {IGuideShapes} from '../../domain/geometry/guides';
import type {ISize} from '../../domain/geometry/types';
import {THEME, type ColorRole} from '../../helpers/theme';
import {renderShapesToDataUri} from '../../rendering/shapeImage';

/** Memoize `shapes` and `size`: a new object renders the image again. */
interface IShapeImageProps {
  shapes: IGuideShapes;
  size: ISize;
  color: ColorRole;
  strokeWidth: number;
}

export const ShapeImage: FC<IShapeImageProps> = ({
  shapes,
  size,
  color,
  strokeWidth,
}) => {
  const {scale} = useWindowDimensions();
  const uri = useMemo(
    () =>
      renderShapesToDataUri(shapes, size, {
        color: THEME.color[color],
        width: strokeWidth,
        pixelRatio: scale,
      }),
    [shapes, size, color, strokeWidth, scale],
  );
  return <Image aria-hidden source={{uri}} fadeDuration={0} style={size} />;
};

import type {FC} from 'react';
import {ShapeImage} from '../../components/icons/ShapeImage';
import {getLogoShapes, LOGO_ASPECT_RATIO} from '../../domain/geometry/logo';
import {shrinkRect} from '../../domain/geometry/rect';

const SIZE = {width: 120 * LOGO_ASPECT_RATIO, height: 120};
const STROKE_WIDTH = 3;
const SHAPES = getLogoShapes(shrinkRect({x: 0, y: 0, ...SIZE}, STROKE_WIDTH));

export const BrandMark: FC = () => (
  <ShapeImage
    shapes={SHAPES}
    size={SIZE}
    color="accent"
    strokeWidth={STROKE_WIDTH}
  />
);

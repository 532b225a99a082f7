import {useMemo, type FC} from 'react';
import {getGuideShapes, type IGuideShapes} from '../../domain/geometry/guides';
import {getEdges, shrinkRect} from '../../domain/geometry/rect';
import type {GuideParams} from '../../domain/modeParams';
import type {ColorRole} from '../../helpers/theme';
import {ShapeImage} from './ShapeImage';

const SIZE = {width: 40, height: 26};
const FRAME = shrinkRect({x: 0, y: 0, ...SIZE}, 1);

type IconGuide = Pick<GuideParams, 'overlay' | 'spiralCorner'>;

const getIconShapes = (guide: IconGuide): IGuideShapes => {
  // A 3×3 grid would look the same as thirds at this size.
  const shapes = getGuideShapes(FRAME, {
    ...guide,
    gridSize: 4,
    spiralFillsFrame: true,
    fullArmature: false,
  });
  return {...shapes, lines: [...shapes.lines, ...getEdges(FRAME)]};
};

interface IGuideIconProps extends IconGuide {
  color: ColorRole;
}

export const GuideIcon: FC<IGuideIconProps> = ({
  overlay,
  spiralCorner,
  color,
}) => {
  const shapes = useMemo(
    () => getIconShapes({overlay, spiralCorner}),
    [overlay, spiralCorner],
  );
  return (
    <ShapeImage shapes={shapes} size={SIZE} color={color} strokeWidth={0.9} />
  );
};

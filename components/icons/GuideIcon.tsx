import {useMemo, type FC} from 'react';
import {Image, useWindowDimensions} from 'react-native';
import {getGuideShapes, type IGuideShapes} from '../../domain/geometry/guides';
import {getEdges, shrinkRect} from '../../domain/geometry/rect';
import type {GuideParams} from '../../domain/modeParams';
import {THEME, type ColorRole} from '../../helpers/theme';
import {renderShapesToDataUri} from '../../rendering/shapeImage';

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
  const {scale} = useWindowDimensions();
  const uri = useMemo(
    () =>
      renderShapesToDataUri(getIconShapes({overlay, spiralCorner}), SIZE, {
        color: THEME.color[color],
        width: 0.9,
        pixelRatio: scale,
      }),
    [overlay, spiralCorner, color, scale],
  );
  return <Image aria-hidden source={{uri}} fadeDuration={0} style={SIZE} />;
};

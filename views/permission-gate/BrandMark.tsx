import {useMemo, type FC} from 'react';
import {Image, useWindowDimensions} from 'react-native';
import {getLogoShapes, LOGO_ASPECT_RATIO} from '../../domain/geometry/logo';
import {shrinkRect} from '../../domain/geometry/rect';
import {THEME} from '../../helpers/theme';
import {renderShapesToDataUri} from '../../rendering/shapeImage';

const SIZE = {width: 120 * LOGO_ASPECT_RATIO, height: 120};
const STROKE_WIDTH = 3;

export const BrandMark: FC = () => {
  const {scale} = useWindowDimensions();
  const uri = useMemo(
    () =>
      renderShapesToDataUri(
        getLogoShapes(shrinkRect({x: 0, y: 0, ...SIZE}, STROKE_WIDTH)),
        SIZE,
        {
          color: THEME.color.accent,
          width: STROKE_WIDTH,
          pixelRatio: scale,
        },
      ),
    [scale],
  );
  return <Image aria-hidden source={{uri}} style={SIZE} />;
};

import type {IGuideShapes} from '../domain/geometry/guides';
import type {ISize} from '../domain/geometry/types';
import {runInDisposalScope} from './disposalScope';
import {drawGuide} from './guideDrawing';
import type {IStrokeStyle} from './haloStroke';
import {rasterizeDrawing} from './rasterize';

/** Returns a PNG for `<Image>`, so that a row of icons needs no GPU surfaces. */
export const renderShapesToDataUri = (
  shapes: IGuideShapes,
  {width, height}: ISize,
  style: Pick<IStrokeStyle, 'color' | 'width' | 'pixelRatio'>,
): string => {
  const {pixelRatio} = style;
  const pixelSize = {
    width: Math.round(width * pixelRatio),
    height: Math.round(height * pixelRatio),
  };
  const image = rasterizeDrawing(pixelSize, canvas => {
    canvas.scale(pixelRatio, pixelRatio);
    drawGuide(canvas, shapes, {...style, haloColor: null, opacity: 1});
  });
  return runInDisposalScope(
    track => `data:image/png;base64,${track(image).encodeToBase64()}`,
  );
};

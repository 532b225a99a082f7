import type {IGuideShapes} from './guides';
import {getEdges} from './rect';
import {getGoldenSpiral, PHI} from './spiral';
import type {IRect} from './types';

const PANEL_WIDTH_FRACTION = 0.46;
const ARC_COUNT = 6;

export const LOGO_ASPECT_RATIO = 1 / PHI / PANEL_WIDTH_FRACTION;

/** The app's logo: a golden rectangle with its spiral, beside its mirror image. */
export const getLogoShapes = (bounds: IRect): IGuideShapes => {
  const width = bounds.width * PANEL_WIDTH_FRACTION;
  const spirals = [
    getGoldenSpiral({...bounds, width}, 'BL', true),
    getGoldenSpiral(
      {...bounds, x: bounds.x + bounds.width - width, width},
      'BR',
      true,
    ),
  ];
  return {
    lines: spirals.flatMap(spiral => getEdges(spiral.bounds)),
    arcs: spirals.flatMap(spiral => spiral.arcs.slice(0, ARC_COUNT)),
    faintLines: [],
    dots: [],
  };
};

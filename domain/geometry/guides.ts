import type {GuideParams} from '../modeParams';
import {getArmatureLines} from './armature';
import {getGridIntersections, getGridLines} from './grid';
import {getEdges, hasArea} from './rect';
import {getGoldenSpiral} from './spiral';
import type {IPoint, IQuarterArc, IRect, ISegment} from './types';

export interface IGuideShapes {
  lines: ISegment[];
  faintLines: ISegment[];
  arcs: IQuarterArc[];
  dots: IPoint[];
}

const NO_SHAPES: IGuideShapes = {lines: [], faintLines: [], arcs: [], dots: []};

export const getGuideShapes = (
  frame: IRect,
  params: GuideParams,
): IGuideShapes => {
  'worklet';
  if (!hasArea(frame)) {
    return NO_SHAPES;
  }
  switch (params.overlay) {
    case 'none':
      return NO_SHAPES;
    case 'thirds':
      return {
        ...NO_SHAPES,
        lines: getGridLines(frame, 3),
        dots: getGridIntersections(frame, 3),
      };
    case 'grid':
      return {...NO_SHAPES, lines: getGridLines(frame, params.gridSize)};
    case 'armature':
      return {
        ...NO_SHAPES,
        lines: getArmatureLines(frame, params.fullArmature),
      };
    case 'golden': {
      const {bounds, cuts, arcs} = getGoldenSpiral(
        frame,
        params.spiralCorner,
        params.spiralFillsFrame,
      );
      return {...NO_SHAPES, lines: getEdges(bounds), faintLines: cuts, arcs};
    }
  }
};

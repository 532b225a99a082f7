import type {IInsets, IPoint, IRect, ISegment, ISize} from './types';

/** A side counts as longer only if it exceeds the other by more than 1%. */
const SQUARE_TOLERANCE = 1.01;

export const clamp = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.max(min, Math.min(max, value));
};

export const hasArea = ({width, height}: ISize): boolean => {
  'worklet';
  return width > 0 && height > 0;
};

export const isSameSize = (first: ISize, second: ISize): boolean => {
  'worklet';
  return first.width === second.width && first.height === second.height;
};

export const isPortrait = ({width, height}: ISize): boolean => {
  'worklet';
  return height > width * SQUARE_TOLERANCE;
};

export const isLandscape = ({width, height}: ISize): boolean => {
  'worklet';
  return width > height * SQUARE_TOLERANCE;
};

export const getPointAt = (
  rect: IRect,
  xFraction: number,
  yFraction: number,
): IPoint => {
  'worklet';
  return {
    x: rect.x + rect.width * xFraction,
    y: rect.y + rect.height * yFraction,
  };
};

export const getCenter = (rect: IRect): IPoint => {
  'worklet';
  return getPointAt(rect, 0.5, 0.5);
};

export const getEdges = (rect: IRect): ISegment[] => {
  'worklet';
  return [0, 1].flatMap(side => [
    {start: getPointAt(rect, 0, side), end: getPointAt(rect, 1, side)},
    {start: getPointAt(rect, side, 0), end: getPointAt(rect, side, 1)},
  ]);
};

export const scaleSize = ({width, height}: ISize, scale: number): ISize => {
  'worklet';
  return {width: width * scale, height: height * scale};
};

export const centerRect = ({width, height}: ISize, center: IPoint): IRect => {
  'worklet';
  return {x: center.x - width / 2, y: center.y - height / 2, width, height};
};

/** Returns the largest scale at which `size` fits in `bounds`; 0 if it is empty. */
export const getFitScale = (size: ISize, bounds: ISize): number => {
  'worklet';
  return hasArea(size)
    ? Math.min(bounds.width / size.width, bounds.height / size.height)
    : 0;
};

export const fitRect = (size: ISize, bounds: IRect): IRect => {
  'worklet';
  const fittedSize = scaleSize(size, getFitScale(size, bounds));
  return centerRect(fittedSize, getCenter(bounds));
};

/** Translates `rect` by the least distance that puts it inside `bounds`. */
export const translateInside = (rect: IRect, bounds: IRect): IRect => {
  'worklet';
  return {
    ...rect,
    x: clamp(rect.x, bounds.x, bounds.x + bounds.width - rect.width),
    y: clamp(rect.y, bounds.y, bounds.y + bounds.height - rect.height),
  };
};

export const insetRect = (rect: IRect, insets: IInsets): IRect => {
  'worklet';
  return {
    x: rect.x + insets.left,
    y: rect.y + insets.top,
    width: Math.max(0, rect.width - insets.left - insets.right),
    height: Math.max(0, rect.height - insets.top - insets.bottom),
  };
};

/** A negative `margin` enlarges the rectangle. */
export const shrinkRect = (rect: IRect, margin: number): IRect => {
  'worklet';
  return insetRect(rect, {
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
  });
};

/** Returns the parts of `outer` that `inner`, which it contains, leaves uncovered. */
export const subtractRect = (outer: IRect, inner: IRect): IRect[] => {
  'worklet';
  const innerEnd = getPointAt(inner, 1, 1);
  const outerEnd = getPointAt(outer, 1, 1);
  return [
    {...outer, height: inner.y - outer.y},
    {...outer, y: innerEnd.y, height: outerEnd.y - innerEnd.y},
    {...inner, x: outer.x, width: inner.x - outer.x},
    {...inner, x: innerEnd.x, width: outerEnd.x - innerEnd.x},
  ].filter(hasArea);
};

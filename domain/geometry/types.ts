export interface IPoint {
  x: number;
  y: number;
}

export interface ISize {
  width: number;
  height: number;
}

/** `x` and `y` are the top-left corner; y grows downward. */
export interface IRect extends IPoint, ISize {}

export interface IInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface ISegment {
  start: IPoint;
  end: IPoint;
}

/** A quarter ellipse whose tangents at `start` and `end` meet at `control`. */
export interface IQuarterArc extends ISegment {
  control: IPoint;
}

export type Corner = 'TL' | 'TR' | 'BL' | 'BR';

export interface IPictureLayout {
  /** The picture's bounds on screen. */
  rect: IRect;
  flipped: boolean;
}

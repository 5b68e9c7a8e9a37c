export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  centre: Point;
}

/** A crop's size and where it lies in a picture. */
export interface View extends Box {
  /** Picture pixels to one crop pixel. */
  scale: number;
  /** Clockwise, in radians. */
  angle: number;
}

export function centroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

export function middleOf({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

export function offset(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

/** The point reached from `origin` by a step that is measured in a crop. */
export function stepFrom(origin: Point, step: Point, view: Pick<View, 'scale' | 'angle'>): Point {
  const cos = view.scale * Math.cos(view.angle);
  const sin = view.scale * Math.sin(view.angle);
  return { x: origin.x + cos * step.x - sin * step.y, y: origin.y + sin * step.x + cos * step.y };
}

/** The place in the picture that lies `across` and `down` a crop, each from 0 to 1. */
export function pointIn(view: View, across: number, down: number): Point {
  const step = { x: (across - 0.5) * view.width, y: (down - 0.5) * view.height };
  return stepFrom(view.centre, step, view);
}

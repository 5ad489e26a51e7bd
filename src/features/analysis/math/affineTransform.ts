import type {Point} from './geometry';

/** Maps (x, y) to `origin + x * xAxis + y * yAxis`. */
export interface AffineTransform {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

function transformDirection(transform: AffineTransform, {x, y}: Point): Point {
  const {xAxis, yAxis} = transform;
  return {x: x * xAxis.x + y * yAxis.x, y: x * xAxis.y + y * yAxis.y};
}

export function transformPoint(
  transform: AffineTransform,
  point: Point,
): Point {
  const {x, y} = transformDirection(transform, point);
  return {x: transform.origin.x + x, y: transform.origin.y + y};
}

/** Returns the transform that applies `first`, then `second`. */
export function composeTransforms(
  first: AffineTransform,
  second: AffineTransform,
): AffineTransform {
  return {
    origin: transformPoint(second, first.origin),
    xAxis: transformDirection(second, first.xAxis),
    yAxis: transformDirection(second, first.yAxis),
  };
}

/** Maps the unit square on to an axis-aligned rectangle. A negative side mirrors it. */
export function createRectangleTransform(
  origin: Point,
  width: number,
  height: number,
): AffineTransform {
  return {origin, xAxis: {x: width, y: 0}, yAxis: {x: 0, y: height}};
}

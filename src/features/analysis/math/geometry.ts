import {clampValue, interpolateValue} from './statistics';

/** `x` runs to the right and `y` down. */
export interface Point {
  x: number;
  y: number;
}

/** `z` runs away from the lens. */
export interface Vector3 extends Point {
  z: number;
}

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function subtractPoints(first: Point, second: Point): Point {
  return {x: first.x - second.x, y: first.y - second.y};
}

export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
  };
}

export function interpolateVector(
  start: Vector3,
  end: Vector3,
  fraction: number,
): Vector3 {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
    z: interpolateValue(start.z, end.z, fraction),
  };
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return {x: first.x - second.x, y: first.y - second.y, z: first.z - second.z};
}

export function computeLength({x, y, z}: Vector3): number {
  return Math.hypot(x, y, z);
}

function computeDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Returns the interior angle at `vertex`; 180 when the three points are in line. */
export function computeAngleDegrees(
  start: Vector3,
  vertex: Vector3,
  end: Vector3,
): number {
  const first = subtractVectors(start, vertex);
  const second = subtractVectors(end, vertex);
  const lengthProduct = computeLength(first) * computeLength(second);
  const cosine = computeDotProduct(first, second) / (lengthProduct || 1);
  return DEGREES_PER_RADIAN * Math.acos(clampValue(cosine, -1, 1));
}

/** Returns the equal angle from -180 to 180. */
export function wrapDegrees(angleDegrees: number): number {
  return angleDegrees - 360 * Math.round(angleDegrees / 360);
}

/** Returns how far a segment of `trueLength` extends along the view, from its foreshortening. */
export function computeDepthExtent(
  start: Point,
  end: Point,
  trueLength: number,
): number {
  return Math.sqrt(
    Math.max(0, trueLength ** 2 - computeDistance(start, end) ** 2),
  );
}

export function computePictureAngleDegrees(
  start: Point,
  vertex: Point,
  end: Point,
): number {
  return computeAngleDegrees(
    {...start, z: 0},
    {...vertex, z: 0},
    {...end, z: 0},
  );
}

import type {Point} from 'features/framing';

const MAX_HALF_WIDTH = 2.25;
const SAMPLES_PER_SEGMENT = 5;

/** Returns the outline of a smooth ribbon through `points` that tapers towards the first. */
export function computeTrailOutline(points: Point[]): Point[] {
  if (points.length < 2) {
    return [];
  }
  const curve = sampleCatmullRomSpline(points);
  return [...offsetCurve(curve, 1), ...offsetCurve(curve, -1).reverse()];
}

function offsetCurve(curve: Point[], sign: number): Point[] {
  return curve.map(({x, y}, index) => {
    const previous = curve[Math.max(0, index - 1)];
    const angle = Math.atan2(y - previous.y, x - previous.x);
    const offset = (sign * MAX_HALF_WIDTH * index) / (curve.length - 1);
    return {x: x - offset * Math.sin(angle), y: y + offset * Math.cos(angle)};
  });
}

function sampleCatmullRomSpline(points: Point[]): Point[] {
  const lastPoint = points[points.length - 1];
  const paddedPoints = [points[0], ...points, lastPoint];
  const samples = points.slice(1).flatMap((_point, segmentIndex) => {
    const controlPoints = paddedPoints.slice(segmentIndex, segmentIndex + 4);
    const xValues = controlPoints.map(({x}) => x);
    const yValues = controlPoints.map(({y}) => y);
    return Array.from({length: SAMPLES_PER_SEGMENT}, (_, sampleIndex) => ({
      x: interpolateCubic(xValues, sampleIndex / SAMPLES_PER_SEGMENT),
      y: interpolateCubic(yValues, sampleIndex / SAMPLES_PER_SEGMENT),
    }));
  });
  return [...samples, lastPoint];
}

function interpolateCubic(
  [before, start, end, after]: number[],
  fraction: number,
): number {
  const linear = end - before;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  const cubic = 3 * (start - end) + after - before;
  return (
    start +
    (fraction * (linear + fraction * (quadratic + fraction * cubic))) / 2
  );
}

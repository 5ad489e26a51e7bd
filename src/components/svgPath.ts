import type {Point} from 'features/framing';

export function formatPoint({x, y}: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function formatPolyline(points: Point[]): string {
  return points
    .map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`)
    .join('');
}

/** Returns tiny lines, which a round line cap turns into dots. */
export function formatDots(points: Point[]): string {
  return points.map(point => `M${formatPoint(point)}h0.01`).join('');
}

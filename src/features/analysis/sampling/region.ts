import type {AffineTransform} from '../math/affineTransform';
import type {Point} from '../math/geometry';

/** A square of the picture, in pixels, rotated clockwise about its centre. */
export interface Region {
  center: Point;
  side: number;
  rotationRadians: number;
}

export function createUprightRegion(center: Point, side: number): Region {
  return {center, side, rotationRadians: 0};
}

/** Maps the unit square on to `region`. */
export function createRegionTransform(region: Region): AffineTransform {
  const cosine = region.side * Math.cos(region.rotationRadians);
  const sine = region.side * Math.sin(region.rotationRadians);
  return {
    origin: {
      x: region.center.x - (cosine - sine) / 2,
      y: region.center.y - (sine + cosine) / 2,
    },
    xAxis: {x: cosine, y: sine},
    yAxis: {x: -sine, y: cosine},
  };
}

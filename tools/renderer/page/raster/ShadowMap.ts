import {OrthographicCamera, Vector3, type Matrix4} from 'three';
import type {Fragment, Surface} from './Surface';
import {VisibilityBuffer} from './VisibilityBuffer';

const RADIUS_METERS = 2.2;
const RESOLUTION = 440;
/** Lookups start above the surface, so that it does not shadow itself. */
const NORMAL_BIAS_METERS = 0.022;

const point = new Vector3();

/** The shadows of one directional light, around the player. */
export class ShadowMap {
  private readonly buffer = new VisibilityBuffer(RESOLUTION, RESOLUTION);
  private readonly projection: Matrix4;

  constructor(lightDirection: Vector3) {
    const radius = RADIUS_METERS;
    const camera = new OrthographicCamera(
      -radius,
      radius,
      radius,
      -radius,
      -2 * radius,
      2 * radius,
    );
    camera.lookAt(lightDirection.clone().negate());
    camera.position.y = 1;
    camera.updateMatrixWorld();
    this.projection = this.buffer.computeProjection(camera);
  }

  drawSurfaces(surfaces: Surface[]): void {
    this.buffer.clearSamples();
    surfaces.forEach(surface =>
      surface.drawTriangles(this.buffer, this.projection, 0),
    );
  }

  /** Returns 0 for a lit fragment and 1 for one in full shadow. */
  sampleOcclusion({position, normal}: Fragment): number {
    const {x, y, z} = point
      .copy(position)
      .addScaledVector(normal, NORMAL_BIAS_METERS)
      .applyMatrix4(this.projection);
    if (Math.min(x, y) < 0 || Math.max(x, y) > RESOLUTION - 1) {
      return 0;
    }
    let occlusion = 0;
    for (let row = Math.floor(y); row < y + 1; row++) {
      for (let column = Math.floor(x); column < x + 1; column++) {
        if (this.buffer.depths[row * RESOLUTION + column] < z) {
          occlusion += (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
        }
      }
    }
    return occlusion;
  }
}

import {Box2, Matrix4, type Camera} from 'three';

/** A projected vertex is x and y in samples, then depth, then 1 / w. */
export const PROJECTED_STRIDE = 4;
export const NO_TRIANGLE = -1;

/** Stores the depth and the id of the nearest triangle at each sample. */
export class VisibilityBuffer {
  readonly depths: Float32Array;
  readonly triangleIds: Int32Array;
  /** Encloses every sample drawn since `clearSamples`. */
  readonly drawnBounds = new Box2();

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.depths = new Float32Array(width * height).fill(Infinity);
    this.triangleIds = new Int32Array(width * height).fill(NO_TRIANGLE);
  }

  /** Maps world positions to samples, whose centres have integer coordinates. */
  computeProjection(camera: Camera): Matrix4 {
    return new Matrix4()
      .makeScale(this.width / 2, -this.height / 2, 1)
      .setPosition((this.width - 1) / 2, (this.height - 1) / 2, 0)
      .multiply(camera.projectionMatrix)
      .multiply(camera.matrixWorldInverse);
  }

  clearSamples(): void {
    const {min, max} = this.drawnBounds;
    const rows = [min.y * this.width, (max.y + 1) * this.width];
    this.depths.fill(Infinity, ...rows);
    this.triangleIds.fill(NO_TRIANGLE, ...rows);
    this.drawnBounds.makeEmpty();
  }

  /** Numbers the triangles from `firstId`, and skips those behind the camera. */
  drawTriangles(
    projected: Float32Array,
    indices: Int32Array,
    firstId: number,
  ): void {
    for (let start = 0; start < indices.length; start += 3) {
      const first = indices[start] * PROJECTED_STRIDE;
      const second = indices[start + 1] * PROJECTED_STRIDE;
      const third = indices[start + 2] * PROJECTED_STRIDE;
      if (Math.abs(projected[first + 2]) < 1) {
        this.drawTriangle(projected, first, second, third, firstId + start / 3);
      }
    }
  }

  private drawTriangle(
    projected: Float32Array,
    first: number,
    second: number,
    third: number,
    id: number,
  ): void {
    const {width, height, depths, triangleIds} = this;
    const x0 = projected[first];
    const y0 = projected[first + 1];
    const z0 = projected[first + 2];
    const dx1 = projected[second] - x0;
    const dy1 = projected[second + 1] - y0;
    const dz1 = projected[second + 2] - z0;
    const dx2 = projected[third] - x0;
    const dy2 = projected[third + 1] - y0;
    const dz2 = projected[third + 2] - z0;
    const inverseArea = 1 / (dx1 * dy2 - dx2 * dy1);
    const left = Math.max(0, Math.ceil(x0 + Math.min(0, dx1, dx2)));
    const right = Math.min(width - 1, Math.floor(x0 + Math.max(0, dx1, dx2)));
    const top = Math.max(0, Math.ceil(y0 + Math.min(0, dy1, dy2)));
    const bottom = Math.min(height - 1, Math.floor(y0 + Math.max(0, dy1, dy2)));
    const {min, max} = this.drawnBounds;
    min.set(Math.min(min.x, left), Math.min(min.y, top));
    max.set(Math.max(max.x, right), Math.max(max.y, bottom));
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const weight1 = ((x - x0) * dy2 - dx2 * (y - y0)) * inverseArea;
        const weight2 = (dx1 * (y - y0) - (x - x0) * dy1) * inverseArea;
        const depth = z0 + weight1 * dz1 + weight2 * dz2;
        const isInside = weight1 >= 0 && weight2 >= 0 && weight1 + weight2 <= 1;
        if (isInside && depth < depths[y * width + x]) {
          depths[y * width + x] = depth;
          triangleIds[y * width + x] = id;
        }
      }
    }
  }
}

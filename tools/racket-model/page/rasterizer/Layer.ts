import {Box2, Vector2} from 'three';
import type {SpriteBounds} from '../../records';
import {locateTexel, type Surface} from './surfaces';
import {Attribute, VERTEX_STRIDE} from './vertices';

/** Samples along each side of a pixel. */
const SAMPLE_RATE = 2;
const CHANNEL_COUNT = 4;
const ALPHA_CHANNEL = 3;
const MIN_OCCLUDING_ALPHA = 0.5;

function findBounds(vertexArrays: Float32Array[]): SpriteBounds {
  const box = new Box2();
  const point = new Vector2();
  for (const vertices of vertexArrays) {
    for (let offset = 0; offset < vertices.length; offset += VERTEX_STRIDE) {
      box.expandByPoint(point.fromArray(vertices, offset + Attribute.X));
    }
  }
  const [left, top] = box.min.floor();
  const [right, bottom] = box.max.ceil();
  return {left, top, width: right - left, height: bottom - top};
}

/** Returns the coordinate of the first sample at or after `coordinate`. */
function findNextSample(coordinate: number): number {
  return (Math.ceil(coordinate * SAMPLE_RATE - 0.5) + 0.5) / SAMPLE_RATE;
}

/** A supersampled colour and depth buffer that just holds the given vertices. */
export class Layer {
  readonly bounds: SpriteBounds;
  private readonly columnCount: number;
  /** Premultiplied RGBA. */
  private readonly colors: Uint8ClampedArray;
  private readonly depths: Float32Array;
  /** The attributes interpolated at the current sample. */
  private readonly fragment = new Float32Array(VERTEX_STRIDE);

  constructor(
    vertexArrays: Float32Array[],
    private readonly occluder?: Layer,
  ) {
    this.bounds = findBounds(vertexArrays);
    this.columnCount = this.bounds.width * SAMPLE_RATE;
    const sampleCount = this.columnCount * this.bounds.height * SAMPLE_RATE;
    this.colors = new Uint8ClampedArray(sampleCount * CHANNEL_COUNT);
    this.depths = new Float32Array(sampleCount).fill(Infinity);
  }

  /** `a`, `b` and `c` are offsets in `vertices`, counter-clockwise on the front side. */
  drawTriangle(
    vertices: Float32Array,
    a: number,
    b: number,
    c: number,
    surface: Surface,
  ): void {
    const originX = vertices[c + Attribute.X];
    const originY = vertices[c + Attribute.Y];
    const aX = vertices[a + Attribute.X] - originX;
    const aY = vertices[a + Attribute.Y] - originY;
    const bX = vertices[b + Attribute.X] - originX;
    const bY = vertices[b + Attribute.Y] - originY;
    const area = aY * bX - aX * bY;
    if (area <= 0 && !surface.isDoubleSided) {
      return;
    }
    const left = findNextSample(originX + Math.min(aX, bX, 0));
    const top = findNextSample(originY + Math.min(aY, bY, 0));
    const right = originX + Math.max(aX, bX, 0);
    const bottom = originY + Math.max(aY, bY, 0);
    for (let y = top; y <= bottom; y += 1 / SAMPLE_RATE) {
      for (let x = left; x <= right; x += 1 / SAMPLE_RATE) {
        const weightA = ((y - originY) * bX - (x - originX) * bY) / area;
        const weightB = ((x - originX) * aY - (y - originY) * aX) / area;
        const weightC = 1 - weightA - weightB;
        if (weightA >= 0 && weightB >= 0 && weightC >= 0) {
          for (let index = 0; index < VERTEX_STRIDE; index++) {
            this.fragment[index] =
              vertices[a + index] * weightA +
              vertices[b + index] * weightB +
              vertices[c + index] * weightC;
          }
          this.drawFragment(x, y, surface);
        }
      }
    }
  }

  /** Averages the samples into premultiplied RGBA pixels, top row first. */
  resolvePixels(): Uint8Array<ArrayBuffer> {
    const {width, height} = this.bounds;
    const sums = new Float32Array(width * height * CHANNEL_COUNT);
    for (let row = 0, source = 0; row < height * SAMPLE_RATE; row++) {
      for (let column = 0; column < this.columnCount; column++) {
        const pixelIndex =
          Math.floor(row / SAMPLE_RATE) * width +
          Math.floor(column / SAMPLE_RATE);
        for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
          sums[pixelIndex * CHANNEL_COUNT + channel] +=
            this.colors[source++] / SAMPLE_RATE ** 2;
        }
      }
    }
    return new Uint8Array(sums);
  }

  private getSampleIndex(x: number, y: number): number {
    const column = Math.floor((x - this.bounds.left) * SAMPLE_RATE);
    const row = Math.floor((y - this.bounds.top) * SAMPLE_RATE);
    return row * this.columnCount + column;
  }

  private isOccluded(x: number, y: number, depth: number): boolean {
    const {left, top, width, height} = this.bounds;
    const isInside =
      x > left && x < left + width && y > top && y < top + height;
    return isInside && this.depths[this.getSampleIndex(x, y)] < depth;
  }

  private drawFragment(x: number, y: number, surface: Surface): void {
    const {fragment} = this;
    const depth = fragment[Attribute.Depth];
    if (
      this.isOccluded(x, y, depth) ||
      this.occluder?.isOccluded(x, y, depth)
    ) {
      return;
    }
    const {texels, color} = surface;
    const texel = locateTexel(
      texels,
      fragment[Attribute.U],
      fragment[Attribute.V],
    );
    const alpha = (surface.opacity * texels.bytes[texel + ALPHA_CHANNEL]) / 255;
    const sheen =
      255 *
      (surface.emissive + surface.specular * fragment[Attribute.Highlight]);
    const sampleIndex = this.getSampleIndex(x, y);
    for (let channel = 0; channel < ALPHA_CHANNEL; channel++) {
      const light = fragment[Attribute.RedLight + channel];
      const value = texels.bytes[texel + channel] * color[channel] * light;
      this.blendChannel(sampleIndex, channel, value + sheen, alpha);
    }
    this.blendChannel(sampleIndex, ALPHA_CHANNEL, 255, alpha);
    if (alpha >= MIN_OCCLUDING_ALPHA) {
      this.depths[sampleIndex] = depth;
    }
  }

  private blendChannel(
    sampleIndex: number,
    channel: number,
    value: number,
    alpha: number,
  ): void {
    const index = sampleIndex * CHANNEL_COUNT + channel;
    this.colors[index] += (value - this.colors[index]) * alpha;
  }
}

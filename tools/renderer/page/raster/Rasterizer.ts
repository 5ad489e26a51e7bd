import type {Size} from 'features/analysis/types';
import {
  Vector4,
  type Camera,
  type Matrix4,
  type Mesh,
  type Object3D,
} from 'three';
import {Shader} from './Shader';
import {Fragment, Surface} from './Surface';
import {NO_TRIANGLE, VisibilityBuffer} from './VisibilityBuffer';

const MAX_TRIANGLES_PER_SURFACE = 65536;

const fragment = new Fragment();
const color = new Vector4();
const overlayColor = new Vector4();

/**
 * Draws the moving meshes on the CPU. Their triangles are about a pixel large,
 * for which Chromium's software WebGL is several times slower.
 */
export class Rasterizer {
  private readonly surfaces: Surface[];
  private readonly shader: Shader;
  private readonly opaqueBuffer: VisibilityBuffer;
  /** The nearest layer of hair and eyebrows, blended over the opaque surfaces. */
  private readonly overlayBuffer: VisibilityBuffer;
  private readonly projection: Matrix4;
  /** Premultiplied RGBA from 0 to 1, summed since the last `blendExposures`. */
  private readonly exposure: Float32Array;

  constructor(
    private readonly root: Object3D,
    camera: Camera,
    private readonly size: Size,
    private readonly samplesPerAxis: number,
  ) {
    const [width, height] = [
      size.width * samplesPerAxis,
      size.height * samplesPerAxis,
    ];
    this.surfaces = (
      root.getObjectsByProperty('isMesh', true) as Mesh[]
    ).flatMap(Surface.splitMesh);
    this.shader = new Shader(camera.position);
    this.opaqueBuffer = new VisibilityBuffer(width, height);
    this.overlayBuffer = new VisibilityBuffer(width, height);
    this.projection = this.opaqueBuffer.computeProjection(camera);
    this.exposure = new Float32Array(size.width * size.height * 4);
  }

  /** Adds the meshes as they are now. The weights of an opaque picture sum to 1. */
  addExposure(weight: number): void {
    this.drawSurfaces();
    const {opaqueBuffer, overlayBuffer, samplesPerAxis} = this;
    const {min, max} = opaqueBuffer.drawnBounds
      .clone()
      .union(overlayBuffer.drawnBounds);
    for (
      let y = Math.floor(min.y / samplesPerAxis);
      y * samplesPerAxis <= max.y;
      y++
    ) {
      for (
        let x = Math.floor(min.x / samplesPerAxis);
        x * samplesPerAxis <= max.x;
        x++
      ) {
        this.exposePixel(x, y, weight / samplesPerAxis ** 2);
      }
    }
  }

  /** Draws the summed exposures over `image`, and clears them. */
  blendExposures({data}: ImageData): void {
    const {exposure} = this;
    for (let start = 0; start < data.length; start += 4) {
      if (exposure[start + 3] > 0) {
        const backgroundAlpha =
          (data[start + 3] / 255) * (1 - exposure[start + 3]);
        const alpha = exposure[start + 3] + backgroundAlpha;
        for (let index = start; index < start + 3; index++) {
          data[index] =
            (255 * exposure[index] + data[index] * backgroundAlpha) / alpha;
        }
        data[start + 3] = 255 * alpha;
      }
    }
    exposure.fill(0);
  }

  private drawSurfaces(): void {
    this.root.updateMatrixWorld(true);
    const surfaces = this.surfaces.filter(({mesh}) => mesh.visible);
    surfaces.forEach(surface => surface.updateWorldVertices());
    this.shader.shadowMap.drawSurfaces(
      surfaces.filter(({mesh}) => mesh.castShadow),
    );
    this.opaqueBuffer.clearSamples();
    this.overlayBuffer.clearSamples();
    for (const surface of surfaces) {
      surface.drawTriangles(
        surface.material.alphaTest > 0 ? this.overlayBuffer : this.opaqueBuffer,
        this.projection,
        this.surfaces.indexOf(surface) * MAX_TRIANGLES_PER_SURFACE,
      );
    }
  }

  /** Like multisampling, shades once for consecutive samples of one triangle. */
  private exposePixel(
    pixelX: number,
    pixelY: number,
    sampleWeight: number,
  ): void {
    const {opaqueBuffer, overlayBuffer, exposure, samplesPerAxis} = this;
    const start = (pixelY * this.size.width + pixelX) * 4;
    let shadedId = NO_TRIANGLE;
    for (
      let y = pixelY * samplesPerAxis;
      y < (pixelY + 1) * samplesPerAxis;
      y++
    ) {
      for (
        let x = pixelX * samplesPerAxis;
        x < (pixelX + 1) * samplesPerAxis;
        x++
      ) {
        const index = y * opaqueBuffer.width + x;
        const opaqueId = opaqueBuffer.triangleIds[index];
        const nearestId =
          overlayBuffer.depths[index] < opaqueBuffer.depths[index]
            ? overlayBuffer.triangleIds[index]
            : opaqueId;
        if (nearestId === NO_TRIANGLE) {
          continue;
        }
        if (nearestId !== shadedId) {
          this.shadeSample(opaqueId, nearestId, x, y);
          shadedId = nearestId;
        }
        for (let channel = 0; channel < 4; channel++) {
          exposure[start + channel] +=
            sampleWeight * color.getComponent(channel);
        }
      }
    }
  }

  private shadeSample(
    opaqueId: number,
    nearestId: number,
    x: number,
    y: number,
  ): void {
    color.set(0, 0, 0, 0);
    if (opaqueId !== NO_TRIANGLE) {
      this.shadeTriangle(opaqueId, x, y, color);
    }
    if (nearestId !== opaqueId) {
      this.shadeTriangle(nearestId, x, y, overlayColor);
      color.multiplyScalar(1 - overlayColor.w).add(overlayColor);
    }
  }

  private shadeTriangle(
    id: number,
    x: number,
    y: number,
    output: Vector4,
  ): void {
    const surface = this.surfaces[Math.floor(id / MAX_TRIANGLES_PER_SURFACE)];
    surface.interpolateFragment(id % MAX_TRIANGLES_PER_SURFACE, x, y, fragment);
    this.shader.shadeFragment(fragment, surface.material, output);
  }
}

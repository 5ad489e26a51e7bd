import {
  ACESFilmicToneMapping,
  MathUtils,
  WebGLRenderer,
  type PerspectiveCamera,
  type Scene,
} from 'three';
import {sampleJoints} from '../motion/trueMetrics';
import {createCamera, projectPoint, type Shot} from '../shot';
import {createCourtScene} from './court';
import {Rasterizer} from './raster/Rasterizer';
import type {Stage} from './Stage';
import {createCanvasContext} from './textures';

const BACK_GLASS_METERS = {court: 4.4, reflectiveGlass: 1.4};
const SAMPLES_PER_AXIS = {draft: 2, still: 3, final: 3};
const REFLECTION_OPACITY = 0.4;
/** Depth-of-field blur of the court, as a fraction of the uncropped picture's height. */
const COURT_BLUR_FRACTION = 0.0008;
const SHUTTER_SECONDS = 1 / 1000;
/** The racket tip moves at most this far between two motion-blur samples. */
const BLUR_STEP_METERS = 0.005;
const FOOT_SHADOW_RADIUS_METERS = 0.2;

const renderer = new WebGLRenderer({antialias: true});
renderer.toneMapping = ACESFilmicToneMapping;

const courtScenes: Partial<Record<Shot['backdrop'], Scene>> = {};

/** Draws the frames of one shot. The camera is static, so the court is rendered once. */
export class Compositor {
  private readonly camera: PerspectiveCamera;
  private readonly background: CanvasRenderingContext2D;
  private readonly rasterizer: Rasterizer;
  private readonly output: CanvasRenderingContext2D;

  constructor(
    private readonly shot: Shot,
    private readonly stage: Stage,
  ) {
    const {
      size: {width, height},
      backdrop,
      crop,
    } = shot;
    this.camera = createCamera(shot);
    this.background = createCanvasContext(width, height);
    this.rasterizer = new Rasterizer(
      stage.scene,
      this.camera,
      shot.size,
      SAMPLES_PER_AXIS[shot.quality],
    );
    this.output = createCanvasContext(width, height);
    renderer.setSize(width, height);
    if (backdrop !== 'transparent') {
      courtScenes[backdrop] ??= createCourtScene(BACK_GLASS_METERS[backdrop]);
      renderer.render(courtScenes[backdrop], this.camera);
      // The sharp copy underneath keeps the blurred copy's edges opaque.
      this.background.drawImage(renderer.domElement, 0, 0);
      this.background.filter = `blur(${(COURT_BLUR_FRACTION * height) / (crop?.height ?? 1)}px)`;
      this.background.drawImage(renderer.domElement, 0, 0);
    }
  }

  /** Returns RGBA pixels, top row first. */
  renderFrame(timeSeconds: number): ImageData {
    const {output} = this;
    output.reset();
    output.drawImage(this.background.canvas, 0, 0);
    this.stage.setTime(timeSeconds);
    if (this.shot.backdrop !== 'transparent') {
      this.drawFootShadows();
    }
    const image = output.getImageData(
      0,
      0,
      output.canvas.width,
      output.canvas.height,
    );
    if (this.shot.backdrop === 'reflectiveGlass') {
      this.drawReflection(image);
    }
    this.drawForeground(image, timeSeconds);
    return image;
  }

  private countBlurSamples(timeSeconds: number): number {
    const [start, end] = [0, SHUTTER_SECONDS].map(
      offset =>
        sampleJoints(
          this.stage.player.rig,
          this.shot.motion,
          timeSeconds + offset,
        ).racketTip,
    );
    return Math.max(1, Math.ceil(start.distanceTo(end) / BLUR_STEP_METERS));
  }

  private drawForeground(image: ImageData, timeSeconds: number): void {
    const sampleCount =
      this.shot.quality === 'final' ? this.countBlurSamples(timeSeconds) : 1;
    for (let index = 0; index < sampleCount; index++) {
      if (sampleCount > 1) {
        this.stage.setTime(
          timeSeconds + ((index + 0.5) / sampleCount - 0.5) * SHUTTER_SECONDS,
        );
      }
      this.rasterizer.addExposure(1 / sampleCount);
    }
    this.rasterizer.blendExposures(image);
  }

  private drawReflection(image: ImageData): void {
    const {scene} = this.stage;
    scene.scale.z = -1;
    scene.position.z = -2 * BACK_GLASS_METERS.reflectiveGlass;
    this.rasterizer.addExposure(REFLECTION_OPACITY);
    this.rasterizer.blendExposures(image);
    scene.scale.z = 1;
    scene.position.z = 0;
  }

  /** Approximates ambient occlusion under the shoes, which shadow maps lack. */
  private drawFootShadows(): void {
    const {output, camera} = this;
    const {width, height} = output.canvas;
    const joints = this.stage.player.rig.getJoints();
    for (const side of ['left', 'right'] as const) {
      const foot = joints[`${side}Toe`].lerp(joints[`${side}Ankle`], 0.35);
      const opacity = MathUtils.clamp(0.7 - 4 * foot.y, 0, 1);
      const center = projectPoint(foot.setY(0), camera);
      const radius =
        (center.y -
          projectPoint(foot.setY(FOOT_SHADOW_RADIUS_METERS), camera).y) *
        height;
      const gradient = output.createRadialGradient(0, 0, 0.2, 0, 0, 1);
      gradient.addColorStop(0, `rgb(2 8 28 / ${opacity})`);
      gradient.addColorStop(1, 'rgb(2 8 28 / 0)');
      output.setTransform(
        radius,
        0,
        0,
        0.3 * radius,
        center.x * width,
        center.y * height,
      );
      output.fillStyle = gradient;
      output.fillRect(-1, -1, 2, 2);
    }
    output.resetTransform();
  }
}

import {createCanvasContext} from '../../renderer/page/textures';
import {paintAtRandomPoint, setColor} from './artwork';
import {
  sampleDarkColor,
  sampleHsl,
  sampleLightColor,
  sampleSceneryColor,
} from './colors';
import {
  repeatRandomly,
  sampleBoolean,
  sampleItem,
  sampleLogUniform,
  sampleOffset,
  sampleUniform,
  sampleWeighted,
} from './random';
import {WEIGHTED_SCENERY_PAINTERS} from './scenery';

/** Must equal `BACKGROUND_SIZE_PX` in `dataset.py`. */
const SIZE_PX = 256;
const FLOOR_PROBABILITY = 0.55;
const DARK_HALL_PROBABILITY = 0.2;
/** Blue and green turf, and clay. */
const FLOOR_HUE_RANGES: [number, number][] = [
  [195, 245],
  [65, 160],
  [5, 25],
];

function createPhotoPattern(
  context: CanvasRenderingContext2D,
  panoramas: HTMLCanvasElement[],
): CanvasPattern {
  const panorama = sampleItem(panoramas);
  const pattern = context.createPattern(panorama, 'repeat')!;
  pattern.setTransform(
    new DOMMatrix()
      .scale(sampleLogUniform(0.7, 2))
      .translate(
        sampleUniform(0, panorama.width),
        sampleUniform(0, panorama.height),
      ),
  );
  return pattern;
}

/** A wall or a pane: a flat colour with a photograph blended over it. */
function paintPanel(
  context: CanvasRenderingContext2D,
  panoramas: HTMLCanvasElement[],
  width: number,
  height: number,
): void {
  context.fillStyle = sampleSceneryColor();
  context.fillRect(-width / 2, -height / 2, width, height);
  context.fillStyle = createPhotoPattern(context, panoramas);
  context.globalAlpha = sampleBoolean(0.45) ? 1 : sampleUniform(0, 0.5);
  context.fillRect(-width / 2, -height / 2, width, height);
}

function paintFloor(context: CanvasRenderingContext2D): void {
  context.save();
  context.translate(SIZE_PX / 2, sampleUniform(0.45, 0.9) * SIZE_PX);
  context.rotate(sampleOffset(0.25));
  context.beginPath();
  context.rect(-SIZE_PX, 0, 2 * SIZE_PX, SIZE_PX);
  context.clip();
  context.fillStyle = sampleHsl(
    sampleItem(FLOOR_HUE_RANGES),
    [5, 70],
    [25, 68],
  );
  context.globalAlpha = sampleUniform(0.85, 1);
  context.fill();
  repeatRandomly(0, 5, () => {
    context.strokeStyle = sampleBoolean(0.6)
      ? sampleLightColor()
      : sampleSceneryColor();
    context.lineWidth = sampleLogUniform(0.8, 7);
    context.beginPath();
    context.moveTo(-SIZE_PX, sampleUniform(-60, 160));
    context.lineTo(SIZE_PX, sampleUniform(-60, 160));
    context.stroke();
  });
  context.restore();
}

/** Verticals stay nearly upright in a picture, while horizontals recede. */
function applyPerspectiveSkew(context: CanvasRenderingContext2D): void {
  context.transform(1, sampleOffset(0.35), sampleOffset(0.08), 1, 0, 0);
}

function paintScenery(
  context: CanvasRenderingContext2D,
  maxObjectCount: number,
): void {
  repeatRandomly(0, maxObjectCount, () =>
    paintAtRandomPoint(context, () => {
      applyPerspectiveSkew(context);
      setColor(context, sampleSceneryColor());
      context.globalAlpha = Math.min(sampleUniform(0.4, 1.5), 1);
      sampleWeighted(WEIGHTED_SCENERY_PAINTERS)(context);
    }),
  );
}

function darkenPicture(context: CanvasRenderingContext2D): void {
  context.fillStyle = sampleDarkColor();
  context.globalAlpha = sampleUniform(0.6, 0.92);
  context.fillRect(0, 0, SIZE_PX, SIZE_PX);
}

/** Paints a collage of photographs and the kinds of object around a court. */
export function paintBackground(panoramas: HTMLCanvasElement[]): ImageData {
  const context = createCanvasContext(SIZE_PX, SIZE_PX);
  paintAtRandomPoint(context, () =>
    paintPanel(context, panoramas, 2 * SIZE_PX, 2 * SIZE_PX),
  );
  repeatRandomly(0, 9, () =>
    paintAtRandomPoint(context, () => {
      applyPerspectiveSkew(context);
      paintPanel(
        context,
        panoramas,
        sampleLogUniform(20, 400),
        sampleLogUniform(20, 200),
      );
    }),
  );
  paintScenery(context, 26);
  if (sampleBoolean(DARK_HALL_PROBABILITY)) {
    darkenPicture(context);
  }
  if (sampleBoolean(FLOOR_PROBABILITY)) {
    paintFloor(context);
  }
  paintScenery(context, 6);
  return context.getImageData(0, 0, SIZE_PX, SIZE_PX);
}

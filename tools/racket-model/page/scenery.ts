import {paintRandomShape, paintText, setColor} from './artwork';
import {
  sampleEquipmentColor,
  sampleHsl,
  sampleLightColor,
  sampleSceneryColor,
} from './colors';
import {
  repeatRandomly,
  sampleBoolean,
  sampleInteger,
  sampleItem,
  sampleLogUniform,
  sampleOffset,
  sampleUniform,
} from './random';

/**
 * Paints one object around the origin, starting from the current colours.
 * Lengths are pixels of the model's input, where a racket is about 40 long.
 */
type SceneryPainter = (context: CanvasRenderingContext2D) => void;

/** Clusters of small patches: leaves, stones or spectators. */
function paintSpeckles(
  context: CanvasRenderingContext2D,
  palette: string[],
): void {
  const patchSize = sampleLogUniform(1.4, 4);
  const clusterRadius = patchSize * sampleUniform(2, 6);
  const [width, height] = [sampleUniform(25, 110), sampleUniform(18, 60)];
  repeatRandomly(20, 120, () => {
    const [x, y] = [sampleOffset(width), sampleOffset(height)];
    setColor(context, sampleItem(palette));
    repeatRandomly(8, 24, () =>
      context.fillRect(
        x + sampleOffset(clusterRadius),
        y + sampleOffset(clusterRadius),
        patchSize * sampleUniform(0.5, 1.5),
        patchSize * sampleUniform(0.5, 1.5),
      ),
    );
  });
}

const paintFoliage: SceneryPainter = context => {
  const hue = sampleUniform(50, 120);
  const maxLightness = sampleUniform(25, 75);
  context.rotate(sampleOffset(1));
  paintSpeckles(
    context,
    Array.from({length: 6}, () =>
      sampleHsl([hue, hue + 20], [12, 45], [4, maxLightness]),
    ),
  );
};

const paintClutter: SceneryPainter = context => {
  paintSpeckles(
    context,
    Array.from({length: sampleInteger(2, 6)}, sampleSceneryColor),
  );
};

/** A fence, a net, brickwork or window frames, depending on the spacing. */
const paintGrid: SceneryPainter = context => {
  const [width, height] = [sampleUniform(30, 160), sampleUniform(20, 100)];
  const columnSpacing = sampleLogUniform(2.5, 20);
  const rowSpacing = columnSpacing * sampleLogUniform(0.6, 2);
  const thickness = sampleLogUniform(0.15, 1.1);
  context.rotate(sampleBoolean(0.2) ? Math.PI / 4 : 0);
  for (let x = -width; x < width; x += columnSpacing) {
    context.fillRect(x, -height, thickness, 2 * height);
  }
  for (let y = -height; y < height; y += rowSpacing) {
    context.fillRect(-width, y, 2 * width, thickness);
  }
};

const paintPosts: SceneryPainter = context => {
  const thickness = sampleLogUniform(1, 9);
  const length = sampleUniform(40, 400);
  const spacing = sampleUniform(15, 100);
  repeatRandomly(1, 3, () => {
    context.fillRect(0, -length / 2, thickness, length);
    context.translate(spacing, 0);
  });
};

const paintBeams: SceneryPainter = context => {
  context.rotate(Math.PI / 2 + (sampleBoolean(0.5) ? 0 : sampleOffset(1.5)));
  paintPosts(context);
};

const paintCable: SceneryPainter = context => {
  context.lineWidth = sampleLogUniform(0.6, 4);
  context.beginPath();
  context.moveTo(0, 0);
  context.quadraticCurveTo(
    sampleOffset(80),
    sampleOffset(80),
    sampleOffset(120),
    sampleOffset(120),
  );
  context.stroke();
};

const paintSign: SceneryPainter = context => {
  const fontSize = sampleLogUniform(6, 70);
  const characterCount = sampleInteger(1, 8);
  if (sampleBoolean(0.5)) {
    const width = fontSize * (characterCount + 1) * 0.75;
    context.fillRect(-width / 2, -fontSize, width, 2 * fontSize);
  }
  setColor(
    context,
    sampleBoolean(0.5) ? sampleLightColor() : sampleEquipmentColor(),
  );
  paintText(context, fontSize, characterCount);
};

const paintLamps: SceneryPainter = context => {
  const [width, height] = [sampleLogUniform(1, 12), sampleLogUniform(1, 6)];
  const [stepX, stepY] = [sampleOffset(40), sampleOffset(12)];
  setColor(context, sampleLightColor());
  repeatRandomly(1, 10, () => {
    context.fillRect(sampleOffset(5), sampleOffset(5), width, height);
    context.translate(stepX, stepY);
  });
};

/** Overlapping shapes about as large as a racket's head. */
const paintDistractor: SceneryPainter = context => {
  const size = sampleLogUniform(6, 32);
  repeatRandomly(1, 3, () => {
    paintRandomShape(context, size * sampleUniform(0.5, 1));
    setColor(context, sampleEquipmentColor());
  });
};

export const WEIGHTED_SCENERY_PAINTERS: [number, SceneryPainter][] = [
  [2.5, paintFoliage],
  [1.5, paintClutter],
  [2, paintGrid],
  [4, paintPosts],
  [3, paintBeams],
  [2, paintCable],
  [3, paintSign],
  [2, paintLamps],
  [4, paintDistractor],
];

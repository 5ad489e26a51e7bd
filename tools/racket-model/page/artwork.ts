import {
  sampleBoolean,
  sampleInteger,
  sampleItem,
  sampleLogUniform,
  sampleUniform,
  repeatRandomly,
} from './random';

/** Paints within about `size` pixels around the origin, in the current colours. */
type ShapePainter = (context: CanvasRenderingContext2D, size: number) => void;

const CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZabdegnopqsx0689@&'];
const FONT_STYLES = ['bold', 'bold', 'italic bold', 'normal'];
const FONT_FAMILIES = ['sans-serif', 'sans-serif', 'serif', 'monospace'];

export function setColor(
  context: CanvasRenderingContext2D,
  color: string,
): void {
  context.fillStyle = color;
  context.strokeStyle = color;
}

export function paintText(
  context: CanvasRenderingContext2D,
  fontSize: number,
  characterCount: number,
): void {
  const characters = Array.from({length: characterCount}, () =>
    sampleItem(CHARACTERS),
  );
  context.font = `${sampleItem(FONT_STYLES)} ${Math.ceil(fontSize)}px ${sampleItem(FONT_FAMILIES)}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(characters.join(''), 0, 0);
}

export const paintLogo: ShapePainter = (context, size) => {
  const characterCount = sampleBoolean(0.5) ? 1 : sampleInteger(2, 6);
  paintText(context, size / Math.sqrt(characterCount), characterCount);
};

function fillOrStrokePath(
  context: CanvasRenderingContext2D,
  size: number,
): void {
  context.lineWidth = size * sampleLogUniform(0.03, 0.2);
  if (sampleBoolean(0.5)) {
    context.fill();
  } else {
    context.stroke();
  }
}

const paintPolygon: ShapePainter = (context, size) => {
  context.beginPath();
  repeatRandomly(3, 5, () =>
    context.lineTo(sampleUniform(-size, size), sampleUniform(-size, size)),
  );
  fillOrStrokePath(context, size);
};

const paintEllipse: ShapePainter = (context, size) => {
  const radius = size / 2;
  const arcRadians = sampleUniform(1, 4) * Math.PI;
  context.beginPath();
  context.ellipse(
    0,
    0,
    radius,
    radius * sampleUniform(0.2, 1),
    sampleUniform(0, 2 * Math.PI),
    0,
    arcRadians,
  );
  fillOrStrokePath(context, size);
};

const paintStripes: ShapePainter = (context, size) => {
  const thickness = size * sampleLogUniform(0.04, 0.3);
  context.rotate(sampleItem([0, Math.PI / 2, sampleUniform(0, Math.PI)]));
  repeatRandomly(1, 4, () => {
    context.fillRect(-size, 0, 2 * size, thickness);
    context.translate(0, 2 * thickness);
  });
};

export const paintRandomShape: ShapePainter = (context, size) => {
  sampleItem([paintLogo, paintPolygon, paintEllipse, paintStripes])(
    context,
    size,
  );
};

/** Runs `paintElement` with the origin at a random point, then restores the context. */
export function paintAtRandomPoint(
  context: CanvasRenderingContext2D,
  paintElement: () => void,
): void {
  const {width, height} = context.canvas;
  context.save();
  context.translate(sampleUniform(0, width), sampleUniform(0, height));
  paintElement();
  context.restore();
}

/** Fills the canvas with the first colour, and prints shapes in the others. */
export function paintPrint(
  context: CanvasRenderingContext2D,
  [baseColor, ...printColors]: string[],
  maxShapeCount: number,
  maxShapeSize: number,
): void {
  setColor(context, baseColor);
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  repeatRandomly(0, maxShapeCount, () =>
    paintAtRandomPoint(context, () => {
      setColor(context, sampleItem(printColors));
      context.globalAlpha = sampleUniform(0.4, 1);
      paintRandomShape(context, maxShapeSize * sampleLogUniform(0.2, 1));
    }),
  );
}

import type {Size} from 'features/analysis';

export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a 2D canvas of ${width} x ${height} pixels`);
  }
  return context;
}

export function readPixels(
  source: CanvasImageSource,
  {width, height}: Size,
): ImageData {
  const context = createCanvasContext(width, height);
  context.drawImage(source, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}

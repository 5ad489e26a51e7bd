import type {Size} from 'features/analysis';
import type {RgbaImage} from 'services/imageEncoder';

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
): RgbaImage {
  const context = createCanvasContext(width, height);
  context.drawImage(source, 0, 0, width, height);
  const {data} = context.getImageData(0, 0, width, height);
  return {width, height, pixels: data};
}

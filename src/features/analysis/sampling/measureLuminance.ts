import {createRectangleTransform} from '../math/affineTransform';
import type {Picture} from './picture';
import {sampleTensor} from './sampleTensor';
import {createTensor} from './tensor';

const GRID_SIZE = {width: 24, height: 24};
/** ITU-R BT.709 shares of red, green and blue. */
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the picture's mean SDR luma, from 0 to 1. */
export function measureLuminance(picture: Picture): number {
  const tensor = createTensor(GRID_SIZE, [0, 1]);
  const {width, height} = picture;
  const crop = createRectangleTransform({x: 0, y: 0}, width, height);
  sampleTensor(picture, crop, tensor);
  const lumaSum = tensor.values.reduce(
    (sum, value, index) => sum + value * CHANNEL_WEIGHTS[index % 3],
    0,
  );
  return lumaSum / (tensor.width * tensor.height);
}

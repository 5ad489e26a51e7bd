import {Images} from 'react-native-nitro-image';

import type {ImageEncoder} from 'services/imageEncoder';

const JPEG_QUALITY_PERCENT = 85;

export const imageEncoder: ImageEncoder = {
  async writeJpeg({width, height, pixels}, absolutePath) {
    const image = Images.loadFromRawPixelData({
      buffer: pixels.buffer,
      width,
      height,
      pixelFormat: 'RGBA',
    });
    await image.saveToFileAsync(absolutePath, 'jpg', JPEG_QUALITY_PERCENT);
  },
};

import type {ImageEncoder} from 'services/imageEncoder';

import {createCanvasContext} from './canvas';
import {writeFile} from './opfs';

export const imageEncoder: ImageEncoder = {
  async writeJpeg({pixels, width, height}, absolutePath) {
    const context = createCanvasContext(width, height);
    context.putImageData(new ImageData(pixels, width, height), 0, 0);
    const jpeg = await context.canvas.convertToBlob({type: 'image/jpeg'});
    await writeFile(absolutePath, jpeg);
  },
};

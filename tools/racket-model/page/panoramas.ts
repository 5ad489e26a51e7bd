import {FloatType} from 'three';
import {EXRLoader} from 'three/addons/loaders/EXRLoader.js';
import {createCanvasContext} from '../../renderer/page/textures';

const PANORAMA_URL = '/node_modules/@pmndrs/assets/hdri/';
const PANORAMA_NAMES = [
  'apartment',
  'bridge',
  'city',
  'dawn',
  'esplanade',
  'forest',
  'hall',
  'lab',
  'lobby',
  'night',
  'park',
  'sunrise',
  'sunset',
  'venice',
  'warehouse',
  'workshop',
];
const EXPOSURE = 1.2;
const DISPLAY_GAMMA = 1.8;
/** The rows around the horizon; towards the poles the projection is stretched. */
const HORIZON_BAND_FRACTION = 0.5;

/** The package wraps each file in a module that exports a data URL. */
async function fetchDataUrl(name: string): Promise<string> {
  const response = await fetch(`${PANORAMA_URL}${name}.exr.js`);
  return (await response.text()).match(/data:[^'"]+/)![0];
}

function mapRadianceToByte(radiance: number): number {
  return (
    255 *
    (1 - Math.exp(-EXPOSURE * Math.max(radiance, 0))) ** (1 / DISPLAY_GAMMA)
  );
}

async function loadPanorama(name: string): Promise<HTMLCanvasElement> {
  const {image} = await new EXRLoader()
    .setDataType(FloatType)
    .loadAsync(await fetchDataUrl(name));
  const pixels = Uint8ClampedArray.from(
    image.data as Float32Array,
    (radiance, index) => (index % 4 === 3 ? 255 : mapRadianceToByte(radiance)),
  );
  const bitmap = await createImageBitmap(new ImageData(pixels, image.width), {
    imageOrientation: 'flipY',
  });
  const bandHeight = image.height * HORIZON_BAND_FRACTION;
  const context = createCanvasContext(image.width, bandHeight);
  context.drawImage(bitmap, 0, (bandHeight - image.height) / 2);
  return context.canvas;
}

/** Loads Poly Haven's CC0 photographs as 8-bit pictures. */
export function loadPanoramas(): Promise<HTMLCanvasElement[]> {
  return Promise.all(PANORAMA_NAMES.map(loadPanorama));
}

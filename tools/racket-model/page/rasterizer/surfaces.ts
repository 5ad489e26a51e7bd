import {DoubleSide, type MeshPhongMaterial, type Texture} from 'three';
import {createCanvasContext} from '../../../renderer/page/textures';

/** Textures are sampled without filtering, so larger ones are reduced first. */
const MAX_TEXTURE_SIZE_PX = 256;
const WHITE_TEXELS: Texels = {
  size: 1,
  bytes: new Uint8ClampedArray(4).fill(255),
};

/** A square RGBA picture. */
interface Texels {
  size: number;
  bytes: Uint8ClampedArray;
}

/** The part of a Phong material that the rasteriser draws. Colours are sRGB. */
export interface Surface {
  texels: Texels;
  color: number[];
  opacity: number;
  specular: number;
  emissive: number;
  isDoubleSided: boolean;
}

const texelCache = new WeakMap<Texture, Texels>();

function getTexels(texture: Texture): Texels {
  if (!texelCache.has(texture)) {
    const image = texture.image as HTMLImageElement | HTMLCanvasElement;
    const size = Math.min(image.height, MAX_TEXTURE_SIZE_PX);
    const context = createCanvasContext(size, size);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(image, 0, 0, size, size);
    texelCache.set(texture, {
      size,
      bytes: context.getImageData(0, 0, size, size).data,
    });
  }
  return texelCache.get(texture)!;
}

export function createSurface(material: MeshPhongMaterial): Surface {
  return {
    texels: material.map ? getTexels(material.map) : WHITE_TEXELS,
    color: material.color.clone().convertLinearToSRGB().toArray(),
    opacity: material.opacity,
    specular: material.specular.clone().convertLinearToSRGB().g,
    emissive: material.emissive.clone().convertLinearToSRGB().g,
    isDoubleSided: material.side === DoubleSide,
  };
}

/** Returns the index in `bytes` of the nearest texel. Coordinates repeat, and v points up. */
export function locateTexel({size}: Texels, u: number, v: number): number {
  const column = Math.floor(Math.abs(u) * size) % size;
  const row = size - 1 - (Math.floor(Math.abs(v) * size) % size);
  return (row * size + column) * 4;
}

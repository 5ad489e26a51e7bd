import {
  Color,
  MathUtils,
  type Texture,
  type Vector2,
  type Vector4,
} from 'three';
import {createCanvasContext} from '../textures';

const samplers = new WeakMap<Texture, TextureSampler>();

/** Bilinear, mipmapped lookups that return linear RGBA from 0 to 1. */
export class TextureSampler {
  private readonly levels: Pick<ImageData, 'data' | 'width' | 'height'>[] = [];
  private readonly linearValues: Float32Array;

  private constructor(texture: Texture) {
    this.linearValues = Float32Array.from(
      {length: 256},
      (_, value) => new Color().setRGB(value / 255, 0, 0, texture.colorSpace).r,
    );
    let source = texture.image as HTMLCanvasElement;
    for (
      let {width, height} = source;
      width > 1 || height > 1;
      width = Math.ceil(width / 2), height = Math.ceil(height / 2)
    ) {
      const context = createCanvasContext(width, height);
      context.drawImage(source, 0, 0, width, height);
      this.levels.push({
        data: context.getImageData(0, 0, width, height).data,
        width,
        height,
      });
      source = context.canvas;
    }
  }

  static getInstance(texture: Texture): TextureSampler {
    if (!samplers.has(texture)) {
      samplers.set(texture, new TextureSampler(texture));
    }
    return samplers.get(texture)!;
  }

  /** `uvArea` is the area of texture space that one sample covers. */
  sampleTexel(uv: Vector2, uvArea: number, output: Vector4): Vector4 {
    const {levels, linearValues} = this;
    const levelIndex = Math.round(
      Math.log2(uvArea * levels[0].width * levels[0].height) / 2,
    );
    const {data, width, height} =
      levels[MathUtils.clamp(levelIndex, 0, levels.length - 1)];
    const x = MathUtils.clamp(uv.x * width - 0.5, 0, width - 1);
    const y = MathUtils.clamp((1 - uv.y) * height - 0.5, 0, height - 1);
    output.set(0, 0, 0, 0);
    for (let row = Math.floor(y); row < y + 1; row++) {
      for (let column = Math.floor(x); column < x + 1; column++) {
        const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
        const start = (row * width + column) * 4;
        output.x += weight * linearValues[data[start]];
        output.y += weight * linearValues[data[start + 1]];
        output.z += weight * linearValues[data[start + 2]];
        output.w += (weight * data[start + 3]) / 255;
      }
    }
    return output;
  }
}

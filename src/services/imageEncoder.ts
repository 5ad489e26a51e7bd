export interface RgbaImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

export interface ImageEncoder {
  /** `absolutePath` comes from `FileStore.getAbsolutePath`. */
  writeJpeg(image: RgbaImage, absolutePath: string): Promise<void>;
}

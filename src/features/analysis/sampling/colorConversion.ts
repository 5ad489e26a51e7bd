import type {ColorMatrix, YuvFrame} from 'services/clipDecoder';

/** The red and blue shares of luma in each ITU-R recommendation. */
const LUMA_COEFFICIENTS: Record<ColorMatrix, {red: number; blue: number}> = {
  bt601: {red: 0.299, blue: 0.114},
  bt709: {red: 0.2126, blue: 0.0722},
  bt2020: {red: 0.2627, blue: 0.0593},
};

const FULL_RANGE = {blackLevel: 0, lumaSpan: 255, chromaSpan: 255};
const LIMITED_RANGE = {blackLevel: 16, lumaSpan: 219, chromaSpan: 224};

export interface ColorConversion {
  blackLevel: number;
  lumaGain: number;
  redFromV: number;
  greenFromU: number;
  greenFromV: number;
  blueFromU: number;
}

/** Returns the factors from 8-bit samples, chroma centred on 0, to RGB from 0 to `whiteValue`. */
export function createColorConversion(
  frame: YuvFrame,
  whiteValue: number,
): ColorConversion {
  const {red, blue} = LUMA_COEFFICIENTS[frame.matrix];
  const green = 1 - red - blue;
  const range = frame.isFullRange ? FULL_RANGE : LIMITED_RANGE;
  const redFromV = (2 * (1 - red) * whiteValue) / range.chromaSpan;
  const blueFromU = (2 * (1 - blue) * whiteValue) / range.chromaSpan;
  return {
    blackLevel: range.blackLevel,
    lumaGain: whiteValue / range.lumaSpan,
    redFromV,
    greenFromU: (-blueFromU * blue) / green,
    greenFromV: (-redFromV * red) / green,
    blueFromU,
  };
}

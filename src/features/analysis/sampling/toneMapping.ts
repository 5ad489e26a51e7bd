/* eslint no-bitwise: ["error", {"int32Hint": true}] -- Hermes does not inline Math.floor. */
import type {TransferFunction} from 'services/clipDecoder';

import type {Tensor} from './tensor';

type HdrTransfer = Exclude<TransferFunction, 'sdr'>;

/** The HDR luminance that corresponds to SDR white (ITU-R BT.2408). */
const REFERENCE_WHITE_NITS = 203;
const SDR_GAMMA = 2.4;
/** Above this SDR signal, highlights are compressed instead of clipped. */
const HIGHLIGHT_KNEE = 0.75;
const MAX_TABLE_INDEX = 1023;

/** ITU-R BT.2100 HLG on a display of 1,000 nits. */
function convertHlgToNits(signal: number): number {
  const sceneLight =
    signal <= 0.5
      ? signal ** 2 / 3
      : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return 1000 * sceneLight ** 1.2;
}

/** ITU-R BT.2100 PQ. */
function convertPqToNits(signal: number): number {
  const power = signal ** (1 / 78.84375);
  const ratio = Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power);
  return 10000 * ratio ** (1 / 0.1593017578125);
}

function createSdrTable(convertToNits: (signal: number) => number): number[] {
  return Array.from({length: MAX_TABLE_INDEX + 1}, (_, index) => {
    const nits = convertToNits(index / MAX_TABLE_INDEX);
    const signal = (nits / REFERENCE_WHITE_NITS) ** (1 / SDR_GAMMA);
    const headroom = 1 - HIGHLIGHT_KNEE;
    const excess = Math.max(0, signal - HIGHLIGHT_KNEE);
    return signal - excess + (headroom * excess) / (headroom + excess);
  });
}

const SDR_TABLES: Record<HdrTransfer, number[]> = {
  hlg: createSdrTable(convertHlgToNits),
  pq: createSdrTable(convertPqToNits),
};

/**
 * Converts HDR signal values to SDR in place. The BT.2020 to BT.709 matrix acts
 * on gamma-encoded values: exact for greys, close for the colours of a court.
 */
export function toneMapTensor(tensor: Tensor, transfer: HdrTransfer): void {
  const {values, blackValue: black, whiteValue: white} = tensor;
  const table = SDR_TABLES[transfer].map(
    signal => black + signal * (white - black),
  );
  const indexScale = MAX_TABLE_INDEX / (white - black);
  for (let index = 0, count = values.length; index < count; index += 3) {
    const wideRed = table[((values[index] - black) * indexScale) | 0];
    const wideGreen = table[((values[index + 1] - black) * indexScale) | 0];
    const wideBlue = table[((values[index + 2] - black) * indexScale) | 0];
    const red = 1.6605 * wideRed - 0.5877 * wideGreen - 0.0728 * wideBlue;
    const green = -0.1246 * wideRed + 1.1329 * wideGreen - 0.0083 * wideBlue;
    const blue = -0.0181 * wideRed - 0.1006 * wideGreen + 1.1187 * wideBlue;
    values[index] = red < black ? black : red > white ? white : red;
    values[index + 1] = green < black ? black : green > white ? white : green;
    values[index + 2] = blue < black ? black : blue > white ? white : blue;
  }
}

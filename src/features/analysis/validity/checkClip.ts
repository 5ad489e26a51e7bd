import {AnalysisFailure} from '../AnalysisFailure';
import {computeMean} from '../math/statistics';
import {measureLuminance} from '../sampling/measureLuminance';
import type {PictureReader} from '../sampling/PictureReader';

const MIN_DURATION_MS = 1500;
const MAX_DURATION_MS = 15000;
const MIN_LUMINANCE = 0.15;
const PROBE_DURATION_SHARES = [0, 0.4, 0.8];

export function checkDuration(durationMs: number): void {
  if (durationMs < MIN_DURATION_MS) {
    throw new AnalysisFailure('too_short', `durationMs is ${durationMs}`);
  }
  if (durationMs > MAX_DURATION_MS) {
    throw new AnalysisFailure('too_long', `durationMs is ${durationMs}`);
  }
}

export function checkLuminance(frameLuminances: number[]): void {
  if (frameLuminances.length === 0) {
    throw new AnalysisFailure('unreadable', 'the clip has no decodable frame');
  }
  const luminance = computeMean(frameLuminances);
  if (luminance < MIN_LUMINANCE) {
    throw new AnalysisFailure('too_dark', `mean luminance is ${luminance}`);
  }
}

/** Fails a clip that is dark throughout before any model runs. One bright frame ends the probe. */
export async function probeLuminance(reader: PictureReader): Promise<void> {
  const luminances: number[] = [];
  for (const share of PROBE_DURATION_SHARES) {
    const picture = await reader.readPictureAt(share * reader.durationMs);
    if (picture) {
      luminances.push(measureLuminance(picture));
    }
    if (luminances.some(luminance => luminance >= MIN_LUMINANCE)) {
      return;
    }
  }
  checkLuminance(luminances);
}

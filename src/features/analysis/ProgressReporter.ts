import {createFrameKeypoints} from './createFrameKeypoints';
import {SCAN_INTERVAL_MS} from './scanning/scanClip';
import type {SwingSample} from './tracking/swing';
import type {AnalysisProgress, AnalysisRequest, Size} from './types';

/** What tracking one swing usually takes; the exact count is known only at its end. */
const EXPECTED_SWING_FRAME_COUNT = 36;

export class ProgressReporter {
  private processedFrameCount = 0;
  private readonly expectedFrameCount: number;

  constructor(
    private readonly request: AnalysisRequest,
    durationMs: number,
  ) {
    this.expectedFrameCount =
      Math.ceil(durationMs / SCAN_INTERVAL_MS) + EXPECTED_SWING_FRAME_COUNT;
  }

  reportFrame(
    stage: AnalysisProgress['stage'],
    {width, height}: Size,
    sample: SwingSample | null,
  ): void {
    const {handedness, onProgress} = this.request;
    const pictureSize = {width, height};
    this.processedFrameCount += 1;
    onProgress?.({
      stage,
      processedFrameCount: this.processedFrameCount,
      totalFrameCount: Math.max(
        this.expectedFrameCount,
        this.processedFrameCount + 1,
      ),
      pictureSize,
      frame: sample && createFrameKeypoints(sample, pictureSize, handedness),
    });
  }
}

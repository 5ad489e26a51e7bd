import type {AnalysisContext} from '../analysisContext';
import type {PoseEstimate} from '../inference/estimatePose';
import {locateRacket} from '../inference/locateRacket';
import type {RacketObservation} from '../inference/locateRacket';
import {findNearestSample} from '../math/timeSeries';
import type {TimeRange} from '../math/timeSeries';
import type {Picture} from '../sampling/picture';
import type {Region} from '../sampling/region';
import type {SwingCandidate} from '../scanning/findSwingCandidates';
import type {Size} from '../types';
import {DuplicateDetector} from './DuplicateDetector';
import {followPose} from './followPose';

/** While tracking, the screen shows only the tips that are more likely right than wrong. */
const MIN_REPORTED_TIP_PROBABILITY = 0.5;

/** The models' output for one frame. */
export interface Observation extends PoseEstimate {
  racket: RacketObservation;
}

export interface FrameTime {
  timeMs: number;
  /** The time of the frame that this one repeats, or its own. */
  originalTimeMs: number;
}

/** Runs the pose and racket models on chosen frames of one swing, over several passes. */
export class SwingObserver {
  /** In time order. */
  readonly observations: Observation[] = [];
  pictureSize: Size = {width: 0, height: 0};
  private readonly inferredTimesMs: number[] = [];
  private readonly estimates: PoseEstimate[] = [];
  private racketInference = Promise.resolve();

  constructor(
    private readonly context: AnalysisContext,
    private readonly candidate: SwingCandidate,
  ) {}

  /**
   * Observes each frame of `range` that is at least `getMinGapMs` away from the
   * frames observed so far. Returns the times of all frames in `range`.
   */
  async observeRange(
    range: TimeRange,
    getMinGapMs: (timeMs: number) => number,
  ): Promise<FrameTime[]> {
    const duplicateDetector = new DuplicateDetector(
      this.predictRegion((range.startMs + range.endMs) / 2),
    );
    const frameTimes: FrameTime[] = [];
    try {
      await this.context.reader.visitPictures(range, 0, async picture => {
        const {timeMs} = picture.frame;
        const originalTimeMs = duplicateDetector.findOriginalTime(picture);
        frameTimes.push({timeMs, originalTimeMs});
        const minGapMs = getMinGapMs(timeMs);
        const isInGap = this.inferredTimesMs.every(
          inferredTimeMs => Math.abs(inferredTimeMs - timeMs) >= minGapMs,
        );
        if (isInGap && originalTimeMs === timeMs) {
          await this.observePicture(picture);
        }
      });
    } finally {
      await this.racketInference;
    }
    this.observations.sort((first, second) => first.timeMs - second.timeMs);
    return frameTimes;
  }

  private predictRegion(timeMs: number): Region {
    return findNearestSample(
      [...this.estimates, ...this.candidate.track],
      timeMs,
    ).region;
  }

  /** Leaves the racket inference running, so that it overlaps the sampling of the next pose tensor. */
  private async observePicture(picture: Picture): Promise<void> {
    const {timeMs} = picture.frame;
    this.pictureSize = {width: picture.width, height: picture.height};
    this.inferredTimesMs.push(timeMs);
    const region = this.predictRegion(timeMs);
    const estimate = await followPose(
      this.context.models.poseFull,
      picture,
      region,
    );
    await this.racketInference;
    if (estimate) {
      this.estimates.push(estimate);
      this.racketInference = this.observeRacket(picture, estimate);
      // A rejection surfaces at the next `await`; until then it must not count as unhandled.
      this.racketInference.catch(() => {});
    }
  }

  private async observeRacket(
    picture: Picture,
    estimate: PoseEstimate,
  ): Promise<void> {
    const racket = await locateRacket(
      this.context.models.racket,
      picture,
      estimate.pose.rightWrist,
      findNearestSample(this.candidate.movements, estimate.timeMs).torsoPixels,
    );
    this.observations.push({...estimate, racket});
    const tip = racket.tips.find(
      ({probability}) => probability >= MIN_REPORTED_TIP_PROBABILITY,
    );
    this.context.progress.reportFrame('tracking', picture, {
      ...estimate,
      tip: tip ?? null,
    });
  }
}

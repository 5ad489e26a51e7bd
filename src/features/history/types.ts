import {FAILURE_REASONS, type FixDirection} from 'features/analysis';
import type {CriterionId, Handedness, StrokeId} from 'features/strokes';

export const ANALYSIS_SOURCES = ['own', 'template'] as const;

/** The pipeline's failure reasons, and those that are not caused by the clip. */
export const ANALYSIS_FAILURES = [
  ...FAILURE_REASONS,
  'quota_exhausted',
  'storage_full',
  'save_failed',
  'unexpected_error',
] as const;
export type AnalysisFailure = (typeof ANALYSIS_FAILURES)[number];

/** The fields that are known before the clip is rated. */
export interface AnalysisInput {
  id: string;
  strokeId: StrokeId;
  source: (typeof ANALYSIS_SOURCES)[number];
  /** A `FileStore` path; null for a template, whose video is bundled. */
  videoPath: string | null;
  /** ISO 8601 in UTC. */
  createdAt: string;
  handedness: Handedness;
}

/** The one analysis that is processing or has failed. */
export interface PendingAnalysis extends AnalysisInput {
  /** Null while the analysis is processing. */
  failure: AnalysisFailure | null;
  /** Runs begun since the player started or retried the analysis. */
  attemptCount: number;
}

/** A finished analysis. Its `StrokeRating` is stored apart and loaded on demand. */
export interface Analysis extends AnalysisInput {
  score: number;
  worksCriterionId: CriterionId;
  fixCriterionId: CriterionId;
  fixDirection: FixDirection;
  /** The fix criterion's value is already inside its target range. */
  isFixFineTuning: boolean;
  loopStartMs: number;
  loopEndMs: number;
}

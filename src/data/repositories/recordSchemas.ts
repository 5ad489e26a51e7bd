import {z} from 'zod';

import {FIX_DIRECTIONS} from 'features/analysis';
import {
  type Analysis,
  ANALYSIS_FAILURES,
  ANALYSIS_SOURCES,
  type PendingAnalysis,
} from 'features/history';
import {
  type CriterionId,
  HANDEDNESSES,
  METRICS,
  PHASES,
  STROKE_IDS,
} from 'features/strokes';

/** Accepts every combination, so that a record outlives a change of its stroke's criteria. */
export const criterionIdSchema = z.enum(
  PHASES.flatMap(phase =>
    METRICS.map((metric): CriterionId => `${phase}_${metric}`),
  ),
);

export const scoreSchema = z.int().min(1).max(100);

const analysisInputSchema = z.object({
  // The id names a directory: an empty one would address all analyses.
  id: z.string().regex(/^[\w-]+$/),
  strokeId: z.enum(STROKE_IDS),
  source: z.enum(ANALYSIS_SOURCES),
  videoPath: z.string().nullable(),
  createdAt: z.iso.datetime(),
  handedness: z.enum(HANDEDNESSES),
});

export const pendingAnalysisSchema: z.ZodType<PendingAnalysis> =
  analysisInputSchema.extend({
    failure: z.enum(ANALYSIS_FAILURES).nullable(),
    attemptCount: z.int().min(0),
  });

export const analysisSchema: z.ZodType<Analysis> = analysisInputSchema.extend({
  score: scoreSchema,
  worksCriterionId: criterionIdSchema,
  fixCriterionId: criterionIdSchema,
  fixDirection: z.enum(FIX_DIRECTIONS),
  isFixFineTuning: z.boolean(),
  loopStartMs: z.number(),
  loopEndMs: z.number(),
});

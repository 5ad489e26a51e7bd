import {z} from 'zod';

import {
  FIX_DIRECTIONS,
  JOINT_NAMES,
  type StrokeRating,
} from 'features/analysis';
import {HANDEDNESSES, METRICS, PHASES, STROKE_IDS} from 'features/strokes';

import {criterionIdSchema, scoreSchema} from './recordSchemas';

const keypointSchema = z.object({
  x: z.number(),
  y: z.number(),
  confidence: z.number(),
});

const frameSchema = z.object({
  timeMs: z.number(),
  joints: z.record(z.enum(JOINT_NAMES), keypointSchema),
  racketTip: keypointSchema.nullable(),
});

const measurementSchema = z.object({
  id: criterionIdSchema,
  phase: z.enum(PHASES),
  metric: z.enum(METRICS),
  targetMin: z.number(),
  targetMax: z.number(),
  weight: z.number(),
  value: z.number(),
  subScore: z.number(),
  direction: z.enum(FIX_DIRECTIONS),
});

const markSchema = z.object({
  criterionId: criterionIdSchema,
  frameIndex: z.int().min(0),
  x: z.number(),
  y: z.number(),
});

function hasValidFrameIndexes(rating: StrokeRating): boolean {
  return rating.marks
    .map(mark => mark.frameIndex)
    .concat(Object.values(rating.keyFrameIndexes))
    .every(frameIndex => frameIndex < rating.frames.length);
}

export const ratingSchema: z.ZodType<StrokeRating> = z
  .object({
    strokeId: z.enum(STROKE_IDS),
    handedness: z.enum(HANDEDNESSES),
    score: scoreSchema,
    worksCriterionId: criterionIdSchema,
    fixCriterionId: criterionIdSchema,
    measurements: z.array(measurementSchema),
    marks: z.array(markSchema),
    pictureSize: z.object({
      width: z.number().positive(),
      height: z.number().positive(),
    }),
    frames: z.array(frameSchema),
    keyFrameIndexes: z.record(z.enum(PHASES), z.int().min(0)),
    contactTimeMs: z.number(),
  })
  .refine(hasValidFrameIndexes, 'a frame index exceeds frames.length');

import {
  type AnalysisOutcome,
  type FrameKeypoints,
  JOINT_NAMES,
  type JointName,
  type Keypoint,
  type Measurement,
  type StrokeRating,
} from 'features/analysis';
import type {Analysis} from 'features/history';
import {STROKES, type StrokeId} from 'features/strokes';

const FRAME_COUNT = 31;
const FIRST_FRAME_TIME_MS = 1000;
const FRAME_INTERVAL_MS = 40;
const KEY_FRAME_INDEXES = {preparation: 6, contact: 15, follow_through: 23};
const FIRST_CREATED_AT_MS = Date.parse('2027-01-01T10:00:00Z');
const MS_PER_MINUTE = 60_000;

/** A player who faces the camera, as [x, y] in the coordinates of `Keypoint`. */
const JOINT_POSITIONS: Record<JointName, [number, number]> = {
  nose: [0.5, 0.3],
  leftEye: [0.51, 0.29],
  rightEye: [0.49, 0.29],
  leftEar: [0.53, 0.3],
  rightEar: [0.47, 0.3],
  leftShoulder: [0.58, 0.37],
  rightShoulder: [0.42, 0.37],
  leftElbow: [0.63, 0.45],
  rightElbow: [0.36, 0.45],
  leftWrist: [0.66, 0.52],
  rightWrist: [0.3, 0.51],
  leftHip: [0.55, 0.54],
  rightHip: [0.45, 0.54],
  leftKnee: [0.58, 0.66],
  rightKnee: [0.42, 0.66],
  leftAnkle: [0.59, 0.78],
  rightAnkle: [0.41, 0.78],
};

let analysisCount = 0;

/** The body stands still while the racket tip crosses the picture. */
export function buildFrame(frameIndex = 0): FrameKeypoints {
  const jointEntries = JOINT_NAMES.map(name => {
    const [x, y] = JOINT_POSITIONS[name];
    return [name, {x, y, confidence: 0.9}];
  });
  const tipX = 0.15 + (0.6 * frameIndex) / FRAME_COUNT;
  return {
    timeMs: FIRST_FRAME_TIME_MS + frameIndex * FRAME_INTERVAL_MS,
    joints: Object.fromEntries(jointEntries) as Record<JointName, Keypoint>,
    racketTip: {x: tipX, y: 0.5, confidence: 0.9},
  };
}

/** By default the stroke's first criterion works and its first at contact is the fix. */
function getDefaultCriterionIds(
  strokeId: StrokeId,
): Pick<StrokeRating, 'worksCriterionId' | 'fixCriterionId'> {
  const [firstCriterion, ...otherCriteria] = STROKES[strokeId].criteria;
  const [fixCriterion] = otherCriteria.filter(({phase}) => phase === 'contact');
  return {worksCriterionId: firstCriterion.id, fixCriterionId: fixCriterion.id};
}

/** Every value is on target, except the fix, which is half a range width too high. */
export function buildRating(
  overrides: Partial<StrokeRating> = {},
): StrokeRating {
  const {strokeId = 'forehand'} = overrides;
  const {worksCriterionId, fixCriterionId} = {
    ...getDefaultCriterionIds(strokeId),
    ...overrides,
  };
  const measurements = STROKES[strokeId].criteria.map(
    (criterion): Measurement => {
      const halfWidth = (criterion.targetMax - criterion.targetMin) / 2;
      const isFix = criterion.id === fixCriterionId;
      return {
        ...criterion,
        value: criterion.targetMax + (isFix ? halfWidth : -halfWidth),
        subScore: isFix ? 50 : 100,
        direction: 'too_high',
      };
    },
  );
  const frames = Array.from({length: FRAME_COUNT}, (_, index) =>
    buildFrame(index),
  );
  const frameIndex = KEY_FRAME_INDEXES.contact;
  const [x, y] = JOINT_POSITIONS.rightKnee;
  return {
    strokeId,
    handedness: 'right',
    score: 62,
    worksCriterionId,
    fixCriterionId,
    measurements,
    marks: [{criterionId: fixCriterionId, frameIndex, x, y}],
    pictureSize: {width: 1080, height: 1920},
    frames,
    keyFrameIndexes: KEY_FRAME_INDEXES,
    contactTimeMs: frames[frameIndex].timeMs,
    ...overrides,
  };
}

export function buildDoneOutcome(
  ratingOverrides: Partial<StrokeRating> = {},
): Extract<AnalysisOutcome, {status: 'done'}> {
  return {
    status: 'done',
    rating: buildRating(ratingOverrides),
    poster: {width: 1, height: 1, pixels: new Uint8ClampedArray(4)},
  };
}

/** Each call returns a new id, and a `createdAt` one minute after the previous call's. */
export function buildAnalysis(overrides: Partial<Analysis> = {}): Analysis {
  analysisCount += 1;
  const {
    id = `analysis-${analysisCount}`,
    strokeId = 'forehand',
    source = 'own',
  } = overrides;
  const createdAtMs = FIRST_CREATED_AT_MS + analysisCount * MS_PER_MINUTE;
  return {
    id,
    strokeId,
    source,
    videoPath: source === 'own' ? `analyses/${id}/clip.mp4` : null,
    createdAt: new Date(createdAtMs).toISOString(),
    handedness: 'right',
    score: 62,
    ...getDefaultCriterionIds(strokeId),
    fixDirection: 'too_high',
    isFixFineTuning: false,
    loopStartMs: FIRST_FRAME_TIME_MS,
    loopEndMs: FIRST_FRAME_TIME_MS + (FRAME_COUNT - 1) * FRAME_INTERVAL_MS,
    ...overrides,
  };
}

/** By default a bent elbow at contact. Its target does not depend on `STROKES`. */
export function buildMeasurement(
  overrides: Partial<Measurement> = {},
): Measurement {
  const {phase = 'contact', metric = 'elbow_angle'} = overrides;
  return {
    id: `${phase}_${metric}`,
    phase,
    metric,
    targetMin: 135,
    targetMax: 180,
    weight: 0.2,
    value: 99,
    subScore: 20,
    direction: 'too_low',
    ...overrides,
  };
}

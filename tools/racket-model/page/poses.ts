import {STROKE_IDS} from 'features/strokes';
import {samplePose} from '../../renderer/motion/motion';
import type {ArmAngles, Pose, WristAngles} from '../../renderer/rig/pose';
import {buildStrokeMotion} from '../../renderer/strokes';
import {
  sampleBoolean,
  sampleItem,
  sampleOffset,
  sampleUniform,
  sampleWeighted,
} from './random';

const MOTIONS = STROKE_IDS.map(strokeId => buildStrokeMotion(strokeId));
const OVERHEAD_MOTIONS = (['bandeja', 'vibora', 'kick_smash'] as const).map(
  strokeId => buildStrokeMotion(strokeId),
);
/** Seconds from contact. The second range is where the pose changes fastest. */
const WEIGHTED_TIME_RANGES: [number, [number, number]][] = [
  [55, [-0.95, 0.7]],
  [45, [-0.16, 0.25]],
];
const OVERHEAD_PREPARATION_PROBABILITY = 0.25;
const ARBITRARY_ARM_PROBABILITY = 0.22;
const ARBITRARY_WRIST_PROBABILITY = 0.4;
const THROAT_HOLD_PROBABILITY = 0.08;
const REAR_VIEW_PROBABILITY = 0.05;
const MAX_KNEE_DEGREES = 176;

interface Shot {
  pose: Pose;
  /** The camera's direction from the player, measured like a `turn`. */
  bearingDegrees: number;
}

function jitterAngles<Angles extends object>(
  angles: Angles,
  limitDegrees: number,
): Angles {
  const entries = Object.entries(angles).map(([name, degrees]) => [
    name,
    degrees + sampleOffset(limitDegrees),
  ]);
  return Object.fromEntries(entries);
}

function varyArm(arm: ArmAngles): ArmAngles {
  if (!sampleBoolean(ARBITRARY_ARM_PROBABILITY)) {
    return jitterAngles(arm, 40);
  }
  return {
    azimuth: sampleUniform(-45, 120),
    elevation: sampleUniform(-85, 75),
    twist: sampleUniform(-30, 120),
    elbow: sampleUniform(45, 180),
  };
}

function varyWrist(wrist: WristAngles): WristAngles {
  if (!sampleBoolean(ARBITRARY_WRIST_PROBABILITY)) {
    return jitterAngles(wrist, 30);
  }
  return {
    pronation: sampleUniform(-85, 85),
    extension: sampleUniform(-35, 65),
    deviation: sampleUniform(-40, 30),
  };
}

function varyTrunk(pose: Pose): Pose {
  const hips = jitterAngles(pose.hips, 12);
  return {
    ...pose,
    hips: {
      ...hips,
      knee: Math.min(hips.knee + sampleUniform(-10, 25), MAX_KNEE_DEGREES),
    },
    chest: {
      ...jitterAngles(pose.chest, 16),
      turn: pose.chest.turn + sampleOffset(30),
    },
    gaze: jitterAngles(pose.gaze, 30),
  };
}

/** A moment of a reference stroke, varied far enough to cover poor technique too. */
function createStrokeShot(): Shot {
  const pose = samplePose(
    sampleItem(MOTIONS),
    sampleUniform(...sampleWeighted(WEIGHTED_TIME_RANGES)),
  );
  return {
    pose: {
      ...varyTrunk(pose),
      racketArm: varyArm(pose.racketArm),
      wrist: varyWrist(pose.wrist),
      freeArm: varyArm(pose.freeArm),
      freeHand: sampleBoolean(THROAT_HOLD_PROBABILITY)
        ? {throatHold: 1}
        : pose.freeHand,
    },
    bearingDegrees: sampleBoolean(REAR_VIEW_PROBABILITY)
      ? sampleUniform(90, 270)
      : sampleOffset(115),
  };
}

/**
 * Both arms are up and the camera looks along the shoulders. This is the hardest
 * view: the free arm and the head hide most of the racket and the racket arm.
 */
function createOverheadPreparationShot(): Shot {
  const pose = varyTrunk(
    samplePose(sampleItem(OVERHEAD_MOTIONS), sampleUniform(-0.7, -0.12)),
  );
  return {
    pose: {
      ...pose,
      racketArm: jitterAngles(
        {azimuth: 62, elevation: -5, twist: 85, elbow: 80},
        45,
      ),
      wrist: {
        pronation: sampleUniform(-45, 70),
        extension: sampleUniform(-25, 50),
        deviation: sampleUniform(-35, 28),
      },
      freeArm: jitterAngles(
        {azimuth: 25, elevation: 42, twist: 45, elbow: 152},
        48,
      ),
      freeHand: {
        throatHold: sampleBoolean(2 * THROAT_HOLD_PROBABILITY) ? 1 : 0,
      },
    },
    bearingDegrees: pose.chest.turn - 65 + sampleOffset(70),
  };
}

export function createRandomShot(): Shot {
  return sampleBoolean(OVERHEAD_PREPARATION_PROBABILITY)
    ? createOverheadPreparationShot()
    : createStrokeShot();
}

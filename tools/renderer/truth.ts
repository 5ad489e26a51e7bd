import type {Phase} from 'features/strokes';
import type {Vector3Tuple} from 'three';
import {readBodyShape} from './body/readBodyShape';
import type {Clip} from './clip';
import {listFrameTimes} from './motion/motion';
import {
  findPhaseTimesSeconds,
  measureCriteria,
  sampleJoints,
  type TrueMeasurement,
} from './motion/trueMetrics';
import {Rig, type JointName, type Joints} from './rig/Rig';
import {createCamera, projectPoint} from './shot';

interface TrueJoint {
  /** Picture coordinates from 0 to 1. */
  x: number;
  y: number;
  /** Metres: +z points at the net, +y up from the floor, -x to the player's right. */
  world: Vector3Tuple;
}

/** The exact values behind a rendered clip. Times count from its first frame. */
export interface Truth {
  clip: Clip;
  phaseTimesMs: Record<Phase, number>;
  measurements: TrueMeasurement[];
  frames: {timeMs: number; joints: Record<JointName, TrueJoint>}[];
}

function swapSide(jointName: string): string {
  return jointName.replace(/^(left|right)/, side =>
    side === 'left' ? 'right' : 'left',
  );
}

function describeJoints(
  joints: Joints,
  clip: Clip,
): Record<JointName, TrueJoint> {
  const camera = createCamera(clip);
  return Object.fromEntries(
    Object.entries(joints).map(([name, position]) => {
      const {x, y} = projectPoint(position, camera);
      return clip.handedness === 'right'
        ? [name, {x, y, world: position.toArray()}]
        : [
            swapSide(name),
            {x: 1 - x, y, world: [-position.x, position.y, position.z]},
          ];
    }),
  ) as Record<JointName, TrueJoint>;
}

export function computeTruth(clip: Clip): Truth {
  const {motion, strokeId, intervalSeconds, framesPerSecond} = clip;
  const rig = new Rig(readBodyShape(clip.bodyId).bones);
  const convertToClipMs = (timeSeconds: number): number =>
    1000 * (timeSeconds - intervalSeconds[0]);
  const phaseTimes = findPhaseTimesSeconds(rig, motion);
  return {
    clip,
    phaseTimesMs: {
      preparation: convertToClipMs(phaseTimes.preparation),
      contact: convertToClipMs(phaseTimes.contact),
      follow_through: convertToClipMs(phaseTimes.follow_through),
    },
    measurements: strokeId ? measureCriteria(rig, motion, strokeId) : [],
    frames: listFrameTimes(intervalSeconds, framesPerSecond).map(time => ({
      timeMs: convertToClipMs(time),
      joints: describeJoints(sampleJoints(rig, motion, time), clip),
    })),
  };
}

import {MathUtils} from 'three';
import {
  READY_POSE,
  READY_POSTURE,
  type FootPosition,
  type Pose,
  type Posture,
} from '../rig/pose';
import type {BallFlight} from './ball';
import {evaluateSpline} from './spline';

const STEP_LIFT_RATIO = 0.13;
const MAX_STEP_LIFT_METERS = 0.06;

/** A keyframe may omit a group, which is then interpolated across it. */
export interface Keyframe extends Partial<Posture> {
  timeSeconds: number;
}

/** A foot moves only during a step, so it cannot slide. */
export interface Step {
  foot: 'rightFoot' | 'leftFoot';
  intervalSeconds: [start: number, end: number];
  target: {rightMeters: number; forwardMeters: number};
}

/** Times count from contact. Keyframes and steps are in time order. */
export interface Motion {
  keyframes: Keyframe[];
  steps: Step[];
  ball?: BallFlight;
}

/** `Posture` without its field names, for code that treats all fields alike. */
export type PostureFields = Partial<
  Record<keyof Posture, Record<string, number>>
>;

export const POSTURE_GROUPS = Object.keys(READY_POSTURE) as (keyof Posture)[];

function samplePosture(keyframes: Keyframe[], timeSeconds: number): Posture {
  const groups = POSTURE_GROUPS.map(group => {
    const fields = Object.keys(READY_POSTURE[group]).map(field => {
      const knots = keyframes.flatMap(keyframe => {
        const values = (keyframe as PostureFields)[group];
        return values ? {time: keyframe.timeSeconds, value: values[field]} : [];
      });
      return [field, evaluateSpline(knots, timeSeconds)];
    });
    return [group, Object.fromEntries(fields)];
  });
  return Object.fromEntries(groups);
}

function sampleFoot(
  steps: Step[],
  foot: Step['foot'],
  timeSeconds: number,
): FootPosition {
  const position = {...READY_POSE[foot]};
  for (const {intervalSeconds, target} of steps.filter(
    step => step.foot === foot,
  )) {
    const progress = MathUtils.clamp(
      MathUtils.inverseLerp(...intervalSeconds, timeSeconds),
      0,
      1,
    );
    const rightMeters = target.rightMeters - position.rightMeters;
    const forwardMeters = target.forwardMeters - position.forwardMeters;
    const peakLiftMeters = Math.min(
      Math.hypot(rightMeters, forwardMeters) * STEP_LIFT_RATIO,
      MAX_STEP_LIFT_METERS,
    );
    const travel = MathUtils.smoothstep(progress, 0, 1);
    position.rightMeters += rightMeters * travel;
    position.forwardMeters += forwardMeters * travel;
    position.liftMeters += peakLiftMeters * 4 * progress * (1 - progress);
  }
  return position;
}

export function samplePose(
  {keyframes, steps}: Motion,
  timeSeconds: number,
): Pose {
  return {
    ...samplePosture(keyframes, timeSeconds),
    rightFoot: sampleFoot(steps, 'rightFoot', timeSeconds),
    leftFoot: sampleFoot(steps, 'leftFoot', timeSeconds),
  };
}

/** Returns the times from `start` up to, but not including, `end`. */
export function listFrameTimes(
  [start, end]: readonly [number, number],
  framesPerSecond: number,
): number[] {
  const length = Math.round((end - start) * framesPerSecond);
  return Array.from({length}, (_, index) => start + index / framesPerSecond);
}

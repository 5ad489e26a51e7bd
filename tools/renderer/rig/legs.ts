import {Vector3} from 'three';
import {computeHingeDegrees, solveLimb, type Limb} from './limb';
import type {Pose} from './pose';
import {createBodyRotation, createDirection} from './rotations';
import {SIDES, type Side, type Skeleton} from './Skeleton';

const MAX_KNEE_DEGREES = 177;
const MAX_HEEL_DEGREES = 60;
const PELVIS_HEIGHT_RANGE_METERS = [0.4, 1.2] as const;
const BISECTION_STEP_COUNT = 18;
const TOE_NUMBERS = [1, 2, 3, 4, 5];

interface Leg {
  side: Side;
  limb: Limb;
  /** The hip joint relative to the midpoint of both hips. */
  hipOffset: Vector3;
  /** The ball of the foot, on the floor. */
  ball: Vector3;
  ballToAnkle: Vector3;
  liftMeters: number;
  turnDegrees: number;
  heelDegrees: number;
}

/** Returns the least value in the range that satisfies a monotonic predicate. */
function findThreshold(
  [min, max]: readonly [number, number],
  isSatisfied: (value: number) => boolean,
): number {
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (min + max) / 2;
    [min, max] = isSatisfied(middle) ? [min, middle] : [middle, max];
  }
  return max;
}

function describeLeg(
  skeleton: Skeleton,
  pose: Pose,
  side: Side,
  midHip: Vector3,
): Leg {
  const prefix = side === 'R' ? 'right' : 'left';
  const {rightMeters, forwardMeters, liftMeters} = pose[`${prefix}Foot`];
  const ballY = skeleton.getRestPosition(`toe3-1.${side}`).y;
  return {
    side,
    limb: {
      upper: skeleton.getRestOffset(`upperleg01.${side}`, `lowerleg01.${side}`),
      lower: skeleton.getRestOffset(`lowerleg01.${side}`, `foot.${side}`),
      hinge: new Vector3(1, 0, 0),
    },
    hipOffset: skeleton.getPosition(`upperleg01.${side}`).sub(midHip),
    ball: new Vector3(-rightMeters, ballY, forwardMeters),
    ballToAnkle: skeleton.getRestOffset(`toe3-1.${side}`, `foot.${side}`),
    liftMeters: liftMeters + pose.pelvis.jumpMeters,
    turnDegrees: pose.feet[`${prefix}Turn`],
    heelDegrees: pose.feet[`${prefix}Heel`],
  };
}

function computeHipToAnkle(
  leg: Leg,
  midHip: Vector3,
  heelDegrees: number,
  liftMeters: number,
): Vector3 {
  const offset = leg.ballToAnkle
    .clone()
    .applyQuaternion(createBodyRotation(leg.turnDegrees, heelDegrees))
    .add(leg.ball)
    .sub(midHip)
    .sub(leg.hipOffset);
  return offset.setY(offset.y + liftMeters);
}

/** Treats both feet as planted, so that a lifted foot does not raise the pelvis. */
function solveMidHip(legs: Leg[], {pelvis, hips}: Pose): Vector3 {
  const midHip = new Vector3(-pelvis.rightMeters, 0, pelvis.forwardMeters);
  const heightMeters = findThreshold(PELVIS_HEIGHT_RANGE_METERS, y => {
    const [rightDegrees, leftDegrees] = legs.map(leg => {
      const reach = computeHipToAnkle(leg, midHip.setY(y), leg.heelDegrees, 0);
      return Math.min(
        computeHingeDegrees(leg.limb, reach.length()),
        MAX_KNEE_DEGREES,
      );
    });
    return (
      (rightDegrees + leftDegrees) / 2 >= Math.min(hips.knee, MAX_KNEE_DEGREES)
    );
  });
  return midHip.setY(heightMeters + pelvis.jumpMeters);
}

function poseLeg(skeleton: Skeleton, leg: Leg, midHip: Vector3): void {
  const {side, limb, turnDegrees, liftMeters} = leg;
  // A leg that cannot reach raises its heel instead of sliding its foot.
  const heelDegrees = findThreshold(
    [leg.heelDegrees, MAX_HEEL_DEGREES],
    degrees => {
      const reach = computeHipToAnkle(leg, midHip, degrees, liftMeters);
      return computeHingeDegrees(limb, reach.length()) <= MAX_KNEE_DEGREES;
    },
  );
  const {upperRotation, lowerRotation} = solveLimb(
    limb,
    computeHipToAnkle(leg, midHip, heelDegrees, liftMeters),
    createDirection(turnDegrees, 0),
  );
  skeleton.setRotation(`upperleg01.${side}`, upperRotation);
  skeleton.setRotation(`lowerleg01.${side}`, lowerRotation);
  skeleton.setRotation(
    `foot.${side}`,
    createBodyRotation(turnDegrees, heelDegrees),
  );
  for (const toeNumber of TOE_NUMBERS) {
    skeleton.setRotation(
      `toe${toeNumber}-1.${side}`,
      createBodyRotation(turnDegrees),
    );
  }
}

/** Positions the pelvis and poses both legs. The root's rotation must be set. */
export function poseLegs(skeleton: Skeleton, pose: Pose): void {
  const currentMidHip = skeleton
    .getPosition('upperleg01.R')
    .lerp(skeleton.getPosition('upperleg01.L'), 0.5);
  const legs = SIDES.map(side =>
    describeLeg(skeleton, pose, side, currentMidHip),
  );
  const midHip = solveMidHip(legs, pose);
  skeleton.getBone('root').position.add(midHip).sub(currentMidHip);
  legs.forEach(leg => poseLeg(skeleton, leg, midHip));
}

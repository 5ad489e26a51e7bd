/**
 * A right-handed player's pose. Lengths carry their unit; every other number
 * but `throatHold` is an angle in degrees.
 *
 * World axes are in metres: +z points at the net, +y up, -x to the player's
 * right. A `turn` is about the vertical: 0 faces the net, +90 the right wall.
 */
export interface Pose extends Posture {
  rightFoot: FootPosition;
  leftFoot: FootPosition;
}

/** The part of a pose that keyframes interpolate. */
export interface Posture {
  pelvis: {rightMeters: number; forwardMeters: number; jumpMeters: number};
  /** `knee` is the mean interior knee angle, which sets the pelvis height. */
  hips: {turn: number; lean: number; knee: number};
  /** `lean` is forwards; `tilt` lowers the right shoulder. */
  chest: {turn: number; lean: number; tilt: number};
  gaze: {turn: number; elevation: number};
  racketArm: ArmAngles;
  wrist: WristAngles;
  freeArm: ArmAngles;
  /** 1 puts the free hand on the racket's throat, 0 leaves it to `freeArm`. */
  freeHand: {throatHold: number};
  /** Each foot turns, and raises its heel, about its ball. */
  feet: {
    rightTurn: number;
    rightHeel: number;
    leftTurn: number;
    leftHeel: number;
  };
}

export interface ArmAngles {
  /** Upper arm: 0 ahead of the chest, +90 out to its own side, negative across. */
  azimuth: number;
  /** Upper arm: -90 down, 0 level, +90 up. */
  elevation: number;
  /** The way the elbow bends: 0 level and inwards, +90 upwards. */
  twist: number;
  /** Interior angle: 180 is straight. */
  elbow: number;
}

/** The position of the ball of the foot. */
export interface FootPosition {
  rightMeters: number;
  forwardMeters: number;
  liftMeters: number;
}

/** The racket wrist; 0 is the handshake position. Positive `deviation` is radial. */
export interface WristAngles {
  pronation: number;
  extension: number;
  deviation: number;
}

export const READY_POSTURE: Posture = {
  pelvis: {rightMeters: 0, forwardMeters: -0.05, jumpMeters: 0},
  hips: {turn: 0, lean: 18, knee: 141},
  chest: {turn: 0, lean: 15, tilt: 0},
  gaze: {turn: 0, elevation: 0},
  racketArm: {azimuth: 42, elevation: -64, twist: 10, elbow: 92},
  wrist: {pronation: -8, extension: 10, deviation: -12},
  freeArm: {azimuth: 40, elevation: -60, twist: 30, elbow: 95},
  freeHand: {throatHold: 1},
  feet: {rightTurn: 12, rightHeel: 5, leftTurn: -12, leftHeel: 5},
};

export const READY_POSE: Pose = {
  ...READY_POSTURE,
  rightFoot: {rightMeters: 0.28, forwardMeters: 0.12, liftMeters: 0},
  leftFoot: {rightMeters: -0.28, forwardMeters: 0.12, liftMeters: 0},
};

import {Vector3, type Object3D, type Vector3Tuple} from 'three';
import {RACKET_HEAD_METERS} from '../rig/Rig';

export const BALL_RADIUS_METERS = 0.033;

const RACKET_HALF_THICKNESS_METERS = 0.019;
const GRAVITY_METERS_PER_SECOND_SQUARED = 9.81;
const BOUNCE_RESTITUTION = 0.75;

/** World velocities in metres a second, just before and after contact. */
export interface BallFlight {
  incomingVelocity: Vector3Tuple;
  outgoingVelocity: Vector3Tuple;
  hasBounced: boolean;
}

/** Returns the centre of a ball that touches the racket face nearer the net. */
export function computeContactPosition(grip: Object3D): Vector3 {
  const faceSign = Math.sign(grip.getWorldDirection(new Vector3()).z);
  const offsetMeters =
    faceSign * (BALL_RADIUS_METERS + RACKET_HALF_THICKNESS_METERS);
  return grip.localToWorld(new Vector3(0, RACKET_HEAD_METERS, offsetMeters));
}

export function computeBallPosition(
  flight: BallFlight,
  contactPosition: Vector3,
  timeSeconds: number,
): Vector3 {
  const gravity = GRAVITY_METERS_PER_SECOND_SQUARED;
  const velocity = new Vector3(
    ...(timeSeconds < 0 ? flight.incomingVelocity : flight.outgoingVelocity),
  );
  const position = contactPosition
    .clone()
    .addScaledVector(velocity, timeSeconds);
  position.y -= (gravity * timeSeconds ** 2) / 2;
  const reboundSpeed = Math.sqrt(
    velocity.y ** 2 + 2 * gravity * (contactPosition.y - BALL_RADIUS_METERS),
  );
  const secondsUntilBounce =
    (velocity.y - reboundSpeed) / gravity - timeSeconds;
  if (flight.hasBounced && secondsUntilBounce > 0) {
    const impactSpeed = reboundSpeed / BOUNCE_RESTITUTION;
    position.y += (reboundSpeed + impactSpeed) * secondsUntilBounce;
  }
  return position;
}

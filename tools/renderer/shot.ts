import type {Bounds, Size} from 'features/analysis/types';
import {PerspectiveCamera, type Vector3} from 'three';
import type {BodyId} from './body/bodyVariants';
import type {Motion} from './motion/motion';
import {createDirection} from './rig/rotations';

export const PORTRAIT_ASPECT_RATIO = 9 / 16;

export interface CameraPlacement {
  /** 0 is between the player and the net, +90 on the player's right. */
  bearingDegrees: number;
  distanceMeters: number;
  heightMeters: number;
  /** The height above the player's position that is at the picture's centre. */
  targetHeightMeters: number;
  /** Along the long side of the portrait picture. */
  fieldOfViewDegrees: number;
}

/** Everything that determines a picture but the time. The player is right-handed. */
export interface Shot {
  motion: Motion;
  camera: CameraPlacement;
  /** Output pixels. */
  size: Size;
  /** The part of the portrait picture that fills the output, from 0 to 1. */
  crop?: Bounds;
  bodyId: BodyId;
  shirtColor: string;
  hasRacket: boolean;
  /** `still` has finer anti-aliasing than `draft`; `final` adds motion blur. */
  quality: 'draft' | 'still' | 'final';
  backdrop: 'court' | 'reflectiveGlass' | 'transparent';
  /** The motion of a second player, who stands further from the camera. */
  bystanderMotion?: Motion;
}

export function createCamera({
  camera: placement,
  crop,
}: Pick<Shot, 'camera' | 'crop'>): PerspectiveCamera {
  const camera = new PerspectiveCamera(
    placement.fieldOfViewDegrees,
    PORTRAIT_ASPECT_RATIO,
    1,
    200,
  );
  camera.position
    .copy(createDirection(placement.bearingDegrees, 0))
    .multiplyScalar(placement.distanceMeters)
    .setY(placement.heightMeters);
  camera.lookAt(0, placement.targetHeightMeters, 0);
  camera.updateMatrixWorld();
  if (crop) {
    const width = PORTRAIT_ASPECT_RATIO;
    camera.setViewOffset(
      width,
      1,
      crop.x * width,
      crop.y,
      crop.width * width,
      crop.height,
    );
  }
  return camera;
}

/** Returns picture coordinates from 0 to 1, with the origin at the top left. */
export function projectPoint(
  point: Vector3,
  camera: PerspectiveCamera,
): {x: number; y: number} {
  const {x, y} = point.clone().project(camera);
  return {x: (1 + x) / 2, y: (1 - y) / 2};
}

import {
  getSideSign,
  STROKES,
  type Handedness,
  type StrokeId,
} from 'features/strokes';
import type {CameraPlacement, Shot} from './shot';
import {buildStrokeMotion} from './strokes';

export const SHIRT_COLORS = {
  slate: '#66738c',
  teal: '#12777a',
  white: '#d5d9e0',
};

export interface Clip extends Shot {
  quality: 'draft' | 'final';
  /** The stroke whose criteria the truth reports; null when `motion` is no stroke. */
  strokeId: StrokeId | null;
  /** Counted from contact. */
  intervalSeconds: [start: number, end: number];
  framesPerSecond: number;
  /** A left-handed clip is the mirror image of the shot. */
  handedness: Handedness;
  /** Multiplies the encoded RGB values. */
  brightness: number;
}

export interface ClipOptions extends Partial<Omit<Clip, 'camera'>> {
  faultNames?: string[];
  /** Here a positive `bearingDegrees` is on the side where the ball is hit. */
  camera?: Partial<CameraPlacement>;
}

/** Where the recording guide tells players to put the phone. */
const GUIDE_CAMERA: CameraPlacement = {
  bearingDegrees: 45,
  distanceMeters: 5,
  heightMeters: 1,
  targetHeightMeters: 1.1,
  fieldOfViewDegrees: 54,
};

/** Without `options`, returns the stroke's reference clip. */
export function createClip(
  strokeId: StrokeId,
  {faultNames, camera, ...options}: ClipOptions = {},
): Clip {
  const placement = {...GUIDE_CAMERA, ...camera};
  return {
    strokeId,
    motion: buildStrokeMotion(strokeId, faultNames),
    camera: {
      ...placement,
      bearingDegrees:
        placement.bearingDegrees * getSideSign(STROKES[strokeId].family),
    },
    size: {width: 720, height: 1280},
    bodyId: 'athletic',
    shirtColor: SHIRT_COLORS.slate,
    hasRacket: true,
    quality: 'final',
    backdrop: 'court',
    intervalSeconds: [-1.7, 1.4],
    framesPerSecond: 60,
    handedness: 'right',
    brightness: 1,
    ...options,
  };
}

import type {Bounds, Size} from 'features/analysis/types';
import {Box2, Vector2} from 'three';
import {readBodyShape} from '../body/readBodyShape';
import {sampleJoints} from '../motion/trueMetrics';
import {Rig, type JointName} from '../rig/Rig';
import {
  createCamera,
  PORTRAIT_ASPECT_RATIO,
  projectPoint,
  type Shot,
} from '../shot';

type PictureJoints = Record<JointName, Vector2>;

/** Returns the joints at each time, from 0 to 1 over the shot's output. */
export function projectJoints(
  shot: Shot,
  timesSeconds: number[],
): PictureJoints[] {
  const rig = new Rig(readBodyShape(shot.bodyId).bones);
  const camera = createCamera(shot);
  return timesSeconds.map(time => {
    const entries = Object.entries(sampleJoints(rig, shot.motion, time));
    return Object.fromEntries(
      entries.map(([name, position]) => [
        name,
        new Vector2().copy(projectPoint(position, camera)),
      ]),
    ) as PictureJoints;
  });
}

export interface Framing {
  size: Size;
  /** Margins, as fractions of the height of player and racket; negative ones cut. */
  topMargin: number;
  bottomMargin: number;
  /** The player's horizontal position in the output, from 0 to 1. */
  centerX: number;
}

/** Crops an uncropped shot around every position of the player at `timesSeconds`. */
export function frameShot(
  shot: Shot,
  timesSeconds: number[],
  {size, topMargin, bottomMargin, centerX}: Framing,
): Shot {
  const {min, max} = new Box2().setFromPoints(
    projectJoints(shot, timesSeconds).flatMap(Object.values),
  );
  const playerHeight = max.y - min.y;
  const height = playerHeight * (1 + topMargin + bottomMargin);
  const width = (height * size.width) / size.height / PORTRAIT_ASPECT_RATIO;
  const crop: Bounds = {
    x: (min.x + max.x) / 2 - centerX * width,
    y: min.y - topMargin * playerHeight,
    width,
    height,
  };
  return {...shot, size, crop};
}

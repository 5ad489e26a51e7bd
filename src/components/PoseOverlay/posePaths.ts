import type {JointName, StrokeRating} from 'features/analysis';
import {
  projectKeypoint,
  type PictureLayout,
  type Point,
} from 'features/framing';
import {sliceFrames} from 'features/playback';

import {formatDots, formatPolyline} from '../svgPath';
import {computeTrailOutline} from './trailOutline';

const TRAIL_DURATION_MS = 100;

const LIMBS: JointName[][] = [
  ['leftShoulder', 'leftElbow', 'leftWrist'],
  ['rightShoulder', 'rightElbow', 'rightWrist'],
  ['leftHip', 'leftKnee', 'leftAnkle'],
  ['rightHip', 'rightKnee', 'rightAnkle'],
];
const TRUNK: JointName[] = [
  'leftShoulder',
  'rightShoulder',
  'rightHip',
  'leftHip',
  'leftShoulder',
];

export type PoseTrack = Pick<
  StrokeRating,
  'frames' | 'pictureSize' | 'handedness'
>;

/** SVG path data in viewport points. */
export type PosePaths = Record<
  'bones' | 'joints' | 'racket' | 'racketTip' | 'trail',
  string
>;

export const EMPTY_POSE_PATHS: PosePaths = {
  bones: '',
  joints: '',
  racket: '',
  racketTip: '',
  trail: '',
};

export function computePosePaths(
  {frames, handedness}: PoseTrack,
  frameIndex: number,
  layout: PictureLayout,
): PosePaths {
  if (frames.length === 0) {
    return EMPTY_POSE_PATHS;
  }
  const {timeMs, joints, racketTip} = frames[frameIndex];
  const projectJoint = (name: JointName): Point =>
    projectKeypoint(joints[name], layout);
  const bodyPaths = {
    bones: [TRUNK, ...LIMBS]
      .map(names => formatPolyline(names.map(projectJoint)))
      .join(''),
    joints: formatDots(LIMBS.flat().map(projectJoint)),
  };
  if (!racketTip) {
    return {...EMPTY_POSE_PATHS, ...bodyPaths};
  }

  const tip = projectKeypoint(racketTip, layout);
  const trailPoints = sliceFrames(frames, timeMs - TRAIL_DURATION_MS, timeMs)
    .flatMap(frame => frame.racketTip ?? [])
    .map(keypoint => projectKeypoint(keypoint, layout));
  return {
    ...bodyPaths,
    racket: formatPolyline([projectJoint(`${handedness}Wrist`), tip]),
    racketTip: formatDots([tip]),
    trail: formatPolyline(computeTrailOutline(trailPoints)),
  };
}

import {MathUtils, Vector3, type Object3D} from 'three';
import type {RestBone} from '../body/types';
import {poseFreeArm, poseRacketArm} from './arms';
import {attachGrip} from './hands';
import {poseLegs} from './legs';
import type {Pose} from './pose';
import {createBodyRotation} from './rotations';
import {Skeleton} from './Skeleton';

/** Distances along the shaft from the palm. */
export const RACKET_TIP_METERS = 0.395;
export const RACKET_HEAD_METERS = 0.265;

const MAX_NECK_RADIANS = MathUtils.degToRad(75);
const SPINE_BONES = ['spine05', 'spine04', 'spine03', 'spine02', 'spine01'];
const NECK_BONES = ['neck01', 'neck02', 'neck03', 'head'];

const JOINT_BONES = {
  head: 'head',
  leftEye: 'eye.L',
  rightEye: 'eye.R',
  leftShoulder: 'upperarm01.L',
  rightShoulder: 'upperarm01.R',
  leftElbow: 'lowerarm01.L',
  rightElbow: 'lowerarm01.R',
  leftWrist: 'wrist.L',
  rightWrist: 'wrist.R',
  leftHip: 'upperleg01.L',
  rightHip: 'upperleg01.R',
  leftKnee: 'lowerleg01.L',
  rightKnee: 'lowerleg01.R',
  leftAnkle: 'foot.L',
  rightAnkle: 'foot.R',
  leftToe: 'toe3-1.L',
  rightToe: 'toe3-1.R',
};

export type JointName = keyof typeof JOINT_BONES | 'racketHead' | 'racketTip';
export type Joints = Record<JointName, Vector3>;

/** A poseable skeleton. It has no meshes, so it also runs in Node. */
export class Rig {
  readonly skeleton: Skeleton;
  readonly grip: Object3D;

  constructor(restBones: RestBone[]) {
    this.skeleton = new Skeleton(restBones);
    this.grip = attachGrip(this.skeleton);
  }

  setPose(pose: Pose): void {
    const {skeleton, grip} = this;
    const hips = createBodyRotation(pose.hips.turn, pose.hips.lean);
    const chest = createBodyRotation(
      pose.chest.turn,
      pose.chest.lean,
      pose.chest.tilt,
    );
    const gaze = createBodyRotation(pose.gaze.turn, -pose.gaze.elevation);
    skeleton.setRotation('root', hips);
    skeleton.bendChain(SPINE_BONES, hips, chest);
    skeleton.bendChain(
      NECK_BONES,
      chest,
      chest.clone().rotateTowards(gaze, MAX_NECK_RADIANS),
    );
    poseLegs(skeleton, pose);
    poseRacketArm(skeleton, pose);
    poseFreeArm(skeleton, grip, pose);
  }

  /** Returns world positions in metres. */
  getJoints(): Joints {
    const bodyJoints = Object.entries(JOINT_BONES).map(([name, boneName]) => [
      name,
      this.skeleton.getPosition(boneName),
    ]);
    return {
      ...Object.fromEntries(bodyJoints),
      racketHead: this.grip.localToWorld(new Vector3(0, RACKET_HEAD_METERS, 0)),
      racketTip: this.grip.localToWorld(new Vector3(0, RACKET_TIP_METERS, 0)),
    };
  }
}

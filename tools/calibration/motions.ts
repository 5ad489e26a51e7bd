import type {Motion, Step} from '../renderer/motion/motion';
import {READY_POSTURE} from '../renderer/rig/pose';
import type {Variation} from '../renderer/strokes/types';

const BEAT_SECONDS = 0.55;
const STEP_METERS = 0.5;
/** Enough beats on both sides of time 0 to outlast a clip. */
const BEAT_INDICES = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4];

/** A walk towards the net, with the arms swinging and the racket hanging. */
export const WALKING: Motion = {
  keyframes: BEAT_INDICES.map(index => {
    const sign = (-1) ** index;
    const forwardArm = {azimuth: 25, elevation: -66, twist: 80, elbow: 148};
    const backwardArm = {azimuth: -25, elevation: -110, twist: 100, elbow: 166};
    return {
      ...READY_POSTURE,
      timeSeconds: index * BEAT_SECONDS,
      pelvis: {
        rightMeters: 0,
        forwardMeters: (index + 0.3) * STEP_METERS,
        jumpMeters: 0,
      },
      hips: {turn: 5 * sign, lean: 2, knee: 163},
      chest: {turn: -6 * sign, lean: 2, tilt: 0},
      racketArm: sign > 0 ? forwardArm : backwardArm,
      wrist: {pronation: 0, extension: 10, deviation: -25},
      freeArm: sign > 0 ? backwardArm : forwardArm,
      freeHand: {throatHold: 0},
    };
  }),
  steps: BEAT_INDICES.map((index): Step => ({
    foot: index % 2 === 0 ? 'rightFoot' : 'leftFoot',
    intervalSeconds: [index * BEAT_SECONDS, (index + 0.95) * BEAT_SECONDS],
    target: {
      rightMeters: 0.11 * (-1) ** index,
      forwardMeters: (index + 2) * STEP_METERS,
    },
  })),
};

/** The ready stance, swaying from foot to foot and looking around. */
export const WAITING: Motion = {
  keyframes: BEAT_INDICES.map(index => {
    const sign = (-1) ** index;
    return {
      ...READY_POSTURE,
      timeSeconds: 1.5 * index * BEAT_SECONDS,
      pelvis: {...READY_POSTURE.pelvis, rightMeters: 0.06 * sign},
      hips: {turn: 5 * sign, lean: 12, knee: 152},
      chest: {turn: 9 * sign, lean: 10, tilt: 2 * sign},
      gaze: {turn: 15 * sign, elevation: 0},
      wrist: {...READY_POSTURE.wrist, deviation: -12 + 7 * sign},
    };
  }),
  steps: [],
};

/** Turns the forehand volley into a block with about half the racket travel. */
export const SHORT_VOLLEY: Variation = {
  footworkScale: 0.6,
  offsets: {
    load: {chest: {turn: -12}, racketArm: {azimuth: -8, twist: -6}},
    backswing: {chest: {turn: -12}, racketArm: {azimuth: -10, twist: -8}},
    drive: {chest: {turn: -7}, racketArm: {azimuth: -8, twist: -6}},
    extension: {
      chest: {turn: 8},
      racketArm: {azimuth: 9, twist: 7, elbow: -8},
      wrist: {extension: 6},
    },
    finish: {
      chest: {turn: 14},
      racketArm: {azimuth: 18, twist: 10, elbow: -14},
      wrist: {extension: 10},
    },
    settle: {racketArm: {azimuth: 14, twist: 8, elbow: -8}},
  },
};

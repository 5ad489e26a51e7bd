import {Vector2} from 'three';
import {listFrameTimes} from '../motion/motion';
import type {JointName} from '../rig/Rig';
import type {Shot} from '../shot';
import {projectJoints} from './framing';

const BONE_COLOR = '#ffffff';
const RACKET_COLOR = '#f1d48d';
const TRAIL_SAMPLES_PER_SECOND = 600;

const BONE_CHAINS: JointName[][] = [
  [
    'rightWrist',
    'rightElbow',
    'rightShoulder',
    'leftShoulder',
    'leftElbow',
    'leftWrist',
  ],
  ['rightShoulder', 'rightHip', 'rightKnee', 'rightAnkle'],
  ['leftShoulder', 'leftHip', 'leftKnee', 'leftAnkle'],
  ['rightHip', 'leftHip'],
];

export interface OverlayStyle {
  lineWidthPixels: number;
  trailSeconds: number;
}

function drawPolyline(
  points: Vector2[],
  color: string,
  width: number,
  attributes = 'stroke-linecap="round"',
): string {
  const coordinates = points.map(({x, y}) => `${x},${y}`).join(' ');
  return `<polyline points="${coordinates}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round" ${attributes}/>`;
}

function drawDot({x, y}: Vector2, color: string, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function drawTrail(tips: Vector2[], maxWidth: number): string[] {
  return tips.slice(1).map((tip, index) => {
    const strength = (index + 1) / tips.length;
    return drawPolyline(
      [tips[index], tip],
      RACKET_COLOR,
      maxWidth * strength,
      `opacity="${0.85 * strength}"`,
    );
  });
}

/** Returns an SVG of the skeleton and the racket's trail, in the app's overlay style. */
export function drawSkeletonOverlay(
  shot: Shot,
  timeSeconds: number,
  {lineWidthPixels, trailSeconds}: OverlayStyle,
): Buffer {
  const {width, height} = shot.size;
  const trailTimes = listFrameTimes(
    [timeSeconds - trailSeconds, timeSeconds],
    TRAIL_SAMPLES_PER_SECOND,
  );
  const frames = projectJoints(shot, [...trailTimes, timeSeconds]);
  frames
    .flatMap(Object.values)
    .forEach(joint => joint.multiply(new Vector2(width, height)));
  const joints = frames[frames.length - 1];
  const chains = BONE_CHAINS.map(chain => chain.map(name => joints[name]));
  const elements = [
    ...drawTrail(
      frames.map(frame => frame.racketTip),
      2.2 * lineWidthPixels,
    ),
    ...chains.map(chain =>
      drawPolyline(chain, '#00000059', 1.9 * lineWidthPixels),
    ),
    ...chains.map(chain => drawPolyline(chain, BONE_COLOR, lineWidthPixels)),
    drawPolyline(
      [joints.rightWrist, joints.racketTip],
      RACKET_COLOR,
      1.4 * lineWidthPixels,
    ),
    drawDot(joints.racketTip, RACKET_COLOR, 1.7 * lineWidthPixels),
    ...chains
      .flat()
      .map(joint => drawDot(joint, BONE_COLOR, 1.5 * lineWidthPixels)),
  ];
  return Buffer.from(
    `<svg width="${width}" height="${height}">${elements.join('')}</svg>`,
  );
}

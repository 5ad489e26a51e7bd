import {
  clampValue,
  locateMetric,
  type FrameKeypoints,
  type Size,
} from 'features/analysis';
import {
  projectKeypoint,
  type PictureLayout,
  type Point,
} from 'features/framing';
import type {Handedness, Metric} from 'features/strokes';

import {formatPoint} from '../svgPath';

export const LABEL_SIZE: Size = {width: 52, height: 26};

const LABEL_DISTANCE = 46;
const LABEL_MARGIN = 6;
const MIN_ARC_RADIUS = 20;
const MAX_ARC_RADIUS = 30;

export interface MarkerGeometry {
  /** The marked keypoint, in viewport points. */
  center: Point;
  /** One point on each ray of the measured angle; null for heights and turns. */
  rayPoints: [Point, Point] | null;
  /** The end of the dashed line that shows a turn or a height; null for angles. */
  guideEnd: Point | null;
  /** Unit vector from `center` away from the body. */
  outwardDirection: Point;
}

export function computeMarkerGeometry(
  frame: FrameKeypoints,
  metric: Metric,
  handedness: Handedness,
  layout: PictureLayout,
): MarkerGeometry {
  const center = projectKeypoint(
    locateMetric(frame, metric, handedness),
    layout,
  );
  const rayKeypoints = findRayKeypoints(frame, metric, handedness);
  const [first, second] = (
    rayKeypoints ?? [frame.joints.leftShoulder, frame.joints.rightShoulder]
  ).map(keypoint => projectKeypoint(keypoint, layout));
  const [firstDirection, secondDirection] = [first, second].map(point =>
    computeDirection(center, point),
  );
  const guideKeypoint = findGuideKeypoint(frame, metric, handedness);
  return {
    center,
    guideEnd: guideKeypoint && projectKeypoint(guideKeypoint, layout),
    rayPoints: rayKeypoints && [first, second],
    outwardDirection: computeDirection(
      movePoint(firstDirection, secondDirection, 1),
      {x: 0, y: 0},
    ),
  };
}

function findRayKeypoints(
  frame: FrameKeypoints,
  metric: Metric,
  handedness: Handedness,
): Point[] | null {
  const {joints, racketTip} = frame;
  const wrist = joints[`${handedness}Wrist`];
  switch (metric) {
    case 'elbow_angle':
      return [joints[`${handedness}Shoulder`], wrist];
    case 'knee_angle': {
      const knee = locateMetric(frame, metric, handedness);
      const side = knee === joints.leftKnee ? 'left' : 'right';
      return [joints[`${side}Hip`], joints[`${side}Ankle`]];
    }
    case 'racket_angle':
      // The second ray is the horizontal on the racket's side of the wrist.
      return (
        racketTip && [
          racketTip,
          {x: racketTip.x < wrist.x ? wrist.x - 1 : wrist.x + 1, y: wrist.y},
        ]
      );
    case 'torso_rotation':
    case 'contact_height_ratio':
      return null;
  }
}

/** A turn is shown by the shoulder line, a height by a level line to the body. */
function findGuideKeypoint(
  frame: FrameKeypoints,
  metric: Metric,
  handedness: Handedness,
): Point | null {
  const {leftShoulder, rightShoulder, nose} = frame.joints;
  if (metric === 'torso_rotation') {
    return handedness === 'right' ? leftShoulder : rightShoulder;
  }
  return metric === 'contact_height_ratio'
    ? {x: nose.x, y: locateMetric(frame, metric, handedness).y}
    : null;
}

/** Returns the path data of the shorter arc between two rays from `center`. */
export function formatArc(center: Point, rayPoints: [Point, Point]): string {
  const rayLengths = rayPoints.map(({x, y}) =>
    Math.hypot(x - center.x, y - center.y),
  );
  const radius = Math.round(
    clampValue(Math.min(...rayLengths), MIN_ARC_RADIUS, MAX_ARC_RADIUS),
  );
  const [start, end] = rayPoints.map(point => computeDirection(center, point));
  const sweepFlag = Number(start.x * end.y - start.y * end.x > 0);
  const [startPoint, endPoint] = [start, end].map(direction =>
    formatPoint(movePoint(center, direction, radius)),
  );
  return `M${startPoint}A${radius} ${radius} 0 0 ${sweepFlag} ${endPoint}`;
}

/** Returns the value label's top left corner: beside the marker, inside `viewport`. */
export function positionLabel(
  {
    center,
    outwardDirection,
  }: Pick<MarkerGeometry, 'center' | 'outwardDirection'>,
  viewport: Size,
): {left: number; top: number} {
  const {width, height} = LABEL_SIZE;
  const marginX = width / 2 + LABEL_MARGIN;
  const marginY = height / 2 + LABEL_MARGIN;
  const preferredX = center.x + outwardDirection.x * LABEL_DISTANCE;
  const x = clampValue(preferredX, marginX, viewport.width - marginX);
  // Where the edge pushes the label back, it moves around the marker, not over it.
  const offsetY = Math.sqrt(
    Math.max(0, LABEL_DISTANCE ** 2 - (x - center.x) ** 2),
  );
  const preferredY = center.y + (outwardDirection.y < 0 ? -offsetY : offsetY);
  const y = clampValue(preferredY, marginY, viewport.height - marginY);
  return {left: x - width / 2, top: y - height / 2};
}

/** Returns a unit vector, or the zero vector when the points are equal. */
function computeDirection(start: Point, end: Point): Point {
  const length = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  return {x: (end.x - start.x) / length, y: (end.y - start.y) / length};
}

function movePoint(point: Point, direction: Point, distance: number): Point {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
  };
}

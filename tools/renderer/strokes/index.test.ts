import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {STROKE_IDS} from 'features/strokes/types';
import {buildStrokeMotion} from '.';
import {readBodyShape} from '../body/readBodyShape';
import {createClip} from '../clip';
import {FAULTS} from '../faults';
import {listIntersections} from '../motion/clearance';
import {listFrameTimes, samplePose} from '../motion/motion';
import {
  measureCriteria,
  sampleJoints,
  type TrueMeasurement,
} from '../motion/trueMetrics';
import {Rig} from '../rig/Rig';
import {createCamera, projectPoint} from '../shot';

const rig = new Rig(readBodyShape('athletic').bones);

/** 0 at `targetMin` and 1 at `targetMax`. */
function computeRangePosition({value, targetMin, targetMax}: TrueMeasurement) {
  return (value - targetMin) / (targetMax - targetMin);
}

function assertBetween(value: number, min: number, max: number, label: string) {
  assert.ok(
    value >= min && value <= max,
    `${label} is ${value}, expected ${min} to ${max}`,
  );
}

it('names the valid faults when a fault is unknown', () => {
  assert.throws(
    () => buildStrokeMotion('forehand', ['late']),
    /forehand has no fault "late", expected one of: no_turn, /,
  );
});

for (const strokeId of STROKE_IDS) {
  describe(strokeId, () => {
    const clip = createClip(strokeId);
    const frames = listFrameTimes(clip.intervalSeconds, 60).map(time => ({
      time,
      pose: samplePose(clip.motion, time),
      joints: sampleJoints(rig, clip.motion, time),
    }));

    it('has every criterion inside its target range', () => {
      for (const measurement of measureCriteria(rig, clip.motion, strokeId)) {
        assertBetween(computeRangePosition(measurement), 0, 1, measurement.id);
      }
    });

    it('reaches its peak tip speed within a 60 fps frame of contact', () => {
      const frameOffsets = Array.from({length: 61}, (_, index) => index - 30);
      const sampleTip = (time: number) =>
        sampleJoints(rig, clip.motion, time).racketTip;
      const distances = frameOffsets.map(offset =>
        sampleTip(offset / 60 - 0.002).distanceTo(
          sampleTip(offset / 60 + 0.002),
        ),
      );

      assertBetween(
        frameOffsets[distances.indexOf(Math.max(...distances))],
        -1,
        1,
        'frame offset',
      );
    });

    it('keeps both feet within 5 mm of their step positions', () => {
      for (const {time, pose, joints} of frames) {
        for (const side of ['left', 'right'] as const) {
          const {x, z} = joints[`${side}Toe`];
          const {rightMeters, forwardMeters} = pose[`${side}Foot`];
          assertBetween(
            Math.hypot(x + rightMeters, z - forwardMeters),
            0,
            0.005,
            `${side} foot error at ${time} s`,
          );
        }
      }
    });

    it('moves neither the racket nor a forearm through the body', () => {
      assert.deepEqual(
        frames.flatMap(({joints}) => listIntersections(joints)),
        [],
      );
    });

    it('keeps the wrist within its range of motion', () => {
      for (const {pose} of frames) {
        assertBetween(pose.wrist.pronation, -85, 85, 'pronation');
        assertBetween(pose.wrist.extension, -50, 60, 'extension');
        assertBetween(pose.wrist.deviation, -35, 20, 'deviation');
      }
    });

    it('keeps the racket tip inside the picture', () => {
      for (const {joints} of frames) {
        const {x, y} = projectPoint(joints.racketTip, createCamera(clip));
        assertBetween(x, 0.04, 0.96, 'x');
        assertBetween(y, 0.04, 0.96, 'y');
      }
    });

    for (const [name, {criterionId, direction}] of Object.entries(
      FAULTS[strokeId],
    )) {
      it(`has only ${criterionId} ${direction}, by half a range width, with ${name}`, () => {
        const motion = buildStrokeMotion(strokeId, [name]);
        const faultRange =
          direction === 'too_low' ? [-Infinity, -0.5] : [1.5, Infinity];

        for (const measurement of measureCriteria(rig, motion, strokeId)) {
          const [min, max] =
            measurement.id === criterionId ? faultRange : [0, 1];
          assertBetween(
            computeRangePosition(measurement),
            min,
            max,
            measurement.id,
          );
        }
      });
    }
  });
}

import assert from 'node:assert/strict';
import {it} from 'node:test';
import type {Measurement} from 'features/analysis/types';
import type {AnalyzeOutput} from '../renderer/analyzeVideo';
import type {Expectation} from './calibrationCase';
import {checkExpectation} from './expectations';

const STIFF_LEGS: Expectation = {
  kind: 'advice',
  criterionId: 'contact_knee_angle',
  direction: 'too_high',
};

function buildOutput(
  score: number,
  fix: Partial<Measurement> = {},
): AnalyzeOutput {
  return {
    status: 'done',
    strokeId: 'forehand',
    handedness: 'right',
    score,
    worksCriterionId: 'contact_elbow_angle',
    fixCriterionId: 'contact_knee_angle',
    measurements: [
      {
        id: 'contact_knee_angle',
        phase: 'contact',
        metric: 'knee_angle',
        targetMin: 120,
        targetMax: 155,
        weight: 0.2,
        value: 176,
        subScore: 40,
        direction: 'too_high',
        ...fix,
      },
    ],
    marks: [],
    pictureSize: {width: 540, height: 960},
    frames: [],
    keyFrameIndexes: {preparation: 0, contact: 0, follow_through: 0},
    contactTimeMs: 1550,
  };
}

it('accepts advice that names the planted fault and lowers the score', () => {
  assert.equal(checkExpectation(STIFF_LEGS, buildOutput(88), 100), true);
});

it('rejects advice in the opposite direction', () => {
  assert.equal(
    checkExpectation(STIFF_LEGS, buildOutput(88, {direction: 'too_low'}), 100),
    false,
  );
});

it('rejects advice that only fine-tunes', () => {
  assert.equal(
    checkExpectation(STIFF_LEGS, buildOutput(88, {subScore: 100}), 100),
    false,
  );
});

it('rejects advice when the score does not drop', () => {
  assert.equal(checkExpectation(STIFF_LEGS, buildOutput(88), 88), false);
});

it('rejects a reference whose contact is 50 ms late', () => {
  const expectation: Expectation = {
    kind: 'reference',
    minScore: 90,
    contactTimeMs: 1500,
    toleranceMs: 33,
  };

  assert.equal(checkExpectation(expectation, buildOutput(100), 100), false);
});

it('rejects a failure with another reason than the expected one', () => {
  const output: AnalyzeOutput = {status: 'failed', failureReason: 'no_person'};

  assert.equal(
    checkExpectation({kind: 'failure', reason: 'bad_angle'}, output, 100),
    false,
  );
});

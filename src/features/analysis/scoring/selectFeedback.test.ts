import {buildMeasurement} from '../../../../dev/testing/builders';
import {selectFeedback} from './selectFeedback';

function buildOnTarget(id, overrides = {}) {
  return buildMeasurement({
    id,
    targetMin: 100,
    targetMax: 140,
    value: 120,
    subScore: 100,
    ...overrides,
  });
}

it('selects the largest weighted loss as the fix', () => {
  const measurements = [
    buildMeasurement({id: 'light', weight: 0.1, subScore: 20}),
    buildMeasurement({id: 'heavy', weight: 0.25, subScore: 60}),
  ];

  expect(selectFeedback(measurements).fixCriterionId).toBe('heavy');
});

it('praises the heavier of two equal sub-scores', () => {
  const measurements = [
    buildMeasurement(),
    buildOnTarget('light', {weight: 0.1}),
    buildOnTarget('heavy', {weight: 0.25}),
  ];

  expect(selectFeedback(measurements).worksCriterionId).toBe('heavy');
});

it('fine-tunes the value nearest an edge when nothing is lost, and praises another', () => {
  const measurements = [
    buildOnTarget('nearEdge', {value: 138, weight: 0.25}),
    buildOnTarget('centered'),
  ];

  expect(selectFeedback(measurements)).toEqual({
    fixCriterionId: 'nearEdge',
    worksCriterionId: 'centered',
  });
});

it('does not fine-tune a fully straight arm', () => {
  const measurements = [
    buildOnTarget('straightArm', {
      targetMax: 180,
      value: 179,
      direction: 'too_high',
    }),
    buildOnTarget('other', {value: 125}),
  ];

  expect(selectFeedback(measurements).fixCriterionId).toBe('other');
});

import {buildRating} from '../../../dev/testing/builders';
import {findFaults, findFrameMeasurement} from './measurements';

const rating = buildRating({fixCriterionId: 'contact_elbow_angle'});

it('sorts faults by their frame', () => {
  const faults = findFaults({
    ...rating,
    marks: [
      {criterionId: 'contact_elbow_angle', frameIndex: 15, x: 0, y: 0},
      {criterionId: 'preparation_elbow_angle', frameIndex: 6, x: 0, y: 0},
    ],
  });

  expect(faults.map(({phase}) => phase)).toEqual(['preparation', 'contact']);
});

it('selects the preferred measurement on its own key frame', () => {
  expect(findFrameMeasurement(rating, 15, 'contact_knee_angle')?.id).toBe(
    'contact_knee_angle',
  );
});

it('selects the lowest sub-score on another key frame', () => {
  expect(findFrameMeasurement(rating, 15, 'preparation_elbow_angle')?.id).toBe(
    'contact_elbow_angle',
  );
});

it('selects no measurement between key frames', () => {
  expect(
    findFrameMeasurement(rating, 14, 'contact_elbow_angle'),
  ).toBeUndefined();
});

import {buildMeasurement, buildRating} from '../../../../dev/testing/builders';
import {createCriticalMarks} from './createCriticalMarks';

it.each([
  ['right', 0.36],
  ['left', 0.63],
])(
  'marks the %s elbow on the contact frame at a sub-score of 59',
  (handedness, x) => {
    const rating = buildRating({
      handedness,
      measurements: [buildMeasurement({subScore: 59})],
    });

    expect(createCriticalMarks(rating)).toEqual([
      {criterionId: 'contact_elbow_angle', frameIndex: 15, x, y: 0.45},
    ]);
  },
);

it('does not mark a sub-score of 60', () => {
  const rating = buildRating({
    measurements: [buildMeasurement({subScore: 60})],
  });

  expect(createCriticalMarks(rating)).toEqual([]);
});

import {
  buildAnalysis,
  buildFrame,
  buildRating,
} from '../../../dev/testing/builders';
import {createAnalysis} from './createAnalysis';

it.each([
  {firstMs: 0, lastMs: 4000, expectedLoop: [1400, 2600]},
  {firstMs: 1700, lastMs: 2400, expectedLoop: [1700, 2400]},
])(
  'loops $expectedLoop for contact at 2000 ms and frames from $firstMs to $lastMs ms',
  ({firstMs, lastMs, expectedLoop}) => {
    const frames = [firstMs, lastMs].map(timeMs => ({...buildFrame(), timeMs}));
    const rating = buildRating({contactTimeMs: 2000, frames});

    const {loopStartMs, loopEndMs} = createAnalysis(buildAnalysis(), rating);

    expect([loopStartMs, loopEndMs]).toEqual(expectedLoop);
  },
);

it.each([
  {subScore: 99, direction: 'too_low', isFixFineTuning: false},
  {subScore: 100, direction: 'too_high', isFixFineTuning: true},
] as const)(
  'summarises a $direction fix with a subScore of $subScore',
  ({subScore, direction, isFixFineTuning}) => {
    const rating = buildRating();
    rating.measurements = rating.measurements.map(measurement =>
      measurement.id === rating.fixCriterionId
        ? {...measurement, subScore, direction}
        : measurement,
    );

    expect(createAnalysis(buildAnalysis(), rating)).toMatchObject({
      fixDirection: direction,
      isFixFineTuning,
    });
  },
);

import {computeSparklinePoints} from './computeSparklinePoints';

const SIZE = {width: 68, height: 34};

it('puts the lowest score at the bottom and the highest at the top', () => {
  expect(computeSparklinePoints([40, 66, 53], SIZE, 4)).toEqual([
    {x: 4, y: 30},
    {x: 34, y: 4},
    {x: 64, y: 17},
  ]);
});

it('draws equal scores as a centred horizontal line', () => {
  expect(computeSparklinePoints([62, 62], SIZE, 4)).toEqual([
    {x: 4, y: 17},
    {x: 64, y: 17},
  ]);
});

it('gives a one-point change a tenth of the height', () => {
  const [firstPoint, secondPoint] = computeSparklinePoints([61, 62], SIZE, 4);

  expect(firstPoint.y - secondPoint.y).toBeCloseTo(2.6);
});

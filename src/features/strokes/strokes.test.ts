import {STROKES} from './strokes';

it.each(Object.values(STROKES))(
  'has weights that sum to 1 for $id',
  ({criteria}) => {
    expect(criteria.reduce((sum, {weight}) => sum + weight, 0)).toBeCloseTo(1);
  },
);

it.each(Object.values(STROKES))(
  'has unique criterion ids for $id',
  ({criteria}) => {
    expect(new Set(criteria.map(({id}) => id)).size).toBe(criteria.length);
  },
);

import {spreadItems} from './spreadItems';

it.each([
  ['leaves distant items at their centres', [50, 200], [50, 200]],
  ['spreads equal centres evenly', [150, 150, 150], [106, 150, 194]],
  ['moves an overlapping item aside', [100, 120], [100, 144]],
  ['keeps items inside the start of the row', [0, 10], [22, 66]],
  ['keeps items inside the end of the row', [290, 300], [234, 278]],
])('%s', (_, centers, expectedCenters) => {
  const items = centers.map(center => ({center, width: 44}));

  expect(spreadItems(items, 300)).toEqual(expectedCenters);
});

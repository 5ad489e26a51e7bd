export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateValue(
  start: number,
  end: number,
  fraction: number,
): number {
  return start + (end - start) * fraction;
}

export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}

export function computeWeightedMean(
  values: number[],
  weights: number[],
): number {
  const products = values.map((value, index) => value * weights[index]);
  return computeSum(products) / computeSum(weights);
}

/** `fraction` runs from 0 (minimum) to 1 (maximum). `values` must not be empty. */
export function computeQuantile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const position = fraction * (values.length - 1);
  return interpolateValue(
    sortedValues[Math.floor(position)],
    sortedValues[Math.ceil(position)],
    position % 1,
  );
}

export function computeMedian(values: number[]): number {
  return computeQuantile(values, 0.5);
}

/** Returns the index of the first greatest value. */
export function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Returns the first item with the greatest value. `items` must not be empty. */
export function findMaxBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item {
  return items[findMaxIndex(items.map(getValue))];
}

export function findMinBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item {
  return findMaxBy(items, item => -getValue(item));
}

/**
 * Returns the mean of `positions`, weighted towards those whose value is within
 * about `tolerance` of the greatest. Unlike a maximum, noise cannot make it jump.
 */
export function computeSoftArgmax(
  positions: number[],
  values: number[],
  tolerance: number,
): number {
  const maxValue = Math.max(...values);
  const weights = values.map(value => Math.exp((value - maxValue) / tolerance));
  return computeWeightedMean(positions, weights);
}

import {MathUtils} from 'three';

export function setRandomSeed(seed: number): void {
  MathUtils.seededRandom(seed);
}

export function sampleUniform(min: number, max: number): number {
  return MathUtils.lerp(min, max, MathUtils.seededRandom());
}

/** Every octave between `min` and `max` is equally likely. */
export function sampleLogUniform(min: number, max: number): number {
  return min * (max / min) ** sampleUniform(0, 1);
}

/** A triangular distribution from `-limit` to `limit`. */
export function sampleOffset(limit: number): number {
  return sampleUniform(0, limit) - sampleUniform(0, limit);
}

/** Both bounds are included. */
export function sampleInteger(min: number, max: number): number {
  return Math.floor(sampleUniform(min, max + 1));
}

export function sampleBoolean(probability: number): boolean {
  return sampleUniform(0, 1) < probability;
}

export function sampleItem<Item>(items: readonly Item[]): Item {
  return items[sampleInteger(0, items.length - 1)];
}

export function sampleWeighted<Item>(
  entries: [weight: number, item: Item][],
): Item {
  const totalWeight = entries.reduce((sum, [weight]) => sum + weight, 0);
  let remainingWeight = sampleUniform(0, totalWeight);
  return entries.find(([weight]) => (remainingWeight -= weight) < 0)![1];
}

export function repeatRandomly(
  minCount: number,
  maxCount: number,
  callback: () => void,
): void {
  for (let count = sampleInteger(minCount, maxCount); count > 0; count--) {
    callback();
  }
}

import {clampValue} from 'features/analysis';

interface Item {
  /** The preferred position of the item's centre. */
  center: number;
  width: number;
}

/**
 * Returns the centres at which `items`, given in ascending order, neither overlap
 * nor leave a row of `rowWidth`.
 */
export function spreadItems(items: Item[], rowWidth: number): number[] {
  let usedWidth = 0;
  let remainingWidth = items.reduce((sum, {width}) => sum + width, 0);
  return items.map(({center, width}, index) => {
    // Items with the same centre are spread evenly around it.
    const groupWidth = items
      .slice(index)
      .filter(item => item.center === center)
      .reduce((sum, item) => sum + item.width, 0);
    const maxStart = Math.max(usedWidth, rowWidth - remainingWidth);
    const start = clampValue(center - groupWidth / 2, usedWidth, maxStart);
    usedWidth = start + width;
    remainingWidth -= width;
    return start + width / 2;
  });
}

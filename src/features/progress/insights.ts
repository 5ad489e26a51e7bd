import {type Analysis, sortOldestFirst} from 'features/history';

import type {StrokeProgress} from './strokeProgress';

export interface Insights {
  /** The stroke whose latest analysis has the largest positive delta. */
  improved: {analysis: Analysis; delta: number; trend: Analysis[]} | null;
  /** The most recent own analysis, whose fix is the one to practise. */
  focusNext: Analysis | null;
}

export function computeInsights(strokes: StrokeProgress[]): Insights {
  const latestAnalyses = strokes.flatMap(({latest}) => latest ?? []);
  return {
    improved: findLargestImprovement(strokes),
    focusNext: sortOldestFirst(latestAnalyses).at(-1) ?? null,
  };
}

/** On equal deltas the newer analysis wins. */
function findLargestImprovement(
  strokes: StrokeProgress[],
): Insights['improved'] {
  const improvements = strokes.flatMap(({latest, delta, trend}) =>
    latest && delta !== null && delta > 0
      ? {analysis: latest, delta, trend}
      : [],
  );
  improvements.sort(
    (first, second) =>
      first.delta - second.delta ||
      Date.parse(first.analysis.createdAt) -
        Date.parse(second.analysis.createdAt),
  );
  return improvements.at(-1) ?? null;
}

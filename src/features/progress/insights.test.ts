import {STROKE_IDS, type StrokeId} from 'features/strokes';

import {buildAnalysis} from '../../../dev/testing/builders';
import {computeInsights} from './insights';
import {computeStrokeProgress} from './strokeProgress';

/** Strokes and their scores are listed oldest first. */
function computeInsightsOfScores(
  scoresByStroke: Partial<Record<StrokeId, number[]>>,
) {
  const analyses = Object.entries(scoresByStroke).flatMap(
    ([strokeId, scores]) =>
      scores.map(score =>
        buildAnalysis({strokeId: strokeId as StrokeId, score}),
      ),
  );
  return computeInsights(
    STROKE_IDS.map(strokeId => computeStrokeProgress(analyses, strokeId)),
  );
}

it('has no insights without analyses', () => {
  expect(computeInsightsOfScores({})).toEqual({
    improved: null,
    focusNext: null,
  });
});

it('selects the stroke with the largest latest delta as improved', () => {
  const {improved} = computeInsightsOfScores({
    bandeja: [55, 62],
    forehand: [20, 70, 73],
  });

  expect(improved).toMatchObject({analysis: {strokeId: 'bandeja'}, delta: 7});
});

it('selects the newer improvement when deltas are equal', () => {
  const {improved} = computeInsightsOfScores({
    bandeja: [55, 62],
    forehand: [70, 77],
  });

  expect(improved?.analysis.strokeId).toBe('forehand');
});

it('has no improved stroke when no latest delta is positive', () => {
  const {improved} = computeInsightsOfScores({
    forehand: [78, 74],
    backhand: [60, 60],
    vibora: [50],
  });

  expect(improved).toBeNull();
});

it('focuses on the most recent analysis of any stroke', () => {
  const {focusNext} = computeInsightsOfScores({
    vibora: [40],
    forehand: [50],
    backhand: [80],
  });

  expect(focusNext?.strokeId).toBe('backhand');
});

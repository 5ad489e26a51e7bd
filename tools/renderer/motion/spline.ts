interface Knot {
  time: number;
  value: number;
}

const RELAXATION_PASS_COUNT = 8;
/** Fritsch and Carlson's bound: a steeper tangent makes a cubic overshoot. */
const MAX_TANGENT_RATIO = 3;

/**
 * Solves for continuous acceleration, so that the speed at a knot can exceed the
 * mean speed on both sides of it, as a racket's does at contact.
 */
function computeTangents(knots: Knot[]): number[] {
  const tangents = knots.map(() => 0);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (let index = 1; index < knots.length - 1; index++) {
      const [previous, knot, next] = knots.slice(index - 1, index + 2);
      const slopeBefore =
        (knot.value - previous.value) / (knot.time - previous.time);
      const slopeAfter = (next.value - knot.value) / (next.time - knot.time);
      const weightBefore =
        (next.time - knot.time) / (next.time - previous.time);
      const tangent =
        (weightBefore * (3 * slopeBefore - tangents[index - 1]) +
          (1 - weightBefore) * (3 * slopeAfter - tangents[index + 1])) /
        2;
      const sign = slopeBefore * slopeAfter > 0 ? Math.sign(slopeAfter) : 0;
      const limit =
        MAX_TANGENT_RATIO * Math.min(sign * slopeBefore, sign * slopeAfter);
      tangents[index] = sign * Math.min(Math.max(sign * tangent, 0), limit);
    }
  }
  return tangents;
}

/**
 * Evaluates a cubic spline that never overshoots a knot and is constant outside
 * them. `knots` has at least two entries, in time order.
 */
export function evaluateSpline(knots: Knot[], time: number): number {
  const endIndex = knots.findIndex(knot => knot.time > time);
  if (endIndex <= 0) {
    return knots.at(endIndex)!.value;
  }
  const [start, end] = knots.slice(endIndex - 1);
  const [startTangent, endTangent] = computeTangents(knots).slice(endIndex - 1);
  const duration = end.time - start.time;
  const elapsed = (time - start.time) / duration;
  const remaining = 1 - elapsed;
  return (
    start.value +
    (end.value - start.value) * elapsed ** 2 * (3 - 2 * elapsed) +
    duration *
      elapsed *
      remaining *
      (startTangent * remaining - endTangent * elapsed)
  );
}
